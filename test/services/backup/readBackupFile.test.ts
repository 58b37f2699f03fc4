import * as fc from 'fast-check';
import { BackupDamagedError } from '@/services/backup/backupErrors';
import { readBackupFile } from '@/services/backup/readBackupFile';

const PARAMETERS = { seed: 2026, numRuns: 1000 };
const REFUSED = Symbol('refused');

const escapeCodeUnit = codeUnit =>
  `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** Generates each JSON spelling of `character`. */
function createSpellingArbitrary(character) {
  const plainText = JSON.stringify(character).slice(1, -1);
  return fc.constantFrom(
    plainText,
    plainText.replace('/', '\\/'),
    character.replace(/[^]/g, escapeCodeUnit)
  );
}

const whitespace = fc.constantFrom('', '', ' ', '\r\n\t');
const addWhitespace = arbitrary =>
  fc.tuple(whitespace, arbitrary, whitespace).map(parts => parts.join(''));

const stringLiteral = fc
  .oneof(
    fc.constant('base64'),
    fc.string({
      unit: fc.constantFrom(...'"\\/:,{}\nAñ🌶\ufeff', 'base64', '"base64":"'),
    })
  )
  .chain(text => fc.tuple(...[...text].map(createSpellingArbitrary)))
  .map(characters => `"${characters.join('')}"`);

const { jsonText } = fc.letrec(getArbitrary => ({
  jsonText: addWhitespace(
    fc.oneof(
      { maxDepth: 3 },
      stringLiteral,
      fc.constantFrom('null', 'true', '0', '-1.5e3'),
      getArbitrary('array'),
      { arbitrary: getArbitrary('object'), weight: 3 }
    )
  ),
  array: fc
    .array(getArbitrary('jsonText'), { maxLength: 3 })
    .map(items => `[${items.join(',')}]`),
  object: fc
    .array(fc.tuple(addWhitespace(stringLiteral), getArbitrary('jsonText')), {
      maxLength: 4,
    })
    .map(entries => `{${entries.map(entry => entry.join(':')).join(',')}}`),
}));

const mutatedJsonText = fc
  .tuple(
    jsonText,
    fc.nat(),
    fc.constantFrom('', '"', '\\', ':', ',', '}', '\n')
  )
  .map(([text, offset, replacement]) => {
    const index = offset % text.length;
    return text.slice(0, index) + replacement + text.slice(index + 1);
  });

const chunkSize = fc.integer({ min: 1, max: 64 });

/** Reads `bytes` in chunks, then puts each payload back at its index. */
async function parseWithReader(bytes, chunkByteCount) {
  let position = 0;
  const fileSystem = {
    openReadHandle: async () => ({
      readBytes: async () =>
        bytes.subarray(position, (position += chunkByteCount)),
      close: async () => {},
    }),
  };
  const payloads = [];
  try {
    const document = await readBackupFile(fileSystem, 'file:///backup.json', {
      onPayload: async payload => payloads.push(payload),
      onChunk: async () => {},
    });
    return JSON.stringify(document, (key, value) =>
      key === 'base64' && typeof value === 'string' ? payloads[value] : value
    );
  } catch (error) {
    if (error instanceof BackupDamagedError) return REFUSED;
    throw error;
  }
}

function parseWithJsonParse(bytes) {
  try {
    return JSON.stringify(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    return REFUSED;
  }
}

it.each([
  ['any layout', jsonText],
  ['text with one changed character', mutatedJsonText],
])('agrees with JSON.parse on %s at any chunk size', (_, textArbitrary) =>
  fc.assert(
    fc.asyncProperty(textArbitrary, chunkSize, async (text, chunkByteCount) => {
      const bytes = Buffer.from(text);

      expect(await parseWithReader(bytes, chunkByteCount)).toBe(
        parseWithJsonParse(bytes)
      );
    }),
    PARAMETERS
  )
);
