import { CatmullRomCurve3, Vector3 } from 'three';
import type { Appearance } from '../appearance';

/** A point of the outline and its outward normal, with x as the radius. */
interface OutlineSample {
  point: Vector3;
  normal: Vector3;
}

/** The half outline of a pod of radius 1 that hangs from the origin along -y. */
export class PodOutline {
  readonly arcLength: number;
  private readonly curve: CatmullRomCurve3;
  private readonly samples = new Map<number, OutlineSample>();

  constructor({ profile, aspect }: Appearance) {
    const depths = profile.map(([, depth]) => depth);
    const depthScale = (2 * aspect) / Math.max(...depths);
    const [stemDepth = 0] = depths;
    this.curve = new CatmullRomCurve3(
      profile.map(
        ([radius, depth]) =>
          new Vector3(radius, (stemDepth - depth) * depthScale)
      )
    );
    // The default of 200 divisions leaves bands in the highlights.
    this.curve.arcLengthDivisions = 2000;
    this.arcLength = this.curve.getLength();
  }

  /** `arcFraction` runs from 0 at the stem to 1 at the tip. */
  getSample(arcFraction: number): OutlineSample {
    let sample = this.samples.get(arcFraction);
    if (!sample) {
      const tangent = this.curve.getTangentAt(arcFraction);
      sample = {
        point: this.curve.getPointAt(arcFraction),
        normal: new Vector3(-tangent.y, tangent.x),
      };
      this.samples.set(arcFraction, sample);
    }
    return sample;
  }
}
