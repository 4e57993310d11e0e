import {
  createPack,
  createQuestion,
  createQuestions,
  getIds,
  listQuestionIds,
} from '../../../test/support/questionFixtures';
import { createPracticeContext } from '../../../test/support/sessionFixtures';
import { countDrillQuestions, getSourcePacks, planDrill } from './drillPlan';

const FREE_PACKS = ['vr-taster', 'qr-taster'].map(createPack);
const ALL_PACKS = [...FREE_PACKS, ...['qr-rates', 'qr-money'].map(createPack)];

/** Every question has a 60 s target, and each two consecutive questions share a stimulus. */
const BANK = ALL_PACKS.flatMap(({ id, sectionId, questionIds }) =>
  createQuestions(id, questionIds.length, {
    sectionId,
    questionsPerStimulus: 2,
  }),
);

const RATES_REQUEST = { mode: 'pack', packId: 'qr-rates' };

function planRequest(
  requestFields,
  { bank = BANK, timeMultiplier = 1, ...contextFields } = {},
) {
  const request = { type: 'drill', ...requestFields };
  const context = createPracticeContext({
    unlockedPacks: ALL_PACKS,
    ...contextFields,
  });
  const candidateIds = getSourcePacks(request, context).flatMap(
    pack => pack.questionIds,
  );
  const candidates = bank.filter(question =>
    candidateIds.includes(question.id),
  );
  return planDrill(request, context, candidates, timeMultiplier);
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
    [{ mode: 'stamina', sectionId: 'QR', dailyDrillDate: '2027-03-01' }, 10],
    [{ mode: 'pack', packId: 'qr-taster', dailyDrillDate: '2027-03-01' }, 10],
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
      const context = createPracticeContext({
        unlockedPacks: ALL_PACKS,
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
    expect(() =>
      planRequest(RATES_REQUEST, { unlockedPacks: FREE_PACKS }),
    ).toThrow('No questions are available');
  });
});

describe('a behaviour drill', () => {
  const request = { mode: 'pace', sectionId: 'QR' };

  test('draws only on the unlocked packs of its section', () => {
    expect(selectIds(request, { unlockedPacks: FREE_PACKS })).toEqual(
      listQuestionIds('qr-taster', 1, 10),
    );
  });

  test('takes one stimulus from each pack in turn', () => {
    const stimulusIds = planRequest(request).questions.map(
      question => question.stimulusId,
    );
    expect([...new Set(stimulusIds)]).toEqual([
      'qr-taster-s1',
      'qr-rates-s1',
      'qr-money-s1',
      'qr-taster-s2',
      'qr-rates-s2',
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

  test.each([
    ['triage', [90, 60, 45, 30]],
    ['guess', [30, 90, 45, 60]],
  ])('%s orders the targets 30, 90, 45 and 60 as %j', (mode, expected) => {
    const bank = [30, 90, 45, 60].map((targetSeconds, index) =>
      createQuestion({
        id: `qr-mixed-${index}`,
        stimulusId: `qr-mixed-s${index}`,
        sectionId: 'QR',
        targetSeconds,
      }),
    );
    const unlockedPacks = [
      { ...createPack('qr-mixed'), questionIds: getIds(bank) },
    ];
    const { questions } = planRequest(
      { mode, sectionId: 'QR' },
      { bank, unlockedPacks },
    );
    expect(questions.map(question => question.targetSeconds)).toEqual(expected);
  });
});

describe('the review drill', () => {
  const seenIds = getIds(BANK);

  test('serves the missed taster questions of every section', () => {
    const missedIds = ['vr-taster-3', 'qr-taster-8', 'qr-rates-1'];
    expect(selectIds({ mode: 'review' }, { seenIds, missedIds })).toEqual([
      'vr-taster-3',
      'qr-taster-8',
    ]);
  });

  test('serves ten at most', () => {
    expect(
      selectIds({ mode: 'review' }, { seenIds, missedIds: seenIds }),
    ).toHaveLength(10);
  });
});

describe('the plan', () => {
  test('rounds a fractional budget up to a whole second', () => {
    const bank = BANK.map(question => ({ ...question, targetSeconds: 43 }));
    const { plan } = planRequest(RATES_REQUEST, { bank, timeMultiplier: 1.25 });
    expect(plan.sections[0].durationSeconds).toBe(538);
  });

  test('identifies the drill and lists its questions as one section', () => {
    expect(
      planRequest({ ...RATES_REQUEST, dailyDrillDate: '2027-03-01' }).plan,
    ).toMatchObject({
      type: 'drill',
      templateOrPackId: 'qr-rates',
      drillMode: 'pack',
      dailyDrillDate: '2027-03-01',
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
      expect(planRequest(RATES_REQUEST, { timeMultiplier }).plan).toMatchObject(
        { timeMultiplier, sections: [{ durationSeconds }] },
      );
    },
  );
});
