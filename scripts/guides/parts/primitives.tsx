import { useId, type ReactNode } from 'react';
import {
  createBoxPath,
  createEllipsePath,
  scatterPoints,
  type Ellipse,
} from './geometry';
import { CHARCOAL, WHITE, type Palette } from './palette';

/** Positions a part by its origin. `rotation` is in degrees, clockwise. */
export interface Transform {
  x?: number;
  y?: number;
  rotation?: number;
  scale?: number;
  /** An additional horizontal scale. A negative value mirrors the part. */
  scaleX?: number;
}

export interface PartProps extends Transform {
  children?: ReactNode;
}

export function Group({
  x = 0,
  y = 0,
  rotation = 0,
  scale = 1,
  scaleX = 1,
  children,
}: PartProps): ReactNode {
  return (
    <g
      transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scale * scaleX} ${scale})`}
    >
      {children}
    </g>
  );
}

/** Draws `children` and their mirror image across the y axis. */
export function Symmetric({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      {children}
      <Group scaleX={-1}>{children}</Group>
    </>
  );
}

interface ScatterProps {
  area: Ellipse;
  count: number;
  children: ReactNode;
}

/** Repeats `children` over `area` with reproducible random sizes and rotations. */
export function Scatter({ area, count, children }: ScatterProps): ReactNode {
  return scatterPoints(area, count).map((point, index) => (
    <Group key={index} {...point}>
      {children}
    </Group>
  ));
}

interface ShadingProps {
  palette: Palette;
  /** The width of the shadow along the lower right edge. */
  shade?: number;
  /** Markings, clipped to the outline. */
  children?: ReactNode;
}

/** Fills the outline `d` with a gradient and an edge shadow, the style of every drawing. */
export function Shape({
  d,
  palette,
  shade = 6,
  children,
}: ShadingProps & { d: string }): ReactNode {
  const id = useId();
  return (
    <>
      <linearGradient id={`${id}fill`} x2="0.75" y2="0.55">
        <stop offset="0" stopColor={palette.light} />
        <stop offset="1" stopColor={palette.base} />
      </linearGradient>
      <clipPath id={`${id}clip`}>
        <path d={d} />
      </clipPath>
      <path d={d} fill={palette.dark} stroke={palette.dark} strokeWidth={2.5} />
      <g clipPath={`url(#${id}clip)`}>
        <Group x={-shade} y={-shade / 2}>
          <path d={d} fill={`url(#${id}fill)`} />
        </Group>
        {children}
      </g>
    </>
  );
}

interface OvalProps extends ShadingProps {
  x?: number;
  y?: number;
  rx: number;
  ry?: number;
}

export function Oval({
  x = 0,
  y = 0,
  rx,
  ry = rx,
  ...shading
}: OvalProps): ReactNode {
  return (
    <Shape d={createEllipsePath(x, y, rx, ry)} shade={rx / 7} {...shading} />
  );
}

interface BoxProps extends ShadingProps {
  frame: [left: number, top: number, width: number, height: number];
  radius?: number;
}

export function Box({ frame, radius = 8, ...shading }: BoxProps): ReactNode {
  return <Shape d={createBoxPath(...frame, radius)} {...shading} />;
}

interface LineProps {
  d: string;
  color: string;
  width?: number;
  opacity?: number;
}

export function Line({ d, color, width = 3, opacity }: LineProps): ReactNode {
  return (
    <path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      opacity={opacity}
    />
  );
}

export function Highlight({
  d,
  width = 7,
}: Pick<LineProps, 'd' | 'width'>): ReactNode {
  return <Line d={d} color={WHITE} width={width} opacity={0.5} />;
}

interface TubeProps {
  d: string;
  palette: Palette;
  width?: number;
}

/** A shaded line, such as a stem, a root or a handle. */
export function Tube({ d, palette, width = 9 }: TubeProps): ReactNode {
  return (
    <>
      <Line d={d} color={palette.dark} width={width} />
      <Group x={-width / 9} y={-width / 12}>
        <Line d={d} color={palette.base} width={width * 0.6} />
      </Group>
    </>
  );
}

export function GroundShadow({
  x = 200,
  y = 364,
  rx,
}: Pick<OvalProps, 'x' | 'y' | 'rx'>): ReactNode {
  return (
    <ellipse
      cx={x}
      cy={y}
      rx={rx}
      ry={10}
      fill={CHARCOAL.dark}
      opacity={0.14}
    />
  );
}
