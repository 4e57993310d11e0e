import * as v from 'valibot';
import { sectionIdSchema } from '../../content/schema';
import { countSchema, secondsSchema } from '../../utils/schemas';
import { timestampSchema } from '../../utils/time';

/** Bounds the one record that holds the saved papers. */
export const MAX_PACER_PAPER_COUNT = 200;

const positiveCountSchema = v.pipe(countSchema, v.minValue(1));

const pacerSectionSchema = v.object({
  /** Null for a paper of the user's own length. */
  sectionId: v.nullable(sectionIdSchema),
  questionCount: positiveCountSchema,
  /** Includes extra time. */
  durationSeconds: positiveCountSchema,
  /** 0 until the section closes. */
  usedSeconds: secondsSchema,

  // The user's entries. Each is optional.
  /** The furthest question reached at a checkpoint, in the order of the checkpoints. */
  positions: v.array(
    v.object({
      secondsLeft: secondsSchema,
      questionNumber: positiveCountSchema,
    }),
  ),
  score: v.nullable(
    v.object({ marks: v.number(), marksAvailable: positiveCountSchema }),
  ),
  blankCount: v.nullable(countSchema),
});

/** A paper that the user sat elsewhere. Nothing in it is measured, so it feeds no skill. */
export const pacerPaperSchema = v.object({
  id: v.string(),
  kind: v.picklist(['section', 'full', 'custom']),
  startedAt: timestampSchema,
  sections: v.pipe(v.array(pacerSectionSchema), v.nonEmpty()),
});

/** The paper whose clock is running, or has stopped and waits to be saved or discarded. */
export const pacerRunSchema = v.pipe(
  v.object({
    paper: pacerPaperSchema,
    sectionIndex: countSchema,
    phase: v.picklist(['instructions', 'questions', 'finished']),
    /** The time that the phase had used at the device time `lastTickMs`. */
    elapsedMs: countSchema,
    lastTickMs: v.number(),
  }),
  v.check(
    ({ paper, sectionIndex }) => sectionIndex < paper.sections.length,
    'sectionIndex is outside paper.sections',
  ),
);

export type PacerSection = v.InferOutput<typeof pacerSectionSchema>;
export type PacerPaper = v.InferOutput<typeof pacerPaperSchema>;
export type PacerRun = v.InferOutput<typeof pacerRunSchema>;

/** Replaces the paper of the same id, or else appends `paper` and drops any beyond the limit. */
export function upsertPaper(
  papers: readonly PacerPaper[],
  paper: PacerPaper,
): PacerPaper[] {
  return papers.some(({ id }) => id === paper.id)
    ? papers.map(saved => (saved.id === paper.id ? paper : saved))
    : [...papers, paper].slice(-MAX_PACER_PAPER_COUNT);
}

/** Returns the paper that saving a new one would drop. */
export function findPaperToDrop(
  papers: readonly PacerPaper[],
): PacerPaper | undefined {
  return papers.at(-MAX_PACER_PAPER_COUNT);
}

export function findQuestionNumber(
  { positions }: PacerSection,
  secondsLeft: number,
): number | null {
  return (
    positions.find(position => position.secondsLeft === secondsLeft)
      ?.questionNumber ?? null
  );
}

/** A `questionNumber` of null removes the entry at `secondsLeft`. */
export function setQuestionNumber(
  section: PacerSection,
  secondsLeft: number,
  questionNumber: number | null,
): PacerSection {
  const { positions } = section;
  return {
    ...section,
    positions: [
      ...positions.filter(position => position.secondsLeft > secondsLeft),
      ...(questionNumber === null ? [] : [{ secondsLeft, questionNumber }]),
      ...positions.filter(position => position.secondsLeft < secondsLeft),
    ],
  };
}
