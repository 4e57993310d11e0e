import { describeOptionDiagram } from '../../../src/components/organisms/figures/describeFigure';
import type { QuestionRecord } from '../../../src/content/types';
import type { Selection } from '../bank';
import { formatBlock } from '../blockText';
import {
  findStimulus,
  getOptionFigures,
  groupByStimulus,
  isFirstOnStimulus,
} from '../sets';
import { getBlindInstructions, getHiddenInstructions } from './instructions';
import { OPTION_LETTERS } from './notation';

const STIMULUS_SEPARATOR = '-----';

const ANSWER_HINTS: Record<QuestionRecord['kind'], string> = {
  single: '',
  rating: '',
  yesno: ' (five letters, Y or N)',
  multi: ' (two letters, most then least)',
};

function formatOption(question: QuestionRecord, index: number): string {
  const marker = question.kind === 'yesno' ? index + 1 : OPTION_LETTERS[index];
  const line = `  ${marker}. ${question.options[index]}`;
  const figures = getOptionFigures(question);
  return figures
    ? `${line}. ${describeOptionDiagram(figures.sets, figures.diagrams[index])}`
    : line;
}

function formatQuestion(question: QuestionRecord, heading: string): string {
  return [
    heading,
    `${question.stem}${ANSWER_HINTS[question.kind]}`,
    ...question.options.map((_, index) => formatOption(question, index)),
  ].join('\n');
}

/** Formats stimuli, stems and options, without keys, explanations, targets or types. */
export function formatBlindExport({ set, questions }: Selection): string {
  const parts = groupByStimulus(questions).flatMap(group => [
    STIMULUS_SEPARATOR,
    ...(findStimulus(set, group[0])?.blocks ?? []).map(formatBlock),
    ...group.map(question => {
      const note = isFirstOnStimulus(set, question)
        ? 'carries the reading'
        : 'stimulus already read';
      return formatQuestion(question, `${question.id} [${note}]`);
    }),
  ]);
  return [getBlindInstructions(set), ...parts].join('\n\n');
}

/** Formats stems and options alone. */
export function formatHiddenExport({ set, questions }: Selection): string {
  const parts = groupByStimulus(questions).flatMap(group => [
    STIMULUS_SEPARATOR,
    ...group.map(question => formatQuestion(question, question.id)),
  ]);
  return [getHiddenInstructions(set), ...parts].join('\n\n');
}
