import type { ReactNode } from 'react';
import { Weevil } from '../parts/insects';
import { Leaf } from '../parts/Leaf';
import {
  BROWN,
  CHARCOAL,
  CREAM,
  DARK_LEAF,
  GLASS,
  LEAF,
  LIME,
  PAPER,
  RED,
  SOIL,
  STRAW,
  WHITE,
  YELLOW,
  YOUNG_LEAF,
} from '../parts/palette';
import { CutPod, Pod } from '../parts/Pod';
import {
  Group,
  Highlight,
  Line,
  Oval,
  Scatter,
  Shape,
  Tube,
  type Transform,
} from '../parts/primitives';
import { Magnifier } from '../parts/symbols';

function Snail(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Tube d="M-72-44L-90-78M-62-46L-60-82" palette={STRAW} width={6} />
      <Line d="M-90-78h.1M-60-82h.1" color={BROWN.dark} width={10} />
      <Shape
        d="M-84-30C-86-56-54-58-48-34C-42-18 30-24 60-16Q84-8 98 4H-52C-74 4-82-12-84-30Z"
        palette={STRAW}
      />
      <Oval x={14} y={-58} rx={54} ry={50} palette={BROWN}>
        <Line
          d="M-32-30C-6-6 50-20 48-60C46-96-10-98-14-62C-16-36 24-34 26-58C26-72 6-74 6-60"
          color={SOIL.base}
          width={5}
        />
        <Highlight d="M-26-70Q-20-90-2-97" width={6} />
      </Oval>
    </Group>
  );
}

export function SlugsAndSnails(): ReactNode {
  const holes = (
    <path d="M-62-146Q-74-160-60-170Q-60-190-42-184Q-30-200-20-184Q-6-178-16-162Q-6-146-24-142Q-28-120-42-134Q-60-126-62-146ZM22-196Q20-214 36-210Q40-226 56-218L90-200L84-150Q66-140 62-158Q46-150 44-168Q24-166 30-184Q18-186 22-196ZM-60-86Q-62-104-44-98Q-34-112-24-96Q-8-94-18-78Q-8-60-26-60Q-34-46-42-64Q-60-66-52-78Q-60-78-60-86Z" />
  );
  const trail = 'M60-50C10-70 62-110 30-136S-6-190 4-240';
  return (
    <>
      <Leaf
        x={160}
        y={346}
        rotation={-6}
        scale={1.1}
        scaleX={1.15}
        holes={holes}
      >
        <Line d={trail} color={GLASS.base} width={15} opacity={0.65} />
        <Line d={trail} color={WHITE} width={3} opacity={0.9} />
      </Leaf>
      <Snail x={292} y={338} rotation={26} scale={0.86} scaleX={-1} />
    </>
  );
}

/** The angles of the body segments along an arc, from the tail to the head. */
const SEGMENT_ANGLES = [32, 24, 16, 8, 0, -8, -16, -24];

function Hornworm(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Group rotation={34}>
        <Shape
          d="M-4-222Q14-246 38-256Q22-236 16-212Z"
          palette={RED}
          shade={3}
        />
      </Group>
      {SEGMENT_ANGLES.map(angle => (
        <Group key={angle} rotation={angle}>
          <Tube d="M0-180V-164" palette={YOUNG_LEAF} width={13} />
          <Oval y={-202} rx={24} ry={29} palette={YOUNG_LEAF} shade={2} />
        </Group>
      ))}
      {SEGMENT_ANGLES.map(angle => (
        <Group key={angle} rotation={angle}>
          <Line d="M-2-192L16-220" color={WHITE} width={4.5} />
          <circle
            cx={12}
            cy={-191}
            r={3.2}
            fill={CHARCOAL.dark}
            stroke={YELLOW.light}
            strokeWidth={1.5}
          />
        </Group>
      ))}
      <Group rotation={-33}>
        <Oval y={-198} rx={23} ry={25} palette={YOUNG_LEAF} />
        <circle cx={-9} cy={-194} r={3.5} fill={CHARCOAL.dark} />
      </Group>
    </Group>
  );
}

