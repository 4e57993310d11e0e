import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { ExternalLinkRow } from '../../../components/organisms/ExternalLinkRow';
import type { Publisher } from '../../../config/publisher';

export function PublisherCard({
  publisher: { name, contactEmail, privacyPolicyUrl },
}: {
  publisher: Publisher;
}) {
  return (
    <Card title="Publisher">
      <Text>{name}</Text>
      <ExternalLinkRow
        title="Contact"
        subtitle={contactEmail}
        url={`mailto:${contactEmail}`}
      />
      <ExternalLinkRow
        title="Privacy policy"
        subtitle="Opens in your browser"
        url={privacyPolicyUrl}
      />
    </Card>
  );
}
