import { findCultivar } from '@/domain/cultivarCatalog';
import type { JournalRecords } from '@/domain/journal';
import type { Stage } from '@/domain/stage';
import { addDaysToDate, type IsoDate } from '@/utils/isoDate';
import type { PlantPlan } from './plantPlans';
import type { SeededRandom } from './random';
import { simulateCheckIn } from './simulateCheckIn';

/** Each stage's start, as a share of the days from sowing to first ripe fruit. */
const STAGE_STARTS: [Stage, number][] = [
  ['seed', 0],
  ['germinating', 0.05],
  ['seedling', 0.1],
  ['vegetative', 0.27],
  ['flowering', 0.6],
  ['fruiting', 0.74],
  ['ripening', 0.96],
  ['harvested', 1.9],
];

const TASTING_NOTES = [
  'Fruity for two seconds, then it builds for ten minutes.',
  'Sweeter than the first picking.',
  'Thin walls. Strung these up to dry.',
  '',
  '',
];

function listDayNumbers(
  lastDay: number,
  firstDay: number,
  intervalDays: number
): number[] {
  const length = Math.max(
    0,
    Math.floor((lastDay - firstDay) / intervalDays) + 1
  );
  return Array.from(
    { length },
    (_, index) => lastDay - index * intervalDays
  ).reverse();
}

/** Derives a season of records, ending `today`, for one plant. */
export function simulatePlant(
  plan: PlantPlan,
  today: IsoDate,
  random: SeededRandom
): JournalRecords {
  const {
    fields,
    ageDays,
    photoCount = 0,
    maxCheckInCount = 60,
    maxHarvestCount = 12,
  } = plan;
  const cultivar = findCultivar(fields.cultivarId);
  const plantId = random.createUuid();
  const startDate = addDaysToDate(today, -ageDays);
  const ripeDay = 60 + (cultivar?.daysToMaturity ?? 80) + (plan.delayDays ?? 0);
  const lastRecordDay = ageDays - plan.daysSinceCheckIn;
  const podWeightG = 1.4 * (cultivar?.podLengthCm ?? 5);
  const heatRating = Math.max(
    0,
    Math.round(2.6 * Math.log10(1 + (cultivar?.shuMax ?? 0)) - 7.5)
  );

  const reachedStages = STAGE_STARTS.map(([stage, share]) => ({
    stage,
    day: Math.round(share * ripeDay),
  })).filter(({ day }) => day <= ageDays);
  const getStage = (day: number): Stage =>
    reachedStages.findLast(entry => entry.day <= day)?.stage ?? 'seed';
  const getDate = (day: number): IsoDate => addDaysToDate(startDate, day);

  return {
    plants: [
      {
        id: plantId,
        cultivarText: null,
        medium: 'soil',
        mediumOther: null,
        stage: getStage(ageDays),
        startDate,
        notes: '',
        archived: false,
        createdAt: `${startDate}T12:00:00.000Z`,
        updatedAt: `${startDate}T12:00:00.000Z`,
        ...fields,
      },
    ],
    stageChanges: reachedStages.map(({ stage, day }, index) => ({
      id: random.createUuid(),
      plantId,
      from: reachedStages[index - 1]?.stage ?? null,
      to: stage,
      date: getDate(day),
    })),
    checkIns: listDayNumbers(lastRecordDay, 0, 7)
      .slice(-maxCheckInCount)
      .map(day =>
        simulateCheckIn(
          {
            plantId,
            date: getDate(day),
            stage: getStage(day),
            maturity: day / ripeDay,
          },
          random
        )
      ),
    harvests: listDayNumbers(lastRecordDay, ripeDay, 9)
      .slice(0, maxHarvestCount)
      .map((day, index) => {
        const count = random.getInteger(4, 9) + 3 * Math.min(index, 5);
        return {
          id: random.createUuid(),
          plantId,
          date: getDate(day),
          count,
          weightG: Math.round(count * podWeightG * 2) / 2,
          tastingNotes: random.pickItem(TASTING_NOTES),
          heatRating:
            index % 3 === 2 ? null : heatRating + random.getInteger(0, 1),
        };
      }),
    photos: Array.from({ length: photoCount }, (_, index) => {
      const id = random.createUuid();
      // Photos come in sets of three, so a timeline week has several.
      const takenAt = getDate(
        Math.round(
          (lastRecordDay * Math.ceil((index + 1) / 3)) /
            Math.ceil(photoCount / 3)
        )
      );
      return {
        id,
        plantId,
        fileName: `${id}.jpg`,
        width: 1024,
        height: 768,
        takenAt,
        importedAt: `${takenAt}T12:00:00.000Z`,
        caption: '',
      };
    }),
  };
}
