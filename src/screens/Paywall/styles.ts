import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';

export const styles = StyleSheet.create({
  plan: { gap: spacing.xs, borderWidth: 2, borderColor: colors.navy },
  planName: { flexGrow: 1 },
  links: { justifyContent: 'center', columnGap: spacing.lg },
});
