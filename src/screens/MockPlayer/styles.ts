import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';

export const styles = StyleSheet.create({
  panel: { position: 'absolute', inset: 0, backgroundColor: colors.page },
  endButton: { maxWidth: 104, paddingHorizontal: spacing.sm },
  reviewHeader: { paddingVertical: spacing.compact },
  reviewList: {
    flex: 1,
    marginBottom: spacing.compact,
    overflow: 'hidden',
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  reviewRow: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.compact,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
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
  answered: { borderColor: colors.navy, backgroundColor: colors.navy },
  incomplete: { borderColor: colors.navy, backgroundColor: colors.white },
  unseen: { borderStyle: 'dashed', borderColor: colors.outline },
  currentCell: {
    outlineWidth: 3,
    outlineStyle: 'solid',
    outlineColor: colors.lime,
  },
  flagBadge: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.warningFill,
  },
});
