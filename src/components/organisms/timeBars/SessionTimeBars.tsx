import { joinSentences } from '../../../config/findingPhrases';
import { QUESTION_TYPE_NAMES } from '../../../config/questionTypeNames';
import { useLayout } from '../../../hooks/useLayout';
import { useOpenQuestion } from '../../../hooks/useOpenQuestion';
import {
  type GradedResponse,
  isShownAsParked,
} from '../../../modules/exam/grading';
import {
  getRules,
  type SessionFormat,
} from '../../../modules/exam/sessionKinds';
import { listLongTimeSinks } from '../../../modules/findings/questionGroups';
import { Text } from '../../atoms/Text';
import { TimeBars } from './TimeBars';

interface Props {
  format: SessionFormat;
  /** The results of one section. */
  results: readonly GradedResponse[];
}

/** Opens on the worst time sink, or else the first lost mark. The bar of a seen question opens its review. */
export function SessionTimeBars({ format, results }: Props) {
  const { cardContentWidth } = useLayout();
  const openQuestion = useOpenQuestion();
  const rules = getRules(format);
  const initialResult =
    listLongTimeSinks(results).at(0) ??
    results.find(result => result.lossCause !== null);
  const bars = results.map(result => ({
    number: result.number,
    title: result.response.wasDisplayed
      ? QUESTION_TYPE_NAMES[result.response.questionType]
      : 'Not reached',
    seconds: result.response.secondsSpent,
    targetSeconds: result.targetSeconds,
    outcome: result.outcome,
    isParked: isShownAsParked(result, rules),
    isLate: result.isOverBudget,
    onPress: result.isSeen ? () => openQuestion(result) : undefined,
  }));
  const hasWindow = rules.targetCue === 'paceWindow';
  return (
    <>
      <TimeBars
        width={cardContentWidth}
        bars={bars}
        hasWindow={hasWindow}
        initialNumber={initialResult?.number}
      />
      <Text variant="caption">
        {joinSentences(
          hasWindow &&
            'Aim to end each bar in its window. A quick right answer is no fault.',
          bars.some(bar => bar.isParked) &&
            'Parked means flagged or skipped for later.',
          bars.some(bar => bar.isLate) &&
            'A late answer keeps its marks, but counts as blank for your skills.',
          'Tap a bar to open its question.',
        )}
      </Text>
    </>
  );
}
