import type { BlockOfType } from '../../content/types';
import { type CalculatorKey, pressKeys } from '../calculator/calculator';
import { showsValue } from './calculator/keys';
import type { TrainerAnswer, TrainerItem } from './items';

export interface Feedback {
  rightAnswer: string;
  /** Undefined after a pass. */
  givenAnswer?: string;
  /** What went wrong, where the answer shows it. */
  mistake?: string;
  explanation: string;
  diagram?: BlockOfType<'venn'>;
  keys?: CalculatorKey[];
}

export function isCorrectAnswer(
  item: TrainerItem,
  answer: TrainerAnswer,
): boolean {
  return item.kind === 'calculator'
    ? Array.isArray(answer) && showsValue(answer, item.value)
    : answer === item.correctIndex;
}

export function getFeedback(
  item: TrainerItem,
  answer: TrainerAnswer,
): Feedback {
  const { explanation } = item;
  switch (item.kind) {
    case 'calculator': {
      const state = Array.isArray(answer) ? pressKeys(answer) : undefined;
      return {
        rightAnswer: item.valueText,
        givenAnswer: state?.display,
        mistake: state?.pending
          ? 'Your last step was not finished.'
          : undefined,
        explanation,
        keys: item.keys,
      };
    }
    case 'sentence': {
      const sentences = item.paragraphs.flat();
      return {
        rightAnswer: sentences[item.correctIndex].text,
        givenAnswer: sentences.find(({ index }) => index === answer)?.text,
        explanation,
      };
    }
    default: {
      const option = item.options.find((_, index) => index === answer);
      return {
        rightAnswer: item.options[item.correctIndex].text,
        givenAnswer: option?.text,
        mistake: option?.mistake,
        explanation,
        diagram: item.kind === 'syllogism' ? item.diagram : undefined,
      };
    }
  }
}
