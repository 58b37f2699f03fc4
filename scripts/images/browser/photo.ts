import { type Group, PerspectiveCamera } from 'three';
import { createCanvasContext } from '../models/canvas';
import type { SceneRandom } from '../models/random';
import type { BranchSubject, PottedPlantSubject } from '../renderRequest';
import { createDistantPods, createFoliage } from '../scenes/foliage';
import { createFruitingBranch } from '../scenes/fruitingBranch';
import { createPottedPlant } from '../scenes/pottedPlant';
import {
  drawBackdrop,
  drawBokeh,
  drawSunlight,
  drawVignette,
} from './photoEffects';
import type { Studio } from './studio';

const ASPECT_RATIO = 4 / 3;

/** Frames 12 by 9 units at z = 0. */
const CAMERA = new PerspectiveCamera(21.2, ASPECT_RATIO, 8, 50).translateZ(24);

/** Imitates a shallow depth of field by blurring separately rendered layers. */
export function renderPhoto(
  studio: Studio,
  subject: BranchSubject | PottedPlantSubject,
  width: number,
  random: SceneRandom
): HTMLCanvasElement {
  const height = width / ASPECT_RATIO;
  const context = createCanvasContext(width, height);

  /** `blurRatio` is the blur radius divided by `width`. */
  function drawBlurredLayer(
    model: Group,
    blurRatio: number,
    brightness: number
  ): void {
    const layer = studio.renderModel(model, CAMERA, width / 4, height / 4);
    // The layer overhangs the frame, because a blur fades its edges.
    const margin = 2 * blurRatio * width;
    context.filter = `blur(${blurRatio * width}px) brightness(${brightness})`;
    context.drawImage(
      layer,
      -margin,
      -margin,
      width + 2 * margin,
      height + 2 * margin
    );
    context.filter = 'none';
  }

  const isBranch = subject.kind === 'branch';
  const focusedModel = isBranch
    ? createFruitingBranch(subject, random)
    : createPottedPlant(subject, random);

  drawBackdrop(context);
  drawBlurredLayer(createFoliage(isBranch ? 60 : 24, 2.8, random), 0.018, 1);
  drawBokeh(context, random);
  if (isBranch) {
    const foliage = createFoliage(20, 3.8, random);
    for (const pod of createDistantPods(subject, random)) foliage.add(pod);
    drawBlurredLayer(foliage, 0.008, 0.82);
  }
  context.drawImage(
    studio.renderModel(focusedModel, CAMERA, width, height),
    0,
    0
  );
  drawSunlight(context);
  drawVignette(context);
  return context.canvas;
}
