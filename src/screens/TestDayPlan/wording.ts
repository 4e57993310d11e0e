import type { Sentences } from '../../config/findingPhrases';
import { getSection } from '../../content/sections';
import type {
  Habit,
  HabitCost,
  HabitVerdict,
} from '../../modules/findings/habits';
import { formatCount, formatMarkCount, formatMarks } from '../../utils/format';

const HABIT_PHRASES: Record<Habit, { rule: string; fault: string }> = {
  overstaying: {
    rule: 'When a question drags, guess, flag and move on.',
    fault: 'Running short of time after staying too long on a few questions',
  },
  slowPace: {
    rule: 'If you are behind at a checkpoint, guess and flag the next long question or set.',
    fault: 'Slipping behind until time ran short',
  },
  leavingBlanks: {
    rule: 'Put an answer on every question before you leave it.',
    fault: 'Leaving questions without a guess',
  },
  rushing: {
    rule: 'Work a question properly, or guess and flag it. Don’t half do it.',
    fault: 'Rushing',
  },
};

function describeCost(cost: HabitCost): string {
  const { habit, marksLost, sectionMarksLost, paperCount } = cost;
  const opening = `${HABIT_PHRASES[habit].fault} cost you ${formatMarkCount(marksLost)}`;
  const { name } = getSection(cost.sectionId);
  if (cost.kind === 'isolated') {
    return `${opening} in one ${name} section. It is too early to call that a habit.`;
  }
  const share =
    sectionMarksLost === marksLost ? 'all' : formatMarks(sectionMarksLost);
  return `${opening} in ${formatCount(paperCount, 'recent paper')}, ${share} of them in ${name}.`;
}

export function describeHabitVerdict(verdict: HabitVerdict): Sentences {
  switch (verdict.kind) {
    case 'tooEarly':
      return [
        'Leave no question blank.',
        `It is too early to tell which habit costs you most. That takes ${verdict.paperCount === 0 ? 'a full mock or two shorter papers' : 'one more paper'}, sat to the end on new questions.`,
      ];
    case 'none':
      return [
        'Keep your timing as it is.',
        `No timing habit cost you many marks in ${formatCount(verdict.paperCount, 'recent paper')}.`,
      ];
    default:
      return [HABIT_PHRASES[verdict.habit].rule, describeCost(verdict)];
  }
}
