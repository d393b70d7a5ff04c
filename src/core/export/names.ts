import { truncateText } from '../common/text';

const MAX_SHEET_NAME_LENGTH = 31;
/** At 3 UTF-8 bytes per UTF-16 unit, this stays below the 255 bytes that file systems allow. */
const MAX_FILE_STEM_LENGTH = 80;
const DEFAULT_FILE_STEM = 'Physics Lab';
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Replaces control characters, bidirectional overrides, lone surrogates and line breaks. */
export function toPrintableLine(text: string): string {
  return text
    .replace(/[\0-\x1F\x7F-\x9F\uD800-\uDFFF\u202A-\u202E\u2066-\u2069\uFFFE\uFFFF]/gu, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a name that is valid on Android, iOS, Windows and macOS, and inside a file URI. */
export function createSafeFileName(name: string, extension: string): string {
  const safeName = name
    .replace(/[/\\:|]/g, '-')
    .replace(/["*?<>%#;^`[\]{}]/g, ' ')
    .replace(/\.{2,}/g, '.');
  const stem = truncateText(toPrintableLine(safeName), MAX_FILE_STEM_LENGTH)
    .replace(/^[\s.=+\-@~]+|[\s.]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return `${stem || DEFAULT_FILE_STEM}.${extension}`;
}

/** Returns one worksheet name per title, by Excel's rules: unique regardless of case, among others. */
export function createSheetNames(titles: readonly string[]): string[] {
  // Excel reserves "History" for change tracking.
  const usedNames = new Set(['history']);
  return titles.map((title, index) => {
    const text = toPrintableLine(title.replace(/[/\\:]/g, '-').replace(/[*?[\]]/g, ' '));
    for (let copyNumber = 1; ; copyNumber++) {
      const suffix = copyNumber > 1 ? ` (${copyNumber})` : '';
      const stem = truncateText(text, MAX_SHEET_NAME_LENGTH - suffix.length);
      const name = (stem.replace(/^[\s']+|[\s']+$/g, '') || `View ${index + 1}`) + suffix;
      if (usedNames.has(name.toLowerCase())) continue;
      usedNames.add(name.toLowerCase());
      return name;
    }
  });
}
