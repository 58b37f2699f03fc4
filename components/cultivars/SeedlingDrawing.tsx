import type { ReactNode } from 'react';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';
import { SEEDLING_COLORS } from '@/theme/colors';

export function SeedlingDrawing(): ReactNode {
  const { leaf, darkLeaf, vein, pot, potRim, soil } = SEEDLING_COLORS;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      <Ellipse cx={50} cy={63} rx={17} ry={4} fill={soil} />
      <Path
        d="M50 63C49 54 50 46 51 36"
        stroke={darkLeaf}
        strokeWidth={2.6}
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M50 47C38 50 25 44 19 29C34 26 47 33 50 47Z" fill={darkLeaf} />
      <Path d="M51 39C52 22 65 12 83 13C80 30 67 41 51 39Z" fill={leaf} />
      <Path
        d="M49 46C42 39 35 35 27 32M52 38C59 29 66 23 75 18"
        stroke={vein}
        strokeWidth={1}
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M33 69H67L63 89Q62.5 92 59 92H41Q37.5 92 37 89Z" fill={pot} />
      <Rect x={30} y={62} width={40} height={9} rx={2.5} fill={potRim} />
    </Svg>
  );
}
