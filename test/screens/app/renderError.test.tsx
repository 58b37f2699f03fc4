import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

let imageSourceSpy;

beforeEach(async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const journal = await createTestJournal();
  await journal.addPhoto(await journal.addPlant());
  imageSourceSpy = jest
    .spyOn(journal.adapters.fileSystem, 'getImageSource')
    .mockImplementation(() => {
      throw new Error('injected render error');
    });
  await renderApp(journal.adapters);
});

it('shows the recovery screen', () => {
  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();
});

it('returns to the Plants list', async () => {
  imageSourceSpy.mockRestore();

  await pressControl('Back to my plants');

  expect(screen.getByRole('button', { name: /^Big Red, / })).toBeOnTheScreen();
});
