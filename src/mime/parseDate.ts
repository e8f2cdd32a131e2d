const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

// RFC 5322, section 4.3 defines these names and reads every other name as UTC.
const ZONE_OFFSET_HOURS = new Map(
  Object.entries({ EDT: -4, EST: -5, CDT: -5, CST: -6, MDT: -6, MST: -7, PDT: -7, PST: -8 }),
);

const DATE_TIME =
  /\b(\d\d?)[\s-]+([a-z]{3})[a-z]*[\s-]+(\d{2,4})\s+(\d\d?):(\d\d)(?::(\d\d))?\s*([+-]\d{4}|[a-z]+)?/i;

function parseYear(digits: string): number {
  const year = Number(digits);
  if (digits.length === 4) return year;
  return year < 50 ? year + 2000 : year + 1900;
}

function parseZoneOffsetMinutes(zone: string): number {
  const offset = Number(zone);
  if (Number.isNaN(offset)) return (ZONE_OFFSET_HOURS.get(zone.toUpperCase()) ?? 0) * 60;
  return Math.trunc(offset / 100) * 60 + (offset % 100);
}

/** Parses an RFC 5322 date, obsolete forms included, to epoch milliseconds. */
export function parseDate(value: string): number | null {
  const match = DATE_TIME.exec(value);
  if (!match) return null;
  const [, dayText, monthName = '', yearText = '', hourText, minuteText, secondText, zone] = match;
  const monthIndex = MONTHS.indexOf(monthName.toLowerCase());
  const day = Number(dayText);
  const hour = Number(hourText);
  const minute = Number(minuteText);
  const second = Number(secondText ?? 0);
  if (monthIndex === -1 || day < 1 || day > 31 || hour > 23 || minute > 59 || second > 60) {
    return null;
  }
  const utcMinute = minute - parseZoneOffsetMinutes(zone ?? 'GMT');
  return Date.UTC(parseYear(yearText), monthIndex, day, hour, utcMinute, second);
}
