import type { ReactNode } from 'react';
import { Leaf } from './Leaf';
import {
  DARK_LEAF,
  LEAF,
  LIME,
  NAVY,
  ORANGE,
  PAPER,
  YOUNG_LEAF,
} from './palette';
import { Pod } from './Pod';
import { Group, Line, Oval, Shape, Tube, type Transform } from './primitives';

/** About 190 units tall, with its origin at soil level. */
export function YoungPlant(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Leaf
        x={-12}
        y={-42}
        rotation={-76}
        scale={0.33}
        scaleX={-0.9}
        palette={DARK_LEAF}
      />
      <Leaf
        x={11}
        y={-56}
        rotation={72}
        scale={0.34}
        scaleX={0.9}
        palette={DARK_LEAF}
      />
      <Tube d="M0 0C-5-40 4-80 0-124" palette={YOUNG_LEAF} />
      <Leaf x={-8} y={-92} rotation={-52} scale={0.3} scaleX={-0.9} />
      <Leaf x={8} y={-106} rotation={44} scale={0.29} scaleX={0.9} />
      <Leaf y={-128} rotation={-8} scale={0.21} palette={YOUNG_LEAF} />
    </Group>
  );
}

/** About 240 units tall, with its origin at soil level. */
export function FruitingPlant(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Leaf
        x={-38}
        y={-136}
        rotation={-78}
        scale={0.28}
        scaleX={-0.9}
        palette={DARK_LEAF}
      />
      <Leaf
        x={40}
        y={-142}
        rotation={74}
        scale={0.28}
        scaleX={0.9}
        palette={DARK_LEAF}
      />
      <Leaf
        y={-116}
        rotation={-2}
        scale={0.36}
        scaleX={0.9}
        palette={DARK_LEAF}
      />
      <Tube
        d="M0 0Q-4-50 0-92Q-34-120-44-166M0-92Q36-122 42-172M0-92V-112"
        palette={LEAF}
      />
      <Leaf x={-46} y={-168} rotation={-42} scale={0.26} scaleX={-0.9} />
      <Leaf x={44} y={-174} rotation={38} scale={0.26} scaleX={0.9} />
      <Leaf x={-42} y={-170} rotation={14} scale={0.2} palette={YOUNG_LEAF} />
      <Leaf x={40} y={-178} rotation={-18} scale={0.21} palette={YOUNG_LEAF} />
      <Pod x={-46} y={-114} rotation={10} scale={0.36} />
      <Pod x={54} y={-128} rotation={-16} scale={0.34} scaleX={-1} />
      <Pod
        x={24}
        y={-88}
        rotation={-4}
        scale={0.26}
        scaleX={-1}
        palette={ORANGE}
      />
    </Group>
  );
}

const PETAL_ANGLES = [0, 60, 120, 180, 240, 300];

/** An open flower, seen from the front and centered on its origin. */
export function Flower(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      {PETAL_ANGLES.map(angle => (
        <Group key={angle} rotation={angle}>
          <Shape
            d="M0 0C-26-16-20-40 0-58C20-40 26-16 0 0Z"
            palette={PAPER}
            shade={3}
          />
          <Line d="M0-26V-42" color={PAPER.dark} width={1.5} />
        </Group>
      ))}
      {PETAL_ANGLES.map(angle => (
        <Group key={angle} rotation={angle + 30}>
          <ellipse cy={-16} rx={3.5} ry={7} fill={NAVY.light} />
        </Group>
      ))}
      <Oval rx={9} palette={LIME} />
    </Group>
  );
}
