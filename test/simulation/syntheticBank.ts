import { keyBy, range } from 'es-toolkit';
import { buildCatalogue } from '../../scripts/content/catalogue';
import { QUESTION_TYPES_BY_SECTION } from '../../src/content/questionTypes';
import { resolveSet } from '../../src/content/resolveSet';
import { SECTIONS } from '../../src/content/sections';
import type {
  Catalogue,
  MockKind,
  Question,
  Section,
  SectionId,
} from '../../src/content/types';
import type { RandomGenerator } from './random';
import { createSet, type SetSpec } from './syntheticSet';

export interface Bank {
  catalogue: Catalogue;
  questionsById: Record<string, Question>;
}

const THEMED_PACK_COUNTS: Record<SectionId, number> = {
  VR: 8,
  DM: 8,
  QR: 8,
  SJ: 6,
};
const SECTION_PAPER_COUNTS: Record<SectionId, number> = {
  VR: 2,
  DM: 2,
  QR: 2,
  SJ: 1,
};

function listPaperSpecs(
  section: Section,
  kind: MockKind,
  paperCount: number,
  firstNumber = 1,
): SetSpec[] {
  return range(firstNumber, firstNumber + paperCount).map(paperNumber => ({
    id: `${kind}-${paperNumber}-${section.id.toLowerCase()}`,
    section,
    questionCount:
      kind === 'sprint' ? section.sprintQuestionCount : section.questionCount,
  }));
}

function listPackSpecs(section: Section): SetSpec[] {
  const prefix = section.id.toLowerCase();
  const types = QUESTION_TYPES_BY_SECTION[section.id];
  return [
    { id: `${prefix}-taster`, section, questionCount: 12 },
    ...range(THEMED_PACK_COUNTS[section.id]).map(index => ({
      id: `${prefix}-pack${index + 1}`,
      section,
      questionCount: 20,
      themeType: types[index % types.length],
    })),
  ];
}

function createBank(rng: RandomGenerator, specs: SetSpec[]): Bank {
  const sets = specs.map(spec => createSet(rng, spec));
  return {
    catalogue: buildCatalogue(sets),
    questionsById: keyBy(
      sets.flatMap(set => resolveSet(set, 'served')),
      question => question.id,
    ),
  };
}

export function createPracticeBank(rng: RandomGenerator): Bank {
  return createBank(
    rng,
    SECTIONS.flatMap(section => [
      ...listPackSpecs(section),
      ...listPaperSpecs(section, 'section', SECTION_PAPER_COUNTS[section.id]),
      ...listPaperSpecs(section, 'sprint', 4),
      ...listPaperSpecs(section, 'full', 3),
    ]),
  );
}

/** Creates full papers that share no question id with the practice bank. */
export function createHoldoutBank(
  rng: RandomGenerator,
  paperCount: number,
): Bank {
  return createBank(
    rng,
    SECTIONS.flatMap(section =>
      listPaperSpecs(section, 'full', paperCount, 101),
    ),
  );
}
