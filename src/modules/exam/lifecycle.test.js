import { createQuestions } from '../../../test/support/questionFixtures';
import {
  abandonSession,
  applySteps,
  endSection,
  endSessionNow,
  leaveForSeconds,
  selectAnswer,
  setVisibility,
  startDrill,
  startMock,
  waitSeconds,
} from '../../../test/support/sessionFixtures';
import { applyEvent } from './engine';
import { reopenSession } from './lifecycle';
import { getRemainingSeconds } from './timing';

const DAY_SECONDS = 24 * 60 * 60;

function playMock(steps, options) {
  const sections = ['VR', 'DM', 'QR'].map(sectionId => ({
    questions: createQuestions(sectionId.toLowerCase(), 2, { sectionId }),
    durationSeconds: 120,
  }));
  return applySteps(startMock(sections, options), steps);
}

/** Reopens the session `delaySeconds` after its last clock reading, then shows it. */
function resumeSession(delaySeconds) {
  return state => {
    const nowMs = state.session.lastTickMs + delaySeconds * 1000;
    return applyEvent(
      reopenSession(state, 7, nowMs),
      { type: 'setVisibility', visibility: 'question' },
      nowMs,
    );
  };
}

describe('a new session', () => {
  test('is in progress on its first question', () => {
    expect(playMock([]).session).toMatchObject({
      status: 'inProgress',
      startedAt: '2027-03-01T09:00:00.000Z',
      endedAt: null,
      currentSectionIndex: 0,
      currentIndex: 0,
    });
  });

  test('has one blank response per question, in paper order', () => {
    expect(playMock([]).responses).toMatchObject(
      ['vr-1', 'vr-2', 'dm-1', 'dm-2', 'qr-1', 'qr-2'].map(
        (questionId, orderInSession) => ({
          questionId,
          orderInSession,
          answer: null,
          firstAction: null,
          secondsSpent: 0,
        }),
      ),
    );
  });

  test('records which questions are met for the first time', () => {
    const { responses } = playMock([], { seenIds: ['vr-2', 'qr-1'] });
    expect(responses.map(response => response.isFirstSight)).toEqual([
      true,
      false,
      true,
      true,
      false,
      true,
    ]);
  });
});

describe('ending a session now', () => {
  test('completes it, as ended early', () => {
    expect(playMock([waitSeconds(30), endSessionNow()]).session).toMatchObject({
      status: 'completed',
      wasEndedEarly: true,
      endedAt: '2027-03-01T09:00:30.000Z',
    });
  });

  test('sets the free sprint aside instead', () => {
    const { session } = playMock([endSessionNow()], { isFreeSprint: true });
    expect(session).toMatchObject({
      status: 'abandoned',
      wasEndedEarly: false,
    });
  });
});

describe('the 24-hour limit', () => {
  test.each([
    [DAY_SECONDS, 'inProgress'],
    [DAY_SECONDS + 0.001, 'abandoned'],
  ])('after %d s, the status is %s', (seconds, expected) => {
    const { session } = playMock([
      setVisibility('hidden'),
      waitSeconds(seconds),
    ]);
    expect(session.status).toBe(expected);
  });

  test('runs from the start, not from the latest activity', () => {
    const { session } = playMock([
      setVisibility('hidden'),
      setVisibility('question', DAY_SECONDS - 3600),
      selectAnswer('correct'),
      setVisibility('hidden'),
      waitSeconds(7200),
    ]);
    expect(session).toMatchObject({
      status: 'abandoned',
      endedAt: '2027-03-02T09:00:00.000Z',
    });
  });

  test('returning after the limit opens no further section', () => {
    const { session } = playMock([
      setVisibility('hidden'),
      setVisibility('question', 2 * DAY_SECONDS),
    ]);
    expect(session).toMatchObject({
      status: 'abandoned',
      currentSectionIndex: 0,
    });
  });

  test('applies to a drill that has no time limit', () => {
    const { session } = applySteps(
      startDrill('pack', createQuestions('dm', 2)),
      [setVisibility('hidden'), waitSeconds(DAY_SECONDS + 1)],
    );
    expect(session.status).toBe('abandoned');
  });

  describe('with the session on screen at the 24th hour', () => {
    const playing = playMock([
      leaveForSeconds(DAY_SECONDS - 10),
      waitSeconds(30),
    ]);

    test('the user can still complete it', () => {
      const { session } = applySteps(playing, [endSection(1), endSection(2)]);
      expect(session.status).toBe('completed');
    });

    test('applies once it is off screen', () => {
      const { session } = applySteps(playing, [setVisibility('hidden')]);
      expect(session).toMatchObject({
        status: 'abandoned',
        endedAt: '2027-03-02T09:00:20.000Z',
      });
    });
  });

  test('does not apply when the last section expired within the 24 hours', () => {
    const { session } = playMock([
      endSection(0),
      endSection(1),
      setVisibility('hidden'),
      waitSeconds(2 * DAY_SECONDS),
    ]);
    expect(session).toMatchObject({
      status: 'completed',
      endedAt: '2027-03-01T09:02:00.000Z',
    });
  });
});

