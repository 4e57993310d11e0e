import type { Question } from '../../../content/types';
import { getQuestionIds } from '../../exam/selectors';
import type { PracticeContext } from '../../planning/practiceContext';

/** The retired versions of one passage have the ids `<id>`, `<id>v2` and so on. */
function getPassageId({ stimulusId }: Question): string {
  return stimulusId.replace(/v\d+$/, '');
}

/**
 * Keeps the questions whose passage can be scanned without spoiling a served question that is unseen,
 * or in the session in progress. A retired question is kept only once its whole passage is retired.
 */
export function selectScannableQuestions(
  questions: readonly Question[],
  {
    seenIds,
    activeSession,
  }: Pick<PracticeContext, 'seenIds' | 'activeSession'>,
): Question[] {
  const activeIds = new Set(activeSession ? getQuestionIds(activeSession) : []);
  const servedQuestions = questions.filter(
    question => question.availability === 'served',
  );
  const servedPassageIds = new Set(servedQuestions.map(getPassageId));
  const reservedPassageIds = new Set(
    servedQuestions
      .filter(({ id }) => !seenIds.has(id) || activeIds.has(id))
      .map(getPassageId),
  );
  return questions.filter(question =>
    question.availability === 'served'
      ? !reservedPassageIds.has(getPassageId(question))
      : !servedPassageIds.has(getPassageId(question)),
  );
}
