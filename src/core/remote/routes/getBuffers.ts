import type { DataBuffer } from '../../buffers/DataBuffer';
import type { RunSession } from '../../session/RunSession';
import { findBuffer } from '../findBuffer';
import { HttpError, type HttpRequest, type HttpResponse } from '../http/messages';
import { type BufferEntry, createBuffersResponse } from './createBuffersResponse';

/**
 * `GET /get?buffers=a,b&cursor=…`. A cursor is the session id followed by one position for each
 * requested buffer: `<session>_<generation>-<endIndex>_…`.
 */
export function getBuffers(
  session: RunSession,
  sessionId: string,
  { parameters }: HttpRequest,
): HttpResponse {
  const names = [...new Set(parameters.get('buffers')?.split(',').filter(Boolean))];
  const buffers = names.map((name) => {
    const buffer = findBuffer(session.run, name);
    if (buffer) return buffer;
    throw new HttpError(400, `buffers must list buffer ids, received unknown id "${name}"`);
  });

  const [cursorSessionId, ...positions] = parameters.get('cursor')?.split('_') ?? [];
  const entries = buffers.map((buffer, index): BufferEntry => {
    const entry = { name: names[index], size: buffer.length, values: buffer.getValues() };
    if (buffer.kind !== 'stream') return { ...entry, updateMode: 'full' };
    if (!cursorSessionId) return { ...entry, updateMode: 'partial' };

    const [generation, startIndex] = (positions[index] ?? '').split('-').map(Number);
    const isContinuous =
      cursorSessionId === sessionId &&
      generation === buffer.values.generation &&
      startIndex >= buffer.startIndex &&
      startIndex <= buffer.endIndex;
    if (!isContinuous) return { ...entry, updateMode: 'full' };
    const values = buffer.values.getRange(startIndex, buffer.endIndex);
    return { ...entry, updateMode: 'partial', values };
  });

  return createBuffersResponse('buffers', entries, {
    measuring: session.state.status === 'running',
    generation: session.generation,
    cursor: [sessionId, ...buffers.map(formatPosition)].join('_'),
  });
}

function formatPosition(buffer: DataBuffer): string {
  return buffer.kind === 'stream' ? `${buffer.values.generation}-${buffer.endIndex}` : '0-0';
}
