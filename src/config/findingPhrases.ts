// The phrases that the mock report and the drill summary share.
import { compact, upperFirst } from 'es-toolkit';
import type { QuestionType } from '../content/questionTypes';
import type { QuestionGroup } from '../modules/findings/questionGroups';
import {
  attachUnit,
  describeSeconds,
  formatCount,
  formatMarkCount,
  formatMarks,
} from '../utils/format';

/** A finding in words: its point, then at most one more sentence. */
export type Sentences = [lead: string, detail?: string];

const NUMBER_WORDS =
  'no one two three four five six seven eight nine ten'.split(' ');

/** Each takes an "s" in the plural. */
export const QUESTION_TYPE_NOUNS: Record<QuestionType, string> = {
  'true-false': 'True, False, Can’t tell question',
  detail: 'detail question',
  inference: 'inference question',
  author: 'author’s-view question',
  except: 'EXCEPT question',
  syllogism: 'syllogism',
  interpreting: 'interpreting question',
  puzzle: 'logic puzzle',
  argument: 'argument question',
  venn: 'Venn question',
  probability: 'probability question',
  percentage: 'percentage question',
  ratio: 'ratio question',
  rate: 'rate question',
  tariff: 'tariff question',
  units: 'conversion question',
  geometry: 'geometry question',
  average: 'averages question',
  appropriateness: 'appropriateness question',
  importance: 'importance question',
  'most-least': 'most-and-least question',
};

/** Formats a count that starts a sentence: "Three logic puzzles". */
export function spellCount(count: number, noun: string): string {
  return formatCount(count, noun).replace(/^\d+/, digits =>
    upperFirst(NUMBER_WORDS[count] ?? digits),
  );
}

/** Rounds as a speaker would: "45 seconds", "about 2½ minutes" or "9 minutes". */
export function describeDuration(exactSeconds: number): string {
  const seconds = Math.round(exactSeconds);
  if (seconds < 90) {
    return describeSeconds(seconds);
  }
  const stepSeconds = seconds < 300 ? 30 : 60;
  const roundedSeconds = stepSeconds * Math.round(seconds / stepSeconds);
  return `${roundedSeconds === seconds ? '' : 'about '}${attachUnit(formatMarks(roundedSeconds / 60), 'minutes')}`;
}

export function describeEarnings(marks: number): string {
  return `earned ${marks === 0 ? 'nothing' : formatMarkCount(marks)}`;
}

export function describeMeanTime({
  count,
  secondsSpent,
  targetSeconds,
}: QuestionGroup): string {
  return `${describeSeconds(secondsSpent / count)} an answer, against a target of ${Math.round(targetSeconds / count)}`;
}

export function describeRushedTime(rushed: QuestionGroup): string {
  return rushed.count === 1
    ? `You gave it ${describeDuration(rushed.secondsSpent)}, against a target of ${describeDuration(rushed.targetSeconds)}.`
    : `On those you took ${describeMeanTime(rushed)}.`;
}

/** Formats a part of a whole that is plural: "3 of the 5", "both" or "all 5". */
export function describePart(part: number, whole: number): string {
  if (part < whole) {
    return `${formatMarks(part)} of the ${formatMarks(whole)}`;
  }
  return whole === 2 ? 'both' : `all ${formatMarks(whole)}`;
}

export function joinSentences(
  ...sentences: (string | false | null | undefined)[]
): string {
  return compact(sentences).join(' ');
}
