import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildPlantInput } from '@/test/support/builders';
import { parseCsv, readArchiveEntry } from '@/test/support/csv';
import {
  advanceTime,
  enterText,
  openPlant,
  pressControl,
  renderApp,
} from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

let journal;
let adapters;

beforeEach(async () => {
  journal = await createTestJournal();
  adapters = journal.adapters;
});

async function openExportSheet() {
  await renderApp(adapters);
  await pressControl('Settings', 'tab');
  await pressControl(/^Export CSV/);
}

async function openPlantPicker() {
  await openExportSheet();
  await pressControl(/^One plant/, 'radio');
}

function getSharedNicknames() {
  const [archive] = adapters.sharing.sharedFiles;
  return parseCsv(readArchiveEntry(archive.bytes, 'plants.csv')).map(
    row => row.nickname
  );
}

it('says that an empty journal has nothing to export', async () => {
  await openExportSheet();

  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
});

describe('the scope', () => {
  beforeEach(async () => {
    await journal.addPlant();
    await journal.addPlant({ nickname: 'Sunny' });
  });

  it('is all records in Settings', async () => {
    await openExportSheet();
    await pressControl('Export');

    expect(getSharedNicknames()).toEqual(['Big Red', 'Sunny']);
  });

  it('is the open plant in the plant menu', async () => {
    await renderApp(adapters);
    await openPlant('Sunny');
    await pressControl('Plant menu');
    await pressControl('Export CSV');
    await pressControl('Export');

    expect(getSharedNicknames()).toEqual(['Sunny']);
  });

  it('changes to the picked plant', async () => {
    await openPlantPicker();
    await pressControl(/^Sunny/, 'radio');
    await pressControl('Export');

    expect(getSharedNicknames()).toEqual(['Sunny']);
  });

  it('determines the record counts', async () => {
    await openPlantPicker();
    await pressControl(/^Sunny/, 'radio');

    expect(screen.getByLabelText('Plants: 1')).toBeOnTheScreen();
  });

  it('is unchanged after the back button closes the picker', async () => {
    await openPlantPicker();
    act(() => adapters.backButton.emitPress());

    expect(screen.getByRole('radio', { name: /^All records/ })).toBeChecked();
  });
});

describe('the picker with 600 plants', () => {
  beforeEach(async () => {
    await journal.services.plants.createPlants(
      Array.from({ length: 600 }, (_, index) =>
        buildPlantInput({ nickname: `Ñora ${600 - index}` })
      )
    );
    await openPlantPicker();
  });

  it('mounts only the rows near the viewport', () => {
    expect(screen.getAllByRole('radio').length).toBeLessThan(30);
  });

  it('sorts nicknames in natural order', () => {
    expect(screen.getAllByRole('radio')[1]).toHaveAccessibleName(/^Ñora 2,/);
  });

  it('finds a nickname typed without its accent', async () => {
    await enterText('Find a plant', 'nora 587');

    expect(screen.getByRole('radio')).toHaveAccessibleName(/^Ñora 587,/);
  });

  it('says when no plant matches', async () => {
    await enterText('Find a plant', 'tomato');

    expect(screen.getByText('No plants match')).toBeOnTheScreen();
  });
});

describe('an export', () => {
  beforeEach(async () => {
    await journal.addPlant();
    await openExportSheet();
  });

  it('shares one ZIP after a double tap', async () => {
    const button = screen.getByRole('button', { name: 'Export' });
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();

    expect(adapters.sharing.sharedFiles).toMatchObject([
      { name: 'ristra-20260815-1200.zip', mimeType: 'application/zip' },
    ]);
  });

  it('shares one CSV file alone', async () => {
    await pressControl('Export');
    await pressControl('Share harvests.csv');

    expect(adapters.sharing.sharedFiles.at(-1)).toMatchObject({
      name: 'harvests.csv',
      mimeType: 'text/csv',
    });
  });

  it('reports full storage', async () => {
    adapters.fileSystem.capacityByteCount = 0;
    await pressControl('Export');

    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  });

  it('says when sharing is unavailable', async () => {
    adapters.sharing.isEnabled = false;
    await pressControl('Export');

    expect(screen.getByText(/^Sharing isn’t available/)).toBeOnTheScreen();
  });

  it('saves the ZIP to a directory when sharing is unavailable', async () => {
    adapters.sharing.isEnabled = false;
    await pressControl('Export');
    await pressControl('Save to a folder');

    expect(adapters.documentPicker.savedFiles).toMatchObject([
      { name: 'ristra-20260815-1200.zip' },
    ]);
  });

  it('says when the directory already has the file name', async () => {
    adapters.documentPicker.pickDirectory = async () => ({
      addFile: () => Promise.reject(new Error('Destination already exists')),
    });
    await pressControl('Export');
    await pressControl('Save to a folder');

    expect(
      screen.getByText('That folder has a file with this name')
    ).toBeOnTheScreen();
  });

  it('reports no success when the directory picker is cancelled', async () => {
    adapters.documentPicker.pickDirectory = async () => null;
    await pressControl('Export');
    await pressControl('Save to a folder');

    expect(screen.queryByText('ZIP saved')).toBeNull();
  });
});
