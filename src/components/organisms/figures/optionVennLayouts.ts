import { mapKeys } from 'es-toolkit';
import { LETTERS } from './describeFigure';
import {
  formatRegionKeys,
  type Point,
  type VennLabels,
  type VennLayout,
} from './vennRegions';
import { createEllipsePath } from './vennShapes';

type Ellipse = Parameters<typeof createEllipsePath>;

/** Two options of this width fit side by side on a 320-point screen. */
const WIDTH = 120;

function createLayout(
  ellipses: Ellipse[],
  labelPoints: Record<string, Point>,
): VennLayout {
  const height = ellipses.length === 2 ? 88 : 116;
  return {
    width: WIDTH,
    height,
    paths: ellipses.map(ellipse => createEllipsePath(...ellipse)),
    labelPoints,
    outsidePoint: [WIDTH - 10, height - 8],
    fontSize: 12,
    maxLabelLength: 2,
  };
}

/** One layout for each relation between two or three sets, up to their order. */
// prettier-ignore
export const OPTION_VENN_LAYOUTS = [
  createLayout([[29, 40, 27], [91, 40, 27]], { A: [29, 40], B: [91, 40] }),
  createLayout([[40, 38, 36], [80, 38, 36]], { A: [24, 38], B: [96, 38], AB: [60, 38] }),
  createLayout([[60, 44, 42], [73, 44, 22]], { A: [35, 44], AB: [73, 44] }),

  // No set is inside another.
  createLayout([[29, 29, 27], [91, 29, 27], [60, 85, 27]], { A: [29, 29], B: [91, 29], C: [60, 85] }),
  createLayout([[42, 34, 32], [78, 34, 32], [60, 92, 22]], { A: [27, 34], B: [93, 34], C: [60, 92], AB: [60, 34] }),
  createLayout(
    [[29, 42, 27, 40], [60, 76, 46, 38], [91, 42, 27, 40]],
    { A: [28, 26], B: [60, 96], C: [92, 26], AB: [36, 60], BC: [84, 60] },
  ),
  createLayout(
    [[40, 40, 39], [80, 40, 39], [60, 75, 39]],
    { A: [22, 32], B: [98, 32], C: [60, 95], AB: [60, 24], AC: [35, 66], BC: [85, 66], ABC: [60, 51] },
  ),

  // One set is inside one other.
  createLayout([[78, 42, 40], [90, 42, 21], [26, 90, 24]], { A: [54, 42], C: [26, 90], AB: [90, 42] }),
  createLayout([[60, 42, 54, 40], [60, 27, 18], [60, 84, 32, 30]], { A: [24, 42], C: [60, 98], AB: [60, 27], AC: [60, 68] }),
  createLayout(
    [[56, 46, 54, 44], [70, 40, 29, 28], [66, 76, 36, 38]],
    { A: [22, 40], C: [68, 101], AB: [70, 26], AC: [56, 78], ABC: [68, 53] },
  ),

  // One set contains both others, or is inside both.
  createLayout([[60, 56, 56, 54], [36, 48, 20], [84, 48, 20]], { A: [60, 88], AB: [36, 48], AC: [84, 48] }),
  createLayout([[60, 56, 58, 54], [43, 52, 31], [77, 52, 31]], { A: [60, 95], AB: [29, 52], AC: [91, 52], ABC: [60, 52] }),
  createLayout([[60, 56, 54], [60, 66, 38], [60, 76, 22]], { A: [60, 16], AB: [60, 42], ABC: [60, 76] }),
  createLayout([[47, 54, 45, 50], [73, 54, 45, 50], [60, 66, 19]], { A: [15, 54], B: [105, 54], AB: [60, 30], ABC: [60, 66] }),
];

const PERMUTATIONS_BY_SET_COUNT: Record<number, string[]> = {
  2: ['AB', 'BA'],
  3: ['ABC', 'ACB', 'BAC', 'BCA', 'CAB', 'CBA'],
};

/** Gives the layout's first shape to the set that `permutation` names first, and so on. */
function permuteLayout(layout: VennLayout, permutation: string): VennLayout {
  const permuteKey = (key: string) =>
    [...key]
      .map(letter => permutation[LETTERS.indexOf(letter)])
      .sort()
      .join('');
  return {
    ...layout,
    paths: layout.paths.map(
      (_, index) => layout.paths[permutation.indexOf(LETTERS[index])],
    ),
    labelPoints: mapKeys(layout.labelPoints, (_, key) => permuteKey(key)),
  };
}

/** Returns the layout that has exactly the diagram's regions. The content check rejects a diagram without one. */
export function findOptionVennLayout(
  setCount: number,
  { regions }: VennLabels,
): VennLayout | undefined {
  const keys = formatRegionKeys(regions);
  const regionCount = Object.keys(regions).length;
  return OPTION_VENN_LAYOUTS.filter(
    ({ paths, labelPoints }) =>
      paths.length === setCount &&
      Object.keys(labelPoints).length === regionCount,
  )
    .flatMap(layout =>
      PERMUTATIONS_BY_SET_COUNT[setCount].map(permutation =>
        permuteLayout(layout, permutation),
      ),
    )
    .find(({ labelPoints }) => formatRegionKeys(labelPoints) === keys);
}
