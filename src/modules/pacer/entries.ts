// The rules for what a user enters about a paper. An empty field is no entry.
import { isEmptyObject, mapKeys } from 'es-toolkit';
import type { SectionId } from '../../content/types';
import { formatClock, formatCount, formatMarkCount } from '../../utils/format';
import {
  type Checkpoint,
  isQuestionCheckpoint,
  listCheckpoints,
} from '../checkpoints/checkpoints';
import {
  findQuestionNumber,
  type PacerPaper,
  type PacerSection,
  setQuestionNumber,
} from './records';
import {
  collectErrors,
  type FieldResult,
  type FormResult,
  parseNumber,
  splitFraction,
} from './typedInput';

interface Marking {
  maxMarksPerQuestion: number;
  hasHalfMarks: boolean;
}

/** Banks mark a five-statement DM question out of 2, or out of 1 with ½ for a near miss. */
const OPEN_MARKING: Marking = { maxMarksPerQuestion: 2, hasHalfMarks: true };
const MARKINGS: Record<SectionId, Marking> = {
  VR: { maxMarksPerQuestion: 1, hasHalfMarks: false },
  DM: OPEN_MARKING,
  QR: { maxMarksPerQuestion: 1, hasHalfMarks: false },
  SJ: { maxMarksPerQuestion: 1, hasHalfMarks: true },
};
const MIN_SCALED_SCORE = 300;
const MARKS_UNIT = /marks?/;

export type FieldTexts = Record<string, string>;
/** A number is a checkpoint's `secondsLeft`. */
type Field = 'marks' | 'marksAvailable' | 'blankCount' | number;

export function getFieldName(sectionIndex: number, field: Field): string {
  return `section${sectionIndex}.${field}`;
}

function getMarking({ sectionId }: PacerSection): Marking {
  return sectionId ? MARKINGS[sectionId] : OPEN_MARKING;
}

export function hasFixedTotal(section: PacerSection): boolean {
  return getMarking(section).maxMarksPerQuestion === 1;
}

/** Lists the question checkpoints that came before a closed section ended. */
export function listEntryCheckpoints(section: PacerSection): Checkpoint[] {
  return listCheckpoints(section).filter(
    checkpoint =>
      isQuestionCheckpoint(checkpoint) &&
      checkpoint.elapsedSeconds <= section.usedSeconds,
  );
}

