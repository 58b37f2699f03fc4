/** Shown for a figure that has no basis. */
export const NO_VALUE = '—';

// Hermes constructs Intl objects through native calls, so each is built once.
const numberFormat = new Intl.NumberFormat('en-GB', {
  maximumFractionDigits: 2,
});
const oneDecimalFormat = new Intl.NumberFormat('en-GB', {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatOneDecimal(value: number): string {
  return oneDecimalFormat.format(value);
}

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Rounds up, in the decimal units that phones use to report storage. */
export function formatByteCount(byteCount: number): string {
  if (byteCount >= 1e9)
    return `${formatNumber(Math.ceil(byteCount / 1e8) / 10)} GB`;
  if (byteCount >= 1e6) return `${formatNumber(Math.ceil(byteCount / 1e6))} MB`;
  return `${formatNumber(Math.ceil(byteCount / 1e3))} kB`;
}
