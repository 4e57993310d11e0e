import { createThemedStyles, radii, spacing } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  sections: { paddingVertical: spacing.sm },
  page: { backgroundColor: colors.surface },
  panel: {
    padding: spacing.compact,
    borderRadius: radii.lg,
    backgroundColor: colors.quietFill,
  },
}));
