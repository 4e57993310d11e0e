import { createThemedStyles, radii, spacing } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  rowSlot: { paddingBottom: spacing.sm },
  row: {
    paddingLeft: spacing.compact,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  swipeAction: {
    position: 'absolute',
    inset: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.destructive,
  },
}));
