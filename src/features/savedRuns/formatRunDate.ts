const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

/** Formats in the phone's locale and time zone. */
export function formatRunDate(date: Date | null): string {
  return date ? DATE_FORMAT.format(date) : 'Date unknown';
}
