import { memoize } from 'es-toolkit';
import type { Argument } from './arguments';
import { findProof, type Proof } from './proofs';
import {
  getLiterals,
  getTerm,
  isUniversal,
  listMembers,
  type Model,
  negateLiteral,
  parseStatement,
  type Statement,
  type StatementCode,
  type Term,
} from './statements';

/** A conclusion with either a proof or a counter-example. */
export interface Conclusion {
  statement: Statement;
  /** Equal for conclusions that are equivalent or contradictory, so that one gives the other away. */
  topic: string;
  /** True if no single premise names both of its terms. */
  isIndirect: boolean;
  evidence: { follows: true; proof: Proof } | { follows: false; model: Model };
}

function listStatements(terms: Term[]): Statement[] {
  return terms
    .flatMap(subject =>
      terms
        .filter(predicate => predicate !== subject)
        .flatMap((predicate): StatementCode[] => [
          `all ${subject} ${predicate}`,
          `only ${subject} ${predicate}`,
          `no ${subject} ${predicate}`,
          `no !${subject} ${predicate}`,
          `atLeastOne ${subject} ${predicate}`,
          `atLeastOne ${subject} !${predicate}`,
          `overHalf ${subject} ${predicate}`,
          `overHalf ${subject} !${predicate}`,
        ]),
    )
    .map(parseStatement);
}

function isRefutedBy(model: Model, statement: Statement): boolean {
  const [subject, predicate] = getLiterals(statement);
  const subjects = listMembers(model, subject);
  const matchCount = listMembers(subjects, predicate).length;
  if (isUniversal(statement)) {
    return matchCount < subjects.length;
  }
  return statement.quantifier === 'overHalf'
    ? 2 * matchCount <= subjects.length
    : matchCount === 0;
}

function getTopic(statement: Statement): string {
  const [subject, predicate] = getLiterals(statement);
  return [
    subject,
    isUniversal(statement) ? negateLiteral(predicate) : predicate,
  ]
    .sort()
    .join(' ');
}

function findEvidence(
  { premises, models }: Argument,
  statement: Statement,
): Conclusion['evidence'] | undefined {
  const model = models.find(other => isRefutedBy(other, statement));
  if (model) {
    return { follows: false, model };
  }
  const proof = findProof(premises, statement);
  return proof && { follows: true, proof };
}

function getTermPair({ subject, predicate }: Statement): string {
  return [getTerm(subject), getTerm(predicate)].sort().join('');
}

/** Leaves out the premises, and every statement whose key would depend on how a word is read. */
export const listConclusions = memoize((argument: Argument): Conclusion[] => {
  const { premises, terms } = argument;
  const linkedPairs = premises.map(getTermPair);
  const isPremise = ({ quantifier, subject, predicate }: Statement) =>
    premises.some(
      premise =>
        (['some', 'most'].includes(premise.quantifier)
          ? 'atLeastOne'
          : premise.quantifier) === quantifier &&
        premise.subject === subject &&
        premise.predicate === predicate,
    );
  return listStatements(terms).flatMap(statement => {
    const evidence = findEvidence(argument, statement);
    return evidence && !isPremise(statement)
      ? {
          statement,
          topic: getTopic(statement),
          isIndirect: !linkedPairs.includes(getTermPair(statement)),
          evidence,
        }
      : [];
  });
});
