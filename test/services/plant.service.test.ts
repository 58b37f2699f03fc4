import { buildPlantInput } from '../support/builders';
import { createTestJournal } from '../support/testJournal';

let journal;

beforeEach(async () => {
  journal = await createTestJournal();
});

function updatePlant(plant, changes) {
  return journal.services.plants.updatePlant(plant.id, {
    ...plant,
    ...changes,
  });
}

describe('createPlants', () => {
  it.each([
    ['seed', '2026-03-01'],
    ['germinating', '2026-03-01'],
    ['seedling', '2026-03-01'],
    ['fruiting', '2026-08-15'],
  ])('dates the first change to %s on %s', async (stage, date) => {
    await journal.addPlant({ stage, startDate: '2026-03-01' });

    expect((await journal.readRecords()).stageChanges).toMatchObject([
      { from: null, to: stage, date },
    ]);
  });

  it('dates the first change of a plant that starts tomorrow on startDate', async () => {
    await journal.addPlant({ stage: 'fruiting', startDate: '2026-08-16' });

    expect((await journal.readRecords()).stageChanges[0].date).toBe(
      '2026-08-16'
    );
  });

  it.each([
    ['a blank nickname', { nickname: '  ' }, 'nickname'],
    ['a nickname of 41 characters', { nickname: 'n'.repeat(41) }, 'nickname'],
    ['a location of 61 characters', { location: 'l'.repeat(61) }, 'location'],
    ['notes of 2,001 characters', { notes: 'n'.repeat(2001) }, 'notes'],
    ['no cultivar', { cultivarId: null }, 'cultivarText'],
    ['two cultivars', { cultivarText: 'Ñora' }, 'cultivarText'],
    ['a startDate two days ahead', { startDate: '2026-08-17' }, 'startDate'],
    [
      'a startDate that does not exist',
      { startDate: '2026-02-30' },
      'startDate',
    ],
  ])('rejects %s', async (_, overrides, field) => {
    await expect(journal.addPlant(overrides)).rejects.toMatchObject({
      issues: [{ field }],
    });
  });

  it.each([
    'Πιπεριά Ñora 🌶',
    'Bishop\'s "Crown", #2',
    "'); DROP TABLE plants; --",
    '007',
  ])('stores the nickname %j unchanged', async nickname => {
    await journal.addPlant({ nickname });

    expect((await journal.readRecords()).plants[0].nickname).toBe(nickname);
  });

  it('removes U+0000 from text', async () => {
    await journal.addPlant({ notes: 'before\0after' });

    expect((await journal.readRecords()).plants[0].notes).toBe('beforeafter');
  });

  it('stores no plant of a batch that has an invalid one', async () => {
    const result = journal.services.plants.createPlants([
      buildPlantInput(),
      buildPlantInput({ nickname: '' }),
    ]);

    await expect(result).rejects.toThrow('nickname');
    expect((await journal.readRecords()).plants).toEqual([]);
  });
});

describe('updatePlant', () => {
  it('changes nothing but the edited nickname', async () => {
    const plant = await journal.addPlant({ startDate: '2019-02-10' });
    const previousRecords = await journal.readRecords();

    await updatePlant(plant, { nickname: 'Old Red' });

    expect(await journal.readRecords()).toEqual({
      ...previousRecords,
      plants: [{ ...plant, nickname: 'Old Red' }],
    });
  });

  it('records a changed stage', async () => {
    await updatePlant(await journal.addPlant(), { stage: 'flowering' });

    expect((await journal.readRecords()).stageChanges[1]).toMatchObject({
      from: 'seedling',
      to: 'flowering',
      date: '2026-08-15',
    });
  });

  it.each(['2026-02-01', '2026-04-01'])(
    'moves an early first stage with startDate to %s',
    async startDate => {
      await updatePlant(await journal.addPlant({ stage: 'seed' }), {
        startDate,
      });

      expect((await journal.readRecords()).stageChanges).toMatchObject([
        { date: startDate },
      ]);
    }
  );

  it('keeps the date of a later first stage when startDate moves', async () => {
    await updatePlant(await journal.addPlant({ stage: 'fruiting' }), {
      startDate: '2026-02-01',
    });

    expect((await journal.readRecords()).stageChanges).toMatchObject([
      { date: '2026-08-15' },
    ]);
  });

  it.each([
    ['check-in', 'addCheckIn'],
    ['harvest', 'addHarvest'],
  ])('rejects a startDate after a %s', async (label, methodName) => {
    const plant = await journal.addPlant();
    await journal[methodName](plant, { date: '2026-03-10' });

    await expect(
      updatePlant(plant, { startDate: '2026-03-11' })
    ).rejects.toMatchObject({
      issues: [
        {
          field: 'startDate',
          message: `The start date can’t be after the ${label} on 10 Mar 2026`,
        },
      ],
    });
  });

  it('rejects a startDate after a stage change', async () => {
    const plant = await journal.addPlant({ stage: 'fruiting' });

    await expect(
      updatePlant(plant, { startDate: '2026-08-16' })
    ).rejects.toThrow('startDate');
  });
});

describe('listPlants', () => {
  it('returns the care of the latest check-in by date as lastCare', async () => {
    const plant = await journal.addPlant();
    await journal.addCheckIn(plant, { date: '2026-08-10', watered: false });
    await journal.addCheckIn(plant, { date: '2026-08-01', waterMl: 500 });

    const [summary] = await journal.services.plants.listPlants();

    expect(summary.lastCare).toEqual({
      date: '2026-08-10',
      watered: false,
      waterMl: null,
      fed: false,
      feedName: null,
      feedStrength: null,
    });
  });

  it('returns the photo with the latest date as latestPhotoUri', async () => {
    const plant = await journal.addPlant();
    const latestPhoto = await journal.addPhoto(plant, { takenAt: null });
    await journal.addPhoto(plant, { takenAt: '2026-07-04' });

    const [summary] = await journal.services.plants.listPlants();

    expect(summary.latestPhotoUri).toBe(
      `file:///app/documents/photos/initial/${latestPhoto.fileName}`
    );
  });
});

it('returns only the changed ids from setArchived', async () => {
  const archivedPlant = await journal.addPlant();
  const activePlant = await journal.addPlant();
  await journal.services.plants.setArchived([archivedPlant.id], true);

  expect(
    await journal.services.plants.setArchived(
      [archivedPlant.id, activePlant.id],
      true
    )
  ).toEqual([activePlant.id]);
});

it('deletes only the records of the deleted plant', async () => {
  await journal.addCheckIn(await journal.addPlant());
  const expectedRecords = await journal.readRecords();
  const plant = await journal.addPlant();
  await journal.addCheckIn(plant);
  await journal.addHarvest(plant);
  await journal.addPhoto(plant);

  await journal.services.plants.deletePlant(plant.id);

  expect(await journal.readRecords()).toEqual(expectedRecords);
});
