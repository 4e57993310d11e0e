import { createThemedStyles, spacing } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  plan: { gap: spacing.xs, borderWidth: 2, borderColor: colors.primary },
  planName: { flexGrow: 1 },
  links: { justifyContent: 'center', columnGap: spacing.lg },
}));
