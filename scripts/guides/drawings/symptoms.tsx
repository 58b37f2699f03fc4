import type { ReactNode } from 'react';
import { SoilSection } from '../parts/containers';
import { Leaf, LEAF_AREA } from '../parts/Leaf';
import {
  BROWN,
  CHARCOAL,
  CREAM,
  DARK_LEAF,
  LEAF,
  LIME,
  SOIL,
  STRAW,
  UNDERSIDE,
  WATER,
  WHITE,
  YELLOW,
  YOUNG_LEAF,
} from '../parts/palette';
import { Pod } from '../parts/Pod';
import {
  Group,
  Line,
  Oval,
  Scatter,
  Shape,
  Tube,
  type Transform,
} from '../parts/primitives';
import { Drop, Magnifier } from '../parts/symbols';

const BRONZED_LEAF = { light: '#c3c65c', base: '#8fa03c', dark: '#77692c' };
const BLOTCH = 'M-20-6C-22-20-4-22 4-17S24-14 21 0S14 20 0 18S-18 10-20-6Z';

/** Leaves room for a pod or the magnifier on the right. */
const LEAF_TRANSFORM = {
  x: 152,
  y: 346,
  rotation: -7,
  scale: 1.1,
  scaleX: 1.1,
};
const POD_TRANSFORM = {
  x: 312,
  y: 176,
  rotation: -4,
  scale: 0.88,
  scaleX: 1.1,
};

function TwistedLeaf(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Shape
        d="M0 0C-4-12-18-16-16-30C-24-42-12-48-14-60C-14-74 0-74 0-88C-2-100 2-106 2-116C6-136 26-146 40-136C24-128 32-114 26-104C32-90 20-82 20-70C20-56 10-52 12-40C16-24 4-14 0 0Z"
        palette={BRONZED_LEAF}
        shade={3}
      >
        <ellipse
          cx={-4}
          cy={-20}
          rx={30}
          ry={62}
          fill={YOUNG_LEAF.base}
          opacity={0.55}
        />
        <Line
          d="M-2-16L-15-30M-2-36L-13-54M4-62L0-84M-2-24L11-38M0-48L18-66M10-82L26-98"
          color={DARK_LEAF.base}
          width={2}
          opacity={0.7}
        />
        <Line
          d="M0 0C-4-30-4-44 6-68S10-116 24-134"
          color={LIME.light}
          width={2.5}
        />
      </Shape>
      <Shape
        d="M22-139C44-148 58-124 44-100C44-116 34-130 22-139Z"
        palette={BROWN}
        shade={2}
      />
    </Group>
  );
}

export function BroadMites(): ReactNode {
  return (
    <>
      <Leaf x={160} y={338} rotation={-80} scale={0.48} scaleX={-1} />
      <Tube
        d="M180 380C168 310 184 250 176 176M178 262Q240 206 296 216"
        palette={LEAF}
        width={13}
      />
      <TwistedLeaf x={174} y={272} rotation={-62} scale={0.86} scaleX={-1.1} />
      <TwistedLeaf x={174} y={236} rotation={-42} scale={1.05} scaleX={-1.1} />
      <TwistedLeaf x={178} y={208} rotation={38} scale={1.1} scaleX={1.1} />
      <TwistedLeaf x={174} y={192} rotation={-16} scale={1.05} scaleX={-1.1} />
      <TwistedLeaf x={176} y={180} rotation={4} scale={1.06} scaleX={1.1} />
      <Pod
        x={306}
        y={252}
        rotation={-4}
        scale={0.72}
        scaleX={-1}
        shape="lantern"
        palette={YOUNG_LEAF}
      >
        <Shape
          d="M-80-10H80V96Q50 128 26 106Q0 140-24 108Q-52 122-80 90Z"
          palette={BROWN}
        >
          <Scatter area={{ x: 0, y: 66, radiusX: 66, radiusY: 44 }} count={26}>
            <Line d="M-7 0L0 3L7-1" color={STRAW.base} width={2} />
          </Scatter>
        </Shape>
      </Pod>
    </>
  );
}

export function BacterialLeafSpot(): ReactNode {
  const spots = (
    <Scatter area={{ ...LEAF_AREA, radiusX: 76, radiusY: 116 }} count={24}>
      <circle r={15} fill={YELLOW.base} opacity={0.75} />
      <path
        d="M-9-6L2-10L10-3L7 8L-6 9Z"
        fill={BROWN.dark}
        stroke={SOIL.dark}
        strokeWidth={2.5}
      />
    </Scatter>
  );
  return (
    <>
      <Leaf {...LEAF_TRANSFORM} markings={spots} />
      <Pod {...POD_TRANSFORM} shape="bullet" palette={YOUNG_LEAF}>
        <Scatter area={{ x: 2, y: 108, radiusX: 30, radiusY: 70 }} count={10}>
          <Oval rx={7} ry={6} palette={BROWN} />
        </Scatter>
      </Pod>
    </>
  );
}

