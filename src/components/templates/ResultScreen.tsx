import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { InfoIcon } from '../../config/icons';
import { useStores } from '../../context/StoresContext';
import { useStoredRecord } from '../../hooks/useStoredRecord';
import type { SessionOutcome } from '../../modules/history/sessionOutcome';
import { Button } from '../atoms/Button';
import { Message } from '../molecules/Message';
import { PendingRecordScreen } from './PendingRecordScreen';
import { Screen } from './Screen';

interface Props {
  title: string;
  sessionId: string;
  /** `outcome` has at least one marked question. */
  children(outcome: SessionOutcome): ReactNode;
}

/** Loads an ended session's outcome, for the mock report and the drill summary. */
export function ResultScreen({ title, sessionId, children }: Props) {
  const navigation = useNavigation();
  const result = useStoredRecord(useStores().progress.loadOutcome, sessionId);
  if (result.status !== 'loaded') {
    return <PendingRecordScreen title={title} status={result.status} />;
  }
  if (result.value.results.length === 0) {
    return (
      <Screen title={title}>
        <Message
          icon={InfoIcon}
          title="There is nothing to mark"
          text="This session ended before any of its questions could be marked. Go back to start another."
        />
      </Screen>
    );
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
