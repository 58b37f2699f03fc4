import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';

/** Parses CSV `bytes` with an independent parser, into one object for each row. */
export function parseCsv(bytes) {
  return parse(Buffer.from(bytes), { bom: true, columns: true });
}

/** Returns the bytes of the entry `fileName` in the ZIP file `archiveBytes`. */
export function readArchiveEntry(archiveBytes, fileName) {
  return Buffer.from(unzipSync(archiveBytes)[fileName]);
}
