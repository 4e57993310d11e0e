/**
 * Raise this after any change to the rules or the shape of a derived record. The next launch then
 * replays every stored session.
 */
export const SCORING_VERSION = 7;
