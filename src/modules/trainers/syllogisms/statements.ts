export const TERMS = ['A', 'B', 'C', 'D'] as const;
export type Term = (typeof TERMS)[number];
/** A term, or with "!" its complement. */
export type Literal = Term | `!${Term}`;

/**
 * Conclusions say "atLeastOne" and "overHalf" in place of "some" and "most", which preparation
 * sources define in more than one way. Premises may use those, and "notAll".
 */
export type Quantifier =
  | 'all'
  | 'no'
  | 'only'
  | 'some'
  | 'notAll'
  | 'most'
  | 'atLeastOne'
  | 'overHalf';

export interface Statement {
  quantifier: Quantifier;
  subject: Literal;
  predicate: Literal;
}

/** "some A !B" is "some A are not B". */
export type StatementCode = `${Quantifier} ${Literal} ${Literal}`;

/** A population. Each member is written as the terms that it has, such as "AC". */
export type Model = string[];

export function parseStatement(code: StatementCode): Statement {
  const [quantifier, subject, predicate] = code.split(' ');
  return { quantifier, subject, predicate } as Statement;
}

export function isNegated(literal: Literal): boolean {
  return literal.startsWith('!');
}

export function getTerm(literal: Literal): Term {
  return literal.slice(-1) as Term;
}

export function negateLiteral(literal: Literal): Literal {
  return isNegated(literal) ? getTerm(literal) : `!${getTerm(literal)}`;
}

export function isUniversal({ quantifier }: Statement): boolean {
  return quantifier === 'all' || quantifier === 'no' || quantifier === 'only';
}

/** Returns [X, Y] such that the statement says that all, most or at least one X is Y. */
export function getLiterals({
  quantifier,
  subject,
  predicate,
}: Statement): [Literal, Literal] {
  switch (quantifier) {
    case 'only':
      return [predicate, subject];
    case 'no':
    case 'notAll':
      return [subject, negateLiteral(predicate)];
    default:
      return [subject, predicate];
  }
}

export function listMembers(model: Model, ...literals: Literal[]): Model {
  return model.filter(member =>
    literals.every(
      literal => member.includes(getTerm(literal)) !== isNegated(literal),
    ),
  );
}
