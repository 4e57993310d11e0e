import { createQuestions } from '../../../test/support/questionFixtures';
import {
  abandonSession,
  applySteps,
  endClosingReview,
  endInstructions,
  endSection,
  endSessionNow,
  leaveForSeconds,
  sendEvent,
  setVisibility,
  startMock,
  waitSeconds,
} from '../../../test/support/sessionFixtures';
import { getSeenResponses } from './selectors';
import { getRemainingSeconds } from './timing';

const SELECT_EVENT = { type: 'select', slot: 0, value: 1 };

/** Starts at 09:00:00 UTC, with 200 s for VR and 300 s for QR. */
function playMock(type, steps) {
  const sections = [
    {
      questions: createQuestions('vr', 2, { sectionId: 'VR' }),
      durationSeconds: 200,
    },
    {
      questions: createQuestions('qr', 2, { sectionId: 'QR' }),
      durationSeconds: 300,
    },
  ];
  return applySteps(startMock(sections, { type }), steps);
}

/** Returns the section index, the phase and the seconds left in that phase. */
function getPosition(state) {
  const { currentSectionIndex, phase } = state.session;
  return [currentSectionIndex, phase, getRemainingSeconds(state)];
}

describe('timed instructions', () => {
  test.each([
    ['full', [0, 'instructions', 90]],
    ['section', [0, 'instructions', 90]],
    ['sprint', [0, 'questions', 200]],
  ])('a %s mock starts at %j', (type, expected) => {
    expect(getPosition(playMock(type, []))).toEqual(expected);
  });

  test.each([
    [
      'last two minutes before QR',
      [endInstructions(), endSection(0)],
      [1, 'instructions', 120],
    ],
    ['end by themselves', [waitSeconds(90)], [0, 'questions', 200]],
    [
      'can be ended early',
      [waitSeconds(10), endInstructions()],
      [0, 'questions', 200],
    ],
    [
      'take nothing from the section after a late tick',
      [waitSeconds(97)],
      [0, 'questions', 200],
    ],
    [
      'wait while the user is away',
      [waitSeconds(10), leaveForSeconds(3600)],
      [0, 'instructions', 80],
    ],
    [
      'do not restart the section when ended twice',
      [endInstructions(), waitSeconds(10), endInstructions()],
      [0, 'questions', 190],
    ],
    [
      'follow a section that expired while away',
      [endInstructions(), leaveForSeconds(3600)],
      [1, 'instructions', 120],
    ],
    [
      'follow the closing review',
      [endInstructions(), waitSeconds(200), waitSeconds(5)],
      [1, 'instructions', 120],
    ],
  ])('%s', (_, steps, expected) => {
    expect(getPosition(playMock('full', steps))).toEqual(expected);
  });

  test('show no question', () => {
    expect(getSeenResponses(playMock('full', [waitSeconds(89)]))).toEqual([]);
  });

  test('add no time to the first question', () => {
    const { responses } = playMock('full', [waitSeconds(90), waitSeconds(4)]);
    expect(responses[0].secondsSpent).toBe(4);
  });

  test.each([10, 90])('refuse a selection that is sent after %d s', seconds => {
    const { responses } = playMock('full', [sendEvent(SELECT_EVENT, seconds)]);
    expect(responses[0].answer).toBeNull();
  });
});

describe('the closing review', () => {
  const expireSection = waitSeconds(200);

  test.each([
    ['lasts five seconds', [expireSection], [0, 'closingReview', 5]],
    [
      'has its five seconds after a late tick',
      [waitSeconds(230)],
      [0, 'closingReview', 5],
    ],
    ['ends by itself', [expireSection, waitSeconds(5)], [1, 'questions', 300]],
    [
      'can be ended early',
      [expireSection, waitSeconds(2), endClosingReview()],
      [1, 'questions', 300],
    ],
    [
      'opens one section when ended twice',
      [expireSection, endClosingReview(), endClosingReview()],
      [1, 'questions', 300],
    ],
    [
      'waits while the user is away',
      [expireSection, waitSeconds(2), leaveForSeconds(600)],
      [0, 'closingReview', 3],
    ],
    [
      'outlasts a change of visibility',
      [expireSection, setVisibility('overview')],
      [0, 'closingReview', 5],
    ],
    [
      'does not follow a section that the user ended',
      [endSection(0)],
      [1, 'questions', 300],
    ],
  ])('%s', (_, steps, expected) => {
    expect(getPosition(playMock('sprint', steps))).toEqual(expected);
  });

  test('passes no selection on to the section that follows it', () => {
    const { responses } = playMock('sprint', [
      expireSection,
      sendEvent(SELECT_EVENT, 5),
    ]);
    expect(responses[2]).toMatchObject({ wasDisplayed: true, answer: null });
  });
});

describe('the closing review of the last section', () => {
  const reviewing = playMock('sprint', [endSection(0), waitSeconds(300)]);

  test('comes before the session completes', () => {
    expect(reviewing.session).toMatchObject({
      status: 'inProgress',
      phase: 'closingReview',
    });
  });

  test.each([
    ['waiting', waitSeconds(5)],
    ['Continue', endClosingReview()],
    ['leaving the player', setVisibility('hidden')],
    ['ending the session', endSessionNow()],
    ['abandoning the session', abandonSession()],
  ])('completes the whole mock after %s', (_, step) => {
    expect(applySteps(reviewing, [step]).session).toMatchObject({
      status: 'completed',
      wasEndedEarly: false,
    });
  });
});
