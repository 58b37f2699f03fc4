import type { ReactNode } from 'react';
import {
  CREAM,
  DARK_RED,
  GLASS,
  GOLD,
  HEAT_PALETTES,
  NAVY,
  ORANGE,
  PAPER,
  PINK,
  RED,
  STRAW,
} from '../parts/palette';
import { CutPod, Pod } from '../parts/Pod';
import {
  Box,
  GroundShadow,
  Group,
  Highlight,
  Line,
  Oval,
  Scatter,
  Shape,
  Symmetric,
  Tube,
} from '../parts/primitives';
import { Seed } from '../parts/seedlings';
import { Flame, Magnifier } from '../parts/symbols';

export function ScovilleScale(): ReactNode {
  return (
    <Group x={200} y={262}>
      {HEAT_PALETTES.map((palette, index) => (
        <Group key={palette.base} rotation={(index - 2) * 42}>
          <Shape
            d="M-59-168A178 178 0 0 1 59-168L41-117A124 124 0 0 0-41-117Z"
            palette={palette}
          />
          <Line d="M0-108V-98" color={NAVY.light} width={5} />
        </Group>
      ))}
      <Pod x={-26} y={36} rotation={-146} scale={0.66} />
    </Group>
  );
}

export function MeasuringHeat(): ReactNode {
  return (
    <>
      <GroundShadow rx={180} />
      <Shape
        d="M92 90V180L28 326Q16 362 52 362H180Q216 362 204 326L140 180V90Z"
        palette={GLASS}
      >
        <Shape
          d="M10 240Q70 226 116 240T220 236V370H10Z"
          palette={RED}
          shade={20}
        />
        <Scatter area={{ x: 116, y: 300, radiusX: 52, radiusY: 40 }} count={8}>
          <circle r={6} fill={PINK.base} opacity={0.7} />
        </Scatter>
        <Highlight d="M92 214L48 322" />
      </Shape>
      <Box frame={[80, 76, 72, 18]} palette={GLASS} shade={3} />
      {[ORANGE, GOLD, CREAM].map((palette, index) => (
        <Group key={palette.base} x={246 + index * 50} y={176}>
          <Box frame={[-17, 0, 34, 172]} radius={17} palette={GLASS} shade={3}>
            <Box frame={[-18, 62, 36, 112]} radius={2} palette={palette} />
            <Highlight d="M-7 76V146" width={5} />
          </Box>
          <Box frame={[-21, -2, 42, 14]} radius={6} palette={GLASS} shade={3} />
        </Group>
      ))}
      <Box frame={[218, 208, 156, 14]} radius={6} palette={NAVY} />
      <Box frame={[218, 346, 156, 16]} radius={6} palette={NAVY} />
      <Pod x={326} y={84} rotation={66} scale={0.54} />
    </>
  );
}

export function WhyRangesVary(): ReactNode {
  return [0.45, 0.9, 1.5].map((flameScale, index) => (
    <Group key={flameScale} x={76 + index * 124}>
      <Flame y={176} scale={flameScale} />
      <Pod y={238} scale={0.78} shape="lantern" palette={ORANGE} />
    </Group>
  ));
}

export function WhereTheHeatIs(): ReactNode {
  return (
    <>
      <CutPod
        x={126}
        y={104}
        rotation={6}
        scale={1.24}
        scaleX={1.3}
        palette={RED}
        fleshPalette={PINK}
      >
        <Scatter area={{ x: 0, y: 84, radiusX: 9, radiusY: 54 }} count={18}>
          <circle r={2.4} fill={ORANGE.base} />
        </Scatter>
      </CutPod>
      <Magnifier x={292}>
        <Scatter area={{ x: -14, y: 0, radiusX: 54, radiusY: 72 }} count={15}>
          <Oval rx={12} palette={ORANGE} />
        </Scatter>
        <Seed x={68} y={-14} rotation={90} scale={1.3} />
      </Magnifier>
      <Flame x={296} y={140} scale={0.95} />
    </>
  );
}

export function Superhots(): ReactNode {
  return (
    <>
      <Flame x={190} y={350} scale={3.3} palette={GOLD} scaleX={1.12} />
      <Pod x={190} y={170} rotation={6} scale={1.1} shape="scorpion">
        <Scatter area={{ x: 0, y: 74, radiusX: 72, radiusY: 56 }} count={60}>
          <Line
            d="M-3 0Q0 3 3 0"
            color={DARK_RED.base}
            width={2.4}
            opacity={0.7}
          />
        </Scatter>
      </Pod>
      <Group x={320} y={290}>
        <Symmetric>
          <Shape d="M2 20L20 88L32 70L52 74L30 12Z" palette={NAVY} />
        </Symmetric>
        <Oval rx={44} palette={GOLD} />
        <path
          d="M-2-29L6-10L27-8L11 5L16 25L-2 14L-20 25L-15 5L-31-8L-10-10Z"
          fill={STRAW.light}
        />
      </Group>
    </>
  );
}

export function PersonalHeatRatings(): ReactNode {
  return (
    <>
      <Group x={42} y={56} rotation={-4}>
        <Box frame={[0, 0, 260, 310]} radius={18} palette={PAPER} />
        <Tube
          d="M46-12V18M102-12V18M158-12V18M214-12V18"
          palette={NAVY}
          width={12}
        />
        {[1, 1, 1, 0.25].map((opacity, index) => (
          <g key={index} opacity={opacity}>
            <Flame x={48 + index * 54} y={116} scale={0.6} />
          </g>
        ))}
        {HEAT_PALETTES.map(({ base }, index) => (
          <Line
            key={base}
            d={`M${34 + index * 38} 164h38`}
            color={base}
            width={16}
          />
        ))}
        <Oval x={164} y={164} rx={18} palette={PAPER} />
        <Line
          d="M32 218H210M32 246H190M32 274H130"
          color={PAPER.dark}
          width={9}
        />
      </Group>
      <Pod x={336} y={176} rotation={6} scale={0.8} />
    </>
  );
}
