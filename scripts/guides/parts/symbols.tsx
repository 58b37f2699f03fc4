import type { ReactNode } from 'react';
import {
  CREAM,
  GOLD,
  NAVY,
  ORANGE,
  WATER,
  YELLOW,
  type Palette,
} from './palette';
import {
  Group,
  Highlight,
  Line,
  Oval,
  Shape,
  Tube,
  type PartProps,
  type Transform,
} from './primitives';

interface MagnifierProps extends PartProps {
  lensPalette?: Palette;
}

/** A lens with a radius of 86 units, by default at the lower right of the canvas. */
export function Magnifier({
  lensPalette = CREAM,
  children,
  ...transform
}: MagnifierProps): ReactNode {
  return (
    <Group x={286} y={250} {...transform}>
      <Tube d="M50 72L62 90" palette={GOLD} width={15} />
      <Tube d="M64 93L84 122" palette={NAVY} width={22} />
      <Oval rx={86} palette={lensPalette} shade={-6}>
        {children}
      </Oval>
      <circle r={89} fill="none" stroke={NAVY.base} strokeWidth={10} />
      <circle r={84} fill="none" stroke={GOLD.base} strokeWidth={2.5} />
      <Highlight d="M-84-30A89 89 0 0 1-30-84" width={3} />
    </Group>
  );
}

export function Drop(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Shape
        d="M0-34C8-18 22-6 22 10A22 22 0 0 1-22 10C-22-6-8-18 0-34Z"
        palette={WATER}
        shade={4}
      />
      <Highlight d="M-12 4Q-15 14-8 20" width={5} />
    </Group>
  );
}

export function Sun(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      {Array.from({ length: 12 }, (_, index) => (
        <Group key={index} rotation={index * 30}>
          <Line d="M0-52V-64" color={GOLD.base} width={7} />
        </Group>
      ))}
      <Oval rx={39} palette={GOLD} />
    </Group>
  );
}

/** 100 units tall, with its origin at the base. */
export function Flame({
  palette = ORANGE,
  ...transform
}: Transform & { palette?: Palette }): ReactNode {
  return (
    <Group {...transform}>
      <Shape
        d="M0 0C-36 0-46-34-28-62Q-26-50-18-46C-22-70-10-88 6-100C4-80 18-72 24-56Q30-60 31-68C48-38 38 0 0 0Z"
        palette={palette}
        shade={4}
      />
      <path
        d="M0-4C-22-4-24-26-12-38Q-10-30-5-29C-6-42-2-52 5-58C6-44 20-36 20-22Q18-4 0-4Z"
        fill={YELLOW.light}
      />
    </Group>
  );
}
