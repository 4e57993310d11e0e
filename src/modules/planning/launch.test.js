import { CATALOGUE } from '../../content';
import { getAccess } from '../access/access';
import { decideLaunch } from './launch';

const SPRINT = { type: 'mock', kind: 'sprint' };
const FULL_MOCK = { type: 'mock', kind: 'full' };
const PACE_DRILL = { type: 'drill', mode: 'pace', sectionId: 'QR' };
const DAILY_DRILL = { ...PACE_DRILL, dailyDrillDate: '2027-03-02' };

const ACTIVE_DRILL = { isFreeSprint: false, dailyDrillDate: null };
const ACTIVE_FREE_SPRINT = { isFreeSprint: true, dailyDrillDate: null };

/** By default the user is free and has used the free sprint. */
function createContext({
  isPremium = false,
  freeSprintUsed = true,
  ...overrides
}) {
  return {
    access: getAccess(CATALOGUE, isPremium, freeSprintUsed),
    activeSession: null,
    abandonedFreeSprintId: null,
    ...overrides,
  };
}

test.each([
  ['an unused free sprint', 'start', { freeSprintUsed: false }],
  ['a completed free sprint', 'locked', {}],
  [
    'a completed free sprint and a drill in progress',
    'locked',
    { activeSession: ACTIVE_DRILL },
  ],
  [
    'the free sprint in progress',
    'resume',
    { activeSession: ACTIVE_FREE_SPRINT },
  ],
  [
    'an abandoned free sprint',
    'reopen',
    { abandonedFreeSprintId: 'session-1' },
  ],
  [
    'premium and an abandoned free sprint',
    'start',
    { isPremium: true, abandonedFreeSprintId: 'session-1' },
  ],
])('a sprint request with %s gives %s', (_, expected, overrides) => {
  expect(decideLaunch(SPRINT, createContext(overrides))).toBe(expected);
});

test.each([
  { activeSession: ACTIVE_FREE_SPRINT },
  { abandonedFreeSprintId: 'session-1' },
])('a full mock stays locked with %j', overrides => {
  expect(decideLaunch(FULL_MOCK, createContext(overrides))).toBe('locked');
});

test.each([
  ['2027-03-02', 'resume'],
  ['2027-03-01', 'start'],
])(
  'the daily drill of 2027-03-02, with that of %s in progress, gives %s',
  (dailyDrillDate, expected) => {
    const context = createContext({
      activeSession: { ...ACTIVE_DRILL, dailyDrillDate },
    });
    expect(decideLaunch(DAILY_DRILL, context)).toBe(expected);
  },
);

test('any other drill starts a new session while a drill is in progress', () => {
  expect(
    decideLaunch(PACE_DRILL, createContext({ activeSession: ACTIVE_DRILL })),
  ).toBe('start');
});
