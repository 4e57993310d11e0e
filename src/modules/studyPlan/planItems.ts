import { sumBy } from 'es-toolkit';
import * as v from 'valibot';
import { questionTypeSchema, sectionIdSchema } from '../../content/schema';
import { countSchema } from '../../utils/schemas';
import { nextActionSchema } from '../reports/nextAction';
import { drillTargetSchema } from '../skills/skills';
import { TRAINER_IDS } from '../trainers/trainers';

/** The daily drill, and up to two more. */
export const MAX_ITEM_COUNT = 3;

const itemFields = {
  /** Includes extra time. */
  minutes: countSchema,
  /** Set if the item is on offer but outside the day's plan, to which it then adds no minutes. */
  optionalReason: v.nullable(
    v.picklist(['dayOff', 'noTime', 'savingQuestions', 'nothingDue']),
  ),
};

const mockRequestSchema = v.variant('kind', [
  v.object({ type: v.literal('mock'), kind: v.picklist(['sprint', 'full']) }),
  v.object({
    type: v.literal('mock'),
    kind: v.literal('section'),
    sectionId: sectionIdSchema,
  }),
]);

export const planItemSchema = v.variant('kind', [
  v.object({
    ...itemFields,
    kind: v.literal('dailyDrill'),
    /** True if the due mistakes stand in for it. */
    isReview: v.boolean(),
    /** True if its skill was lowest although its recent results were at the level of Ready. */
    hasStrongResults: v.boolean(),
  }),
  v.object({
    ...itemFields,
    kind: v.literal('paper'),
    request: mockRequestSchema,
    reason: v.picklist([
      'firstMock',
      'weakSection',
      'routine',
      'final',
      'repeat',
    ]),
  }),
  v.object({
    ...itemFields,
    kind: v.literal('nextAction'),
    action: v.unwrap(nextActionSchema),
    mockSequenceNumber: countSchema,
  }),
  v.object({
    ...itemFields,
    kind: v.literal('drill'),
    target: drillTargetSchema,
  }),
  v.object({
    ...itemFields,
    kind: v.literal('redo'),
    questionCount: countSchema,
  }),
  v.object({
    ...itemFields,
    kind: v.literal('trainer'),
    trainerId: v.picklist(TRAINER_IDS),
    roundCount: countSchema,
    slowType: v.nullable(questionTypeSchema),
    weakSectionId: v.nullable(sectionIdSchema),
  }),
  v.object({
    ...itemFields,
    kind: v.literal('testDayPlan'),
    isRead: v.boolean(),
  }),
]);

export type PlanItem = v.InferOutput<typeof planItemSchema>;
export type ItemOfKind<Kind extends PlanItem['kind']> = Extract<
  PlanItem,
  { kind: Kind }
>;

/** Unique within a day. */
export function getItemId(item: PlanItem): string {
  return item.kind === 'trainer' ? item.trainerId : item.kind;
}

export function isRequired(item: PlanItem): boolean {
  return item.optionalReason === null;
}

export function sumMinutes(items: readonly PlanItem[]): number {
  return sumBy(items.filter(isRequired), item => item.minutes);
}

export function findItem<Kind extends PlanItem['kind']>(
  items: readonly PlanItem[],
  kind: Kind,
) {
  return items.find((item): item is ItemOfKind<Kind> => item.kind === kind);
}