export function PowderyMildew(): ReactNode {
  const blotches = (
    <Scatter area={LEAF_AREA} count={9}>
      <path d={BLOTCH} fill={YELLOW.base} opacity={0.9} />
    </Scatter>
  );
  return (
    <>
      <Leaf x={226} y={338} rotation={26} scale={0.92} markings={blotches} />
      <Leaf x={172} y={348} rotation={-16} scale={1.08} palette={UNDERSIDE}>
        <Scatter area={{ ...LEAF_AREA, radiusX: 54, radiusY: 92 }} count={9}>
          <circle r={24} fill={WHITE} opacity={0.3} />
          <path d={BLOTCH} fill={WHITE} opacity={0.65} />
          <Scatter area={{ x: 0, y: 0, radiusX: 29, radiusY: 27 }} count={50}>
            <circle r={1.9} fill={WHITE} />
          </Scatter>
        </Scatter>
      </Leaf>
    </>
  );
}

export function MosaicViruses(): ReactNode {
  const area = { ...LEAF_AREA, y: -140, radiusX: 88, radiusY: 136 };
  const patch = 'M-16-10L-2-15L6-8L17-7L15 8L3 10L-4 17L-15 9Z';
  const mottling = (
    <>
      <Scatter area={area} count={30}>
        <path d={patch} fill={DARK_LEAF.dark} />
      </Scatter>
      <Scatter area={area} count={27}>
        <path d={patch} fill={LIME.base} />
      </Scatter>
      <Scatter area={area} count={13}>
        <path d={patch} fill={YELLOW.light} opacity={0.9} />
      </Scatter>
    </>
  );
  return (
    <>
      <Leaf {...LEAF_TRANSFORM} outline="puckered" markings={mottling} />
      <Pod {...POD_TRANSFORM} shape="bullet">
        <Scatter area={{ x: 2, y: 112, radiusX: 28, radiusY: 78 }} count={5}>
          <g fill="none" stroke={YELLOW.light} strokeWidth={3}>
            <circle r={16} />
            <circle r={7} />
          </g>
        </Scatter>
      </Pod>
    </>
  );
}

export function RootRot(): ReactNode {
  return (
    <>
      <SoilSection x={200} y={262} scale={0.92}>
        <path
          d="M-180 84q22-12 45 0t45 0t45 0t45 0t45 0t45 0t45 0t45 0V140H-180Z"
          fill={WATER.base}
          opacity={0.7}
        />
        <ellipse cy={40} rx={76} ry={54} fill={BROWN.light} opacity={0.75} />
        <Line
          d="M0 0Q6 40-2 78M0 12Q-30 22-42 52M2 20Q30 28 40 58M-24 26L-50 22M2 50L18 68"
          color={CHARCOAL.dark}
          width={6}
        />
      </SoilSection>
      <Tube
        d="M200 256C194 190 196 120 208 76C218 40 256 40 264 70M198 150C180 104 134 94 120 124M198 172C226 128 286 126 300 152M204 94C192 56 166 50 158 70"
        palette={LEAF}
        width={10}
      />
      <Leaf
        x={158}
        y={76}
        rotation={186}
        scale={0.3}
        scaleX={0.6}
        palette={UNDERSIDE}
        outline="puckered"
      />
      <Leaf
        x={265}
        y={76}
        rotation={176}
        scale={0.3}
        scaleX={-0.6}
        palette={UNDERSIDE}
        outline="puckered"
      />
      <Leaf
        x={118}
        y={132}
        rotation={188}
        scale={0.4}
        scaleX={0.62}
        palette={YELLOW}
        outline="puckered"
      />
      <Leaf
        x={302}
        y={158}
        rotation={174}
        scale={0.33}
        scaleX={-0.66}
        palette={UNDERSIDE}
        outline="puckered"
      />
      <Pod x={240} y={160} scale={0.3} />
      <Tube d="M200 262L197 218" palette={SOIL} width={14} />
      <Drop x={88} y={304} scale={0.5} />
      <Drop x={312} y={306} scale={0.5} />
    </>
  );
}

export function Edema(): ReactNode {
  return (
    <>
      <Leaf {...LEAF_TRANSFORM} palette={UNDERSIDE}>
        <Scatter area={{ x: -2, y: -122, radiusX: 34, radiusY: 96 }} count={64}>
          <Oval rx={4.2} palette={CREAM} />
        </Scatter>
        <Scatter area={{ x: -4, y: -100, radiusX: 58, radiusY: 60 }} count={18}>
          <Oval rx={4} palette={STRAW} />
        </Scatter>
      </Leaf>
      <Magnifier lensPalette={UNDERSIDE}>
        <Tube d="M-70 70Q-10 10 50-80" palette={LIME} width={12} />
        <Scatter area={{ x: 0, y: 0, radiusX: 64, radiusY: 64 }} count={13}>
          <Oval rx={16} palette={CREAM} shade={4} />
          <circle cx={-5} cy={-5} r={4} fill={WHITE} />
        </Scatter>
        <Oval x={30} y={38} rx={15} palette={BROWN} />
      </Magnifier>
    </>
  );
}
