import type { ReactNode } from 'react';
import { Pot } from '../parts/containers';
import {
  Aphid,
  FleaBeetle,
  FungusGnat,
  SpiderMite,
  ThripsAdult,
  WhiteflyAdult,
} from '../parts/insects';
import { Leaf, LEAF_AREA, LEAF_VEINS } from '../parts/Leaf';
import {
  CHARCOAL,
  DARK_LEAF,
  LIME,
  PAPER,
  PINK,
  STRAW,
  WHITE,
  YELLOW,
  YOUNG_LEAF,
} from '../parts/palette';
import { YoungPlant } from '../parts/plants';
import {
  GroundShadow,
  Group,
  Line,
  Oval,
  Scatter,
  Tube,
} from '../parts/primitives';
import { Magnifier } from '../parts/symbols';

/** Leaves room for the magnifier at its default position. */
const LEAF_TRANSFORM = {
  x: 150,
  y: 346,
  rotation: -7,
  scale: 1.1,
  scaleX: 1.08,
};

export function Aphids(): ReactNode {
  return (
    <>
      <Leaf
        x={120}
        y={290}
        rotation={-40}
        scale={0.5}
        scaleX={-1}
        palette={DARK_LEAF}
      />
      <Leaf
        x={150}
        y={190}
        rotation={48}
        scale={0.72}
        palette={DARK_LEAF}
        outline="puckered"
      >
        <Scatter area={{ ...LEAF_AREA, radiusX: 52 }} count={9}>
          <Aphid scale={0.32} />
        </Scatter>
      </Leaf>
      <Tube
        d="M142 380C128 310 142 250 130 190"
        palette={YOUNG_LEAF}
        width={16}
      />
      <Leaf
        x={128}
        y={192}
        rotation={-22}
        scale={0.6}
        palette={DARK_LEAF}
        outline="puckered"
      >
        <Scatter area={{ x: 0, y: -104, radiusX: 54, radiusY: 90 }} count={11}>
          <Aphid scale={0.36} />
        </Scatter>
      </Leaf>
      <Scatter area={{ x: 136, y: 256, radiusX: 14, radiusY: 84 }} count={10}>
        <Aphid scale={0.24} palette={PINK} />
      </Scatter>
      <Magnifier>
        <Aphid rotation={24} y={4} scale={1.05} />
      </Magnifier>
    </>
  );
}

const WEB_STRANDS = [
  'M10-298L-84-150M10-298L-40-140M10-298L14-136M10-298L58-144M10-298L88-150',
  'M-22-248Q-12-254-7-244Q2-252 11-242Q18-252 26-246Q30-254 36-248',
  'M-48-206Q-32-214-21-200Q-4-212 12-198Q26-212 39-203Q48-214 58-206',
  'M-74-166Q-50-176-34-158Q-10-174 14-154Q34-174 53-160Q66-176 80-166',
].join('');

export function SpiderMites(): ReactNode {
  const stippling = (
    <>
      <Scatter area={LEAF_AREA} count={14}>
        <circle r={36} fill={YELLOW.base} opacity={0.17} />
      </Scatter>
      <Scatter area={{ ...LEAF_AREA, radiusX: 84, y: -112 }} count={300}>
        <circle r={2} fill={STRAW.light} />
      </Scatter>
    </>
  );
  return (
    <>
      <Leaf {...LEAF_TRANSFORM} palette={DARK_LEAF} markings={stippling}>
        <path d="M10-298L-84-150Q0-170 88-150Z" fill={WHITE} opacity={0.16} />
        <Line d={WEB_STRANDS} color={WHITE} width={2} />
        <SpiderMite x={-24} y={-186} rotation={-30} scale={0.16} />
        <SpiderMite x={26} y={-222} rotation={50} scale={0.14} />
        <SpiderMite x={42} y={-178} rotation={120} scale={0.15} />
      </Leaf>
      <Magnifier>
        <SpiderMite rotation={-18} />
      </Magnifier>
    </>
  );
}

export function Thrips(): ReactNode {
  const scars = (
    <>
      <Group y={19} scaleX={1.04}>
        <g fill="none" stroke={PAPER.dark}>
          <path
            d={LEAF_VEINS}
            strokeWidth={21}
            strokeDasharray="58 90"
            opacity={0.55}
          />
          <path
            d={LEAF_VEINS}
            strokeWidth={11}
            strokeDasharray="34 16 14 14"
            opacity={0.9}
          />
          <path
            d={LEAF_VEINS}
            strokeWidth={3}
            strokeDasharray="14 12"
            stroke={WHITE}
          />
        </g>
      </Group>
      <Scatter area={{ ...LEAF_AREA, y: -120, radiusX: 58 }} count={70}>
        <circle r={2.2} fill={CHARCOAL.dark} />
      </Scatter>
    </>
  );
  return (
    <>
      <Leaf {...LEAF_TRANSFORM} markings={scars} />
      <Magnifier>
        <ThripsAdult rotation={38} />
      </Magnifier>
    </>
  );
}

export function Whitefly(): ReactNode {
  return (
    <>
      <Leaf {...LEAF_TRANSFORM} palette={DARK_LEAF}>
        <Scatter area={{ ...LEAF_AREA, radiusX: 64 }} count={17}>
          <WhiteflyAdult scale={0.24} />
        </Scatter>
      </Leaf>
      <WhiteflyAdult x={236} y={98} rotation={30} scale={0.32} />
      <WhiteflyAdult x={290} y={54} rotation={56} scale={0.28} />
      <WhiteflyAdult x={326} y={112} rotation={70} scale={0.3} />
      <Magnifier lensPalette={DARK_LEAF}>
        <WhiteflyAdult x={12} y={-6} rotation={24} />
        <Oval x={-56} y={-22} rx={9} ry={13} palette={LIME} />
        <Oval x={-36} y={-50} rx={8} ry={11} palette={LIME} />
      </Magnifier>
    </>
  );
}

export function FungusGnats(): ReactNode {
  return (
    <>
      <GroundShadow x={122} rx={90} />
      <Pot x={122} y={364} scale={1.1}>
        <Leaf x={-8} y={-22} rotation={-104} scale={0.28} palette={YELLOW} />
        <YoungPlant scale={0.86} />
      </Pot>
      <FungusGnat x={52} y={70} rotation={-30} scale={0.36} />
      <FungusGnat x={214} y={56} rotation={40} scale={0.4} />
      <FungusGnat x={268} y={112} rotation={80} scale={0.34} />
      <FungusGnat x={326} y={66} rotation={20} scale={0.3} />
      <FungusGnat x={112} y={312} rotation={-20} scale={0.34} />
      <FungusGnat x={164} y={246} rotation={60} scale={0.3} />
      <Magnifier>
        <FungusGnat rotation={16} />
      </Magnifier>
    </>
  );
}

export function FleaBeetles(): ReactNode {
  const holes = (
    <Scatter area={LEAF_AREA} count={58}>
      <circle r={5} />
    </Scatter>
  );
  return (
    <>
      <Leaf {...LEAF_TRANSFORM} holes={holes}>
        <FleaBeetle x={-34} y={-112} rotation={-30} scale={0.2} />
        <FleaBeetle x={14} y={-232} rotation={40} scale={0.2} />
      </Leaf>
      <path
        d="M206 98Q244 34 292 66"
        fill="none"
        stroke={CHARCOAL.light}
        strokeWidth={3}
        strokeDasharray="2 9"
      />
      <FleaBeetle x={310} y={84} rotation={130} scale={0.28} />
      <Magnifier>
        <FleaBeetle rotation={-20} />
      </Magnifier>
    </>
  );
}
