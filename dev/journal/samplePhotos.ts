import { Asset } from 'expo-asset';
import seedling from '../photos/01-seedling.jpg';
import trueLeaves from '../photos/02-true-leaves.jpg';
import youngPlant from '../photos/03-young-plant.jpg';
import pottedUp from '../photos/04-potted-up.jpg';
import leaves from '../photos/05-leaves.jpg';
import growingTip from '../photos/06-growing-tip.jpg';
import firstFlower from '../photos/07-first-flower.jpg';
import flowers from '../photos/08-flowers.jpg';
import fruitSet from '../photos/09-fruit-set.jpg';
import greenPods from '../photos/10-green-pods.jpg';
import turning from '../photos/11-turning.jpg';
import orangePods from '../photos/12-orange-pods.jpg';
import firstRipePod from '../photos/13-first-ripe-pod.jpg';
import ripePods from '../photos/14-ripe-pods.jpg';

const PHOTO_MODULES = [
  seedling,
  trueLeaves,
  youngPlant,
  pottedUp,
  leaves,
  growingTip,
  firstFlower,
  flowers,
  fruitSet,
  greenPods,
  turning,
  orangePods,
  firstRipePod,
  ripePods,
];

/** Returns JPEG files that show one plant from seedling to ripe pods. */
export function loadSamplePhotos(): Promise<Uint8Array[]> {
  return Promise.all(
    PHOTO_MODULES.map(async photoModule => {
      const { uri } = Asset.fromModule(photoModule);
      const response = await fetch(uri);
      if (!response.ok)
        throw new Error(`GET ${uri} returned status ${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    })
  );
}
