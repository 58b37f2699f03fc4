import { Group, Vector3 } from 'three';
import { createLeaf, LEAF_COLORS } from '../models/leaf';
import { createPickedPod } from '../models/pod';
import type { SceneRandom } from '../models/random';
import type { BranchSubject } from '../renderRequest';

/** Returns leaves scattered over the frame, for an out-of-focus layer. */
export function createFoliage(
  leafCount: number,
  leafLength: number,
  random: SceneRandom
): Group {
  const leaves = Array.from({ length: leafCount }, () =>
    createLeaf(
      {
        position: new Vector3(
          random.getJitter(7.5),
          random.getFloat(-5, 4),
          random.getFloat(-4, 0)
        ),
        angle: Math.PI + random.getJitter(1.7),
        length: leafLength * random.getFloat(0.7, 1.2),
        widthRatio: 0.52,
        pitch: random.getFloat(-0.3, 0.8),
        color: random.pickItem([
          LEAF_COLORS.mature,
          LEAF_COLORS.mature,
          LEAF_COLORS.sunlit,
        ]),
      },
      random
    )
  );
  return new Group().add(...leaves);
}

/** Returns small pods in the colors of `items`, to the sides of the frame. */
export function createDistantPods(
  { appearance, items }: BranchSubject,
  random: SceneRandom
): Group[] {
  return items.flatMap(({ coloring, scale }, index) => {
    if (!coloring) return [];
    const pod = createPickedPod(
      { ...appearance, pebble: 0 },
      coloring,
      1,
      random
    );
    // Alternating sides leaves the center to the pods in focus.
    const side = index % 2 === 0 ? -1 : 1;
    pod.position.set(
      side * (1.9 + 1.5 * index),
      -2.5 + 0.9 * index + random.getJitter(0.3),
      -0.7
    );
    pod.scale.setScalar(0.45 * scale);
    return [pod];
  });
}
