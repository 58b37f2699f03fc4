import type { IconName } from '@/components/ui/Icon';
import { formatFeeding, formatWatering } from '@/domain/care';
import type { Care, CheckIn } from '@/domain/checkIn';
import { GROWTH_FIELDS, type GrowthField } from '@/domain/growth';
import type { ToneName } from '@/theme/colors';
import { formatCount } from '@/utils/numberFormat';
import { GROWTH_DISPLAY } from './growthDisplay';

interface CheckInTag {
  label: string;
  icon: IconName;
  tone: ToneName;
}

const NEGATIVE_TAG_STYLE = { icon: 'close', tone: 'gray' } as const;

function getGrowthTag(field: GrowthField, count: number): CheckInTag {
  const { icon, tone, nouns, zeroText } = GROWTH_DISPLAY[field];
  return count === 0
    ? { label: zeroText, ...NEGATIVE_TAG_STYLE }
    : { label: formatCount(count, ...nouns), icon, tone };
}

function getWateringTag(care: Care): CheckInTag {
  const label = formatWatering(care);
  return care.watered
    ? { label, icon: 'water', tone: 'navy' }
    : { label, ...NEGATIVE_TAG_STYLE };
}

function getFeedingTag(care: Care): CheckInTag {
  const label = formatFeeding(care);
  return care.fed
    ? { label, icon: 'flask', tone: 'green' }
    : { label, ...NEGATIVE_TAG_STYLE };
}

/** A count that was not recorded has no tag. */
export function getCheckInTags(checkIn: CheckIn): CheckInTag[] {
  return [
    getWateringTag(checkIn),
    getFeedingTag(checkIn),
    ...GROWTH_FIELDS.flatMap(field => {
      const count = checkIn[field];
      return count === null ? [] : [getGrowthTag(field, count)];
    }),
  ];
}
