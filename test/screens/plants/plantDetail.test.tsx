import { act, screen } from '@testing-library/react-native';
import { openPlant, pressControl, renderApp } from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

let journal;
let plant;

beforeEach(async () => {
  journal = await createTestJournal();
  plant = await journal.addPlant({
    cultivarId: 'numex-joe-e-parker',
    stage: 'seed',
    startDate: '2026-03-20',
  });
});

async function openDetail() {
  await renderApp(journal.adapters);
  await openPlant();
}

async function readPlant() {
  return (await journal.readRecords()).plants[0];
}

it('shows the plant’s age', async () => {
  await openDetail();

  expect(
    screen.getByText('NuMex Joe E. Parker · Day 148 · Week 22')
  ).toBeOnTheScreen();
});

it('advances the stage in one press', async () => {
  await openDetail();

  await pressControl('Advance to Germinating');

  expect(screen.getByText('Germinating since today')).toBeOnTheScreen();
});

it('deletes the stage change on Undo', async () => {
  await openDetail();
  await pressControl('Advance to Germinating');

  await pressControl('Undo');

  expect((await journal.readRecords()).stageChanges).toMatchObject([
    { to: 'seed' },
  ]);
});

it('moves to any stage through the sheet', async () => {
  await openDetail();

  await pressControl('Change stage from Seed');
  await pressControl(/^Dormant/, 'radio');

  expect((await readPlant()).stage).toBe('dormant');
});

describe('the stage history', () => {
  beforeEach(async () => {
    await journal.addCheckIn(plant, { date: '2026-08-05', stage: 'flowering' });
    await openDetail();
    await pressControl('History');
  });

  it('shows the days in each stage', () => {
    expect(
      screen.getAllByText(/ days$/).map(text => text.props.children)
    ).toEqual(['20 Mar · 138 days', '5 Aug · 10 days']);
  });

  it('re-dates an entry through the month picker', async () => {
    await pressControl('Change date of Flowering');
    await pressControl('August 2026');
    await pressControl('May 2026');
    await pressControl('17 May 2026');

    expect(screen.getByText('17 May · 90 days')).toBeOnTheScreen();
  });

  it('deletes an entry after a confirmation', async () => {
    await pressControl('Delete Flowering');
    await pressControl('Delete');

    expect((await readPlant()).stage).toBe('seed');
  });

  it('stays open when the back button closes the sheet above it', async () => {
    await pressControl('Change date of Flowering');

    act(() => journal.adapters.backButton.emitPress());

    expect(
      screen.getByRole('heading', { name: 'Stage history' })
    ).toBeOnTheScreen();
  });
});

it('shows the ripening estimate before the first harvest', async () => {
  await openDetail();

  expect(screen.getByText('Late July to early September')).toBeOnTheScreen();
});

it('hides the ripening estimate after the first harvest', async () => {
  await journal.addHarvest(plant);

  await openDetail();

  expect(screen.queryByText(/Ripening estimate/)).toBeNull();
});

it('totals the harvests', async () => {
  await journal.addHarvest(plant, { weightG: 93.5 });
  await journal.addHarvest(plant, { weightG: 1000.5 });
  await openDetail();

  await pressControl('Harvests 2', 'tab');

  expect(screen.getByLabelText('Weight: 1,094 g')).toBeOnTheScreen();
});

describe('the plant menu', () => {
  beforeEach(async () => {
    await journal.addCheckIn(plant);
    await journal.addHarvest(plant);
    await journal.addHarvest(plant);
    await openDetail();
    await pressControl('Plant menu');
  });

  it('archives the plant', async () => {
    await pressControl('Archive');

    expect((await readPlant()).archived).toBe(true);
  });

  it('unarchives an archived plant', async () => {
    await pressControl('Archive');
    await pressControl('Plant menu');
    await pressControl('Unarchive');

    expect((await readPlant()).archived).toBe(false);
  });

  it('lists the affected records before a delete', async () => {
    await pressControl('Delete');

    expect(
      screen.getByText(
        'Big Red, 1 check-in and 2 harvests will be deleted for good.'
      )
    ).toBeOnTheScreen();
  });

  it('keeps the plant when the delete is cancelled', async () => {
    await pressControl('Delete');
    await pressControl('Cancel');

    expect((await readPlant()).id).toBe(plant.id);
  });
});
