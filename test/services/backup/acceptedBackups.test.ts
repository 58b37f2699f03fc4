import {
  createFilledJournal,
  getExpectedState,
  loadBackupDocument,
  readJournalState,
  restoreContent,
} from '@/test/support/backups';

let journal;
let document;

beforeEach(async () => {
  journal = await createFilledJournal();
  document = loadBackupDocument();
});

/** Returns a `JSON.stringify` replacer that applies `transform` to each object. */
function mapObjects(transform) {
  return (_, value) =>
    value?.constructor === Object ? transform(value) : value;
}

const reverseKeys = object =>
  Object.fromEntries(Object.entries(object).reverse());
const addUnknownKey = object => ({ extra: [1, 'two'], ...object });
const escapeCharacter = character =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

it.each([
  ['pretty-printing', () => JSON.stringify(document, null, 2)],
  [
    'CRLF line ends',
    () => JSON.stringify(document, null, '\t').replaceAll('\n', '\r\n'),
  ],
  ['reordered keys', () => JSON.stringify(document, mapObjects(reverseKeys))],
  ['a byte order mark', () => `\ufeff${JSON.stringify(document)}`],
  ['escaped slashes', () => JSON.stringify(document).replaceAll('/', '\\/')],
  [
    'Unicode escapes',
    () =>
      JSON.stringify(document).replace(/[+=\u0080-\uffff]/g, escapeCharacter),
  ],
  [
    'an escaped base64 key',
    () => JSON.stringify(document).replaceAll('"base64":', '"\\u0062ase64":'),
  ],
  ['unknown keys', () => JSON.stringify(document, mapObjects(addUnknownKey))],
  [
    'payloads under unknown keys',
    () =>
      JSON.stringify({ icon: document.photos[1], base64: '?', ...document }),
  ],
  [
    'payloads in another order',
    () =>
      JSON.stringify({ ...document, photos: [...document.photos].reverse() }),
  ],
])('restores a file with %s', async (_, serializeDocument) => {
  await restoreContent(journal, serializeDocument());

  expect(await readJournalState(journal)).toEqual(getExpectedState(document));
});

it.each([
  ['no md5', ({ photos }) => delete photos[0].md5],
  [
    'an uppercase md5',
    ({ photos }) => (photos[0].md5 = photos[0].md5.toUpperCase()),
  ],
  ['no preferences', ({ data }) => delete data.preferences],
  [
    'an unknown cultivar id',
    ({ data }) => (data.plants[0].cultivarId = 'not-in-this-version'),
  ],
  [
    'an unknown pest tag',
    ({ data }) => (data.checkIns[0].pestTags = ['not-in-this-version']),
  ],
])('restores a backup with %s', async (_, editDocument) => {
  editDocument(document);

  await restoreContent(journal, JSON.stringify(document));

  expect(await readJournalState(journal)).toEqual(getExpectedState(document));
});

it('restores a start date in the future', async () => {
  journal.adapters.clock.now = new Date(2020, 0, 1);

  await restoreContent(journal, JSON.stringify(document));

  expect(await readJournalState(journal)).toEqual(getExpectedState(document));
});

it('restores a file of any name', async () => {
  await restoreContent(journal, JSON.stringify(document), {
    uri: 'content://mail/attachment.bin',
  });

  expect(await readJournalState(journal)).toEqual(getExpectedState(document));
});

it('restores an empty journal', async () => {
  document.counts = { plants: 0, checkIns: 0, harvests: 0, photos: 0 };
  document.data = {
    plants: [],
    stageChanges: [],
    checkIns: [],
    photos: [],
    harvests: [],
  };
  document.photos = [];

  await restoreContent(journal, JSON.stringify(document));

  expect(await readJournalState(journal)).toEqual(getExpectedState(document));
});

describe('derived stage values', () => {
  async function restoreStageHistory(plant) {
    await restoreContent(journal, JSON.stringify(document));
    const history = await journal.services.stages.getStageHistory(plant.id);
    return history.map(({ from, to, date }) => [from, to, date]);
  }

  it('links each change to the previous one', async () => {
    document.data.stageChanges.splice(2, 1);

    expect(await restoreStageHistory(document.data.plants[1])).toEqual([
      [null, 'seed', '2026-02-10'],
      ['seed', 'vegetative', '2026-08-12'],
      ['vegetative', 'fruiting', '2026-08-12'],
    ]);
  });

  it('gives a first change to a plant without history', async () => {
    document.data.stageChanges = [];

    expect(await restoreStageHistory(document.data.plants[0])).toEqual([
      [null, 'seedling', '2026-03-01'],
    ]);
  });

  it('takes the stage of a plant from its latest change', async () => {
    document.data.plants[1].stage = 'dormant';

    await restoreContent(journal, JSON.stringify(document));

    expect((await journal.readRecords()).plants[1].stage).toBe('fruiting');
  });
});
