import { createQuestions } from '../../../test/support/questionFixtures';
import {
  applySteps,
  selectAnswer,
  selectOption,
  sendTriage,
  setVisibility,
  startDrill,
  waitSeconds,
} from '../../../test/support/sessionFixtures';
import { isStimulusHidden, isDrillActionAllowed } from './drillFlow';
import { gradeSession } from './grading';
import { getRemainingSeconds } from './timing';

const submitAnswer = state =>
  applySteps(state, [selectAnswer('correct'), sendTriage('answer')]);
const flagQuestion = sendTriage('flag');
const skipQuestion = sendTriage('skip');

/** The drill has four questions with 60 s targets, so its budget is 240 s. */
function playDrill(mode, steps, kind = 'single') {
  return applySteps(
    startDrill(mode, createQuestions('dm', 4, { kind })),
    steps,
  );
}

describe.each(['pack', 'review', 'pace', 'triage', 'guess', 'stamina'])(
  'the %s drill',
  mode => {
    const firstPass = [skipQuestion, submitAnswer, flagQuestion, submitAnswer];

    test('completes after the last answer when nothing was deferred', () => {
      expect(playDrill(mode, Array(4).fill(submitAnswer)).session.status).toBe(
        'completed',
      );
    });

    test('returns to skipped and flagged questions at the end, in order', () => {
      const firstReturn = playDrill(mode, firstPass);
      const secondReturn = applySteps(firstReturn, [submitAnswer]);
      expect(firstReturn.session).toMatchObject({
        status: 'inProgress',
        currentIndex: 0,
      });
      expect(secondReturn.session).toMatchObject({
        status: 'inProgress',
        currentIndex: 2,
      });
    });

    test('completes after the last deferred question', () => {
      expect(
        playDrill(mode, [...firstPass, submitAnswer, submitAnswer]).session
          .status,
      ).toBe('completed');
    });
  },
);

describe('triage actions', () => {
  test.each([
    ['answer', false, submitAnswer],
    ['flag', true, flagQuestion],
    ['skip', false, skipQuestion],
  ])(
    '%s is recorded as the first action, with flagged %s',
    (firstAction, flagged, step) => {
      const { responses } = playDrill('pack', [waitSeconds(12), step]);
      expect(responses[0]).toMatchObject({
        firstAction,
        flagged,
        firstActionSeconds: 12,
      });
    },
  );

  test.each([
    ['blank', []],
    ['partly filled', [selectOption(0, 1)]],
  ])('answer is refused on a %s question', (_, steps) => {
    expect(
      playDrill('pack', [...steps, sendTriage('answer')], 'yesno').session
        .currentIndex,
    ).toBe(0);
  });

  test('a question that is skipped twice does not return again', () => {
    expect(playDrill('pack', Array(8).fill(skipQuestion)).session.status).toBe(
      'completed',
    );
  });

  test('flag is refused in the second pass', () => {
    const secondPass = playDrill('pack', Array(4).fill(skipQuestion));
    expect(isDrillActionAllowed(secondPass, 'flag')).toBe(false);
    expect(applySteps(secondPass, [flagQuestion])).toEqual(secondPass);
  });

  test('a question that was answered and then flagged returns with its answer', () => {
    const state = playDrill('pack', [
      selectOption(0, 3),
      flagQuestion,
      ...Array(3).fill(submitAnswer),
    ]);
    expect(state.session).toMatchObject({
      status: 'inProgress',
      currentIndex: 0,
    });
    expect(state.responses[0].answer).toEqual([3]);
  });
});

describe.each(['pack', 'review', 'pace'])(
  'the %s drill has no time limit',
  mode => {
    test('it accepts an answer after its budget', () => {
      const { responses } = playDrill(mode, [waitSeconds(250), submitAnswer]);
      expect(responses[0]).toMatchObject({
        isCorrect: true,
        answeredAtRemainingSec: -10,
      });
    });

    test('time in the background does not use its budget', () => {
      const state = playDrill(mode, [
        setVisibility('hidden', 10),
        setVisibility('question', 1000),
      ]);
      expect(getRemainingSeconds(state)).toBe(230);
    });
  },
);

describe.each(['triage', 'guess', 'stamina'])(
  'the %s drill has one shared clock',
  mode => {
    test('it runs across questions and in the background', () => {
      const state = playDrill(mode, [
        waitSeconds(30),
        submitAnswer,
        setVisibility('hidden', 10),
        setVisibility('question', 100),
      ]);
      expect(getRemainingSeconds(state)).toBe(100);
    });

    test('it completes the drill when the budget runs out', () => {
      expect(
        playDrill(mode, [skipQuestion, waitSeconds(240)]).session.status,
      ).toBe('completed');
    });
  },
);

describe('forced decisions', () => {
  test.each([
    ['guess', 59.9, false],
    ['guess', 60, true],
    ['triage', 60, false],
    ['pace', 60, false],
  ])(
    'in the %s drill after %d s of a 60 s target: %s',
    (mode, seconds, expected) => {
      expect(isStimulusHidden(playDrill(mode, [waitSeconds(seconds)]))).toBe(
        expected,
      );
    },
  );

  test('none is forced in the second pass', () => {
    const state = playDrill('guess', [
      waitSeconds(60),
      ...Array(4).fill(skipQuestion),
    ]);
    expect(isStimulusHidden(state)).toBe(false);
  });
});

describe('the second pass of the guess drill', () => {
  const firstPass = [skipQuestion, submitAnswer, submitAnswer, submitAnswer];

  test('starts with the final 10% of the budget', () => {
    expect(
      getRemainingSeconds(playDrill('guess', [waitSeconds(30), ...firstPass])),
    ).toBe(24);
  });

  test('adds no time when less than 10% remains', () => {
    expect(
      getRemainingSeconds(playDrill('guess', [waitSeconds(230), ...firstPass])),
    ).toBe(10);
  });

  test('ends when the shortened clock runs out', () => {
    expect(
      playDrill('guess', [...firstPass, waitSeconds(24)]).session.status,
    ).toBe('completed');
  });

  test('omits a flagged question that already has an answer', () => {
    const { session } = playDrill('guess', [
      selectAnswer('wrong'),
      flagQuestion,
      submitAnswer,
      skipQuestion,
      submitAnswer,
    ]);
    expect(session).toMatchObject({ currentIndex: 2, deferredIndexes: [] });
  });

  test('does not start when no question is blank', () => {
    const { session } = playDrill('guess', [
      selectAnswer('wrong'),
      flagQuestion,
      ...Array(3).fill(submitAnswer),
    ]);
    expect(session.status).toBe('completed');
  });

  test('refuses a skip', () => {
    const { session } = playDrill('guess', [...firstPass, skipQuestion]);
    expect(session).toMatchObject({ status: 'inProgress', currentIndex: 0 });
  });

  test.each([
    ['blank', []],
    ['partly filled', [selectOption(0, 1)]],
  ])(
    'counts the answer to a question that was skipped while %s as a planned guess',
    (_, steps) => {
      const state = playDrill(
        'guess',
        [waitSeconds(40), ...steps, ...firstPass, submitAnswer],
        'yesno',
      );
      expect(gradeSession(state)[0]).toMatchObject({
        isGuess: true,
        response: { wasDeferredBeforeAnswer: true },
      });
    },
  );
});

test('the second pass of the triage drill keeps the remaining time', () => {
  const state = playDrill('triage', [
    waitSeconds(30),
    ...Array(4).fill(skipQuestion),
  ]);
  expect(getRemainingSeconds(state)).toBe(210);
});
