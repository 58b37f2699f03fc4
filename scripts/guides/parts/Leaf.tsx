import { useId, type ReactNode } from 'react';
import { BROWN, LEAF, VEIN, YOUNG_LEAF, type Palette } from './palette';
import { Group, Line, Shape, Tube, type PartProps } from './primitives';

export const LEAF_OUTLINES = {
  flat: 'M0 0C-26-20-88-50-86-122C-84-196-26-236 10-300C22-240 88-196 88-120C88-52 28-22 0 0Z',
  puckered:
    'M0 0C-20-22-62-22-70-58C-74-80-94-92-86-124C-80-146-88-166-66-190C-52-204-54-226-28-242C-6-256 14-272 34-294C30-262 44-246 54-226C62-208 56-196 74-176C92-154 76-138 86-112C94-84 70-72 64-52C54-26 20-22 0 0Z',
};

/** The lateral veins. */
export const LEAF_VEINS = [
  'M-1-26Q-46-46-68-92M-2-70Q-50-92-72-142M-3-116Q-42-138-56-182M-2-162Q-28-182-33-216M0-206Q-12-222-11-246',
  'M-1-40Q48-60 72-106M-2-86Q48-108 68-156M-3-132Q38-152 50-194M-2-178Q24-196 29-226',
].join('');
export const LEAF_MIDRIB = 'M0 0C-4-100-6-200 8-284';

/** The part of the blade in which scattered marks stay inside the outline. */
export const LEAF_AREA = { x: 0, y: -132, radiusX: 70, radiusY: 104 };

interface LeafProps extends PartProps {
  palette?: Palette;
  outline?: keyof typeof LEAF_OUTLINES;
  veinColor?: string;
  /** Drawn on the blade, under the veins. `children` are drawn over everything. */
  markings?: ReactNode;
  /** Shapes without a fill attribute, which are cut out of the blade. */
  holes?: ReactNode;
}

/** A blade 300 units long that points up from its origin, with a stalk below. */
export function Leaf({
  palette = LEAF,
  outline = 'flat',
  veinColor = VEIN,
  markings,
  holes,
  children,
  ...transform
}: LeafProps): ReactNode {
  const maskId = useId();
  return (
    <Group {...transform}>
      <mask id={maskId}>
        <rect x={-110} y={-320} width={220} height={380} fill="white" />
        {holes}
      </mask>
      <g mask={`url(#${maskId})`}>
        <Tube d="M0-8Q0 14 4 32" palette={YOUNG_LEAF} />
        <Shape d={LEAF_OUTLINES[outline]} palette={palette} shade={4}>
          <path
            d={`${LEAF_MIDRIB}V-310H100V0Z`}
            fill={palette.dark}
            opacity={0.3}
          />
          <Group y={7}>
            <Line
              d={LEAF_VEINS}
              color={palette.dark}
              width={11}
              opacity={0.16}
            />
          </Group>
          {markings}
          <Line d={LEAF_VEINS} color={veinColor} width={2.2} opacity={0.65} />
          <path
            d="M-4 4C-8-100-8-200 8-284C-4-200 0-100 4 4Z"
            fill={veinColor}
            opacity={0.9}
          />
          <g fill="none" stroke={BROWN.light} strokeWidth={4}>
            {holes}
          </g>
        </Shape>
      </g>
      {children}
    </Group>
  );
}
