import type { IconName } from '@/components/ui/Icon';
import {
  HEAT_RATING_DISCLAIMER,
  HOBBY_DISCLAIMER,
  VARIABILITY_DISCLAIMER,
} from '@/domain/disclaimers';
import type { ToneName } from '@/theme/colors';

export interface AboutSection {
  title: string;
  icon: IconName;
  entries: { title: string; text: string; icon: IconName; tone: ToneName }[];
}

export const ABOUT_SECTIONS: readonly AboutSection[] = [
  {
    title: 'Disclaimers',
    icon: 'information-circle-outline',
    entries: [
      {
        title: 'For the love of growing',
        text: HOBBY_DISCLAIMER,
        icon: 'leaf',
        tone: 'green',
      },
      {
        title: 'Every pod is different',
        text: `${VARIABILITY_DISCLAIMER} That’s why Scoville figures are always ranges.`,
        icon: 'stats-chart',
        tone: 'amber',
      },
      {
        title: 'Heat is personal',
        text: HEAT_RATING_DISCLAIMER,
        icon: 'flame',
        tone: 'red',
      },
    ],
  },
  {
    title: 'Privacy',
    icon: 'lock-closed-outline',
    entries: [
      {
        title: 'Your journal stays with you',
        text: 'Notes, harvests, preferences and photos stay on this phone unless you choose to share them or back them up.',
        icon: 'phone-portrait',
        tone: 'navy',
      },
      {
        title: 'Fully offline',
        text: 'There are no accounts, analytics, adverts or cloud sync. Ristra never connects to the internet.',
        icon: 'cloud-offline',
        tone: 'navy',
      },
      {
        title: 'Backups are up to you',
        text: 'Your journal is left out of iCloud and Google backups. Create a backup in Settings now and then, and keep it somewhere safe.',
        icon: 'shield-checkmark',
        tone: 'navy',
      },
    ],
  },
  {
    title: 'Credits',
    icon: 'heart-outline',
    entries: [
      {
        title: 'Cultivar figures',
        text: 'Some cultivar figures are adapted from the Wind River Greens Plant Database (plants.windrivergreens.com), CC BY 4.0 (creativecommons.org/licenses/by/4.0).',
        icon: 'library',
        tone: 'gray',
      },
      {
        title: 'Pictures',
        text: 'The pictures in the Library and Guides are illustrations made for Ristra, not photographs.',
        icon: 'color-palette',
        tone: 'gray',
      },
      {
        title: 'Type and icons',
        text: 'Inter, by the Inter Project Authors, under the SIL Open Font License 1.1. Ionicons, by Ionic, under the MIT License.',
        icon: 'text',
        tone: 'gray',
      },
    ],
  },
];
