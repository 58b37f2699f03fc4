import * as fc from 'fast-check';
import { buildJpegBytes } from '@/test/fakes/fakePhotos';
import {
  createBackupBytes,
  createFilledJournal,
  describeRejection,
  readFixture,
  readJournalState,
  restoreContent,
} from '@/test/support/backups';
import {
  createPlannedJournal,
  journalPlan,
} from '@/test/support/journalArbitrary';

async function expectRoundTrip(sourceJournal) {
  const sourceState = await readJournalState(sourceJournal);
  const targetJournal = await createFilledJournal();

  await restoreContent(targetJournal, await createBackupBytes(sourceJournal));

  expect(await readJournalState(targetJournal)).toEqual(sourceState);
}

it('round-trips any journal that the services produce', () =>
  fc.assert(
    fc.asyncProperty(journalPlan, async plan =>
      expectRoundTrip(await createPlannedJournal(plan))
    ),
    { seed: 2026, numRuns: 60 }
  ));

it('round-trips a photo that spans several chunks', async () => {
  const journal = await createFilledJournal();
  await journal.addPhoto(journal.plant, {
    bytes: buildJpegBytes('chile'.repeat(123_000)),
  });

  await expectRoundTrip(journal);
});

it('refuses every truncation without changing the journal', async () => {
  const bytes = readFixture('backup-v1.json');
  const journal = await createFilledJournal();
  const initialState = await readJournalState(journal);

  const details = new Set();
  for (let length = 0; length < bytes.length; length += 1) {
    const description = await describeRejection(
      restoreContent(journal, bytes.subarray(0, length))
    );
    details.add(description?.detail);
  }

  expect([...details]).toEqual([
    'The file is cut short, has been edited, or isn’t a backup.',
  ]);
  expect(await readJournalState(journal)).toEqual(initialState);
});
