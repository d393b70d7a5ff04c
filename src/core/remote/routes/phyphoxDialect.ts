import { type DataBuffer, getBufferName } from '../../buffers/DataBuffer';
import type { RunData } from '../../buffers/RunData';
import { findFirstAbove } from '../../common/binarySearch';
import type { InputKind } from '../../experiment/inputKinds';
import { parseConstant } from '../../experiment/operands';
import { formatHeader } from '../../export/columns';
import type { RunSession } from '../../session/RunSession';
import { findBuffer } from '../findBuffer';
import {
  createJsonResponse,
  HttpError,
  type HttpRequest,
  type HttpResponse,
} from '../http/messages';
import { type BufferEntry, createBuffersResponse } from './createBuffersResponse';

/** The input kinds that phyphox names differently. */
const SOURCE_NAMES: Partial<Record<InputKind, string>> = {
  linearAcceleration: 'linear_acceleration',
  magnetometer: 'magnetic_field',
  microphone: 'audio',
};

type Selection = Pick<BufferEntry, 'values' | 'isIncluded'>;

/** `GET /get?a&b=full&t=3&c=3|t`. */
export function getPhyphoxBuffers(
  session: RunSession,
  sessionId: string,
  { parameters }: HttpRequest,
): HttpResponse {
  const entries = [...parameters]
    .filter(([name]) => name !== 'code')
    .flatMap(([name, query]) => createEntry(session.run, name, query) ?? []);
  const { delaySeconds, durationSeconds } = session.timedRun;
  const measuring = session.state.status === 'running';
  const remainingSeconds = measuring
    ? Math.max(0, durationSeconds - session.run.durationSeconds)
    : session.getCountdownSeconds();
  return createBuffersResponse('buffer', entries, {
    session: sessionId,
    measuring,
    timedRun: delaySeconds > 0 || durationSeconds > 0,
    countDown: Math.round(remainingSeconds * 1000),
  });
}

/** `GET /config`. */
export function getPhyphoxConfig({ experiment, buffers }: RunData): HttpResponse {
  const buffersByClock = new Map<string, DataBuffer[]>();
  for (const buffer of buffers.values()) {
    if (buffer.clockId === null) continue;
    const group = buffersByClock.get(buffer.clockId) ?? [];
    buffersByClock.set(
      buffer.clockId,
      isTimeBuffer(buffer) ? [buffer, ...group] : [...group, buffer],
    );
  }
  return createJsonResponse({
    title: experiment.title,
    category: experiment.category,
    buffers: experiment.buffers.map(({ id, maxLength }) => ({ name: id, size: maxLength })),
    inputs: experiment.inputs.map(({ kind, outputs }) => ({
      source: SOURCE_NAMES[kind] ?? kind,
      outputs: Object.entries(outputs)
        .filter(([, bufferId]) => bufferId)
        .map(([channel, bufferId]) => ({ [channel === 'magnitude' ? 'abs' : channel]: bufferId })),
    })),
    export: [...buffersByClock].map(([clockId, group]) => ({
      set: clockId,
      sources: group.map((buffer) => ({
        label: formatHeader(getBufferName(buffer), buffer.definition.unit),
        buffer: buffer.definition.id,
      })),
    })),
  });
}

function createEntry(run: RunData, name: string, query: string): BufferEntry | null {
  const buffer = findBuffer(run, name);
  if (!buffer) return null;
  const entry = { name, size: buffer.definition.maxLength };
  if (query === '') {
    return { ...entry, updateMode: 'single', values: Float64Array.of(buffer.getLastValue()) };
  }
  if (query === 'full') return { ...entry, updateMode: 'full', values: buffer.getValues() };

  const [thresholdText, referenceName = name] = query.split('|');
  // Scripts send exponents such as 1e+03 unencoded, and the plus sign decodes to a space.
  const threshold = parseConstant(thresholdText.replace(' ', '+'));
  if (threshold === null) {
    throw new HttpError(400, `${name} must be empty, "full" or a number, received "${query}"`);
  }
  const reference = findBuffer(run, referenceName);
  if (!reference) return null;
  return { ...entry, updateMode: 'partial', ...selectAbove(buffer, reference, threshold) };
}

/** Selects the values of `buffer` at which `reference` is above `threshold`. */
function selectAbove(buffer: DataBuffer, reference: DataBuffer, threshold: number): Selection {
  const values = buffer.getValues();
  if (buffer.kind === 'stream' && isTimeBuffer(reference)) {
    return { values: values.subarray(findFirstAbove(buffer.getTimes(), threshold)) };
  }
  const referenceValues = reference.getValues();
  const areAlignedStreams =
    buffer.kind === 'stream' && reference.kind === 'stream' && buffer.times === reference.times;
  const offset = areAlignedStreams ? buffer.startIndex - reference.startIndex : 0;
  return { values, isIncluded: (index) => referenceValues[index + offset] > threshold };
}

function isTimeBuffer(buffer: DataBuffer): boolean {
  return buffer.kind === 'stream' && buffer.isTimeChannel;
}
