import type { IconName } from '@/components/ui/Icon';
import type { GrowthField } from '@/domain/growth';
import type { ToneName } from '@/theme/colors';

interface GrowthDisplay {
  label: string;
  icon: IconName;
  tone: ToneName;
  /** The singular and plural word after a count. */
  nouns: [string, string];
  zeroText: string;
}

export const GROWTH_DISPLAY: Record<GrowthField, GrowthDisplay> = {
  flowersOpen: {
    label: 'Flowers open',
    icon: 'flower',
    tone: 'amber',
    nouns: ['flower', 'flowers'],
    zeroText: 'No flowers',
  },
  fruitSetCount: {
    label: 'Fruit set',
    icon: 'nutrition',
    tone: 'orange',
    nouns: ['set', 'set'],
    zeroText: 'No fruit set',
  },
  ripeningCount: {
    label: 'Ripening',
    icon: 'flame',
    tone: 'red',
    nouns: ['ripening', 'ripening'],
    zeroText: 'None ripening',
  },
};
