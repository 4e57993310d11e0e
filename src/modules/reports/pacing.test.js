import { createQuestions } from '../../../test/support/questionFixtures';
import {
  applySteps,
  combineSteps,
  completeDrill,
  completeMock,
  endSection,
  endSessionNow,
  goToNext,
  goToPrevious,
  goToQuestion,
  leaveForSeconds,
  selectAnswer,
  startMock,
  waitSeconds,
} from '../../../test/support/sessionFixtures';
import { gradeSession } from '../exam/grading';
import { buildPacing, canReadAsAhead, findWorstPoint } from './pacing';

const getPacing = record => buildPacing(record, gradeSession(record));
const answerAfter = seconds =>
  combineSteps(waitSeconds(seconds), selectAnswer('correct'), goToNext());
const listValues = (pacing, field) =>
  pacing.pacePoints.map(point => point[field]);

/** Three equal questions in 100 s, so the ideal line passes 30, 60 and 90 s. */
function playSection(steps) {
  return applySteps(
    startMock([{ questions: createQuestions('dm', 3), durationSeconds: 100 }]),
    steps,
  );
}

const paceSection = steps =>
  getPacing(playSection([...steps, endSection(0)]))[0];

describe('the ideal line', () => {
  test('shares 90% of each section in proportion to the targets', () => {
    const state = completeMock(
      { VR: [{ targetSeconds: 60 }, { targetSeconds: 20 }], DM: [{}, {}] },
      { durationSeconds: 200 },
    );
    expect(
      getPacing(state).map(pacing => listValues(pacing, 'idealSeconds')),
    ).toEqual([
      [135, 180],
      [90, 180],
    ]);
  });

  test('uses the whole budget of a drill that has no final 10%', () => {
    const [pacing] = getPacing(completeDrill('pace', [{}, {}]));
    expect(listValues(pacing, 'idealSeconds')).toEqual([60, 120]);
  });
});

describe('a point', () => {
  test.each([
    [
      'is the elapsed time when the question was left',
      [20, 32.5, 60],
      [answerAfter(20), answerAfter(12.5), answerAfter(27.5)],
    ],
    [
      'includes time away',
      [20, 70, 80],
      [answerAfter(20), leaveForSeconds(40), answerAfter(10), answerAfter(10)],
    ],
    [
      'is not moved by a return visit',
      [0, 20, 40],
      [
        goToNext(),
        answerAfter(20),
        answerAfter(20),
        goToQuestion(0),
        answerAfter(55),
      ],
    ],
  ])('%s', (_, expected, steps) => {
    expect(listValues(paceSection(steps), 'cumSeconds')).toEqual(expected);
  });

  test('takes its position from the order in which questions were first left', () => {
    const { pacePoints } = paceSection([
      waitSeconds(5),
      goToQuestion(2),
      answerAfter(20),
      goToQuestion(1),
      answerAfter(45),
    ]);
    expect(pacePoints).toMatchObject([
      { number: 1, cumSeconds: 5, idealSeconds: 30 },
      { number: 3, cumSeconds: 25, idealSeconds: 60 },
      { number: 2, cumSeconds: 70, idealSeconds: 90 },
    ]);
  });

  test('without a recorded visit, adds its time to the point before', () => {
    const { session, responses } = playSection([
      answerAfter(20),
      answerAfter(15),
      answerAfter(5),
      endSection(0),
    ]);
    const [pacing] = getPacing({
      session,
      responses: responses.map(response => ({ ...response, firstVisit: null })),
    });
    expect(listValues(pacing, 'cumSeconds')).toEqual([20, 35, 40]);
  });

  test('of a question that the user only stepped back from stays within the section', () => {
    const pacing = paceSection([
      goToQuestion(2),
      waitSeconds(10),
      goToPrevious(),
      waitSeconds(90),
    ]);
    expect(listValues(pacing, 'cumSeconds')).toEqual([0, 100, 100]);
  });

  test('shows a question that was blank at expiry, or never reached', () => {
    expect(
      paceSection([answerAfter(20), waitSeconds(80)]).pacePoints,
    ).toMatchObject([
      { status: 'answered', cumSeconds: 20 },
      { status: 'blank', cumSeconds: 100 },
      { status: 'unreached', cumSeconds: null },
    ]);
  });
});

describe.each([
  [
    'expired with a skipped question blank',
    true,
    false,
    [goToNext(), answerAfter(5), answerAfter(5), waitSeconds(90)],
  ],
  [
    'expired while the user was away',
    true,
    false,
    [answerAfter(5), leaveForSeconds(100)],
  ],
  [
    'expired with every question answered',
    false,
    true,
    [...Array(3).fill(answerAfter(5)), waitSeconds(85)],
  ],
  [
    'was ended with a skipped question blank',
    false,
    true,
    [goToNext(), answerAfter(5), answerAfter(5)],
  ],
  ['was ended with a question unreached', false, false, [answerAfter(5)]],
  [
    'was open when the session was ended',
    false,
    false,
    [answerAfter(5), endSessionNow()],
  ],
])('a section that %s', (_, ranOutOfTime, expectedAhead, steps) => {
  test(`has ranOutOfTime ${ranOutOfTime}`, () => {
    expect(paceSection(steps).ranOutOfTime).toBe(ranOutOfTime);
  });

  test(`has canReadAsAhead ${expectedAhead}`, () => {
    expect(canReadAsAhead(paceSection(steps))).toBe(expectedAhead);
  });
});

test('an unfinished section keeps the ideal line of the whole section', () => {
  const pacing = paceSection([
    answerAfter(20),
    waitSeconds(5),
    endSessionNow(),
  ]);
  expect(pacing).toMatchObject({ ending: 'unfinished', usedSeconds: 25 });
  expect(listValues(pacing, 'idealSeconds')).toEqual([30, 60]);
});

test.each([
  [[20, 55, 10], { number: 2, secondsBehind: 15 }],
  [[25, 20, 20], { number: 1, secondsBehind: -5 }],
])('after answers in %j s, the worst point is %j', (durations, expected) => {
  expect(findWorstPoint(paceSection(durations.map(answerAfter)))).toMatchObject(
    expected,
  );
});
