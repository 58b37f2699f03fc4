import { Color, MathUtils, type Mesh } from 'three';
import { createGridMesh } from './gridMesh';
import type { PodSurface } from './podSurface';
import { STEM_MATERIAL } from './stem';

const SEPAL_COUNT = 5;

interface CalyxOptions {
  /** The distance along the skin from the stem to the tip of a sepal. */
  sepalLength: number;
  thickness: number;
  color: string;
}

/** Returns a five-pointed cap that follows `surface` around the stem. */
export function createCalyx(
  surface: PodSurface,
  { sepalLength, thickness, color }: CalyxOptions
): Mesh {
  const baseColor = new Color(color);
  return createGridMesh({
    rowCount: 18,
    columnCount: SEPAL_COUNT * 12,
    isClosed: true,
    material: STEM_MATERIAL,
    getVertex(u, v) {
      const sepal = (1 - Math.abs(Math.sin(u * Math.PI * SEPAL_COUNT))) ** 1.5;
      const distance = v * sepalLength * (0.82 + 0.18 * sepal);
      const dome = 1.6 * (1 - MathUtils.smoothstep(v, 0.1, 0.6));
      const plate = (0.8 + 0.35 * sepal) * Math.sqrt(1 - v ** 6) - 0.1;
      return {
        position: surface.getPoint(
          u,
          distance / surface.outline.arcLength,
          thickness * (dome + plate)
        ).position,
        color: baseColor.clone().multiplyScalar(1 - v * (0.45 - 0.3 * sepal)),
      };
    },
  });
}
