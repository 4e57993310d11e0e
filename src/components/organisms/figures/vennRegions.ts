import type { BlockOfType } from '../../../content/types';

export type Point = [x: number, y: number];

export type VennLabels = Pick<BlockOfType<'venn'>, 'regions' | 'outside'>;

export interface VennLayout {
  width: number;
  height: number;
  /** One SVG path per set. */
  paths: string[];
  /** Each set's shape, for a layout whose sets are named in a legend. */
  legendShapes?: { name: string; swatchPath: string }[];
  /** Dashed outlines would blur the corners that distinguish mixed shapes in a legend. */
  hasSolidOutlines?: boolean;
  /** The centre of each region's label, by region key. */
  labelPoints: Record<string, Point>;
  outsidePoint: Point;
  /** Every region has room for `maxLabelLength` digits at this size. */
  fontSize: number;
  maxLabelLength: number;
}

/** Returns the region keys, those of the fewest sets first. */
export function listRegionKeys(regions: Record<string, unknown>): string[] {
  return Object.keys(regions).sort(
    (a, b) => a.length - b.length || (a < b ? -1 : 1),
  );
}

export function formatRegionKeys(regions: Record<string, unknown>): string {
  return listRegionKeys(regions).join(', ');
}
