import { screen } from '@testing-library/react-native';
import { listCardNicknames } from '@/test/support/plantList';
import {
  enterText,
  openPlant,
  pressControl,
  renderApp,
} from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

let journal;

beforeEach(async () => {
  journal = await createTestJournal();
});

async function readLastPlant() {
  return (await journal.readRecords()).plants.at(-1);
}

async function pickCultivar(name) {
  await enterText('Cultivar', name.slice(0, -1));
  await pressControl(new RegExp(`^${name}, `));
}

describe('a new plant', () => {
  beforeEach(async () => {
    await journal.addPlant({ nickname: 'Fresno 2' });
    await renderApp(journal.adapters);
    await pressControl('Add plant');
  });

  it('stores every entered field', async () => {
    await pickCultivar('Jalapeño');
    await enterText('Nickname', 'Πιπεριά Ñora 🌶');
    await pressControl('Other', 'radio');
    await enterText('Other medium', 'Rockwool');
    await pressControl('Greenhouse');
    await pressControl('Stage: Seed');
    await pressControl(/^Germinating, /, 'radio');
    await pressControl(/^Start date: /);
    await pressControl('Yesterday');
    await enterText('Notes', 'From the seed swap');
    await pressControl('Save plant');

    expect(await readLastPlant()).toMatchObject({
      nickname: 'Πιπεριά Ñora 🌶',
      cultivarId: 'jalapeno',
      cultivarText: null,
      medium: 'other',
      mediumOther: 'Rockwool',
      location: 'Greenhouse',
      stage: 'germinating',
      startDate: '2026-08-14',
      notes: 'From the seed swap',
    });
  });

  it('opens Plant detail after Save', async () => {
    await pickCultivar('Jalapeño');
    await pressControl('Save plant');

    expect(screen.getByRole('heading', { name: 'Jalapeño' })).toBeOnTheScreen();
  });

  it('replaces a nickname that an earlier pick filled', async () => {
    await pickCultivar('Jalapeño');
    await pickCultivar('Serrano');

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Serrano');
  });

  it('keeps a typed nickname when a cultivar is picked', async () => {
    await enterText('Nickname', 'Joe');
    await pickCultivar('Jalapeño');

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Joe');
  });

  it('reveals further cultivars on More matches', async () => {
    await enterText('Cultivar', 'habanero');
    await pressControl('More matches');

    expect(screen.getByText('Chocolate Habanero')).toBeOnTheScreen();
  });

  it('stores the typed cultivar through the last row', async () => {
    await enterText('Cultivar', 'Reaper');
    await pressControl(/^Use “Reaper”/);
    await pressControl('Save plant');

    expect(await readLastPlant()).toMatchObject({
      cultivarId: null,
      cultivarText: 'Reaper',
    });
  });

  it('stores the typed cultivar when no row is pressed', async () => {
    await enterText('Cultivar', 'Oaxaca market chile');
    await enterText('Nickname', 'Market seed');
    await pressControl('Save plant');

    expect((await readLastPlant()).cultivarText).toBe('Oaxaca market chile');
  });

  it('requires a cultivar', async () => {
    await pressControl('Save plant');

    expect(screen.getByText('Choose or type a cultivar')).toBeOnTheScreen();
  });

  it('rejects a nickname of 41 characters', async () => {
    await enterText('Nickname', 'x'.repeat(41));
    await pressControl('Save plant');

    expect(screen.getByText('Use at most 40 characters')).toBeOnTheScreen();
  });

  it('asks before discarding a typed cultivar', async () => {
    await enterText('Cultivar', 'Oax');
    await pressControl('Cancel');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it.each([
    ['Fresno', 'They’ll be named “Fresno 3” to “Fresno 8”.'],
    ['x'.repeat(40), /, shortened to fit 40 characters\.$/],
  ])('previews a batch named %j', async (nickname, expected) => {
    await enterText('Nickname', nickname);
    await enterText('Quantity', '6');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows a saved batch on the Plants list', async () => {
    await pickCultivar('Fresno');
    await pressControl('Increase Quantity');
    await pressControl('Save 2 plants');

    expect(listCardNicknames()).toEqual(['Fresno 2', 'Fresno 3', 'Fresno 4']);
  });
});

describe('a plant started from Cultivar detail', () => {
  beforeEach(async () => {
    await renderApp(journal.adapters);
    await pressControl('Library', 'tab');
    await enterText('Search cultivars', 'fresno');
    await pressControl(/^Fresno, /);
    await pressControl('Start a plant');
  });

  it('has the cultivar filled in', () => {
    expect(screen.getByLabelText('Cultivar')).toHaveDisplayValue('Fresno');
  });

  it('switches to the Plants tab after a batch is saved', async () => {
    await pressControl('Increase Quantity');
    await pressControl('Save 2 plants');

    expect(listCardNicknames()).toEqual(['Fresno 1', 'Fresno 2']);
  });
});

describe('an existing plant', () => {
  let plant;

  beforeEach(async () => {
    plant = await journal.addPlant({
      cultivarId: 'added-in-a-later-version',
      startDate: '2019-02-10',
    });
    await journal.addCheckIn(plant, { date: '2019-03-01' });
    await renderApp(journal.adapters);
    await openPlant();
    await pressControl('Plant menu');
    await pressControl('Edit');
  });

  it('has no quantity field', () => {
    expect(screen.queryByLabelText('Quantity')).toBeNull();
  });

  it('names the record that blocks a later start date', async () => {
    await pressControl(/^Start date: /);
    await pressControl('Today');
    await pressControl('Save plant');

    expect(
      screen.getByText(
        'The start date can’t be after the check-in on 1 Mar 2019'
      )
    ).toBeOnTheScreen();
  });

  describe('after a change of nickname', () => {
    beforeEach(async () => {
      await enterText('Nickname', 'Old Red');
      await pressControl('Save plant');
    });

    it('keeps the other fields', async () => {
      expect(await readLastPlant()).toEqual({ ...plant, nickname: 'Old Red' });
    });

    it('writes no stage change', async () => {
      expect((await journal.readRecords()).stageChanges).toHaveLength(1);
    });

    it('returns to Plant detail', () => {
      expect(
        screen.getByRole('heading', { name: 'Old Red' })
      ).toBeOnTheScreen();
    });
  });
});
