import type { ReactNode } from 'react';
import { Leaf } from './Leaf';
import {
  CREAM,
  DARK_LEAF,
  STRAW,
  VEIN,
  YOUNG_LEAF,
  type Palette,
} from './palette';
import { Group, Line, Shape, Tube, type Transform } from './primitives';

/** About 40 units wide, with the root end at the bottom. */
export function Seed(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Shape
        d="M2 22C-2 16-20 16-20-2C-20-26 20-26 20-2C20 8 12 12 9 20Q6 25 2 22Z"
        palette={STRAW}
        shade={3}
      >
        <Line
          d="M-10 2C-14-14 8-16 10-4"
          color={STRAW.dark}
          width={2}
          opacity={0.5}
        />
      </Shape>
    </Group>
  );
}

export function SproutedSeed(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Tube d="M5 18C10 38-12 44-4 68" palette={CREAM} width={8} />
      <Seed />
    </Group>
  );
}

export function SeedLeaf({
  palette = YOUNG_LEAF,
  ...transform
}: Transform & { palette?: Palette }): ReactNode {
  return (
    <Group {...transform}>
      <Shape
        d="M0 0C-20-20-18-56 2-84C20-56 20-20 0 0Z"
        palette={palette}
        shade={5}
      >
        <Line d="M0 0Q-2-36 1-66" color={VEIN} width={2} />
      </Shape>
    </Group>
  );
}

/** About 150 units tall, with its origin at soil level. */
export function Seedling({
  hasTrueLeaves = false,
  ...transform
}: Transform & { hasTrueLeaves?: boolean }): ReactNode {
  const spread = hasTrueLeaves ? 82 : 56;
  return (
    <Group {...transform}>
      <Tube d="M0 0C-6-30 4-56 0-88" palette={YOUNG_LEAF} width={8} />
      {hasTrueLeaves && (
        <>
          <Leaf
            x={-3}
            y={-94}
            rotation={-32}
            scale={0.27}
            scaleX={-0.85}
            palette={DARK_LEAF}
          />
          <Leaf x={4} y={-94} rotation={26} scale={0.31} scaleX={0.85} />
        </>
      )}
      <SeedLeaf y={-84} rotation={-spread} scale={0.9} />
      <SeedLeaf y={-84} rotation={spread - 4} scale={0.9} />
    </Group>
  );
}

/** Spreads about 90 units down from its origin. */
export function Roots(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Line
        d="M0 0C4 30-6 56 2 90M0 8C-16 22-34 28-42 58M1 14C18 26 36 34 40 64"
        color={CREAM.base}
        width={4.5}
      />
      <Line
        d="M0 38Q-18 52-20 78M0 46Q16 58 20 80M-22 25Q-40 24-52 34M24 31Q42 28 52 40M-36 44L-30 62M34 46L28 62"
        color={CREAM.base}
        width={2.5}
      />
    </Group>
  );
}
