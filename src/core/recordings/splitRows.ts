import Papa from 'papaparse';

/** Splits text whose lines end in "\n" into cells. */
export function splitRows(text: string, delimiter: string): string[][] {
  const config = { delimiter, newline: '\n' } as const;
  const { data, errors } = Papa.parse<string[]>(text, config);
  if (errors.length === 0) return data;
  // A stray quote would otherwise swallow every line after it.
  return text.split('\n').map((line) => Papa.parse<string[]>(line, config).data[0] ?? []);
}
