import type { Level } from '../trainers';
import {
  getTerm,
  type Model,
  parseStatement,
  type Statement,
  type StatementCode,
  type Term,
  TERMS,
} from './statements';

export interface Argument {
  premises: Statement[];
  terms: Term[];
  /**
   * The counter-examples, smallest first. Each satisfies the premises on their strictest reading:
   * no class is empty, and "some", "most" and "not all" exclude both all and none.
   */
  models: Model[];
}

function parseArguments(
  rows: [premises: StatementCode[], models: string][],
): Argument[] {
  return rows.map(([codes, models]) => {
    const premises = codes.map(parseStatement);
    const usedTerms = premises.flatMap(({ subject, predicate }) =>
      [subject, predicate].map(getTerm),
    );
    return {
      premises,
      terms: TERMS.filter(term => usedTerms.includes(term)),
      models: models.split(', ').map(model => model.split(' ')),
    };
  });
}

// prettier-ignore
export const ARGUMENTS_BY_LEVEL: Record<Level, Argument[]> = {
  1: parseArguments([
    [['all A B'], 'AB B, AB AB'],
    [['no A B'], 'A B'],
    [['some A B'], 'A AB, A AB B'],
    [['only A B'], 'A AB, AB AB'],
    [['notAll A B'], 'A AB, A AB B'],
    [['most A B'], 'A AB AB, A AB AB B, A AB AB B B'],
    [['all A B', 'all B C'], 'ABC BC, ABC C, ABC ABC'],
    [['all A B', 'no B C'], 'AB C, AB B C'],
  ]),
  2: parseArguments([
    [['all A B', 'all B C'], 'ABC BC, ABC C, ABC ABC'],
    [['all B C', 'all A B'], 'ABC BC, ABC C, ABC ABC'],
    [['all A B', 'no B C'], 'AB C, AB B C'],
    [['no C B', 'all A B'], 'AB C, AB B C'],
    [['some A B', 'all B C'], 'A ABC, ABC AC, A ABC BC'],
    [['all B C', 'some A B'], 'A ABC, ABC AC, A ABC BC'],
    [['some A B', 'no B C'], 'AB AC, A AB C, AB AC B'],
    [['all A B', 'some A C'], 'AB ABC, AB ABC C, AB ABC B, AB ABC B B'],
    [['all A B', 'all C B'], 'AB ABC, AB BC, ABC ABC'],
    [['all A B', 'some B C'], 'AB ABC, AB BC, ABC B, AB ABC C'],
  ]),
  3: parseArguments([
    [['only A B', 'all C B'], 'A ABC, AB ABC, ABC ABC'],
    [['only A B', 'some C B'], 'ABC AC, ABC C, AB ABC C'],
    [['only A B', 'no A C'], 'AB C, A AB C'],
    [['most A B', 'all B C'], 'A ABC ABC, ABC ABC AC, A ABC ABC BC, ABC ABC AC C, A ABC ABC BC BC'],
    [['most A B', 'no B C'], 'AB AB AC, A AB AB C, AB AB AC B, AB AB AC B B'],
    [['all A B', 'notAll C B'], 'ABC C, AB BC C'],
    [['all A B', 'some C !B'], 'ABC C, AB BC C'],
    [['no A B', 'some A C'], 'A AC BC, A AC B'],
    [['only A B', 'all C A'], 'A ABC, AB AC, ABC ABC'],
    [['some A B', 'some B C'], 'AB AC BC, A AB ABC, A AB BC, ABC AC B'],
    [['all A B', 'no A C'], 'AB BC, AB C'],
  ]),
  4: parseArguments([
    [['most A B', 'most A C'], 'AB ABC AC, A ABC ABC, A ABC ABC BC, A ABC ABC BC BC'],
    [['most A B', 'most A !C'], 'A AB ABC, AB AB AC, AB AB AC BC, AB AB AC B B'],
    [['only A B', 'only B C'], 'A ABC, AB ABC, ABC ABC'],
    [['only A B', 'notAll C A'], 'ABC C, AB AC C'],
    [['most A B', 'only C B'], 'A ABC ABC, ABC ABC AC, A ABC ABC BC, ABC ABC AC C, A ABC ABC BC BC'],
    [['notAll A B', 'all A C'], 'ABC AC, ABC AC B, ABC AC BC, ABC AC BC BC'],
    [['all !A B', 'no B C'], 'AC B, AB AC B'],
    [['most A !B', 'all C B'], 'A A ABC, A A AB BC'],
    [['most A B', 'all A C'], 'ABC ABC AC, ABC ABC AC B, ABC ABC AC C, ABC ABC AC B B'],
    [['most A B', 'most B C'], 'A AB ABC ABC, ABC ABC AC B, A AB ABC BC, AB ABC ABC AC AC, A AB ABC BC BC'],
    [['no A B', 'no B C'], 'AC B, A B C'],
    [['all A B', 'all B C', 'no C D'], 'ABC D, ABC BC D, ABC C D'],
    [['some A B', 'all B C', 'all C D'], 'ABCD AD, A ABCD, ABCD ACD, A ABCD BCD'],
  ]),
  5: parseArguments([
    [['most A B', 'most A C', 'all C D'], 'AB ABCD ACD, ABCD ABCD AD, A ABCD ABCD, A ABCD ABCD BCD, ABCD ABCD AD BD'],
    [['most A B', 'most A C', 'no B D'], 'AB ABC ACD, ABC ABC AD, A ABC ABC CD, ABC ABC AD B'],
    [['only A B', 'no A C', 'some D B'], 'ABD CD, ABD AD C, AB ABD CD'],
    [['all A B', 'only C B', 'notAll D C'], 'ABCD D, ABC CD D, ABC BCD D'],
    [['most A B', 'only C B', 'no C D'], 'ABC ABC AD, ABC ABC AC D, ABC ABC AD BC'],
    [['only A B', 'only B C', 'some D !A'], 'ABCD D, ABC AD D, AB ABCD D'],
    [['no A B', 'all C B', 'most D C'], 'AD BCD BCD, A BCD BCD BD, AD BC BCD BCD'],
    [['some A B', 'no B C', 'only C D'], 'AB ACD, A AB CD, AB AC ACD, AB ACD B'],
    [['all A B', 'all C B', 'no B D'], 'ABC D, AB BC D'],
    [['most A B', 'all B C', 'some C D'], 'ABC ABCD AD, ABC ABC ACD, ABCD ABCD AC, A ABC ABC BCD, ABCD ABCD ACD C'],
    [['notAll A B', 'only B C', 'all A D'], 'ABCD AD, ABD AD BC, ABCD AD BCD'],
    [['all !A B', 'no B C', 'most D C'], 'ACD ACD BD, AB ACD ACD BD, ACD ACD AD B, AC ACD ACD BD'],
  ]),
};
