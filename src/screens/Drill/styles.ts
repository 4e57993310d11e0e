import { RUSHING_THRESHOLD } from '../../modules/exam/grading';
import { createThemedStyles, radii, spacing } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.page,
  },
  overTargetStrip: { backgroundColor: colors.warningFill },
  bar: { overflow: 'hidden', borderRadius: radii.xs },
  paceWindow: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: `${100 * RUSHING_THRESHOLD}%`,
    right: 0,
    borderRadius: radii.xs,
    borderWidth: 2,
    borderColor: colors.target,
  },
}));
