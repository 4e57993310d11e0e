import { getSection } from '../../../src/content/sections';
import type { QuestionSet, SectionId } from '../../../src/content/types';
import { isFullLengthId, isTasterId, parsePaperSetId } from '../sets';

const TASTER_QUESTION_COUNT = 12;
const PACK_QUESTION_COUNT = 20;

/** Question counts that are fixed in a full or section paper, by type. */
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
  if (parsePaperSetId(set.id)) {
    return isFullLengthId(set.id)
      ? section.questionCount
      : section.sprintQuestionCount;
  }
  return isTasterId(set.id) ? TASTER_QUESTION_COUNT : PACK_QUESTION_COUNT;
}

/** Checks a set's question count, title and type mix. */
export function checkCounts(set: QuestionSet): string[] {
  const errors: string[] = [];
  const expectedCount = getExpectedCount(set);
  if (set.questions.length !== expectedCount) {
    errors.push(
      `has ${set.questions.length} questions, expected ${expectedCount}`,
    );
  }
  if (!parsePaperSetId(set.id) && !set.title) {
    errors.push('a pack needs a title');
  }
  const mix = isFullLengthId(set.id) ? FULL_PAPER_MIX[set.sectionId] : {};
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
