import {
  CanvasTexture,
  DoubleSide,
  MathUtils,
  MeshStandardMaterial,
  Vector3,
} from 'three';
import { createCanvasContext } from './canvas';
import { SceneRandom } from './random';

const TEXTURE_SIZE = 512;
const SIDE_VEIN_COUNT = 7;

const getNoise = new SceneRandom(20_240_611).createNoiseField();

/** Returns the distance in uv units from the nearest midrib or side vein. */
function getVeinDistance(u: number, v: number): number {
  const midribDistance = Math.abs(u - 0.5);
  const stagger = u < 0.5 ? 0 : 0.4;
  const sweep = 0.3 * midribDistance + 0.45 * midribDistance ** 2;
  const phase =
    (v - sweep + 0.018 * getNoise(new Vector3(u, v), 6)) * SIDE_VEIN_COUNT +
    stagger;
  const sideDistance = Math.abs(phase - Math.round(phase)) / SIDE_VEIN_COUNT;
  return Math.min(
    midribDistance * (0.3 + 0.3 * v),
    sideDistance + 0.002 + 0.005 * midribDistance
  );
}

/** Returns the distance from the nearest minor vein, in noise units. */
function getMinorVeinDistance(u: number, v: number): number {
  return Math.abs(getNoise(new Vector3(u, v), 11, 19));
}

/** The blade bulges between its veins. */
function getHeight(u: number, v: number): number {
  return (
    0.011 * (1 - Math.exp(-45 * getVeinDistance(u, v))) +
    0.0035 * getMinorVeinDistance(u, v)
  );
}

function getNormalTexel(u: number, v: number): Vector3 {
  const step = 1 / TEXTURE_SIZE;
  const height = getHeight(u, v);
  return new Vector3(
    height - getHeight(u + step, v),
    height - getHeight(u, v + step),
    step
  )
    .normalize()
    .addScalar(1)
    .divideScalar(2);
}

/** Returns the factor on the leaf's color, highest on the veins. */
function getColorTexel(u: number, v: number): Vector3 {
  const vein = 1 - MathUtils.smoothstep(getVeinDistance(u, v), 0.002, 0.007);
  const minorVein =
    1 - MathUtils.smoothstep(getMinorVeinDistance(u, v), 0, 0.05);
  return new Vector3(0.4, 0.52, 0.4)
    .multiplyScalar(1 + 0.25 * getNoise(new Vector3(u, v), 4))
    .lerp(new Vector3(1, 1, 0.8), Math.max(vein, 0.13 * minorVein));
}

/** `getTexel` returns linear red, green and blue from 0 to 1. */
function createTexture(
  getTexel: (u: number, v: number) => Vector3
): CanvasTexture {
  const context = createCanvasContext(TEXTURE_SIZE, TEXTURE_SIZE);
  const image = context.createImageData(TEXTURE_SIZE, TEXTURE_SIZE);
  for (let row = 0; row < TEXTURE_SIZE; row++) {
    for (let column = 0; column < TEXTURE_SIZE; column++) {
      const { x, y, z } = getTexel(
        column / TEXTURE_SIZE,
        1 - row / TEXTURE_SIZE
      ).multiplyScalar(255);
      image.data.set([x, y, z, 255], 4 * (row * TEXTURE_SIZE + column));
    }
  }
  context.putImageData(image, 0, 0);
  return new CanvasTexture(context.canvas);
}

export const LEAF_MATERIAL = new MeshStandardMaterial({
  vertexColors: true,
  map: createTexture(getColorTexel),
  normalMap: createTexture(getNormalTexel),
  roughness: 0.48,
  side: DoubleSide,
});
