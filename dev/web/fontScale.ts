import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';
import { mapProps } from './mapProps';

/** iOS's largest accessibility text size, which exceeds every `maxFontSizeMultiplier` in the app. */
const LARGEST_FONT_SCALE = 3.571;
const DEFAULT_FONT_SIZE = 14;

function scaleText({ maxFontSizeMultiplier, style }: TextProps) {
  const scale = Math.min(LARGEST_FONT_SCALE, maxFontSizeMultiplier || Infinity);
  const { fontSize = DEFAULT_FONT_SIZE, lineHeight } = StyleSheet.flatten([
    style,
  ]);
  return {
    style: [
      style,
      {
        fontSize: fontSize * scale,
        lineHeight: lineHeight && lineHeight * scale,
      },
    ],
    // The screen inspection reads this as `data-font-scale`.
    dataSet: { fontScale: scale },
  };
}

/**
 * Imitates a phone's largest text size, which a browser lacks. Only a text's own
 * `maxFontSizeMultiplier` limits it. Call before the first render.
 */
export function emulateLargestText(): void {
  Dimensions.get('window').fontScale = LARGEST_FONT_SCALE;
  mapProps(Text, scaleText);
  mapProps(TextInput, scaleText);
}
