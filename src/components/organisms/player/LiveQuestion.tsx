import { type PropsWithChildren, useCallback, useMemo } from 'react';
import type { Question } from '../../../content/types';
import { useStores } from '../../../context/StoresContext';
import { useLayout } from '../../../hooks/useLayout';
import { useSessionState } from '../../../hooks/useStoreState';
import { isStimulusHidden } from '../../../modules/exam/drillFlow';
import {
  getCurrentQuestion,
  getCurrentResponse,
} from '../../../modules/exam/selectors';
import { QuestionBody } from '../question/QuestionBody';
import { QuestionPanes } from '../question/QuestionPanes';
import { StimulusView } from '../question/StimulusView';
import { Calculator } from './Calculator';
import { HiddenStimulus } from './HiddenStimulus';
import { MissingQuestion } from './MissingQuestion';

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

/** The current question of a mock or a drill, with its calculator. `children` go above the stem. */
export function LiveQuestion({
  isCalculatorOpen,
  children,
}: PropsWithChildren<{ isCalculatorOpen: boolean }>) {
  const question = useSessionState(getCurrentQuestion);
  const isHidden = useSessionState(isStimulusHidden);
  const { paneContentWidth } = useLayout();
  // Memoised, so that the stimulus pane does not render between questions that share it.
  const stimulusView = useMemo(() => {
    const view = (
      <StimulusView stimulus={question.stimulus} width={paneContentWidth} />
    );
    return isHidden ? <HiddenStimulus>{view}</HiddenStimulus> : view;
  }, [isHidden, paneContentWidth, question.stimulus]);
  if (question.availability === 'missing') {
    return <MissingQuestion />;
  }
  return (
    <>
      <QuestionPanes
        question={question}
        stimulus={stimulusView}
        isStimulusLocked={isHidden}
        isCompact={isCalculatorOpen}
      >
        {children}
        <LiveQuestionBody question={question} />
      </QuestionPanes>
      <Calculator key={question.id} isOpen={isCalculatorOpen} />
    </>
  );
}
