import type { BlockOfType } from '../../../content/types';
import { MIXED_VENN_LAYOUTS, STIMULUS_VENN_SIZES } from './mixedVennLayouts';
import type { VennLayout } from './vennRegions';
import { createEllipsePath } from './vennShapes';

const SIZES = { ...STIMULUS_VENN_SIZES, maxLabelLength: 3 };

/** Layouts with a region for every combination of sets, keyed by the number of sets. */
export const VENN_LAYOUTS: Record<number, VennLayout> = {
  2: {
    ...SIZES,
    height: 146,
    paths: [createEllipsePath(100, 72, 68), createEllipsePath(180, 72, 68)],
    labelPoints: { A: [72, 72], AB: [140, 72], B: [208, 72] },
    outsidePoint: [256, 132],
  },
  3: {
    ...SIZES,
    height: 206,
    paths: [
      createEllipsePath(106, 72, 68),
      createEllipsePath(174, 72, 68),
      createEllipsePath(140, 134, 68),
    ],
    labelPoints: {
      A: [76, 56],
      B: [204, 56],
      C: [140, 168],
      AB: [140, 44],
      AC: [97, 120],
      BC: [183, 120],
      ABC: [140, 94],
    },
    outsidePoint: [248, 180],
  },
  // Circles cannot form all 15 regions of four sets. Two upright shapes cross two horizontal ones.
  // A ends inside D, and C inside B, so that no region is split into a second, unlabelled part.
  4: {
    ...SIZES,
    height: 224,
    paths: [
      'M78 4 H174 V176 H78 Z',
      'M152 16 H246 a26 26 0 0 1 26 26 V174 a26 26 0 0 1 -26 26 H152 a26 26 0 0 1 -26 -26 V42 a26 26 0 0 1 26 -26 Z',
      'M21 56 H216 L230 96 L216 136 H21 L7 96 Z',
      'M36 96 H246 L260 218 H22 Z',
    ],
    legendShapes: [
      { name: 'rectangle', swatchPath: 'M6 2 H18 V18 H6 Z' },
      {
        name: 'rounded rectangle',
        swatchPath: 'M6 8 a6 6 0 0 1 12 0 V12 a6 6 0 0 1 -12 0 Z',
      },
      { name: 'hexagon', swatchPath: 'M6 4 H18 L23 10 L18 16 H6 L1 10 Z' },
      { name: 'trapezium', swatchPath: 'M6 4 H18 L22 16 H2 Z' },
    ],
    // prettier-ignore
    labelPoints: {
                     A: [102, 38],    AB: [150, 38],    B: [222, 38],
      C: [50, 76],   AC: [102, 76],   ABC: [150, 76],   BC: [198, 76],
      CD: [56, 116], ACD: [102, 116], ABCD: [150, 116], BCD: [198, 116],
      D: [53, 176],  AD: [102, 156],  ABD: [150, 156],  BD: [212, 168],
    },
    outsidePoint: [38, 24],
  },
};

/** Returns undefined for five or six sets without a named layout, which the content check rejects. */
export function findVennLayout({
  layout,
  sets,
}: BlockOfType<'venn'>): VennLayout | undefined {
  return layout ? MIXED_VENN_LAYOUTS[layout] : VENN_LAYOUTS[sets.length];
}
