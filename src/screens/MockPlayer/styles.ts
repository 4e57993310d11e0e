import { createThemedStyles, radii, spacing } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  // Above the divider of the question's panes.
  panel: {
    position: 'absolute',
    inset: 0,
    zIndex: 2,
    backgroundColor: colors.page,
  },
  panelHeader: { paddingVertical: spacing.compact },
  reviewList: {
    flex: 1,
    marginBottom: spacing.compact,
    overflow: 'hidden',
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  reviewRow: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.compact,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  cell: {
    minWidth: 50,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1.5,
  },
  legendCell: { minWidth: 20, minHeight: 20, borderRadius: radii.chip },
  answered: { borderColor: colors.primary, backgroundColor: colors.primary },
  incomplete: { borderColor: colors.selected, backgroundColor: colors.surface },
  unseen: { borderStyle: 'dashed', borderColor: colors.outline },
  withdrawn: {
    borderColor: colors.quietFill,
    backgroundColor: colors.quietFill,
  },
  currentCell: {
    outlineWidth: 2,
    outlineOffset: 2,
    outlineStyle: 'solid',
    outlineColor: colors.selected,
  },
  flagBadge: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.warningFill,
  },
}));
