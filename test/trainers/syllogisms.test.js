import { groupBy, isEqual, sumBy, upperFirst } from 'es-toolkit';
import * as v from 'valibot';
import { blockSchema } from '../../src/content/schema';
import { LEVELS } from '../../src/modules/trainers/trainers';
import {
  decideSyllogism,
  isTrueOf,
  normaliseProperty,
  parseSentence,
  READINGS,
} from './support/logic';
import {
  getShare,
  listFailures,
  listItems,
  testGeneratedText,
} from './support/properties';
import { sampleRounds } from './support/rounds';

const COUNT_WORDS = ['One', 'Two', 'Three', 'Four', 'Five'];

const rounds = sampleRounds('syllogisms');
const syllogisms = listItems(rounds).map(
  ({ blocks, stem, options, correctIndex, explanation, diagram }) => ({
    text: `${blocks[0].text} ${stem}`,
    premises: blocks[0].text
      .split(': ')[1]
      .slice(0, -1)
      .split('. ')
      .map(parseSentence),
    conclusion: parseSentence(/^Does it follow that (.*)\?$/.exec(stem)[1]),
    key: options[correctIndex].text,
    fallacy: options[0].mistake,
    explanation,
    diagram,
  }),
);
const invalidSyllogisms = syllogisms.filter(({ key }) => key === 'No');

function readDiagram({ sets, regions }) {
  return Object.entries(regions).flatMap(([letters, count]) =>
    Array(Number(count)).fill(
      [...letters].map(letter =>
        normaliseProperty(sets['ABCD'.indexOf(letter)]),
      ),
    ),
  );
}

testGeneratedText(rounds);

test('the key holds on every reading of "some", "most", "not all" and empty classes', () => {
  const isValid = ({ premises, conclusion, key }) =>
    decideSyllogism(premises, conclusion).every(other => other === key);
  expect(listFailures(syllogisms, isValid)).toEqual([]);
});

test.each([
  ['some twins are nurses', 'at least one twin is not a nurse'],
  ['most of the twins are nurses', 'at least one twin is not a nurse'],
  ['not every twin is a nurse', 'at least one twin is a nurse'],
  ['every twin is a nurse', 'at least one nurse is a twin'],
])(
  'the model search finds that "%s, so %s" depends on the reading',
  (premise, conclusion) => {
    const keys = decideSyllogism(
      [parseSentence(premise)],
      parseSentence(conclusion),
    );
    expect(new Set(keys)).toEqual(new Set(['Yes', 'No']));
  },
);

test('the diagram satisfies the premises on the strictest reading, and not the conclusion', () => {
  const isValid = ({ premises, conclusion, diagram }) => {
    const population = readDiagram(diagram);
    const isTrueInPopulation = statement =>
      isTrueOf(population, statement, READINGS.at(-1));
    return (
      premises.every(isTrueInPopulation) && !isTrueInPopulation(conclusion)
    );
  };
  expect(listFailures(invalidSyllogisms, isValid)).toEqual([]);
});

test('the diagram is within the limits of the content schema', () => {
  expect(
    listFailures(invalidSyllogisms, ({ diagram }) =>
      v.is(blockSchema, diagram),
    ),
  ).toEqual([]);
});

test('the counter-example in words is the one in the diagram', () => {
  const isValid = ({ explanation, diagram }) => {
    const properties = diagram.sets.map(name => normaliseProperty(name));
    const population = [
      ...explanation.matchAll(
        /\. (One|Two|Three|Four|Five) (.*?)(?=, but|\.)/g,
      ),
    ].flatMap(([, countWord, description]) =>
      Array(COUNT_WORDS.indexOf(countWord) + 1).fill(
        properties.filter(property =>
          ` ${normaliseProperty(description)} `.includes(` ${property} `),
        ),
      ),
    );
    return isEqual(population, readDiagram(diagram));
  };
  expect(listFailures(invalidSyllogisms, isValid)).toEqual([]);
});

test('what the feedback says is known does follow', () => {
  const isValid = ({ premises, fallacy }) => {
    const claim = /You know (?:only )?that (.*?)[,.]/.exec(fallacy)?.[1];
    return (
      !claim ||
      decideSyllogism(premises, parseSentence(claim)).every(
        key => key === 'Yes',
      )
    );
  };
  expect(listFailures(invalidSyllogisms, isValid)).toEqual([]);
});

test('a proof cites only premises, in their own words', () => {
  const isValid = ({ text, explanation }) =>
    [...explanation.matchAll(/(?:Since|You are told that) (.*?)[,.]/g)].every(
      ([, premise]) => text.includes(`${upperFirst(premise)}.`),
    );
  expect(listFailures(syllogisms, isValid)).toEqual([]);
});

test('a round at level 1 has no double negative', () => {
  const isValid = ({ stem }) => !/ (no|none) .* not /.test(stem);
  expect(listFailures(listItems(rounds, 1), isValid)).toEqual([]);
});

test('nouns and verbs agree with their quantifier', () => {
  const hasNumberAgreement = ({ isSingular, noun, verbs }) =>
    noun.endsWith('s') !== isSingular &&
    verbs.every(verb => verb.endsWith('s') === isSingular);
  expect(
    listFailures(syllogisms, ({ premises, conclusion }) =>
      [...premises, conclusion].every(hasNumberAgreement),
    ),
  ).toEqual([]);
});

test.each(['all', 'no', 'some', 'most', 'only', 'notAll'])(
  'premises use "%s"',
  quantifier => {
    const usesQuantifier = ({ premises }) =>
      premises.some(premise => premise.quantifier === quantifier);
    expect(getShare(syllogisms, usesQuantifier)).toBeGreaterThan(0.05);
  },
);

test.each(LEVELS)('Yes is right about half of the time at level %i', level => {
  const share = getShare(
    listItems(rounds, level),
    item => item.correctIndex === 0,
  );
  expect(Math.abs(share - 0.5)).toBeLessThan(0.03);
});

test('answering from the wording of the conclusion scores at most 8 points over chance', () => {
  const groups = groupBy(
    syllogisms,
    ({ conclusion: { quantifier, subject, predicate } }) =>
      [quantifier, subject.isNegated, predicate.isNegated].join(),
  );
  const bestCount = sumBy(Object.values(groups), group => {
    const yesCount = group.filter(({ key }) => key === 'Yes').length;
    return Math.max(yesCount, group.length - yesCount);
  });
  expect(bestCount / syllogisms.length).toBeLessThan(0.58);
});

test('sharesStimulus says whether the premises are those of the previous item', () => {
  const isValid = ({ items }) =>
    items.every(
      (item, index) =>
        item.sharesStimulus === isEqual(item.blocks, items[index - 1]?.blocks),
    );
  expect(listFailures(rounds, isValid)).toEqual([]);
});
