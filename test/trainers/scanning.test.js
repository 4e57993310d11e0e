import { countBy, meanBy, uniq, uniqBy } from 'es-toolkit';
import { generateItems } from '../../scripts/trainers/generateItems';
import { readVerbalQuestions } from '../../scripts/trainers/verbalQuestions';
import { bundledContent } from '../../src/content';
import {
  INITIAL_TRAINER_RECORD,
  MAX_STORED_PASSAGES,
} from '../../src/modules/trainers/record';
import {
  createScanningGenerator,
  getScanningCounts,
} from '../../src/modules/trainers/scanning/generator';
import { preparePassages } from '../../src/modules/trainers/scanning/passages';
import { selectScannableQuestions } from '../../src/modules/trainers/scanning/scannableQuestions';
import { LEVELS } from '../../src/modules/trainers/trainers';
import { listFailures, listItems } from './support/properties';
import {
  createRound,
  getBankPassages,
  getRightAnswer,
  playToEnd,
  sampleRounds,
} from './support/rounds';

describe('the VR bank', () => {
  const questions = readVerbalQuestions();
  const passages = getBankPassages();
  const rounds = sampleRounds('scanning');
  const allItems = generateItems(
    createScanningGenerator(passages, []),
    1,
    1,
    Infinity,
  );

  test('the app loads every served and retired question', async () => {
    const listIds = items => items.map(({ id }) => id).sort();
    expect(listIds(await bundledContent.loadSectionQuestions('VR'))).toEqual(
      listIds(questions),
    );
  });

  test('the sentences of a passage are its whole text', () => {
    const isValid = ({ id, paragraphs }) => {
      const { blocks } = questions.find(
        question => question.stimulusId === id,
      ).stimulus;
      const text = blocks.flatMap(block => block.items ?? block.text).join(' ');
      return (
        paragraphs
          .flat()
          .map(sentence => sentence.text)
          .join(' ') === text
      );
    };
    expect(listFailures(passages, isValid)).toEqual([]);
  });

  test('the key is the only sentence with the phrase, or with the deciding words', () => {
    const isValid = ({ stem, passageId, paragraphs, correctIndex }) => {
      const phrase = /^Tap the sentence with “(.*)”\.$/.exec(stem)?.[1];
      const quotes = phrase
        ? [phrase]
        : questions.find(
            question =>
              question.stimulusId === passageId &&
              stem.includes(question.stem.replace(/:$/, '')),
          ).quotes;
      return paragraphs
        .flat()
        .every(({ text }, index) =>
          quotes.every(
            quote => text.includes(quote) === (index === correctIndex),
          ),
        );
    };
    expect(listFailures(allItems, isValid)).toEqual([]);
  });

  test.each(LEVELS)(
    'the count stated at level %i is the number of passages before one repeats',
    level => {
      const record = { ...INITIAL_TRAINER_RECORD, level };
      const { passageCount } = getScanningCounts(passages, record);
      const passageIds = generateItems(
        createScanningGenerator(passages, []),
        level,
        1,
        3 * passageCount + 1,
      )
        .filter(item => !item.sharesStimulus)
        .map(item => item.passageId);
      expect(uniq(passageIds.slice(0, passageCount + 1))).toEqual(
        passageIds.slice(0, passageCount),
      );
    },
  );

  test('the record has room for every passage', () => {
    expect(passages.length).toBeLessThanOrEqual(MAX_STORED_PASSAGES);
  });

  test('no round repeats an item', () => {
    const isValid = ({ items }) =>
      uniqBy(items, item => item.passageId + item.stem).length === items.length;
    expect(listFailures(rounds, isValid)).toEqual([]);
  });

  test.each([
    ['start', item => item.correctIndex],
    ['end', item => item.paragraphs.flat().length - item.correctIndex],
  ])(
    'no position from the %s scores 8 points over chance',
    (_, getPosition) => {
      const items = listItems(rounds);
      const chance = meanBy(items, item => 1 / item.paragraphs.flat().length);
      const bestCount = Math.max(...Object.values(countBy(items, getPosition)));
      expect(bestCount / items.length).toBeLessThan(chance + 0.08);
    },
  );

  test.each([
    [1, ['numeral']],
    [3, ['name', 'numberWord']],
    [5, ['detail', 'true-false']],
  ])('level %i asks for %j', (level, expected) => {
    const items = generateItems(
      createScanningGenerator(passages, []),
      level,
      1,
      30,
    );
    expect(uniq(items.map(item => item.form)).sort()).toEqual(expected);
  });
});

function createQuestion(stimulusId, text, overrides) {
  return {
    id: `${stimulusId}-01`,
    sectionId: 'VR',
    stimulusId,
    stimulus: { id: stimulusId, blocks: [{ type: 'paragraph', text }] },
    kind: 'single',
    type: 'true-false',
    stem: 'The mill is still open.',
    options: ['True', 'False', "Can't tell"],
    correct: [1],
    ...overrides,
  };
}

