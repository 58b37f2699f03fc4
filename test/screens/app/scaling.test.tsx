import { screen } from '@testing-library/react-native';
import {
  createGeneratedJournal,
  openScreen,
  SCREEN_PATHS,
} from '@/test/support/screenPaths';

let usualJournal;
let largeJournal;

beforeAll(async () => {
  usualJournal = await createGeneratedJournal('usual');
  largeJournal = await createGeneratedJournal('large');
});

async function countStatements({ adapters }, labels) {
  const selectSpy = jest.spyOn(adapters.connection, 'selectRows').mockClear();
  await openScreen(adapters, labels);
  screen.unmount();
  return selectSpy.mock.calls.length;
}

it('generates a large journal of ten times the usual records', async () => {
  expect(await largeJournal.services.journal.countRecords()).toEqual({
    plants: 600,
    checkIns: 20_000,
    harvests: 3000,
    photos: 2000,
  });
});

it.each(SCREEN_PATHS)(
  'opens %s with a constant number of SQL statements',
  async (_, labels) => {
    const usualCount = await countStatements(usualJournal, labels);

    expect(await countStatements(largeJournal, labels)).toBe(usualCount);
  }
);

it.each(
  SCREEN_PATHS.filter(([name]) =>
    ['Plants', 'Season report', 'Library', 'Export plant picker'].includes(name)
  )
)(
  'mounts fewer than 80 labelled elements on %s with the large journal',
  async (_, labels) => {
    await openScreen(largeJournal.adapters, labels);

    expect(screen.getAllByLabelText(/./).length).toBeLessThan(80);
  }
);
