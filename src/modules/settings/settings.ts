import * as v from 'valibot';
import { countSchema } from '../../utils/schemas';
import { localDateSchema } from '../../utils/time';
import { timeMultiplierSchema } from '../exam/records';

/** The real test gives no cues, so a full mock starts without them. */
const DEFAULT_CHECKPOINT_CUES = { sprint: true, section: true, full: false };

export const DAILY_MINUTE_OPTIONS = [20, 30, 45, 60] as const;
/** Fits any sprint or section paper at standard time. */
const DEFAULT_DAILY_MINUTES = 45;
const DEFAULT_MOCK_WEEKDAYS = [6, 0];

/** 0 is Sunday. */
const weekdaysSchema = v.array(v.pipe(countSchema, v.maxValue(6)));

/** A field that an earlier release did not store is optional, with a default. */
export const settingsSchema = v.object({
  region: v.picklist(['UK', 'ANZ']),
  testDate: v.nullable(localDateSchema),
  timeMultiplier: timeMultiplierSchema,
  minutesPerDay: v.optional(
    v.picklist(DAILY_MINUTE_OPTIONS),
    DEFAULT_DAILY_MINUTES,
  ),
  restWeekdays: v.optional(weekdaysSchema, []),
  /** The weekdays with time for a full mock. */
  mockWeekdays: v.optional(weekdaysSchema, DEFAULT_MOCK_WEEKDAYS),
  reminderOn: v.boolean(),
  /** True once the user has turned the reminder on or off, or declined it. */
  hasChosenReminder: v.optional(v.boolean(), false),
  /** HH:mm, local time. */
  reminderTime: v.pipe(v.string(), v.isoTime()),
  appearance: v.optional(v.picklist(['system', 'light', 'dark']), 'system'),
  /** Whether the player shows checkpoint cues, for each kind of paper. */
  checkpointCues: v.optional(
    v.object({ sprint: v.boolean(), section: v.boolean(), full: v.boolean() }),
    DEFAULT_CHECKPOINT_CUES,
  ),
  onboarded: v.boolean(),
  freeSprintUsed: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type Region = Settings['region'];

export const DEFAULT_SETTINGS: Settings = {
  region: 'UK',
  testDate: null,
  timeMultiplier: 1,
  minutesPerDay: DEFAULT_DAILY_MINUTES,
  restWeekdays: [],
  mockWeekdays: DEFAULT_MOCK_WEEKDAYS,
  reminderOn: false,
  hasChosenReminder: false,
  reminderTime: '18:00',
  appearance: 'system',
  checkpointCues: DEFAULT_CHECKPOINT_CUES,
  onboarded: false,
  freeSprintUsed: false,
};
