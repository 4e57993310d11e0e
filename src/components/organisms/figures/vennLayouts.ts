export const VENN_WIDTH = 280;

type Point = [x: number, y: number];

interface VennLayout {
  height: number;
  /** One SVG path per set, and the same shape at the size of a legend swatch. */
  shapes: { path: string; swatchPath: string }[];
  labelPoints: Record<string, Point>;
  outsidePoint: Point;
}

function createCirclePath(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y} a${radius} ${radius} 0 1 0 ${2 * radius} 0 a${radius} ${radius} 0 1 0 ${-2 * radius} 0 Z`;
}

function createCircle(x: number, y: number, radius: number) {
  return {
    path: createCirclePath(x, y, radius),
    swatchPath: createCirclePath(12, 10, 8),
  };
}

/** Keyed by the number of sets. */
export const VENN_LAYOUTS: Record<number, VennLayout> = {
  2: {
    height: 160,
    shapes: [createCircle(105, 80, 68), createCircle(175, 80, 68)],
    labelPoints: { A: [72, 80], AB: [140, 80], B: [208, 80] },
    outsidePoint: [256, 142],
  },
  3: {
    height: 220,
    shapes: [
      createCircle(106, 78, 68),
      createCircle(174, 78, 68),
      createCircle(140, 140, 68),
    ],
    labelPoints: {
      A: [76, 62],
      B: [204, 62],
      C: [140, 174],
      AB: [140, 52],
      AC: [98, 124],
      BC: [182, 124],
      ABC: [140, 100],
    },
    outsidePoint: [252, 198],
  },
  // Circles cannot form all 15 regions of four sets. Two upright shapes cross two horizontal ones.
  4: {
    height: 236,
    shapes: [
      { path: 'M84 12 H198 V214 H84 Z', swatchPath: 'M6 2 H18 V18 H6 Z' },
      {
        path: 'M168 22 H226 a26 26 0 0 1 26 26 V200 a26 26 0 0 1 -26 26 H168 a26 26 0 0 1 -26 -26 V48 a26 26 0 0 1 26 -26 Z',
        swatchPath: 'M6 8 a6 6 0 0 1 12 0 V12 a6 6 0 0 1 -12 0 Z',
      },
      {
        path: 'M22 70 H260 L275 113 L260 156 H22 L7 113 Z',
        swatchPath: 'M6 4 H18 L23 10 L18 16 H6 L1 10 Z',
      },
      {
        path: 'M34 113 H262 L272 200 H22 Z',
        swatchPath: 'M6 4 H18 L22 16 H2 Z',
      },
    ],
    // prettier-ignore
    labelPoints: {
                     A: [113, 48],    AB: [170, 48],    B: [225, 48],
      C: [56, 92],   AC: [113, 92],   ABC: [170, 92],   BC: [225, 92],
      CD: [58, 135], ACD: [113, 135], ABCD: [170, 135], BCD: [225, 135],
      D: [56, 178],  AD: [113, 178],  ABD: [170, 178],  BD: [225, 178],
    },
    outsidePoint: [40, 34],
  },
};
