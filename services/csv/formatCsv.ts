export type CsvValue = string | number | boolean | null | readonly string[];

// Without the byte order mark, Excel decodes the file in a legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';
const LIST_SEPARATOR = ';';

/** A spreadsheet evaluates a cell that starts with one of these characters. */
const FORMULA_START_PATTERN = /^[=+\-@\t\r]/;
const QUOTED_CHARACTER_PATTERN = /[",\r\n]/;

function formatText(text: string): string {
  const guardedText = FORMULA_START_PATTERN.test(text) ? `'${text}` : text;
  return QUOTED_CHARACTER_PATTERN.test(guardedText)
    ? `"${guardedText.replaceAll('"', '""')}"`
    : guardedText;
}

function formatField(value: CsvValue): string {
  if (value === null) return '';
  if (typeof value === 'string') return formatText(value);
  if (Array.isArray(value)) return formatText(value.join(LIST_SEPARATOR));
  return String(value);
}

/** Returns the text of an RFC 4180 file with one record for each of `rows`. */
export function formatCsv(rows: readonly (readonly CsvValue[])[]): string {
  const lines = rows.map(row => row.map(formatField).join(',') + LINE_ENDING);
  return BYTE_ORDER_MARK + lines.join('');
}
