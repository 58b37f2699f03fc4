import type { ComponentProps } from 'react';
import { CultivarThumbnail } from '@/components/cultivars/CultivarThumbnail';
import type { ListRow } from '@/components/ui/ListRow';
import type { Cultivar } from '@/domain/cultivar';
import { formatScovilleRange } from '@/domain/scoville';

/** Describes `cultivar`, or without one the grower's own, as `customTitle`. */
export function getCultivarRowProps(
  cultivar: Cultivar | undefined,
  customTitle = ''
): ComponentProps<typeof ListRow> {
  return {
    title: cultivar?.name ?? customTitle,
    subtitle: cultivar ? formatScovilleRange(cultivar) : 'Your own cultivar',
    leading: <CultivarThumbnail cultivar={cultivar} size={48} />,
  };
}
