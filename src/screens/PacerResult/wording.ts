import { maxBy } from 'es-toolkit';
import { joinSentences, type Sentences } from '../../config/findingPhrases';
import type { PacerSection } from '../../modules/pacer/records';
import {
  isClearlyBehind,
  listLags,
  type PacerLag,
} from '../../modules/pacer/results';
import type { PacerTrend, TrendMeasure } from '../../modules/pacer/trend';
import {
  formatClock,
  formatCount,
  formatList,
  formatScore,
} from '../../utils/format';

/** `lags` are in the order of their checkpoints. */
function describePace(lags: readonly PacerLag[]): string | null {
  const worstLag = maxBy(lags, lag => lag.questionsBehind);
  if (!worstLag) {
    return null;
  }
  if (worstLag.questionsBehind <= 0) {
    return `You were on time or ahead at ${lags.length === 1 ? 'the' : 'every'} checkpoint that you entered.`;
  }
  if (!isClearlyBehind(worstLag)) {
    return 'Your entries put you one question behind at most.';
  }
  const lastLag = lags.at(-1)!;
  const opening = `You were ${worstLag.questionsBehind} questions behind with ${formatClock(worstLag.checkpoint.secondsLeft)} left`;
  return lastLag.questionsBehind <= 0
    ? `${opening}, and had caught up by ${formatClock(lastLag.checkpoint.secondsLeft)}.`
    : `${opening}.`;
}

function describeBlanks(blankCount: number | null): string | null {
  if (blankCount === null) {
    return null;
  }
  return blankCount === 0
    ? 'You left no blanks.'
    : `You left ${formatCount(blankCount, 'blank')}.`;
}

function getAdvice(section: PacerSection): string | null {
  if (section.blankCount) {
    return 'Next time, guess every blank at the sweep.';
  }
  const lastLag = listLags(section).at(-1);
  return lastLag && isClearlyBehind(lastLag)
    ? 'Next time, guess and flag a long question as soon as you slip.'
    : null;
}

export function describePacerSection(section: PacerSection): Sentences {
  return [
    section.score ? `${formatScore(section.score)} marks` : 'No marks entered',
    joinSentences(
      describePace(listLags(section)),
      describeBlanks(section.blankCount),
      getAdvice(section),
    ) || 'Enter your question at each checkpoint to see how your pace held.',
  ];
}

export const TREND_LABELS: Record<
  TrendMeasure,
  { name: string; axis: string }
> = {
  lag: { name: 'Pace', axis: 'Questions behind, at worst' },
  blanks: { name: 'Blanks', axis: 'Questions left blank' },
  marks: { name: 'Marks', axis: 'Marks (%)' },
};

function describeLatestValue(measure: TrendMeasure, value: number): string {
  switch (measure) {
    case 'lag':
      return `At worst you were ${formatCount(value, 'question')} behind`;
    case 'blanks':
      return `You left ${formatCount(value, 'blank')}`;
    case 'marks':
      return `You scored ${value}%`;
  }
}

export function describeTrend({ measure, values }: PacerTrend): string {
  const unit = measure === 'marks' ? '%' : '';
  const earlierValues = values.slice(0, -1).map(value => `${value}${unit}`);
  return `${describeLatestValue(measure, values.at(-1)!)}, against ${formatList(earlierValues)} before.`;
}
