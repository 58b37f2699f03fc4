import {
  createFilledJournal,
  describeRejection,
  loadBackupDocument,
  readJournalState,
  restoreContent,
} from '@/test/support/backups';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

let document;

beforeEach(() => {
  document = loadBackupDocument();
});

/** Asserts the refusal's text, and that the journal is unchanged. */
async function expectRefusal(content, title, detail) {
  const journal = await createFilledJournal();
  const initialState = await readJournalState(journal);

  const description = await describeRejection(restoreContent(journal, content));

  expect(description).toEqual({ title, detail });
  expect(await readJournalState(journal)).toEqual(initialState);
}

function expectDamage(detail, content = JSON.stringify(document)) {
  return expectRefusal(content, 'Backup is damaged', detail);
}

function setValue(path, value) {
  const keys = path.split('.');
  const lastKey = keys.pop();
  keys.reduce((parent, key) => parent[key], document)[lastKey] = value;
}

it.each([
  ['an empty file', ''],
  ['CSV text', 'id,nickname\r\n1,"Big Red"'],
  ['text after the JSON', '{} {}'],
  ['a trailing comma', '{"photos":[],}'],
  ['a line break inside a payload', '{"base64":"/9j/\n/9k="}'],
])('refuses %s as not JSON', (_, content) =>
  expectDamage(
    'The file is cut short, has been edited, or isn’t a backup.',
    content
  )
);

it.each(['latin1', 'utf16le'])('refuses %s text', encoding =>
  expectDamage(
    'The file isn’t a backup, or is no longer saved as UTF-8 text.',
    Buffer.from(JSON.stringify(document), encoding)
  )
);

it.each(['null', '[]', '{}', '{"format":"other-app","schemaVersion":7}'])(
  'refuses %s as another format',
  content => expectDamage('The file isn’t a Ristra backup.', content)
);

it.each([
  ['schemaVersion', 0, 'The file'],
  ['schemaVersion', '1', 'The file'],
  ['createdAt', 'yesterday', 'The file'],
  ['data.harvests', undefined, 'The file'],
  ['data.plants.0.id', '7', 'Plant 1'],
  ['data.plants.1.archived', 'no', 'Plant 2'],
  ['data.plants.0.medium', 'sand', 'Plant 1'],
  ['data.plants.0.nickname', 'x'.repeat(41), 'Plant 1'],
  ['data.plants.0.cultivarText', 'A second cultivar', 'Plant 1'],
  ['data.plants.0.startDate', '2026-02-30', 'Plant 1'],
  ['data.stageChanges.2.to', 'wilting', 'Stage change 3'],
  ['data.checkIns.0.date', '01/08/2026', 'Check-in 1'],
  ['data.checkIns.0.flowersOpen', 1.5, 'Check-in 1'],
  ['data.harvests.0.count', -1, 'Harvest 1'],
  ['data.harvests.0.weightG', 100_001, 'Harvest 1'],
  ['data.harvests.1.heatRating', 11, 'Harvest 2'],
  ['data.photos.0.fileName', 'holiday.jpg', 'Photo 1'],
  ['photos.0.fileName', `../${UNKNOWN_ID}.jpg`, 'Photo 1'],
  ['photos.0.md5', 'abc', 'Photo 1'],
  ['photos.1.base64', 0, 'Photo 2'],
])('refuses %s set to %j', (path, value, subject) => {
  setValue(path, value);

  return expectDamage(
    `${subject} has a missing or invalid “${path.split('.').at(-1)}”.`
  );
});

it.each(['plants', 'checkIns', 'harvests', 'photos'])(
  'refuses a wrong count of %s',
  kind => {
    document.counts[kind] = 3;

    return expectDamage(
      'The file doesn’t hold the number of records that it lists.'
    );
  }
);

it.each([
  ['plants', 'Plant 2'],
  ['stageChanges', 'Stage change 2'],
  ['checkIns', 'Check-in 2'],
  ['photos', 'Photo 2'],
  ['harvests', 'Harvest 2'],
])('refuses a duplicate id in %s', (kind, subject) => {
  document.data[kind][1].id = document.data[kind][0].id;

  return expectDamage(`${subject} has the same “id” as an earlier one.`);
});

it.each([
  ['stageChanges', 'Stage change 1'],
  ['checkIns', 'Check-in 1'],
  ['photos', 'Photo 1'],
  ['harvests', 'Harvest 1'],
])('refuses a dangling plantId in %s', (kind, subject) => {
  document.data[kind][0].plantId = UNKNOWN_ID;

  return expectDamage(`${subject} belongs to a plant that is missing.`);
});

it.each([
  ['stageChanges', 'Stage change 1'],
  ['checkIns', 'Check-in 1'],
  ['harvests', 'Harvest 1'],
])('refuses a date before startDate in %s', (kind, subject) => {
  document.data[kind][0].date = '2026-02-28';

  return expectDamage(`${subject} is dated before its plant’s start date.`);
});

it('refuses file names that differ only in case', () => {
  const [first, second] = document.data.photos;
  second.fileName = first.fileName.toUpperCase();

  return expectDamage('Photo 2 has the same “fileName” as an earlier one.');
});

it('refuses two payloads for one file name', () => {
  document.photos.push(document.photos[0]);

  return expectDamage('Photo 3 has the same “fileName” as an earlier one.');
});

it('refuses a photo record without a payload', () => {
  document.photos.pop();

  return expectDamage('Photo 2 is listed, but its picture is missing.');
});

it('refuses a payload without a photo record', () => {
  document.photos.push({
    ...document.photos[0],
    fileName: `${UNKNOWN_ID}.jpg`,
  });

  return expectDamage('Photo 3 doesn’t belong to any plant.');
});

it.each([
  ['is empty', ''],
  ['has characters outside base64', '/9j/****4P/Z'],
  ['has whitespace', '/9j/ 4P/Z'],
  ['lacks its padding', '/9j/4AD/2Q'],
  ['is a PNG', 'iVBORw0KGgo='],
  ['is a truncated JPEG', '/9j/4AAQ'],
])('refuses a payload that %s', (_, base64) => {
  document.photos[1] = { fileName: document.photos[1].fileName, base64 };

  return expectDamage('Photo 2 isn’t a complete JPEG picture.');
});

it('refuses a payload that fails its md5', () => {
  document.photos[1].base64 = document.photos[0].base64;

  return expectDamage('Photo 2 has changed since the backup was made.');
});

it('refuses a newer version before applying the schema', () =>
  expectRefusal(
    '{"photos":[{"base64":"?"}],"format":"pepper-journal-backup","schemaVersion":2}',
    'Backup made by a newer version',
    'Update Ristra, then restore it again.'
  ));

describe('a size limit', () => {
  // The text is unterminated, so a check at the end would report damage instead.
  it('stops the read inside a payload', () =>
    expectRefusal(
      `{"base64":"${'A'.repeat(32_000_001)}`,
      'Backup is too large',
      'One of its photos is over the limit of 32 MB.'
    ));

  it('stops the read inside the records', () =>
    expectRefusal(
      `{"notes":"${'A'.repeat(64_000_000)}`,
      'Backup is too large',
      'Its records, not counting photos, are over the limit of 64 MB.'
    ));
});
