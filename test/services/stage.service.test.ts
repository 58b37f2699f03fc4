import { InvalidInputError, RecordNotFoundError } from '@/services/errors';
import { createTestJournal } from '../support/testJournal';

let journal;
let stages;
let plant;

beforeEach(async () => {
  journal = await createTestJournal();
  stages = journal.services.stages;
  plant = await journal.addPlant({ stage: 'seed', startDate: '2026-03-01' });
});

async function readTransitions() {
  return (await stages.getStageHistory(plant.id)).map(change => [
    change.from,
    change.to,
  ]);
}

async function readStage() {
  return (await journal.services.plants.getPlant(plant.id)).stage;
}

it('orders the changes of one day by entry', async () => {
  await stages.changeStage([plant.id], 'ripening');
  await stages.changeStage([plant.id], 'flowering');

  expect(await readTransitions()).toEqual([
    [null, 'seed'],
    ['seed', 'ripening'],
    ['ripening', 'flowering'],
  ]);
});

it('writes no change to the current stage', async () => {
  expect(await stages.changeStage([plant.id], 'seed')).toEqual([]);
});

it('applies a change when the latest change is dated tomorrow', async () => {
  await journal.addCheckIn(plant, { date: '2026-08-16', stage: 'flowering' });

  await stages.changeStage([plant.id], 'fruiting');

  expect(await readStage()).toBe('fruiting');
});

it('changes no plant when one plantId does not exist', async () => {
  await expect(
    stages.changeStage([plant.id, 'missing'], 'flowering')
  ).rejects.toThrow(RecordNotFoundError);

  expect(await readStage()).toBe('seed');
});

describe('after a back-dated check-in with a stage', () => {
  let history;

  beforeEach(async () => {
    await stages.changeStage([plant.id], 'fruiting');
    await journal.addCheckIn(plant, { date: '2026-06-01', stage: 'flowering' });
    history = await stages.getStageHistory(plant.id);
  });

  it('keeps the later stage current', async () => {
    expect(await readStage()).toBe('fruiting');
  });

  it('links each change to the previous one by date', async () => {
    expect(await readTransitions()).toEqual([
      [null, 'seed'],
      ['seed', 'flowering'],
      ['flowering', 'fruiting'],
    ]);
  });

  it('updates the current stage when a change is re-dated', async () => {
    await stages.updateStageChangeDate(history[2].id, '2026-05-01');

    expect(await readStage()).toBe('flowering');
  });

  it('relinks the history when a middle change is deleted', async () => {
    await stages.deleteStageChanges([history[1].id]);

    expect(await readTransitions()).toEqual([
      [null, 'seed'],
      ['seed', 'fruiting'],
    ]);
  });

  it('restores the previous stage when the latest change is deleted', async () => {
    await stages.deleteStageChanges([history[2].id]);

    expect(await readStage()).toBe('flowering');
  });

  it('rejects deleting the first change', async () => {
    await expect(stages.deleteStageChanges([history[0].id])).rejects.toThrow(
      InvalidInputError
    );
  });

  it.each(['2026-02-28', '2026-08-17'])(
    'rejects re-dating a change to %s',
    async date => {
      await expect(
        stages.updateStageChangeDate(history[1].id, date)
      ).rejects.toThrow(InvalidInputError);
    }
  );
});

it('rejects re-dating a change to before the first one', async () => {
  const latePlant = await journal.addPlant({ stage: 'flowering' });
  const [change] = await stages.changeStage([latePlant.id], 'fruiting');

  await expect(
    stages.updateStageChangeDate(change.id, '2026-07-01')
  ).rejects.toMatchObject({
    issues: [{ message: 'The first stage has to stay first' }],
  });
});

it('deletes a change that was back-dated to before the initial one', async () => {
  plant = await journal.addPlant({ stage: 'fruiting' });
  await journal.addCheckIn(plant, { date: '2026-08-14', stage: 'ripening' });
  const [backDatedChange] = await stages.getStageHistory(plant.id);

  await stages.deleteStageChanges([backDatedChange.id]);

  expect(await readTransitions()).toEqual([[null, 'fruiting']]);
});
