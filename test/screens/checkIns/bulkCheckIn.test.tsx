import { screen, userEvent } from '@testing-library/react-native';
import { limitDatabaseSize } from '@/test/support/databaseFaults';
import { enterText, pressControl, renderApp } from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

let journal;

beforeEach(async () => {
  journal = await createTestJournal();
});

/** "Reaper N" was last watered with N × 100 ml, two weeks ago. */
async function openSheetWithDuePlants(plantCount) {
  for (let number = 1; number <= plantCount; number += 1) {
    const plant = await journal.addPlant({ nickname: `Reaper ${number}` });
    await journal.addCheckIn(plant, {
      date: '2026-08-01',
      waterMl: number * 100,
    });
  }
  await renderApp(journal.adapters);
  await pressControl('Check in all');
}

function readTodaysWatering() {
  return journal.adapters.connection.selectRows(
    `SELECT nickname, waterMl FROM checkIns JOIN plants ON plants.id = plantId
     WHERE date = '2026-08-15' ORDER BY plants.entryOrder`
  );
}

it.each(['Repeat last care', 'Same for all'])(
  'checks in 30 plants with 3 taps through "%s"',
  async careSourceLabel => {
    const pressSpy = jest.spyOn(userEvent, 'press').mockClear();

    await openSheetWithDuePlants(30);
    await pressControl(careSourceLabel, 'radio');
    await pressControl('Save 30 check-ins');

    expect(pressSpy).toHaveBeenCalledTimes(3);
    expect(await readTodaysWatering()).toHaveLength(30);
  }
);

it('shows the last care in each row', async () => {
  await openSheetWithDuePlants(2);

  expect(
    screen.getByRole('checkbox', {
      name: 'Reaper 2, 200 ml · Not fed, as on 1 Aug',
    })
  ).toBeChecked();
});

it('repeats the last care of each plant by default', async () => {
  await openSheetWithDuePlants(2);
  await pressControl('Save 2 check-ins');

  expect(await readTodaysWatering()).toEqual([
    { nickname: 'Reaper 1', waterMl: 100 },
    { nickname: 'Reaper 2', waterMl: 200 },
  ]);
});

it('gives every plant the shared entry', async () => {
  await openSheetWithDuePlants(2);
  await pressControl('Same for all', 'radio');
  await enterText('Water amount', '750');
  await pressControl('Save 2 check-ins');

  expect(await readTodaysWatering()).toEqual([
    { nickname: 'Reaper 1', waterMl: 750 },
    { nickname: 'Reaper 2', waterMl: 750 },
  ]);
});

it('ignores an invalid shared entry that is hidden', async () => {
  await openSheetWithDuePlants(2);
  await pressControl('Same for all', 'radio');
  await enterText('Water amount', 'lots');
  await pressControl('Repeat last care', 'radio');
  await pressControl('Save 2 check-ins');

  expect(await readTodaysWatering()).toHaveLength(2);
});

it('skips an unchecked plant', async () => {
  await openSheetWithDuePlants(2);
  await pressControl(/^Reaper 1, /, 'checkbox');
  await pressControl('Save 1 check-in');

  expect(await readTodaysWatering()).toEqual([
    { nickname: 'Reaper 2', waterMl: 200 },
  ]);
});

it('asks before closing with an unchecked plant', async () => {
  await openSheetWithDuePlants(2);
  await pressControl(/^Reaper 1, /, 'checkbox');
  await pressControl('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('mounts only some rows of 600 plants', async () => {
  await openSheetWithDuePlants(600);

  expect(screen.getByText('Save 600 check-ins')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(30);
});

it('changes nothing when the disk fills during the write', async () => {
  await openSheetWithDuePlants(100);
  const previousRecords = await journal.readRecords();
  await limitDatabaseSize(journal.adapters.connection);
  await pressControl('Save 100 check-ins');

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expect(await journal.readRecords()).toEqual(previousRecords);
});

it('reverses only its own write on Undo', async () => {
  await openSheetWithDuePlants(2);
  await pressControl('Save 2 check-ins');
  const { plants } = await journal.readRecords();
  await journal.addCheckIn(plants[0], { waterMl: 50 });
  await pressControl('Undo');

  expect((await journal.readRecords()).checkIns).toMatchObject([
    { date: '2026-08-01', waterMl: 100 },
    { date: '2026-08-01', waterMl: 200 },
    { date: '2026-08-15', waterMl: 50 },
  ]);
});

describe('a plant with nothing to repeat', () => {
  beforeEach(async () => {
    await journal.addPlant({ nickname: 'Sunny' });
    await openSheetWithDuePlants(1);
  });

  it('is named before saving', () => {
    expect(
      screen.getByText(
        'Left out, with no care to repeat: Sunny. “Same for all” includes it.'
      )
    ).toBeOnTheScreen();
  });

  it('gets no check-in from Repeat last care', async () => {
    await pressControl('Save 1 check-in');

    expect(await readTodaysWatering()).toMatchObject([
      { nickname: 'Reaper 1' },
    ]);
  });

  it('gets the shared entry', async () => {
    await pressControl('Same for all', 'radio');
    await pressControl('Save 2 check-ins');

    expect(await readTodaysWatering()).toMatchObject([
      { nickname: 'Sunny' },
      { nickname: 'Reaper 1' },
    ]);
  });
});

describe('a selection', () => {
  beforeEach(async () => {
    await journal.addCheckIn(await journal.addPlant(), { date: '2026-08-14' });
    await journal.addPlant({ nickname: 'Sunny', startDate: '2026-08-16' });
    await renderApp(journal.adapters);
    await userEvent.longPress(
      screen.getByRole('button', { name: /^Big Red, / })
    );
    await pressControl('Select all');
    await pressControl('Check in');
  });

  it('names a plant that has not started', () => {
    expect(
      screen.getByText('Left out, not started yet: Sunny.')
    ).toBeOnTheScreen();
  });

  it('saves without the plant that has not started', async () => {
    await pressControl('Same for all', 'radio');
    await pressControl('Save 1 check-in');

    expect(await readTodaysWatering()).toMatchObject([{ nickname: 'Big Red' }]);
  });

  it('marks a plant that has a check-in this week', () => {
    expect(screen.getByText('Already checked in this week')).toBeOnTheScreen();
  });
});
