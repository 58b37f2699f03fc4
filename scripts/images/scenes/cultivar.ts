import type { Group } from 'three';
import type { Appearance } from '../appearance';
import type { SceneRandom } from '../models/random';
import { createPickedPods } from './pickedPods';
import { createSprig, createUprightCluster } from './uprightPods';

export function createCultivarModel(
  appearance: Appearance,
  random: SceneRandom
): Group {
  switch (appearance.layout) {
    case 'upright':
      return createUprightCluster(appearance, random);
    case 'sprig':
      return createSprig(appearance, random);
    default:
      return createPickedPods(appearance, appearance.layout, random);
  }
}