export function parseQuestionNumber(
  text: string,
  { questionCount, positions }: PacerSection,
  secondsLeft: number,
): FieldResult<number | null> {
  if (!text.trim()) {
    return { value: null };
  }
  const value = parseNumber(splitFraction(text)[0], /question|q|#/);
  if (!Number.isInteger(value) || value < 1 || value > questionCount) {
    return { error: `Enter a question number from 1 to ${questionCount}.` };
  }
  const earlier = positions
    .filter(position => position.secondsLeft > secondsLeft)
    .at(-1);
  return earlier && earlier.questionNumber > value
    ? {
        error: `You were on question ${earlier.questionNumber} with ${formatClock(earlier.secondsLeft)} left. Enter the furthest that you had reached.`,
      }
    : { value };
}

function parseMarksAvailable(
  text: string,
  section: PacerSection,
): FieldResult<number> {
  const minMarks = section.questionCount;
  const maxMarks = minMarks * getMarking(section).maxMarksPerQuestion;
  const value = parseNumber(text, MARKS_UNIT);
  if (hasFixedTotal(section)) {
    return !text.trim() || value === minMarks
      ? { value: minMarks }
      : { error: `This section is out of ${minMarks}.` };
  }
  return Number.isInteger(value) && value >= minMarks && value <= maxMarks
    ? { value }
    : {
        error: `Enter what the marks are out of: ${minMarks} if each question counts once, or up to ${maxMarks}.`,
      };
}

function parseMarks(
  text: string,
  section: PacerSection,
  marksAvailable = Infinity,
): FieldResult<number> {
  const { hasHalfMarks } = getMarking(section);
  const value = parseNumber(text, MARKS_UNIT);
  if (Number.isNaN(value)) {
    return { error: 'Enter your raw marks as a number.' };
  }
  if (value > marksAvailable) {
    return {
      error:
        value >= MIN_SCALED_SCORE
          ? `That looks like a scaled score. Enter your raw marks, out of ${marksAvailable}.`
          : `Marks can’t be more than ${marksAvailable}.`,
    };
  }
  return Number.isInteger(hasHalfMarks ? 2 * value : value)
    ? { value }
    : { error: `Enter whole ${hasHalfMarks ? 'or half ' : ''}marks.` };
}

/** A total that is typed with the marks, as in "30/44", takes the place of `totalText`. */
function parseScore(text: string, totalText: string, section: PacerSection) {
  if (!text.trim()) {
    return { score: null, errors: {} };
  }
  const [marksText, typedTotalText] = splitFraction(text);
  const total = parseMarksAvailable(typedTotalText ?? totalText, section);
  const marks = parseMarks(marksText, section, total.value);
  if (marks.error === undefined && total.error === undefined) {
    const score = { marks: marks.value, marksAvailable: total.value };
    return { score, errors: {} };
  }
  return {
    score: null,
    errors:
      typedTotalText === null
        ? collectErrors({ marks, marksAvailable: total })
        : collectErrors({ marks: marks.error ? marks : total }),
  };
}

function parseBlankCount(
  text: string,
  section: PacerSection,
): FieldResult<number | null> {
  const { questionCount, score } = section;
  if (!text.trim()) {
    return { value: null };
  }
  const value = parseNumber(text.replace(/none/i, '0'), /blanks?/);
  if (!Number.isInteger(value) || value > questionCount) {
    return { error: `Enter a whole number from 0 to ${questionCount}.` };
  }
  if (!score) {
    return { value };
  }
  // A blank loses at least one mark, and the marks that were earned need enough answers.
  const maxBlankCount = Math.floor(
    Math.min(
      score.marksAvailable - score.marks,
      questionCount - score.marks / getMarking(section).maxMarksPerQuestion,
    ),
  );
  const limit =
    maxBlankCount === 0
      ? 'no question'
      : `at most ${formatCount(maxBlankCount, 'question')}`;
  return value > maxBlankCount
    ? { error: `With ${formatMarkCount(score.marks)}, ${limit} can be blank.` }
    : { value };
}

function parseSectionEntries(
  savedSection: PacerSection,
  getText: (field: Field) => string,
) {
  const { score, errors: scoreErrors } = parseScore(
    getText('marks'),
    getText('marksAvailable'),
    savedSection,
  );
  let section: PacerSection = { ...savedSection, score, positions: [] };
  const blankCount = parseBlankCount(getText('blankCount'), section);
  const positions: Record<number, FieldResult<number | null>> = {};
  for (const { secondsLeft } of listEntryCheckpoints(section)) {
    const result = parseQuestionNumber(
      getText(secondsLeft),
      section,
      secondsLeft,
    );
    positions[secondsLeft] = result;
    section = setQuestionNumber(section, secondsLeft, result.value ?? null);
  }
  return {
    section: { ...section, blankCount: blankCount.value ?? null },
    errors: { ...scoreErrors, ...collectErrors({ blankCount, ...positions }) },
  };
}

/** Returns `paper` with the entries of `texts`, or else every error. */
export function parsePaperEntries(
  paper: PacerPaper,
  texts: FieldTexts,
): FormResult<PacerPaper> {
  const results = paper.sections.map((section, index) =>
    parseSectionEntries(
      section,
      field => texts[getFieldName(index, field)] ?? '',
    ),
  );
  const errors = Object.assign(
    {},
    ...results.map((result, index) =>
      mapKeys(result.errors, (_, field) => getFieldName(index, field as Field)),
    ),
  );
  return isEmptyObject(errors)
    ? { value: { ...paper, sections: results.map(({ section }) => section) } }
    : { errors };
}

/** Returns the text of every field, in the order of the form. */
export function formatPaperEntries({ sections }: PacerPaper): FieldTexts {
  return Object.fromEntries(
    sections.flatMap((section, index) => {
      const createEntry = (field: Field, value?: number | null) => [
        getFieldName(index, field),
        String(value ?? ''),
      ];
      return [
        createEntry('marks', section.score?.marks),
        createEntry('marksAvailable', section.score?.marksAvailable),
        createEntry('blankCount', section.blankCount),
        ...listEntryCheckpoints(section).map(({ secondsLeft }) =>
          createEntry(secondsLeft, findQuestionNumber(section, secondsLeft)),
        ),
      ];
    }),
  );
}