export function HornwormsAndCaterpillars(): ReactNode {
  const bites = (
    <path d="M-40-310L-50-216Q-30-196-14-214Q-4-184 20-192Q10-160 36-150Q22-118 52-108Q56-78 96-86L110-310Z" />
  );
  return (
    <>
      <Leaf
        x={92}
        y={262}
        rotation={8}
        scale={1.02}
        scaleX={0.9}
        palette={DARK_LEAF}
        holes={bites}
      >
        <Tube d="M-1-190Q0-216 3-236" palette={YOUNG_LEAF} width={5} />
      </Leaf>
      <Tube
        d="M40 366C110 280 230 236 372 316M88 292L92 316M300 282Q326 200 300 128M314 196L346 160"
        palette={DARK_LEAF}
        width={13}
      />
      <Hornworm x={222} y={442} rotation={-3} scale={1.02} />
      <Scatter area={{ x: 250, y: 350, radiusX: 66, radiusY: 20 }} count={7}>
        <Oval rx={11} ry={8} palette={SOIL} />
      </Scatter>
    </>
  );
}

export function PepperWeevil(): ReactNode {
  return (
    <>
      <Pod
        x={128}
        y={108}
        rotation={8}
        scale={1.2}
        scaleX={1.15}
        shape="bullet"
        palette={LEAF}
        calyxPalette={YELLOW}
      >
        <path
          d="M-50 0H52V46Q34 70 20 48Q2 72-14 48Q-32 66-50 44Z"
          fill={YELLOW.base}
          opacity={0.6}
        />
        <circle
          cx={4}
          cy={104}
          r={9}
          fill={CHARCOAL.dark}
          stroke={BROWN.light}
          strokeWidth={4}
        />
        <Weevil x={2} y={152} rotation={50} scale={0.26} />
      </Pod>
      <Magnifier>
        <Weevil x={3} y={-4} />
      </Magnifier>
    </>
  );
}

export function PepperMaggot(): ReactNode {
  return (
    <>
      <Pod
        x={104}
        y={124}
        rotation={10}
        scale={1}
        scaleX={1.1}
        shape="bullet"
        palette={LEAF}
      >
        <Oval x={4} y={92} rx={15} palette={DARK_LEAF} shade={-6} />
        <circle cx={5} cy={93} r={4} fill={SOIL.dark} />
      </Pod>
      <CutPod
        x={252}
        y={100}
        rotation={-6}
        scale={1.26}
        scaleX={1.3}
        palette={LEAF}
        fleshPalette={LIME}
      >
        <path
          d="M-34 84C-20 60 0 78 14 68S42 84 38 120S20 200-2 208C-24 190-40 130-34 84Z"
          fill={SOIL.base}
          opacity={0.88}
        />
      </CutPod>
      <Group x={268} y={262} rotation={-8}>
        <Shape
          d="M-20-62C14-56 34-26 30 8C28 34 14 56-6 56C-24 54-24 36-14 24C2 4 2-30-20-62Z"
          palette={PAPER}
          shade={5}
        >
          <Line
            d="M-14-38L10-52M-6-22L26-34M-4-6L34-10M-6 8L32 16M-14 20L22 38M-22 32L6 56"
            color={CREAM.dark}
            width={2.5}
          />
        </Shape>
        <circle cx={-18} cy={-60} r={3} fill={CHARCOAL.dark} />
      </Group>
    </>
  );
}

/** Each tunnel is three consecutive paths of increasing width. */
const TUNNELS = [
  [
    'M-16-40C-50-50-62-76-42-82S-12-84-20-104',
    'M-20-104C-30-122-66-98-70-124S-26-134-22-154',
    'M-22-154C-20-174-58-160-52-182Q-44-200-26-204',
  ],
  [
    'M10-248C30-232 8-216 22-204S56-196 48-176',
    'M48-176C40-160 12-176 16-152S70-156 68-130',
    'M68-130C64-108 24-128 22-104S60-92 48-68',
  ],
];

export function LeafMiners(): ReactNode {
  return (
    <Leaf
      x={130}
      y={344}
      rotation={24}
      scale={1.16}
      scaleX={1.15}
      palette={DARK_LEAF}
      veinColor={LEAF.light}
    >
      {TUNNELS.map(paths => (
        <g key={paths.join('')}>
          {paths.map((d, index) => (
            <Line key={d} d={d} color={CREAM.base} width={3.5 + index * 3.2} />
          ))}
          <path
            d={paths.join('')}
            fill="none"
            stroke={BROWN.base}
            strokeWidth={1.2}
            strokeDasharray="3 5"
          />
        </g>
      ))}
    </Leaf>
  );
}