function listStems(text, overrides) {
  return preparePassages([createQuestion('mill', text, overrides)]).flatMap(
    ({ targets }) => targets.map(target => target.stem),
  );
}

describe('targets', () => {
  const TEXT =
    'The mill was built of stone. It closed for good. The stone was sold.';

  test('a question that one sentence decides is a target', () => {
    expect(listStems(TEXT, { quotes: ['closed for good'] })).toEqual([
      'Tap the sentence that shows this to be false: “The mill is still open.”',
    ]);
  });

  test('an unfinished stem and its answer are joined into one statement', () => {
    const question = {
      type: 'detail',
      stem: 'The mill has:',
      options: ['moved.', 'shut.'],
      quotes: ['closed for good'],
    };
    expect(listStems(TEXT, question)).toEqual([
      'Tap the sentence that shows this to be true: “The mill has shut.”',
    ]);
  });

  test.each([
    [
      'has quotes in two sentences',
      { quotes: ['closed for good', 'was sold'] },
    ],
    ['has a quote that is in two sentences', { quotes: ['stone'] }],
    [
      'has a quote that spans two sentences',
      { quotes: ['for good. The stone'] },
    ],
    ['is not decided by the passage', { correct: [2] }],
    ['needs an inference', { type: 'inference' }],
    [
      'says where to look',
      { type: 'detail', stem: 'The second sentence says that:' },
    ],
  ])('a question that %s is no target', (_, overrides) => {
    expect(
      listStems(TEXT, { quotes: ['closed for good'], ...overrides }),
    ).toEqual([]);
  });

  test.each([
    ['a date', 'It opened in 1901. It closed in 1901 too.'],
    ['part of a name', 'It was run by Hester Ibbotson. Ibbotson sold it.'],
  ])('%s that is in two sentences is no target', (_, text) => {
    expect(listStems(text)).toEqual([]);
  });
});

describe('the choice of passage', () => {
  const questions = ['first', 'second', 'third'].map(id =>
    createQuestion(id, 'It opened in 1901. It closed.'),
  );
  const passages = preparePassages(questions);

  test('a passage never scanned comes first, then the one scanned longest ago', () => {
    const items = generateItems(
      createScanningGenerator(passages, ['third', 'first']),
      1,
      1,
      3,
    );
    expect(items.map(item => item.passageId)).toEqual([
      'second',
      'third',
      'first',
    ]);
  });

  test('a level with no items of its own uses the others', () => {
    expect(
      generateItems(createScanningGenerator(passages, []), 5, 1, 3),
    ).toHaveLength(3);
  });

  test('a round ends when the items run out', () => {
    const round = createRound({
      trainerId: 'scanning',
      generateItem: createScanningGenerator(passages, []),
    });
    expect(playToEnd(round, getRightAnswer).elapsedMs).toBe(3000);
  });

  test('the counts leave out scanned passages that are no longer available', () => {
    const record = {
      ...INITIAL_TRAINER_RECORD,
      level: 5,
      scannedPassageIds: ['first', 'gone'],
    };
    expect(getScanningCounts(passages, record)).toEqual({
      passageCount: 3,
      unscannedPassageCount: 2,
    });
  });
});

describe('scannable questions', () => {
  const createVerbalQuestion = (id, availability, stimulusId = 'vr-s1') =>
    createQuestion(stimulusId, 'It opened in 1901.', { id, availability });
  const served = ['vr-01', 'vr-02'].map(id =>
    createVerbalQuestion(id, 'served'),
  );
  const listScannableIds = (questions, seenIds, activeSession = null) =>
    selectScannableQuestions(questions, {
      seenIds: new Set(seenIds),
      activeSession,
    }).map(question => question.id);

  test('include a passage whose questions are all seen', () => {
    expect(listScannableIds(served, ['vr-01', 'vr-02'])).toEqual([
      'vr-01',
      'vr-02',
    ]);
  });

  test('exclude a passage with one unseen question', () => {
    expect(listScannableIds(served, ['vr-01'])).toEqual([]);
  });

  test('exclude a seen passage that is in the session in progress', () => {
    const activeSession = { sections: [{ questionIds: ['vr-02'] }] };
    expect(listScannableIds(served, ['vr-01', 'vr-02'], activeSession)).toEqual(
      [],
    );
  });

  test('include a retired passage that was never seen', () => {
    const retired = createVerbalQuestion('vr-03', 'retired', 'vr-s2');
    expect(listScannableIds([...served, retired], [])).toEqual(['vr-03']);
  });

  test.each(['vr-s1', 'vr-s1v2'])(
    'exclude %s, a retired copy of a served passage',
    stimulusId => {
      const retired = createVerbalQuestion('vr-03', 'retired', stimulusId);
      expect(listScannableIds([...served, retired], [])).toEqual([]);
    },
  );
});
