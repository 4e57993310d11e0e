import { countBy, meanBy, sum } from 'es-toolkit';
import { getMeanTargetSeconds, getSection } from '../../src/content/sections';
import type { QuestionSet } from '../../src/content/types';
import { formatPercent } from '../../src/utils/format';
import type { BlindSolveLog } from './checks/blindSolves';
import { getEstimates } from './checks/timing';
import { countPassageWords, groupByStimulus } from './sets';

/** Multiples of the section's mean target. */
const QUICK_THRESHOLD = 0.8;
const TIME_SINK_THRESHOLD = 1.25;

/** Divides the reading time equally among the questions on a stimulus, so that it does not make the first a time sink. */
function distributeReading([first, ...others]: number[]): number[] {
  if (others.length === 0) {
    return [first];
  }
  const reading = Math.max(0, first - meanBy(others, seconds => seconds));
  return [first - reading, ...others].map(
    seconds => seconds + reading / (others.length + 1),
  );
}

/** `durations` holds the seconds of each of the set's questions, in order. */
export function describeDifficulty(
  set: QuestionSet,
  durations: number[],
): string {
  const meanTarget = getMeanTargetSeconds(getSection(set.sectionId));
  const ratios = groupByStimulus(set.questions)
    .map(group =>
      group.map(question => durations[set.questions.indexOf(question)]),
    )
    .flatMap(distributeReading)
    .map(seconds => seconds / meanTarget);
  const quickShare = meanBy(ratios, ratio => Number(ratio < QUICK_THRESHOLD));
  const sinkShare = meanBy(ratios, ratio =>
    Number(ratio > TIME_SINK_THRESHOLD),
  );
  return [
    `${sum(durations)} s against a typical ${durations.length * meanTarget} s`,
    `${formatPercent(quickShare)} quick`,
    `${formatPercent(1 - quickShare - sinkShare)} standard`,
    `${formatPercent(sinkShare)} time sinks`,
  ].join(', ');
}

export function formatSetSummary(set: QuestionSet, log: BlindSolveLog): string {
  const types = set.questions.map(question => question.type);
  if (types.length === 0) {
    return `${set.id}: no questions`;
  }
  const typeCounts = Object.entries(countBy(types, type => type)).map(
    ([type, count]) => `${count} ${type}`,
  );
  const targets = set.questions.map(question => question.targetSeconds);
  const lines = [
    `${set.id}: ${typeCounts.join(', ')}`,
    `targets: ${describeDifficulty(set, targets)}`,
  ];
  const estimates = getEstimates(set, log);
  if (estimates) {
    lines.push(`estimates: ${describeDifficulty(set, estimates)}`);
  }
  if (set.sectionId === 'VR') {
    lines.push(
      `passage words: ${set.stimuli.map(countPassageWords).join(', ')}`,
    );
  }
  return lines.join('\n  ');
}
