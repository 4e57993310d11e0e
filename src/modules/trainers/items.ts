import type { Block, BlockOfType } from '../../content/types';
import type { CalculatorKey } from '../calculator/calculator';
import type { Rng } from './random';
import type { Scenario } from './syllogisms/wording';
import type { Level } from './trainers';

interface BaseItem {
  /** Items with equal ids are repeats. */
  id: string;
  /** The name of the template that produced the item. */
  form: string;
  stem: string;
  /** The quickest route to the answer. */
  explanation: string;
}

export interface Option {
  text: string;
  /** The mistake that leads to this option. */
  mistake?: string;
}

export interface OptionSet {
  options: Option[];
  correctIndex: number;
}

export interface ChoiceItem extends BaseItem, OptionSet {
  kind: 'choice';
  /** The figure and its footnote. Empty in mental maths. */
  blocks: Block[];
}

export interface SyllogismItem extends BaseItem, OptionSet {
  kind: 'syllogism';
  /** The premises. */
  blocks: Block[];
  /** True if the previous item had the same premises. */
  sharesStimulus: boolean;
  /** A counter-example, if the conclusion does not follow. */
  diagram?: BlockOfType<'venn'>;
  /** What the generator needs to ask another conclusion of these premises. */
  scenario: Scenario;
}

export interface Sentence {
  /** The position in the whole passage. */
  index: number;
  text: string;
}

export interface SentenceItem extends BaseItem {
  kind: 'sentence';
  passageId: string;
  paragraphs: Sentence[][];
  /** True if the previous item had the same passage. */
  sharesStimulus: boolean;
  correctIndex: number;
  /** The words of `stem` to look for. */
  cue: string;
  /** The words of the right sentence that make it so. */
  quotes: string[];
}

export interface CalculatorItem extends BaseItem {
  kind: 'calculator';
  /** Says in which unit the display must show the answer. */
  instruction: string;
  value: number;
  valueText: string;
  /** A short way to `value` from a cleared calculator. */
  keys: CalculatorKey[];
}

export type TrainerItem =
  ChoiceItem | SyllogismItem | SentenceItem | CalculatorItem;

/**
 * The index of an option or a sentence; every key pressed since `INITIAL_CALCULATOR`;
 * or null for a pass, which is a miss.
 */
export type TrainerAnswer = number | CalculatorKey[] | null;

/** `previousItems` are those of the round, oldest first. Returns null if no item is left. */
export type ItemGenerator = (
  rng: Rng,
  level: Level,
  previousItems: readonly TrainerItem[],
) => TrainerItem | null;
