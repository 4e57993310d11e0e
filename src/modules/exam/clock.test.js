import { createQuestions } from '../../../test/support/questionFixtures';
import {
  applySteps,
  endSection,
  goToNext,
  goToQuestion,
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

describe('expiry in the foreground', () => {
  test.each(['question', 'overview'])(
    'closes the section when the %s is visible',
    visibility => {
      const { session } = playMock([
        setVisibility(visibility),
        waitSeconds(120),
      ]);
      expect(session).toMatchObject({
        status: 'inProgress',
        currentSectionIndex: 0,
        sectionStatus: 'expired',
      });
    },
  );

  test('a change of visibility does not skip the section review', () => {
    const { session } = playMock([waitSeconds(120), setVisibility('overview')]);
    expect(session).toMatchObject({
      currentSectionIndex: 0,
      sectionStatus: 'expired',
    });
  });

  test('the section review takes no time from the next section', () => {
    const state = playMock([
      waitSeconds(120),
      sendEvent({ type: 'openNextSection' }, 5),
    ]);
    expect(state.session.currentSectionIndex).toBe(1);
    expect(getRemainingSeconds(state)).toBe(300);
  });

  test('the last section completes the session at its deadline', () => {
    const { session } = playMock([endSection(0), waitSeconds(310)]);
    expect(session).toMatchObject({
      status: 'completed',
      endedAt: '2027-03-01T09:05:00.000Z',
    });
  });
});

describe('expiry while away', () => {
  test('closes the section without opening the next', () => {
    const { session } = playMock([
      setVisibility('hidden'),
      waitSeconds(3600),
      setVisibility('hidden'),
    ]);
    expect(session).toMatchObject({
      status: 'inProgress',
      currentSectionIndex: 0,
      sectionStatus: 'expiredWhileAway',
    });
  });

  test.each([90, 7200])(
    'with 60 s left, returning after %d s opens the next section with its full time',
    awaySeconds => {
      const state = playMock([
        setVisibility('hidden', 60),
        setVisibility('question', awaySeconds),
      ]);
      expect(state.session).toMatchObject({
        currentSectionIndex: 1,
        sectionStatus: 'open',
        currentIndex: 3,
      });
      expect(getRemainingSeconds(state)).toBe(300);
    },
  );

  test('adds no time to any question', () => {
    const state = playMock([
      setVisibility('hidden', 60),
      setVisibility('question', 90),
    ]);
    expect(state.responses.map(response => response.secondsSpent)).toEqual([
      60, 0, 0, 0, 0,
    ]);
  });
});

describe('setting the device clock back an hour', () => {
  test('gains no time', () => {
    expect(
      getRemainingSeconds(playMock([waitSeconds(30), setClockBack(3600)])),
    ).toBe(90);
  });

  test('gains no time when it happens in the background', () => {
    const state = playMock([
      setVisibility('hidden', 30),
      setVisibility('question', -3600),
    ]);
    expect(getRemainingSeconds(state)).toBe(90);
  });

  test('keeps question time accumulating', () => {
    const state = playMock([
      waitSeconds(30),
      setClockBack(3600),
      waitSeconds(5),
    ]);
    expect(state.responses[0].secondsSpent).toBe(35);
  });

  test('still closes the section after the time that remained', () => {
    const { session } = playMock([
      waitSeconds(30),
      setClockBack(3600),
      waitSeconds(90),
    ]);
    expect(session.sectionStatus).toBe('expired');
  });

  test('does not reopen an expired section', () => {
    const state = playMock([
      waitSeconds(120),
      setClockBack(3600),
      selectAnswer('correct'),
    ]);
    expect(state.session.sectionStatus).toBe('expired');
    expect(state.responses[0].answer).toBeNull();
  });

  test('between sections, leaves the next section exactly its own time', () => {
    const state = playMock([
      waitSeconds(120),
      sendEvent({ type: 'openNextSection' }, -3600),
      waitSeconds(1),
    ]);
    expect(getRemainingSeconds(state)).toBe(299);
  });

  test('does not end the session before it started', () => {
    const { session } = playMock([
      setClockBack(3600),
      endSection(0),
      endSection(1),
    ]);
    expect(session.endedAt).toBe(session.startedAt);
  });
});
