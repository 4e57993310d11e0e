import * as v from 'valibot';
import { QUESTION_TYPES } from './questionTypes';

// String and array limits are the largest that the figure components render
// without clipping at a width of 320 points.

const text = v.pipe(v.string(), v.nonEmpty());
const limitText = (maxLength: number) => v.pipe(text, v.maxLength(maxLength));
const limitArray = <Item extends v.GenericSchema>(
  item: Item,
  minLength: number,
  maxLength: number,
) => v.pipe(v.array(item), v.minLength(minLength), v.maxLength(maxLength));

export const MIN_TARGET_SECONDS = 10;

export const sectionIdSchema = v.picklist(['VR', 'DM', 'QR', 'SJ']);
export const questionTypeSchema = v.picklist(QUESTION_TYPES);

const seriesSchema = v.strictObject({
  name: limitText(28),
  values: v.array(v.pipe(v.number(), v.minValue(0), v.maxValue(99999))),
});

/**
 * A Venn diagram's labels, which may be empty. `regions` is keyed by set membership: "A" is the
 * first set only, and "AC" the first and third only.
 */
const vennLabelFields = {
  regions: v.record(
    v.pipe(text, v.regex(/^A?B?C?D?E?F?$/)),
    v.pipe(v.string(), v.maxLength(3)),
  ),
  outside: v.optional(limitText(3)),
};

export const blockSchema = v.variant('type', [
  v.strictObject({ type: v.literal('paragraph'), text }),
  v.strictObject({ type: v.literal('list'), items: limitArray(text, 2, 10) }),
  v.strictObject({
    type: v.literal('table'),
    title: text,
    columns: limitArray(text, 2, 6),
    rows: limitArray(v.array(text), 1, 9),
  }),
  v.strictObject({
    type: v.literal('bar'),
    title: text,
    categoryLabel: limitText(28),
    valueLabel: limitText(36),
    categories: limitArray(limitText(24), 2, 7),
    series: limitArray(seriesSchema, 1, 3),
  }),
  v.strictObject({
    type: v.literal('line'),
    title: text,
    categoryLabel: limitText(28),
    valueLabel: limitText(36),
    categories: limitArray(limitText(5), 3, 6),
    series: limitArray(seriesSchema, 1, 2),
  }),
  v.strictObject({
    type: v.literal('pie'),
    title: text,
    unit: v.optional(v.picklist(['%', '°'])),
    slices: limitArray(
      v.strictObject({
        label: limitText(24),
        value: v.pipe(v.number(), v.gtValue(0)),
      }),
      2,
      6,
    ),
  }),
  v.strictObject({
    type: v.literal('venn'),
    title: text,
    /** A mixed-shape layout. Without one, two to four sets overlap in every combination. */
    layout: v.optional(
      v.picklist([
        'three-chain',
        'three-cluster',
        'four-nested',
        'four-cluster',
        'five-nested',
        'five-hub',
        'five-cluster',
        'six-chain',
        'six-cluster',
      ]),
    ),
    sets: limitArray(limitText(28), 2, 6),
    ...vennLabelFields,
  }),
]);

export const stimulusSchema = v.strictObject({
  id: text,
  blocks: limitArray(blockSchema, 1, 8),
});

const questionFields = {
  id: text,
  stimulusId: text,
  type: questionTypeSchema,
  stem: text,
  targetSeconds: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(MIN_TARGET_SECONDS),
  ),
  explanation: text,
  /** VR only: the deciding words, verbatim from the passage. */
  quotes: v.optional(limitArray(text, 1, 8)),
};

export const questionSchema = v.variant('kind', [
  v.strictObject({
    ...questionFields,
    kind: v.literal('single'),
    options: limitArray(text, 3, 5),
    /** One Venn diagram of `sets` per option. Its region keys determine how the sets are arranged. */
    optionFigures: v.optional(
      v.strictObject({
        sets: limitArray(limitText(28), 2, 3),
        diagrams: limitArray(v.strictObject(vennLabelFields), 4, 4),
      }),
    ),
    /** The option index. */
    correct: limitArray(v.picklist([0, 1, 2, 3, 4]), 1, 1),
  }),
  v.strictObject({
    ...questionFields,
    kind: v.literal('yesno'),
    options: limitArray(text, 5, 5),
    /** One value per statement: 1 is Yes, 0 is No. */
    correct: limitArray(v.picklist([0, 1]), 5, 5),
    /** The reason for each statement's key, in order. Only a retired question may lack it. */
    verdicts: v.optional(limitArray(text, 5, 5)),
  }),
  v.strictObject({
    ...questionFields,
    kind: v.literal('rating'),
    options: limitArray(text, 4, 4),
    /** The text of the keyed option. */
    correct: text,
  }),
  v.strictObject({
    ...questionFields,
    kind: v.literal('multi'),
    options: limitArray(text, 3, 3),
    /** The indexes of the most and the least appropriate action. */
    correct: limitArray(v.picklist([0, 1, 2]), 2, 2),
  }),
]);

/** One file of the bank: a pack, one section of a paper, or the questions retired from either. */
export const questionSetSchema = v.strictObject({
  id: text,
  sectionId: sectionIdSchema,
  /** Packs only. */
  title: v.optional(limitText(36)),
  stimuli: v.array(stimulusSchema),
  questions: v.array(questionSchema),
});
