import { MathUtils, Vector3 } from 'three';
import { ImprovedNoise } from 'three/addons/math/ImprovedNoise.js';
import { SeededRandom } from '@/dev/journal/random';

/** Returns Perlin noise of about -1 to 1. `frequencyY` defaults to `frequency`. */
export type NoiseField = (
  point: Vector3,
  frequency: number,
  frequencyY?: number
) => number;

const perlin = new ImprovedNoise();

/** The only source of variation in a scene, so one seed gives one image. */
export class SceneRandom extends SeededRandom {
  getFloat(min: number, max: number): number {
    return MathUtils.lerp(min, max, this.getFraction());
  }

  /** Returns a number from `-amplitude` to `amplitude`. */
  getJitter(amplitude: number): number {
    return this.getFloat(-amplitude, amplitude);
  }

  createNoiseField(): NoiseField {
    const offset = new Vector3(
      this.getFloat(0, 256),
      this.getFloat(0, 256),
      this.getFloat(0, 256)
    );
    return (point, frequency, frequencyY = frequency) =>
      perlin.noise(
        point.x * frequency + offset.x,
        point.y * frequencyY + offset.y,
        point.z * frequency + offset.z
      );
  }
}
