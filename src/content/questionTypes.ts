/** Each section's question types. A type belongs to one section. */
export const QUESTION_TYPES_BY_SECTION = {
  VR: ['true-false', 'detail', 'inference', 'author', 'except'],
  DM: [
    'syllogism',
    'interpreting',
    'puzzle',
    'argument',
    'venn',
    'probability',
  ],
  QR: ['percentage', 'ratio', 'rate', 'tariff', 'units', 'geometry', 'average'],
  SJ: ['appropriateness', 'importance', 'most-least'],
} as const;

export const QUESTION_TYPES = Object.values(QUESTION_TYPES_BY_SECTION).flat();

export type QuestionType = (typeof QUESTION_TYPES)[number];

const SECTION_ID_BY_TYPE = Object.fromEntries(
  Object.entries(QUESTION_TYPES_BY_SECTION).flatMap(([sectionId, types]) =>
    types.map(type => [type, sectionId]),
  ),
) as Record<QuestionType, keyof typeof QUESTION_TYPES_BY_SECTION>;

export function getTypeSectionId(questionType: QuestionType) {
  return SECTION_ID_BY_TYPE[questionType];
}
