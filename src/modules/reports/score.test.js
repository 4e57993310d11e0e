import {
  completeDrill,
  completeMock,
  repeatAttempt,
} from '../../../test/support/sessionFixtures';
import { gradeSession } from '../exam/grading';
import { buildHistoryEntry } from '../history/historyEntry';
import {
  computeScore,
  getHeadlineScore,
  getMarksLost,
  getPlannedLoss,
  getUnplannedLoss,
} from './score';

const score = computeScore(
  gradeSession(
    completeMock({
      DM: [
        { kind: 'yesno', outcome: 'correct' },
        { kind: 'yesno', outcome: 'blank' },
        { kind: 'yesno', outcome: 'half', seconds: 20 },
      ],
      SJ: [{ kind: 'rating', outcome: 'half', seconds: 40 }],
    }),
  ),
);

test('computeScore counts marks, not questions, and keeps halves', () => {
  expect(score).toMatchObject({
    marks: 3.5,
    marksAvailable: 7,
    marksLostTime: 2,
    marksLostRushing: 1,
    marksLostAccuracy: 0.5,
  });
});

test.each([
  ['time', 2],
  ['rushing', 1],
  ['accuracy', 0.5],
])('getMarksLost for %s is %d', (cause, expected) => {
  expect(getMarksLost(score, cause)).toBe(expected);
});

test.each([
  ['time', 1, 1],
  ['rushing', 2, 1],
  ['accuracy', 0, 1],
])(
  'of the marks lost to %s, %d are planned and %d unplanned',
  (cause, plannedMarks, unplannedMarks) => {
    const parked = { firstAction: 'flag', outcome: 'wrong' };
    const attempts = [
      { ...parked, kind: 'yesno', seconds: 5 },
      { ...parked, seconds: 40 },
      { outcome: 'wrong', seconds: 5 },
      { outcome: 'blank', seconds: 0 },
      ...repeatAttempt(4, { seconds: 220 }),
      // Answered at 935 s, in the final 10%.
      { ...parked, seconds: 5 },
    ];
    const parkedScore = computeScore(
      gradeSession(completeMock({ DM: attempts }, { durationSeconds: 1000 })),
    );
    expect(getPlannedLoss(parkedScore, cause)).toBe(plannedMarks);
    expect(getUnplannedLoss(parkedScore, cause)).toBe(unplannedMarks);
  },
);

test.each([
  [
    'a mock leaves SJ out',
    3,
    completeMock({ VR: [{}], DM: [{}], QR: [{}], SJ: repeatAttempt(5) }),
  ],
  [
    'an SJ section paper is SJ',
    5,
    completeMock({ SJ: repeatAttempt(5) }, { type: 'section' }),
  ],
  [
    'a drill includes SJ',
    2,
    completeDrill('review', [{ sectionId: 'VR' }, { sectionId: 'SJ' }]),
  ],
])('the headline total of %s', (_, expected, state) => {
  expect(getHeadlineScore(buildHistoryEntry(state))).toMatchObject({
    marks: expected,
    marksAvailable: expected,
  });
});
