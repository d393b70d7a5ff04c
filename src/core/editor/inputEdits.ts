import { type AudioOutputDefinition, audioOutputSchema } from '../experiment/audioOutputSchema';
import {
  type CameraMeasure,
  type ChannelDescriptor,
  INPUT_KIND_DESCRIPTORS,
  type InputKind,
  TIME_CHANNEL,
} from '../experiment/inputKinds';
import type { InputDefinition } from '../experiment/schema';
import { addBuffer, findBuffer, updateBuffer } from './bufferEdits';
import { createId, type Draft, updateItem } from './draft';

/** A rolling buffer of this length keeps a stream at audio rate from ending the run. */
export const AUDIO_BUFFER_LENGTH = 4096;

export const CAMERA_QUANTITIES: Record<CameraMeasure, { name: string; unit: string }> = {
  luma: { name: 'Luma', unit: '' },
  luminance: { name: 'Luminance', unit: '' },
  hue: { name: 'Hue', unit: '°' },
  saturation: { name: 'Saturation', unit: '' },
  value: { name: 'Colour value', unit: '' },
  rowLuminance: { name: 'Luminance along a row', unit: '' },
};

/** Returns the channels that the input offers, with time first. */
export function getChannels({ kind, cameraMeasure }: InputDefinition): ChannelDescriptor[] {
  const channels = INPUT_KIND_DESCRIPTORS[kind].channels.map((channel) =>
    kind === 'camera' && cameraMeasure && channel.key === 'value'
      ? { ...channel, ...CAMERA_QUANTITIES[cameraMeasure] }
      : channel,
  );
  return [{ key: TIME_CHANNEL, name: 'Time', unit: 's' }, ...channels];
}

/** Appends an input, with a buffer for each channel. */
export function addInput(draft: Draft, kind: InputKind): Draft {
  const input: InputDefinition = {
    id: createId('input', draft.inputs),
    kind,
    rateHz: INPUT_KIND_DESCRIPTORS[kind].defaultRateHz,
    cameraMeasure: kind === 'camera' ? 'luma' : null,
    cameraRegion: null,
    outputs: {},
  };
  return getChannels(input).reduce((current, { key }) => addChannel(current, input.id, key), {
    ...draft,
    inputs: [...draft.inputs, input],
  });
}

export function addChannel(draft: Draft, inputId: string, channelKey: string): Draft {
  const input = draft.inputs.find(({ id }) => id === inputId);
  const channel = input && getChannels(input).find(({ key }) => key === channelKey);
  if (!input || !channel) return draft;
  const isSecondClock = channelKey === TIME_CHANNEL && draft.inputs[0] !== input;
  const [withBuffer, bufferId] = addBuffer(draft, {
    name: isSecondClock ? `${INPUT_KIND_DESCRIPTORS[input.kind].sensorName} time` : channel.name,
    unit: channel.unit,
    maxLength: input.kind === 'microphone' ? AUDIO_BUFFER_LENGTH : 0,
  });
  return updateInput(withBuffer, inputId, {
    outputs: { ...input.outputs, [channelKey]: bufferId },
  });
}

export function updateInput(draft: Draft, id: string, changes: Partial<InputDefinition>): Draft {
  return { ...draft, inputs: updateItem(draft.inputs, id, changes) };
}

/** The buffer's name and unit follow the measure, unless the user has renamed the buffer. */
export function setCameraMeasure(draft: Draft, inputId: string, measure: CameraMeasure): Draft {
  const input = draft.inputs.find(({ id }) => id === inputId);
  const buffer = findBuffer(draft, input?.outputs.value ?? null);
  const changed = updateInput(draft, inputId, { cameraMeasure: measure });
  const defaultName = CAMERA_QUANTITIES[input?.cameraMeasure ?? measure].name;
  const hasDefaultName = buffer?.name.replace(/ \d+$/, '') === defaultName;
  return hasDefaultName ? updateBuffer(changed, buffer.id, CAMERA_QUANTITIES[measure]) : changed;
}

export function addAudioOutput(draft: Draft): Draft {
  return { ...draft, audioOutput: audioOutputSchema.parse({ kind: 'tone' }) };
}

export function updateAudioOutput(draft: Draft, changes: Partial<AudioOutputDefinition>): Draft {
  return { ...draft, audioOutput: draft.audioOutput && { ...draft.audioOutput, ...changes } };
}

/** Adds the buffer that receives the played signal. */
export function addAudioOutputBuffer(draft: Draft): Draft {
  const [withBuffer, bufferId] = addBuffer(draft, { name: 'Played sound' });
  return updateAudioOutput(withBuffer, { bufferId });
}

export function addConstant(draft: Draft): [Draft, bufferId: string] {
  return addBuffer(draft, { name: 'Constant', initialValue: 1 });
}
