import { REASON_PHRASES } from '../../../config/mistakePhrases';
import type { SectionId } from '../../../content/types';
import { useCommonestReason } from '../../../hooks/useMistakes';
import { Card } from '../../atoms/Card';
import { Column } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';
import { MistakesLink } from './MistakesLink';

/** Renders nothing until the user has given one reason twice in the section. */
export function CommonestReasonCard({ sectionId }: { sectionId: SectionId }) {
  const commonest = useCommonestReason(sectionId);
  if (!commonest) {
    return null;
  }
  const { reasons, reasonCount, taggedCount } = commonest;
  return (
    <Card
      testID="commonest-reason"
      title={`Your commonest ${reasons.length > 1 ? 'reasons' : 'reason'} for a mistake`}
    >
      {reasons.map(reason => (
        <Column key={reason} gap="xs">
          <Text variant="label">{`${REASON_PHRASES[reason].name}: ${reasonCount} of the ${taggedCount} that you labelled`}</Text>
          <Text>{REASON_PHRASES[reason].advice}</Text>
        </Column>
      ))}
      <MistakesLink />
    </Card>
  );
}
