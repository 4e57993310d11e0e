import { useMemo, useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { PreviousButton } from '../../components/molecules/PreviousButton';
import { MethodCardsLoader } from '../../components/organisms/methodCards/MethodCardsLoader';
import { MethodDrillButton } from '../../components/organisms/methodCards/MethodDrillButton';
import { QuestionBody } from '../../components/organisms/question/QuestionBody';
import { QuestionPanes } from '../../components/organisms/question/QuestionPanes';
import { StimulusView } from '../../components/organisms/question/StimulusView';
import { Screen } from '../../components/templates/Screen';
import type { ScreenProps } from '../../config/routes';
import type { MethodCardId } from '../../content/methods/cardIds';
import type { WorkedExample } from '../../content/methods/types';
import { useLayout } from '../../hooks/useLayout';
import { fillSlot } from '../../modules/exam/marking';
import type { Answer } from '../../modules/exam/records';
import { StepPanel } from './components/StepPanel';
import { getExampleProgress } from './helpers';

const TITLE = 'Worked example';
const OPENING_STEP = {
  text: 'Choose an answer if you like, then follow the steps. Nothing here is timed or scored.',
};

function ExamplePlayer({
  cardId,
  example,
}: {
  cardId: MethodCardId;
  example: WorkedExample;
}) {
  const { blocks, question, steps } = example;
  const { paneContentWidth } = useLayout();
  const [stepCount, setStepCount] = useState(0);
  const [answer, setAnswer] = useState<Answer>(null);
  const stimulus = useMemo(() => ({ id: cardId, blocks }), [cardId, blocks]);
  const step = stepCount > 0 ? steps[stepCount - 1] : null;
  const selectOption = (slot: number, value: number) =>
    setAnswer(fillSlot(question, answer, slot, value));

  const footer = (
    <>
      <PreviousButton
        disabled={!step}
        onPress={() => setStepCount(stepCount - 1)}
      />
      {stepCount < steps.length ? (
        <Button
          label={step ? 'Next step' : 'First step'}
          shape="footer"
          isRepeatable
          onPress={() => setStepCount(stepCount + 1)}
        />
      ) : (
        <MethodDrillButton cardId={cardId} />
      )}
    </>
  );
  return (
    <Screen title={TITLE} footer={footer} isScrollable={false}>
      <QuestionPanes
        question={{ id: cardId, stimulus }}
        stimulus={
          <StimulusView
            stimulus={stimulus}
            width={paneContentWidth}
            quotes={step?.quotes}
          />
        }
      >
        <QuestionBody
          question={question}
          answer={answer}
          onSelect={step ? undefined : selectOption}
          {...getExampleProgress(example, stepCount)}
        />
      </QuestionPanes>
      <StepPanel
        title={step ? `Step ${stepCount} of ${steps.length}` : 'Try it first'}
        step={step ?? OPENING_STEP}
      />
    </Screen>
  );
}

export function WorkedExampleScreen({ route }: ScreenProps<'WorkedExample'>) {
  const { cardId } = route.params;
  return (
    <MethodCardsLoader title={TITLE}>
      {cards => (
        <ExamplePlayer cardId={cardId} example={cards[cardId].example} />
      )}
    </MethodCardsLoader>
  );
}
