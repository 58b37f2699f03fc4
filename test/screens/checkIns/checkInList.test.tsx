import { fireEvent, screen, within } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';
import { openPlant, pressControl, renderApp } from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

async function openCheckIns(checkInOverrides) {
  const journal = await createTestJournal();
  const plant = await journal.addPlant({ startDate: '2026-08-01' });
  for (const overrides of checkInOverrides)
    await journal.addCheckIn(plant, overrides);
  await renderApp(journal.adapters);
  await openPlant();
}

describe('a check-in card', () => {
  it.each([
    [
      { watered: false, flowersOpen: 0, fruitSetCount: 0, ripeningCount: 0 },
      'Week 3, 15 Aug 2026, Not watered, Not fed, No flowers, No fruit set, None ripening',
    ],
    [
      { fed: true, flowersOpen: 1, ripeningCount: 6, notes: 'Staked' },
      'Week 3, 15 Aug 2026, Watered, Fed, 1 flower, 6 ripening, Staked',
    ],
  ])('describes %j', async (overrides, expectedName) => {
    await openCheckIns([overrides]);

    expect(
      screen.getByRole('button', { name: expectedName })
    ).toBeOnTheScreen();
  });

  it('keeps a pest link outside its button', async () => {
    await openCheckIns([{ pestTags: ['aphids'] }]);
    const button = screen.getByRole('button', { name: /^Week 3, / });

    expect(screen.getByRole('link', { name: 'Aphids' })).toBeOnTheScreen();
    expect(within(button).queryByRole('link')).toBeNull();
  });

  it('opens the article of a pest tag', async () => {
    await openCheckIns([{ pestTags: ['spider-mites'] }]);
    await pressControl('Spider mites', 'link');

    expect(
      screen.getByRole('heading', { name: 'Spider mites' })
    ).toBeOnTheScreen();
  });

  it('shows an unknown pest tag as plain text', async () => {
    await openCheckIns([{ pestTags: ['vine-weevil'] }]);

    expect(screen.getByText('vine-weevil')).toBeOnTheScreen();
    expect(screen.queryByRole('link', { name: 'vine-weevil' })).toBeNull();
  });
});

describe('the growth chart', () => {
  it('is absent without counts', async () => {
    await openCheckIns([{ watered: true }]);

    expect(screen.queryByText('Growth by week')).toBeNull();
  });

  it('draws a marker for a lone count', async () => {
    await openCheckIns([{ flowersOpen: 4 }]);
    const chart = screen.getByRole('img', { name: /^Flowers open/ });

    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

    expect(chart.findAllByType(Circle)).toHaveLength(1);
  });

  it('has a text alternative', async () => {
    await openCheckIns([
      { date: '2026-08-01', flowersOpen: 9 },
      { date: '2026-08-15', flowersOpen: 4, fruitSetCount: 5 },
    ]);

    expect(
      screen.getByRole('img', {
        name: 'Flowers open: 4 in week 3, down from 9 in week 1. Fruit set: 5 in week 3.',
      })
    ).toBeOnTheScreen();
  });
});
