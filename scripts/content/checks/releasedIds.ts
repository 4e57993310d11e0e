import type { QuestionSet } from '../../../src/content/types';
import { hashOptionsAndKey } from '../hashes';

/** The hash of each released question's options and key, by question id. */
export type ReleasedIds = Record<string, string>;

const listQuestions = (sets: QuestionSet[]) =>
  sets.flatMap(set => set.questions);

/** Adds the questions of `sets` that `lock` lacks. An existing entry is never changed. */
export function extendLock(
  lock: ReleasedIds,
  sets: QuestionSet[],
): ReleasedIds {
  const newEntries = listQuestions(sets)
    .filter(question => !lock[question.id])
    .map(question => [question.id, hashOptionsAndKey(question)]);
  return Object.fromEntries([...Object.entries(lock), ...newEntries].sort());
}

/** Checks that each locked id is either served or retired, with its released options and key. */
export function checkReleasedIds(
  lock: ReleasedIds,
  sets: QuestionSet[],
  retiredSets: QuestionSet[],
): string[] {
  const questions = listQuestions([...sets, ...retiredSets]);
  return Object.entries(lock).flatMap(([id, hash]) => {
    const matches = questions.filter(question => question.id === id);
    if (matches.length === 0) {
      return `${id}: released question is neither served nor retired`;
    }
    if (matches.length > 1) {
      return `${id}: released id is used by ${matches.length} questions`;
    }
    return hashOptionsAndKey(matches[0]) === hash
      ? []
      : `${id}: options or key changed after release; restore them, retire the question and replace it under a new id`;
  });
}

export function checkLockCoverage(
  lock: ReleasedIds,
  sets: QuestionSet[],
): string[] {
  return listQuestions(sets)
    .filter(question => !lock[question.id])
    .map(
      question =>
        `${question.id}: not locked; run "npm run content:lock" when the bank is ready to release`,
    );
}
