import { Asset } from 'expo-asset';
import seedling from '../photos/01-seedling.jpg';
import trueLeaves from '../photos/02-true-leaves.jpg';
import youngPlant from '../photos/03-young-plant.jpg';
import leaves from '../photos/04-leaves.jpg';
import firstFlower from '../photos/05-first-flower.jpg';
import flowers from '../photos/06-flowers.jpg';
import fruitSet from '../photos/07-fruit-set.jpg';
import greenPods from '../photos/08-green-pods.jpg';
import turning from '../photos/09-turning.jpg';
import orangePods from '../photos/10-orange-pods.jpg';
import firstRipePod from '../photos/11-first-ripe-pod.jpg';
import ripePods from '../photos/12-ripe-pods.jpg';

const PHOTO_MODULES = [
  seedling,
  trueLeaves,
  youngPlant,
  leaves,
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
