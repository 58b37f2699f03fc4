import { Group, type Mesh, Vector3 } from 'three';
import type { Appearance, Coloring } from '../appearance';
import { createLeaf, LEAF_COLORS } from '../models/leaf';
import { createPod, getStemColor, getStemRadius } from '../models/pod';
import type { SceneRandom } from '../models/random';
import { createStem } from '../models/stem';

interface Pedicel {
  node: Vector3;
  /** The direction in radians, counterclockwise from +y. */
  angle: number;
  length: number;
  /** The z of the pod, which keeps neighbors from intersecting. */
  depth: number;
}

function getDirection(angle: number): Vector3 {
  return new Vector3(-Math.sin(angle), Math.cos(angle));
}

/** Returns a pod that points up from the end of `pedicel`. */
function createErectPod(
  appearance: Appearance,
  coloring: Coloring,
  { node, angle, length, depth }: Pedicel,
  random: SceneRandom
): Group {
  // Pods of any aspect cover a similar area.
  const scale = random.getFloat(0.88, 0.97) / appearance.aspect ** 0.35;
  const podAngle = 0.72 * angle;
  const pod = createPod(appearance, coloring, random);
  pod.position
    .copy(node)
    .addScaledVector(getDirection(angle), length)
    .setZ(depth);
  pod.rotation.set(0.15, 0, Math.PI + podAngle, 'ZXY');
  // Mirroring makes every pod curve away from the center.
  pod.scale.set(angle < 0 ? -scale : scale, scale, scale);

  const pedicel = createStem({
    points: [
      pod.position,
      pod.position
        .clone()
        .addScaledVector(getDirection(podAngle), -0.3 * length),
      node,
    ],
    startRadius: 0.06 + 1.3 * scale * getStemRadius(appearance),
    endRadius: 0.06,
    color: getStemColor(appearance),
  });
  return new Group().add(pod, pedicel);
}

function createNodeLeaf(
  appearance: Appearance,
  position: Vector3,
  angle: number,
  length: number,
  random: SceneRandom
): Mesh {
  const color = appearance.features.includes('darkFoliage')
    ? LEAF_COLORS.dark
    : LEAF_COLORS.mature;
  return createLeaf(
    {
      position,
      angle: angle + random.getJitter(0.14),
      length,
      color,
      pitch: -0.12,
    },
    random
  );
}

function createBranch(appearance: Appearance, points: Vector3[]): Mesh {
  return createStem({
    points,
    startRadius: 0.1,
    endRadius: 0.13,
    color: getStemColor(appearance),
    isCut: true,
  });
}

/** Returns pods that fan upward from one node, above a whorl of leaves. */
export function createUprightCluster(
  appearance: Appearance,
  random: SceneRandom
): Group {
  const node = new Vector3();
  const isSlender = appearance.aspect > 2.2;
  const angleStep =
    (isSlender ? 2.15 - appearance.bend : 2.4) /
    Math.max(appearance.colors.length, 4);
  const pods = appearance.colors.map((coloring, index) => {
    // Pods alternate left and right of the first, and front and back in pairs.
    const rank = Math.ceil(index / 2);
    const side = index % 2 === 0 ? -1 : 1;
    const isBehind = rank % 2 === 1;
    const length = isSlender
      ? 1.3 + (isBehind ? 0.5 : 0)
      : 1.7 + (isBehind ? 1.2 : 0);
    const angle = side * rank * angleStep + random.getJitter(0.06);
    return createErectPod(
      appearance,
      coloring,
      { node, angle, length, depth: isBehind ? -0.1 : 0.9 },
      random
    );
  });
  const leaves = [-2.05, -1.35, 1.3, 2].map(angle =>
    createNodeLeaf(appearance, node, angle, random.getFloat(3.5, 4.1), random)
  );
  const branch = createBranch(appearance, [
    new Vector3(0, 0.1),
    new Vector3(0.03, -0.9),
    new Vector3(-0.2, -1.8),
  ]);
  return new Group().add(branch, ...pods, ...leaves);
}

/** Returns a leaning branch with one upright pod and one leaf at each node. */
export function createSprig(
  appearance: Appearance,
  random: SceneRandom
): Group {
  const lastIndex = appearance.colors.length - 1;
  const sprig = new Group();
  const nodes = appearance.colors.map((coloring, index) => {
    // Nodes run from the tip of the branch to its base, on alternate sides.
    const fraction = index / lastIndex;
    const side = index % 2 === 0 ? -1 : 1;
    const node = new Vector3(-0.5 * fraction - 0.07 * side, -3 * fraction);
    const angle = side * (0.25 + 0.9 * fraction) + random.getJitter(0.08);
    const length = (appearance.aspect > 2 ? 1.4 : 1.9) + random.getJitter(0.15);
    sprig.add(
      createErectPod(
        appearance,
        coloring,
        { node, angle, length, depth: 0.5 + 0.7 * fraction },
        random
      ),
      createNodeLeaf(
        appearance,
        node,
        -side * (0.85 + 1.05 * fraction),
        random.getFloat(3.9, 4.6),
        random
      )
    );
    return node;
  });
  return sprig.add(
    createBranch(appearance, [...nodes, new Vector3(-0.9, -4.4)])
  );
}
