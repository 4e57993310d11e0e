import {
  describeOptionDiagram,
  describePieChart,
  describeSeriesChart,
  describeVennDiagram,
} from '../../../src/components/organisms/figures/describeFigure';
import type { Block, QuestionRecord } from '../../../src/content/types';
import {
  findStimulus,
  getOptionFigures,
  groupByStimulus,
  isFirstOnStimulus,
  type Selection,
} from '../bank';
import { getBlindInstructions, getHiddenInstructions } from './instructions';
import { OPTION_LETTERS } from './notation';

const STIMULUS_SEPARATOR = '-----';

const ANSWER_HINTS: Record<QuestionRecord['kind'], string> = {
  single: '',
  rating: '',
  yesno: ' (five letters, Y or N)',
  multi: ' (two letters, most then least)',
};

function formatBlock(block: Block): string {
  switch (block.type) {
    case 'paragraph':
      return block.text;
    case 'list':
      return block.items.map(item => `- ${item}`).join('\n');
    case 'table': {
      const rows = [block.columns, ...block.rows].map(
        cells => `| ${cells.join(' | ')} |`,
      );
      return [`Table: ${block.title}`, ...rows].join('\n');
    }
    case 'bar':
    case 'line':
      return describeSeriesChart(block);
    case 'pie':
      return describePieChart(block);
    case 'venn':
      return describeVennDiagram(block);
  }
}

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
