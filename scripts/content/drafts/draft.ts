import * as v from 'valibot';
import { QUESTION_TYPES_BY_SECTION } from '../../../src/content/questionTypes';

export const TRUE_FALSE_OPTIONS = ['True', 'False', "Can't tell"];
export const CHOICE_OPTION_COUNT = 4;

const text = v.pipe(v.string(), v.nonEmpty());

// `number`, `key` and `wordCount` are written by the draw.
const draftQuestionSchema = v.pipe(
  v.strictObject({
    type: v.picklist(QUESTION_TYPES_BY_SECTION.VR),
    stem: text,
    options: v.optional(v.pipe(v.array(text), v.length(CHOICE_OPTION_COUNT))),
    number: v.optional(v.number()),
    key: v.optional(v.number()),
  }),
  v.check(
    ({ type, options }) => (type === 'true-false') === (options === undefined),
    'options must be omitted for type "true-false", and given for every other type',
  ),
);

/** VR stems and options, written before their keys and passages. */
const draftSchema = v.strictObject({
  setId: v.pipe(v.string(), v.regex(/^(vr-[a-z0-9-]+|[a-z]+-\d+-vr)$/)),
  title: v.optional(text),
  passages: v.array(
    v.strictObject({
      topic: v.optional(text),
      number: v.optional(v.number()),
      wordCount: v.optional(v.number()),
      questions: v.pipe(v.array(draftQuestionSchema), v.nonEmpty()),
    }),
  ),
});

export type Draft = v.InferOutput<typeof draftSchema>;
export type DraftPassage = Draft['passages'][number];
export type DraftQuestion = DraftPassage['questions'][number];

export function parseDraft(input: unknown): Draft {
  const result = v.safeParse(draftSchema, input);
  if (!result.success) {
    throw new Error(`Invalid draft:\n${v.summarize(result.issues)}`);
  }
  return result.output;
}

export function getDraftOptions(question: DraftQuestion): string[] {
  return question.options ?? TRUE_FALSE_OPTIONS;
}
