import { act, fireEvent, screen } from '@testing-library/react-native';
import { adjustHeatSlider } from '@/test/support/heatSlider';
import {
  advanceTime,
  enterText,
  getTab,
  openPlant,
  pressControl,
  renderApp,
} from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

let journal;
let plant;

beforeEach(async () => {
  journal = await createTestJournal();
  plant = await journal.addPlant({ startDate: '2026-08-05' });
});

async function readHarvests() {
  return (await journal.readRecords()).harvests;
}

describe('a new harvest', () => {
  beforeEach(async () => {
    await renderApp(journal.adapters);
    await openPlant();
    await pressControl('Harvest');
  });

  it('stores every entered field', async () => {
    await enterText('Fruit count', '14');
    await enterText('Total weight', '93,5');
    await enterText('Tasting notes', 'Πιπεριά Ñora 🌶');
    await adjustHeatSlider('increment', 4);
    await pressControl('Save harvest');

    expect(await readHarvests()).toMatchObject([
      {
        date: '2026-08-15',
        count: 14,
        weightG: 93.5,
        tastingNotes: 'Πιπεριά Ñora 🌶',
        heatRating: 3,
      },
    ]);
  });

  it('returns to the Harvests tab', async () => {
    await enterText('Fruit count', '3');
    await pressControl('Save harvest');

    expect(getTab('Harvests 1')).toBeSelected();
  });

  it('rejects a form with every field blank', async () => {
    await pressControl('Save harvest');

    expect(screen.getByText('Enter a count or a weight')).toBeOnTheScreen();
  });

  it.each([
    ['weight', () => enterText('Total weight', '20')],
    ['heat rating', () => adjustHeatSlider('increment', 1)],
    ['tasting note', () => enterText('Tasting notes', 'Smoky')],
  ])(
    'clears the blank-form error when a %s is entered',
    async (_, enterValue) => {
      await pressControl('Save harvest');

      await enterValue();

      expect(
        screen.queryByText('Enter a count or a weight')
      ).not.toBeOnTheScreen();
    }
  );

  it('stores a typed count of 0', async () => {
    await enterText('Fruit count', '0');
    await pressControl('Save harvest');

    expect(await readHarvests()).toMatchObject([{ count: 0 }]);
  });

  it('stores a blank weight as 0', async () => {
    await enterText('Fruit count', '3');
    await pressControl('Save harvest');

    expect(await readHarvests()).toMatchObject([{ count: 3, weightG: 0 }]);
  });

  it('stores a heat rating of 0', async () => {
    await adjustHeatSlider('decrement', 1);
    await pressControl('Save harvest');

    expect(await readHarvests()).toMatchObject([{ heatRating: 0 }]);
  });

  it('stores no heat rating after Clear', async () => {
    await enterText('Fruit count', '3');
    await adjustHeatSlider('increment', 3);
    await pressControl('Clear');
    await pressControl('Save harvest');

    expect(await readHarvests()).toMatchObject([{ heatRating: null }]);
  });

  it('gives haptic feedback for each slider step', async () => {
    await adjustHeatSlider('increment', 3);

    expect(journal.adapters.haptics.playSelection).toHaveBeenCalledTimes(3);
  });

  it('names both readings of an ambiguous weight', async () => {
    await enterText('Total weight', '1,500');
    await pressControl('Save harvest');

    expect(
      screen.getByText('“1,500” can be read two ways. Type 1500 or 1.5')
    ).toBeOnTheScreen();
  });

  it('rejects a date before startDate', async () => {
    await pressControl(/^Date: /);
    await pressControl('4 Aug 2026');
    await pressControl('Save harvest');

    expect(
      screen.getByText(
        'The date can’t be before the plant’s start date, 5 Aug 2026'
      )
    ).toBeOnTheScreen();
  });

  it('leaves the stage unchanged by default', async () => {
    await enterText('Fruit count', '3');
    await pressControl('Save harvest');

    expect((await journal.readRecords()).plants[0].stage).toBe('seedling');
  });

  it('sets the stage to harvested when the switch is on', async () => {
    await enterText('Fruit count', '3');
    await pressControl('Set stage to Harvested', 'switch');
    await pressControl('Save harvest');

    expect((await journal.readRecords()).plants[0].stage).toBe('harvested');
  });

  it('stores one record when Save is pressed twice', async () => {
    await enterText('Fruit count', '3');
    const saveButton = screen.getByRole('button', { name: 'Save harvest' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime();

    expect(await readHarvests()).toHaveLength(1);
  });

  it('closes without a confirmation when nothing changed', async () => {
    await pressControl('Cancel');

    expect(screen.getByRole('heading', { name: 'Big Red' })).toBeOnTheScreen();
  });

  it('keeps the typed text when the discard is declined', async () => {
    await enterText('Fruit count', '14');
    await pressControl('Cancel');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Fruit count')).toHaveDisplayValue('14');
  });

  it('closes when the discard is confirmed', async () => {
    await enterText('Fruit count', '14');
    await pressControl('Cancel');
    await pressControl('Discard');

    expect(screen.getByRole('heading', { name: 'Big Red' })).toBeOnTheScreen();
  });
});

describe('an existing harvest', () => {
  beforeEach(async () => {
    await journal.addHarvest(plant, { weightG: 283, date: '2026-08-10' });
    await journal.services.preferences.updatePreferences({ weightUnit: 'oz' });
    await renderApp(journal.adapters);
    await openPlant();
    await pressControl('Harvests 1', 'tab');
    await pressControl(/^Harvest 1, /);
  });

  it('shows the weight in ounces beside the field', () => {
    expect(screen.getByText('= 10.0 oz')).toBeOnTheScreen();
  });

  it('keeps the other fields when the notes are edited', async () => {
    await enterText('Tasting notes', 'Smoky');
    await pressControl('Save harvest');

    expect(await readHarvests()).toMatchObject([
      { weightG: 283, date: '2026-08-10', tastingNotes: 'Smoky' },
    ]);
  });

  it('is deleted after a confirmation', async () => {
    await pressControl('Delete harvest');
    await pressControl('Delete');

    expect(screen.getByText('No harvests yet')).toBeOnTheScreen();
  });
});

it('explains that a back-dated harvest keeps a later stage', async () => {
  await journal.services.stages.changeStage([plant.id], 'fruiting');
  await renderApp(journal.adapters);
  await openPlant();
  await pressControl('Harvest');
  await pressControl(/^Date: /);
  await pressControl('Yesterday');

  await pressControl('Set stage to Harvested', 'switch');

  expect(screen.getByText(/The plant stays at Fruiting/)).toBeOnTheScreen();
});

it('hides an earlier Undo when the form opens', async () => {
  await renderApp(journal.adapters);
  await openPlant();
  await pressControl('Advance to Vegetative');

  await pressControl('Harvest');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
