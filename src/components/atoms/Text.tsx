import { mapValues } from 'es-toolkit';
import { useContext } from 'react';
import {
  Text as NativeText,
  Platform,
  type StyleProp,
  StyleSheet,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { SystemFontScaleContext } from '../../context/SystemFontScaleContext';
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

function scaleTextStyle(style: StyleProp<TextStyle>, scale: number): TextStyle {
  const { fontSize, lineHeight, ...otherStyles } = StyleSheet.flatten(style);
  return {
    ...otherStyles,
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}

export function Text({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'text',
  isCentred,
  fill,
  style,
  maxFontSizeMultiplier,
  ...props
}: Props) {
  const colorStyles = useColorStyles();
  const systemScale = useContext(SystemFontScaleContext);
  const inheritedMaxScale = useContext(MaxFontScaleContext);
  const maxScale = maxFontSizeMultiplier ?? inheritedMaxScale;
  // Android applies `maxFontSizeMultiplier` to the font size, but not to the line height.
  const isScaledManually = Platform.OS === 'android' && systemScale > maxScale;
  const textStyle = [
    variantStyles[variant],
    colorStyles[color],
    isCentred && styles.centred,
    fill && styles.fill,
    style,
  ];
  return (
    <NativeText
      allowFontScaling={!isScaledManually}
      maxFontSizeMultiplier={maxScale}
      style={isScaledManually ? scaleTextStyle(textStyle, maxScale) : textStyle}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const useColorStyles = createThemedStyles(({ colors }) =>
  mapValues(colors, color => ({ color })),
);
const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  fill: { flex: 1 },
});
