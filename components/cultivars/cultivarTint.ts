import type { Cultivar } from '@/domain/cultivar';
import { applyOpacity, LIGHT_COLORS, POD_SWATCHES } from '@/theme/colors';

/** Returns the ripe pod color, or leaf green without a cultivar, at `opacity`. */
export function getCultivarTint(
  cultivar: Cultivar | undefined,
  opacity: number
): string {
  const podColor = cultivar?.colors[0];
  return applyOpacity(
    podColor ? POD_SWATCHES[podColor] : LIGHT_COLORS.tone.green.solid,
    opacity
  );
}
