import {
  getMeanTargetSeconds,
  getSection,
} from '../../../src/content/sections';
import type { QuestionSet, SectionId } from '../../../src/content/types';
import { isTasterId, parsePaperSetId } from '../bank';

const TASTER_QUESTION_COUNT = 12;
const PACK_QUESTION_COUNT = 20;
const TARGET_TOLERANCE = 0.05;

/** Question counts that are fixed in a full paper, by type. */
const FULL_PAPER_MIX: Record<SectionId, Record<string, number>> = {
  VR: { 'true-false': 12 },
  DM: {
    syllogism: 6,
    interpreting: 6,
    puzzle: 6,
    argument: 4,
    venn: 8,
    probability: 5,
  },
  QR: {},
  SJ: { 'most-least': 3 },
};

function getExpectedCount(set: QuestionSet): number {
  const section = getSection(set.sectionId);
  const paper = parsePaperSetId(set.id);
  if (paper) {
    return paper.kind === 'full'
      ? section.questionCount
      : section.sprintQuestionCount;
  }
  return isTasterId(set.id) ? TASTER_QUESTION_COUNT : PACK_QUESTION_COUNT;
}

/** Checks a set's question count, target total, title and type mix. */
export function checkCounts(set: QuestionSet): string[] {
  const errors: string[] = [];
  const expectedCount = getExpectedCount(set);
  if (set.questions.length !== expectedCount) {
    errors.push(
      `has ${set.questions.length} questions, expected ${expectedCount}`,
    );
  }
  const targetTotal = set.questions.reduce(
    (sum, question) => sum + question.targetSeconds,
    0,
  );
  const expectedTotal =
    expectedCount * getMeanTargetSeconds(getSection(set.sectionId));
  if (
    Math.abs(targetTotal - expectedTotal) >
    TARGET_TOLERANCE * expectedTotal
  ) {
    errors.push(
      `targetSeconds total ${targetTotal}, expected within 5% of ${expectedTotal}`,
    );
  }
  const paper = parsePaperSetId(set.id);
  if (!paper && !set.title) {
    errors.push('a pack needs a title');
  }
  const mix = paper?.kind === 'full' ? FULL_PAPER_MIX[set.sectionId] : {};
  for (const [type, expectedTypeCount] of Object.entries(mix)) {
    const typeCount = set.questions.filter(
      question => question.type === type,
    ).length;
    if (typeCount !== expectedTypeCount) {
      errors.push(
        `has ${typeCount} "${type}" questions, expected ${expectedTypeCount}`,
      );
    }
  }
  return errors.map(error => `${set.id}: ${error}`);
}
