import { difference, groupBy, sortBy, sumBy } from 'es-toolkit';
import type { Question, QuestionTiming } from '../../content/types';
import { getInitialTargets } from '../exam/readingTime';

const LONG_QUESTION_COUNT = 3;

/** Groups are in the order of their first question. */
export function groupByStimulus<Item extends QuestionTiming>(
  questions: readonly Item[],
): Item[][] {
  return Object.values(groupBy(questions, question => question.stimulusId));
}

export function keepSetsTogether(questions: readonly Question[]): Question[] {
  return groupByStimulus(questions).flat();
}

function findLongestQuestions(questions: readonly Question[]): Question[] {
  const targets = getInitialTargets(questions);
  return sortBy(questions, [
    question => -targets[questions.indexOf(question)],
  ]).slice(0, LONG_QUESTION_COUNT);
}

/**
 * Puts the three longest questions in the first half. Questions on one stimulus stay together,
 * except for any that must move to the end to make room.
 */
export function putLongQuestionsEarly(
  questions: readonly Question[],
): Question[] {
  const halfCount = Math.ceil(questions.length / 2);
  // The first question of a set carries its reading time, so each set starts with its longest.
  const groups = groupByStimulus(questions).map(group =>
    sortBy(group, [question => -question.workSeconds]),
  );
  const longest = findLongestQuestions(groups.flat());
  const longGroups = groups.filter(([first]) => longest.includes(first));
  const spareCount = halfCount - sumBy(longGroups, group => group.length);
  // Stand-alone questions fill the rest of the half, so that the long ones are not simply first.
  const fillerGroups = difference(groups, longGroups)
    .filter(group => group.length === 1)
    .slice(0, Math.max(0, spareCount));
  const leadingGroups = groups.filter(
    group => longGroups.includes(group) || fillerGroups.includes(group),
  );
  const ordered = [
    ...sortBy(leadingGroups, ['length']),
    ...difference(groups, leadingGroups),
  ].flat();

  const leadCount =
    Math.max(...longest.map(question => ordered.indexOf(question))) + 1;
  const displaced = difference(ordered.slice(0, leadCount), longest).slice(
    Math.max(0, halfCount - longest.length),
  );
  return [...difference(ordered, displaced), ...displaced];
}
