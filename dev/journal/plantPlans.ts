import { CULTIVARS } from '@/domain/cultivarCatalog';
import { MEDIUMS, type Plant } from '@/domain/plant';
import type { SeededRandom } from './random';

/** The inputs from which `simulatePlant` derives one plant's records. */
export interface PlantPlan {
  fields: Pick<Plant, 'nickname' | 'cultivarId' | 'location'> & Partial<Plant>;
  ageDays: number;
  daysSinceCheckIn: number;
  /** Added to the cultivar's days to first ripe fruit. */
  delayDays?: number;
  photoCount?: number;
  maxCheckInCount?: number;
  maxHarvestCount?: number;
}

export const SAMPLE_PLANS: PlantPlan[] = [
  {
    fields: {
      nickname: 'Big Red',
      cultivarId: 'carolina-reaper',
      location: 'Greenhouse',
      medium: 'coco',
      notes:
        'Seed from the winter swap. Topped at six nodes, now in a 19 L pot.',
    },
    ageDays: 203,
    daysSinceCheckIn: 7,
    photoCount: 14,
  },
  {
    fields: {
      nickname: 'Habanero 1',
      cultivarId: 'orange-habanero',
      location: 'Patio',
    },
    ageDays: 196,
    daysSinceCheckIn: 2,
  },
  {
    fields: {
      nickname: 'Habanero 2',
      cultivarId: 'orange-habanero',
      location: 'Patio',
    },
    ageDays: 149,
    daysSinceCheckIn: 8,
  },
  {
    fields: {
      nickname: 'Sunny',
      cultivarId: 'scotch-bonnet',
      location: 'Patio',
    },
    ageDays: 112,
    daysSinceCheckIn: 2,
  },
  {
    fields: {
      nickname: 'Windowsill Joe',
      cultivarId: 'jalapeno',
      location: 'Kitchen',
      medium: 'peat',
    },
    ageDays: 62,
    daysSinceCheckIn: 9,
  },
  {
    fields: {
      nickname: 'Salsa Jalapeño',
      cultivarId: 'jalapeno',
      location: 'Raised bed',
    },
    ageDays: 190,
    daysSinceCheckIn: 3,
  },
  {
    fields: {
      nickname: 'Rocoto 1',
      cultivarId: 'red-rocoto',
      location: 'Patio',
    },
    ageDays: 199,
    delayDays: 30,
    daysSinceCheckIn: 9,
  },
  {
    fields: {
      nickname: 'Long Tom',
      cultivarId: 'cayenne',
      location: 'Raised bed',
    },
    ageDays: 182,
    daysSinceCheckIn: 3,
  },
  {
    fields: {
      nickname: 'Zesty',
      cultivarId: 'lemon-drop',
      location: 'Greenhouse',
      medium: 'hydro',
    },
    ageDays: 188,
    daysSinceCheckIn: 7,
  },
  {
    fields: {
      nickname: 'Casper',
      cultivarId: 'ghost-pepper',
      location: 'Greenhouse',
      medium: 'coco',
    },
    ageDays: 192,
    delayDays: 100,
    daysSinceCheckIn: 10,
  },
  {
    fields: {
      nickname: 'Little Beak',
      cultivarId: 'biquinho',
      location: 'Kitchen',
    },
    ageDays: 98,
    daysSinceCheckIn: 1,
  },
  {
    fields: {
      nickname: 'Market seed',
      cultivarId: null,
      cultivarText: 'Oaxaca market chile',
      location: 'Kitchen',
    },
    ageDays: 24,
    daysSinceCheckIn: 1,
  },
  {
    fields: {
      nickname: 'Last year’s Padrón',
      cultivarId: 'padron',
      location: 'Raised bed',
      archived: true,
    },
    ageDays: 540,
    daysSinceCheckIn: 320,
  },
];

/** Returns `scale` times 60 plants, 2,000 check-ins, 300 harvests and 200 photos. */
export function createScaledPlans(
  scale: number,
  random: SeededRandom
): PlantPlan[] {
  return Array.from({ length: 60 * scale }, (_, index) => {
    const cultivar = random.pickItem(CULTIVARS);
    const extraRecordCount = index % 3 === 0 ? 1 : 0;
    return {
      fields: {
        nickname: `${cultivar.name} ${index + 1}`,
        cultivarId: cultivar.id,
        location: `Bench ${random.getInteger(1, 4 * scale)}`,
        medium: random.pickItem(MEDIUMS),
      },
      ageDays: random.getInteger(260, 300),
      daysSinceCheckIn: random.getInteger(1, 12),
      photoCount: 3 + extraRecordCount,
      maxCheckInCount: 33 + extraRecordCount,
      maxHarvestCount: 5,
    };
  });
}
