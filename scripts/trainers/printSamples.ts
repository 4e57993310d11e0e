// Usage: npm run trainers:sample -- [count] [--trainer <id>] [--seed <number>]
// Prints `count` items of each trainer, spread over the levels, with their feedback.
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { groupKeys } from '../../src/modules/trainers/calculator/keys';
import { getItemGenerator } from '../../src/modules/trainers/generators';
import type { TrainerItem } from '../../src/modules/trainers/items';
import { getFeedback } from '../../src/modules/trainers/marking';
import { INITIAL_TRAINER_RECORD } from '../../src/modules/trainers/record';
import { preparePassages } from '../../src/modules/trainers/scanning/passages';
import {
  LEVELS,
  TRAINER_IDS,
  TRAINERS,
} from '../../src/modules/trainers/trainers';
import { formatBlock } from '../content/blockText';
import { generateItems } from './generateItems';
import { readVerbalQuestions } from './verbalQuestions';

function listQuestionLines(item: TrainerItem): string[] {
  switch (item.kind) {
    case 'calculator':
      return [item.stem, item.instruction];
    case 'sentence':
      return [
        ...item.paragraphs.map(sentences =>
          sentences
            .map(({ index, text }) => `[${index + 1}] ${text}`)
            .join(' '),
        ),
        item.stem,
      ];
    default:
      return [
        ...item.blocks.map(formatBlock),
        item.stem,
        ...item.options.map(
          ({ text, mistake }) => `- ${text}${mistake ? `  (${mistake})` : ''}`,
        ),
      ];
  }
}

function listFeedbackLines(item: TrainerItem): string[] {
  const { rightAnswer, explanation, keys, diagram } = getFeedback(item, null);
  return [
    `Answer: ${rightAnswer}`,
    ...(keys ? [`Keys: ${groupKeys(keys).join(' ')}`] : []),
    explanation,
    ...(diagram ? [formatBlock(diagram)] : []),
  ];
}

function createIntegerSchema(name: string) {
  return v.pipe(
    v.string(),
    v.digits(`${name} must be a whole number`),
    v.transform(Number),
  );
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    trainer: { type: 'string' },
    seed: { type: 'string', default: '1' },
  },
});
const parsed = v.safeParse(
  v.object({
    count: createIntegerSchema('count'),
    seed: createIntegerSchema('--seed'),
    trainer: v.optional(
      v.picklist(
        TRAINER_IDS,
        `--trainer must be one of ${TRAINER_IDS.join(', ')}`,
      ),
    ),
  }),
  { ...values, count: positionals[0] ?? '10' },
);
if (!parsed.success) {
  console.error(parsed.issues[0].message);
  process.exit(1);
}

const { count, seed, trainer } = parsed.output;
const passages = preparePassages(readVerbalQuestions());
for (const trainerId of trainer ? [trainer] : TRAINER_IDS) {
  const generateItem = getItemGenerator(
    trainerId,
    INITIAL_TRAINER_RECORD,
    passages,
  );
  for (const level of LEVELS) {
    const levelCount = Math.ceil((count - level + 1) / LEVELS.length);
    const levelSeed = seed * LEVELS.length + level;
    for (const item of generateItems(
      generateItem,
      level,
      levelSeed,
      levelCount,
    )) {
      const heading = `## ${TRAINERS[trainerId].name}, level ${level}: ${item.form}`;
      console.log(
        [
          heading,
          ...listQuestionLines(item),
          ...listFeedbackLines(item),
          '',
        ].join('\n'),
      );
    }
  }
}
