import {
  CatmullRomCurve3,
  Group,
  MathUtils,
  type Object3D,
  Vector3,
} from 'three';
import type { Appearance } from '../appearance';
import { createFlower } from '../models/flower';
import { createLeaf, LEAF_COLORS } from '../models/leaf';
import { createPod } from '../models/pod';
import type { SceneRandom } from '../models/random';
import { createStem, STEM_COLORS } from '../models/stem';
import type { BranchItem, BranchSubject } from '../renderRequest';

const NODE_COUNT = 8;
/** The branch extends past both sides of the frame, which is 12 units wide. */
const HALF_WIDTH = 7.5;

function createBranchNodes(random: SceneRandom): Vector3[] {
  const slope = random.getJitter(0.16);
  return Array.from({ length: NODE_COUNT }, (_, index) => {
    const x = MathUtils.lerp(-HALF_WIDTH, HALF_WIDTH, index / (NODE_COUNT - 1));
    const zigzag = index % 2 === 0 ? 0.14 : -0.14;
    return new Vector3(x, 3.2 + slope * x - 0.022 * x * x + zigzag, -1);
  });
}

/** Returns one leaf above `node` and one that hangs behind the pods. */
function createNodeLeaves(node: Vector3, random: SceneRandom): Object3D[] {
  const outward = -Math.sign(node.x);
  return [
    {
      angle: outward * random.getFloat(0.7, 1.5),
      pitch: 0.1,
      color: LEAF_COLORS.sunlit,
    },
    {
      angle: outward * random.getFloat(2.1, 2.9),
      pitch: -0.25,
      color: LEAF_COLORS.mature,
    },
  ].map(pose =>
    createLeaf(
      {
        ...pose,
        position: node,
        length: random.getFloat(3.6, 5.2),
        widthRatio: 0.52,
      },
      random
    )
  );
}

/** Returns leaves that reach into the frame from its lower corners. */
function createFramingLeaves(random: SceneRandom): Object3D[] {
  return [-1, 1].map(side =>
    createLeaf(
      {
        position: new Vector3(side * 8, random.getFloat(-4.4, -2.6), 0.5),
        angle: side * random.getFloat(1.35, 1.8),
        length: random.getFloat(4.8, 5.6),
        widthRatio: 0.52,
        color: LEAF_COLORS.sunlit,
      },
      random
    )
  );
}

/** Returns a pod or a flower on a pedicel that arches down from `node`. */
function createHangingItem(
  item: BranchItem,
  node: Vector3,
  appearance: Appearance,
  random: SceneRandom
): Object3D[] {
  const { coloring, scale } = item;
  const position = new Vector3(...item.position);
  const model = coloring
    ? createPod(appearance, coloring, random)
        .rotateZ(random.getJitter(0.22))
        .rotateX(0.36)
    : createFlower(random)
        .rotateY(random.getJitter(0.6))
        .rotateX(0.35)
        .rotateZ(random.getJitter(1));
  model.position.copy(position);
  model.scale.setScalar(scale);

  const bend = position.clone().setY(MathUtils.lerp(position.y, node.y, 0.6));
  // A flower faces the camera, so its pedicel leaves from behind.
  bend.z -= coloring ? 0.05 : 0.7;
  const pedicel = createStem({
    points: [
      coloring ? position : position.clone().setZ(position.z - 0.2),
      bend,
      node,
    ],
    startRadius: 0.15 * scale,
    endRadius: 0.035 + 0.035 * scale,
    color: STEM_COLORS.green,
  });
  return [model, pedicel];
}

/** Returns a leafy branch across the top of the frame, with `items` below it. */
export function createFruitingBranch(
  { appearance, items }: BranchSubject,
  random: SceneRandom
): Group {
  const nodes = createBranchNodes(random);
  const curve = new CatmullRomCurve3(nodes);
  return new Group().add(
    createStem({
      points: nodes,
      startRadius: 0.26,
      endRadius: 0.13,
      color: STEM_COLORS.green,
    }),
    ...nodes.flatMap(node => createNodeLeaves(node, random)),
    ...createFramingLeaves(random),
    ...items.flatMap(item => {
      const node = curve.getPoint(
        MathUtils.inverseLerp(-HALF_WIDTH, HALF_WIDTH, item.position[0] - 0.6)
      );
      return createHangingItem(item, node, appearance, random);
    })
  );
}
