import { Group, MathUtils, type Mesh, Vector3 } from 'three';
import { createLeaf, LEAF_COLORS } from '../models/leaf';
import { createPot } from '../models/pot';
import type { SceneRandom } from '../models/random';
import { createStem, STEM_COLORS } from '../models/stem';
import type { PottedPlantSubject } from '../renderRequest';

/** The angle between successive leaves around a stem, in radians. */
const GOLDEN_ANGLE = 2.4;
const COTYLEDON_HEIGHT = 1.7;

function rotateAroundStem(leaf: Mesh, azimuth: number): Group {
  return new Group().add(leaf).rotateY(azimuth);
}

/** Returns a young plant in its pot, tilted toward the camera. */
export function createPottedPlant(
  { leafCount, leafLength, pitch, scale }: PottedPlantSubject,
  random: SceneRandom
): Group {
  const height = COTYLEDON_HEIGHT + 0.4 * leafLength;
  const stem = createStem({
    points: [
      new Vector3(0.1, -0.2),
      new Vector3(-0.08, 0.8),
      new Vector3(0, height),
    ],
    startRadius: 0.09 + 0.008 * leafCount,
    endRadius: 0.04 + 0.003 * leafCount,
    color: STEM_COLORS.young,
  });

  const cotyledons = [1.4, 1.4 + Math.PI].map(azimuth =>
    rotateAroundStem(
      createLeaf(
        {
          position: new Vector3(0, COTYLEDON_HEIGHT - 0.05),
          angle: 0,
          length: 2.3,
          widthRatio: 0.32,
          pitch: -1.1,
          color: LEAF_COLORS.young,
        },
        random
      ),
      azimuth
    )
  );

  const leaves = Array.from({ length: leafCount }, (_, index) => {
    // Leaves are smaller, paler and more erect toward the growing tip.
    const fraction = (index + 1) / leafCount;
    const leaf = createLeaf(
      {
        position: new Vector3(
          0,
          MathUtils.lerp(COTYLEDON_HEIGHT, height, Math.sqrt(fraction))
        ),
        angle: 0,
        length: leafLength * (1 - 0.7 * fraction ** 2),
        widthRatio: 0.52,
        pitch: MathUtils.lerp(-1.35, -0.8, fraction),
        color: fraction > 0.6 ? LEAF_COLORS.young : LEAF_COLORS.sunlit,
      },
      random
    );
    return rotateAroundStem(leaf, index * GOLDEN_ANGLE - 1.1);
  });

  const plant = new Group().add(
    createPot(random),
    stem,
    ...cotyledons,
    ...leaves
  );
  plant.position.y = -0.5 * height * scale * Math.cos(pitch);
  plant.rotation.x = pitch;
  plant.scale.setScalar(scale);
  return plant;
}
