import { SeededRandom } from '@/dev/journal/random';

export interface Ellipse {
  x: number;
  y: number;
  radiusX: number;
  radiusY: number;
}

interface ScatteredPoint {
  x: number;
  y: number;
  rotation: number;
  scale: number;
}

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Spreads `count` points over `area` along a jittered spiral, so that few overlap. */
export function scatterPoints(area: Ellipse, count: number): ScatteredPoint[] {
  const random = new SeededRandom(count * 7919);
  return Array.from({ length: count }, (_, index) => {
    const distance = Math.sqrt((index + random.getFraction()) / count);
    const angle = count + index * GOLDEN_ANGLE + random.getFraction() * 0.5;
    return {
      x: area.x + Math.cos(angle) * distance * area.radiusX,
      y: area.y + Math.sin(angle) * distance * area.radiusY,
      rotation: random.getInteger(0, 359),
      scale: 0.6 + random.getFraction() * 0.6,
    };
  });
}

export function createEllipsePath(
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX
): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function createBoxPath(
  left: number,
  top: number,
  width: number,
  height: number,
  radius: number
): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${left + radius} ${top}`,
    `H${left + width - radius}${arc} ${radius} ${radius}`,
    `V${top + height - radius}${arc} ${-radius} ${radius}`,
    `H${left + radius}${arc} ${-radius} ${-radius}`,
    `V${top + radius}${arc} ${radius} ${-radius}Z`,
  ].join('');
}
