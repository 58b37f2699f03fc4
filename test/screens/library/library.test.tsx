import { screen } from '@testing-library/react-native';
import { enterText, pressControl, renderApp } from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

function getFirstCard() {
  return screen.getAllByRole('button', { name: /Scoville heat units/ })[0];
}

beforeEach(async () => {
  const journal = await createTestJournal();
  await renderApp(journal.adapters);
  await pressControl('Library', 'tab');
});

describe('the list', () => {
  it('starts with the whole catalog', () => {
    expect(screen.getByText('150 cultivars, mildest first')).toBeVisible();
  });

  it('shows a sweet pepper as a range', () => {
    expect(getFirstCard()).toHaveTextContent(/0–0 SHU · No heat/);
  });

  it('labels a card with both bounds of its range', async () => {
    await enterText('Search cultivars', 'serrano');

    expect(getFirstCard()).toHaveAccessibleName(
      'Serrano, C. annuum, 10,000 to 23,000 Scoville heat units'
    );
  });

  it('names the alias that matched the search', async () => {
    await enterText('Search cultivars', 'chipotle');

    expect(getFirstCard()).toHaveTextContent(/^JalapeñoAlso called Chipotle/);
  });

  it('filters by heat band', async () => {
    await pressControl('Superhot', 'radio');

    expect(getFirstCard()).toHaveAccessibleName(/^7 Pot Bubblegum,/);
  });
});

describe('without matches', () => {
  beforeEach(async () => {
    await pressControl('Sweet', 'radio');
    await enterText('Search cultivars', 'reaper');
  });

  it('shows "No cultivars match"', () => {
    expect(screen.getByText('No cultivars match')).toBeVisible();
  });

  it('restores the catalog on Clear filters', async () => {
    await pressControl('Clear filters');

    expect(screen.getByText('150 cultivars, mildest first')).toBeVisible();
  });
});

describe('the filter sheet', () => {
  beforeEach(() => pressControl('Filter and sort'));

  it('filters by species', async () => {
    await pressControl(/^C\. pubescens/, 'radio');
    await pressControl('Done');

    expect(getFirstCard()).toHaveAccessibleName(/^Orange Manzano,/);
  });

  it('sorts the hottest cultivar first', async () => {
    await pressControl('Hottest', 'radio');
    await pressControl('Done');

    expect(getFirstCard()).toHaveAccessibleName(/^Carolina Reaper,/);
  });

  it('shows the days on cards sorted by maturity', async () => {
    await pressControl('Earliest', 'radio');
    await pressControl('Done');

    expect(getFirstCard()).toHaveTextContent(/About 60 days/);
  });

  it('restores the defaults on Reset', async () => {
    await pressControl('Name', 'radio');
    await pressControl(/^C\. pubescens/, 'radio');
    await pressControl('Reset');
    await pressControl('Done');

    expect(screen.getByText('150 cultivars, mildest first')).toBeVisible();
  });
});
