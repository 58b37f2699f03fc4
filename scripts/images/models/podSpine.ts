import { CatmullRomCurve3, MathUtils, Vector3 } from 'three';
import type { Appearance } from '../appearance';
import type { SceneRandom } from './random';

const SEGMENT_COUNT = 40;

/** The center line of a pod: an arc in the xy plane, with waves if twisted. */
export class PodSpine {
  private readonly curve: CatmullRomCurve3;
  private readonly length: number;
  private readonly bend: number;
  private readonly waveAmplitude: number;
  private readonly waveFrequency: number;

  constructor({ aspect, bend, features }: Appearance, random: SceneRandom) {
    this.length = 2 * aspect;
    this.bend = bend * random.getFloat(0.9, 1.4);
    this.waveAmplitude = features.includes('twisted') ? 0.75 : 0;
    this.waveFrequency = random.getFloat(8, 12);

    const position = new Vector3();
    const points = [position.clone()];
    for (let index = 0; index < SEGMENT_COUNT; index++) {
      const angle = this.getAngle((index + 0.5) / SEGMENT_COUNT);
      const direction = new Vector3(Math.sin(angle), -Math.cos(angle));
      position.addScaledVector(direction, this.length / SEGMENT_COUNT);
      points.push(position.clone());
    }
    this.curve = new CatmullRomCurve3(points, false, 'catmullrom');
  }

  /** Maps a point of the straight pod onto the bent pod. */
  bendPoint(point: Vector3): Vector3 {
    const fraction = MathUtils.clamp(-point.y / this.length, 0, 1);
    const angle = this.getAngle(fraction);
    // Nonzero only beyond the ends of the spine, as on raised shoulders.
    const overshoot = point.y + fraction * this.length;
    return this.curve.getPoint(fraction).add({
      x: point.x * Math.cos(angle),
      y: point.x * Math.sin(angle) + overshoot,
      z: point.z,
    });
  }

  /** Returns the angle from straight down, in radians. */
  private getAngle(fraction: number): number {
    return (
      this.bend * fraction ** 1.4 +
      this.waveAmplitude * fraction * Math.sin(fraction * this.waveFrequency)
    );
  }
}
