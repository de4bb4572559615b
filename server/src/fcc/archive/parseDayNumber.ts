const SLASH = 0x2f;
const DIGIT_ZERO = 0x30;
const DATE_LENGTH = 'MM/DD/YYYY'.length;
/** The number of days from 0000-03-01 to 2000-01-01. */
const EPOCH_OFFSET = 730_425;

/** Days since 2000-01-01, which is PostgreSQL's binary representation of a `date`. */
export type DayNumber = number;

/** Returns -1 if a byte is not a digit. */
export function parseDigits(bytes: Buffer, start: number, length: number): number {
  let value = 0;
  for (let offset = start; offset < start + length; offset++) {
    const digit = bytes[offset]! - DIGIT_ZERO;
    if (digit < 0 || digit > 9) return -1;
    value = value * 10 + digit;
  }
  return value;
}

/** Counts years from March, so that the leap day is the last day of a year. `month` is 1 to 13. */
function getMonthStart(year: number, month: number): DayNumber {
  const yearCount = month < 3 ? year - 1 : year;
  const leapDayCount = (yearCount >> 2) - ((yearCount / 100) | 0) + ((yearCount / 400) | 0);
  return 365 * yearCount + leapDayCount + (((153 * ((month + 9) % 12) + 2) / 5) | 0) - EPOCH_OFFSET;
}

/** Converts `MM/DD/YYYY` without allocating. Returns `null` for other bytes and for a day that does not exist. */
export function parseDayNumber(bytes: Buffer, start: number, end: number): DayNumber | null {
  if (end - start !== DATE_LENGTH || bytes[start + 2] !== SLASH || bytes[start + 5] !== SLASH) return null;
  const month = parseDigits(bytes, start, 2);
  const day = parseDigits(bytes, start + 3, 2);
  const year = parseDigits(bytes, start + 6, 4);
  if (month < 1 || month > 12 || day < 1 || year < 1) return null;
  const dayNumber = getMonthStart(year, month) + day - 1;
  return day <= 28 || dayNumber < getMonthStart(year, month + 1) ? dayNumber : null;
}
