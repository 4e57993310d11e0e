import type { TextStyle } from 'react-native';

// Each weight is its own family, named after its file, so that `fontWeight` is never needed.
export const fonts = {
  regular: 'BricolageGrotesque-Regular',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
};

export const typography = {
  hero: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  header: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  stem: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  passage: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionBold: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  digits: {
    fontFamily: fonts.bold,
    fontSize: 20,
    lineHeight: 24,
    fontVariant: ['tabular-nums'],
  },
  readout: {
    fontFamily: fonts.bold,
    fontSize: 32,
    lineHeight: 40,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Above this text scale, long words no longer fit a small screen. */
export const MAX_FONT_SCALE = 2;

/** The text scale limit in fixed bars, where larger text would push controls off a small screen. */
export const MAX_FIXED_FONT_SCALE = 1.3;
