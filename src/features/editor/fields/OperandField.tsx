import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Draft } from '@/core/editor/draft';
import { addSlider } from '@/core/editor/viewEdits';
import { parseConstant } from '@/core/experiment/operands';
import { Select } from '@/ui/Select';
import { SPACING } from '@/ui/theme';
import { useEditor } from '../EditorContext';
import { useBufferOptions } from './BufferSelect';
import { NumberField, type NumberLimits } from './NumberField';

/** Buffer ids are strings, so these numbers cannot collide with one. */
const NUMBER_CHOICE = 0;
const NEW_SLIDER_CHOICE = 1;

interface OperandFieldProps {
  label: string;
  /** A buffer id, a number as a string, or empty. */
  operand: string;
  bufferIds: readonly string[];
  /** `null` if the operand must be measured data. */
  constant: (NumberLimits & { defaultValue: number; unit?: string }) | null;
  setOperand(draft: Draft, operand: string): Draft;
}

/** Chooses between data, a fixed number, and a new slider. */
export function OperandField(props: OperandFieldProps): ReactElement {
  const { label, operand, bufferIds, constant, setOperand } = props;
  const { draft, names, edit } = useEditor();
  const number = names.has(operand) ? null : parseConstant(operand);
  const constantOptions = [
    { value: NUMBER_CHOICE, label: 'A fixed number' },
    { value: NEW_SLIDER_CHOICE, label: 'A new slider' },
  ];
  const options = [...useBufferOptions(bufferIds, operand), ...(constant ? constantOptions : [])];

  function chooseOption(choice: string | number): void {
    const initialValue = number ?? constant?.defaultValue ?? 1;
    if (choice === NEW_SLIDER_CHOICE) {
      edit(setOperand(...addSlider(draft, { ...constant, name: label, initialValue })));
    } else {
      edit(setOperand(draft, String(choice === NUMBER_CHOICE ? initialValue : choice)));
    }
  }

  return (
    <View style={styles.field}>
      <Select<string | number>
        label={label}
        options={options}
        value={number === null ? operand : NUMBER_CHOICE}
        onChange={chooseOption}
        disabled={options.length === 0}
      />
      {number !== null && (
        <NumberField
          label={constant?.unit ? `${label} in ${constant.unit}` : `${label} as a number`}
          min={constant?.min}
          max={constant?.max}
          value={number}
          onChange={(value) => edit(setOperand(draft, String(value)), `operand:${label}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
