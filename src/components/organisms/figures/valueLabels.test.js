import fc from 'fast-check';
import { getValueLabelY } from './valueLabels';

// The y coordinate increases downwards.
const AXIS_Y = 200;
const LABEL_HEIGHT = 12;

/** Returns the label y of each series' middle point. */
function getMiddleLabelYs(...seriesYs) {
  return seriesYs.map((_, seriesIndex) =>
    getValueLabelY({
      seriesYs,
      seriesIndex,
      index: 1,
      relativeWidth: 1,
      axisY: AXIS_Y,
    }),
  );
}

const createFlatSeries = y => [y, y, y];

test('a single series is labelled above its point', () => {
  const [labelY] = getMiddleLabelYs(createFlatSeries(100));
  expect(labelY).toBeLessThan(100);
});

test('the lower of two points is labelled below', () => {
  const [labelY] = getMiddleLabelYs(
    createFlatSeries(110),
    createFlatSeries(100),
  );
  expect(labelY).toBeGreaterThan(110);
});

test('a label clears its own steep line', () => {
  const [labelY] = getMiddleLabelYs([40, 100, 100]);
  const lineYAtLabelEdge = 70;
  expect(labelY + LABEL_HEIGHT / 2).toBeLessThan(lineYAtLabelEdge);
});

test('a peak far below the other series is labelled above', () => {
  const [labelY] = getMiddleLabelYs([160, 120, 160], createFlatSeries(40));
  expect(labelY).toBeLessThan(120);
});

test('a point near the axis and far below the other series is labelled above', () => {
  const [labelY] = getMiddleLabelYs(
    createFlatSeries(195),
    createFlatSeries(40),
  );
  expect(labelY).toBeLessThan(195);
});

test('a point near both the axis and the other series is labelled below the axis', () => {
  const [labelY] = getMiddleLabelYs(
    createFlatSeries(190),
    createFlatSeries(180),
  );
  expect(labelY - LABEL_HEIGHT / 2).toBeGreaterThan(AXIS_Y);
});

test('the label of the higher point is always wholly above the other label', () => {
  const series = fc.array(fc.integer({ min: 40, max: AXIS_Y }), {
    minLength: 3,
    maxLength: 3,
  });
  fc.assert(
    fc.property(series, series, (firstYs, secondYs) => {
      const [firstY, secondY] = getMiddleLabelYs(firstYs, secondYs);
      const distance =
        firstYs[1] <= secondYs[1] ? secondY - firstY : firstY - secondY;
      expect(distance).toBeGreaterThanOrEqual(LABEL_HEIGHT);
    }),
    { seed: 1, numRuns: 500 },
  );
});
