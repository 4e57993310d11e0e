import { QUESTION_TYPE_NAMES } from '../../../config/questionTypeNames';
import { SAMPLE_QUESTIONS } from '../../../config/sampleReport';
import { useLayout } from '../../../hooks/useLayout';
import { TimeBars } from '../timeBars/TimeBars';

const BARS = SAMPLE_QUESTIONS.map(({ type, ...question }, index) => ({
  ...question,
  number: index + 1,
  title: QUESTION_TYPE_NAMES[type],
}));

export function SampleTimeBars({
  firstNumber,
  lastNumber,
}: {
  firstNumber: number;
  lastNumber: number;
}) {
  const { cardContentWidth } = useLayout();
  return (
    <TimeBars
      width={cardContentWidth}
      bars={BARS.slice(firstNumber - 1, lastNumber)}
    />
  );
}
