import {
  completeDrill,
  repeatAttempt,
} from '../../../test/support/sessionFixtures';
import { buildReport } from '../reports/report';
import { buildHistoryEntry } from './historyEntry';
import { EMPTY_SUMMARY } from './progressSummary';
import { buildOutcome, listSkillChanges } from './sessionOutcome';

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
