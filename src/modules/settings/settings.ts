import * as v from 'valibot';
import { localDateSchema } from '../../utils/time';
import { timeMultiplierSchema } from '../exam/records';

/** The real test gives no cues, so a full mock starts without them. */
const DEFAULT_CHECKPOINT_CUES = { sprint: true, section: true, full: false };

/** A field that an earlier release did not store is optional, with a default. */
export const settingsSchema = v.object({
  region: v.picklist(['UK', 'ANZ']),
  testDate: v.nullable(localDateSchema),
  timeMultiplier: timeMultiplierSchema,
  reminderOn: v.boolean(),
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
  reminderOn: false,
  reminderTime: '18:00',
  appearance: 'system',
  checkpointCues: DEFAULT_CHECKPOINT_CUES,
  onboarded: false,
  freeSprintUsed: false,
};
