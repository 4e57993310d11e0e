import { meanBy, range, uniq } from 'es-toolkit';
import {
  QUESTION_TYPES_BY_SECTION,
  type QuestionType,
} from '../../src/content/questionTypes';
import { getMeanTargetSeconds } from '../../src/content/sections';
import type { QuestionSet, Section, SectionId } from '../../src/content/types';
import { type RandomGenerator, sampleItem, shuffleItems } from './random';

export interface SetSpec {
  id: string;
  section: Section;
  questionCount: number;
  /** The type of every question in a themed pack. Other sets have a paper's mix. */
  themeType?: QuestionType;
}

/** The questions of each type in a full paper. */
const PAPER_TYPE_COUNTS: Record<QuestionType, number> = {
  'true-false': 12,
  detail: 8,
  inference: 8,
  author: 8,
  except: 8,
  syllogism: 6,
  interpreting: 6,
  puzzle: 6,
  argument: 4,
  venn: 8,
  probability: 5,
  percentage: 6,
  ratio: 5,
  rate: 5,
  tariff: 5,
  units: 5,
  geometry: 5,
  average: 5,
  appropriateness: 33,
  importance: 33,
  'most-least': 3,
};

const QUESTIONS_PER_STIMULUS: Record<SectionId, number> = {
  VR: 4,
  DM: 1,
  QR: 4,
  SJ: 4,
};

function createAnswerFields(
  rng: RandomGenerator,
  sectionId: SectionId,
  type: QuestionType,
) {
  const indexes = [0, 1, 2, 3, 4] as const;
  const createOptions = (count: number) => indexes.slice(0, count).map(String);
  const createSingle = (optionCount: number) => ({
    kind: 'single' as const,
    options: createOptions(optionCount),
    correct: [sampleItem(rng, indexes.slice(0, optionCount))],
  });
  switch (type) {
    case 'true-false':
      return createSingle(3);
    case 'syllogism':
    case 'interpreting':
      return {
        kind: 'yesno' as const,
        options: createOptions(5),
        correct: indexes.map(() => sampleItem(rng, [0, 1] as const)),
      };
    case 'appropriateness':
    case 'importance':
      return {
        kind: 'rating' as const,
        options: createOptions(4),
        correct: sampleItem(rng, createOptions(4)),
      };
    case 'most-least':
      return {
        kind: 'multi' as const,
        options: createOptions(3),
        correct: shuffleItems(rng, [0, 1, 2] as const).slice(0, 2),
      };
    default:
      return createSingle(sectionId === 'QR' ? 5 : 4);
  }
}

function createTypes(
  rng: RandomGenerator,
  { section, questionCount, themeType }: SetSpec,
): QuestionType[] {
  const paperTypes = QUESTION_TYPES_BY_SECTION[section.id].flatMap(type =>
    range(PAPER_TYPE_COUNTS[type]).map(() => type),
  );
  const types = range(questionCount).map(
    index =>
      themeType ??
      paperTypes[
        Math.floor(((index + 0.5) * paperTypes.length) / questionCount)
      ],
  );
  return shuffleItems(rng, types);
}

/** Returns 25% quick, 55% standard and 20% long targets, scaled to the section's mean. */
function createTargets(
  rng: RandomGenerator,
  { section, questionCount }: SetSpec,
): number[] {
  const factors = range(0, questionCount).map(index => {
    const quantile = (index + 0.5) / questionCount;
    if (quantile < 0.25) {
      return 0.65;
    }
    return quantile < 0.8 ? 1 : 1.5;
  });
  const scale =
    getMeanTargetSeconds(section) / meanBy(factors, factor => factor);
  return shuffleItems(rng, factors).map(factor => Math.round(factor * scale));
}

export function createSet(rng: RandomGenerator, spec: SetSpec): QuestionSet {
  const { id, section } = spec;
  const targets = createTargets(rng, spec);
  const questions = createTypes(rng, spec).map((type, index) => ({
    id: `${id}-${index + 1}`,
    stimulusId: `${id}-s${Math.floor(index / QUESTIONS_PER_STIMULUS[section.id]) + 1}`,
    type,
    stem: '',
    explanation: '',
    targetSeconds: targets[index],
    ...createAnswerFields(rng, section.id, type),
  }));
  const stimuli = uniq(questions.map(question => question.stimulusId)).map(
    stimulusId => ({ id: stimulusId, blocks: [] }),
  );
  return { id, sectionId: section.id, stimuli, questions };
}
