import type { ReactNode } from 'react';
import { SeedPacket, SoilSection, Tray } from '../parts/containers';
import {
  CREAM,
  GLASS,
  GOLD,
  LEAF,
  NAVY,
  ORANGE,
  PAPER,
  RED,
  WATER,
  YOUNG_LEAF,
} from '../parts/palette';
import {
  Box,
  GroundShadow,
  Group,
  Highlight,
  Line,
  Oval,
  Scatter,
  Shape,
  Tube,
} from '../parts/primitives';
import {
  Roots,
  Seed,
  SeedLeaf,
  Seedling,
  SproutedSeed,
} from '../parts/seedlings';
import { Drop } from '../parts/symbols';

export function WhenToSow(): ReactNode {
  return (
    <>
      <GroundShadow rx={165} />
      <Group x={40} y={72} rotation={-3}>
        <Box frame={[0, 0, 250, 270]} radius={18} palette={PAPER}>
          <rect width={250} height={62} fill={RED.base} />
          {Array.from({ length: 20 }, (_, index) => (
            <rect
              key={index}
              x={22 + (index % 5) * 43}
              y={84 + Math.floor(index / 5) * 43}
              width={30}
              height={30}
              rx={8}
              fill={index === 6 ? LEAF.base : GLASS.base}
            />
          ))}
        </Box>
        <circle
          cx={80}
          cy={142}
          r={28}
          fill="none"
          stroke={GOLD.base}
          strokeWidth={6}
        />
        <Tube d="M60-16V22M190-16V22" palette={NAVY} width={15} />
      </Group>
      <SeedPacket x={292} y={264} rotation={9} />
      <Seed x={186} y={352} rotation={70} scale={0.6} />
      <Seed x={150} y={358} rotation={-40} scale={0.55} />
    </>
  );
}

export function SowingSeeds(): ReactNode {
  return (
    <>
      <SoilSection x={200} y={232} />
      <Seed x={68} y={272} rotation={-30} scale={0.85} />
      <SproutedSeed x={130} y={270} scale={0.85} />
      <Roots x={196} y={262} scale={0.62} scaleX={0.7} />
      <Tube
        d="M196 262C192 226 186 176 208 172Q222 172 222 186"
        palette={YOUNG_LEAF}
        width={10}
      />
      <SeedLeaf x={222} y={182} rotation={176} scale={0.5} />
      <Roots x={292} y={250} />
      <Seedling x={292} y={250} scale={1.5} scaleX={0.92} />
      <Drop x={84} y={160} scale={0.75} />
      <Drop x={130} y={106} scale={0.95} />
    </>
  );
}

export function GerminationTemperature(): ReactNode {
  return (
    <>
      <GroundShadow rx={175} />
      <Box frame={[22, 338, 290, 22]} radius={11} palette={ORANGE} />
      {[124, 210].map(x => (
        <Line
          key={x}
          d={`M${x} 124c-16-18 16-28 0-46s8-24 4-30`}
          color={ORANGE.light}
          width={7}
        />
      ))}
      <Tray x={167} y={274} scale={0.9}>
        <Seedling x={-96} scale={0.75} />
        <Seedling scale={1.15} />
        <Seedling x={96} scale={0.7} scaleX={-1} />
      </Tray>
      <Group x={338} y={318}>
        <Shape
          d="M-22-236A22 22 0 0 1 22-236V-32A39 39 0 1 1-22-32Z"
          palette={PAPER}
          shade={4}
        />
        <Tube d="M0 0V-176" palette={RED} width={16} />
        <Oval rx={26} palette={RED} />
        <Highlight d="M-15-2Q-14-13-4-15" width={5} />
        <Line
          d="M-21-220h9m-9 32h9m-9 32h9m-9 32h9m-9 32h9m-9 32h9"
          color={NAVY.light}
        />
      </Group>
    </>
  );
}

export function PaperTowelMethod(): ReactNode {
  return (
    <>
      <Group x={196} y={204} rotation={-6}>
        <Box frame={[-140, -160, 280, 320]} radius={18} palette={GLASS} />
        <Line d="M-139-134H139" color={WATER.dark} width={6} />
        <Line d="M-139-122H139" color={RED.light} width={4} />
        <Box frame={[70, -146, 30, 34]} palette={NAVY} shade={3} />
        <Box frame={[-116, -96, 228, 232]} palette={PAPER}>
          <path
            d="M-104-30C-100-100 10-70 50-80C120-84 92 0 100 50C104 140 20 116-30 122C-120 126-98 40-104-30Z"
            fill={WATER.light}
            opacity={0.5}
          />
        </Box>
        <Seed x={-66} y={-40} rotation={30} />
        <SproutedSeed y={-48} rotation={-10} />
        <Seed x={62} y={-36} rotation={-60} />
        <SproutedSeed x={-64} y={44} rotation={10} scaleX={-1} />
        <Seed x={-4} y={70} rotation={140} />
        <SproutedSeed x={56} y={42} rotation={-14} />
      </Group>
      <Drop x={346} y={326} scale={1.25} />
    </>
  );
}

export function StoringSeeds(): ReactNode {
  return (
    <>
      <GroundShadow rx={170} />
      <SeedPacket x={298} y={262} rotation={10} />
      <Shape
        d="M80 96V116C56 126 46 142 46 168V330Q46 362 78 362H210Q242 362 242 330V168C242 142 232 126 208 116V96Z"
        palette={GLASS}
        shade={9}
      >
        <path
          d="M54 280Q140 240 232 280V330Q232 354 208 354H80Q54 354 54 330Z"
          fill={GOLD.dark}
          opacity={0.6}
        />
        <Scatter area={{ x: 143, y: 304, radiusX: 82, radiusY: 44 }} count={48}>
          <Seed scale={0.72} />
        </Scatter>
        <Line d="M66 240V170Q66 150 80 140" color={PAPER.light} width={9} />
      </Shape>
      <Box frame={[68, 58, 152, 42]} radius={10} palette={GOLD}>
        <Line
          d="M90 70v18m22-18v18m22-18v18m22-18v18m22-18v18m22-18v18"
          color={GOLD.dark}
        />
      </Box>
      <Box frame={[94, 162, 104, 66]} palette={CREAM} shade={3} />
      <Line d="M112 186H180" color={NAVY.base} width={7} />
      <Line d="M124 206H168" color={RED.light} width={6} />
    </>
  );
}
