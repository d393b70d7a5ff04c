import type { ReactElement } from 'react';
import { filterByKind, listBufferIds } from '@/core/editor/bufferChoices';
import { addAudioOutputBuffer, updateAudioOutput } from '@/core/editor/inputEdits';
import { type AudioOutputDefinition, WAVEFORMS } from '@/core/experiment/audioOutputSchema';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Select } from '@/ui/Select';
import { useEditor } from '../EditorContext';
import { useBufferOptions } from '../fields/BufferSelect';
import { FieldGroup } from '../fields/FieldGroup';
import { OperandField } from '../fields/OperandField';
import { OutputField } from '../fields/OutputField';

const FREQUENCY_LIMITS = { min: 20, max: 20_000, unit: 'Hz' };
const SETTINGS = {
  frequency: { ...FREQUENCY_LIMITS, defaultValue: 440 },
  endFrequency: { ...FREQUENCY_LIMITS, defaultValue: 12_000 },
  volume: { min: 0, max: 1, defaultValue: 0.2 },
};
const KIND_OPTIONS = [
  { value: 'tone', label: 'Tone' },
  { value: 'chirp', label: 'Chirp' },
] as const;
const WAVEFORM_OPTIONS = WAVEFORMS.map((name, index) => ({
  value: String(index),
  label: name[0].toUpperCase() + name.slice(1),
}));

export function AudioOutputForm({
  audioOutput,
}: {
  audioOutput: AudioOutputDefinition;
}): ReactElement {
  const { draft, plan, edit } = useEditor();
  const parameterIds = filterByKind(listBufferIds(draft), plan, ['parameter']);
  const parameterOptions = useBufferOptions(parameterIds, audioOutput.waveform);
  const isChirp = audioOutput.kind === 'chirp';

  const renderSetting = (key: keyof typeof SETTINGS, label: string): ReactElement => (
    <OperandField
      label={label}
      operand={audioOutput[key]}
      bufferIds={parameterIds}
      constant={SETTINGS[key]}
      setOperand={(current, operand) => updateAudioOutput(current, { [key]: operand })}
    />
  );

  return (
    <>
      <SegmentedControl
        label="Sound"
        options={KIND_OPTIONS}
        value={audioOutput.kind}
        onChange={(kind) => edit(updateAudioOutput(draft, { kind }))}
      />
      {renderSetting('frequency', isChirp ? 'Start frequency' : 'Frequency')}
      {isChirp && renderSetting('endFrequency', 'End frequency')}
      {renderSetting('volume', 'Volume')}
      {!isChirp && (
        <Select
          label="Waveform"
          options={[...WAVEFORM_OPTIONS, ...parameterOptions]}
          value={audioOutput.waveform}
          onChange={(waveform) => edit(updateAudioOutput(draft, { waveform }))}
        />
      )}
      <FieldGroup title="What to record">
        <OutputField
          portName="Played sound"
          bufferId={audioOutput.bufferId}
          addOutput={() => addAudioOutputBuffer(draft)}
        />
      </FieldGroup>
    </>
  );
}
