import { useMemo } from 'react';
import type { TabRow } from '@/components/plantDetail/tabRow';
import {
  groupPhotosByWeek,
  type PhotoWeek,
  type TimelinePhoto,
} from '@/domain/photoTimeline';
import type { Plant } from '@/domain/plant';
import { getFirstWeekdayIndex } from '@/domain/preferences';
import { usePreferences } from '@/hooks/usePreferences';
import { SPACING } from '@/theme/tokens';
import { COLUMN_COUNT, PhotoGridRow, TILE_GAP } from './PhotoGridRow';
import { WeekHeading } from './WeekHeading';

function buildWeekRows(plant: Plant, week: PhotoWeek): TabRow[] {
  const rows: TabRow[] = [
    {
      key: `photoWeek:${week.weekStartDate}`,
      type: 'photoWeek',
      topSpacing: SPACING.gutter,
      element: <WeekHeading plant={plant} week={week} />,
    },
  ];
  for (let index = 0; index < week.photos.length; index += COLUMN_COUNT) {
    rows.push({
      key: `photoRow:${week.weekStartDate}:${index}`,
      type: 'photoRow',
      topSpacing: index === 0 ? SPACING.sm : TILE_GAP,
      element: (
        <PhotoGridRow photos={week.photos.slice(index, index + COLUMN_COUNT)} />
      ),
    });
  }
  return rows;
}

/** Returns a heading and the grid rows for each week that has photos. */
export function useTimelineRows(
  plant: Plant,
  photos: readonly TimelinePhoto[] | undefined
): TabRow[] {
  const { weekStart } = usePreferences();
  return useMemo(
    () =>
      groupPhotosByWeek(photos ?? [], getFirstWeekdayIndex(weekStart)).flatMap(
        week => buildWeekRows(plant, week)
      ),
    [plant, photos, weekStart]
  );
}
