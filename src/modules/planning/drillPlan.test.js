import {
  createPack,
  createQuestions,
  getIds,
  listQuestionIds,
} from '../../../test/support/questionFixtures';
import { createPracticeContext } from '../../../test/support/sessionFixtures';
import { countDrillQuestions, listCandidateIds, planDrill } from './drillPlan';

const PACKS = ['vr-taster', 'qr-taster', 'qr-rates', 'qr-money'].map(
  createPack,
);

/** Every question has a 60 s target, and each two consecutive questions share a stimulus. */
const BANK = PACKS.flatMap(({ id, sectionId, questionIds }) =>
  createQuestions(id, questionIds.length, {
    sectionId,
    questionsPerStimulus: 2,
  }),
);

const RATES_REQUEST = { mode: 'pack', packId: 'qr-rates' };

const createContext = inputs =>
  createPracticeContext({ catalogue: { packs: PACKS, mocks: [] }, ...inputs });

function planRequest(requestFields, { bank = BANK, ...inputs } = {}) {
  const request = { type: 'drill', ...requestFields };
  const context = createContext(inputs);
  const candidates = listCandidateIds(request, context).map(id =>
    bank.find(question => question.id === id),
  );
  return planDrill(request, context, candidates);
}

const selectIds = (request, options) =>
  getIds(planRequest(request, options).questions);

describe('question count', () => {
  test.each([
    [RATES_REQUEST, 10],
    [{ mode: 'pack', packId: 'qr-taster' }, 12],
    [{ mode: 'pace', sectionId: 'QR' }, 10],
    [{ mode: 'triage', sectionId: 'QR' }, 10],
    [{ mode: 'guess', sectionId: 'VR' }, 10],
    [{ mode: 'stamina', sectionId: 'QR' }, 20],
    [{ mode: 'stamina', sectionId: 'VR' }, 12],
    [{ mode: 'stamina', sectionId: 'QR', isDailyDrill: true }, 10],
    [{ mode: 'pack', packId: 'qr-taster', isDailyDrill: true }, 10],
  ])('%j serves %d distinct questions', (request, expected) => {
    const ids = selectIds(request);
    expect(ids).toHaveLength(expected);
    expect(new Set(ids).size).toBe(expected);
  });

  test.each([
    [0, 10],
    [17, 3],
    [20, 0],
  ])(
    'with %d of 20 seen, countDrillQuestions reports %d unseen of 10',
    (seenCount, unseenCount) => {
      const context = createContext({
        seenIds: listQuestionIds('qr-rates', 1, seenCount),
      });
      expect(
        countDrillQuestions({ type: 'drill', ...RATES_REQUEST }, context),
      ).toEqual({ questionCount: 10, unseenCount });
    },
  );
});

describe('a pack drill', () => {
  test('serves the unseen questions', () => {
    const seenIds = listQuestionIds('qr-rates', 1, 10);
    expect(selectIds(RATES_REQUEST, { seenIds })).toEqual(
      listQuestionIds('qr-rates', 11, 20),
    );
  });

  test('follows the last unseen questions with the least recently seen', () => {
    const seenIds = [
      ...listQuestionIds('qr-rates', 9, 16),
      ...listQuestionIds('qr-rates', 1, 8),
    ];
    expect(selectIds(RATES_REQUEST, { seenIds })).toEqual([
      ...listQuestionIds('qr-rates', 17, 20),
      ...listQuestionIds('qr-rates', 9, 14),
    ]);
  });

  test('keeps a repeat beside the unseen question on the same stimulus', () => {
    const ids = selectIds(
      { mode: 'pack', packId: 'qr-taster' },
      { seenIds: ['qr-taster-1'] },
    );
    expect(ids.slice(0, 2)).toEqual(['qr-taster-2', 'qr-taster-1']);
  });

  test('cannot be planned from a locked pack', () => {
    expect(() => planRequest(RATES_REQUEST, { isPremium: false })).toThrow(
      'No questions are available',
    );
  });
});

