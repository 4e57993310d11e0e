import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStores } from '../../context/StoresContext';
import { useStoredRecord } from '../../hooks/useStoredRecord';
import type { Report } from '../../modules/coaching/report';
import { Button } from '../atoms/Button';
import { PendingRecordScreen } from './PendingRecordScreen';
import { Screen } from './Screen';

interface Props {
  title: string;
  sessionId: string;
  children(report: Report): ReactNode;
}

/** Loads a completed session's report, for the mock report and the drill summary. */
export function ResultScreen({ title, sessionId, children }: Props) {
  const navigation = useNavigation();
  const result = useStoredRecord(useStores().progress.loadReport, sessionId);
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
