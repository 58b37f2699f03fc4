import type { ReactNode } from 'react';
import { Pot, SoilSection } from '../parts/containers';
import {
  BROWN,
  GOLD,
  LIME,
  NAVY,
  PAPER,
  SOIL,
  WATER,
  YELLOW,
  YOUNG_LEAF,
} from '../parts/palette';
import { YoungPlant } from '../parts/plants';
import {
  Box,
  GroundShadow,
  Group,
  Line,
  Shape,
  Tube,
} from '../parts/primitives';
import { Roots, Seed, SeedLeaf, Seedling } from '../parts/seedlings';
import { Drop, Sun } from '../parts/symbols';

export function SeedlingCare(): ReactNode {
  return (
    <>
      <GroundShadow rx={175} />
      <Line d="M120 24V62M280 24V62" color={NAVY.light} width={4} />
      <Line
        d="M92 118L78 150M146 118L140 146M200 118V136M254 118L260 146M308 118L322 150"
        color={GOLD.base}
        width={7}
      />
      <Box frame={[76, 78, 248, 22]} radius={11} palette={YELLOW} />
      <Shape
        d="M56 88L70 60Q73 54 82 54H318Q327 54 330 60L344 88Z"
        palette={NAVY}
      />
      <Pot x={84} y={362} scale={0.64}>
        <Seedling scale={1.1} />
      </Pot>
      <Pot x={316} y={362} scale={0.64}>
        <Seedling hasTrueLeaves scaleX={-1} />
      </Pot>
      <Pot x={200} y={366} scale={0.72}>
        <Seedling hasTrueLeaves scale={1.08} />
      </Pot>
    </>
  );
}

export function StuckSeedCoats(): ReactNode {
  return (
    <>
      <GroundShadow rx={140} />
      <Tube
        d="M184 330C172 290 190 250 186 214"
        palette={YOUNG_LEAF}
        width={16}
      />
      <Shape
        d="M70 362C90 326 140 312 186 312S290 326 312 362Z"
        palette={SOIL}
        shade={10}
      />
      <Shape
        d="M186 220C126 196 128 132 188 92C170 136 172 180 186 220Z"
        palette={YOUNG_LEAF}
      />
      <Shape
        d="M186 220C250 200 258 136 204 92C214 138 206 180 186 220Z"
        palette={YOUNG_LEAF}
        shade={9}
      />
      <Seed x={196} y={82} rotation={14} scale={2.1} />
      <Drop x={294} y={84} scale={1.3} />
      <Drop x={314} y={164} scale={0.7} />
    </>
  );
}

export function DampingOff(): ReactNode {
  return (
    <>
      <SoilSection x={200} y={244} />
      <Roots x={106} y={250} scale={0.95} />
      <Seedling x={106} y={248} scale={1.2} hasTrueLeaves />
      <ellipse cx={204} cy={246} rx={36} ry={9} fill={SOIL.dark} />
      <Line d="M202 248Q196 276 204 298M200 268L186 282" color={BROWN.light} />
      <Tube d="M216 198C240 168 280 178 304 206" palette={LIME} width={11} />
      <Tube d="M202 246Q202 220 212 204" palette={BROWN} width={5} />
      <Tube d="M210 206L222 192" palette={BROWN} width={10} />
      <SeedLeaf x={303} y={204} rotation={120} scale={0.9} palette={YELLOW} />
      <SeedLeaf x={304} y={204} rotation={222} scale={0.75} palette={LIME} />
      <circle
        cx={206}
        cy={220}
        r={40}
        fill="none"
        stroke={GOLD.base}
        strokeWidth={5}
        strokeDasharray="10 11"
      />
      <Drop x={262} y={104} scale={0.8} />
      <Drop x={318} y={130} scale={0.6} />
    </>
  );
}

export function PottingUp(): ReactNode {
  return (
    <>
      <GroundShadow rx={170} />
      <Pot x={88} y={362} scale={0.62} palette={NAVY} />
      <Pot x={262} y={366} scale={1.02} scaleX={1.15} />
      <Group x={252} y={166} rotation={6}>
        <YoungPlant scale={0.8} />
        <Shape d="M-44 0Q0-12 44 0L35 56Q0 68-35 56Z" palette={SOIL}>
          <Roots scale={0.68} />
        </Shape>
      </Group>
      <Line
        d="M88 256C92 214 126 190 176 192M158 174L178 192L158 210"
        color={GOLD.base}
        width={9}
      />
    </>
  );
}

export function HardeningOff(): ReactNode {
  return (
    <>
      <GroundShadow rx={110} />
      <Sun x={312} y={80} />
      <Shape
        d="M280 148C254 148 254 114 280 114C284 88 324 86 332 110C364 102 376 148 344 148Z"
        palette={PAPER}
      />
      <Line
        d="M30 96H104C130 96 128 62 106 64Q94 66 94 76M48 120H128M24 144H76C98 144 98 172 80 172"
        color={WATER.base}
        width={7}
      />
      <Pot x={196} y={366} scale={0.95}>
        <YoungPlant rotation={5} scale={0.92} />
      </Pot>
    </>
  );
}
