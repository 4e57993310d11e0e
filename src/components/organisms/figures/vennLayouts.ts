export const VENN_WIDTH = 280;

type Point = [x: number, y: number];

interface VennLayout {
  height: number;
  /** One SVG path per set. */
  paths: string[];
  /** The same shapes at the size of a legend swatch. */
  swatchPaths?: string[];
  labelPoints: Record<string, Point>;
  outsidePoint: Point;
}

function createCirclePath(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y} a${radius} ${radius} 0 1 0 ${2 * radius} 0 a${radius} ${radius} 0 1 0 ${-2 * radius} 0 Z`;
}

/** Keyed by the number of sets. */
export const VENN_LAYOUTS: Record<number, VennLayout> = {
  2: {
    height: 146,
    paths: [createCirclePath(100, 72, 68), createCirclePath(180, 72, 68)],
    labelPoints: { A: [72, 72], AB: [140, 72], B: [208, 72] },
    outsidePoint: [256, 132],
  },
  3: {
    height: 206,
    paths: [
      createCirclePath(106, 72, 68),
      createCirclePath(174, 72, 68),
      createCirclePath(140, 134, 68),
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
    height: 224,
    paths: [
      'M78 4 H174 V176 H78 Z',
      'M152 16 H246 a26 26 0 0 1 26 26 V174 a26 26 0 0 1 -26 26 H152 a26 26 0 0 1 -26 -26 V42 a26 26 0 0 1 26 -26 Z',
      'M21 56 H216 L230 96 L216 136 H21 L7 96 Z',
      'M36 96 H246 L260 218 H22 Z',
    ],
    swatchPaths: [
      'M6 2 H18 V18 H6 Z',
      'M6 8 a6 6 0 0 1 12 0 V12 a6 6 0 0 1 -12 0 Z',
      'M6 4 H18 L23 10 L18 16 H6 L1 10 Z',
      'M6 4 H18 L22 16 H2 Z',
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
