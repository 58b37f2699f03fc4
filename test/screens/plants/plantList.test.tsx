import { screen } from '@testing-library/react-native';
import { chooseSheetOption, listCardNicknames } from '@/test/support/plantList';
import {
  enterText,
  getTab,
  pressControl,
  renderApp,
} from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';
import { PlantService } from '@/services/plant.service';

let journal;

beforeEach(async () => {
  journal = await createTestJournal();
});

describe('an empty journal', () => {
  it('opens the Library from the welcome state', async () => {
    await renderApp(journal.adapters);

    await pressControl('Browse the library');

    expect(getTab('Library')).toBeSelected();
  });

  it('shows no welcome state while the plants load', async () => {
    jest
      .spyOn(PlantService.prototype, 'listPlants')
      .mockReturnValueOnce(new Promise(() => {}));

    await renderApp(journal.adapters);

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('No plants yet')).toBeNull();
  });

  it('shows the welcome state on Retry after a read error', async () => {
    jest
      .spyOn(PlantService.prototype, 'listPlants')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await renderApp(journal.adapters);

    await pressControl('Retry');

    expect(screen.getByText('No plants yet')).toBeOnTheScreen();
  });
});

it('says so when every plant is checked in', async () => {
  await journal.addCheckIn(await journal.addPlant());

  await renderApp(journal.adapters);

  expect(screen.getByText('All caught up')).toBeOnTheScreen();
});

it('offers the archive when every plant is archived', async () => {
  const plant = await journal.addPlant();
  await journal.services.plants.setArchived([plant.id], true);
  await renderApp(journal.adapters);

  await pressControl('Show archived plants');

  expect(listCardNicknames()).toEqual(['Big Red']);
});

describe('a journal with several plants', () => {
  beforeEach(async () => {
    await journal.addCheckIn(
      await journal.addPlant({ startDate: '2026-02-01' })
    );
    await journal.addPlant({ nickname: 'Joe', cultivarId: 'jalapeno' });
    const sunny = await journal.addPlant({
      nickname: 'Sunny',
      location: 'Patio',
      stage: 'flowering',
      startDate: '2026-01-01',
    });
    await journal.addCheckIn(sunny, { date: '2026-08-01' });
    const archivedPlant = await journal.addPlant({ nickname: 'Last year' });
    await journal.services.plants.setArchived([archivedPlant.id], true);
    await renderApp(journal.adapters);
  });

  it('lists the active plants by start date', () => {
    expect(listCardNicknames()).toEqual(['Sunny', 'Big Red', 'Joe']);
  });

  it('counts the due plants in the banner', () => {
    expect(screen.getByText('2 plants are due')).toBeOnTheScreen();
    expect(screen.getByText('1 of 3 checked this week')).toBeOnTheScreen();
  });

  it.each([
    ['Due 2', ['Sunny', 'Joe']],
    ['Seedling 2', ['Big Red', 'Joe']],
  ])('applies the chip %j', async (label, expected) => {
    await pressControl(label, 'radio');

    expect(listCardNicknames()).toEqual(expected);
  });

  it.each([
    ['Name', ['Big Red', 'Joe', 'Sunny']],
    ['Last check-in', ['Joe', 'Sunny', 'Big Red']],
    ['Archived', ['Last year']],
    ['Patio', ['Sunny']],
  ])('applies the sheet option %j', async (label, expected) => {
    await chooseSheetOption(label);

    expect(listCardNicknames()).toEqual(expected);
  });

  it('removes a location filter through its chip', async () => {
    await chooseSheetOption('Patio');

    await pressControl('Patio', 'checkbox');

    expect(listCardNicknames()).toHaveLength(3);
  });

  it('says how many plants a search leaves', async () => {
    await enterText('Search plants', 'jalapeno');

    expect(screen.getByText('Showing 1 of 3 plants')).toBeOnTheScreen();
  });

  it('clears a search without matches', async () => {
    await enterText('Search plants', 'tomato');

    await pressControl('Clear filters');

    expect(listCardNicknames()).toHaveLength(3);
  });

  it('keeps the selected chip when its count drops to 0', async () => {
    await pressControl('Flowering 1', 'radio');
    await pressControl('Select plants');
    await pressControl('Select all');
    await pressControl('Archive');

    expect(screen.getByRole('radio', { name: 'Flowering 0' })).toBeChecked();
  });

  it('shows all plants again from an emptied Due chip', async () => {
    await pressControl('Due 2', 'radio');
    await pressControl('Select plants');
    await pressControl('Select all');
    await pressControl('Archive');

    await pressControl('Show all');

    expect(listCardNicknames()).toEqual(['Big Red']);
  });

  it('offers only the due plants on Check in all', async () => {
    await pressControl('Check in all');

    expect(
      screen.getByRole('heading', { name: 'Check in 2 plants' })
    ).toBeOnTheScreen();
  });

  it('clears the filters when a batch is added', async () => {
    await chooseSheetOption('Patio');
    await enterText('Search plants', 'sunny');

    await pressControl('Add plant');
    await enterText('Cultivar', 'Fresno');
    await pressControl(/^Fresno, /);
    await pressControl('Increase Quantity');
    await pressControl('Save 2 plants');

    expect(listCardNicknames()).toEqual([
      'Sunny',
      'Big Red',
      'Joe',
      'Fresno 1',
      'Fresno 2',
    ]);
  });
});
