import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStores } from '../../context/StoresContext';
import { useStoredRecord } from '../../hooks/useStoredRecord';
import type { SessionOutcome } from '../../modules/history/sessionOutcome';
import { Button } from '../atoms/Button';
import { PendingRecordScreen } from './PendingRecordScreen';
import { Screen } from './Screen';

interface Props {
  title: string;
  sessionId: string;
  children(outcome: SessionOutcome): ReactNode;
}

/** Loads an ended session's outcome, for the mock report and the drill summary. */
export function ResultScreen({ title, sessionId, children }: Props) {
  const navigation = useNavigation();
  const result = useStoredRecord(useStores().progress.loadOutcome, sessionId);
  if (result.status !== 'loaded') {
    return <PendingRecordScreen title={title} status={result.status} />;
  }
  const footer = (
    <>
      <Button
        label="Home"
        tone="quiet"
        shape="footer"
        onPress={() => navigation.dispatch(StackActions.popToTop())}
      />
      <Button
        label="Review questions"
        shape="footer"
        onPress={() => navigation.navigate('QuestionReview', { sessionId })}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {children(result.value)}
    </Screen>
  );
}
