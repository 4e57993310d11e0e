import type { Block, QuestionForm } from '../types';

export interface ExampleStep {
  text: string;
  /** Words of the stimulus to highlight during this step. */
  quotes?: string[];
  /** The options that are struck out from this step on. */
  ruledOutIndexes?: number[];
  /** The answer slots whose key is shown from this step on. The last step shows every slot. */
  revealedSlots?: number[];
  /** Calculator input, separated by spaces, and the display after it. It continues from the previous step. */
  keystrokes?: { keys: string; display: string };
}

/** A question that is in no bank set, and its solution. */
export interface WorkedExample {
  blocks: Block[];
  question: QuestionForm;
  steps: ExampleStep[];
}

export interface MethodCard {
  keyIdea: string;
  howToSpot: string;
  fastRoute: string[];
  usualTrap: string;
  howToRuleOut: string;
  whenToGiveUp: string;
  example: WorkedExample;
}
