import * as v from 'valibot';

const sessionFormatSchema = v.variant('type', [
  v.object({ type: v.picklist(['sprint', 'full', 'section']) }),
  v.object({
    type: v.literal('drill'),
    drillMode: v.picklist([
      'pack',
      'type',
      'review',
      'pace',
      'triage',
      'guess',
      'stamina',
    ]),
  }),
]);

export type SessionFormat = v.InferOutput<typeof sessionFormatSchema>;
export type DrillMode = Extract<SessionFormat, { type: 'drill' }>['drillMode'];
export type SessionKind = Exclude<SessionFormat['type'], 'drill'> | DrillMode;

export interface SessionRules {
  /**
   * "mock": the user moves freely, and a closed section has a closing review and counts as seen.
   * "drill": the questions come in order, and deferred ones return once.
   */
  player: 'mock' | 'drill';
  /** A deadline also runs while the user is away, and closes the section. A budget does neither. */
  clock: 'deadline' | 'budget';
  hasInstructions: boolean;
  /** Whether an answer in the final 10% of the clock counts as a guess and a time loss. */
  hasFinalWindow: boolean;
  /** What a question's target time sets off, beyond its bar. */
  targetCue: 'none' | 'paceWindow' | 'prompt' | 'hideStimulus';
  /** Whether flagging a drill question also guesses its blank slots. */
  isFlagAGuess: boolean;
  canParkSet: boolean;
  /** "guessOnly" includes repeats, and counts every flagged answer and every blank as a guess. */
  measures: 'allSkills' | 'allButFatigue' | 'guessOnly';
  /** Whether completing it meets readiness's need for a mock. */
  isReadinessMock: boolean;
  /** Its part in the fade verdict: the user's usual accuracy, or the sample compared with that. */
  fadeRole: 'baseline' | 'sample' | 'none';
}

const MOCK_RULES: SessionRules = {
  player: 'mock',
  clock: 'deadline',
  hasInstructions: true,
  hasFinalWindow: true,
  targetCue: 'none',
  isFlagAGuess: false,
  canParkSet: false,
  measures: 'allSkills',
  isReadinessMock: true,
  fadeRole: 'sample',
};

const DRILL_RULES: SessionRules = {
  player: 'drill',
  clock: 'budget',
  hasInstructions: false,
  hasFinalWindow: false,
  targetCue: 'none',
  isFlagAGuess: false,
  canParkSet: false,
  measures: 'allButFatigue',
  isReadinessMock: false,
  fadeRole: 'baseline',
};

export const SESSION_RULES: Record<SessionKind, SessionRules> = {
  full: MOCK_RULES,
  sprint: { ...MOCK_RULES, hasInstructions: false, fadeRole: 'baseline' },
  section: {
    ...MOCK_RULES,
    measures: 'allButFatigue',
    isReadinessMock: false,
    fadeRole: 'none',
  },
  pack: DRILL_RULES,
  type: DRILL_RULES,
  /** No longer started. Stored histories still hold it. */
  review: DRILL_RULES,
  pace: { ...DRILL_RULES, targetCue: 'paceWindow' },
  triage: {
    ...DRILL_RULES,
    clock: 'deadline',
    targetCue: 'prompt',
    isFlagAGuess: true,
    canParkSet: true,
  },
  guess: {
    ...DRILL_RULES,
    clock: 'deadline',
    hasFinalWindow: true,
    targetCue: 'hideStimulus',
    isFlagAGuess: true,
    measures: 'guessOnly',
    fadeRole: 'none',
  },
  stamina: { ...DRILL_RULES, clock: 'deadline', measures: 'allSkills' },
};

export function getSessionKind(format: SessionFormat): SessionKind {
  return format.type === 'drill' ? format.drillMode : format.type;
}

export function getRules(format: SessionFormat): SessionRules {
  return SESSION_RULES[getSessionKind(format)];
}

/** True if a question that the user has seen before still gives evidence. */
export function areRepeatsCounted({ measures }: SessionRules): boolean {
  return measures === 'guessOnly';
}

/** Returns the fields of the format alone, from any record that includes them. */
export function getSessionFormat(format: SessionFormat): SessionFormat {
  return format.type === 'drill'
    ? { type: 'drill', drillMode: format.drillMode }
    : { type: format.type };
}

/** Creates the schema of a record that has `entries` and the fields of a session format. */
export function extendFormatSchema<Entries extends v.ObjectEntries>(
  entries: Entries,
) {
  return v.intersect([sessionFormatSchema, v.object(entries)]);
}
