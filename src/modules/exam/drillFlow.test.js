import { createQuestions } from '../../../test/support/questionFixtures';
import {
  applySteps,
  selectAnswer,
  selectOption,
  sendTriage,
  startDrill,
  waitSeconds,
} from '../../../test/support/sessionFixtures';
import {
  isDecisionPrompted,
  isDrillActionAllowed,
  isStimulusHidden,
} from './drillFlow';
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

describe.each(['pack', 'type', 'review', 'pace', 'triage', 'guess', 'stamina'])(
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

test('flag leaves a blank question blank in a pack drill', () => {
  expect(playDrill('pack', [flagQuestion]).responses[0].answer).toBeNull();
});

test.each([
  ['blank', []],
  ['partly filled', [selectOption(0, 1)]],
])(
  'a question that is skipped while %s is deferred before its answer',
  (_, steps) => {
    const { responses } = playDrill(
      'pack',
      [...steps, skipQuestion, ...Array(4).fill(submitAnswer)],
      'yesno',
    );
    expect(responses[0].wasDeferredBeforeAnswer).toBe(true);
  },
);

describe.each(['triage', 'guess'])('"guess and flag" in the %s drill', mode => {
  test.each([
    ['guesses a blank question', 'single', [], [1]],
    ['keeps a chosen option', 'single', [selectOption(0, 3)], [3]],
    [
      'fills only the blank statements',
      'yesno',
      [selectOption(1, 0)],
      [1, 0, 1, 1, 1],
    ],
    ['places two different actions', 'multi', [], [1, 0]],
    [
      'keeps an action placed as the least appropriate',
      'multi',
      [selectOption(1, 1)],
      [0, 1],
    ],
  ])('%s', (_, kind, steps, answer) => {
    expect(
      playDrill(mode, [...steps, flagQuestion], kind).responses[0],
    ).toMatchObject({
      answer,
      flagged: true,
      wasDeferredBeforeAnswer: true,
    });
  });

  test('also guesses a skipped question when it returns', () => {
    const state = playDrill(mode, [
      skipQuestion,
      ...Array(3).fill(submitAnswer),
      flagQuestion,
    ]);
    expect(state.responses[0].answer).toEqual([1]);
    expect(state.session.status).toBe('completed');
  });
});

test.each([
  ['triage', 210],
  ['guess', 114],
])(
  'the second pass of the %s drill keeps the %d s that remain',
  (mode, expected) => {
    const state = playDrill(mode, [
      waitSeconds(30),
      ...Array(4).fill(skipQuestion),
    ]);
    expect(getRemainingSeconds(state)).toBe(expected);
  },
);

describe('cues, for a 60 s target', () => {
  const returnAfterTarget = [waitSeconds(60), ...Array(4).fill(skipQuestion)];

  test.each([
    ['guess', 59.9, false],
    ['guess', 60, true],
    ['triage', 60, false],
    ['pace', 60, false],
  ])(
    'in the %s drill after %d s, isStimulusHidden is %s',
    (mode, seconds, expected) => {
      expect(isStimulusHidden(playDrill(mode, [waitSeconds(seconds)]))).toBe(
        expected,
      );
    },
  );

  test.each([
    ['triage', 41.9, false],
    ['triage', 42, true],
    ['guess', 42, false],
  ])(
    'in the %s drill after %d s, isDecisionPrompted is %s',
    (mode, seconds, expected) => {
      expect(isDecisionPrompted(playDrill(mode, [waitSeconds(seconds)]))).toBe(
        expected,
      );
    },
  );

  test('a question that returns has its stimulus again', () => {
    expect(isStimulusHidden(playDrill('guess', returnAfterTarget))).toBe(false);
  });

  test('a question that returns has no prompt', () => {
    expect(isDecisionPrompted(playDrill('triage', returnAfterTarget))).toBe(
      false,
    );
  });
});

describe('parking a set, in a drill of two sets of three', () => {
  const parkSet = sendTriage('parkSet');
  const playSets = (mode, steps) =>
    applySteps(
      startDrill(mode, createQuestions('dm', 6, { questionsPerStimulus: 3 })),
      steps,
    );

  test('guesses and flags each of its questions', () => {
    const { responses } = playSets('triage', [parkSet]);
    expect(
      responses.map(({ flagged, answer }) => flagged && answer !== null),
    ).toEqual([true, true, true, false, false, false]);
  });

  test.each([
    ['its first question', [], [0, 1, 2]],
    ['its second question', [submitAnswer], [1, 2]],
  ])(
    'from %s, defers the rest and moves to the next set',
    (_, steps, deferredIndexes) => {
      expect(playSets('triage', [...steps, parkSet]).session).toMatchObject({
        currentIndex: 3,
        deferredIndexes,
      });
    },
  );

  test('on the last set, starts the second pass', () => {
    expect(playSets('triage', [parkSet, parkSet]).session).toMatchObject({
      isSecondPass: true,
      currentIndex: 0,
      deferredIndexes: [1, 2, 3, 4, 5],
    });
  });

  test.each([
    ['on the last question of a set', 'triage', [submitAnswer, submitAnswer]],
    ['in the second pass', 'triage', [parkSet, parkSet]],
    ['in the guess drill', 'guess', []],
  ])('is refused %s', (_, mode, steps) => {
    expect(isDrillActionAllowed(playSets(mode, steps), 'parkSet')).toBe(false);
  });
});
