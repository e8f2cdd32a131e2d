const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

// The names of RFC 5322, section 4.3, then names common on Usenet. Any other name means UTC.
const ZONE_OFFSET_HOURS = new Map([
  ...Object.entries({ EDT: -4, EST: -5, CDT: -5, CST: -6, MDT: -6, MST: -7, PDT: -7, PST: -8 }),
  ...Object.entries({ BST: 1, CET: 1, MET: 1, MEZ: 1, CEST: 2, MEST: 2, MESZ: 2, EET: 2, EEST: 3 }),
  ...Object.entries({ HST: -10, HKT: 8, JST: 9, KST: 9, AEST: 10, AEDT: 11, NZST: 12, NZDT: 13 }),
]);

// Bounds the work of the patterns below.
const MAX_DATE_LENGTH = 128;
const MIN_YEAR = 1900;

// "4 Jan 2027" (RFC 5322) and "4-Jan-87" (RFC 850).
const DAY_FIRST_DATE = /\b(\d\d?)[\s-]*([a-z]{3})[a-z]*[\s,.-]*(\d{2,4})(?![\d:])/i;
// "Jan 4 10:00:00 EST 1987" (ctime) and "January 4, 2027".
const MONTH_FIRST_DATE = /\b([a-z]{3})[a-z]*\s+(\d\d?),?\s(?:.*?\s)??(\d{4})\b/i;
// "2027-01-04" (ISO 8601) and "2027/01/04".
const YEAR_FIRST_DATE = /\b(\d{4})[/-](\d\d)[/-](\d\d)/;
const TIME = /(\d+):(\d\d?)(?::(\d\d?)(?:\.\d+)?)?\s*([ap]m\b)?(.*)/i;
const NUMERIC_ZONE = /^\s*(?:[a-z]+\s*)?([+-])(\d\d?):?(\d\d)?\b/i;

function parseYear(digits = ''): number {
  const year = Number(digits);
  if (digits.length === 4) return year;
  return year < 50 ? year + 2000 : year + 1900;
}

function findMonthIndex(name = ''): number {
  return MONTHS.indexOf(name.toLowerCase());
}

/** Returns midnight UTC of the date, or null when the calendar has no such date. */
function getDayStart(year: number, monthIndex: number, day: number): number | null {
  if (year < MIN_YEAR || monthIndex < 0 || monthIndex > 11 || day < 1) return null;
  const dayStart = Date.UTC(year, monthIndex, day);
  return dayStart < Date.UTC(year, monthIndex + 1, 1) ? dayStart : null;
}

function parseDayFirstDate(value: string): number | null {
  const match = DAY_FIRST_DATE.exec(value);
  return match && getDayStart(parseYear(match[3]), findMonthIndex(match[2]), Number(match[1]));
}

function parseMonthFirstDate(value: string): number | null {
  const match = MONTH_FIRST_DATE.exec(value);
  return match && getDayStart(parseYear(match[3]), findMonthIndex(match[1]), Number(match[2]));
}

function parseYearFirstDate(value: string): number | null {
  const match = YEAR_FIRST_DATE.exec(value);
  return match && getDayStart(parseYear(match[1]), Number(match[2]) - 1, Number(match[3]));
}

function parseZoneOffsetMinutes(zone = ''): number {
  const match = NUMERIC_ZONE.exec(zone);
  if (match) {
    const minutes = Number(match[2]) * 60 + Number(match[3] ?? 0);
    return match[1] === '-' ? -minutes : minutes;
  }
  const [name = '', suffix] = zone.toUpperCase().match(/[A-Z]+/g) ?? [];
  // As in "MET DST".
  const daylightSavingHours = suffix === 'DST' ? 1 : 0;
  return ((ZONE_OFFSET_HOURS.get(name) ?? 0) + daylightSavingHours) * 60;
}

/** Returns milliseconds after midnight UTC: 0 when there is no time, null when it is invalid. */
function parseTime(value: string): number | null {
  const match = TIME.exec(value);
  if (!match) return 0;
  let hour = Number(match[1]);
  const minute = Number(match[2]);
  const second = Number(match[3] ?? 0);
  const meridiem = match[4];
  const zone = match[5];
  if (hour > 23 || minute > 59 || second > 60) return null;
  if (meridiem) hour = (hour % 12) + (meridiem.toLowerCase() === 'pm' ? 12 : 0);
  return ((hour * 60 + minute - parseZoneOffsetMinutes(zone)) * 60 + second) * 1000;
}

/** Parses an RFC 5322, RFC 850, ctime or ISO 8601 date to epoch milliseconds. */
export function parseDate(value: string): number | null {
  const text = value.slice(0, MAX_DATE_LENGTH).replace(/\([^()]*\)/g, ' ');
  const dayStart = parseDayFirstDate(text) ?? parseMonthFirstDate(text) ?? parseYearFirstDate(text);
  if (dayStart === null) return null;
  const time = parseTime(text);
  return time === null ? null : dayStart + time;
}
