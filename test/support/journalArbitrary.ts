import * as fc from 'fast-check';
import { photoSchema } from '@/domain/photo';
import { MEDIUMS } from '@/domain/plant';
import { STAGES } from '@/domain/stage';
import { InvalidInputError } from '@/services/errors';
import { buildJpegBytes } from '../fakes/fakePhotos';
import { createTestJournal } from './testJournal';

const text = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 12 }),
  fc.string({
    unit: fc.constantFrom('"', '\\', '\n', ' ', '"base64":"'),
    maxLength: 3,
  })
);
// Few dates, so that records often share one.
const date = fc.constantFrom(
  '2026-03-01',
  '2026-05-10',
  '2026-08-15',
  '2026-08-16'
);
const stage = fc.constantFrom(...STAGES);
const count = fc.maxSafeNat();
const amount = fc.double({ min: 0, max: 100_000, noNaN: true });

const plantInput = fc
  .record({
    nickname: text.map(suffix => `P${suffix}`),
    cultivarText: fc.option(
      text.map(suffix => `C${suffix}`),
      { freq: 2 }
    ),
    medium: fc.constantFrom(...MEDIUMS),
    mediumOther: fc.option(text),
    location: text,
    stage,
    startDate: fc.constantFrom('2019-02-10', '2026-03-01', '2026-08-16'),
    notes: text,
  })
  .map(input => ({
    ...input,
    cultivarId: input.cultivarText === null ? 'jalapeno' : null,
  }));

const checkInInput = fc.record({
  date,
  stage: fc.option(stage),
  watered: fc.boolean(),
  waterMl: fc.option(amount),
  fed: fc.boolean(),
  feedName: fc.option(text),
  feedStrength: fc.option(text),
  flowersOpen: fc.option(count),
  fruitSetCount: fc.option(count),
  ripeningCount: fc.option(count),
  pestTags: fc.array(text, { maxLength: 3 }),
  pestNotes: text,
  notes: text,
});

const harvestInput = fc.record({
  date,
  count,
  weightG: amount,
  tastingNotes: text,
  heatRating: fc.option(fc.nat(10)),
});

const photoInput = fc.record({
  bytes: fc.uint8Array({ maxLength: 200 }).map(buildJpegBytes),
  takenAt: fc.option(date),
  caption: text.map(caption => photoSchema.shape.caption.parse(caption)),
});

async function getLatestChangeId({ services }, plant) {
  return (await services.stages.getStageHistory(plant.id)).at(-1).id;
}

/** Generates a function that edits one plant of a journal. */
const edit = fc.oneof(
  checkInInput.map(
    input => (journal, plant) => journal.addCheckIn(plant, input)
  ),
  harvestInput.map(
    input => (journal, plant) => journal.addHarvest(plant, input)
  ),
  photoInput.map(input => (journal, plant) => journal.addPhoto(plant, input)),
  plantInput.map(
    input => (journal, plant) =>
      journal.services.plants.updatePlant(plant.id, input)
  ),
  stage.map(
    newStage => (journal, plant) =>
      journal.services.stages.changeStage([plant.id], newStage)
  ),
  date.map(
    newDate => async (journal, plant) =>
      journal.services.stages.updateStageChangeDate(
        await getLatestChangeId(journal, plant),
        newDate
      )
  ),
  fc.constant(async (journal, plant) =>
    journal.services.stages.deleteStageChanges([
      await getLatestChangeId(journal, plant),
    ])
  ),
  fc.constant((journal, plant) =>
    journal.services.plants.setArchived([plant.id], true)
  )
);

/** Generates the argument of `createPlannedJournal`. */
export const journalPlan = fc.record({
  plantInputs: fc.array(plantInput, { minLength: 1, maxLength: 3 }),
  edits: fc.array(fc.tuple(fc.nat(), edit), { maxLength: 25, size: 'max' }),
});

/** Runs the plan through the services, and skips each edit that they refuse. */
export async function createPlannedJournal({ plantInputs, edits }) {
  const journal = await createTestJournal();
  const plants = [];
  for (const input of plantInputs) plants.push(await journal.addPlant(input));

  for (const [plantOffset, applyEdit] of edits) {
    try {
      await applyEdit(journal, plants[plantOffset % plants.length]);
    } catch (error) {
      if (!(error instanceof InvalidInputError)) throw error;
    }
  }
  return journal;
}
