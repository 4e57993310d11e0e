import type { BlockOfType } from '../../../content/types';
import type { VennLayout } from './vennRegions';
import {
  type Box,
  createShapePath,
  createSwatchPath,
  type ShapeName,
} from './vennShapes';

export type MixedVennLayoutName = NonNullable<BlockOfType<'venn'>['layout']>;

/** A stimulus's diagram fits a 320-point screen. */
export const STIMULUS_VENN_SIZES = { width: 280, fontSize: 16 };

interface LayoutSpec extends Pick<
  VennLayout,
  'height' | 'labelPoints' | 'outsidePoint'
> {
  shapes: [ShapeName, Box][];
}

function createLayout({ shapes, ...fields }: LayoutSpec): VennLayout {
  return {
    ...STIMULUS_VENN_SIZES,
    ...fields,
    maxLabelLength: 2,
    hasSolidOutlines: true,
    paths: shapes.map(([name, box]) => createShapePath(name, box)),
    legendShapes: shapes.map(([name, box]) => ({
      name,
      swatchPath: createSwatchPath(name, box),
    })),
  };
}

/** Layouts of different shapes. `labelPoints` lists every region that the shapes form. */
// prettier-ignore
export const MIXED_VENN_LAYOUTS: Record<MixedVennLayoutName, VennLayout> = {
  'three-chain': createLayout({
    height: 140,
    shapes: [
      ['pentagon', [14, 21, 110, 105]],
      ['oval', [64, 14, 151, 97]],
      ['diamond', [151, 3, 123, 120]],
    ],
    labelPoints: {
      A: [54, 104], B: [138, 38], C: [237, 63], AB: [95, 71], BC: [189, 63],
    },
    outsidePoint: [260, 121],
  }),
  'three-cluster': createLayout({
    height: 200,
    shapes: [
      ['triangle', [16, 5, 203, 174]],
      ['circle', [104, 7, 154, 154]],
      ['rectangle', [86, 98, 189, 97]],
    ],
    labelPoints: {
      A: [62, 155], B: [200, 58], C: [247, 169], AB: [129, 76], AC: [109, 157],
      BC: [215, 120], ABC: [153, 123],
    },
    outsidePoint: [33, 32],
  }),
  'four-nested': createLayout({
    height: 210,
    shapes: [
      ['circle', [5, 26, 165, 165]],
      ['diamond', [27, 76, 117, 98]],
      ['rectangle', [98, 54, 134, 88]],
      ['hexagon', [186, 87, 89, 77]],
    ],
    labelPoints: {
      A: [55, 65], C: [187, 74], D: [250, 125], AB: [72, 125], AC: [132, 78],
      CD: [213, 124], ABC: [114, 125],
    },
    outsidePoint: [256, 23],
  }),
  'four-cluster': createLayout({
    height: 230,
    shapes: [
      ['circle', [6, 68, 114, 114]],
      ['oval', [5, 19, 267, 121]],
      ['rectangle', [66, 94, 145, 105]],
      ['pentagon', [156, 67, 119, 113]],
    ],
    labelPoints: {
      A: [43, 148], B: [135, 57], C: [141, 170], D: [235, 149], AB: [46, 97],
      AC: [84, 153], BC: [138, 118], BD: [228, 102], CD: [192, 154], ABC: [93, 114],
      BCD: [190, 114],
    },
    outsidePoint: [22, 208],
  }),
  'five-nested': createLayout({
    height: 230,
    shapes: [
      ['hexagon', [7, 3, 179, 156]],
      ['circle', [57, 22, 84, 84]],
      ['oval', [95, 19, 180, 114]],
      ['triangle', [173, 44, 102, 123]],
      ['diamond', [5, 116, 120, 110]],
    ],
    labelPoints: {
      A: [36, 81], C: [195, 43], D: [238, 147], E: [65, 185], AB: [77, 64],
      AC: [160, 81], AE: [66, 144], CD: [224, 103], ABC: [119, 69],
    },
    outsidePoint: [153, 205],
  }),
  'five-hub': createLayout({
    height: 236,
    shapes: [
      ['rectangle', [67, 69, 204, 130]],
      ['circle', [10, 11, 132, 132]],
      ['hexagon', [6, 83, 122, 106]],
      ['star', [149, 3, 126, 120]],
      ['triangle', [143, 125, 101, 108]],
    ],
    labelPoints: {
      A: [242, 152], B: [75, 41], C: [47, 160], D: [212, 50], E: [193, 216],
      AB: [122, 85], AC: [87, 162], AD: [208, 88], AE: [193, 180], BC: [48, 109],
      ABC: [88, 116],
    },
    outsidePoint: [20, 217],
  }),
  'five-cluster': createLayout({
    height: 240,
    shapes: [
      ['hexagon', [5, 40, 124, 108]],
      ['oval', [42, 11, 233, 110]],
      ['rectangle', [62, 76, 162, 120]],
      ['circle', [164, 52, 111, 111]],
      ['triangle', [83, 138, 110, 99]],
    ],
    labelPoints: {
      A: [42, 111], B: [152, 44], C: [87, 172], D: [245, 127], E: [137, 216],
      AB: [76, 58], AC: [82, 130], BC: [146, 100], BD: [241, 81], CD: [205, 137],
      CE: [138, 180], ABC: [102, 93], BCD: [194, 96],
    },
    outsidePoint: [25, 216],
  }),
  'six-chain': createLayout({
    height: 236,
    shapes: [
      ['star', [5, 3, 116, 110]],
      ['oval', [58, 9, 137, 88]],
      ['pentagon', [139, 4, 120, 114]],
      ['diamond', [164, 70, 111, 144]],
      ['rectangle', [68, 158, 170, 74]],
      ['circle', [26, 125, 91, 91]],
    ],
    labelPoints: {
      A: [47, 82], B: [125, 77], C: [217, 49], D: [219, 138], E: [153, 195],
      F: [48, 170], AB: [81, 57], BC: [168, 57], CD: [219, 103], DE: [219, 176],
      EF: [90, 179],
    },
    outsidePoint: [258, 214],
  }),
  'six-cluster': createLayout({
    height: 240,
    shapes: [
      ['circle', [14, 20, 107, 107]],
      ['hexagon', [10, 78, 126, 110]],
      ['rectangle', [72, 3, 203, 147]],
      ['diamond', [156, 94, 116, 143]],
      ['oval', [127, 170, 103, 58]],
      ['triangle', [167, 19, 75, 59]],
    ],
    labelPoints: {
      A: [48, 56], B: [49, 148], C: [149, 36], D: [240, 168], E: [153, 199],
      AB: [54, 101], AC: [92, 57], BC: [112, 133], CD: [214, 131], CF: [204, 61],
      DE: [209, 199], ABC: [90, 96],
    },
    outsidePoint: [22, 219],
  }),
};
