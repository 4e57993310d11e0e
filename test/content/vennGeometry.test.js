import { range } from 'es-toolkit';
import sharp from 'sharp';
import { MIXED_VENN_LAYOUTS } from '../../src/components/organisms/figures/mixedVennLayouts';
import {
  findOptionVennLayout,
  OPTION_VENN_LAYOUTS,
} from '../../src/components/organisms/figures/optionVennLayouts';
import { estimateMaxWidth } from '../../src/components/organisms/figures/textWidth';
import { VENN_LAYOUTS } from '../../src/components/organisms/figures/vennLayouts';

const OUTLINE = 'outline';
const OUTLINE_WIDTH = 2;
/** Rasterising an acute corner can isolate a few pixels. */
const MAX_ARTEFACT_PIXELS = 3;

/** Returns whether `path` covers each pixel, row by row. */
async function rasterisePath({ width, height }, path, attributes = '') {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><path d="${path}" ${attributes}/></svg>`;
  const alphas = await sharp(Buffer.from(svg))
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  return Array.from(alphas, alpha => alpha > 127);
}

/** Returns each pixel's region key, or `OUTLINE`. The key is empty outside every shape. */
async function rasteriseRegions(layout) {
  const fills = await Promise.all(
    layout.paths.map(path => rasterisePath(layout, path)),
  );
  const outlines = await rasterisePath(
    layout,
    layout.paths.join(' '),
    `fill="none" stroke="black" stroke-width="${OUTLINE_WIDTH}"`,
  );
  return outlines.map((isOutline, pixelIndex) =>
    isOutline
      ? OUTLINE
      : fills
          .map((fill, setIndex) => (fill[pixelIndex] ? 'ABCDEF'[setIndex] : ''))
          .join(''),
  );
}

/** Returns the key of each connected area inside the shapes, in alphabetical order. */
async function listConnectedRegions(layout) {
  const pixels = await rasteriseRegions(layout);
  const keys = [];
  pixels.forEach((key, startIndex) => {
    if (key === OUTLINE || key === '') {
      return;
    }
    const stack = [startIndex];
    let pixelCount = 0;
    while (stack.length > 0) {
      const index = stack.pop();
      if (pixels[index] === key) {
        pixels[index] = '';
        pixelCount++;
        stack.push(
          index - 1,
          index + 1,
          index - layout.width,
          index + layout.width,
        );
      }
    }
    if (pixelCount > MAX_ARTEFACT_PIXELS) {
      keys.push(key);
    }
  });
  return keys.sort();
}

/** Returns the keys whose two-digit label touches an outline or another region. */
async function listMisplacedLabels(layout) {
  const { width, fontSize, labelPoints, outsidePoint } = layout;
  const pixels = await rasteriseRegions(layout);
  const halfWidth = Math.round(estimateMaxWidth(['88'], fontSize) / 2);
  return Object.entries({ ...labelPoints, '': outsidePoint })
    .filter(([key, [x, y]]) =>
      range(y - fontSize / 2, y + fontSize / 2).some(row =>
        range(x - halfWidth, x + halfWidth).some(
          column => pixels[row * width + column] !== key,
        ),
      ),
    )
    .map(([key]) => key);
}

describe.each([
  ...Object.entries(VENN_LAYOUTS).map(([setCount, layout]) => [
    `of ${setCount} sets`,
    layout,
  ]),
  ...Object.entries(MIXED_VENN_LAYOUTS),
  ...OPTION_VENN_LAYOUTS.map(layout => [
    `of an option with ${Object.keys(layout.labelPoints)}`,
    layout,
  ]),
])('the layout %s', (_, layout) => {
  test('has each label in exactly the shapes of its key, clear of every outline', async () => {
    expect(await listMisplacedLabels(layout)).toEqual([]);
  });

  test('forms each of its regions once, and no other', async () => {
    expect(await listConnectedRegions(layout)).toEqual(
      Object.keys(layout.labelPoints).sort(),
    );
  });
});

describe('the geometry tests detect', () => {
  test('a label on an outline', async () => {
    expect(
      await listMisplacedLabels({
        ...VENN_LAYOUTS[2],
        labelPoints: { A: [104, 72] },
      }),
    ).toEqual(['A']);
  });

  test('regions that are split in two', async () => {
    const paths = ['M10 50 H200 V90 H10 Z', 'M80 10 H120 V130 H80 Z'];
    expect(await listConnectedRegions({ ...VENN_LAYOUTS[2], paths })).toEqual([
      'A',
      'A',
      'AB',
      'B',
      'B',
    ]);
  });
});

test.each([
  [2, 'B AB'],
  [3, 'B BC ABC'],
  [3, 'C AC ABC'],
  [3, 'A B C AC BC'],
  [3, 'A B AB BC'],
])(
  'findOptionVennLayout arranges %d sets to form the regions %s',
  async (setCount, keys) => {
    const regions = Object.fromEntries(keys.split(' ').map(key => [key, '']));
    const layout = findOptionVennLayout(setCount, { regions });
    expect(await listConnectedRegions(layout)).toEqual(keys.split(' ').sort());
    expect(await listMisplacedLabels(layout)).toEqual([]);
  },
);
