import { useState } from 'react';
import { PendingRecordScreen } from '../../components/templates/PendingRecordScreen';
import { MISTAKES_FAILURE } from '../../config/mistakePhrases';
import type { ScreenProps } from '../../config/routes';
import { useStores } from '../../context/StoresContext';
import { useStoredRecord } from '../../hooks/useStoredRecord';
import type { RedoOutcome } from '../../modules/mistakes/mistake';
import { RedoQuestion } from './components/RedoQuestion';
import { RedoSummary } from './components/RedoSummary';

export function RedoScreen({ navigation, route }: ScreenProps<'Redo'>) {
  const questionId = route.params?.questionId;
  const result = useStoredRecord(
    useStores().mistakes.loadRedoQueue,
    questionId,
  );
  const [outcomes, setOutcomes] = useState<RedoOutcome[]>([]);
  if (result.status !== 'loaded') {
    return (
      <PendingRecordScreen
        title="Redo"
        status={result.status}
        failure={MISTAKES_FAILURE}
      />
    );
  }
  const queue = result.value.slice(0, route.params?.limit);
  const item = queue.at(outcomes.length);
  if (!item) {
    return <RedoSummary outcomes={outcomes} />;
  }
  return questionId ? (
    <RedoQuestion
      title="Redo"
      item={item}
      continueLabel="Done"
      onContinue={() => navigation.goBack()}
    />
  ) : (
    <RedoQuestion
      key={item.question.id}
      title={`Redo ${outcomes.length + 1} of ${queue.length}`}
      item={item}
      continueLabel={item === queue.at(-1) ? 'Finish' : 'Next question'}
      onContinue={outcome => setOutcomes([...outcomes, outcome])}
    />
  );
}
