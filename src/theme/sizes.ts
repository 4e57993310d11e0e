export const sizes = {
  touchTarget: 44,
  button: 48,
  largeButton: 56,
  header: 56,
  footer: 64,
  maxDialogWidth: 380,
  maxContentWidth: 640,
  /** From this window width, the stimulus sits beside the question. */
  twoColumnWidth: 700,
  maxTwoColumnWidth: 1100,
} as const;
