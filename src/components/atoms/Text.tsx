import { useContext } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import {
  type ColorName,
  colors,
  type TextVariant,
  typography,
} from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentred?: boolean;
  /** Takes the free width of a row, and wraps within it. */
  fill?: boolean;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'body',
  caption: 'secondary',
  captionBold: 'secondary',
};

export function Text({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'ink',
  isCentred,
  fill,
  style,
  ...props
}: Props) {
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
const colorStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);
const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  fill: { flex: 1 },
});
