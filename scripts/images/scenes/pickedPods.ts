import { Group, MathUtils } from 'three';
import type { Appearance } from '../appearance';
import { createPickedPod } from '../models/pod';
import type { SceneRandom } from '../models/random';

/** The pose of one pod. Lengths are in pod radii and angles in radians. */
interface Placement {
  position: [x: number, y: number, z: number];
  /** Turns the stem toward the camera. */
  pitch: number;
  /** Turns the tip to the right. */
  roll: number;
  scale: number;
  stemCurl: number;
}

/** Slender pods lie along the diagonal, which fills a square best. */
function getDiagonalRoll({ aspect, bend }: Appearance): number {
  return -0.25 - 0.25 * MathUtils.smoothstep(aspect, 1.5, 5) - 0.45 * bend;
}

function getPairPlacements(appearance: Appearance): Placement[] {
  const slenderness = MathUtils.smoothstep(appearance.aspect, 1.2, 2.8);
  const roll = getDiagonalRoll(appearance);
  const isWinged = appearance.features.includes('winged');
  // A level view shows the dome below the wings.
  const pitch = isWinged ? 0.05 : MathUtils.lerp(0.34, 0.08, slenderness);
  const spacing = isWinged ? 1.4 : 1;
  return [
    {
      position: [0, 0, 0],
      pitch,
      roll,
      scale: 1,
      stemCurl: 0.3 * slenderness - 1.1,
    },
    {
      position: [
        spacing * MathUtils.lerp(1.05, 1.55, slenderness),
        spacing * MathUtils.lerp(0.5, -0.1, slenderness),
        -2 * spacing,
      ],
      pitch,
      roll: roll + 0.52 + 0.14 * slenderness,
      scale: 0.86,
      stemCurl: 0.8,
    },
  ];
}

function getFanPlacements(appearance: Appearance): Placement[] {
  const roll = getDiagonalRoll(appearance) + 0.2;
  const spacing = 1.1 + 0.12 * appearance.aspect;
  return [
    { position: [0, -0.4, 0], pitch: 0.08, roll, scale: 1, stemCurl: -0.6 },
    {
      position: [spacing, 0, -1.9],
      pitch: 0.08,
      roll: roll + 0.42,
      scale: 0.9,
      stemCurl: 0.9,
    },
    {
      position: [-spacing, 0.6, -1.9],
      pitch: 0.08,
      roll: roll - 0.38,
      scale: 0.86,
      stemCurl: -0.8,
    },
  ];
}

function getPilePlacements({ aspect }: Appearance): Placement[] {
  return [
    { position: [0, 0, 0], pitch: 0.42, roll: -0.14, scale: 1, stemCurl: 0.6 },
    {
      position: [-0.9, 0.95 * aspect, -2],
      pitch: 0.35,
      roll: -0.2,
      scale: 0.8,
      stemCurl: -1.2,
    },
    {
      position: [0.8, 0.8 * aspect, -2.2],
      pitch: 0.3,
      roll: 0.26,
      scale: 0.84,
      stemCurl: 1.2,
    },
  ];
}

function getOverheadPlacements(): Placement[] {
  return [
    { position: [0, 0, 0], pitch: 1.1, roll: 0.1, scale: 1, stemCurl: -1 },
    {
      position: [1.3, 1.35, -1.8],
      pitch: 0.65,
      roll: -0.3,
      scale: 0.78,
      stemCurl: 1,
    },
  ];
}

const PLACEMENT_GETTERS = {
  pair: getPairPlacements,
  fan: getFanPlacements,
  pile: getPilePlacements,
  overhead: getOverheadPlacements,
};

/** Returns one picked pod for each of `appearance.colors`, the first in front. */
export function createPickedPods(
  appearance: Appearance,
  layout: keyof typeof PLACEMENT_GETTERS,
  random: SceneRandom
): Group {
  const placements = PLACEMENT_GETTERS[layout](appearance);
  const pods = appearance.colors.map((coloring, index) => {
    const placement = placements[index];
    if (!placement) {
      throw new Error(
        `${appearance.id} has ${appearance.colors.length} colors, but layout "${layout}" has ${placements.length} pods`
      );
    }
    const pod = createPickedPod(
      appearance,
      coloring,
      placement.stemCurl,
      random
    );
    pod.position.set(...placement.position);
    pod.rotation.set(placement.pitch, 0, placement.roll, 'ZXY');
    pod.scale.setScalar(placement.scale);
    return pod;
  });
  const group = new Group().add(...pods);

  if (appearance.features.includes('mirrored')) group.scale.x = -1;
  return group;
}
