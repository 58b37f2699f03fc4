import type { SceneRandom } from '../models/random';

const BOKEH_DISC_COUNT = 46;

/** Fills the canvas with `gradient`, spacing `colors` evenly along it. */
function fillGradient(
  context: CanvasRenderingContext2D,
  gradient: CanvasGradient,
  colors: string[]
): void {
  colors.forEach((color, index) =>
    gradient.addColorStop(index / (colors.length - 1), color)
  );
  context.fillStyle = gradient;
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
}

export function drawBackdrop(context: CanvasRenderingContext2D): void {
  const { width, height } = context.canvas;
  fillGradient(
    context,
    context.createLinearGradient(0.2 * width, 0, 0.6 * width, height),
    ['#eef0c0', '#8fae58', '#3c6230', '#16301a']
  );
}

/** Draws the discs that distant highlights become when out of focus. */
export function drawBokeh(
  context: CanvasRenderingContext2D,
  random: SceneRandom
): void {
  const { width, height } = context.canvas;
  for (let index = 0; index < BOKEH_DISC_COUNT; index++) {
    const x = random.getFloat(0, width);
    const y = 0.85 * height * random.getFraction() ** 1.5;
    const radius = width * random.getFloat(0.018, 0.042);
    const gradient = context.createRadialGradient(
      x,
      y,
      0.78 * radius,
      x,
      y,
      radius
    );
    gradient.addColorStop(
      0,
      `rgb(245 250 190 / ${random.getFloat(0.05, 0.24)})`
    );
    gradient.addColorStop(1, 'rgb(245 250 190 / 0)');
    context.fillStyle = gradient;
    context.fillRect(x - radius, y - radius, 2 * radius, 2 * radius);
  }
}

/** Draws a warm haze from the corner of the key light. */
export function drawSunlight(context: CanvasRenderingContext2D): void {
  const radius = 0.7 * context.canvas.width;
  fillGradient(context, context.createRadialGradient(0, 0, 0, 0, 0, radius), [
    '#ffeeaa70',
    '#ffe49618',
    '#ffe49600',
  ]);
}

export function drawVignette(context: CanvasRenderingContext2D): void {
  const { width, height } = context.canvas;
  const [x, y] = [0.45 * width, 0.42 * height];
  fillGradient(
    context,
    context.createRadialGradient(x, y, 0.35 * width, x, y, 0.75 * width),
    ['#06120800', '#06120860']
  );
}
