import { useCallback } from 'react';
import { PendingRecordScreen } from '../../components/templates/PendingRecordScreen';
import type { ScreenProps } from '../../config/routes';
import { useStores } from '../../context/StoresContext';
import { useStoredRecord } from '../../hooks/useStoredRecord';
import { QuestionPager } from './components/QuestionPager';
import { REVIEW_TITLE } from './helpers';

export function QuestionReviewScreen({
  route: { params },
}: ScreenProps<'QuestionReview'>) {
  const { progress, mistakes } = useStores();
  const loadReview = useCallback(
    async (sessionId: string) => {
      const [outcome] = await Promise.all([
        progress.loadOutcome(sessionId),
        mistakes.loadMistakes(),
      ]);
      return (
        outcome && {
          outcome,
          questions: await progress.loadQuestions(outcome.session),
        }
      );
    },
    [progress, mistakes],
  );
  const result = useStoredRecord(loadReview, params.sessionId);
  return result.status === 'loaded' ? (
    <QuestionPager {...params} {...result.value} />
  ) : (
    <PendingRecordScreen title={REVIEW_TITLE} status={result.status} />
  );
}
