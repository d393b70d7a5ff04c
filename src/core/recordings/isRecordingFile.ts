import { strFromU8 } from 'fflate';
import { isZip, listEntries } from '../sharing/extractExperimentEntry';
import { EXPERIMENT_ENTRY_NAME } from '../sharing/packExperiment';
import { isTableName, isWorkbook } from './archive';

const SNIFF_BYTES = 4096;

/** Whether the file is meant as a table of measurements, and not as an experiment. */
export function isRecordingFile(bytes: Uint8Array): boolean {
  if (isZip(bytes)) return isRecordingZip(bytes);
  // Dropping NUL and non-ASCII bytes lets a table in UTF-16 reach the reader, which names the fix.
  const start = strFromU8(bytes.subarray(0, SNIFF_BYTES), true).replace(/[\0\x80-\xFF]/g, '');
  const isJsonOrXml = /^\s*(\{|<|\[\s*[[{"\d\]])/.test(start);
  return !isJsonOrXml && !/[\x01-\x08]/.test(start) && /[,;\t|].*[\r\n]/.test(start);
}

function isRecordingZip(bytes: Uint8Array): boolean {
  try {
    const entries = listEntries(bytes);
    if (entries.some(({ name }) => name.endsWith(EXPERIMENT_ENTRY_NAME))) return false;
    return isWorkbook(entries) || entries.some(({ name }) => isTableName(name));
  } catch {
    return false;
  }
}
