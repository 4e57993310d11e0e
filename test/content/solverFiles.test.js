import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listSetIds, readSet } from '../../scripts/content/bank';
import { BLIND_METHOD } from '../../scripts/content/solving/methods';
import { formatKey } from '../../scripts/content/solving/notation';
import {
  exportQuestions,
  readAnswerFiles,
} from '../../scripts/content/solving/solverFiles';
import { createQuestionSet } from '../support/questionFixtures';

describe('a blind answer line', () => {
  const set = createQuestionSet();
  const parseLine = line =>
    BLIND_METHOD.parseSolve(set, set.questions[0], line.split(' '));

  test.each(['B 75 venn', 'b 75s Venn', 'B 75 venn -', 'B 75 venn none'])(
    '"%s" agrees with the key B',
    line => {
      expect(parseLine(line)).toMatchObject({
        answer: 'B',
        agreed: true,
        assessment: { seconds: 75, hasReading: true, type: 'venn' },
      });
    },
  );

  test('with another answer does not agree', () => {
    expect(parseLine('C 75 venn').agreed).toBe(false);
  });

  test('with the key and a dispute does not agree', () => {
    expect(parseLine('B 75 venn None of them must hold')).toMatchObject({
      agreed: false,
      dispute: 'None of them must hold',
    });
  });

  test.each([
    ['E 75 venn', 'answer is "E", expected 1 of the letters ABCD'],
    ['BC 75 venn', 'answer is "BC"'],
    ['B venn', 'seconds is "venn"'],
    ['B 75 rate', 'type is "rate"'],
  ])('"%s" is rejected', (line, expected) => {
    expect(() => parseLine(line)).toThrow(expected);
  });
});

describe('an export directory', () => {
  const set = readSet(listSetIds()[0]);
  const [question] = set.questions;
  const validLine = `${question.id} ${formatKey(question)} 40 ${question.type}`;
  const method = { ...BLIND_METHOD, listUnsolved: () => [] };
  let directory;

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'pacemark-export-'));
    jest.spyOn(console, 'log').mockImplementation(() => {});
  });

  afterEach(() => {
    rmSync(directory, { recursive: true });
    jest.restoreAllMocks();
  });

  function readLines(lines, readingMethod = method) {
    const filePath = path.join(directory, 'answers.txt');
    writeFileSync(filePath, lines.join('\n'));
    return readAnswerFiles(readingMethod, [filePath]);
  }

  test('gets no file for a set that is solved', () => {
    exportQuestions(method, [directory, set.id]);
    expect(readdirSync(directory)).toEqual([]);
  });

  test('gets a solved set with --all', () => {
    exportQuestions(method, [directory, '--all', set.id]);
    expect(readdirSync(directory)).toContain(`${set.id}.txt`);
  });

  test('is not overwritten', () => {
    exportQuestions(method, [directory, question.id]);
    expect(() => exportQuestions(method, [directory, question.id])).toThrow(
      'already exists',
    );
  });

  test('keeps the valid lines of an answer file, and reports the others', () => {
    exportQuestions(method, [directory, question.id]);
    const { results, errors } = readLines([`${set.id}-9999 A`, '', validLine]);
    expect([...results[0].solves.keys()]).toEqual([question]);
    expect(errors).toEqual([
      expect.stringContaining(
        `answers.txt:1: "${set.id}-9999" is not a served question`,
      ),
    ]);
  });

  test('rejects an answer to a question that was not exported', () => {
    expect(readLines([validLine])).toEqual({
      results: [],
      errors: [expect.stringContaining('was not exported')],
    });
  });

  test('rejects an answer to a wording that changed after the export', () => {
    exportQuestions(method, [directory, question.id]);
    expect(
      readLines([validLine], { ...method, hashQuestion: () => 'edited' }),
    ).toEqual({
      results: [],
      errors: [expect.stringContaining('differs from its exported wording')],
    });
  });
});
