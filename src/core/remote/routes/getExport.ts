import type { RunData } from '../../buffers/RunData';
import type { DecimalSeparator } from '../../common/text';
import { EXPORT_FORMATS, EXPORT_MIME_TYPES, exportRun } from '../../export/exportRun';
import { createSafeFileName } from '../../export/names';
import { HttpError, type HttpRequest, type HttpResponse } from '../http/messages';

const DECIMAL_SEPARATORS = new Map<string, DecimalSeparator>([
  ['point', '.'],
  ['comma', ','],
]);

/** `GET /export?format=csv|tsv|xlsx&decimal=point|comma`. */
export function getExport(
  run: RunData,
  { parameters }: HttpRequest,
  defaultSeparator: DecimalSeparator,
): HttpResponse {
  const formatText = parameters.get('format') ?? 'csv';
  const format = EXPORT_FORMATS.find((candidate) => candidate === formatText);
  if (!format) {
    throw new HttpError(400, `format must be csv, tsv or xlsx, received "${formatText}"`);
  }
  const decimalText = parameters.get('decimal');
  const decimalSeparator = decimalText ? DECIMAL_SEPARATORS.get(decimalText) : defaultSeparator;
  if (!decimalSeparator) {
    throw new HttpError(400, `decimal must be point or comma, received "${decimalText}"`);
  }
  return {
    status: 200,
    headers: {
      'Content-Type': EXPORT_MIME_TYPES[format],
      'Content-Disposition': formatDisposition(createSafeFileName(run.experiment.title, format)),
    },
    body: exportRun(run, { format, decimalSeparator }),
  };
}

/** RFC 6266: an ASCII name for old clients, and the full name percent-encoded. */
function formatDisposition(fileName: string): string {
  const asciiName = fileName.replace(/[^\w .-]/g, '_');
  const encodedName = encodeURIComponent(fileName).replace(
    /['()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
  return `attachment; filename="${asciiName}"; filename*=UTF-8''${encodedName}`;
}
