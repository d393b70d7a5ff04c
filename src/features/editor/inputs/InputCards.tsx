import Hash from 'lucide-react-native/icons/hash';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Speaker from 'lucide-react-native/icons/speaker';
import { createElement, type ReactElement } from 'react';
import { getChannels } from '@/core/editor/inputEdits';
import { getConstantIds } from '@/core/editor/removal';
import type { AudioOutputDefinition } from '@/core/experiment/audioOutputSchema';
import {
  getRequestedRateHz,
  INPUT_KIND_DESCRIPTORS,
  TIME_CHANNEL,
} from '@/core/experiment/inputKinds';
import type { BufferDefinition, InputDefinition } from '@/core/experiment/schema';
import { getExperimentIcon } from '@/ui/experimentIcons';
import { usePalette } from '@/ui/theme';
import { Chip } from '../Chip';
import { useEditor } from '../EditorContext';
import { PartCard } from '../PartCard';
import { LiveResult } from '../preview/LiveResult';
import { INPUT_APPEARANCES } from './inputAppearances';

const ICON_SIZE = 22;

export function InputCard({ input }: { input: InputDefinition }): ReactElement {
  const palette = usePalette();
  const { names } = useEditor();
  const { sensorName } = INPUT_KIND_DESCRIPTORS[input.kind];
  const icon = getExperimentIcon(INPUT_APPEARANCES[input.kind].icon);
  const bufferIds = getChannels(input).flatMap(({ key }) => input.outputs[key] ?? []);
  return (
    <PartCard
      part={{ type: 'input', id: input.id }}
      leading={createElement(icon, { size: ICON_SIZE, color: palette.accent })}
      title={sensorName}
      detail={input.kind === 'microphone' ? '' : `${getRequestedRateHz(input)} Hz`}
      chips={bufferIds.map((id) => (
        <Chip key={id} isResult label={names.get(id) ?? id} />
      ))}
    >
      <LiveResult
        bufferIds={bufferIds.filter((id) => id !== input.outputs[TIME_CHANNEL])}
        colorIndex={0}
      />
    </PartCard>
  );
}

export function AudioOutputCard({
  audioOutput,
}: {
  audioOutput: AudioOutputDefinition;
}): ReactElement {
  const palette = usePalette();
  const { names } = useEditor();
  const { kind, frequency, endFrequency, bufferId } = audioOutput;
  const frequencies = kind === 'chirp' ? [frequency, endFrequency] : [frequency];
  return (
    <PartCard
      part={{ type: 'audioOutput' }}
      leading={<Speaker size={ICON_SIZE} color={palette.series[3]} />}
      title="Sound output"
      detail={kind === 'chirp' ? 'Chirp' : 'Tone'}
      chips={
        <>
          <Chip
            label={frequencies.map((value) => names.get(value) ?? `${value} Hz`).join(' to ')}
          />
          {bufferId && <Chip isResult label={names.get(bufferId) ?? bufferId} />}
        </>
      }
    />
  );
}

/** A named constant, or the value that a control sets. */
export function ParameterCard({ buffer }: { buffer: BufferDefinition }): ReactElement {
  const palette = usePalette();
  const { draft, names } = useEditor();
  const { id, initialValue, unit } = buffer;
  const isConstant = getConstantIds(draft).includes(id);
  const Icon = isConstant ? Hash : SlidersHorizontal;
  const valueText = `${isConstant ? '' : 'starts at '}${initialValue} ${unit}`;
  return (
    <PartCard
      part={{ type: 'parameter', id }}
      leading={<Icon size={ICON_SIZE} color={palette.series[2]} />}
      title={isConstant ? 'Constant' : 'Set on screen'}
      detail={initialValue === null ? '' : valueText.trim()}
      chips={<Chip isResult label={names.get(id) ?? id} />}
    />
  );
}
