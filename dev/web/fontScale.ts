import { Dimensions } from 'react-native';
import { MAX_FIXED_FONT_SCALE } from '../../src/theme';

/** The containers whose text has a `maxFontSizeMultiplier`, which a browser ignores. */
const CAPPED_TEST_IDS = [
  'header',
  'footer',
  'fixed-banner',
  'calculator',
  'target-time',
  'review-header',
  'calendar',
];

/** Imitates the phone's text size setting, which a browser lacks. Call before the first render. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;

  const rules = Array.from(document.styleSheets).flatMap(sheet =>
    Array.from(sheet.cssRules),
  );
  for (const { style } of rules.filter(rule => rule instanceof CSSStyleRule)) {
    for (const property of ['font-size', 'line-height']) {
      const value = style.getPropertyValue(property);
      if (value.endsWith('px')) {
        style.setProperty(property, `calc(${value} * var(--font-scale, 1))`);
      }
    }
  }

  const cappedSelector = CAPPED_TEST_IDS.map(
    testId => `[data-testid="${testId}"]`,
  ).join();
  const textContent = `body { --font-scale: ${fontScale} } ${cappedSelector} { --font-scale: ${Math.min(fontScale, MAX_FIXED_FONT_SCALE)} }`;
  document.head.append(
    Object.assign(document.createElement('style'), { textContent }),
  );
}
