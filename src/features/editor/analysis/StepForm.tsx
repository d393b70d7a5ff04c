import type { ReactElement } from 'react';
import { filterByKind, listBufferIds } from '@/core/editor/bufferChoices';
import { findBuffer } from '@/core/editor/bufferEdits';
import { addOutput, getOutputPorts, updateStep } from '@/core/editor/stepEdits';
import type { StepDefinition } from '@/core/experiment/schema';
import { findOperation } from '@/core/operations/registry';
import type { InputPort } from '@/core/operations/types';
import { Text } from '@/ui/Text';
import { useEditor } from '../EditorContext';
import { BufferFields } from '../fields/BufferFields';
import { FieldGroup } from '../fields/FieldGroup';
import { AddEntryButton, RemovableRow, replaceEntry } from '../fields/ListField';
import { OperandField } from '../fields/OperandField';
import { OutputField } from '../fields/OutputField';
import { ParameterField } from './ParameterField';

/** Built entirely from the operation's descriptor. */
export function StepForm({ step }: { step: StepDefinition }): ReactElement | null {
  const { draft } = useEditor();
  const operation = findOperation(step.op);
  if (!operation) return null;
  const firstBuffer = findBuffer(draft, step.outputs[0]);
  const isFormula = step.op === 'formula';
  const parameterFields = operation.parameters.map((parameter) => (
    <ParameterField key={parameter.key} step={step} parameter={parameter} />
  ));
  return (
    <>
      <Text tone="secondaryText">{operation.help}</Text>
      {isFormula ? parameterFields : <OperandFields step={step} ports={operation.inputs} />}
      {!isFormula && parameterFields.length > 0 && (
        <FieldGroup title="Settings">{parameterFields}</FieldGroup>
      )}
      {operation.outputs.length === 1 && firstBuffer ? (
        <FieldGroup title="Result">
          <BufferFields buffer={firstBuffer} />
        </FieldGroup>
      ) : (
        <FieldGroup title="Results">
          {getOutputPorts(step).map(({ name }, index) => (
            <OutputField
              key={index}
              portName={name}
              bufferId={step.outputs[index] ?? null}
              addOutput={() => addOutput(draft, step.id, index)}
            />
          ))}
        </FieldGroup>
      )}
    </>
  );
}

interface OperandFieldsProps {
  step: StepDefinition;
  ports: readonly InputPort[];
}

/** Optional operands are added and removed at the end, because their position has a meaning. */
function OperandFields({ step, ports }: OperandFieldsProps): ReactElement {
  const { draft, plan, edit } = useEditor();
  const { id, inputs } = step;
  const earlierIds = listBufferIds(draft, draft.steps.indexOf(step));
  const nextPort: InputPort | undefined = ports[inputs.length];
  const changeInputs = (changed: string[]): void =>
    void edit(updateStep(draft, id, { inputs: changed }));
  return (
    <>
      {ports.slice(0, inputs.length).map(({ name, kinds, isOptional }, index) => (
        <RemovableRow
          key={index}
          name={name}
          onRemove={
            isOptional && index === inputs.length - 1
              ? () => changeInputs(inputs.slice(0, -1))
              : null
          }
        >
          <OperandField
            label={name}
            operand={inputs[index]}
            bufferIds={filterByKind(earlierIds, plan, kinds)}
            constant={kinds.includes('parameter') ? { defaultValue: 1 } : null}
            setOperand={(current, operand) =>
              updateStep(current, id, { inputs: replaceEntry(inputs, index, operand) })
            }
          />
        </RemovableRow>
      ))}
      {nextPort && (
        <AddEntryButton
          label={`Add ${nextPort.name.toLowerCase()}`}
          onPress={() => changeInputs([...inputs, ''])}
        />
      )}
    </>
  );
}
