import { countBy, mapValues, upperFirst } from 'es-toolkit';
import type { BlockOfType } from '../../../content/types';
import { findProof, type Proof } from './proofs';
import {
  getLiterals,
  isNegated,
  isUniversal,
  listMembers,
  type Literal,
  type Model,
  negateLiteral,
  type Statement,
} from './statements';
import {
  describeLiterals,
  describeStatement,
  nameMembers,
  type Scenario,
} from './wording';

const COUNT_WORDS = 'none one two three four five six seven eight nine'.split(
  ' ',
);

function getPremiseText(
  { argument, premiseTexts }: Scenario,
  premise: Statement,
): string {
  return premiseTexts[argument.premises.indexOf(premise)];
}

/** Says that every `subject` is `predicate`, with "no" if `predicate` is negated. */
function describeRule(
  scenario: Scenario,
  subject: Literal,
  predicate: Literal,
): string {
  return describeStatement(
    scenario,
    isNegated(predicate)
      ? { quantifier: 'no', subject, predicate: negateLiteral(predicate) }
      : { quantifier: 'all', subject, predicate },
  );
}

/** Restates a conclusion with "only" as one with "all". Returns no sentence for any other. */
function explainOnly(scenario: Scenario, conclusion: Statement): string[] {
  return conclusion.quantifier === 'only'
    ? [
        `“Only” works backwards: the conclusion says that ${describeRule(scenario, ...getLiterals(conclusion))}.`,
      ]
    : [];
}

function explainStart(
  scenario: Scenario,
  conclusion: Statement,
  { sources, known }: Proof,
): string {
  const { noun } = scenario.setting;
  const [subject, ...others] = known;
  if (sources.length === 0) {
    return `Take any ${nameMembers(scenario, subject, 'singular')}.`;
  }
  const subjects = nameMembers(scenario, subject, 'plural');
  if (conclusion.quantifier === 'overHalf') {
    return `“Most” is more than half. Take any one of that majority of the ${subjects}: that ${noun.singular} ${describeLiterals(scenario, others, 'singular')}.`;
  }
  const witness = `at least one ${noun.singular} ${describeLiterals(scenario, known, 'singular')}`;
  return sources.length === 1
    ? `Since ${getPremiseText(scenario, sources[0])}, ${witness}.`
    : `Two groups that are each more than half of the ${subjects} must overlap, so ${witness}.`;
}

export function explainProof(
  scenario: Scenario,
  conclusion: Statement,
  proof: Proof,
): string {
  const conclusionText = describeStatement(scenario, conclusion);
  const ending = `So ${conclusionText}.`;
  if (conclusion.quantifier === 'overHalf' && proof.steps.length === 0) {
    return `“Most” is more than half. ${ending}`;
  }
  if (proof.sources.length === 1 && proof.steps.length === 0) {
    const [source] = proof.sources;
    const rule =
      source.quantifier === 'notAll'
        ? '“Not all” means that there is an exception.'
        : 'An overlap between two groups works both ways.';
    return `Since ${getPremiseText(scenario, source)}, ${conclusionText}. ${rule}`;
  }
  const restatement = explainOnly(scenario, conclusion);
  if (restatement.length > 0 && proof.steps.length === 1) {
    return [...restatement, 'That is just what you are told.'].join(' ');
  }
  const steps = proof.steps.map(
    ({ premise, literal }) =>
      `Since ${getPremiseText(scenario, premise)}, that ${scenario.setting.noun.singular} ${describeLiterals(scenario, [literal], 'singular')}.`,
  );
  return [
    ...restatement,
    explainStart(scenario, conclusion, proof),
    ...steps,
    ending,
  ].join(' ');
}

