import { minBy, unionBy, uniq } from 'es-toolkit';
import {
  getLiterals,
  isUniversal,
  type Literal,
  negateLiteral,
  type Statement,
} from './statements';

/** Follows one member from what is known of it to what the universal premises add. */
export interface Proof {
  /** The premises that show that the member exists. Empty if it is any member of the subject. */
  sources: Statement[];
  known: Literal[];
  steps: { premise: Statement; literal: Literal }[];
}

/** Returns the steps from `known` to `goal`, by each rule or its contrapositive, or null. */
function findSteps(
  rules: Statement[],
  known: Literal[],
  goal: Literal,
): Proof['steps'] | null {
  const stepsByLiteral = new Map<Literal, Proof['steps']>(
    known.map(literal => [literal, []]),
  );
  // A Map's forEach also visits the entries that are added while it runs.
  stepsByLiteral.forEach((steps, current) => {
    for (const premise of rules) {
      const [from, to] = getLiterals(premise);
      const literal = current === from ? to : negateLiteral(from);
      const applies = current === from || current === negateLiteral(to);
      if (applies && !stepsByLiteral.has(literal)) {
        stepsByLiteral.set(literal, [...steps, { premise, literal }]);
      }
    }
  });
  return stepsByLiteral.get(goal) ?? null;
}

/** A universal premise shows no member to exist, so no proof assumes that a class is non-empty. */
function listSources(
  premises: Statement[],
  conclusion: Statement,
): Statement[][] {
  if (isUniversal(conclusion)) {
    return [[]];
  }
  const majorities = premises.filter(premise => premise.quantifier === 'most');
  if (conclusion.quantifier === 'overHalf') {
    return majorities
      .filter(({ subject }) => subject === conclusion.subject)
      .map(premise => [premise]);
  }
  const overlaps = majorities.flatMap((first, index) =>
    majorities
      .slice(index + 1)
      .filter(second => second.subject === first.subject)
      .map(second => [first, second]),
  );
  return [
    ...premises
      .filter(premise => !isUniversal(premise))
      .map(premise => [premise]),
    ...overlaps,
  ];
}

/** Returns the shortest proof. It uses only that "some" is at least one, and "most" more than half. */
export function findProof(
  premises: Statement[],
  conclusion: Statement,
): Proof | undefined {
  const rules = premises.filter(isUniversal);
  const [subject, predicate] = getLiterals(conclusion);
  const proofs = listSources(premises, conclusion).flatMap(sources => {
    const known =
      sources.length > 0 ? uniq(sources.flatMap(getLiterals)) : [subject];
    const subjectSteps = findSteps(rules, known, subject);
    const predicateSteps = findSteps(rules, known, predicate);
    if (!subjectSteps || !predicateSteps) {
      return [];
    }
    const steps = unionBy(subjectSteps, predicateSteps, step => step.literal);
    return { sources, known, steps };
  });
  return minBy(proofs, ({ sources, steps }) => sources.length + steps.length);
}
