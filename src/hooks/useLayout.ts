import { useContext } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SystemFontScaleContext } from '../context/SystemFontScaleContext';
import { MAX_FIXED_FONT_SCALE, MAX_FONT_SCALE, sizes, spacing } from '../theme';

const PADDING_WIDTH = 2 * spacing.md;
const CARD_BORDER_WIDTH = 2;

export function useFontScale(): number {
  return Math.min(useContext(SystemFontScaleContext), MAX_FONT_SCALE);
}

/** Widths are computed, not measured, so that figures render in the first frame. */
export function useLayout() {
  const { width, height } = useSafeAreaFrame();
  const fontScale = useFontScale();
  const isTwoColumn = width >= sizes.twoColumnWidth;
  const paneWidth = isTwoColumn
    ? Math.min(width, sizes.maxTwoColumnWidth) / 2
    : width;
  const screenContentWidth =
    Math.min(width, sizes.maxContentWidth) - PADDING_WIDTH;
  return {
    isTwoColumn,
    screenHeight: height,
    fontScale,
    isTextLarge: fontScale > MAX_FIXED_FONT_SCALE,
    paneContentWidth: paneWidth - PADDING_WIDTH,
    screenContentWidth,
    cardContentWidth: screenContentWidth - PADDING_WIDTH - CARD_BORDER_WIDTH,
  };
}
