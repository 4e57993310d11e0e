import { Card } from '../../../components/atoms/Card';
import { Column } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import type { SessionOutcome } from '../../../modules/history/sessionOutcome';
import { measureOrderAdherence } from '../../../modules/questionTypes/orderAdherence';
import { describeAdherence } from '../wording/orderAdherence';

export function OrderAdherenceCard({ outcome }: { outcome: SessionOutcome }) {
  const sentences = measureOrderAdherence(
    outcome.summaryBefore.typeRecords,
    outcome.results,
  ).map(describeAdherence);
  return (
    sentences.length > 0 && (
      <Card testID="order-adherence" title="Your order of attack">
        {sentences.map(([lead, detail]) => (
          <Column key={lead} accessible gap="xs">
            <Text variant="label">{lead}</Text>
            <Text>{detail}</Text>
          </Column>
        ))}
      </Card>
    )
  );
}
