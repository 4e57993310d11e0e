import { createThemedStyles, radii, sizes, spacing } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    backgroundColor: colors.backdropTop,
  },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
  topBar: {
    justifyContent: 'space-between',
    minHeight: sizes.header,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  introduction: { paddingHorizontal: spacing.xs },
  actions: { padding: spacing.md },
  dots: { justifyContent: 'center' },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  currentDot: { width: 24, backgroundColor: colors.accent },
}));
