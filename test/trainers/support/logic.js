// Reads syllogisms from their English, and decides them by searching small populations.
import { memoize, range, uniq } from 'es-toolkit';

const OPENINGS = [
  ['not all of the|not every', 'notAll'],
  ['all of the|every', 'all'],
  ['none of the|no', 'no'],
  ['only', 'only'],
  ['some of the|some', 'some'],
  ['most of the', 'most'],
  ['at least one', 'atLeastOne'],
  ['more than half of the', 'overHalf'],
].map(([words, quantifier]) => ({
  pattern: new RegExp(`^(?:${words}) `),
  quantifier,
}));
const VERB_PATTERN =
  /^(is|are|do|does|has|have|(speak|wear|own|play|walk|keep|drink|work|grow|read|like|face|come|contain|display|hang|live|run)s?)$/;

/** Removes number and negation: "does not have a bell" and "has a bell" both give "have bell". */
export const normaliseProperty = memoize(text =>
  text
    .toLowerCase()
    .split(/,? /)
    .filter(word => !/^(is|are|do|does|not|an?)$/.test(word))
    .map(word => (word === 'has' ? 'have' : word.replace(/s$/, '')))
    .join(' '),
);

function parseLiteral(words) {
  return {
    property: normaliseProperty(words.join(' ')),
    isNegated: words.includes('not'),
  };
}

export function parseSentence(sentence) {
  const text = sentence.toLowerCase();
  const { pattern, quantifier } = OPENINGS.find(opening =>
    opening.pattern.test(text),
  );
  const words = text.replace(pattern, '').split(' ');
  const verbIndex = words.findLastIndex(
    (word, index) => VERB_PATTERN.test(word) && words[index - 1] !== 'not',
  );
  if (verbIndex < 1) {
    throw new Error(`VERB_PATTERN has no verb of "${sentence}"`);
  }
  const hasClause = ['who', 'that'].includes(words[1]);
  return {
    quantifier,
    subject: parseLiteral(
      hasClause ? words.slice(2, verbIndex) : words.slice(0, 1),
    ),
    predicate: parseLiteral(words.slice(verbIndex)),
    isSingular: /^(not every|every|no|at least one) /.test(text),
    noun: hasClause ? words[0] : words[verbIndex - 1],
    verbs: hasClause ? [words[2], words[verbIndex]] : [words[verbIndex]],
  };
}

/** Every combination of the four points on which readings differ. */
export const READINGS = range(16).map(index => {
  const [someExcludesAll, mostExcludesAll, notAllExcludesNone, classesExist] = [
    ...index.toString(2).padStart(4, '0'),
  ].map(digit => digit === '1');
  return { someExcludesAll, mostExcludesAll, notAllExcludesNone, classesExist };
});

/** A population is a list of members, and a member is the list of its properties. */
export function isTrueOf(
  population,
  { quantifier, subject, predicate },
  reading,
) {
  const select = (members, { property, isNegated }) =>
    members.filter(member => member.includes(property) !== isNegated);
  const subjects = select(population, subject);
  const count = select(subjects, predicate).length;
  const isAll = count === subjects.length;
  const isOverHalf = count > subjects.length / 2;
  return {
    all: isAll,
    no: count === 0,
    only:
      quantifier === 'only' && count === select(population, predicate).length,
    some: count > 0 && !(reading.someExcludesAll && isAll),
    most: isOverHalf && !(reading.mostExcludesAll && isAll),
    notAll: !isAll && !(reading.notAllExcludesNone && count === 0),
    atLeastOne: count > 0,
    overHalf: isOverHalf,
  }[quantifier];
}

function listPopulations(memberTypes, maxSize) {
  if (maxSize === 0) {
    return [[]];
  }
  const populations = memberTypes.flatMap((member, index) =>
    listPopulations(memberTypes.slice(index), maxSize - 1).map(others => [
      member,
      ...others,
    ]),
  );
  return [[], ...populations];
}

function listProperties(statements) {
  return uniq(
    statements.flatMap(({ subject, predicate }) => [
      subject.property,
      predicate.property,
    ]),
  );
}

/** Returns, for each reading, the populations of up to six members that satisfy the premises. */
const listModelsByReading = memoize(premisesJson => {
  const premises = JSON.parse(premisesJson);
  const properties = listProperties(premises);
  const rules = premises.filter(({ quantifier }) =>
    ['all', 'no', 'only'].includes(quantifier),
  );
  const memberTypes = properties
    .reduce(
      (types, property) => types.flatMap(type => [type, [...type, property]]),
      [[]],
    )
    .filter(member => rules.every(rule => isTrueOf([member], rule, {})));
  const models = listPopulations(memberTypes, 6).filter(population =>
    premises.every(premise => isTrueOf(population, premise, {})),
  );
  return READINGS.map(reading =>
    models.filter(
      model =>
        premises.every(premise => isTrueOf(model, premise, reading)) &&
        (!reading.classesExist ||
          uniq(model.flat()).length === properties.length),
    ),
  );
});

const decideForm = memoize(formJson => {
  const [conclusion, ...premises] = JSON.parse(formJson);
  return listModelsByReading(JSON.stringify(premises)).map((models, index) => {
    if (models.length === 0) {
      return 'Inconsistent';
    }
    return models.every(model => isTrueOf(model, conclusion, READINGS[index]))
      ? 'Yes'
      : 'No';
  });
});

/** Returns the key on each reading. */
export function decideSyllogism(premises, conclusion) {
  const properties = listProperties(premises);
  const abstractLiteral = ({ property, isNegated }) => ({
    property: properties.indexOf(property),
    isNegated,
  });
  const form = [conclusion, ...premises].map(
    ({ quantifier, subject, predicate }) => ({
      quantifier,
      subject: abstractLiteral(subject),
      predicate: abstractLiteral(predicate),
    }),
  );
  return decideForm(JSON.stringify(form));
}
