import { memo } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Icon } from '../../config/icons';
import { radii, sizes, spacing, type Tone, tones, useTheme } from '../../theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  tone?: Tone;
  icon?: Icon;
  /** "inline" and "footer" buttons share the width of their row. */
  shape?: 'block' | 'large' | 'inline' | 'footer';
  isLoading?: boolean;
}

export const Button = memo(function ButtonView({
  label,
  tone = 'primary',
  icon: ButtonIcon,
  shape = 'block',
  isLoading,
  style,
  ...props
}: Props) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[shape],
        { backgroundColor: colors[background] },
        props.disabled && !isLoading && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {ButtonIcon && !isLoading && (
        <ButtonIcon size={18} color={colors[foreground]} />
      )}
      <Text
        variant={shape === 'large' ? 'cardTitle' : 'label'}
        color={foreground}
        isCentred
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
  block: { paddingHorizontal: spacing.compact },
  large: {
    minHeight: sizes.largeButton,
    paddingHorizontal: spacing.md,
    borderRadius: radii.xl,
  },
  inline: { flexGrow: 1, paddingHorizontal: spacing.compact },
  footer: {
    flex: 1,
    paddingHorizontal: spacing.xs,
    gap: spacing.xs,
    borderRadius: radii.xxl,
  },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
