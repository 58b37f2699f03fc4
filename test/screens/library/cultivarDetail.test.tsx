import { screen } from '@testing-library/react-native';
import { enterText, pressControl, renderApp } from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

let journal;

beforeEach(async () => {
  journal = await createTestJournal();
});

async function openCarolinaReaper() {
  await renderApp(journal.adapters);
  await pressControl('Library', 'tab');
  await enterText('Search cultivars', 'reaper');
  await pressControl(/^Carolina Reaper, C\. chinense/);
}

describe('the reference content', () => {
  beforeEach(openCarolinaReaper);

  it.each([
    ['species', 'Capsicum chinense'],
    ['heat band', 'Superhot'],
    ['Scoville range', '1,400,000–2,200,000 SHU'],
    ['variability note', /^Heat and looks vary/],
    ['maturity note', /approximate and count from transplant/],
    ['traits', 'Rough skin'],
    ['description', /^Bred by Ed Currie/],
    ['image caption', 'Illustration'],
  ])('shows the %s', (_part, expectedText) => {
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it.each([
    'Maturity: About 105 days',
    'Ripens to: Red',
    'Pod: Squat, about 4 cm',
    'Origin: United States',
    'Also called: HP22B',
  ])('shows the fact %p', expectedLabel => {
    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });
});

describe('navigation', () => {
  beforeEach(openCarolinaReaper);

  it('opens a cultivar of similar heat', async () => {
    await pressControl(/^7 Pot Douglah,/);

    expect(
      screen.getByRole('heading', { name: '7 Pot Douglah' })
    ).toBeVisible();
  });

  it('returns from a similar cultivar to the previous one', async () => {
    await pressControl(/^7 Pot Douglah,/);
    await pressControl('Back');

    expect(
      screen.getByRole('heading', { name: 'Carolina Reaper' })
    ).toBeVisible();
  });

  it('opens the Scoville guides', async () => {
    await pressControl('About Scoville');

    expect(screen.getByRole('heading', { name: 'Scoville' })).toBeVisible();
  });

  it('starts a plant of the cultivar', async () => {
    await pressControl('Start a plant');
    await pressControl('Save plant');

    expect((await journal.readRecords()).plants).toMatchObject([
      { cultivarId: 'carolina-reaper' },
    ]);
  });
});

describe('Your plants', () => {
  it('shows a prompt without plants of the cultivar', async () => {
    await journal.addPlant({ cultivarId: 'jalapeno' });
    await openCarolinaReaper();

    expect(screen.getByText(/^You haven’t grown this one yet/)).toBeVisible();
  });

  it('totals the harvest weight of each plant', async () => {
    const plant = await journal.addPlant();
    const otherPlant = await journal.addPlant({ nickname: 'Little Red' });
    await journal.addHarvest(plant, { weightG: 100 });
    await journal.addHarvest(plant, { weightG: 40 });
    await journal.addHarvest(otherPlant, { weightG: 5 });
    await openCarolinaReaper();

    expect(
      screen.getByRole('button', {
        name: 'Big Red, Seedling, Day 167, 140 g picked',
      })
    ).toBeVisible();
  });

  it('marks an archived plant', async () => {
    const plant = await journal.addPlant();
    await journal.services.plants.setArchived([plant.id], true);
    await openCarolinaReaper();

    expect(
      screen.getByRole('button', { name: 'Big Red, Archived, Started 2026' })
    ).toBeVisible();
  });

  it('opens Plant detail', async () => {
    await journal.addPlant();
    await openCarolinaReaper();

    await pressControl(/^Big Red,/);

    expect(screen.getByRole('heading', { name: 'Big Red' })).toBeVisible();
  });

  describe('with 7 plants', () => {
    beforeEach(async () => {
      for (let number = 1; number <= 7; number += 1) {
        await journal.addPlant({ nickname: `Reaper ${number}` });
      }
      await openCarolinaReaper();
    });

    it('lists the first 5', () => {
      expect(
        screen.getAllByRole('button', { name: /^Reaper \d/ })
      ).toHaveLength(5);
    });

    it('lists the rest on Show all', async () => {
      await pressControl('Show all 7 plants');

      expect(
        screen.getAllByRole('button', { name: /^Reaper \d/ })
      ).toHaveLength(7);
    });
  });
});

describe('Your average heat', () => {
  it('is a dash without ratings', async () => {
    await journal.addHarvest(await journal.addPlant(), { heatRating: null });
    await openCarolinaReaper();

    expect(
      screen.getByLabelText('Your average heat: —. No ratings yet')
    ).toBeVisible();
  });

  it('includes the ratings of archived plants', async () => {
    const archivedPlant = await journal.addPlant({ nickname: 'Old Red' });
    await journal.addHarvest(archivedPlant, { heatRating: 10 });
    await journal.services.plants.setArchived([archivedPlant.id], true);
    await journal.addHarvest(await journal.addPlant(), { heatRating: 7 });
    await openCarolinaReaper();

    expect(
      screen.getByLabelText('Your average heat: 8.5. Out of 10, from 2 ratings')
    ).toBeVisible();
  });

  it('excludes the ratings of other cultivars', async () => {
    const jalapeno = await journal.addPlant({ cultivarId: 'jalapeno' });
    await journal.addHarvest(jalapeno, { heatRating: 2 });
    await journal.addHarvest(await journal.addPlant(), { heatRating: 9 });
    await openCarolinaReaper();

    expect(
      screen.getByLabelText('Your average heat: 9.0. Out of 10, from 1 rating')
    ).toBeVisible();
  });
});
