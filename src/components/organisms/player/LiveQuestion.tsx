import { type PropsWithChildren, useMemo } from 'react';
import { useSessionState } from '../../../hooks/useStoreState';
import { isStimulusHidden } from '../../../modules/exam/drillFlow';
import { getCurrentQuestion } from '../../../modules/exam/selectors';
import { QuestionPanes } from '../question/QuestionPanes';
import { Calculator } from './Calculator';
import { LiveQuestionBody } from './LiveQuestionBody';
import { LiveStimulus } from './LiveStimulus';
import { MissingQuestion } from './MissingQuestion';

/** This and `body` are the same elements for every question, so the scroll views around them do not render. */
const STIMULUS = <LiveStimulus />;

/** The current question of a mock or a drill, with its calculator. `children` go above the stem. */
export function LiveQuestion({
  isCalculatorOpen,
  children,
}: PropsWithChildren<{ isCalculatorOpen: boolean }>) {
  const question = useSessionState(getCurrentQuestion);
  const isHidden = useSessionState(isStimulusHidden);
  const body = useMemo(
    () => (
      <>
        {children}
        <LiveQuestionBody />
      </>
    ),
    [children],
  );
  if (question.availability === 'missing') {
    return <MissingQuestion />;
  }
  return (
    <>
      <QuestionPanes
        question={question}
        stimulus={STIMULUS}
        isStimulusLocked={isHidden}
        isCompact={isCalculatorOpen}
      >
        {body}
      </QuestionPanes>
      <Calculator key={question.id} isOpen={isCalculatorOpen} />
    </>
  );
}
