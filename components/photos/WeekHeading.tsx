import type { ReactNode } from 'react';
import { useToday } from '@/contexts/TodayContext';
import {
  formatPlantDayRange,
  formatWeekRange,
  type PhotoWeek,
} from '@/domain/photoTimeline';
import type { Plant } from '@/domain/plant';
import { DateHeading } from './DateHeading';

interface WeekHeadingProps {
  plant: Plant;
  week: PhotoWeek;
}

export function WeekHeading({ plant, week }: WeekHeadingProps): ReactNode {
  const today = useToday();
  return (
    <DateHeading
      title={formatWeekRange(week.weekStartDate, today)}
      plantAge={formatPlantDayRange(plant.startDate, week)}
      plantId={plant.id}
      stageDate={week.lastPhotoDate}
    />
  );
}
