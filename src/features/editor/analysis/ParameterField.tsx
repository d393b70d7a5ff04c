import type { ReactElement } from 'react';
import { View } from 'react-native';
import { setStepParameter } from '@/core/editor/stepEdits';
import type { StepDefinition } from '@/core/experiment/schema';
import type { ParameterDescriptor } from '@/core/operations/types';
import { Select } from '@/ui/Select';
import { SwitchRow } from '@/ui/SwitchRow';
import { SPACING } from '@/ui/theme';
import { Caption } from '../../views/Caption';
import { useEditor } from '../EditorContext';
import { NumberField } from '../fields/NumberField';
import { FormulaField } from './FormulaField';

interface ParameterFieldProps {
  step: StepDefinition;
  parameter: ParameterDescriptor;
}

export function ParameterField({ step, parameter }: ParameterFieldProps): ReactElement {
  const { draft, edit } = useEditor();
  const { key, name, help } = parameter;
  const value = step.params[key] ?? parameter.defaultValue;
  const changeValue = (changed: unknown): void =>
    void edit(setStepParameter(draft, step.id, key, changed), `${step.id}:${key}`);

  switch (parameter.type) {
    case 'number':
      return (
        <NumberField
          label={parameter.unit ? `${name} in ${parameter.unit}` : name}
          caption={help}
          min={parameter.min}
          max={parameter.max}
          isInteger={parameter.isInteger}
          value={Number(value)}
          onChange={changeValue}
        />
      );
    case 'choice':
      return (
        <View style={{ gap: SPACING.xs }}>
          <Select
            label={name}
            options={parameter.choices.map((choice) => ({ ...choice, label: choice.name }))}
            value={String(value)}
            onChange={changeValue}
          />
          <Caption>{help}</Caption>
        </View>
      );
    case 'boolean':
      return (
        <SwitchRow label={name} caption={help} value={Boolean(value)} onChange={changeValue} />
      );
    case 'formula':
      return <FormulaField step={step} label={name} caption={help} />;
  }
}
