import { isEqual, uniqWith } from 'es-toolkit';
import { getIds } from '../../test/support/questionFixtures';
import { SET_LOADERS } from './generated/loaders';
import { bundledContent } from './index';
import { SECTION_IDS } from './sections';

const { catalogue, loadQuestions } = bundledContent;
const groups = [
  ...catalogue.packs,
  ...catalogue.mocks.flatMap(mock => mock.sections),
];
const allQuestionIds = groups.flatMap(group => group.questionIds);
const [firstPack, secondPack] = catalogue.packs;

afterEach(() => jest.restoreAllMocks());

describe('the catalogue', () => {
  test('lists each question once', () => {
    expect(new Set(allQuestionIds).size).toBe(allQuestionIds.length);
  });

  test.each(SECTION_IDS)(
    '%s has one taster, before its other packs',
    sectionId => {
      const packs = catalogue.packs.filter(
        pack => pack.sectionId === sectionId,
      );
      expect(packs.filter(pack => pack.isTaster)).toEqual([packs[0]]);
    },
  );

  test.each([
    ['sprint', [12, 9, 9, 17], [6, 10, 7, 7]],
    ['full', [44, 35, 36, 69], [22, 37, 26, 26]],
  ])(
    'every %s paper has %j questions in %j minutes',
    (kind, questionCounts, minutes) => {
      const formats = catalogue.mocks
        .filter(mock => mock.kind === kind)
        .map(({ sections }) => ({
          sectionIds: sections.map(section => section.sectionId),
          questionCounts: sections.map(section => section.questionIds.length),
          minutes: sections.map(section => section.minutes),
        }));
      expect(uniqWith(formats, isEqual)).toEqual([
        { sectionIds: ['VR', 'DM', 'QR', 'SJ'], questionCounts, minutes },
      ]);
    },
  );
});

describe('loadQuestions', () => {
  test('returns questions in the requested order, across sets', async () => {
    const questionIds = [
      firstPack.questionIds[2],
      secondPack.questionIds[0],
      firstPack.questionIds[0],
    ];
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
    await loadQuestions([...firstPack.questionIds, secondPack.questionIds[0]]);
    const loadedSetIds = spies.flatMap(([setId, spy]) =>
      spy.mock.calls.map(() => setId),
    );
    expect(loadedSetIds.sort()).toEqual([firstPack.id, secondPack.id].sort());
  });

  test.each([
    ['an unknown question', `${firstPack.id}-999`],
    ['a question of an unknown set', 'removed-pack-01'],
  ])('omits %s', async (_, unknownId) => {
    const [knownId] = firstPack.questionIds;
    expect(getIds(await loadQuestions([unknownId, knownId]))).toEqual([
      knownId,
    ]);
  });
});

test('a bank file is first read when its questions are requested', async () => {
  const setPath = `./bank/${firstPack.id}.json`;
  const readSet = jest.fn(() => jest.requireActual(setPath));
  jest.resetModules();
  jest.doMock(setPath, readSet);

  const content = require('./index').bundledContent;
  expect(readSet).not.toHaveBeenCalled();

  await content.loadQuestions(firstPack.questionIds);
  expect(readSet).toHaveBeenCalledTimes(1);
});
