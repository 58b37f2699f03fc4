import { screen, within } from '@testing-library/react-native';
import { listCardNicknames } from '@/test/support/plantList';
import { enterText, pressControl, renderApp } from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

it('check 1: lists the first plant as a seedling on day 0', async () => {
  const { adapters } = await createTestJournal();
  await renderApp(adapters);

  await pressControl('Add plant');
  await enterText('Cultivar', 'reaper');
  await pressControl(/^Carolina Reaper, /);
  await pressControl('Stage: Seed');
  await pressControl(/^Seedling, /, 'radio');
  await pressControl('Save plant');
  await pressControl('Back');

  expect(listCardNicknames()).toEqual(['Carolina Reaper']);
  const card = within(
    screen.getByRole('button', { name: /^Carolina Reaper, / })
  );
  expect(card.getByText('Seedling')).toBeOnTheScreen();
  expect(card.getByText('Day 0')).toBeOnTheScreen();
});
