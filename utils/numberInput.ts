export type NumberInputResult =
  | { status: 'blank' }
  | { status: 'valid'; value: number }
  | { status: 'ambiguous'; groupedValue: number; decimalValue: number }
  | { status: 'invalid' };

const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
// Group 1 is the thousands separator. The decimal separator must differ from it.
const GROUPED_PATTERN =
  /^-?[1-9]\d{0,2}([., '’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function removeUnit(text: string, unit: string): string {
  return text.toLowerCase().endsWith(unit)
    ? text.slice(0, text.length - unit.length).trim()
    : text;
}

/**
 * Parses a typed number with a decimal point or comma, optional thousands
 * separators and an optional trailing lowercase `unit`.
 */
export function parseNumberInput(text: string, unit = ''): NumberInputResult {
  const normalizedText = text.normalize('NFKC').trim();
  if (normalizedText === '') return { status: 'blank' };

  const numberText = removeUnit(normalizedText, unit);
  if (AMBIGUOUS_PATTERN.test(numberText)) {
    return {
      status: 'ambiguous',
      groupedValue: Number(numberText.replace(/[.,]/, '')),
      decimalValue: parseDecimal(numberText),
    };
  }
  if (PLAIN_PATTERN.test(numberText)) {
    return { status: 'valid', value: parseDecimal(numberText) };
  }

  const groupSeparator = GROUPED_PATTERN.exec(numberText)?.[1];
  if (groupSeparator === undefined) return { status: 'invalid' };
  return {
    status: 'valid',
    value: parseDecimal(numberText.replaceAll(groupSeparator, '')),
  };
}

/** Returns field text that `parseNumberInput` parses back to `value`. */
export function formatNumberInput(value: number | null): string {
  if (value === null) return '';
  const text = String(value);
  // A fourth decimal place distinguishes 1.234 from a grouped 1234.
  return AMBIGUOUS_PATTERN.test(text) ? `${text}0` : text;
}
