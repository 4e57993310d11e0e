import {
  completeMock,
  repeatAttempt,
} from '../../../test/support/sessionFixtures';
import { buildHistoryEntry } from './historyEntry';
import { getLossPercentages } from './lossTrend';

test('a wrong guess on a parked question is not charted as rushing', () => {
  const rushed = { outcome: 'wrong', seconds: 5 };
  const entry = buildHistoryEntry(
    completeMock(
      {
        QR: [
          rushed,
          { ...rushed, firstAction: 'flag' },
          ...repeatAttempt(8, { seconds: 30 }),
        ],
      },
      { durationSeconds: 600 },
    ),
  );
  expect(getLossPercentages([entry], 'rushing')).toEqual([10]);
});
