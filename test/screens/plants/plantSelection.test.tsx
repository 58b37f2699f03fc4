import { act, screen, userEvent } from '@testing-library/react-native';
import { chooseSheetOption, listCardNicknames } from '@/test/support/plantList';
import { enterText, pressControl, renderApp } from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

let journal;

beforeEach(async () => {
  journal = await createTestJournal();
  await journal.addPlant();
  await journal.addPlant({ nickname: 'Joe', stage: 'flowering' });
  await journal.addPlant({ nickname: 'Sunny', location: 'Patio' });
  await renderApp(journal.adapters);
});

async function readPlantField(field) {
  return (await journal.readRecords()).plants.map(plant => plant[field]);
}

function pressBackButton() {
  return act(async () => journal.adapters.backButton.emitPress());
}

it('selects a plant on a long press', async () => {
  await userEvent.longPress(screen.getByRole('button', { name: /^Joe, / }));

  expect(screen.getByRole('checkbox', { name: /^Joe, / })).toBeChecked();
});

it('disables the actions while nothing is selected', async () => {
  await pressControl('Select plants');

  expect(screen.getByRole('button', { name: 'Archive' })).toBeDisabled();
});

describe('with Select all on a search for two plants', () => {
  beforeEach(async () => {
    await enterText('Search plants', 'greenhouse');
    await pressControl('Select plants');
    await pressControl('Select all');
  });

  it('deselects a pressed card', async () => {
    await pressControl(/^Joe, /, 'checkbox');

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  it('counts the selected plants that a later search hides', async () => {
    await enterText('Search plants', 'joe');

    expect(screen.getByText('1 not shown')).toBeOnTheScreen();
  });

  it('leaves selection mode on the back button', async () => {
    await pressBackButton();

    expect(screen.getByRole('heading', { name: 'Plants' })).toBeOnTheScreen();
  });

  it('closes only an open sheet on the back button', async () => {
    await pressControl('Stage');

    await pressBackButton();

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  it('ignores the back button while another tab has focus', async () => {
    await pressControl('Settings', 'tab');
    await pressBackButton();
    await pressControl('Plants', 'tab');

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  it('offers the selected plants on Check in', async () => {
    await pressControl('Check in');

    expect(
      screen.getByRole('heading', { name: 'Check in 2 plants' })
    ).toBeOnTheScreen();
  });

  it('changes the stage of the selected plants', async () => {
    await pressControl('Stage');
    await pressControl(/^Fruiting, /, 'radio');

    expect(await readPlantField('stage')).toEqual([
      'fruiting',
      'fruiting',
      'seedling',
    ]);
  });

  it('restores each plant’s own stage on Undo', async () => {
    await pressControl('Stage');
    await pressControl(/^Fruiting, /, 'radio');

    await pressControl('Undo');

    expect(await readPlantField('stage')).toEqual([
      'seedling',
      'flowering',
      'seedling',
    ]);
  });

  it('asks before discarding a typed location', async () => {
    await pressControl('Location');
    await enterText('New location', 'Porch');

    await pressControl('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  describe('when one of them already has the chosen stage', () => {
    beforeEach(async () => {
      await pressControl('Stage');
      await pressControl(/^Flowering, /, 'radio');
    });

    it('names that plant', () => {
      expect(
        screen.getByText('Joe is already at Flowering.')
      ).toBeOnTheScreen();
    });

    it.each([
      ['Move', 'flowering'],
      ['Cancel', 'seedling'],
    ])('after %s leaves the other at %s', async (label, expected) => {
      await pressControl(label);

      expect((await readPlantField('stage'))[0]).toBe(expected);
    });
  });

  it('moves the selected plants to a suggested location', async () => {
    await pressControl('Location');
    await pressControl('Patio');
    await pressControl('Move 2 plants');

    expect(await readPlantField('location')).toEqual([
      'Patio',
      'Patio',
      'Patio',
    ]);
  });

  it('rejects a location of 61 characters', async () => {
    await pressControl('Location');
    await enterText('New location', 'x'.repeat(61));

    expect(screen.getByText('Use at most 60 characters')).toBeOnTheScreen();
  });

  it('keeps the typed location when the write fails', async () => {
    await pressControl('Location');
    await enterText('New location', 'Porch');
    jest
      .spyOn(journal.adapters.connection, 'runStatement')
      .mockRejectedValueOnce(new Error('database is locked'));

    await pressControl('Move 2 plants');

    expect(screen.getByText('Your journal is busy')).toBeOnTheScreen();
    expect(screen.getByLabelText('New location')).toHaveDisplayValue('Porch');
  });

  it('archives the selected plants', async () => {
    await pressControl('Archive');

    expect(await readPlantField('archived')).toEqual([true, true, false]);
  });

  it('lists the archived plants again on Undo', async () => {
    await pressControl('Archive');
    await pressControl('Undo');

    expect(listCardNicknames()).toEqual(['Big Red', 'Joe']);
  });

  it('unarchives a plant from the archived list', async () => {
    await pressControl('Archive');
    await chooseSheetOption('Archived');

    await pressControl('Select plants');
    await pressControl(/^Joe, /, 'checkbox');
    await pressControl('Unarchive');

    expect(await readPlantField('archived')).toEqual([true, false, false]);
  });
});
