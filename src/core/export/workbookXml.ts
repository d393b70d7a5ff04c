import { strToU8 } from 'fflate';
import { clamp } from '../common/numbers';
import { encodeWorksheetRows, getColumnName } from './encodeWorksheetRows';
import { toPrintableLine } from './names';
import { type Chunk, formatRowBatches, type Table } from './table';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const SPREADSHEET_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIP_NAMESPACE = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

const BATCH_CELL_COUNT = 1024;
/** In characters. */
const MIN_COLUMN_WIDTH = 14;
const MAX_COLUMN_WIDTH = 50;

/** Cell style 0 is the default, and style 1 is bold. */
const STYLES =
  `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">` +
  '<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font>' +
  '<font><b/><sz val="11"/><name val="Calibri"/></font></fonts>' +
  '<fills count="2"><fill><patternFill patternType="none"/></fill>' +
  '<fill><patternFill patternType="gray125"/></fill></fills>' +
  '<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>' +
  '<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>' +
  '<cellXfs count="2"><xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>' +
  '<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/></cellXfs>' +
  '</styleSheet>';

const FROZEN_HEADER_ROW =
  '<sheetViews><sheetView workbookViewId="0">' +
  '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>' +
  '</sheetView></sheetViews>';

export function getWorksheetPath(sheetIndex: number): string {
  return `xl/worksheets/sheet${sheetIndex + 1}.xml`;
}

/** Returns the path and the XML of every part of the package except the worksheets. */
export function formatWorkbookParts(
  sheetNames: readonly string[],
  activeSheetIndex: number,
): [string, string][] {
  const parts = [
    ...sheetNames.map((_, index) => ({ type: 'worksheet', path: getWorksheetPath(index) })),
    { type: 'styles', path: 'xl/styles.xml' },
  ];
  const overrides = [{ type: 'sheet.main', path: 'xl/workbook.xml' }, ...parts].map(
    ({ type, path }) =>
      `<Override PartName="/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  const contentTypes =
    `<Types xmlns="${SCHEMAS}/package/2006/content-types">` +
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
    `<Default Extension="xml" ContentType="application/xml"/>${overrides.join('')}</Types>`;
  const sheets = sheetNames.map(
    (name, index) =>
      `<sheet name="${escapeText(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  const workbook =
    `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">` +
    `<bookViews><workbookView activeTab="${activeSheetIndex}"/></bookViews>` +
    `<sheets>${sheets.join('')}</sheets></workbook>`;

  return Object.entries({
    '[Content_Types].xml': contentTypes,
    '_rels/.rels': formatRelationships([{ type: 'officeDocument', path: 'xl/workbook.xml' }], ''),
    'xl/workbook.xml': workbook,
    'xl/_rels/workbook.xml.rels': formatRelationships(parts, 'xl/'),
    'xl/styles.xml': STYLES,
  }).map(([path, xml]) => [path, DECLARATION + xml]);
}

/** Yields a worksheet in pieces. */
export function* encodeWorksheet(table: Table): Generator<Chunk<Uint8Array>> {
  const start = `${DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}">`;
  yield { content: strToU8(start + formatWorksheetHead(table.headers)), progress: 0 };
  yield* formatRowBatches(table, BATCH_CELL_COUNT, (startIndex, endIndex) =>
    encodeWorksheetRows(table, startIndex, endIndex),
  );
  yield { content: strToU8('</sheetData></worksheet>'), progress: 1 };
}

function formatWorksheetHead(headers: readonly string[]): string {
  if (headers.length === 0) return '<sheetData>';
  const columns = headers.map((header, index) => {
    const width = clamp(header.length + 2, MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH);
    return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;
  });
  const cells = headers.map(
    (header, index) =>
      `<c r="${getColumnName(index)}1" t="inlineStr" s="1"><is><t>${escapeText(header)}</t></is></c>`,
  );
  return `${FROZEN_HEADER_ROW}<cols>${columns.join('')}</cols><sheetData><row r="1">${cells.join('')}</row>`;
}

function formatRelationships(
  parts: readonly { type: string; path: string }[],
  baseDirectory: string,
): string {
  const relationships = parts.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path.slice(baseDirectory.length)}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relationships.join('')}</Relationships>`;
}

function escapeText(text: string): string {
  return (
    toPrintableLine(text)
      // Spreadsheets decode `_xHHHH_` as a character, unless its underscore is itself encoded.
      .replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')
      .replace(/&/g, '&amp;')
      .replace(/</g, '&lt;')
      .replace(/>/g, '&gt;')
      .replace(/"/g, '&quot;')
  );
}
