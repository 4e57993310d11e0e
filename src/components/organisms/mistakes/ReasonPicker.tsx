import { REASON_PHRASES } from '../../../config/mistakePhrases';
import { useStores } from '../../../context/StoresContext';
import { useMistakes } from '../../../hooks/useMistakes';
import {
  getNote,
  MISTAKE_REASONS,
  type QuestionReference,
} from '../../../modules/mistakes/notes';
import { Column } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';
import { PillGroup } from '../../molecules/PillGroup';

const TITLE = 'What went wrong?';
const OPTIONS = MISTAKE_REASONS.map(value => ({
  value,
  label: REASON_PHRASES[value].name,
}));

/** Tapping the chosen reason again clears it. */
export function ReasonPicker({ question }: { question: QuestionReference }) {
  const { setReason } = useStores().mistakes;
  const { reason } = getNote(useMistakes().notes, question);
  return (
    <Column>
      <Text role="heading" variant="label" color="heading">
        {TITLE}
      </Text>
      <PillGroup
        label={TITLE}
        options={OPTIONS}
        value={reason}
        onChange={value => setReason(question, value === reason ? null : value)}
      />
      <Text variant="caption">
        {reason
          ? REASON_PHRASES[reason].meaning
          : 'Optional. Over time, your reasons show a pattern.'}
      </Text>
    </Column>
  );
}