describe('a reopened free sprint', () => {
  const playFreeSprint = steps => playMock(steps, { isFreeSprint: true });

  test('is in progress again, under the new sequence number', () => {
    const { session } = playFreeSprint([abandonSession(), resumeSession(60)]);
    expect(session).toMatchObject({
      status: 'inProgress',
      sequenceNumber: 7,
      reopenedAt: '2027-03-01T09:01:00.000Z',
      endedAt: null,
    });
  });

  test('keeps its answers', () => {
    const { responses } = playFreeSprint([
      selectAnswer('correct'),
      abandonSession(),
      resumeSession(3 * DAY_SECONDS),
    ]);
    expect(responses[0].answer).toEqual([1]);
  });

  test('continues a section whose deadline has not passed, with no time gained', () => {
    const state = playFreeSprint([
      waitSeconds(20),
      abandonSession(),
      resumeSession(30),
    ]);
    expect(state.session.currentSectionIndex).toBe(0);
    expect(getRemainingSeconds(state)).toBe(70);
  });

  test('days later, starts the first unclosed section with its full time', () => {
    const state = playFreeSprint([
      setVisibility('hidden'),
      waitSeconds(2 * DAY_SECONDS),
      resumeSession(DAY_SECONDS),
    ]);
    expect(state.session).toMatchObject({
      status: 'inProgress',
      currentSectionIndex: 1,
      phase: 'questions',
    });
    expect(getRemainingSeconds(state)).toBe(120);
  });

  test('adds no question time for the period in which it was abandoned', () => {
    const { responses } = playFreeSprint([
      waitSeconds(20),
      abandonSession(),
      resumeSession(30),
    ]);
    expect(responses[0].secondsSpent).toBe(20);
  });

  test('closes a section whose deadline fell after the 24-hour limit', () => {
    const { session } = playFreeSprint([
      leaveForSeconds(DAY_SECONDS - 10),
      setVisibility('hidden'),
      waitSeconds(3600),
      resumeSession(3600),
    ]);
    expect(session).toMatchObject({
      currentSectionIndex: 2,
      phase: 'questions',
    });
  });

  test.each([
    [DAY_SECONDS, 'inProgress'],
    [DAY_SECONDS + 1, 'abandoned'],
  ])('%d s after reopening, the status is %s', (seconds, expected) => {
    const { session } = playFreeSprint([
      abandonSession(),
      resumeSession(3 * DAY_SECONDS),
      setVisibility('hidden'),
      waitSeconds(seconds),
    ]);
    expect(session.status).toBe(expected);
  });

  test('can be completed', () => {
    const { session } = playFreeSprint([
      setVisibility('hidden'),
      abandonSession(),
      resumeSession(3 * DAY_SECONDS),
      endSection(1),
      endSection(2),
    ]);
    expect(session.status).toBe('completed');
  });
});
