import type { IconName } from '@/components/ui/Icon';
import { formatFeeding, formatWatering } from '@/domain/care';
import type { CheckIn } from '@/domain/checkIn';
import { GROWTH_FIELDS, type GrowthField } from '@/domain/growth';
import type { ToneName } from '@/theme/colors';
import { formatCount } from '@/utils/numberFormat';
import { GROWTH_DISPLAY } from './growthDisplay';

interface CheckInTag {
  label: string;
  icon: IconName;
  tone: ToneName;
}

function getGrowthTag(field: GrowthField, count: number): CheckInTag {
  const { icon, tone, nouns, zeroText } = GROWTH_DISPLAY[field];
  return count === 0
    ? { icon, tone: 'gray', label: zeroText }
    : { icon, tone, label: formatCount(count, ...nouns) };
}

/** Returns a tag for the care and for each recorded count. A "no" is gray. */
export function getCheckInTags(checkIn: CheckIn): CheckInTag[] {
  return [
    {
      icon: 'water',
      tone: checkIn.watered ? 'navy' : 'gray',
      label: formatWatering(checkIn),
    },
    {
      icon: 'flask',
      tone: checkIn.fed ? 'green' : 'gray',
      label: formatFeeding(checkIn),
    },
    ...GROWTH_FIELDS.flatMap(field => {
      const count = checkIn[field];
      return count === null ? [] : [getGrowthTag(field, count)];
    }),
  ];
}
