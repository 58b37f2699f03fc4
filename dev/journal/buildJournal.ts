import type { JournalRecords } from '@/domain/journal';
import { PESTS } from '@/domain/pest';
import { CAPTION_MAX_LENGTH } from '@/domain/photo';
import {
  LOCATION_MAX_LENGTH,
  NICKNAME_MAX_LENGTH,
  PLANT_NOTES_MAX_LENGTH,
} from '@/domain/plant';
import type { IsoDate } from '@/utils/isoDate';
import { createScaledPlans, SAMPLE_PLANS, type PlantPlan } from './plantPlans';
import { SeededRandom } from './random';
import { simulatePlant } from './simulatePlant';

export type JournalName = 'sample' | 'long' | 'usual' | 'large';

function simulateJournal(
  plans: PlantPlan[],
  today: IsoDate,
  random: SeededRandom
): JournalRecords {
  const journals = plans.map(plan => simulatePlant(plan, today, random));
  return {
    plants: journals.flatMap(journal => journal.plants),
    stageChanges: journals.flatMap(journal => journal.stageChanges),
    checkIns: journals.flatMap(journal => journal.checkIns),
    photos: journals.flatMap(journal => journal.photos),
    harvests: journals.flatMap(journal => journal.harvests),
  };
}

function padText(text: string, length: number): string {
  return text
    .padEnd(length, ' overwintered beside the southern windowsill')
    .trim();
}

/** Gives every text and number its largest value, for checking layouts. */
function maximizeValues(records: JournalRecords): JournalRecords {
  return {
    stageChanges: records.stageChanges,
    plants: records.plants.map(plant => ({
      ...plant,
      nickname: padText(plant.nickname, NICKNAME_MAX_LENGTH),
      cultivarText: plant.cultivarText && padText(plant.cultivarText, 80),
      medium: 'other',
      mediumOther: 'Home-made compost with perlite and vermiculite',
      location: padText(plant.location, LOCATION_MAX_LENGTH),
      notes: padText('Notes:', PLANT_NOTES_MAX_LENGTH),
    })),
    checkIns: records.checkIns.map(checkIn => ({
      ...checkIn,
      waterMl: 12_500,
      fed: true,
      feedName: 'Cold-pressed seaweed and comfrey concentrate',
      feedStrength: '7.5 ml per litre, EC 2.2',
      fruitSetCount: checkIn.fruitSetCount && checkIn.fruitSetCount * 40,
      pestTags: PESTS.slice(4, 9).map(pest => pest.tag),
      notes: padText('Notes:', 300),
    })),
    harvests: records.harvests.map(harvest => ({
      ...harvest,
      count: 12_345,
      weightG: 100_000,
      tastingNotes: padText('Tasting:', 300),
    })),
    photos: records.photos.map(photo => ({
      ...photo,
      caption: padText('Caption:', CAPTION_MAX_LENGTH),
    })),
  };
}

export function buildJournal(
  name: JournalName,
  today: IsoDate,
  seed = 2026
): JournalRecords {
  const random = new SeededRandom(seed);
  switch (name) {
    case 'sample':
      return simulateJournal(SAMPLE_PLANS, today, random);
    case 'long':
      return maximizeValues(simulateJournal(SAMPLE_PLANS, today, random));
    case 'usual':
      return simulateJournal(createScaledPlans(1, random), today, random);
    case 'large':
      return simulateJournal(createScaledPlans(10, random), today, random);
  }
}
