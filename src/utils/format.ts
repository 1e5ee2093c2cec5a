import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

// Constructing an Intl.NumberFormat is slow on Hermes, and lists format hundreds of numbers.
const numberFormats: Intl.NumberFormat[] = [];

export function formatNumber(value: number, fractionDigits = 0): string {
  numberFormats[fractionDigits] ??= new Intl.NumberFormat('en-US', {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  return numberFormats[fractionDigits].format(value);
}

export function formatDollars(value: number, fractionDigits = 0): string {
  return `$${formatNumber(value, fractionDigits)}`;
}

/** "Jan 8, 2027". */
export function formatDate(isoDate: string): string {
  return dayjs(isoDate).format('MMM D, YYYY');
}

/** "2 hours ago". */
export function formatTimeAgo(isoDate: string): string {
  return dayjs(isoDate).fromNow();
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the lines that are present into one message. */
export function joinLines(lines: (string | null | undefined | false)[]): string {
  return lines.filter((line) => typeof line === 'string').join('\n');
}
