import type { Point } from './vennRegions';

export type Box = [left: number, top: number, width: number, height: number];

/** Vertices as fractions of the bounding box. */
// prettier-ignore
const POLYGONS = {
  triangle: [[0.5, 0], [1, 1], [0, 1]],
  rectangle: [[0, 0], [1, 0], [1, 1], [0, 1]],
  diamond: [[0.5, 0], [1, 0.5], [0.5, 1], [0, 0.5]],
  pentagon: [[0.5, 0], [1, 0.38], [0.81, 1], [0.19, 1], [0, 0.38]],
  hexagon: [[0.25, 0], [0.75, 0], [1, 0.5], [0.75, 1], [0.25, 1], [0, 0.5]],
  star: [
    [0.5, 0], [0.67, 0.31], [1, 0.38], [0.78, 0.65], [0.81, 1],
    [0.5, 0.86], [0.19, 1], [0.22, 0.65], [0, 0.38], [0.33, 0.31],
  ],
} satisfies Record<string, Point[]>;

export type ShapeName = 'circle' | 'oval' | keyof typeof POLYGONS;

/** A legend swatch, less room for the outline. */
const SWATCH_BOX: Box = [2, 2, 20, 16];

export function createEllipsePath(
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y} ${arc} ${2 * radiusX} 0 ${arc} ${-2 * radiusX} 0 Z`;
}

export function createShapePath(
  name: ShapeName,
  [left, top, width, height]: Box,
): string {
  if (name === 'circle' || name === 'oval') {
    return createEllipsePath(
      left + width / 2,
      top + height / 2,
      width / 2,
      height / 2,
    );
  }
  const vertices = POLYGONS[name].map(
    ([x, y]) => `${left + x * width} ${top + y * height}`,
  );
  return `M${vertices.join(' L')} Z`;
}

/** Centres the shape in a legend swatch, and keeps its aspect ratio. */
export function createSwatchPath(
  name: ShapeName,
  [, , width, height]: Box,
): string {
  const [left, top, maxWidth, maxHeight] = SWATCH_BOX;
  const scale = Math.min(maxWidth / width, maxHeight / height);
  return createShapePath(name, [
    left + (maxWidth - scale * width) / 2,
    top + (maxHeight - scale * height) / 2,
    scale * width,
    scale * height,
  ]);
}
