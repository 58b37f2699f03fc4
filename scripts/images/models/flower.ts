import {
  CapsuleGeometry,
  Color,
  DoubleSide,
  Group,
  MathUtils,
  Mesh,
  MeshStandardMaterial,
  SphereGeometry,
  Vector3,
} from 'three';
import { createGridMesh } from './gridMesh';
import type { SceneRandom } from './random';

const PETAL_COUNT = 5;
const PETAL_COLOR = new Color('#f3f3e6');
const THROAT_COLOR = new Color('#b4c85a');

const PETAL_MATERIAL = new MeshStandardMaterial({
  vertexColors: true,
  roughness: 0.7,
  side: DoubleSide,
  emissive: '#2c2e22',
});
const ANTHER_MATERIAL = new MeshStandardMaterial({ color: '#55497e' });
const PISTIL_MATERIAL = new MeshStandardMaterial({ color: '#c2d66e' });

/** Returns a star of fused petals. */
function createCorolla(random: SceneRandom): Mesh {
  const getNoise = random.createNoiseField();
  return createGridMesh({
    rowCount: 28,
    columnCount: PETAL_COUNT * 36,
    isClosed: true,
    material: PETAL_MATERIAL,
    getVertex(u, v) {
      // 0 along the middle of a petal and 1 between two petals.
      const edge = Math.abs(2 * ((u * PETAL_COUNT) % 1) - 1);
      const radius = v * (1 - 0.3 * edge - 0.26 * edge ** 4);
      const position = new Vector3(
        Math.cos(u * 2 * Math.PI),
        Math.sin(u * 2 * Math.PI)
      ).multiplyScalar(radius);
      const cup = 0.38 * Math.sin(radius * 2.2);
      const ribs =
        radius * (0.1 * Math.sqrt(edge) + 0.006 * Math.cos(edge * 16));
      position.z = cup + ribs + 0.22 * radius * getNoise(position, 1.6);
      return {
        position,
        color: THROAT_COLOR.clone().lerp(
          PETAL_COLOR,
          MathUtils.smoothstep(radius, 0.12, 0.5)
        ),
      };
    },
  });
}

function createStamen(index: number): Group {
  const anther = new Mesh(
    new CapsuleGeometry(0.055, 0.2, 6, 12),
    ANTHER_MATERIAL
  );
  anther.position.set(0, 0.17, 0.36);
  anther.rotation.x = 1.25;
  anther.castShadow = true;
  return new Group().add(anther).rotateZ((index / PETAL_COUNT) * 2 * Math.PI);
}

/** Returns an open flower of radius 1 that faces +z. */
export function createFlower(random: SceneRandom): Group {
  const ovary = new Mesh(
    new SphereGeometry(0.14).translate(0, 0, 0.16),
    PISTIL_MATERIAL
  );
  const style = new Mesh(
    new CapsuleGeometry(0.025, 0.5).rotateX(Math.PI / 2).translate(0, 0, 0.42),
    PISTIL_MATERIAL
  );
  const stamens = Array.from({ length: PETAL_COUNT }, (_, index) =>
    createStamen(index)
  );
  return new Group().add(createCorolla(random), ovary, style, ...stamens);
}
