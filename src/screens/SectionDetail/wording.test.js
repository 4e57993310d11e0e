import {
  completeDrill,
  repeatAttempt,
  summariseSessions,
} from '../../../test/support/sessionFixtures';
import { describeRecentAccuracy, describeTrend } from './wording';

test.each([
  [[58, 61, 64], 'Up 6 points over your last 2 sessions'],
  [[58, 57], 'Down 1 point over your last session'],
  [[58, 70, 58], 'No overall change'],
])('the trend %j is "%s"', (values, expected) => {
  expect(describeTrend(values)).toContain(expected);
});

test('recent accuracy counts a partly right answer as half, and a blank as wrong', () => {
  const { skills } = summariseSessions([
    completeDrill('pack', repeatAttempt(7)),
    completeDrill('pack', [
      {},
      { kind: 'yesno', outcome: 'half' },
      { outcome: 'blank' },
    ]),
  ]);
  expect(describeRecentAccuracy(skills['DM.accuracy']).valueText).toBe(
    '8½ of 10 (85%)',
  );
});
