import { Chip } from '../../../components/atoms/Chip';
import { Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { Banner } from '../../../components/molecules/Banner';
import { ReasonPicker } from '../../../components/organisms/mistakes/ReasonPicker';
import { MarkedQuestion } from '../../../components/organisms/question/MarkedQuestion';
import { ResultHeader } from '../../../components/organisms/question/ResultHeader';
import { ScrollingContent } from '../../../components/templates/Screen';
import type { Question } from '../../../content/types';
import { useAccess } from '../../../hooks/usePractice';
import type { GradedResponse } from '../../../modules/exam/grading';
import type { SessionRules } from '../../../modules/exam/sessionKinds';
import {
  describeBankChange,
  describeTiming,
  listBehaviourChips,
} from '../helpers';

interface Props {
  question: Question;
  result: GradedResponse;
  rules: SessionRules;
}

export function ReviewedQuestion({ question, result, rules }: Props) {
  const { isPremium } = useAccess();
  const { response } = result;
  const chips = listBehaviourChips(result, rules, isPremium);
  const bankChange = describeBankChange(result, question);
  const header = (
    <ResultHeader
      title={`${result.sectionId} question ${result.number}`}
      response={response}
    >
      {chips.length > 0 && (
        <Row gap="xs" wrap>
          {chips.map(chip => (
            <Chip key={chip.label} {...chip} />
          ))}
        </Row>
      )}
      <Text>{describeTiming(result)}</Text>
      {bankChange && <Banner message={bankChange} />}
    </ResultHeader>
  );
  if (question.availability === 'missing') {
    return <ScrollingContent>{header}</ScrollingContent>;
  }
  return (
    <MarkedQuestion
      question={question}
      answer={response.answer}
      header={header}
    >
      {result.lossCause && response.wasDisplayed && (
        <ReasonPicker question={response} />
      )}
    </MarkedQuestion>
  );
}
