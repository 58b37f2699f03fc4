import {
  Group,
  Mesh,
  MeshStandardMaterial,
  TorusGeometry,
  Vector3,
} from 'three';
import type { Appearance } from '../appearance';
import { createPod } from '../models/pod';
import type { SceneRandom } from '../models/random';
import { createStem, STEM_COLORS } from '../models/stem';
import { BRAND_COLORS } from '../palette';
import { POD_PROFILES } from '../podProfiles';

/** Smoother, plumper and brighter than any cultivar, to stay legible at 48 px. */
const ICON_POD: Appearance = {
  id: 'icon',
  layout: 'pair',
  profile: POD_PROFILES.cayenne,
  aspect: 3.7,
  bend: 0.8,
  lobeCount: 3,
  lobeDepth: 0.03,
  wrinkle: 0.025,
  pebble: 0,
  colors: [{ base: '#e01a0c' }, { base: '#e01a0c' }],
  features: [],
};

/** From the top tier down. `side` mirrors a pod, and `roll` swings it outward. */
const POD_POSES = [
  { x: -0.05, y: -0.5, z: 3.4, side: 1, roll: -0.24, scale: 1 },
  { x: 1.4, y: 0, z: 1.8, side: -1, roll: 0.46, scale: 0.94 },
  { x: 1.3, y: 0, z: 1.8, side: 1, roll: 0.42, scale: 0.94 },
  { x: 1.3, y: -2.7, z: 0, side: -1, roll: 0.18, scale: 0.94 },
  { x: 0.9, y: -2.4, z: 0, side: 1, roll: 0.17, scale: 0.98 },
  { x: -0.1, y: -4.2, z: -1.6, side: -1, roll: -0.22, scale: 0.96 },
];

const KNOT_POSITION = new Vector3(0, 1.7, 2.4);
const CORD_MATERIAL = new MeshStandardMaterial({
  color: BRAND_COLORS.gold,
  roughness: 0.55,
});

/** Returns a loop above the coils that bind the stems. */
function createCord(): Group {
  const loop = new TorusGeometry(0.85, 0.22, 24, 96).translate(0, 1.45, 0);
  const coils = [-0.4, 0, 0.4].map(y =>
    new TorusGeometry(0.5, 0.23, 24, 48)
      .rotateX(Math.PI / 2)
      .rotateZ(0.12)
      .translate(0, y, 0)
  );
  const cord = new Group().add(
    ...[loop, ...coils].map(geometry => new Mesh(geometry, CORD_MATERIAL))
  );
  cord.position.copy(KNOT_POSITION);
  return cord;
}

/** Returns the app's emblem: red pods that hang from a gold cord. */
export function createRistraModel(random: SceneRandom): Group {
  const template = createPod(ICON_POD, ICON_POD.colors[0], random);
  const parts = POD_POSES.flatMap(({ x, y, z, side, roll, scale }) => {
    const pod = template.clone();
    pod.position.set(side * x, y, z);
    pod.rotation.z = side * roll;
    pod.scale.set(side * scale, scale, scale);
    const stem = createStem({
      points: [
        pod.position,
        pod.localToWorld(new Vector3(0, 0.6)),
        KNOT_POSITION,
      ],
      startRadius: 0.36,
      endRadius: 0.2,
      color: STEM_COLORS.green,
    });
    return [pod, stem];
  });
  return new Group().add(createCord(), ...parts);
}
