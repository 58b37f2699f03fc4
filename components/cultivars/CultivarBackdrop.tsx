import { useId, type ReactNode } from 'react';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import type { Cultivar } from '@/domain/cultivar';
import { useTheme } from '@/theme/ThemeProvider';
import { getCultivarTint } from './cultivarTint';

/** Fills its parent with the pod's color, lightest in the center. */
export function CultivarBackdrop({
  cultivar,
}: {
  cultivar: Cultivar | undefined;
}): ReactNode {
  const { isDark } = useTheme();
  const gradientId = useId();
  const color = getCultivarTint(cultivar, 1);

  return (
    <Svg width="100%" height="100%">
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="52%" r="70%">
          <Stop
            offset={0}
            stopColor={color}
            stopOpacity={isDark ? 0.34 : 0.07}
          />
          <Stop
            offset={1}
            stopColor={color}
            stopOpacity={isDark ? 0.1 : 0.24}
          />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
