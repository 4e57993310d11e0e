import { range, meanBy } from 'es-toolkit';
import { buildCatalogue } from '../../scripts/content/catalogue';
import { getMeanTargetSeconds, SECTIONS } from '../../src/content/sections';
import type {
  Catalogue,
  MockKind,
  Question,
  Section,
  SectionId,
} from '../../src/content/types';
import { type RandomGenerator, sampleItem, shuffleItems } from './random';

export interface Bank {
  catalogue: Catalogue;
  questionsById: Record<string, Question>;
}

type Format =
  'threeOptions' | 'fourOptions' | 'fiveOptions' | 'yesno' | 'rating' | 'multi';

interface SectionMix {
  primaryFormat: Format;
  secondaryFormat: Format;
  /** The secondary format's share of a paper. */
  secondaryShare: number;
  questionsPerStimulus: number;
}

const SECTION_MIXES: Record<SectionId, SectionMix> = {
  VR: {
    primaryFormat: 'fourOptions',
    secondaryFormat: 'threeOptions',
    secondaryShare: 12 / 44,
    questionsPerStimulus: 4,
  },
  DM: {
    primaryFormat: 'fourOptions',
    secondaryFormat: 'yesno',
    secondaryShare: 12 / 35,
    questionsPerStimulus: 1,
  },
  QR: {
    primaryFormat: 'fiveOptions',
    secondaryFormat: 'fiveOptions',
    secondaryShare: 0,
    questionsPerStimulus: 4,
  },
  SJ: {
    primaryFormat: 'rating',
    secondaryFormat: 'multi',
    secondaryShare: 3 / 69,
    questionsPerStimulus: 4,
  },
};

interface SetSpec {
  id: string;
  section: Section;
  questionCount: number;
  /** Defaults to the share in a paper. */
  secondaryShare?: number;
}

function createAnswerFields(rng: RandomGenerator, format: Format) {
  const indexes = [0, 1, 2, 3, 4] as const;
  const createOptions = (count: number) => indexes.slice(0, count).map(String);
  const createSingle = (optionCount: number) => ({
    kind: 'single' as const,
    options: createOptions(optionCount),
    correct: [sampleItem(rng, indexes.slice(0, optionCount))],
  });
  switch (format) {
    case 'threeOptions':
      return createSingle(3);
    case 'fourOptions':
      return createSingle(4);
    case 'fiveOptions':
      return createSingle(5);
    case 'yesno':
      return {
        kind: format,
        options: createOptions(5),
        correct: indexes.map(() => sampleItem(rng, [0, 1] as const)),
      };
    case 'rating':
      return {
        kind: format,
        options: createOptions(4),
        correct: sampleItem(rng, createOptions(4)),
      };
    case 'multi':
      return {
        kind: format,
        options: createOptions(3),
        correct: shuffleItems(rng, [0, 1, 2] as const).slice(0, 2),
      };
  }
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

function createSet(rng: RandomGenerator, spec: SetSpec) {
  const { id, section, questionCount } = spec;
  const mix = SECTION_MIXES[section.id];
  const secondaryCount = Math.round(
    questionCount * (spec.secondaryShare ?? mix.secondaryShare),
  );
  const formats = shuffleItems(
    rng,
    range(0, questionCount).map(index =>
      index < secondaryCount ? mix.secondaryFormat : mix.primaryFormat,
    ),
  );
  const stimuli = range(
    0,
    Math.ceil(questionCount / mix.questionsPerStimulus),
  ).map(index => ({ id: `${id}-s${index + 1}`, blocks: [] }));
  const questions = createTargets(rng, spec).map(
    (targetSeconds, index): Question => {
      const stimulus = stimuli[Math.floor(index / mix.questionsPerStimulus)];
      return {
        id: `${id}-${index + 1}`,
        sectionId: section.id,
        stimulusId: stimulus.id,
        stimulus,
        type: 'detail',
        stem: '',
        explanation: '',
        targetSeconds,
        ...createAnswerFields(rng, formats[index]),
      };
    },
  );
  return { id, sectionId: section.id, stimuli, questions };
}

function listPaperSpecs(kind: MockKind, paperNumbers: number[]): SetSpec[] {
  return paperNumbers.flatMap(paperNumber =>
    SECTIONS.map(section => ({
      id: `${kind}-${paperNumber}-${section.id.toLowerCase()}`,
      section,
      questionCount:
        kind === 'full' ? section.questionCount : section.sprintQuestionCount,
    })),
  );
}

/** As in the bundled bank, one themed pack per section holds the secondary format. */
function listPackSpecs(section: Section): SetSpec[] {
  const prefix = section.id.toLowerCase();
  return [
    { id: `${prefix}-taster`, section, questionCount: 12 },
    ...[1, 2, 3, 4].map(packNumber => ({
      id: `${prefix}-pack${packNumber}`,
      section,
      questionCount: 20,
      secondaryShare: packNumber === 2 ? 1 : 0,
    })),
  ];
}

function createBank(rng: RandomGenerator, specs: SetSpec[]): Bank {
  const sets = specs.map(spec => createSet(rng, spec));
  return {
    catalogue: buildCatalogue(sets),
    questionsById: Object.fromEntries(
      sets
        .flatMap(set => set.questions)
        .map(question => [question.id, question]),
    ),
  };
}

export function createPracticeBank(rng: RandomGenerator): Bank {
  return createBank(rng, [
    ...SECTIONS.flatMap(listPackSpecs),
    ...listPaperSpecs('sprint', [1, 2, 3, 4]),
    ...listPaperSpecs('full', [1, 2, 3]),
  ]);
}

/** Creates full papers that share no question id with the practice bank. */
export function createHoldoutBank(
  rng: RandomGenerator,
  paperCount: number,
): Bank {
  return createBank(rng, listPaperSpecs('full', range(101, 101 + paperCount)));
}
