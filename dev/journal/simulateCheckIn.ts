import type { CheckIn } from '@/domain/checkIn';
import { STAGES, type Stage } from '@/domain/stage';
import type { IsoDate } from '@/utils/isoDate';
import type { SeededRandom } from './random';

const NOTES_BY_STAGE: Partial<Record<Stage, string[]>> = {
  seedling: ['First true leaves are out.', 'Raised the light a little.'],
  vegetative: ['Potted up. Roots look white and healthy.', 'Forking nicely.'],
  flowering: [
    'Tapped the flowers to pollinate.',
    'Dropped a few buds in the heat.',
  ],
  fruiting: [
    'Added a cane, the branches are getting heavy.',
    'Pods are sizing up fast.',
  ],
  ripening: ['First pods turning on the south side.', 'More colour every day.'],
};

interface CheckInMoment {
  plantId: string;
  date: IsoDate;
  stage: Stage;
  /** The plant's age as a share of its days to first ripe fruit. */
  maturity: number;
}

export function simulateCheckIn(
  { plantId, date, stage, maturity }: CheckInMoment,
  random: SeededRandom
): CheckIn {
  function hasReachedStage(otherStage: Stage): boolean {
    return STAGES.indexOf(stage) >= STAGES.indexOf(otherStage);
  }

  /** Follows a bell curve that reaches `peakCount` at `peakMaturity`. */
  function simulateCount(peakMaturity: number, peakCount: number): number {
    const share = Math.exp(-(((maturity - peakMaturity) / 0.2) ** 2));
    return Math.round(peakCount * share) + random.getInteger(0, 2);
  }

  const fed = hasReachedStage('vegetative') && random.getFraction() < 0.8;
  const feedName = hasReachedStage('flowering')
    ? 'Tomato feed'
    : 'Seaweed feed';
  const hasPests = hasReachedStage('vegetative') && random.getFraction() < 0.12;

  return {
    id: random.createUuid(),
    plantId,
    date,
    watered: true,
    waterMl: hasReachedStage('vegetative')
      ? 250 * Math.ceil(Math.min(maturity, 1) * 6)
      : null,
    fed,
    feedName: fed ? feedName : null,
    feedStrength: fed ? 'Half' : null,
    flowersOpen: hasReachedStage('flowering') ? simulateCount(0.76, 24) : null,
    fruitSetCount: hasReachedStage('fruiting') ? simulateCount(1, 36) : null,
    ripeningCount: hasReachedStage('ripening') ? simulateCount(1.2, 14) : null,
    pestTags: hasPests
      ? [random.pickItem(['aphids', 'spider-mites', 'fungus-gnats'])]
      : [],
    pestNotes: hasPests ? 'Only a few, caught early.' : '',
    notes:
      random.getFraction() < 0.4
        ? random.pickItem(NOTES_BY_STAGE[stage] ?? [''])
        : '',
    createdAt: `${date}T12:00:00.000Z`,
  };
}
