import { groupBy } from 'es-toolkit';
import type {
  MockKind,
  QuestionRecord,
  QuestionSet,
  Section,
  Stimulus,
} from '../../src/content/types';

/** Returns the set id of a question (`<setId>-<number>`) or a stimulus (`<setId>-s<number>`). */
export function getSetId(id: string): string {
  return id.replace(/-s?\d+$/, '');
}

/**
 * Parses a paper section's id, such as `full-2-qr`. A section paper has one set, whose id is the
 * paper's. Returns null for a pack.
 */
export function parsePaperSetId(
  setId: string,
): { paperId: string; kind: MockKind } | null {
  const match = /^((sprint|section|full)-\d+)-[a-z]{2}$/.exec(setId);
  if (!match) {
    return null;
  }
  const kind = match[2] as MockKind;
  return { paperId: kind === 'section' ? setId : match[1], kind };
}

/** True for a section paper, and for a section of a full paper. */
export function isFullLengthId(setId: string): boolean {
  const kind = parsePaperSetId(setId)?.kind;
  return kind === 'full' || kind === 'section';
}

export function isTasterId(setId: string): boolean {
  return setId.endsWith('-taster');
}

export function findStimulus(
  set: QuestionSet,
  question: QuestionRecord,
): Stimulus | undefined {
  return set.stimuli.find(stimulus => stimulus.id === question.stimulusId);
}

export function getOptionFigures(question: QuestionRecord) {
  return question.kind === 'single' ? question.optionFigures : undefined;
}

/** Returns the questions on each stimulus, in paper order. */
export function groupByStimulus(
  questions: QuestionRecord[],
): QuestionRecord[][] {
  return Object.values(groupBy(questions, question => question.stimulusId));
}

export function getSetSizes(set: QuestionSet): number[] {
  return groupByStimulus(set.questions).map(group => group.length);
}

/** The first question on a stimulus carries the time to read it. */
export function isFirstOnStimulus(
  set: QuestionSet,
  question: QuestionRecord,
): boolean {
  return (
    set.questions.find(other => other.stimulusId === question.stimulusId) ===
    question
  );
}

export function getParagraphs(stimulus: Stimulus): string[] {
  return stimulus.blocks.flatMap(block =>
    block.type === 'paragraph' ? [block.text] : [],
  );
}

export function countPassageWords(stimulus: Stimulus): number {
  return getParagraphs(stimulus).join(' ').split(/\s+/).length;
}

export function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

/** The section's time, in proportion to `questionCount`, rounded up to a whole minute. */
export function getSectionMinutes(
  section: Section,
  questionCount: number,
): number {
  return Math.ceil((section.minutes * questionCount) / section.questionCount);
}
