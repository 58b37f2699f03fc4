import type { ReactNode } from 'react';
import { Pot } from '../parts/containers';
import { WateringCan } from '../parts/equipment';
import { Leaf } from '../parts/Leaf';
import {
  BROWN,
  CREAM,
  DARK_LEAF,
  LEAF,
  ORANGE,
  PAPER,
  STRAW,
  WATER,
  WHITE,
  YELLOW,
  YOUNG_LEAF,
} from '../parts/palette';
import { Flower, YoungPlant } from '../parts/plants';
import { Calyx, Pod } from '../parts/Pod';
import {
  Box,
  GroundShadow,
  Group,
  Line,
  Scatter,
  Shape,
  Tube,
  type Transform,
} from '../parts/primitives';
import { Drop, Sun } from '../parts/symbols';

export function Watering(): ReactNode {
  return (
    <>
      <GroundShadow x={286} y={372} rx={80} />
      <WateringCan x={122} y={124} rotation={26} scale={0.92} />
      <Drop x={288} y={132} rotation={-36} scale={0.32} />
      <Drop x={318} y={150} rotation={-30} scale={0.36} />
      <Drop x={284} y={166} rotation={-16} scale={0.32} />
      <Drop x={336} y={186} rotation={-14} scale={0.34} />
      <Drop x={308} y={186} rotation={-10} scale={0.28} />
      <Pot x={286} y={374} scale={0.62} scaleX={1.15}>
        <YoungPlant scale={0.94} />
      </Pot>
    </>
  );
}

function FallenFlower(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Shape
        d="M-16 4C-30 20-34 40-30 58L-14 46L0 66L14 46L30 58C34 40 30 20 16 4Z"
        palette={PAPER}
      >
        <Line d="M-8 14L-14 46M8 14L14 46" color={PAPER.dark} width={2} />
      </Shape>
      <Group scale={0.55}>
        <Calyx palette={YELLOW} />
      </Group>
    </Group>
  );
}

export function FlowerDrop(): ReactNode {
  return (
    <>
      <Leaf x={84} y={122} rotation={168} scale={0.56} palette={DARK_LEAF} />
      <Leaf x={130} y={100} rotation={128} scale={0.52} palette={DARK_LEAF} />
      <Tube d="M28 136C100 92 180 76 262 84" palette={LEAF} width={13} />
      <Leaf x={266} y={84} rotation={86} scale={0.39} />
      <Leaf x={130} y={88} rotation={54} scale={0.33} palette={YOUNG_LEAF} />
      <Tube
        d="M122 98Q150 124 142 170M236 84Q252 100 252 122"
        palette={YOUNG_LEAF}
        width={8}
      />
      <Flower x={140} y={196} rotation={12} scale={1.3} />
      <FallenFlower x={290} y={200} rotation={-28} scale={1.1} />
      <FallenFlower x={232} y={312} rotation={36} />
      <Line
        d="M260 146v18M318 140v26M206 268v16"
        color={STRAW.dark}
        width={4}
      />
    </>
  );
}

export function BlossomEndRot(): ReactNode {
  return (
    <>
      <Sun x={338} y={70} scale={0.72} />
      <Pod
        x={116}
        y={104}
        rotation={4}
        scale={1.2}
        scaleX={1.15}
        shape="bullet"
      >
        <Shape
          d="M-50 160C-30 136-14 152 2 142S36 146 50 140V240H-50Z"
          palette={STRAW}
        />
        <Shape
          d="M-40 176C-20 156-6 170 6 162S30 166 44 160V240H-40Z"
          palette={BROWN}
          shade={-7}
        />
        <Line
          d="M-18 188Q0 178 20 186M-12 203Q0 196 12 201"
          color={BROWN.dark}
        />
      </Pod>
      <Pod
        x={256}
        y={136}
        rotation={-10}
        scale={1.04}
        scaleX={1.15}
        shape="bullet"
        palette={YOUNG_LEAF}
      >
        <Shape
          d="M16 42C34 34 50 46 50 70S46 128 26 130C6 130 8 108 2 92S0 50 16 42Z"
          palette={CREAM}
          shade={-4}
        >
          <Line
            d="M14 62L36 58M12 80L40 76M16 98L38 95M20 114L34 112"
            color={STRAW.dark}
            width={2}
          />
        </Shape>
      </Pod>
    </>
  );
}

export function Ripening(): ReactNode {
  return (
    <>
      <Leaf x={140} y={76} rotation={-68} scale={0.36} palette={DARK_LEAF} />
      <Leaf x={232} y={70} rotation={66} scale={0.38} />
      <Pod x={88} y={146} scale={0.76} palette={YOUNG_LEAF} />
      <Pod x={196} y={130} scale={0.88} palette={ORANGE}>
        <path
          d="M-50 0H50V70Q36 110 22 70Q8 124-6 74Q-24 108-50 60Z"
          fill={YOUNG_LEAF.base}
          opacity={0.7}
        />
      </Pod>
      <Pod x={308} y={140} rotation={-3} scale={0.94} />
      <Tube d="M34 116C130 72 250 62 368 86" palette={LEAF} width={13} />
    </>
  );
}

export function Overwintering(): ReactNode {
  return (
    <>
      <Box frame={[64, 28, 272, 300]} radius={16} palette={PAPER} />
      <Box frame={[82, 46, 234, 264]} palette={WATER} shade={-5}>
        <Scatter
          area={{ x: 200, y: 150, radiusX: 140, radiusY: 120 }}
          count={34}
        >
          <circle r={4} fill={WHITE} opacity={0.9} />
        </Scatter>
        <Shape d="M70 268Q130 232 200 264T330 250V320H70Z" palette={PAPER} />
        <Line d="M80 122H320M199 40V122" color={PAPER.base} width={9} />
      </Box>
      <Box frame={[36, 326, 328, 44]} radius={10} palette={STRAW} shade={12} />
      <Pot x={200} y={354} scale={0.84}>
        <Tube
          d="M0 0Q-4-30 0-56L-40-100L-46-128M0-56L38-104L62-120M30-94L24-134"
          palette={BROWN}
          width={14}
        />
        <Leaf
          x={-42}
          y={-98}
          rotation={-72}
          scale={0.16}
          palette={YOUNG_LEAF}
        />
        <Leaf x={24} y={-78} rotation={78} scale={0.17} palette={YOUNG_LEAF} />
        <Leaf
          x={20}
          y={-120}
          rotation={-44}
          scale={0.11}
          palette={YOUNG_LEAF}
        />
      </Pot>
    </>
  );
}
