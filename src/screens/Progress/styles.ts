import { createThemedStyles, radii, spacing } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  rowSlot: { paddingBottom: spacing.sm },
  row: {
    paddingHorizontal: spacing.compact,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  editingRow: { paddingRight: spacing.xs },
  swipeAction: {
    justifyContent: 'center',
    // The margin keeps the colour from showing at the closed row's rounded corners.
    margin: 1,
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.lg,
    backgroundColor: colors.destructive,
  },
}));
