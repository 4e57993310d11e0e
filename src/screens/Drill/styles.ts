import { RUSHING_THRESHOLD } from '../../modules/exam/grading';
import { createThemedStyles, radii, spacing, typography } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.page,
  },
  overTargetStrip: { backgroundColor: colors.warningFill },
  promptStrip: { backgroundColor: colors.warning },
  // The same for the prompt and the time, so that a prompt moves nothing under the user's finger.
  line: { lineHeight: typography.label.lineHeight },
  wideButton: { flex: 1.6 },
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
