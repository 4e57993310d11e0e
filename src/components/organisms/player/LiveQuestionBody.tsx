import { memo, useCallback } from 'react';
import type { Question } from '../../../content/types';
import { useStores } from '../../../context/StoresContext';
import { useSessionState } from '../../../hooks/useStoreState';
import {
  getCurrentQuestion,
  getCurrentResponse,
  getFollowingQuestion,
} from '../../../modules/exam/selectors';
import { QuestionBody } from '../question/QuestionBody';
import { Prerenderer } from './Prerenderer';

const MemoisedQuestionBody = memo(QuestionBody);

function getLayoutKey(question: Question): string {
  return question.kind === 'single' && question.optionFigures
    ? question.id
    : question.kind;
}

/** A selection renders only this component. */
export function LiveQuestionBody() {
  const { dispatchEvent } = useStores().session;
  const currentQuestion = useSessionState(getCurrentQuestion);
  const followingQuestion = useSessionState(getFollowingQuestion);
  const answer = useSessionState(state => getCurrentResponse(state).answer);
  const handleSelect = useCallback(
    (slot: number, value: number) =>
      dispatchEvent({ type: 'select', slot, value }),
    [dispatchEvent],
  );
  return (
    <Prerenderer
      currentItem={currentQuestion}
      upcomingItem={followingQuestion}
      getLayoutKey={getLayoutKey}
      renderItem={question => (
        <MemoisedQuestionBody
          question={question}
          answer={question === currentQuestion ? answer : null}
          onSelect={handleSelect}
        />
      )}
    />
  );
}
