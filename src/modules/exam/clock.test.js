import { createQuestions } from '../../../test/support/questionFixtures';
import {
  applySteps,
  changeDeviceClock,
  endClosingReview,
  endSection,
  goToNext,
  goToQuestion,
  leaveForSeconds,
  selectAnswer,
  sendEvent,
  setClockBack,
  setVisibility,
  startMock,
  waitSeconds,
} from '../../../test/support/sessionFixtures';
import { getRemainingSeconds } from './timing';

const SELECT_EVENT = { type: 'select', slot: 0, value: 1 };

/** Starts at 09:00:00 UTC, with 120 s for VR and 300 s for DM. */
function playMock(steps) {
  const state = startMock([
    {
      questions: createQuestions('vr', 3, { sectionId: 'VR' }),
      durationSeconds: 120,
    },
    { questions: createQuestions('dm', 2), durationSeconds: 300 },
  ]);
  return applySteps(state, steps);
}

describe('the section clock', () => {
  test('stores an absolute deadline for the open section only', () => {
    expect(playMock([]).session.sectionDeadlines).toEqual([
      '2027-03-01T09:02:00.000Z',
    ]);
  });

  test('rounds the remaining time up, so that an open section never shows zero', () => {
    expect(getRemainingSeconds(playMock([waitSeconds(119.9)]))).toBe(1);
  });

  test('does not carry unused time into the next section', () => {
    expect(
      getRemainingSeconds(playMock([waitSeconds(20), endSection(0)])),
    ).toBe(300);
  });
});

describe('question time', () => {
  test('10 s visible, 60 s hidden and 5 s visible is 15 s spent and 75 s off the section', () => {
    const state = playMock([
      setVisibility('hidden', 10),
      setVisibility('question', 60),
      waitSeconds(5),
    ]);
    expect(state.responses[0].secondsSpent).toBe(15);
    expect(getRemainingSeconds(state)).toBe(120 - 75);
  });

  test('stops in the navigator and the section review, while the section clock runs', () => {
    const state = playMock([setVisibility('overview', 10), waitSeconds(30)]);
    expect(state.responses[0].secondsSpent).toBe(10);
    expect(getRemainingSeconds(state)).toBe(80);
  });

  test('accumulates over visits, on the visible question only', () => {
    const state = playMock([
      waitSeconds(10),
      goToNext(),
      waitSeconds(7),
      goToQuestion(0),
      waitSeconds(2.5),
    ]);
    expect(state.responses.map(response => response.secondsSpent)).toEqual([
      12.5, 7, 0, 0, 0,
    ]);
  });

  test('does not drift over many short ticks', () => {
    const state = playMock(Array(1000).fill(waitSeconds(0.1)));
    expect(state.responses[0].secondsSpent).toBe(100);
  });

  test('stops at the deadline when the tick is late', () => {
    const state = playMock([waitSeconds(125), waitSeconds(5)]);
    expect(state.responses[0].secondsSpent).toBe(120);
  });
});

describe('an answer near the 120 s deadline', () => {
  test.each([119.9, 119.999])('is kept at %d s', seconds => {
    const state = playMock([sendEvent(SELECT_EVENT, seconds), waitSeconds(2)]);
    expect(state.responses[0]).toMatchObject({ answer: [1], isCorrect: true });
  });

  test.each([120, 120.001, 500])('is refused at %d s', seconds => {
    const state = playMock([sendEvent(SELECT_EVENT, seconds)]);
    expect(
      state.responses.filter(response => response.answer !== null),
    ).toEqual([]);
  });

  test('cannot be changed after the deadline', () => {
    const state = playMock([
      selectAnswer('wrong'),
      sendEvent(SELECT_EVENT, 121),
    ]);
    expect(state.responses[0].answer).toEqual([0]);
  });
});

describe('expiry on screen', () => {
  test.each(['question', 'overview'])(
    'opens the closing review when the %s is visible',
    visibility => {
      const { session } = playMock([
        setVisibility(visibility),
        waitSeconds(120),
      ]);
      expect(session).toMatchObject({
        currentSectionIndex: 0,
        phase: 'closingReview',
        sectionEndings: [{ reason: 'expired', elapsedSeconds: 120 }],
      });
    },
  );
});

