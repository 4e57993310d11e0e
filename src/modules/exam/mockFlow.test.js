import { createQuestions } from '../../../test/support/questionFixtures';
import {
  applySteps,
  combineSteps,
  goToNext,
  goToPrevious,
  goToQuestion,
  leaveForSeconds,
  selectAnswer,
  selectOption,
  setVisibility,
  startMock,
  toggleFlag,
  waitSeconds,
} from '../../../test/support/sessionFixtures';

const answer = selectOption(0, 0);
const changeAnswer = selectOption(0, 1);
const leaveAndReturn = combineSteps(goToNext(), goToPrevious());

function playSection(steps) {
  const state = startMock([
    { questions: createQuestions('dm', 3), durationSeconds: 600 },
  ]);
  return applySteps(state, steps).responses;
}

describe('wasDeferredBeforeAnswer', () => {
  test.each([
    ['answer', false, [answer]],
    ['flag, answer', true, [toggleFlag(), answer]],
    ['answer, flag', true, [answer, toggleFlag()]],
    ['flag, unflag, answer', false, [toggleFlag(), toggleFlag(), answer]],
    ['answer, flag, unflag', false, [answer, toggleFlag(), toggleFlag()]],
    ['skip, answer', true, [leaveAndReturn, answer]],
    ['jump away, answer', true, [goToQuestion(2), goToQuestion(0), answer]],
    ['answer, leave, change', false, [answer, leaveAndReturn, changeAnswer]],
    ['answer, leave, flag', false, [answer, leaveAndReturn, toggleFlag()]],
    [
      'answer, leave, change, flag',
      true,
      [answer, leaveAndReturn, changeAnswer, toggleFlag()],
    ],
    [
      'answer, flag, leave, unflag',
      true,
      [answer, toggleFlag(), leaveAndReturn, toggleFlag()],
    ],
    [
      'answer, flag, leave, unflag, change',
      true,
      [answer, toggleFlag(), leaveAndReturn, toggleFlag(), changeAnswer],
    ],
    [
      'answer, background the app, flag',
      true,
      [answer, leaveForSeconds(10), toggleFlag()],
    ],
  ])('after "%s", it is %s', (_, expected, steps) => {
    expect(playSection(steps)[0].wasDeferredBeforeAnswer).toBe(expected);
  });
});

describe('the first visit', () => {
  test('records the time spent, the credit and the elapsed time of the section', () => {
    const responses = playSection([
      waitSeconds(10),
      goToNext(),
      leaveForSeconds(5),
      waitSeconds(20),
      selectAnswer('correct'),
      goToNext(),
    ]);
    expect(responses[1].firstVisit).toEqual({
      secondsSpent: 20,
      credit: 1,
      sectionElapsedSeconds: 35,
    });
  });

  test('is not changed by a return visit', () => {
    const responses = playSection([
      waitSeconds(10),
      leaveAndReturn,
      waitSeconds(120),
      selectAnswer('correct'),
      goToNext(),
    ]);
    expect(responses[0].firstVisit).toEqual({
      secondsSpent: 10,
      credit: 0,
      sectionElapsedSeconds: 10,
    });
  });

  test('ends when the navigator opens, if the user leaves from there', () => {
    const responses = playSection([
      setVisibility('overview', 10),
      waitSeconds(30),
      goToQuestion(2),
    ]);
    expect(responses[0].firstVisit.sectionElapsedSeconds).toBe(10);
  });

  test('ends with the section', () => {
    expect(
      playSection([waitSeconds(700)])[0].firstVisit.sectionElapsedSeconds,
    ).toBe(600);
  });
});

describe('Previous', () => {
  test('from an untouched question is no skip', () => {
    expect(playSection([goToNext(), goToPrevious()])[1]).toMatchObject({
      firstAction: null,
      wasDeferred: false,
    });
  });

  test('from an untouched question does not end its first visit', () => {
    const responses = playSection([
      goToNext(),
      waitSeconds(2),
      goToPrevious(),
      goToNext(),
      waitSeconds(30),
      selectAnswer('correct'),
      goToNext(),
    ]);
    expect(responses[1].firstVisit).toMatchObject({
      secondsSpent: 32,
      credit: 1,
    });
  });

  test('from an answered question ends its first visit', () => {
    const responses = playSection([
      goToNext(),
      waitSeconds(2),
      answer,
      goToPrevious(),
    ]);
    expect(responses[1].firstVisit).toMatchObject({
      secondsSpent: 2,
      credit: 0,
    });
  });
});
