import { createQuestions } from '../../../test/support/questionFixtures';
import {
  applySteps,
  createPracticeContext,
  endSessionNow,
  startDrill,
  startMock,
} from '../../../test/support/sessionFixtures';
import { canStart, decideLaunch } from './launch';

const SPRINT = { type: 'mock', kind: 'sprint' };
const FULL_MOCK = { type: 'mock', kind: 'full' };
const PACE_DRILL = { type: 'drill', mode: 'pace', sectionId: 'QR' };
const DAILY_DRILL = { ...PACE_DRILL, isDailyDrill: true };

const questions = createQuestions('dm', 2);
const drill = startDrill('pack', questions);
const dailyDrill = startDrill('pack', questions, { isDailyDrill: true });
const freeSprint = startMock([{ questions, durationSeconds: 120 }], {
  isFreeSprint: true,
});
const setAsideSprint = applySteps(freeSprint, [endSessionNow()]);

/** By default the user is free and has used the free sprint. */
function createContext({ freeSprintUsed = true, ...inputs }) {
  return createPracticeContext({
    isPremium: false,
    settings: { freeSprintUsed },
    ...inputs,
  });
}

test.each([
  [SPRINT, true, false],
  [FULL_MOCK, false, false],
  [{ type: 'mock', kind: 'section', sectionId: 'QR' }, false, false],
  [{ type: 'drill', mode: 'pack', packId: 'qr-taster' }, true, true],
  [{ type: 'drill', mode: 'pack', packId: 'qr-themed' }, false, false],
  [{ type: 'drill', mode: 'type', questionType: 'venn' }, false, false],
  [PACE_DRILL, true, true],
])(
  '%j is open to Premium, to a new user: %s, and after the free sprint: %s',
  (request, newUser, sprintUsed) => {
    expect({
      premium: canStart(request, createContext({ isPremium: true })),
      newUser: canStart(request, createContext({ freeSprintUsed: false })),
      sprintUsed: canStart(request, createContext({})),
    }).toEqual({ premium: true, newUser, sprintUsed });
  },
);

test.each([
  ['an unused free sprint', 'start', { freeSprintUsed: false }],
  ['a completed free sprint', 'locked', {}],
  [
    'a completed free sprint and a drill in progress',
    'locked',
    { activeRecord: drill },
  ],
  ['the free sprint in progress', 'resume', { activeRecord: freeSprint }],
  ['the free sprint set aside', 'reopen', { records: [setAsideSprint] }],
  [
    'Premium and the free sprint set aside',
    'start',
    { isPremium: true, records: [setAsideSprint] },
  ],
])('a sprint request with %s gives %s', (_, expected, inputs) => {
  expect(decideLaunch(SPRINT, createContext(inputs))).toBe(expected);
});

test('the free sprint can be reopened after buying Premium', () => {
  const context = createContext({ isPremium: true, records: [setAsideSprint] });
  expect(decideLaunch({ type: 'freeSprint' }, context)).toBe('reopen');
});

test.each([
  ['in progress', { activeRecord: freeSprint }],
  ['set aside', { records: [setAsideSprint] }],
])('a full mock stays locked with the free sprint %s', (_, inputs) => {
  expect(decideLaunch(FULL_MOCK, createContext(inputs))).toBe('locked');
});

test.each([
  [
    'the daily drill, during the daily drill',
    'resume',
    DAILY_DRILL,
    dailyDrill,
  ],
  ['the daily drill, during another drill', 'start', DAILY_DRILL, drill],
  ['another drill, during the daily drill', 'start', PACE_DRILL, dailyDrill],
])('%s, gives %s', (_, expected, request, activeRecord) => {
  expect(decideLaunch(request, createContext({ activeRecord }))).toBe(expected);
});