/** Names the fallacy in accepting a conclusion that does not follow. */
export function describeFallacy(
  scenario: Scenario,
  conclusion: Statement,
): string {
  const isProven = (statement: Statement) =>
    findProof(scenario.argument.premises, statement);
  const [subject, predicate] = getLiterals(conclusion);
  const opposite: Statement = {
    quantifier: isUniversal(conclusion) ? 'atLeastOne' : 'all',
    subject,
    predicate: negateLiteral(predicate),
  };
  const isMajority = conclusion.quantifier === 'overHalf';
  if (
    isProven(opposite) ||
    (isMajority && isProven({ ...opposite, quantifier: 'overHalf' }))
  ) {
    return 'The facts rule it out.';
  }
  if (isProven({ ...opposite, quantifier: 'all' })) {
    return `The facts say the opposite. You know that ${describeRule(scenario, subject, opposite.predicate)}.`;
  }
  const reverse: Statement = {
    quantifier: 'overHalf',
    subject: predicate,
    predicate: subject,
  };
  if (isMajority && isProven(reverse)) {
    return `That is the wrong way round. You know that ${describeStatement(scenario, reverse)}, but not the reverse.`;
  }
  if (
    isUniversal(conclusion) &&
    isProven({ quantifier: 'all', subject: predicate, predicate: subject })
  ) {
    // A rule about complements is worded as its contrapositive.
    const [from, to] = isNegated(subject)
      ? [subject, predicate].map(negateLiteral)
      : [predicate, subject];
    return `That is the wrong way round. You know that ${describeStatement(scenario, { quantifier: 'all', subject: from, predicate: to })}, but not the reverse.`;
  }
  const weaker = (['overHalf', 'atLeastOne'] as const)
    .map(quantifier => ({ quantifier, subject, predicate }))
    .find(isProven);
  if (weaker) {
    return `That goes too far. You know only that ${describeStatement(scenario, weaker)}.`;
  }
  return conclusion.quantifier === 'atLeastOne'
    ? 'There could be one, but nothing says that there must be.'
    : 'A conclusion follows only if it must be true.';
}

function describeFailure(
  scenario: Scenario,
  conclusion: Statement,
  model: Model,
): string {
  const [subject, predicate] = getLiterals(conclusion);
  const complement = negateLiteral(predicate);
  if (isUniversal(conclusion)) {
    return describeStatement(scenario, {
      quantifier: 'atLeastOne',
      subject,
      predicate: complement,
    });
  }
  const matchCount = listMembers(model, subject, predicate).length;
  if (matchCount === 0) {
    return describeRule(scenario, subject, complement);
  }
  return describeStatement(scenario, conclusion, [
    `only ${COUNT_WORDS[matchCount]} of the ${COUNT_WORDS[listMembers(model, subject).length]}`,
    'plural',
    matchCount === 1 ? 'singular' : 'plural',
  ]);
}

function countMembers(model: Model): Record<string, number> {
  return countBy(model, member => member);
}

export function explainCounterExample(
  scenario: Scenario,
  conclusion: Statement,
  model: Model,
): string {
  const groups = Object.entries(countMembers(model)).map(([member, count]) => {
    const literals = scenario.argument.terms.map((term): Literal =>
      member.includes(term) ? term : `!${term}`,
    );
    return `${upperFirst(COUNT_WORDS[count])} ${describeLiterals(scenario, literals, count === 1 ? 'singular' : 'plural')}.`;
  });
  return [
    ...explainOnly(scenario, conclusion),
    `Suppose there are just ${COUNT_WORDS[model.length]} ${scenario.setting.noun.plural}.`,
    ...groups,
    `That fits all that you are told, yet ${describeFailure(scenario, conclusion, model)}.`,
  ].join(' ');
}

export function createDiagram(
  scenario: Scenario,
  model: Model,
): BlockOfType<'venn'> {
  return {
    type: 'venn',
    title: `A counter-example with ${COUNT_WORDS[model.length]} ${scenario.setting.noun.plural}`,
    sets: scenario.properties.map(({ positive }) =>
      upperFirst(positive.plural.rest),
    ),
    regions: mapValues(countMembers(model), count => String(count)),
  };
}
