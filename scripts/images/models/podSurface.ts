import { MathUtils, Vector3 } from 'three';
import type { Appearance } from '../appearance';
import { PodOutline } from './podOutline';
import { PodSpine } from './podSpine';
import type { NoiseField, SceneRandom } from './random';

export interface SurfacePoint {
  position: Vector3;
  /** The position before displacement and bending, where noise is sampled. */
  restPosition: Vector3;
  /** 0 at the stem and 1 at the tip. */
  depthFraction: number;
  /** The displacement along the normal, negative in grooves. */
  relief: number;
}

const Y_AXIS = new Vector3(0, 1, 0);

/** Like `Math.abs`, with the corner at 0 rounded over `radius`. */
function getSmoothAbsolute(value: number, radius: number): number {
  return Math.sqrt(value * value + radius * radius);
}

/** A revolved outline, displaced by lobes and noise, and bent along a spine. */
export class PodSurface {
  readonly outline: PodOutline;
  private readonly spine: PodSpine;
  private readonly getLobeNoise: NoiseField;
  private readonly getSkinNoise: NoiseField;
  private readonly lobePhase: number;

  constructor(
    private readonly appearance: Appearance,
    random: SceneRandom
  ) {
    this.outline = new PodOutline(appearance);
    this.spine = new PodSpine(appearance, random);
    this.getLobeNoise = random.createNoiseField();
    this.getSkinNoise = random.createNoiseField();
    const phase = random.getFloat(0.2, 0.5);
    // With a groove at the front, one wing points to each side.
    this.lobePhase = appearance.features.includes('winged') ? 0.1 : phase;
  }

  /**
   * `turn` runs around the pod from 0 to 1, with 0.5 facing +z. `arcFraction`
   * runs from the stem to the tip. `offset` lifts the point off the skin.
   */
  getPoint(turn: number, arcFraction: number, offset = 0): SurfacePoint {
    const { point, normal } = this.outline.getSample(arcFraction);
    const azimuth = (turn + 0.25) * 2 * Math.PI;
    const restPosition = point.clone().applyAxisAngle(Y_AXIS, azimuth);
    const depthFraction = -point.y / (2 * this.appearance.aspect);

    const lobeHeight = this.getLobeHeight(turn, restPosition);
    // Relief fades toward the axis and the shoulder, where it would fold the mesh.
    const shoulderFade = 0.3 + 0.7 * MathUtils.smoothstep(-point.y, -0.1, 0.5);
    const relief =
      this.getGrooveRelief(lobeHeight, restPosition) *
        MathUtils.smoothstep(point.x, 0, 0.8) +
      this.getSkinRelief(restPosition, depthFraction) *
        Math.min(shoulderFade, point.x * 2);

    const position = point.clone().addScaledVector(normal, relief + offset);
    position.x *= this.getWingScale(lobeHeight, depthFraction, point.x);
    position.applyAxisAngle(Y_AXIS, azimuth);
    return {
      position: this.spine.bendPoint(position),
      restPosition,
      depthFraction,
      relief,
    };
  }

  /** Returns about 0 in a groove and 1 on the crest of a lobe. */
  private getLobeHeight(turn: number, restPosition: Vector3): number {
    const { lobeCount, wrinkle } = this.appearance;
    const drift =
      (0.25 + 3 * wrinkle) * this.getLobeNoise(restPosition, 0.9, 0.5);
    const angle = (turn - 0.5) * 2 * Math.PI + this.lobePhase + drift;
    return (
      getSmoothAbsolute(Math.sin((angle * lobeCount) / 2), 0.14) /
      getSmoothAbsolute(1, 0.14)
    );
  }

  private getGrooveRelief(lobeHeight: number, restPosition: Vector3): number {
    const variation = 1.15 + this.getSkinNoise(restPosition, 0.8, 0.5);
    return -this.appearance.lobeDepth * variation * (1 - lobeHeight) ** 1.5;
  }

  private getSkinRelief(restPosition: Vector3, depthFraction: number): number {
    const { aspect, wrinkle, pebble, features } = this.appearance;
    // Wrinkles stretch along a slender pod.
    const stretch = Math.max(1, aspect) ** 0.55;
    let relief =
      wrinkle *
      (1.6 * this.getSkinNoise(restPosition, 1.15, 1.25 / stretch) +
        0.65 * this.getLobeNoise(restPosition, 2.5, 2.6 / stretch));
    if (features.includes('rippled')) {
      relief +=
        0.2 *
        (1.05 - depthFraction) ** 2 *
        this.getLobeNoise(restPosition, 0.5, 1.15);
    }
    if (features.includes('creased')) {
      relief +=
        0.2 *
        (getSmoothAbsolute(this.getSkinNoise(restPosition, 2.3, 1.7), 0.05) -
          0.22);
    }
    if (pebble > 0) {
      relief +=
        pebble *
        (this.getSkinNoise(restPosition, 6) +
          0.42 *
            MathUtils.smoothstep(
              this.getLobeNoise(restPosition, 13),
              -0.15,
              0.55
            ));
    }
    return relief;
  }

  /** Returns the factor on the radius that extends each lobe to a wing or point. */
  private getWingScale(
    lobeHeight: number,
    depthFraction: number,
    radius: number
  ): number {
    const { features } = this.appearance;
    if (features.includes('winged')) {
      const flare =
        MathUtils.smoothstep(depthFraction, 0.2, 0.55) *
        MathUtils.smoothstep(radius, 0.45, 1);
      return 1 + flare * (0.8 * lobeHeight ** 4 - 0.28);
    }
    if (features.includes('starred')) {
      return 1 + 0.26 * radius ** 2 * lobeHeight ** 3;
    }
    return 1;
  }
}
