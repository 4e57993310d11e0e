import { StyleSheet } from 'react-native';
import { colors, fonts, radii, sizes, spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.compact,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    color: colors.ink,
    fontFamily: fonts.semiBold,
    fontSize: typography.stem.fontSize,
  },
  switchTrack: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  switchTrackOn: { alignItems: 'flex-end', backgroundColor: colors.lime },
  switchThumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
  switchThumbOn: { backgroundColor: colors.navy },
});
