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

/** Returns small pods in the colors of `items`, spread across the frame. */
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
    pod.position.set(
      -4.8 + (9.6 * index) / (items.length - 1),
      random.getFloat(-3, -1.6),
      0.3
    );
    pod.scale.setScalar(0.55 * scale);
    return [pod];
  });
}
