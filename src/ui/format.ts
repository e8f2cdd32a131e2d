import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const numberFormat = new Intl.NumberFormat('en-GB');

export function formatNumber(value: number): string {
  // Hermes implements Intl through the platform, which is slow for every row of a list.
  return value < 1000 ? String(value) : numberFormat.format(value);
}

/** "1 group", "1,284 groups". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

function roundForDisplay(value: number): number {
  return value < 10 ? Math.round(value * 10) / 10 : Math.round(value);
}

/** "940", "9.4k", "41k", "1.2M". */
export function formatCompactNumber(value: number): string {
  if (value < 1000) return String(value);
  return value < 999_500 ? `${roundForDisplay(value / 1e3)}k` : `${roundForDisplay(value / 1e6)}M`;
}

/** "340 B", "84 KB", "1.2 MB". */
export function formatByteCount(byteCount: number): string {
  if (byteCount < 1024) return `${byteCount} B`;
  if (byteCount < 1024 ** 2) return `${Math.round(byteCount / 1024)} KB`;
  if (byteCount < 1024 ** 3) return `${roundForDisplay(byteCount / 1024 ** 2)} MB`;
  return `${roundForDisplay(byteCount / 1024 ** 3)} GB`;
}

function formatDay(date: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount > 1 && dayCount < 7) return format(date, 'EEE');
  return format(date, isSameYear(now, date) ? 'd MMM' : 'd MMM yyyy');
}

/** "08:14" today; otherwise "Yesterday", "Tue", "4 Jan" or "3 Mar 1998". */
export function formatListDate(date: number, now = Date.now()): string {
  const day = formatDay(date, now);
  return day === 'Today' ? format(date, 'HH:mm') : day;
}

/** "Today 08:14". */
export function formatDateTime(date: number, now = Date.now()): string {
  return `${formatDay(date, now)} ${format(date, 'HH:mm')}`;
}

/** "just now", "2 min ago", "3 h ago", "2 days ago". */
export function formatElapsedTime(date: number, now = Date.now()): string {
  const minuteCount = differenceInMinutes(now, date);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  const hourCount = Math.floor(minuteCount / 60);
  return hourCount < 24
    ? `${hourCount} h ago`
    : `${formatCount(Math.floor(hourCount / 24), 'day')} ago`;
}

/** Joins the non-empty parts of a metadata line with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
