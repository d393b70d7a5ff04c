import { isTimeHeader } from './parseHeader';
import { isNumericCell } from './parseCell';
import { isKnownUnit } from './quantities';
import { splitRows } from './splitRows';

const DELIMITERS = [',', ';', '\t', '|'];
/** The header must lie within this many lines of the start. */
const SEARCH_LINE_COUNT = 100;

export interface TableLayout {
  delimiter: string;
  headers: string[];
  /** Number of rows above the first row of values. */
  leadingRowCount: number;
}

interface Candidate extends TableLayout {
  score: number;
}

/** Finds the delimiter and the header below any title rows. `null` if there are no numbers. */
export function findLayout(text: string): TableLayout | null {
  const start = text.split('\n', SEARCH_LINE_COUNT).join('\n');
  const candidates = DELIMITERS.filter((delimiter) => start.includes(delimiter)).flatMap(
    (delimiter) => findCandidates(splitRows(start, delimiter), delimiter),
  );
  return candidates.reduce<Candidate | null>(
    (best, candidate) => (best && best.score >= candidate.score ? best : candidate),
    null,
  );
}

/** Every run of rows with numbers is a candidate, with the rows above it as its header. */
function findCandidates(allRows: string[][], delimiter: string): Candidate[] {
  const rows = allRows
    .map((cells, rowIndex) => ({ cells: cells.map(cleanHeader), rowIndex }))
    .filter(({ cells }) => cells.some(Boolean))
    .map((row) => ({ ...row, numberCount: row.cells.filter(isNumericCell).length }));

  return rows.flatMap(({ cells, rowIndex, numberCount }, index) => {
    const [rowAbove, secondRowAbove] = [rows[index - 1], rows[index - 2]];
    if (numberCount === 0 || rowAbove?.numberCount > 0) return [];
    const layout = { delimiter, leadingRowCount: rowIndex };
    const headers = rowAbove ? joinUnitRow(secondRowAbove?.cells, rowAbove.cells) : [];
    const headerCount = headers.filter(Boolean).length;
    if (headerCount >= 2) {
      const timeScore = headers.some(isTimeHeader) ? 1000 : 0;
      return [{ ...layout, headers, score: timeScore + headerCount + numberCount }];
    }
    if (numberCount < 2) return [];
    // Splitting decimal commas at the comma leaves cells that are no numbers.
    return [{ ...layout, headers: cells.map(() => ''), score: numberCount / cells.length }];
  });
}

/** Returns `row`, or "name (unit)" if the row above it, `names`, is the real header. */
function joinUnitRow(names: string[] | undefined, row: string[]): string[] {
  const units = row.map((cell) => cell.replace(/^[([](.*)[)\]]$/, '$1').replace(/^-$/, ''));
  const hasOnlyUnits = units.every((unit) => unit === '' || isKnownUnit(unit));
  if (!names?.some(isTimeHeader) || (row.some(isTimeHeader) && !hasOnlyUnits)) return row;
  return names.map((name, index) => (units[index] ? `${name} (${units[index]})` : name));
}

function cleanHeader(cell: string): string {
  return cell.replace(/^[\s"#]+|[\s"]+$/g, '');
}
