import type { ReactNode } from 'react';
import { BROWN, CLAY, CREAM, GOLD, NAVY, SOIL, type Palette } from './palette';
import { Pod } from './Pod';
import {
  Box,
  Group,
  Line,
  Oval,
  Scatter,
  Shape,
  type PartProps,
  type Transform,
} from './primitives';

interface PotProps extends PartProps {
  palette?: Palette;
  soilPalette?: Palette;
}

/** 150 units wide and 120 tall, with its origin at the base. `children` grow from the soil. */
export function Pot({
  palette = CLAY,
  soilPalette = SOIL,
  children,
  ...transform
}: PotProps): ReactNode {
  return (
    <Group {...transform}>
      <Shape
        d="M-67-92L-52-10C-48 4 48 4 52-10L67-92Z"
        palette={palette}
        shade={14}
      >
        <Line d="M-70-82Q0-60 70-82" color={palette.dark} width={12} />
        <Line d="M-46-56L-40-22" color={palette.light} width={7} />
      </Shape>
      <Shape
        d="M-75-114L-73-88C-56-68 56-68 73-88L75-114Z"
        palette={palette}
        shade={8}
      />
      <ellipse cy={-114} rx={76} ry={16} fill={palette.light} />
      <Oval y={-113} rx={66} ry={11} palette={soilPalette} shade={-6} />
      <Scatter area={{ x: 0, y: -112, radiusX: 56, radiusY: 7 }} count={12}>
        <circle r={1.6} fill={CREAM.dark} />
      </Scatter>
      <Group y={-113}>{children}</Group>
    </Group>
  );
}

/** Three cells, 96 units apart and 70 deep, with the origin at soil level. */
export function Tray({ children, ...transform }: PartProps): ReactNode {
  return (
    <Group {...transform}>
      {children}
      {[-96, 0, 96].map(x => (
        <Group key={x} x={x}>
          <Oval y={4} rx={42} ry={13} palette={SOIL} />
          <Shape
            d="M-45 12L-36 64Q-35 70-28 70H28Q35 70 36 64L45 12Z"
            palette={NAVY}
            shade={9}
          />
          <Line
            d="M-14 30L-12 56M12 30L10 56"
            color={NAVY.dark}
            opacity={0.6}
          />
        </Group>
      ))}
      <Box frame={[-150, 3, 300, 15]} radius={6} palette={NAVY} />
    </Group>
  );
}

/** A cross-section of soil, 340 units wide and 130 deep, with its origin on the surface. */
export function SoilSection({ children, ...transform }: PartProps): ReactNode {
  const surface =
    'M-170 10Q-168-2-150-2Q-120-8-90-2T-30-2T30-2T90-2T150-2Q168-2 170 10';
  const area = { x: 0, y: 66, radiusX: 190, radiusY: 70 };
  return (
    <Group {...transform}>
      <Shape
        d={`${surface}V96Q170 130 136 130H-136Q-170 130-170 96Z`}
        palette={SOIL}
        shade={10}
      >
        <Line d={surface} color={BROWN.base} width={14} opacity={0.6} />
        <Scatter area={area} count={36}>
          <ellipse rx={5} ry={3} fill={SOIL.dark} opacity={0.6} />
        </Scatter>
        <Scatter area={area} count={22}>
          <circle r={2.4} fill={BROWN.light} opacity={0.7} />
        </Scatter>
        {children}
      </Shape>
    </Group>
  );
}

/** 130 units wide and 180 tall, centered on its origin. */
export function SeedPacket(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Box frame={[-65, -90, 130, 180]} palette={CREAM}>
        <rect x={-65} y={-90} width={130} height={36} fill={NAVY.base} />
        <Line d="M-32-72H32" color={GOLD.base} width={7} />
        <circle cy={6} r={46} fill={GOLD.light} opacity={0.55} />
        <Line d="M-34 70H34" color={CREAM.dark} width={6} />
      </Box>
      <Pod x={14} y={-20} rotation={16} scale={0.29} />
    </Group>
  );
}
