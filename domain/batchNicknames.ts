import { foldText } from '@/utils/text';
import { NICKNAME_MAX_LENGTH } from './plant';

// Four digits are a year, as in "Reaper 2025", and start no sequence.
const TRAILING_NUMBER_PATTERN = / (\d{1,3})$/;
const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** Shortens `nickname` where the result would exceed NICKNAME_MAX_LENGTH. */
function appendNumber(nickname: string, digits: string): string {
  const stem = nickname
    .slice(0, NICKNAME_MAX_LENGTH - digits.length - 1)
    .replace(TRAILING_HIGH_SURROGATE_PATTERN, '')
    .trimEnd();
  return `${stem} ${digits}`;
}

/** Returns 0 unless `otherNickname` is `nickname` with a number appended. */
function parseSequenceNumber(nickname: string, otherNickname: string): number {
  const digits = TRAILING_NUMBER_PATTERN.exec(otherNickname)?.[1];
  return digits !== undefined &&
    foldText(otherNickname) === foldText(appendNumber(nickname, digits))
    ? Number(digits)
    : 0;
}

/**
 * Returns `quantity` nicknames, numbered after the highest number that
 * `nickname` has in `existingNicknames`. A single plant gets no number.
 */
export function createBatchNicknames(
  nickname: string,
  quantity: number,
  existingNicknames: readonly string[]
): string[] {
  if (quantity === 1) return [nickname];
  const highestNumber = existingNicknames.reduce(
    (highest, other) => Math.max(highest, parseSequenceNumber(nickname, other)),
    0
  );
  return Array.from({ length: quantity }, (_, index) =>
    appendNumber(nickname, String(highestNumber + index + 1))
  );
}
