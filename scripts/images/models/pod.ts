import { Group, Vector3 } from 'three';
import type { Appearance, Coloring } from '../appearance';
import { createCalyx } from './calyx';
import { createCorking } from './corking';
import { createPodSkin } from './podSkin';
import { PodSurface } from './podSurface';
import type { SceneRandom } from './random';
import { createStem, STEM_COLORS } from './stem';

/** Relative to its radius, a slender pod has a thicker stem than a wide one. */
export function getStemRadius({ aspect }: Appearance): number {
  return Math.min(0.05 + 0.03 * aspect, 0.3);
}

export function getStemColor({ features }: Appearance): string {
  return features.includes('darkFoliage')
    ? STEM_COLORS.dark
    : STEM_COLORS.green;
}

function getCalyxColor(appearance: Appearance, coloring: Coloring): string {
  return appearance.features.includes('ripeCalyx')
    ? coloring.base
    : getStemColor(appearance);
}

/** Returns a stemless pod of radius 1 that hangs from the origin along -y. */
export function createPod(
  appearance: Appearance,
  coloring: Coloring,
  random: SceneRandom
): Group {
  const { aspect, features } = appearance;
  const surface = new PodSurface(appearance, random);
  const skin = createPodSkin(surface, appearance, coloring, random);
  const calyxScale = features.includes('ripeCalyx') ? 1.7 : 1;
  const calyx = createCalyx(surface, {
    sepalLength: calyxScale * Math.min(0.2 + 0.2 * aspect, 2),
    thickness: calyxScale ** 2 * 0.55 * getStemRadius(appearance),
    color: getCalyxColor(appearance, coloring),
  });

  const pod = new Group().add(skin, calyx);
  if (features.includes('corked')) pod.add(createCorking(skin, random));
  return pod;
}

/** Returns a pod with a cut stem. A positive `stemCurl` leans the stem to +x. */
export function createPickedPod(
  appearance: Appearance,
  coloring: Coloring,
  stemCurl: number,
  random: SceneRandom
): Group {
  const radius = getStemRadius(appearance);
  const length = Math.min(0.66 + 0.32 * appearance.aspect, 4);
  const curl = stemCurl * random.getFloat(0.7, 1.3);
  const stem = createStem({
    points: [
      new Vector3(0, 0, 0),
      new Vector3(0.01 * curl, 0.35, 0),
      new Vector3(0.13 * curl, 0.72, 0),
      new Vector3(0.42 * curl, 1, 0.08),
    ].map(point => point.multiplyScalar(length)),
    startRadius: 1.9 * radius,
    endRadius: radius * 0.9,
    color: getStemColor(appearance),
    startColor: getCalyxColor(appearance, coloring),
    isCut: true,
  });
  return createPod(appearance, coloring, random).add(stem);
}
