/** By default FlashList fills its first screen two rows at a time, with a layout pass for each batch. */
export const LIST_OVERRIDE_PROPS = { initialDrawBatchSize: 14 };
