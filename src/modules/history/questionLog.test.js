import {
  createQuestions,
  listQuestionIds,
} from '../../../test/support/questionFixtures';
import {
  applySteps,
  completeMock,
  endSection,
  goToNext,
  START_MS,
  startMock,
} from '../../../test/support/sessionFixtures';
import { EMPTY_QUESTION_LOG, logAttempts, removeAttempts } from './questionLog';

/** Plays the question `sj-1` once for each outcome, in sessions numbered from 0. */
function playOutcomes(outcomes) {
  return outcomes.map((outcome, sequenceNumber) =>
    completeMock({ SJ: [{ kind: 'rating', outcome }] }, { sequenceNumber }),
  );
}

const logSessions = records => logAttempts(EMPTY_QUESTION_LOG, records);

test('an attempt holds its time and outcome', () => {
  expect(logSessions(playOutcomes(['half'])).SJ['sj-1']).toMatchObject({
    questionType: 'appropriateness',
    attempts: [
      { endedMs: START_MS + 40_000, outcome: 'half', wasGuess: false },
    ],
  });
});

test('a mock with 4 of 184 questions displayed logs 4', () => {
  const state = applySteps(
    startMock([
      { questions: createQuestions('dm', 184), durationSeconds: 600 },
    ]),
    [...Array(3).fill(goToNext()), endSection(0)],
  );
  expect(Object.keys(logSessions([state]).DM)).toEqual(
    listQuestionIds('dm', 1, 4),
  );
});

test('the last four attempts are kept, whatever the order of logging', () => {
  const { attempts } = logSessions(
    playOutcomes(Array(6).fill('wrong')).reverse(),
  ).SJ['sj-1'];
  expect(attempts.map(attempt => attempt.sequenceNumber)).toEqual([2, 3, 4, 5]);
});

test('an untouched section keeps its identity, so that storage skips it', () => {
  expect(logSessions(playOutcomes(['wrong'])).VR).toBe(EMPTY_QUESTION_LOG.VR);
});

test('logging does not mutate the previous log', () => {
  const [first, second] = playOutcomes(['wrong', 'correct']);
  const log = logSessions([first]);
  logAttempts(log, [second]);
  expect(log).toEqual(logSessions([first]));
});

test.each([[['wrong']], [['wrong', 'correct']]])(
  'removing the last of the sessions %j gives the log of the others',
  outcomes => {
    const records = playOutcomes(outcomes);
    expect(removeAttempts(logSessions(records), records.length - 1)).toEqual(
      logSessions(records.slice(0, -1)),
    );
  },
);

test('removing a session leaves an untouched section its identity', () => {
  const log = logSessions(playOutcomes(['wrong']));
  expect(removeAttempts(log, 1).SJ).toBe(log.SJ);
});

test.each([
  ['an instant answer', { seconds: 2 }],
  ['a flagged answer', { firstAction: 'flag' }],
])('%s is logged as a guess', (_, attempt) => {
  const log = logSessions([completeMock({ DM: [attempt] })]);
  expect(log.DM['dm-1'].attempts[0].wasGuess).toBe(true);
});
