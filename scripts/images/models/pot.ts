import {
  CatmullRomCurve3,
  Color,
  Group,
  IcosahedronGeometry,
  InstancedMesh,
  type Mesh,
  MeshLambertMaterial,
  Object3D,
  Vector3,
} from 'three';
import { createGridMesh } from './gridMesh';
import type { SceneRandom } from './random';

const SOIL_RADIUS = 2.8;
const CRUMB_COUNT = 4500;
const PERLITE_FRACTION = 0.02;

const CLAY_COLOR = new Color('#b5613a');
const LIMESCALE_COLOR = new Color('#d6ab90');
const SOIL_COLOR = new Color('#4d3b2e');
const PERLITE_COLOR = new Color('#d9d4c6');

/** Radius and height, from the center of the soil over the rim to the base. */
// prettier-ignore
const POT_PROFILE = [
  [0, 0], [2.6, 0], [2.8, 0.05], [2.85, 0.45], [2.98, 0.56], [3.12, 0.45],
  [3.1, -0.1], [3.04, -0.6], [2.86, -0.7], [2.8, -1], [2.1, -4.8],
];

function createVessel(random: SceneRandom): Mesh {
  const getNoise = random.createNoiseField();
  const outline = new CatmullRomCurve3(
    POT_PROFILE.map(point => new Vector3(...point))
  );
  return createGridMesh({
    rowCount: 90,
    columnCount: 140,
    isClosed: true,
    material: new MeshLambertMaterial({ vertexColors: true }),
    getVertex(u, v) {
      const { x: radius, y } = outline.getPoint(v);
      const position = new Vector3().setFromCylindricalCoords(
        radius,
        u * 2 * Math.PI,
        y
      );
      const limescale = Math.max(
        0,
        0.1 + 0.5 * getNoise(position, 0.8, 2) + 0.2 * getNoise(position, 5)
      );
      return {
        position,
        color:
          radius < SOIL_RADIUS && y > -0.5
            ? SOIL_COLOR
            : CLAY_COLOR.clone().lerp(LIMESCALE_COLOR, limescale),
      };
    },
  });
}

function createSoilCrumbs(random: SceneRandom): InstancedMesh {
  const crumbs = new InstancedMesh(
    new IcosahedronGeometry(),
    new MeshLambertMaterial(),
    CRUMB_COUNT
  );
  const pose = new Object3D();
  for (let index = 0; index < CRUMB_COUNT; index++) {
    const radius = SOIL_RADIUS * Math.sqrt(random.getFraction());
    pose.position.setFromCylindricalCoords(
      radius,
      random.getJitter(Math.PI),
      random.getFloat(0, 0.1)
    );
    pose.rotation.set(random.getJitter(Math.PI), random.getJitter(Math.PI), 0);
    pose.scale
      .set(1, 0.7, random.getFloat(0.7, 1.5))
      .multiplyScalar(0.035 + 0.08 * random.getFraction() ** 3);
    pose.updateMatrix();
    crumbs.setMatrixAt(index, pose.matrix);
    const isPerlite = random.getFraction() < PERLITE_FRACTION;
    crumbs.setColorAt(
      index,
      isPerlite
        ? PERLITE_COLOR
        : SOIL_COLOR.clone().multiplyScalar(random.getFloat(0.3, 1.4))
    );
  }
  crumbs.receiveShadow = true;
  return crumbs;
}

/** Returns a terracotta pot whose soil surface is centered on the origin. */
export function createPot(random: SceneRandom): Group {
  return new Group().add(createVessel(random), createSoilCrumbs(random));
}
