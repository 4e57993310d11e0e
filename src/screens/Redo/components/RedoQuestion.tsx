import { useState } from 'react';
import { Button } from '../../../components/atoms/Button';
import { Text } from '../../../components/atoms/Text';
import { ReasonPicker } from '../../../components/organisms/mistakes/ReasonPicker';
import { Calculator } from '../../../components/organisms/player/Calculator';
import { CalculatorButton } from '../../../components/organisms/player/CalculatorButton';
import { MarkedQuestion } from '../../../components/organisms/question/MarkedQuestion';
import { QuestionBody } from '../../../components/organisms/question/QuestionBody';
import { QuestionPanes } from '../../../components/organisms/question/QuestionPanes';
import { ResultHeader } from '../../../components/organisms/question/ResultHeader';
import { StimulusView } from '../../../components/organisms/question/StimulusView';
import { Screen } from '../../../components/templates/Screen';
import { QUESTION_TYPE_NAMES } from '../../../config/questionTypeNames';
import { getSection } from '../../../content/sections';
import { useStores } from '../../../context/StoresContext';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { useLayout } from '../../../hooks/useLayout';
import {
  fillSlot,
  isAnswerComplete,
  markAnswer,
} from '../../../modules/exam/marking';
import type { Answer } from '../../../modules/exam/records';
import type { RedoOutcome } from '../../../modules/mistakes/mistake';
import type { LoadedMistake } from '../../../store/mistakesStore';
import { OUTCOME_TEXTS } from '../helpers';

interface Props {
  title: string;
  item: LoadedMistake;
  continueLabel: string;
  onContinue(outcome: RedoOutcome): void;
}

/** One question, first to answer and then with its explanation. The result is stored when it is revealed. */
export function RedoQuestion({
  title,
  item,
  continueLabel,
  onContinue,
}: Props) {
  const { question, mistake } = item;
  const { recordRedo } = useStores().mistakes;
  const { paneContentWidth } = useLayout();
  const [answer, setAnswer] = useState<Answer>(null);
  const [outcome, setOutcome] = useState<RedoOutcome | null>(null);
  const [isCalculatorOpen, setIsCalculatorOpen] = useState(false);
  useHardwareBack(
    () => setIsCalculatorOpen(false),
    isCalculatorOpen && !outcome,
  );

  function submitAnswer(finalAnswer: Answer): void {
    setAnswer(finalAnswer);
    setOutcome(recordRedo(item, finalAnswer));
  }

  if (outcome) {
    const response = markAnswer(question, answer);
    return (
      <Screen
        title={title}
        footer={
          <Button
            label={continueLabel}
            shape="footer"
            onPress={() => onContinue(outcome)}
          />
        }
        isScrollable={false}
      >
        <MarkedQuestion
          question={question}
          answer={answer}
          header={
            <ResultHeader
              title={QUESTION_TYPE_NAMES[question.type]}
              response={response}
            >
              <Text>{OUTCOME_TEXTS[outcome]}</Text>
            </ResultHeader>
          }
        >
          {response.credit < 1 && <ReasonPicker question={mistake} />}
        </MarkedQuestion>
      </Screen>
    );
  }

  const calculatorButton = getSection(question.sectionId).calculator && (
    <CalculatorButton
      isOpen={isCalculatorOpen}
      onToggle={() => setIsCalculatorOpen(!isCalculatorOpen)}
    />
  );
  const footer = (
    <>
      <Button
        label="Show answer"
        tone="quiet"
        shape="footer"
        onPress={() => submitAnswer(null)}
      />
      <Button
        label="Check"
        shape="footer"
        disabled={!isAnswerComplete(answer)}
        onPress={() => submitAnswer(answer)}
      />
    </>
  );
  return (
    <Screen
      title={title}
      headerRight={calculatorButton}
      footer={footer}
      isScrollable={false}
    >
      <QuestionPanes
        question={question}
        stimulus={
          <StimulusView stimulus={question.stimulus} width={paneContentWidth} />
        }
        isCompact={isCalculatorOpen}
      >
        <QuestionBody
          question={question}
          answer={answer}
          onSelect={(slot, value) =>
            setAnswer(fillSlot(question, answer, slot, value))
          }
        />
      </QuestionPanes>
      <Calculator isOpen={isCalculatorOpen} />
    </Screen>
  );
}
