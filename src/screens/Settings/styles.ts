import {
  createThemedStyles,
  fonts,
  radii,
  sizes,
  spacing,
  typography,
} from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.compact,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    color: colors.text,
    fontFamily: fonts.semiBold,
    fontSize: typography.stem.fontSize,
  },
  wheels: { justifyContent: 'center' },
}));
