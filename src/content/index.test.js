import { getIds } from '../../test/support/questionFixtures';
import { SET_LOADERS } from './generated/loaders';
import { bundledContent } from './index';

const { catalogue, loadQuestions } = bundledContent;
const groups = [
  ...catalogue.packs,
  ...catalogue.mocks.flatMap(mock => mock.sections),
];
const allQuestionIds = groups.flatMap(group => group.questionIds);

afterEach(() => jest.restoreAllMocks());

describe('the catalogue', () => {
  test('lists each question once', () => {
    expect(new Set(allQuestionIds).size).toBe(allQuestionIds.length);
  });

  test.each(['VR', 'DM', 'QR', 'SJ'])(
    '%s has a taster of 12, then packs of 20',
    sectionId => {
      const packs = catalogue.packs
        .filter(pack => pack.sectionId === sectionId)
        .map(({ isTaster, questionIds }) => ({
          isTaster,
          questionCount: questionIds.length,
        }));
      expect(packs).toEqual([
        { isTaster: true, questionCount: 12 },
        ...Array(packs.length - 1).fill({ isTaster: false, questionCount: 20 }),
      ]);
    },
  );

  test.each([
    [4, 'sprint', [12, 9, 9, 17], [6, 10, 7, 7]],
    [3, 'full', [44, 35, 36, 69], [22, 37, 26, 26]],
  ])(
    'has %d %s papers of %j questions in %j minutes',
    (paperCount, kind, questionCounts, minutes) => {
      const papers = catalogue.mocks
        .filter(mock => mock.kind === kind)
        .map(({ sections }) => ({
          sectionIds: sections.map(section => section.sectionId),
          questionCounts: sections.map(section => section.questionIds.length),
          minutes: sections.map(section => section.minutes),
        }));
      expect(papers).toEqual(
        Array(paperCount).fill({
          sectionIds: ['VR', 'DM', 'QR', 'SJ'],
          questionCounts,
          minutes,
        }),
      );
    },
  );
});

describe('loadQuestions', () => {
  test('returns questions in the requested order, across sets', async () => {
    const questionIds = ['qr-taster-03', 'full-2-vr-10', 'qr-taster-01'];
    expect(getIds(await loadQuestions(questionIds))).toEqual(questionIds);
  });

  test('gives every question the section under which the catalogue lists it', async () => {
    const questions = await loadQuestions(allQuestionIds);
    expect(questions.map(question => question.sectionId)).toEqual(
      groups.flatMap(group => group.questionIds.map(() => group.sectionId)),
    );
  });

  test('resolves the stimulus of every question', async () => {
    const questions = await loadQuestions(allQuestionIds);
    expect(questions.map(question => question.stimulus.id)).toEqual(
      questions.map(question => question.stimulusId),
    );
  });

  test('loads only the requested sets, each once', async () => {
    const spies = Object.keys(SET_LOADERS).map(setId => [
      setId,
      jest.spyOn(SET_LOADERS, setId),
    ]);
    await loadQuestions(['dm-taster-01', 'dm-taster-02', 'sprint-1-qr-01']);
    const loadedSetIds = spies.flatMap(([setId, spy]) =>
      spy.mock.calls.map(() => setId),
    );
    expect(loadedSetIds).toEqual(['dm-taster', 'sprint-1-qr']);
  });

  test('rejects an unknown question, naming it', async () => {
    await expect(loadQuestions(['qr-taster-99'])).rejects.toThrow(
      'Question "qr-taster-99" is not in the bank',
    );
  });

  test('rejects a question of an unknown set', async () => {
    await expect(loadQuestions(['removed-pack-01'])).rejects.toThrow();
  });
});

test('a bank file is first read when its questions are requested', async () => {
  const readSet = jest.fn(() => jest.requireActual('./bank/vr-taster.json'));
  jest.resetModules();
  jest.doMock('./bank/vr-taster.json', readSet);

  const content = require('./index').bundledContent;
  expect(readSet).not.toHaveBeenCalled();

  await content.loadQuestions(['vr-taster-01']);
  expect(readSet).toHaveBeenCalledTimes(1);
});
