import { describePacing, getScopedPacePoints } from './helpers';

const POINTS = [
  { index: 0, sectionId: 'VR', cumSeconds: 10, idealSeconds: 60 },
  { index: 1, sectionId: 'VR', cumSeconds: 20, idealSeconds: 120 },
  { index: 2, sectionId: 'DM', cumSeconds: 110, idealSeconds: 180 },
  { index: 3, sectionId: 'DM', cumSeconds: 140, idealSeconds: 240 },
];

test('a section’s curve starts from zero', () => {
  expect(getScopedPacePoints(POINTS, 'DM')).toEqual([
    { index: 0, sectionId: 'DM', cumSeconds: 90, idealSeconds: 60 },
    { index: 1, sectionId: 'DM', cumSeconds: 120, idealSeconds: 120 },
  ]);
});

test('time saved in one section does not hide lag in the next', () => {
  expect(describePacing(POINTS)).toMatch(
    'furthest behind at DM question 1, by 30 s',
  );
});

test('a section finished ahead of the ideal line reports no lag', () => {
  expect(describePacing(getScopedPacePoints(POINTS, 'VR'))).toBe(
    'You spent 20 s of 2 min on questions. You never fell behind the ideal line.',
  );
});
