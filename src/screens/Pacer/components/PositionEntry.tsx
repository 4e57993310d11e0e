import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { Text } from '../../../components/atoms/Text';
import { TextField } from '../../../components/molecules/TextField';
import { describeMeasure } from '../../../config/checkpointPhrases';
import { joinSentences } from '../../../config/findingPhrases';
import { useStores } from '../../../context/StoresContext';
import { useTextForm } from '../../../hooks/useTextForm';
import { parseQuestionNumber } from '../../../modules/pacer/entries';
import {
  findQuestionNumber,
  type PacerSection,
} from '../../../modules/pacer/records';
import {
  findLag,
  isClearlyBehind,
  type PacerLag,
} from '../../../modules/pacer/results';
import { formatClock } from '../../../utils/format';

interface Props {
  section: PacerSection;
  sectionIndex: number;
  secondsLeft: number;
}

function describeLag(lag: PacerLag): string {
  return joinSentences(
    `${describeMeasure({ kind: 'questions', ...lag })}.`,
    isClearlyBehind(lag) && 'Guess and flag the next long one.',
  );
}

/** The optional entry of the question that the user was on at a checkpoint. */
export function PositionEntry({ section, sectionIndex, secondsLeft }: Props) {
  const { dispatchEvent } = useStores().pacer;
  const form = useTextForm({
    question: String(findQuestionNumber(section, secondsLeft) ?? ''),
  });
  const result = parseQuestionNumber(form.texts.question, section, secondsLeft);
  const lag = findLag(section, secondsLeft);

  function saveValidEntry() {
    if (result.error === undefined && form.isEdited) {
      dispatchEvent({
        type: 'enterPosition',
        sectionIndex,
        secondsLeft,
        questionNumber: result.value,
      });
    }
  }

  function submitEntry() {
    if (result.error) {
      form.showErrors({ question: result.error });
    } else {
      saveValidEntry();
      Keyboard.dismiss();
    }
  }

  // The next checkpoint replaces this field, so a number that was typed but not submitted is saved then.
  const handleUnmount = useEffectEvent(saveValidEntry);
  useEffect(() => () => handleUnmount(), []);

  return (
    <>
      <TextField
        label={`Your question with ${formatClock(secondsLeft)} left (optional)`}
        inputMode="numeric"
        submitBehavior="submit"
        onSubmitEditing={submitEntry}
        trailing={<Button label="Save" tone="selected" onPress={submitEntry} />}
        {...form.getFieldProps('question')}
      />
      {lag && !result.error && <Text>{describeLag(lag)}</Text>}
    </>
  );
}
