import { describePace } from './helpers';

test.each([
  [12, '12 s ahead'],
  [-20, '20 s behind'],
  [-75, '1 min 15 s behind'],
  [-0.4, 'On pace'],
])('describes %d seconds ahead', (secondsAhead, expected) => {
  expect(describePace(secondsAhead)).toBe(expected);
});