describe('expiry while away', () => {
  test('closes the section at its deadline, without opening the next', () => {
    const { session } = playMock([
      setVisibility('hidden'),
      waitSeconds(3600),
      setVisibility('hidden'),
    ]);
    expect(session).toMatchObject({
      status: 'inProgress',
      currentSectionIndex: 0,
      phase: 'closed',
      sectionEndings: [{ reason: 'expiredWhileAway', elapsedSeconds: 120 }],
    });
  });

  test.each([90, 7200])(
    'with 60 s left, returning after %d s opens the next section with its full time',
    awaySeconds => {
      const state = playMock([waitSeconds(60), leaveForSeconds(awaySeconds)]);
      expect(state.session).toMatchObject({
        currentSectionIndex: 1,
        phase: 'questions',
        currentIndex: 3,
      });
      expect(getRemainingSeconds(state)).toBe(300);
    },
  );

  test('adds no time to any question', () => {
    const state = playMock([waitSeconds(60), leaveForSeconds(90)]);
    expect(state.responses.map(response => response.secondsSpent)).toEqual([
      60, 0, 0, 0, 0,
    ]);
  });
});

describe.each([
  ['a year forward', 365 * 24 * 3600],
  ['an hour forward', 3600],
  ['an hour back', -3600],
])('setting the device clock %s on screen', (_, changeSeconds) => {
  const changeClock = changeDeviceClock(changeSeconds);
  const finishMock = [
    waitSeconds(5),
    selectAnswer('correct'),
    endSection(0),
    waitSeconds(7),
    endSection(1),
  ];

  test('changes neither the time left nor the time spent', () => {
    const state = playMock([waitSeconds(30), changeClock, waitSeconds(5)]);
    expect(getRemainingSeconds(state)).toBe(85);
    expect(state.responses[0].secondsSpent).toBe(35);
  });

  test('leaves no trace once it is corrected', () => {
    expect(
      playMock([
        waitSeconds(30),
        changeClock,
        waitSeconds(5),
        changeDeviceClock(-changeSeconds),
        ...finishMock,
      ]),
    ).toEqual(playMock([waitSeconds(35), ...finishMock]));
  });

  test('does not move the time at which the session ends', () => {
    const { session } = playMock([waitSeconds(30), changeClock, ...finishMock]);
    expect(session.endedAt).toBe('2027-03-01T09:00:42.000Z');
  });

  test('between sections, leaves the next section exactly its own time', () => {
    const state = playMock([
      waitSeconds(120),
      changeClock,
      endClosingReview(),
      waitSeconds(1),
    ]);
    expect(getRemainingSeconds(state)).toBe(299);
  });

  test('does not reopen an expired section', () => {
    const state = playMock([
      waitSeconds(120),
      changeClock,
      selectAnswer('correct'),
    ]);
    expect(state.session.phase).toBe('closingReview');
    expect(state.responses[0].answer).toBeNull();
  });
});

describe.each([
  ['in the background', changeDeviceClock(-3600)],
  ['while the app is dead', setClockBack(3600)],
])('setting the device clock back an hour %s', (_, changeClock) => {
  const returned = playMock([
    setVisibility('hidden', 30),
    changeClock,
    setVisibility('question'),
  ]);

  test('gains no time', () => {
    expect(getRemainingSeconds(returned)).toBe(90);
  });

  test('keeps question time accumulating', () => {
    expect(
      applySteps(returned, [waitSeconds(5)]).responses[0].secondsSpent,
    ).toBe(35);
  });

  test('still closes the section after the time that remained', () => {
    expect(applySteps(returned, [waitSeconds(90)]).session.phase).toBe(
      'closingReview',
    );
  });
});

test('off screen, time that the monotonic clock slept through counts as time away', () => {
  const state = playMock([
    setVisibility('hidden', 30),
    changeDeviceClock(60),
    setVisibility('question'),
  ]);
  expect(getRemainingSeconds(state)).toBe(30);
});
