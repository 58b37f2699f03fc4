import type { ReactNode } from 'react';
import { Leaf } from './Leaf';
import { CREAM, GOLD, LEAF, NAVY, ORANGE, RED, WATER } from './palette';
import {
  Box,
  Group,
  Highlight,
  Line,
  Oval,
  Shape,
  Tube,
  type Transform,
} from './primitives';

/** 120 units wide and 240 tall, with its origin at the base. */
export function FeedBottle(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Shape
        d="M-22-212V-196C-26-178-60-176-60-144V-18Q-60 0-42 0H42Q60 0 60-18V-144C60-176 26-178 22-196V-212Z"
        palette={NAVY}
        shade={10}
      >
        <Highlight d="M-46-148Q-44-162-28-170" width={6} />
      </Shape>
      <Box frame={[-28, -240, 56, 32]} radius={6} palette={GOLD}>
        <Line d="M-14-232v16m13-16v16m13-16v16" color={GOLD.dark} />
      </Box>
      <Box frame={[-46, -134, 90, 112]} palette={CREAM} shade={4} />
      <Leaf x={-10} y={-64} rotation={20} scale={0.21} />
      {[LEAF, ORANGE, RED].map(({ base }, index) => (
        <circle key={base} cx={index * 24 - 26} cy={-41} r={8} fill={base} />
      ))}
    </Group>
  );
}

/** Centered on its body, with the spout on the right. */
export function WateringCan(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Tube d="M-48-40C-116-56-116 44-54 36" palette={WATER} width={15} />
      <Shape d="M46 16L126-52L136-40L52 50Z" palette={WATER} />
      <Group x={134} y={-50} rotation={48}>
        <Shape d="M-9 8L-25-18H25L9 8Z" palette={GOLD} />
        <Oval y={-19} rx={26} ry={7} palette={GOLD} />
      </Group>
      <Shape
        d="M-50-58H50L60 50Q60 64 44 64H-44Q-60 64-60 50Z"
        palette={WATER}
        shade={12}
      >
        <Line
          d="M-60-30Q0-18 60-30M-62 38Q0 50 62 38"
          color={WATER.dark}
          width={4}
        />
        <Highlight d="M-36-10L-39 24" />
      </Shape>
      <Oval y={-58} rx={50} ry={10} palette={NAVY} shade={-5} />
    </Group>
  );
}
