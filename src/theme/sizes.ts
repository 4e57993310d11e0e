export const sizes = {
  touchTarget: 44,
  button: 48,
  largeButton: 56,
  header: 56,
  footer: 64,
  /** Up to this window height, keypads and large text take a compact form. */
  maxShortScreenHeight: 640,
  maxDialogWidth: 380,
  maxContentWidth: 640,
  /** From this window width, the stimulus sits beside the question. */
  twoColumnWidth: 700,
  maxTwoColumnWidth: 1100,
} as const;
