import { Color, MathUtils, type Mesh, Vector3 } from 'three';
import { createGridMesh } from './gridMesh';
import { LEAF_MATERIAL } from './leafMaterial';
import type { SceneRandom } from './random';

export const LEAF_COLORS = {
  mature: '#548f3c',
  sunlit: '#6ea640',
  young: '#86bc3a',
  dark: '#6c5880',
};

/** The share of a leaf's length that is petiole. */
const PETIOLE_FRACTION = 0.16;

interface LeafOptions {
  position: Vector3;
  /** The direction of the tip in radians, counterclockwise from +y. */
  angle: number;
  length: number;
  color: string;
  /** The blade's width divided by `length`. */
  widthRatio?: number;
  /** The rotation of the tip toward +z, in radians. */
  pitch?: number;
}

/** Returns the relative width of an ovate blade with a drawn-out tip. */
function getBladeWidth(fraction: number): number {
  return (
    Math.sin(Math.PI * fraction ** 0.78) ** 1.1 *
    (1 - 0.35 * MathUtils.smoothstep(fraction, 0.6, 1))
  );
}

/** Returns a leaf that starts at `position`, with its upper side facing +z. */
export function createLeaf(
  { position, angle, length, color, widthRatio = 0.44, pitch = 0 }: LeafOptions,
  random: SceneRandom
): Mesh {
  const getNoise = random.createNoiseField();
  const droop = random.getFloat(0.15, 0.35);
  const fold = random.getFloat(0.12, 0.4);
  const sway = random.getJitter(0.16);
  const leafColor = new Color(color)
    .offsetHSL(random.getJitter(0.015), 0, 0)
    .multiplyScalar(random.getFloat(0.8, 1.15));

  const leaf = createGridMesh({
    rowCount: 44,
    columnCount: 13,
    isClosed: false,
    material: LEAF_MATERIAL,
    getVertex(u, v) {
      const bladeFraction = Math.max(
        0,
        MathUtils.inverseLerp(PETIOLE_FRACTION, 1, v)
      );
      const petioleWidth = 0.024 * (1 - v);
      const x =
        (0.5 - u) * (petioleWidth + widthRatio * getBladeWidth(bladeFraction));
      const ripple = 0.4 * getNoise(new Vector3(x, v), 3, 5.5);
      return {
        position: new Vector3(
          x + sway * v * v,
          v,
          Math.abs(x) * (fold + ripple) - droop * v * v
        ),
        color: leafColor,
      };
    },
  });
  leaf.position.copy(position);
  leaf.rotation.set(pitch, random.getJitter(0.4), angle, 'ZXY');
  leaf.scale.setScalar(length);
  return leaf;
}
