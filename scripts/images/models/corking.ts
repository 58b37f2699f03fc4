import { CanvasTexture, Mesh, MeshLambertMaterial } from 'three';
import { createCanvasContext } from './canvas';
import type { SceneRandom } from './random';

const TEXTURE_SIZE = 1024;
const LINE_COUNT = 170;

/** Returns an overlay on `skin` with the tan lengthwise cracks of a jalapeño. */
export function createCorking(skin: Mesh, random: SceneRandom): Mesh {
  const context = createCanvasContext(TEXTURE_SIZE, TEXTURE_SIZE);
  context.fillRect(0, 0, TEXTURE_SIZE, TEXTURE_SIZE);
  context.fillStyle = 'white';
  for (let index = 0; index < LINE_COUNT; index++) {
    const x = random.getFloat(0, TEXTURE_SIZE);
    const y = (0.22 + 0.55 * random.getFraction() ** 1.6) * TEXTURE_SIZE;
    context.globalAlpha = random.getFloat(0.35, 0.9);
    context.beginPath();
    context.ellipse(
      x,
      y,
      random.getFloat(0.7, 1.9),
      random.getFloat(6, 42),
      random.getJitter(0.08),
      0,
      2 * Math.PI
    );
    context.fill();
  }
  return new Mesh(
    skin.geometry,
    new MeshLambertMaterial({
      color: '#bfa877',
      alphaMap: new CanvasTexture(context.canvas),
      transparent: true,
    })
  );
}
