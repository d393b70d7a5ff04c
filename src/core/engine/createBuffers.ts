import type { DataBuffer } from '../buffers/DataBuffer';
import { FrameBuffer } from '../buffers/FrameBuffer';
import { Series } from '../buffers/Series';
import { StaticBuffer } from '../buffers/StaticBuffer';
import { StreamBuffer } from '../buffers/StreamBuffer';
import { TIME_CHANNEL } from '../experiment/inputKinds';
import type { ExperimentPlan } from '../experiment/plan';
import type { BufferDefinition, Experiment } from '../experiment/schema';
import { listElements } from '../experiment/views';

const SPECTROGRAM_HISTORY_LENGTH = 150;

/** Creates the empty buffers of a run, in the order of `experiment.buffers`. */
export function createBuffers(
  experiment: Experiment,
  plan: ExperimentPlan,
): Map<string, DataBuffer> {
  const timesByClockId = new Map<string, Series>();
  const elements = listElements(experiment);

  function getInitialValue({ id, initialValue }: BufferDefinition): number {
    if (initialValue !== null) return initialValue;
    const boundElements = elements.filter((element) => element.bindings.includes(id));
    for (const { type, min, optionValues } of boundElements) {
      if (type === 'slider') return min;
      if (type === 'dropdown') return optionValues[0] ?? 0;
      if (type === 'toggle' || type === 'button') return 0;
    }
    return NaN;
  }

  function createBuffer(definition: BufferDefinition): DataBuffer {
    const { id } = definition;
    const info = plan.buffers.get(id);
    if (!info) throw new Error(`plan must describe every buffer, but lacks buffer id "${id}"`);
    const { kind, clockId } = info;
    if (kind === 'table') return new StaticBuffer(definition, kind, clockId, []);
    if (kind === 'parameter' || clockId === null) {
      return new StaticBuffer(definition, 'parameter', null, [getInitialValue(definition)]);
    }

    const times = timesByClockId.get(clockId) ?? new Series();
    timesByClockId.set(clockId, times);
    if (kind === 'array') {
      const hasHistory = elements.some(
        ({ type, bindings }) => type === 'spectrogram' && bindings.includes(id),
      );
      const historyLength = hasHistory ? SPECTROGRAM_HISTORY_LENGTH : 1;
      return new FrameBuffer(definition, clockId, times, historyLength);
    }
    const isTimeChannel = experiment.inputs.some((input) => input.outputs[TIME_CHANNEL] === id);
    return new StreamBuffer(definition, clockId, times, isTimeChannel ? times : new Series());
  }

  return new Map(experiment.buffers.map((definition) => [definition.id, createBuffer(definition)]));
}
