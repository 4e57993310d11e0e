import {
  completeDrill,
  repeatAttempt,
  summariseSessions,
} from '../../../test/support/sessionFixtures';

const perfectDrill = completeDrill('pack', repeatAttempt(10));
const getTrend = records =>
  summariseSessions(records).skillTrends['DM.accuracy'];

test('a trend starts when its skill is rated', () => {
  // The skill moves from 50 to 55, 59.5 and 63.55.
  expect(getTrend(Array(3).fill(perfectDrill))).toEqual([59, 63]);
});

test('a session in another section adds no point', () => {
  const otherDrill = completeDrill('pack', [{ sectionId: 'QR' }]);
  expect(getTrend([perfectDrill, perfectDrill, otherDrill])).toEqual([59]);
});

test('a trend keeps its latest 15 points', () => {
  const trend = getTrend(Array(40).fill(perfectDrill));
  expect(trend).toHaveLength(15);
  expect(trend.at(-1)).toBe(99);
});
