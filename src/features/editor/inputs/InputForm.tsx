import type { ReactElement } from 'react';
import { getMeasuredArea, MAX_REGION_PERCENT, MIN_REGION_PERCENT } from '@/core/camera/cameraInput';
import { filterByKind, listBufferIds } from '@/core/editor/bufferChoices';
import {
  addChannel,
  CAMERA_QUANTITIES,
  getChannels,
  setCameraMeasure,
  updateInput,
} from '@/core/editor/inputEdits';
import { CAMERA_MEASURES, getRequestedRateHz } from '@/core/experiment/inputKinds';
import type { InputDefinition } from '@/core/experiment/schema';
import { Select } from '@/ui/Select';
import { Text } from '@/ui/Text';
import { useEditor } from '../EditorContext';
import { FieldGroup } from '../fields/FieldGroup';
import { NumberField } from '../fields/NumberField';
import { OperandField } from '../fields/OperandField';
import { OutputField } from '../fields/OutputField';

const RATE_LIMITS = { min: 0.01, max: 1000 };
const CAMERA_REGION = { min: MIN_REGION_PERCENT, max: MAX_REGION_PERCENT, unit: '%' };

export function InputForm({ input }: { input: InputDefinition }): ReactElement {
  const { draft, plan, edit } = useEditor();
  const { id, kind } = input;
  const defaultRegionPercent = getMeasuredArea(
    { ...input, cameraRegion: null },
    Number,
  ).sizePercent;
  return (
    <>
      {kind === 'camera' && (
        <>
          <Select
            label="Measure"
            options={CAMERA_MEASURES.map((value) => ({
              value,
              label: CAMERA_QUANTITIES[value].name,
            }))}
            value={input.cameraMeasure}
            onChange={(measure) => edit(setCameraMeasure(draft, id, measure))}
          />
          <OperandField
            label="Central region"
            operand={input.cameraRegion ?? String(defaultRegionPercent)}
            bufferIds={filterByKind(listBufferIds(draft), plan, ['parameter'])}
            constant={{ ...CAMERA_REGION, defaultValue: defaultRegionPercent }}
            setOperand={(current, cameraRegion) => updateInput(current, id, { cameraRegion })}
          />
        </>
      )}
      {kind === 'microphone' ? (
        <Text tone="secondaryText">
          The microphone records at the phone’s own rate, usually 48 000 values a second.
        </Text>
      ) : (
        <NumberField
          label="Rate in Hz"
          caption="Values per second. A phone may deliver fewer."
          {...RATE_LIMITS}
          value={getRequestedRateHz(input)}
          onChange={(rateHz) => edit(updateInput(draft, id, { rateHz }), `${id}:rateHz`)}
        />
      )}
      <FieldGroup title="What to record">
        {getChannels(input).map(({ key, name }) => (
          <OutputField
            key={key}
            portName={name}
            bufferId={input.outputs[key] ?? null}
            addOutput={() => addChannel(draft, id, key)}
          />
        ))}
      </FieldGroup>
    </>
  );
}
