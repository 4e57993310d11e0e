import type { QuestionType } from '../../content/questionTypes';

export const TRAINER_IDS = [
  'calculator',
  'mentalMaths',
  'dataLookup',
  'syllogisms',
  'scanning',
] as const;
export type TrainerId = (typeof TRAINER_IDS)[number];

export const LEVELS = [1, 2, 3, 4, 5] as const;
export type Level = (typeof LEVELS)[number];

export interface Trainer {
  name: string;
  roundSeconds: number;
  /** The right answers that one miss cancels. It exceeds the odds of a guess, so guessing loses. */
  missPenalty: number;
  /** The score that completes each level but the last. */
  promotionScores: Partial<Record<Level, number>>;
}

export const TRAINERS: Record<TrainerId, Trainer> = {
  calculator: {
    name: 'Calculator',
    roundSeconds: 90,
    missPenalty: 1,
    promotionScores: { 1: 5, 2: 4, 3: 3, 4: 2.5 },
  },
  mentalMaths: {
    name: 'Mental maths',
    roundSeconds: 120,
    missPenalty: 1,
    promotionScores: { 1: 5.5, 2: 4.5, 3: 4, 4: 3.5 },
  },
  dataLookup: {
    name: 'Data lookup',
    roundSeconds: 120,
    missPenalty: 1,
    promotionScores: { 1: 5, 2: 4, 3: 3.5, 4: 3 },
  },
  syllogisms: {
    name: 'Syllogisms',
    roundSeconds: 120,
    missPenalty: 2,
    promotionScores: { 1: 6, 2: 5.5, 3: 5.5, 4: 5.5 },
  },
  scanning: {
    name: 'Passage scanning',
    roundSeconds: 120,
    missPenalty: 1,
    promotionScores: { 1: 7, 2: 5, 3: 3, 4: 2.5 },
  },
};

/** Types are left out where time goes on judgement or setting up, which no trainer practises. */
export const TRAINER_BY_QUESTION_TYPE: Partial<
  Record<QuestionType, TrainerId>
> = {
  'true-false': 'scanning',
  detail: 'scanning',
  except: 'scanning',
  syllogism: 'syllogisms',
  interpreting: 'dataLookup',
  percentage: 'mentalMaths',
  ratio: 'mentalMaths',
  rate: 'mentalMaths',
  units: 'mentalMaths',
  tariff: 'calculator',
  average: 'calculator',
};

/** Returns `level + step`, or `level` if there is no such level. */
export function shiftLevel(level: Level, step: 1 | -1): Level {
  return LEVELS.find(other => other === level + step) ?? level;
}
