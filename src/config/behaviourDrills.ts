import type { BehaviourMode } from '../modules/planning/requests';
import {
  BatteryMediumIcon,
  DicesIcon,
  GaugeIcon,
  type Icon,
  SplitIcon,
} from './icons';

interface BehaviourDrill {
  title: string;
  skillName: string;
  icon: Icon;
  summary: string;
  coaching: string;
  rules: string[];
}

export const BEHAVIOUR_DRILLS: Record<BehaviourMode, BehaviourDrill> = {
  pace: {
    title: 'Pace drill',
    skillName: 'Pace',
    icon: GaugeIcon,
    summary: 'Neither rush nor linger',
    coaching:
      'Give each question at least half its target time, and move on before the target runs out.',
    rules: [
      'The bar marks the window to answer in.',
      'A running total shows how far ahead or behind you are.',
    ],
  },
  triage: {
    title: 'Triage drill',
    skillName: 'Triage',
    icon: SplitIcon,
    summary: 'Solve it, flag it or skip it',
    coaching:
      'A slow question is worth no more than a quick one, so size it up, park it and bank the easy marks first.',
    rules: [
      'One clock covers the whole drill, and the longest questions come early.',
      'At the target time you are prompted to solve, flag or skip.',
      'Parked questions come back once at the end.',
    ],
  },
  guess: {
    title: 'Guess drill',
    skillName: 'Guess discipline',
    icon: DicesIcon,
    summary: 'Plan your guesses, leave no blanks',
    coaching:
      'A wrong answer costs no more than a blank, so park what you cannot solve and guess it on purpose at the end.',
    rules: [
      'At the target time the passage or data is hidden, and you must answer, flag or skip.',
      'After the first pass the clock drops to its final 10%.',
      'Every blank then comes back for a quick guess.',
    ],
  },
  stamina: {
    title: 'Stamina drill',
    skillName: 'Stamina',
    icon: BatteryMediumIcon,
    summary: 'Hold your accuracy to the end',
    coaching:
      'Read the last question as carefully as the first, and take one slow breath whenever you notice yourself skimming.',
    rules: [
      'One clock covers the whole drill, with no pause.',
      'The summary shows your accuracy in each quarter.',
    ],
  },
};
