import { getAudioOutputOperands } from './audioOutputSchema';
import { INPUT_KIND_DESCRIPTORS, isInputKind, TIME_CHANNEL } from './inputKinds';
import { parseConstant } from './operands';
import { AUDIO_OUTPUT_ID, getInputClockId, type ValidationIssue } from './plan';
import type { PlanBuilder } from './PlanBuilder';

export function planInputs(builder: PlanBuilder): void {
  const { inputs, audioOutput } = builder.experiment;
  inputs.forEach((_, index) => planInput(builder, index));
  if (audioOutput?.bufferId) {
    const info = { kind: 'array', clockId: getInputClockId(AUDIO_OUTPUT_ID), rateHz: 10 } as const;
    builder.addWriter(audioOutput.bufferId, info, ['audioOutput', 'bufferId'], 'The sound output');
  }
}

function planInput(builder: PlanBuilder, index: number): void {
  const input = builder.experiment.inputs[index];
  const subject = `Input ${index + 1}`;
  if (!isInputKind(input.kind)) {
    const message = `${subject} uses a sensor this app doesn't know: "${input.kind}".`;
    builder.addIssue(['inputs', index, 'kind'], message);
    for (const bufferId of Object.values(input.outputs)) {
      if (bufferId) builder.failedBufferIds.add(bufferId);
    }
    return;
  }
  if (input.kind === 'camera' && !input.cameraMeasure) {
    const message = `${subject} uses the camera but doesn't say what to measure.`;
    builder.addIssue(['inputs', index, 'cameraMeasure'], message);
  }

  const { channels, defaultRateHz, isSparse } = INPUT_KIND_DESCRIPTORS[input.kind];
  const channelKeys = [TIME_CHANNEL, ...channels.map((channel) => channel.key)];
  // The microphone always records at the hardware's rate.
  const rateHz = input.kind === 'microphone' ? defaultRateHz : input.rateHz || defaultRateHz;
  for (const [key, bufferId] of Object.entries(input.outputs)) {
    if (!bufferId) continue;
    const path = ['inputs', index, 'outputs', key];
    if (!channelKeys.includes(key)) {
      builder.addIssue(path, `${subject} has no "${key}". It offers: ${channelKeys.join(', ')}.`);
      builder.failedBufferIds.add(bufferId);
      continue;
    }
    const isRow = input.kind === 'camera' && input.cameraMeasure === 'rowLuminance';
    const kind = isRow && key === 'value' ? 'array' : 'stream';
    const info = { kind, clockId: getInputClockId(input.id), rateHz, isSparse } as const;
    builder.addWriter(bufferId, info, path, subject);
  }
}

/** Checks that each setting of the camera and the audio output is a number or a parameter. */
export function checkDeviceSettings(builder: PlanBuilder): void {
  const { inputs, audioOutput } = builder.experiment;
  inputs.forEach(({ cameraRegion }, index) => {
    if (cameraRegion === null) return;
    checkSetting(builder, cameraRegion, ['inputs', index, 'cameraRegion'], `Input ${index + 1}`);
  });
  for (const operand of audioOutput ? getAudioOutputOperands(audioOutput) : []) {
    checkSetting(builder, operand, ['audioOutput'], 'The sound output');
  }
}

function checkSetting(
  builder: PlanBuilder,
  operand: string,
  path: ValidationIssue['path'],
  subject: string,
): void {
  if (parseConstant(operand) !== null || !builder.checkReference(operand, path, subject)) return;
  const info = builder.buffers.get(operand);
  if (info && info.kind !== 'parameter') {
    const name = builder.getName(operand);
    builder.addIssue(path, `${subject} needs a number or a control, but "${name}" is measured.`);
  }
}
