import {
  CatmullRomCurve3,
  Color,
  MathUtils,
  type Mesh,
  MeshStandardMaterial,
  type Vector3,
} from 'three';
import { createGridMesh } from './gridMesh';

export const STEM_COLORS = {
  green: '#557c2c',
  young: '#86a648',
  dark: '#56425e',
};

export const STEM_MATERIAL = new MeshStandardMaterial({
  vertexColors: true,
  roughness: 0.58,
});

const CUT_COLOR = new Color('#c4b57e');
const ROW_COUNT = 48;
const RIB_COUNT = 6;

interface StemOptions {
  points: Vector3[];
  startRadius: number;
  endRadius: number;
  color: string;
  /** The color at the first point, if it differs from `color`. */
  startColor?: string;
  /** Ends the stem with a pale, flared cut. */
  isCut?: boolean;
}

/** Returns a ribbed tube through `points`, closed at both ends. */
export function createStem({
  points,
  startRadius,
  endRadius,
  color,
  startColor = color,
  isCut = false,
}: StemOptions): Mesh {
  const curve = new CatmullRomCurve3(points);
  const { normals, tangents } = curve.computeFrenetFrames(ROW_COUNT - 1);
  const centers = curve.getSpacedPoints(ROW_COUNT - 1);
  const firstColor = new Color(startColor);
  const mainColor = new Color(color);

  return createGridMesh({
    // The two extra rows have radius 0 and close the ends.
    rowCount: ROW_COUNT + 2,
    columnCount: RIB_COUNT * 4,
    isClosed: true,
    material: STEM_MATERIAL,
    getVertex(u, v) {
      const row = MathUtils.clamp(
        Math.round(v * (ROW_COUNT + 1)) - 1,
        0,
        ROW_COUNT - 1
      );
      const [center, normal, tangent] = [
        centers[row],
        normals[row],
        tangents[row],
      ];
      if (!center || !normal || !tangent)
        throw new Error(`curve has no frame at row ${row}`);

      const angle = -u * 2 * Math.PI;
      const rib = Math.sin(angle * RIB_COUNT + v * 4);
      const cut = isCut ? MathUtils.smoothstep(v, 0.78, 1) : 0;
      const taperedRadius = MathUtils.lerp(
        endRadius,
        startRadius,
        (1 - v) ** 3
      );
      const radius =
        v === 0 || v === 1 ? 0 : taperedRadius * (1 + 0.05 * rib + 0.3 * cut);
      return {
        position: normal
          .clone()
          .applyAxisAngle(tangent, angle)
          .multiplyScalar(radius)
          .add(center),
        color: firstColor
          .clone()
          .lerp(mainColor, MathUtils.smoothstep(v, 0.15, 0.7))
          .multiplyScalar(1 + 0.2 * rib)
          .lerp(CUT_COLOR, cut ** 6),
      };
    },
  });
}
