import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';

export const styles = StyleSheet.create({
  sections: { paddingVertical: spacing.sm },
  page: { backgroundColor: colors.white },
  panel: {
    padding: spacing.compact,
    borderRadius: radii.lg,
    backgroundColor: colors.quietFill,
  },
});
