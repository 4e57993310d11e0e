import { PROMPT_THRESHOLD } from '../modules/exam/drillFlow';
import { DRILL_RECIPES } from '../modules/planning/drillPlan';
import type { BehaviourMode } from '../modules/planning/requests';
import { formatPercent } from '../utils/format';
import {
  BatteryMediumIcon,
  DicesIcon,
  GaugeIcon,
  type Icon,
  SplitIcon,
  TimerIcon,
} from './icons';

/** What a drill's intro teaches. */
interface DrillCoaching {
  icon: Icon;
  coaching: string;
  rules: string[];
}

interface BehaviourDrill extends DrillCoaching {
  title: string;
  skillName: string;
  summary: string;
}

const FLAG_RULE =
  'Stuck? Choose your best guess, then tap Flag. It keeps the guess, and the question comes back once at the end.';

/** For a pack, a taster and a question type. */
export const QUESTION_DRILL: DrillCoaching = {
  icon: TimerIcon,
  coaching:
    'If a question is taking too long, guess, flag and move on. A wrong answer costs no more than a blank.',
  rules: [
    'The bar shows each question’s target time. The budget is all the targets added up.',
    FLAG_RULE,
    'Explanations come after the drill.',
  ],
};

export const BEHAVIOUR_DRILLS: Record<BehaviourMode, BehaviourDrill> = {
  pace: {
    title: 'Pace drill',
    skillName: 'Pace',
    icon: GaugeIcon,
    summary: 'Neither rush nor linger',
    coaching:
      'Read each question properly, then move on before its target time runs out.',
    rules: [
      'The box on the bar runs from half the target time to all of it. Aim to answer inside it.',
      'A quick right answer is no fault. A quick wrong one is rushing.',
      'A running total shows how far ahead or behind you are.',
      FLAG_RULE,
    ],
  },
  triage: {
    title: 'Triage drill',
    skillName: 'Triage',
    icon: SplitIcon,
    summary: 'Solve it, or guess and flag it',
    coaching:
      'Size each question up. If it looks slow, guess, flag and move on, and bank the quick marks first.',
    rules: [
      'The three longest questions come in the first half.',
      `At ${formatPercent(PROMPT_THRESHOLD)} of a question’s target time, you are asked to decide.`,
      '“Guess and flag” parks a question: it keeps your choice, or picks one for you. You can park a whole passage or data set at once.',
      'Parked questions come back once at the end. Park no more than about a quarter, or one whole passage or data set.',
    ],
  },
  guess: {
    title: 'Guess drill',
    skillName: 'Guess discipline',
    icon: DicesIcon,
    summary: 'Plan your guesses, leave no blanks',
    coaching:
      'You cannot solve them all, so pick your battles. Guess, flag and move on, and never leave a blank for later.',
    rules: [
      `You have only ${formatPercent(DRILL_RECIPES.guess.clockFraction)} of the usual time.`,
      '“Guess and flag” keeps your choice, or picks one for you. That is a planned guess. A blank at the end is an unplanned one.',
      'At a question’s target time its passage or data is hidden. Flagged questions come back if there is time.',
      'It reuses old questions first, to save your new ones. Repeats count here, and only guess discipline is scored.',
    ],
  },
  stamina: {
    title: 'Stamina drill',
    skillName: 'Stamina',
    icon: BatteryMediumIcon,
    summary: 'Hold your accuracy to the end',
    coaching:
      'Read the last question as carefully as the first, and take one slow breath whenever you notice yourself skimming.',
    rules: [FLAG_RULE, 'The summary shows your accuracy in each quarter.'],
  },
};
