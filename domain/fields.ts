import { z } from 'zod';
import {
  addDaysToDate,
  formatDate,
  getLaterDate,
  type IsoDate,
} from '@/utils/isoDate';
import { formatNumber } from '@/utils/numberFormat';
import { formatNumberInput, parseNumberInput } from '@/utils/numberInput';

// Schema messages appear under form fields, so they use the grower's words.

export const idSchema = z.guid();
export const isoDateSchema = z.iso.date('Choose a valid date');
export const instantSchema = z.iso.datetime({ offset: true });
export const amountSchema = z.number().min(0, 'Enter 0 or more');
export const countSchema = amountSchema.int('Enter a whole number');

/** Trims, and removes U+0000, at which SQLite on iOS truncates bound text. */
export const textSchema = z
  .string()
  .overwrite(text => text.replaceAll('\0', ''))
  .trim();

export function createTextSchema(maxLength: number): z.ZodString {
  return textSchema.max(
    maxLength,
    `Use at most ${formatNumber(maxLength)} characters`
  );
}

/** Parses the text of a number field. Blank text parses to null. */
export function createNumberTextSchema(
  unit?: string
): z.ZodType<number | null, string> {
  const invalidMessage = unit ? `Enter a number, in ${unit}` : 'Enter a number';
  return z.string().transform((text, context) => {
    const result = parseNumberInput(text, unit);
    if (result.status === 'blank') return null;
    if (result.status === 'valid') return result.value;

    context.addIssue(
      result.status === 'ambiguous'
        ? `“${text.trim()}” can be read two ways. Type ${result.groupedValue} or ${formatNumberInput(result.decimalValue)}`
        : invalidMessage
    );
    return z.NEVER;
  });
}

/** The dates that limit a check-in, harvest or stage change of one plant. */
export interface DateContext {
  startDate: IsoDate;
  today: IsoDate;
}

export function getLatestAllowedDate(today: IsoDate): IsoDate {
  return addDaysToDate(today, 1);
}

export function getDefaultRecordDate({
  startDate,
  today,
}: DateContext): IsoDate {
  return getLaterDate(startDate, today);
}

function findFutureDateError(date: IsoDate, today: IsoDate): string | null {
  return date > getLatestAllowedDate(today)
    ? 'The date can’t be later than tomorrow'
    : null;
}

/** Returns the message for a record `date` that is out of range, else null. */
export function findRecordDateError(
  date: IsoDate,
  { startDate, today }: DateContext
): string | null {
  return date < startDate
    ? `The date can’t be before the plant’s start date, ${formatDate(startDate)}`
    : findFutureDateError(date, today);
}

function createDateSchema(
  findError: (date: IsoDate) => string | null
): z.ZodType<IsoDate, IsoDate> {
  return isoDateSchema.superRefine((date, context) => {
    const message = findError(date);
    if (message !== null) context.addIssue(message);
  });
}

export function createNonFutureDateSchema(
  today: IsoDate
): z.ZodType<IsoDate, IsoDate> {
  return createDateSchema(date => findFutureDateError(date, today));
}

export function createRecordDateSchema(
  dateContext: DateContext
): z.ZodType<IsoDate, IsoDate> {
  return createDateSchema(date => findRecordDateError(date, dateContext));
}
