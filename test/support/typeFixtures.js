import { range } from 'es-toolkit';
import { getTypeSectionId } from '../../src/content/questionTypes';
import {
  completeDrill,
  completeMock,
  summariseSessions,
} from './sessionFixtures';

/** Builds `count` attempts of one type, each taking its 60 s target. The first `rightCount` are right. */
export function createTypeAttempts(type, rightCount, count, fields) {
  return range(count).map(index => ({
    type,
    sectionId: getTypeSectionId(type),
    seconds: 60,
    outcome: index < rightCount ? 'correct' : 'wrong',
    ...fields,
  }));
}

/** Plays lists of attempts from one section as a mock that never nears its deadline. */
export function completeTypeMock(...attemptLists) {
  const attempts = attemptLists.flat();
  return completeMock(
    { [attempts[0].sectionId]: attempts },
    { durationSeconds: 80_000 },
  );
}

/** Takes the parameters of `createTypeAttempts`. */
export function completeTypeDrill(type, ...parameters) {
  return completeDrill('type', createTypeAttempts(type, ...parameters), {
    templateOrPackId: type,
  });
}

/** Returns the type records after one `completeTypeMock`. */
export function createTypeRecords(...attemptLists) {
  return summariseSessions([completeTypeMock(...attemptLists)]).typeRecords;
}
