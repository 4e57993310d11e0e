import { estimateMaxWidth } from './textWidth';

// The sums of the glyph advances in BricolageGrotesque-Bold.ttf, at a font size of 1,000.
describe.each([
  ['600', 1987],
  ['£280', 2642],
  ['Wood', 2843],
  ['Nothing', 3921],
])('estimateMaxWidth of "%s"', (text, actualWidth) => {
  test('is at least its actual width', () => {
    expect(estimateMaxWidth([text], 1000)).toBeGreaterThanOrEqual(actualWidth);
  });

  test('is less than 10% above its actual width', () => {
    expect(estimateMaxWidth([text], 1000)).toBeLessThan(1.1 * actualWidth);
  });
});

test('estimateMaxWidth measures the widest text, not the longest', () => {
  expect(estimateMaxWidth(['ill', 'WM'], 12)).toBe(
    estimateMaxWidth(['WM'], 12),
  );
});
