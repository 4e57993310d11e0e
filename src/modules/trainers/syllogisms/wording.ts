import { groupBy, partition } from 'es-toolkit';
import { formatList } from '../../../utils/format';
import type { Argument } from './arguments';
import type { GrammaticalNumber, Property, Setting } from './settings';
import {
  getTerm,
  isNegated,
  type Literal,
  type Quantifier,
  type Statement,
  TERMS,
} from './statements';

/** An argument in words. */
export interface Scenario {
  argument: Argument;
  setting: Setting;
  /** One for each term, in order. */
  properties: Property[];
  /** One for each premise, with no capital or full stop. */
  premiseTexts: string[];
  askedTopics: string[];
}

type Phrasing = [
  opening: string,
  subject: GrammaticalNumber,
  verb: GrammaticalNumber,
];

export const PHRASINGS: Record<Quantifier, Phrasing[]> = {
  all: [
    ['all of the', 'plural', 'plural'],
    ['every', 'singular', 'singular'],
  ],
  no: [
    ['no', 'singular', 'singular'],
    ['none of the', 'plural', 'plural'],
  ],
  only: [['only', 'plural', 'plural']],
  some: [
    ['some', 'plural', 'plural'],
    ['some of the', 'plural', 'plural'],
  ],
  notAll: [
    ['not all of the', 'plural', 'plural'],
    ['not every', 'singular', 'singular'],
  ],
  most: [['most of the', 'plural', 'plural']],
  atLeastOne: [['at least one', 'singular', 'singular']],
  overHalf: [['more than half of the', 'plural', 'plural']],
};

type Vocabulary = Pick<Scenario, 'setting' | 'properties'>;

function getProperty({ properties }: Vocabulary, literal: Literal): Property {
  return properties[TERMS.indexOf(getTerm(literal))];
}

/** Returns a verb phrase, such as "is blue and tall, but does not have a handle". */
export function describeLiterals(
  vocabulary: Vocabulary,
  literals: Literal[],
  number: GrammaticalNumber,
): string {
  const joinPhrases = (group: Literal[], polarity: 'positive' | 'negative') => {
    const phrases = group.map(
      literal => getProperty(vocabulary, literal)[polarity][number],
    );
    const clauses = Object.entries(
      groupBy(phrases, phrase => phrase.auxiliary),
    ).flatMap(([auxiliary, matches]) => {
      const rests = matches.map(phrase => phrase.rest);
      const list =
        polarity === 'positive'
          ? formatList(rests)
          : formatList(rests).replace(' and ', ' or ');
      return auxiliary ? `${auxiliary} ${list}` : rests;
    });
    return formatList(clauses);
  };
  const [negatives, positives] = partition(literals, isNegated);
  return [
    joinPhrases(positives, 'positive'),
    joinPhrases(negatives, 'negative'),
  ]
    .filter(Boolean)
    .join(', but ');
}

/** Returns a noun phrase, such as "twins", "blue vase" or "vases that have a handle". */
export function nameMembers(
  vocabulary: Vocabulary,
  literal: Literal,
  number: GrammaticalNumber,
): string {
  const { noun, relativePronoun } = vocabulary.setting;
  const { role, positive } = getProperty(vocabulary, literal);
  if (role === 'clause' || isNegated(literal)) {
    return `${noun[number]} ${relativePronoun} ${describeLiterals(vocabulary, [literal], number)}`;
  }
  const { rest } = positive[number];
  return role === 'noun'
    ? rest.replace(/^an? /, '')
    : `${rest} ${noun[number]}`;
}

export function describeStatement(
  vocabulary: Vocabulary,
  { quantifier, subject, predicate }: Statement,
  [opening, subjectNumber, verbNumber] = PHRASINGS[quantifier][0],
): string {
  return `${opening} ${nameMembers(vocabulary, subject, subjectNumber)} ${describeLiterals(vocabulary, [predicate], verbNumber)}`;
}
