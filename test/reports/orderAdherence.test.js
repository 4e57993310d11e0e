import { gradeSession } from '../../src/modules/exam/grading';
import { measureOrderAdherence } from '../../src/modules/questionTypes/orderAdherence';
import { describeAdherence } from '../../src/screens/Report/wording/orderAdherence';
import { completeMock } from '../support/sessionFixtures';
import { createTypeAttempts, createTypeRecords } from '../support/typeFixtures';

const RECORDS = createTypeRecords(
  createTypeAttempts('puzzle', 2, 20),
  createTypeAttempts('venn', 18, 20),
);
const PARKED = { type: 'puzzle', seconds: 4, firstAction: 'flag' };
const SKIPPED = { type: 'puzzle', seconds: 4, outcome: 'blank' };
const WORKED = { type: 'puzzle', seconds: 180, outcome: 'wrong' };
const VENN = { type: 'venn' };

test.each([
  ['parked', [PARKED, PARKED, VENN], 'You followed it', 'You put off 2.'],
  [
    'skipped',
    [PARKED, SKIPPED, VENN],
    'You followed it',
    'You put off 2, but 1 stayed blank: guess before you move on.',
  ],
  [
    'worked with time to spare',
    [PARKED, WORKED, VENN],
    'You partly followed it',
    'You put off 1. You worked 1 as it came, which took 3\u00a0minutes and earned nothing. You still had time for the rest, so it cost you nothing here.',
  ],
  [
    'parked only as far as the allowance',
    [PARKED, PARKED, WORKED, ...Array(5).fill(VENN)],
    'You followed it',
    'You put off 2. You worked 1 as it came, which took 3\u00a0minutes and earned nothing. You still had time for the rest, so it cost you nothing here.',
  ],
  [
    'worked at the cost of a blank',
    [WORKED, WORKED, { ...VENN, outcome: 'blank' }],
    'You did not follow it',
    'You worked 2 as they came, which took 6\u00a0minutes and earned nothing.',
  ],
])('with puzzles last in the order, and %s', (_, attempts, lead, detail) => {
  const [adherence] = measureOrderAdherence(
    RECORDS,
    gradeSession(completeMock({ DM: attempts })),
  );
  expect(describeAdherence(adherence)).toEqual([
    `${lead} in Decision Making.`,
    `It was to leave logic puzzles until last. ${detail}`,
  ]);
});
