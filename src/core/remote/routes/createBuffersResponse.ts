import { strToU8 } from 'fflate';
import { type HttpResponse, JSON_HEADERS } from '../http/messages';

/** Values formatted in one turn of the event loop. */
const SLICE_LENGTH = 2048;

export interface BufferEntry {
  name: string;
  size: number;
  updateMode: 'single' | 'partial' | 'full';
  /** Must not change while the reply is sent, which holds for the views that buffers return. */
  values: Float64Array;
  /** Selects among `values`; all are sent without it. */
  isIncluded?(index: number): boolean;
}

/** Replies with `{[key]: {[name]: {size, updateMode, buffer}}, status}`, in slices if it is long. */
export function createBuffersResponse(
  key: 'buffers' | 'buffer',
  entries: BufferEntry[],
  status: object,
): HttpResponse {
  const valueCount = entries.reduce((sum, { values }) => sum + values.length, 0);
  const slices = formatSlices(key, entries, status);
  const body = valueCount > SLICE_LENGTH ? encodeSlices(slices) : strToU8([...slices].join(''));
  return { status: 200, headers: JSON_HEADERS, body };
}

function* formatSlices(key: string, entries: BufferEntry[], status: object): Generator<string> {
  let text = `{"${key}":{`;
  for (const [entryIndex, { name, size, updateMode, values, isIncluded }] of entries.entries()) {
    if (entryIndex > 0) text += ',';
    text += `${JSON.stringify(name)}:{"size":${size},"updateMode":"${updateMode}","buffer":[`;
    let separator = '';
    for (let start = 0; start < values.length; start += SLICE_LENGTH) {
      const end = Math.min(values.length, start + SLICE_LENGTH);
      const slice: number[] = [];
      for (let i = start; i < end; i++) {
        if (!isIncluded || isIncluded(i)) slice.push(values[i]);
      }
      if (slice.length > 0) {
        // JSON.stringify writes NaN as null.
        text += separator + JSON.stringify(slice).slice(1, -1);
        separator = ',';
      }
      yield text;
      text = '';
    }
    text += ']}';
  }
  yield `${text}},"status":${JSON.stringify(status)}}`;
}

function* encodeSlices(slices: Iterable<string>): Generator<Uint8Array> {
  for (const slice of slices) yield strToU8(slice);
}
