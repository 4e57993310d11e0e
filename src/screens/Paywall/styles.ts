import { createThemedStyles, spacing } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    paddingVertical: spacing.compact,
    borderWidth: 2,
  },
  selectedPlan: {
    borderColor: colors.selected,
    backgroundColor: colors.selectedFill,
  },
  disabledPlan: { opacity: 0.4 },
  price: { alignItems: 'flex-end' },
  action: { paddingVertical: spacing.sm },
  featureRow: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  cell: { alignItems: 'center' },
  links: { justifyContent: 'center', columnGap: spacing.lg },
}));
