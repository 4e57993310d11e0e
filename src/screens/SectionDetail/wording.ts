import { sumBy } from 'es-toolkit';
import type { Sentences } from '../../config/findingPhrases';
import {
  describeAssessment,
  formatMarksPerMinute,
} from '../../config/questionTypePhrases';
import type { SectionFocus } from '../../modules/questionTypes/sectionFocus';
import type { TypeAssessment } from '../../modules/questionTypes/typeAssessment';
import { getRecentValue, type SkillScore } from '../../modules/skills/skills';
import { formatCount, formatMarks, formatPercent } from '../../utils/format';

export function describeFocus(focus: SectionFocus): Sentences {
  switch (focus.kind) {
    case 'type':
    case 'improvedType':
      return describeAssessment(focus.assessment);
    case 'slowThroughout':
      return [
        'You are over target on every type measured.',
        'So work on your pace in general, before any one method.',
      ];
    case 'noFault':
      return [
        'No one type stands out.',
        'None is clearly weaker than the rest, or clearly slow. Practise the whole section.',
      ];
    case 'tooEarly':
      return [
        'It is too early to tell if any type is weak or slow.',
        'None is clearly so yet. More drills and mocks will show.',
      ];
    case 'noAnswers':
      return [
        'No answers have counted here yet.',
        'As you work through new questions, this page finds the types that cost you marks or time.',
      ];
  }
}

export function describeDrillChange({
  figures,
  figuresBeforeDrill,
}: TypeAssessment): string | null {
  return (
    figures &&
    figuresBeforeDrill &&
    `After your last drill: accuracy ${formatPercent(figuresBeforeDrill.accuracy)} to ${formatPercent(figures.accuracy)}, marks a minute ${formatMarksPerMinute(figuresBeforeDrill)} to ${formatMarksPerMinute(figures)}`
  );
}

function describeLatestSessions(count: number): string {
  return count === 1 ? 'your last session' : `your last ${count} sessions`;
}

/** `values` are the skill's displayed values, oldest first. There must be at least two. */
export function describeTrend(values: readonly number[]): string {
  const change = values.at(-1)! - values[0];
  const movement =
    change === 0
      ? 'No overall change'
      : `${change > 0 ? 'Up' : 'Down'} ${formatCount(Math.abs(change), 'point')}`;
  return `${movement} over ${describeLatestSessions(values.length - 1)} in this section.`;
}

/** Returns null for a skill with no result. */
export function describeRecentAccuracy(skill: SkillScore) {
  const recentValue = getRecentValue(skill);
  if (recentValue === null) {
    return null;
  }
  const fraction = recentValue / 100;
  const { recentResults } = skill;
  const questionCount = sumBy(recentResults, result => result.count);
  const credit = Math.round(2 * fraction * questionCount) / 2;
  return {
    fraction,
    valueText: `${formatMarks(credit)} of ${questionCount} (${formatPercent(fraction)})`,
    note: `New questions in ${describeLatestSessions(recentResults.length)}, guesses and blanks included. Your skill follows this gradually.`,
  };
}
