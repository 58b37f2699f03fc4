import type { ReactNode } from 'react';
import { CREAM, DARK_LEAF, RED, type Palette } from './palette';
import {
  Group,
  Highlight,
  Line,
  Shape,
  Symmetric,
  type PartProps,
} from './primitives';
import { Seed } from './seedlings';

const POD_SHAPES = {
  long: {
    outline:
      'M-36 22C-40-8 40-8 40 22C46 90 36 170-10 226C-24 243-44 258-58 260C-62 258-52 246-46 230C-24 170-32 90-36 22Z',
    creases: 'M18 44Q24 100 12 150',
    highlight: 'M-18 44Q-13 84-14 122M-15 140L-17 154',
  },
  bullet: {
    outline:
      'M-46 34C-50-10 50-10 48 34C54 100 42 180 10 218C2 227-10 225-17 215C-44 172-49 100-46 34Z',
    creases: 'M24 48Q29 104 16 160',
    highlight: 'M-28 46Q-30 86-25 120M-22 138L-19 152',
  },
  lantern: {
    outline:
      'M0 4C-24-6-62 2-68 44C-74 80-62 98-52 120C-44 140-22 146-10 164C-4 174 8 174 14 162C24 144 48 138 56 112C62 92 74 76 68 42C62 2 24-6 0 4Z',
    creases: 'M-20 32C-34 70-22 110-8 140M24 32C40 66 32 100 20 128',
    highlight: 'M-46 32Q-56 52-51 76M-4 46Q-8 64-5 82',
  },
  scorpion: {
    outline:
      'M0 4C-26-8-58-2-68 26C-82 40-74 58-78 74C-80 96-64 104-58 118C-46 134-26 128-16 138C-8 152-10 172 6 190C6 170 10 154 18 138C30 126 50 134 60 114C70 102 82 92 77 70C76 54 82 40 68 26C58-2 26-8 0 4Z',
    creases:
      'M-24 30C-44 56-28 76-36 96Q-34 114-20 126M26 30C44 52 30 74 38 92Q36 112 22 126M2 60Q-6 90 2 118',
    highlight: 'M-50 26Q-60 36-59 50M-61 70L-58 84M-14 46L-17 62',
  },
};

export function Calyx({
  palette = DARK_LEAF,
}: {
  palette?: Palette;
}): ReactNode {
  return (
    <>
      <Shape
        d="M-10-8C-8-34 0-54 22-68L31-57C15-46 10-30 11-8Z"
        palette={palette}
        shade={5}
      />
      <Shape
        d="M-37 16C-34-6-16-14 0-14S36-6 39 16Q28 10 22 24Q12 14 2 28Q-8 14-20 24Q-26 10-37 16Z"
        palette={palette}
        shade={4}
      />
    </>
  );
}

interface PodProps extends PartProps {
  shape?: keyof typeof POD_SHAPES;
  palette?: Palette;
  calyxPalette?: Palette;
}

/** Hangs down from its origin. `children` are markings on the skin. */
export function Pod({
  shape = 'long',
  palette = RED,
  calyxPalette,
  children,
  ...transform
}: PodProps): ReactNode {
  const { outline, creases, highlight } = POD_SHAPES[shape];
  return (
    <Group {...transform}>
      <Shape d={outline} palette={palette} shade={11}>
        <Line d={creases} color={palette.dark} width={7} opacity={0.4} />
        <Highlight d={highlight} width={8} />
        {children}
      </Shape>
      <Calyx palette={calyxPalette} />
    </Group>
  );
}

interface CutPodProps extends PartProps {
  palette: Palette;
  fleshPalette: Palette;
}

/** A bullet pod cut lengthwise. `children` are drawn over its placenta and seeds. */
export function CutPod({
  palette,
  fleshPalette,
  children,
  ...transform
}: CutPodProps): ReactNode {
  const { outline } = POD_SHAPES.bullet;
  return (
    <Group {...transform}>
      <Shape d={outline} palette={palette} shade={2}>
        <Group y={5} scale={0.955} scaleX={0.95}>
          <path d={outline} fill={fleshPalette.base} />
        </Group>
        <Group y={16} scale={0.86} scaleX={0.87}>
          <Shape d={outline} palette={palette} shade={-9} />
        </Group>
        <Shape
          d="M-24 14C-26 44-14 58-13 92C-12 130-4 160-2 198C4 160 12 130 14 92C15 58 27 44 25 14Z"
          palette={CREAM}
          shade={4}
        />
        <Symmetric>
          {[52, 70, 88, 106, 124].map((y, index) => (
            <Seed
              key={y}
              x={24 - index * 2.4}
              y={y}
              rotation={110}
              scale={0.36}
            />
          ))}
        </Symmetric>
        {children}
      </Shape>
      <Calyx />
    </Group>
  );
}
