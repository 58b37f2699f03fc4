import type { ReactNode } from 'react';
import {
  BROWN,
  CHARCOAL,
  GLASS,
  GOLD,
  LIME,
  ORANGE,
  PAPER,
  RED,
  STRAW,
  YELLOW,
  type Palette,
} from './palette';
import {
  Group,
  Highlight,
  Line,
  Oval,
  Shape,
  Symmetric,
  Tube,
  type Transform,
} from './primitives';

// Each insect is centered on its origin and fits the magnifier at scale 1.

export function Aphid({
  palette = LIME,
  ...transform
}: Transform & { palette?: Palette }): ReactNode {
  return (
    <Group {...transform}>
      <Symmetric>
        <Line
          d="M14-22L36-34L46-24M20-4L46-2L58 14M24 14L46 30L50 56"
          color={palette.dark}
          width={3.5}
        />
        <Line d="M6-46Q22-78 52-52" color={palette.dark} width={2.5} />
        <Line d="M17 38L26 58" color={CHARCOAL.base} width={4.5} />
      </Symmetric>
      <Shape
        d="M0-50C12-50 14-40 14-32C22-18 32 0 31 20C30 40 12 48 0 58C-12 48-30 40-31 20C-32 0-22-18-14-32C-14-40-12-50 0-50Z"
        palette={palette}
      >
        <Line
          d="M-16-28Q0-22 16-28M-26-6Q0 4 26-6M-30 12Q0 24 30 12M-26 30Q0 42 26 30"
          color={palette.dark}
          width={2}
          opacity={0.6}
        />
        <Highlight d="M-12-12Q-21 4-19 22" width={6} />
      </Shape>
      <Symmetric>
        <circle cx={10} cy={-41} r={3.5} fill={CHARCOAL.dark} />
      </Symmetric>
    </Group>
  );
}

export function SpiderMite(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Symmetric>
        <Line
          d="M12-26L24-48L20-68M22-16L44-32L56-48M26 10L52 14L66 30M20 28L40 44L44 62"
          color={ORANGE.dark}
          width={4.5}
        />
        <Line d="M28-4L42-8M10 40L14 54" color={BROWN.light} width={1.5} />
      </Symmetric>
      <Oval y={-36} rx={10} ry={13} palette={ORANGE} />
      <Oval y={4} rx={32} ry={40} palette={ORANGE}>
        <Symmetric>
          <ellipse
            cx={20}
            cy={6}
            rx={11}
            ry={16}
            fill={CHARCOAL.base}
            opacity={0.8}
          />
          <circle cx={12} cy={-22} r={3.2} fill={RED.dark} />
        </Symmetric>
        <Highlight d="M-4-18Q-8-8-5 0" width={5} />
      </Oval>
    </Group>
  );
}

export function ThripsAdult(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Symmetric>
        <Line
          d="M3-58L11-76M8-36L22-44L25-54M9-22L26-20L32-10M9-10L24 2L26 16"
          color={BROWN.dark}
        />
      </Symmetric>
      <Shape
        d="M0-44C14-44 12-24 12-12C16 20 12 50 0 74C-12 50-16 20-12-12C-12-24-14-44 0-44Z"
        palette={GOLD}
        shade={4}
      >
        <Line
          d="M-14-26H14M-14 2H14M-14 14H14M-14 26H14M-14 38H14M-14 50H14"
          color={BROWN.base}
          width={2.5}
        />
      </Shape>
      <Oval y={-50} rx={9} ry={10} palette={GOLD} />
      <Symmetric>
        <Line
          d="M12 6L22 10M14 16L25 21M16 26L27 32M18 36L28 44M19 44L25 56"
          color={BROWN.base}
          width={1.3}
        />
        <Tube d="M5-22L19 44" palette={STRAW} width={6} />
        <circle cx={6} cy={-53} r={3} fill={CHARCOAL.dark} />
      </Symmetric>
    </Group>
  );
}

export function WhiteflyAdult(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Symmetric>
        <Line d="M4-46L16-62M10-30L28-38M12-20L34-16" color={STRAW.base} />
      </Symmetric>
      <Oval y={-8} rx={13} ry={40} palette={YELLOW} />
      <Symmetric>
        <Shape
          d="M3-28C24-24 50 16 46 42C42 62 12 60 6 42C0 20 0-8 3-28Z"
          palette={PAPER}
          shade={2}
        />
        <Line d="M7-18Q22 10 26 44" color={PAPER.dark} width={1.5} />
        <circle cx={6} cy={-39} r={2.8} fill={RED.dark} />
      </Symmetric>
    </Group>
  );
}

export function FungusGnat(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Symmetric>
        <Line
          d="M3-42Q8-62 22-70M8-26L30-40L46-58M9-18L42-22L68-8M7-8L24 34L34 70"
          color={CHARCOAL.light}
          width={2.5}
        />
      </Symmetric>
      <Oval y={18} rx={9} ry={34} palette={CHARCOAL} />
      <Symmetric>
        <g opacity={0.85}>
          <Shape
            d="M5-20C30-18 62 14 56 34C46 52 14 22 5-20Z"
            palette={GLASS}
            shade={2}
          />
        </g>
        <Line
          d="M7-18L34 12L52 24M34 12L42 34"
          color={CHARCOAL.light}
          width={1.4}
        />
      </Symmetric>
      <Oval y={-20} rx={12} ry={15} palette={CHARCOAL} />
      <Oval y={-39} rx={8} palette={CHARCOAL} />
    </Group>
  );
}

export function FleaBeetle(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Symmetric>
        <Line
          d="M6-46Q18-68 40-64M16-26L36-34L42-46M24-4L46-6L56 6M50 30L42 54L52 62"
          color={BROWN.dark}
          width={3.5}
        />
        <Tube d="M26 16L46 28" palette={BROWN} width={17} />
      </Symmetric>
      <Oval y={-40} rx={13} ry={11} palette={CHARCOAL} />
      <Oval y={-24} rx={22} ry={14} palette={CHARCOAL} />
      <Oval y={16} rx={31} ry={39} palette={CHARCOAL}>
        <Line d="M0-24V56" color={CHARCOAL.dark} width={2.5} />
        <Highlight d="M-14-6Q-22 8-19 24" width={6} />
      </Oval>
    </Group>
  );
}

/** Seen from the side, facing left. */
export function Weevil(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Line
        d="M-16 12L-28 32L-24 48H-32M8 18L4 36L10 50H2M34 16L46 32L44 48H52"
        color={BROWN.dark}
        width={5}
      />
      <Tube d="M-40-4Q-62 2-68 30" palette={CHARCOAL} width={9} />
      <Line d="M-60 10L-62-14L-74-22" color={BROWN.dark} />
      <Oval x={-36} y={-5} rx={13} palette={CHARCOAL} />
      <Oval x={-16} y={-6} rx={20} ry={22} palette={CHARCOAL} />
      <Shape d="M-6-26C20-48 68-30 68 8C56 26 14 28-4 16Z" palette={CHARCOAL}>
        <Line
          d="M0-16Q36-26 62-2M0-4Q34-10 62 6M2 8Q30 6 56 14"
          color={STRAW.dark}
          width={1.6}
          opacity={0.7}
        />
        <Highlight d="M8-27Q22-33 36-28" width={4} />
      </Shape>
      <circle cx={-41} cy={-8} r={3} fill={PAPER.dark} />
    </Group>
  );
}
