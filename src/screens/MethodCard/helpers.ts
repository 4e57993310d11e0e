import {
  getTypeSectionId,
  type QuestionType,
} from '../../content/questionTypes';
import { getMeanTargetSeconds, getSection } from '../../content/sections';
import type { TimeMultiplier } from '../../modules/exam/records';
import { formatDuration } from '../../utils/format';

/** A card's text has no seconds in it, because they depend on the exam format and on extra time. */
export function describeTimeAllowance(
  questionType: QuestionType,
  timeMultiplier: TimeMultiplier,
): string {
  const section = getSection(getTypeSectionId(questionType));
  const duration = formatDuration(
    getMeanTargetSeconds(section) * timeMultiplier,
  );
  return `${section.name} gives you ${duration} a question on average, including reading${timeMultiplier > 1 ? ' and your extra time' : ''}.`;
}
