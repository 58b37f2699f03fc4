import type { ReactNode } from 'react';
import { Pot } from '../parts/containers';
import { FeedBottle } from '../parts/equipment';
import { Leaf, LEAF_MIDRIB, LEAF_OUTLINES, LEAF_VEINS } from '../parts/Leaf';
import {
  BROWN,
  CHARCOAL,
  GLASS,
  GOLD,
  LEAF,
  LIME,
  NAVY,
  ORANGE,
  RED,
  STRAW,
  WATER,
  WHITE,
  YELLOW,
} from '../parts/palette';
import { FruitingPlant, YoungPlant } from '../parts/plants';
import {
  Box,
  GroundShadow,
  Group,
  Line,
  Oval,
  Scatter,
  Shape,
  Tube,
} from '../parts/primitives';
import { Roots, Seedling } from '../parts/seedlings';

export function FeedingByStage(): ReactNode {
  return (
    <>
      <GroundShadow rx={180} />
      <Pot x={284} y={364} scale={0.88}>
        <FruitingPlant scale={1.04} scaleX={0.94} />
      </Pot>
      <Pot x={152} y={364} scale={0.62}>
        <YoungPlant />
      </Pot>
      <Pot x={60} y={364} scale={0.44}>
        <Seedling scale={1.1} />
      </Pot>
    </>
  );
}

export function FeedingByMedium(): ReactNode {
  const seedling = <Seedling hasTrueLeaves scale={0.88} scaleX={1.2} />;
  return (
    <>
      <Pot x={112} y={192} scale={0.64} scaleX={1.1}>
        {seedling}
      </Pot>
      <Pot
        x={288}
        y={192}
        scale={0.64}
        scaleX={1.1}
        palette={NAVY}
        soilPalette={CHARCOAL}
      >
        {seedling}
      </Pot>
      <Pot
        x={112}
        y={380}
        scale={0.64}
        scaleX={1.1}
        palette={BROWN}
        soilPalette={BROWN}
      >
        {seedling}
        <Scatter area={{ x: 0, y: 68, radiusX: 50, radiusY: 38 }} count={30}>
          <Line d="M-9 0Q0-5 9 0" color={STRAW.base} width={2} />
        </Scatter>
      </Pot>
      <Pot
        x={288}
        y={380}
        scale={0.64}
        scaleX={1.1}
        palette={WATER}
        soilPalette={GLASS}
      >
        <Roots y={16} scale={0.95} scaleX={0.85} />
        {seedling}
      </Pot>
    </>
  );
}

const NUTRIENT_DISCS = [
  { y: 104, palette: LEAF, letter: 'M-14 18V-18L14 18V-18' },
  { y: 206, palette: ORANGE, letter: 'M-11 18V-18H2C20-18 20 5 2 5H-11' },
  { y: 308, palette: RED, letter: 'M-12-18V18M13-18L-11 4M-2-3L14 18' },
];

export function ReadingAFeedLabel(): ReactNode {
  return (
    <>
      <GroundShadow x={136} rx={104} />
      <FeedBottle x={136} y={362} scale={1.3} />
      {NUTRIENT_DISCS.map(({ y, palette, letter }) => (
        <Group key={y} x={304} y={y}>
          <Oval rx={44} palette={palette} />
          <Line d={letter} color={WHITE} width={8} />
        </Group>
      ))}
    </>
  );
}

export function CocoAndHydro(): ReactNode {
  return (
    <>
      <GroundShadow rx={170} />
      <YoungPlant x={160} y={212} />
      <Box frame={[48, 214, 304, 148]} radius={22} palette={GLASS}>
        <Shape
          d="M40 252q20-10 40 0t40 0t40 0t40 0t40 0t40 0t40 0t40 0V370H40Z"
          palette={WATER}
          shade={18}
        />
        <Scatter
          area={{ x: 200, y: 308, radiusX: 140, radiusY: 42 }}
          count={17}
        >
          <circle
            r={6}
            fill="none"
            stroke={WHITE}
            strokeWidth={2}
            opacity={0.7}
          />
        </Scatter>
        <Roots x={160} y={240} scale={1.2} />
        <Shape d="M126 216L134 250H186L194 216Z" palette={CHARCOAL} />
        <Tube d="M310 216V292" palette={CHARCOAL} width={16} />
      </Box>
      <Box frame={[38, 206, 324, 20]} palette={NAVY} />
      <Box frame={[282, 84, 56, 124]} radius={16} palette={NAVY} />
      <Box frame={[292, 100, 34, 44]} radius={6} palette={LIME} shade={-3} />
      <Line d="M300 134v-8m9 8v-16m9 16v-24" color={NAVY.dark} width={5} />
      <Oval x={309} y={172} rx={10} palette={GOLD} />
    </>
  );
}

export function NutrientDeficiencies(): ReactNode {
  const scorchedEdge = (
    <>
      <Line d={LEAF_OUTLINES.puckered} color={YELLOW.base} width={52} />
      <Line d={LEAF_OUTLINES.puckered} color={BROWN.base} width={22} />
      <Line d={LEAF_OUTLINES.flat} color={BROWN.base} width={18} />
    </>
  );
  const greenVeins = (
    <Line d={LEAF_VEINS + LEAF_MIDRIB} color={LEAF.base} width={17} />
  );
  return (
    <>
      <Leaf
        x={156}
        y={326}
        rotation={-38}
        scale={0.72}
        scaleX={-0.95}
        palette={YELLOW}
        veinColor={STRAW.light}
      />
      <Leaf
        x={246}
        y={326}
        rotation={38}
        scale={0.72}
        scaleX={0.95}
        markings={scorchedEdge}
      />
      <Tube
        d="M202 280Q204 330 200 368M172 348L200 366L230 348"
        palette={LEAF}
        width={7}
      />
      <Leaf
        x={200}
        y={262}
        scale={0.78}
        scaleX={0.92}
        palette={YELLOW}
        markings={greenVeins}
      />
    </>
  );
}