describe('a behaviour drill', () => {
  const request = { mode: 'pace', sectionId: 'QR' };

  test('draws only on the unlocked packs of its section', () => {
    expect(selectIds(request, { isPremium: false })).toEqual(
      listQuestionIds('qr-taster', 1, 10),
    );
  });

  test('takes one stimulus from each pack in turn, fullest first', () => {
    const stimulusIds = planRequest(request).questions.map(
      question => question.stimulusId,
    );
    expect([...new Set(stimulusIds)]).toEqual([
      'qr-rates-s1',
      'qr-money-s1',
      'qr-taster-s1',
      'qr-rates-s2',
      'qr-money-s2',
    ]);
  });

  test('serves no repeat while any pack has unseen questions', () => {
    const seenIds = [
      ...listQuestionIds('qr-taster', 1, 12),
      ...listQuestionIds('qr-rates', 1, 20),
    ];
    expect(selectIds(request, { seenIds })).toEqual(
      listQuestionIds('qr-money', 1, 10),
    );
  });
});

describe('the guess drill', () => {
  const request = { mode: 'guess', sectionId: 'QR' };

  test('serves the questions seen longest ago', () => {
    const seenIds = [
      ...listQuestionIds('qr-money', 1, 10),
      ...listQuestionIds('qr-rates', 1, 10),
    ];
    expect(selectIds(request, { seenIds })).toEqual(
      listQuestionIds('qr-money', 1, 10),
    );
  });

  test('takes new questions only to make up its ten', () => {
    const seenIds = listQuestionIds('qr-money', 17, 20);
    expect(selectIds(request, { seenIds })).toEqual(
      expect.arrayContaining(seenIds),
    );
    expect(
      countDrillQuestions(request, createContext({ seenIds })),
    ).toMatchObject({ questionCount: 10, unseenCount: 6 });
  });

  test('has 60% of the budget', () => {
    expect(planRequest(request).plan.sections[0].durationSeconds).toBe(360);
  });
});

test('a type drill serves that type from every pack', () => {
  // "average" is the seventh of the seven QR types, which take turns in each pack.
  expect(selectIds({ mode: 'type', questionType: 'average' }).sort()).toEqual([
    'qr-money-14',
    'qr-money-7',
    'qr-rates-14',
    'qr-rates-7',
    'qr-taster-7',
  ]);
});

describe('the plan', () => {
  test('budgets the reading time of each stimulus once', () => {
    const bank = BANK.map(question => ({ ...question, readingSeconds: 20 }));
    expect(
      planRequest(RATES_REQUEST, { bank }).plan.sections[0].durationSeconds,
    ).toBe(10 * 60 + 5 * 20);
  });

  test('rounds a fractional budget up to a whole second', () => {
    const bank = BANK.map(question => ({ ...question, workSeconds: 43 }));
    const { plan } = planRequest(RATES_REQUEST, {
      bank,
      settings: { timeMultiplier: 1.25 },
    });
    expect(plan.sections[0].durationSeconds).toBe(538);
  });

  test('identifies the drill and lists its questions as one section', () => {
    expect(
      planRequest({ ...RATES_REQUEST, isDailyDrill: true }).plan,
    ).toMatchObject({
      type: 'drill',
      templateOrPackId: 'qr-rates',
      drillMode: 'pack',
      isDailyDrill: true,
      sections: [
        { sectionId: 'QR', questionIds: listQuestionIds('qr-rates', 1, 10) },
      ],
    });
  });

  test.each([
    [1, 600],
    [1.25, 750],
    [1.5, 900],
  ])(
    'at ×%d, ten 60 s targets give a budget of %d s',
    (timeMultiplier, durationSeconds) => {
      expect(
        planRequest(RATES_REQUEST, { settings: { timeMultiplier } }).plan,
      ).toMatchObject({ timeMultiplier, sections: [{ durationSeconds }] });
    },
  );
});
