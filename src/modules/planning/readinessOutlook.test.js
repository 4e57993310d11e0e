import {
  createQuestions,
  TASTER_PACKS,
} from '../../../test/support/questionFixtures';
import {
  createPracticeContext,
  createSkills,
  startMock,
} from '../../../test/support/sessionFixtures';
import { getReadiness } from '../skills/readiness';
import { canReachBand, getStaleMeasurement } from './readinessOutlook';

const TASTER_IDS = TASTER_PACKS.flatMap(pack => pack.questionIds);
const SPRINT_USED = { isPremium: false, settings: { freeSprintUsed: true } };
const freeSprint = startMock(
  [{ questions: createQuestions('dm', 2), durationSeconds: 120 }],
  { isFreeSprint: true },
);

// Each taster has 12 questions, and the fixture sprint has 4 a section.
test.each([
  ['a new premium user', true, 0, {}],
  [
    'a free user who needs 16 more questions a section',
    true,
    4,
    { isPremium: false },
  ],
  ['a free user who needs 17', false, 3, { isPremium: false }],
  [
    'a free user who finished the sprint and needs 12',
    true,
    8,
    { ...SPRINT_USED, summary: { hasReadinessMock: true } },
  ],
  ['a free user whose sprint did not count', false, 20, SPRINT_USED],
  [
    'a free user whose sprint is in progress',
    true,
    20,
    { ...SPRINT_USED, activeRecord: freeSprint },
  ],
])('for %s, canReachBand is %s', (_, expected, evidenceCount, inputs) => {
  const context = createPracticeContext({
    skills: createSkills({}, { evidenceCount }),
    ...inputs,
  });
  expect(canReachBand(getReadiness(context.summary), context)).toBe(expected);
});

describe('getStaleMeasurement, after evidence on 1 March', () => {
  const measuredAt = new Date(2027, 2, 1, 12).toISOString();
  const skills = createSkills({}, { updatedAt: measuredAt });

  test.each([
    ['13 days later', null, { today: '2027-03-14' }],
    ['14 days later', { measuredAt, reason: 'idle' }, { today: '2027-03-15' }],
    [
      'with no unseen question',
      { measuredAt, reason: 'noUnseenQuestion' },
      { ...SPRINT_USED, seenIds: TASTER_IDS },
    ],
    [
      'with the free sprint still to sit',
      null,
      { isPremium: false, seenIds: TASTER_IDS },
    ],
    [
      'with the free sprint in progress',
      null,
      { ...SPRINT_USED, seenIds: TASTER_IDS, activeRecord: freeSprint },
    ],
  ])('%s', (_, expected, inputs) => {
    expect(
      getStaleMeasurement(createPracticeContext({ skills, ...inputs })),
    ).toEqual(expected);
  });
});

test('a user who was never measured has no stale measurement', () => {
  expect(getStaleMeasurement(createPracticeContext())).toBeNull();
});
