import {
  completeDrill,
  createOutcome,
  repeatAttempt,
} from '../../../test/support/sessionFixtures';
import { completeTypeDrill } from '../../../test/support/typeFixtures';
import { buildReport } from '../reports/report';
import { buildHistoryEntry } from './historyEntry';
import { EMPTY_SUMMARY } from './progressSummary';
import {
  buildOutcome,
  getTypeDrillChange,
  listSkillChanges,
} from './sessionOutcome';

// Each drill has ten right answers, so it moves a skill a tenth of the way to 100.
const [first, second, third] = ['first', 'second', 'third'].map(id =>
  completeDrill('pack', repeatAttempt(10), { id }),
);

function openSession(record, history) {
  return buildOutcome(record, buildReport(record), {
    openingSummary: EMPTY_SUMMARY,
    entries: history.map(buildHistoryEntry),
  });
}

test.each([
  ['between two others', 55, 59.5, [first, second, third]],
  ['after the earlier one is deleted', 50, 55, [second, third]],
])(
  'a drill %s moved each skill that it measured from %d to %d',
  (_, before, after, history) => {
    expect(listSkillChanges(openSession(second, history))).toMatchObject(
      ['DM.accuracy', 'pace', 'triage'].map(skillKey => ({
        before: { skillKey, value: before },
        after: { skillKey, value: after },
      })),
    );
  },
);

test('a session that its page lacks has no outcome', () => {
  expect(openSession(second, [first])).toBeNull();
});

test('a session that lost a response after its entry was built has no outcome', () => {
  expect(
    openSession({ ...first, responses: first.responses.slice(1) }, [first]),
  ).toBeNull();
});

describe('getTypeDrillChange', () => {
  const drill = completeTypeDrill('puzzle', 9, 10);

  test('gives the figures before and after a type drill', () => {
    const outcome = createOutcome(drill, [completeTypeDrill('puzzle', 0, 10)]);
    expect(getTypeDrillChange(outcome)).toMatchObject({
      questionType: 'puzzle',
      addedCount: 10,
      before: { accuracy: 0 },
      after: { answerCount: 20, accuracy: expect.closeTo(0.5) },
    });
  });

  test('has no earlier figures after a type’s first answers', () => {
    expect(getTypeDrillChange(createOutcome(drill)).before).toBeNull();
  });

  test.each([
    ['a pack drill', first],
    [
      'a type drill of repeats',
      completeTypeDrill('puzzle', 9, 10, { isRepeat: true }),
    ],
  ])('is null for %s', (_, record) => {
    expect(getTypeDrillChange(createOutcome(record, [drill]))).toBeNull();
  });
});
