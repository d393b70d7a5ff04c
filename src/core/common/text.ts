export type DecimalSeparator = '.' | ',';

/** Keeps at most `maxLength` UTF-16 code units, and never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

/** Returns the last segment of a path with forward or backward slashes. */
export function getBaseName(path: string): string {
  return path.replace(/.*[/\\]/, '');
}
