import { type PropsWithChildren, useMemo } from 'react';
import { useSessionState } from '../../../hooks/useStoreState';
import { isStimulusHidden } from '../../../modules/exam/drillFlow';
import { getCurrentQuestion } from '../../../modules/exam/selectors';
import { QuestionPanes } from '../question/QuestionPanes';
import { Calculator } from './Calculator';
import { LiveQuestionBody } from './LiveQuestionBody';
import { LiveStimulus } from './LiveStimulus';
import { MissingQuestion } from './MissingQuestion';

/** The current question of a mock or a drill, with its calculator. `children` go above the stem. */
export function LiveQuestion({
  isCalculatorOpen,
  children,
}: PropsWithChildren<{ isCalculatorOpen: boolean }>) {
  const question = useSessionState(getCurrentQuestion);
  const isHidden = useSessionState(isStimulusHidden);
  // The elements are the same for every question, so the scroll views around them do not render.
  const { stimulus, body } = useMemo(
    () => ({
      stimulus: <LiveStimulus />,
      body: (
        <>
          {children}
          <LiveQuestionBody />
        </>
      ),
    }),
    [children],
  );
  if (question.availability === 'missing') {
    return <MissingQuestion />;
  }
  return (
    <>
      <QuestionPanes
        question={question}
        stimulus={stimulus}
        isStimulusLocked={isHidden}
        isCompact={isCalculatorOpen}
      >
        {body}
      </QuestionPanes>
      <Calculator key={question.id} isOpen={isCalculatorOpen} />
    </>
  );
}
