import { Group } from 'three';
import type { SceneRandom } from '../models/random';
import type { WelcomeSubject } from '../renderRequest';
import { createPickedPods } from './pickedPods';

/** Returns a pair of habaneros in front of cayennes and jalapeños. */
export function createWelcomeModel(
  { cayenne, jalapeno, habanero }: WelcomeSubject,
  random: SceneRandom
): Group {
  const cayennes = createPickedPods(cayenne, 'pair', random);
  cayennes.position.set(-0.75, 2.15, -4);
  cayennes.rotation.z = 0.12;
  cayennes.scale.setScalar(0.3);

  const jalapenos = createPickedPods(jalapeno, 'pair', random);
  jalapenos.position.set(1.25, 1.75, -4.5);
  jalapenos.rotation.z = 0.22;
  jalapenos.scale.setScalar(0.58);

  return new Group().add(
    cayennes,
    jalapenos,
    createPickedPods(habanero, 'pair', random)
  );
}
