import { isEqual } from 'es-toolkit';
import { QUESTION_TYPES_BY_SECTION } from '../../content/questionTypes';
import type { Question, SectionId } from '../../content/types';
import { getKey } from './marking';
import type { Response, Session, SessionState } from './records';
import { getQuestionIds } from './selectors';

// A session outlives the bank that it was played on. Its marks never depend on the bank, but its
// player and its review show the bank's questions.

function createMissingQuestion(id: string, sectionId: SectionId): Question {
  return {
    id,
    sectionId,
    availability: 'missing',
    kind: 'single',
    type: QUESTION_TYPES_BY_SECTION[sectionId][0],
    stimulusId: id,
    stimulus: { id, blocks: [] },
    stem: '',
    options: [],
    correct: [],
    explanation: '',
    targetSeconds: 0,
    workSeconds: 0,
    readingSeconds: 0,
  };
}

/** Returns the session's questions by `orderInSession`, with a placeholder for any not in `loadedQuestions`. */
export function arrangeQuestions(
  session: Session,
  loadedQuestions: readonly Question[],
): Question[] {
  const questionsById = new Map(
    loadedQuestions.map(question => [question.id, question]),
  );
  return session.sections.flatMap(({ sectionId, questionIds }) =>
    questionIds.map(
      id => questionsById.get(id) ?? createMissingQuestion(id, sectionId),
    ),
  );
}

/** A missing question that the user has had no full chance to answer costs them no marks. */
export function withdrawMissingQuestions(state: SessionState): SessionState {
  const { sections, sectionEndings } = state.session;
  const answerableIds = new Set(
    getQuestionIds({ sections: sections.slice(sectionEndings.length) }),
  );
  const responses = state.responses.map((response, index) =>
    state.questions[index].availability === 'missing' &&
    response.answer === null &&
    answerableIds.has(response.questionId)
      ? { ...response, marksAvailable: 0 }
      : response,
  );
  return { ...state, responses };
}

/** True if the bank's key is no longer the one that `response` was marked against. */
export function hasKeyChanged(response: Response, question: Question): boolean {
  return (
    response.key !== null &&
    question.availability !== 'missing' &&
    !isEqual(response.key, getKey(question))
  );
}
