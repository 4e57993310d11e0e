import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme';
import { Column, type FlexProps } from './Flex';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends FlexProps {
  title?: string;
  isDark?: boolean;
}

export function Card({
  title,
  isDark,
  gap = 'compact',
  style,
  children,
  ...props
}: Props) {
  return (
    <Column
      gap={gap}
      style={[styles.card, isDark && styles.dark, style]}
      {...props}
    >
      {title && (
        <Text
          role="heading"
          variant="cardTitle"
          color={isDark ? 'paleLime' : 'navy'}
        >
          {title}
        </Text>
      )}
      {children}
    </Column>
  );
}

export function TouchableCard({ style, ...props }: TouchableProps) {
  return (
    <Touchable style={[styles.card, styles.touchable, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
    ...shadows.card,
  },
  dark: { borderColor: colors.navy, backgroundColor: colors.navy },
  touchable: { gap: spacing.sm },
});
