import { useCallback, useMemo } from 'react';
import { HourglassIcon } from '../../../config/icons';
import type { Question } from '../../../content/types';
import { useStores } from '../../../context/StoresContext';
import { useLayout } from '../../../hooks/useLayout';
import { useSessionState } from '../../../hooks/useStoreState';
import { isStimulusHidden } from '../../../modules/exam/drillFlow';
import {
  getCurrentQuestion,
  getCurrentResponse,
} from '../../../modules/exam/selectors';
import { Message } from '../../molecules/Message';
import { QuestionBody } from '../question/QuestionBody';
import { QuestionPanes } from '../question/QuestionPanes';
import { StimulusView } from '../question/StimulusView';
import { Calculator } from './Calculator';

/** Subscribes to the answer separately, so that a selection renders only the controls. */
function LiveQuestionBody({ question }: { question: Question }) {
  const { dispatchEvent } = useStores().session;
  const answer = useSessionState(state => getCurrentResponse(state).answer);
  const handleSelect = useCallback(
    (slot: number, value: number) =>
      dispatchEvent({ type: 'select', slot, value }),
    [dispatchEvent],
  );
  return (
    <QuestionBody question={question} answer={answer} onSelect={handleSelect} />
  );
}

/** The current question of a mock or a drill, with its calculator. */
export function LiveQuestion({
  isCalculatorOpen,
}: {
  isCalculatorOpen: boolean;
}) {
  const question = useSessionState(getCurrentQuestion);
  const isHidden = useSessionState(isStimulusHidden);
  const { paneContentWidth } = useLayout();
  // Memoised, so that the stimulus pane does not render between questions that share it.
  const stimulusView = useMemo(
    () =>
      isHidden ? (
        <Message
          icon={HourglassIcon}
          title="Time to commit"
          text="This question has had its time. Answer, flag or skip."
        />
      ) : (
        <StimulusView stimulus={question.stimulus} width={paneContentWidth} />
      ),
    [isHidden, paneContentWidth, question.stimulus],
  );
  return (
    <>
      <QuestionPanes
        question={question}
        stimulus={stimulusView}
        isCompact={isCalculatorOpen}
      >
        <LiveQuestionBody question={question} />
      </QuestionPanes>
      <Calculator key={question.id} isOpen={isCalculatorOpen} />
    </>
  );
}
