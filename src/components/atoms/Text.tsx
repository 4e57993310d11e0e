import { useContext } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import {
  type ColorRole,
  createThemedStyles,
  type TextVariant,
  typography,
} from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentred?: boolean;
  /** Takes the free width of a row, and wraps within it. */
  fill?: boolean;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorRole>> = {
  body: 'textBody',
  caption: 'textMuted',
  captionBold: 'textMuted',
};

export function Text({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'text',
  isCentred,
  fill,
  style,
  ...props
}: Props) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={useContext(MaxFontScaleContext)}
      style={[
        variantStyles[variant],
        colorStyles[color],
        isCentred && styles.centred,
        fill && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries(colors).map(([role, color]) => [role, { color }]),
  ),
);
const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  fill: { flex: 1 },
});
