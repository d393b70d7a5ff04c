import { findOperation } from '../operations/registry';
import { resolveParameters } from '../operations/resolveParameters';
import type { OperationDescriptor } from '../operations/types';
import { parseConstant } from './operands';
import { type BufferInfo, getStepClockId, isTimedKind, type PlannedStep } from './plan';
import { PARAMETER_INFO, type PlanBuilder } from './PlanBuilder';

export function planSteps(builder: PlanBuilder): PlannedStep[] {
  return builder.experiment.steps.flatMap((step, index) => {
    const plannedStep = planStep(builder, index);
    if (plannedStep) return [plannedStep];
    for (const bufferId of step.outputs) builder.failedBufferIds.add(bufferId);
    return [];
  });
}

function planStep(builder: PlanBuilder, index: number): PlannedStep | null {
  const definition = builder.experiment.steps[index];
  const subject = `Step ${index + 1}`;
  const operands = resolveOperands(builder, index);
  const outputsExist = definition.outputs
    .map((id, i) => !id || builder.checkReference(id, ['steps', index, 'outputs', i], subject))
    .every(Boolean);
  const operation = findOperation(definition.op);
  if (!operation) {
    const message = `${subject} uses an operation this app doesn't know: "${definition.op}".`;
    builder.addIssue(['steps', index, 'op'], message);
    return null;
  }

  const hasValidPortCounts = checkPortCounts(builder, index, operation);
  const { params, problems } = resolveParameters(operation.parameters, definition.params);
  for (const { key, message } of problems) {
    builder.addIssue(['steps', index, 'params', key], `${subject}: ${message}`);
  }
  if (!operands || !outputsExist || !hasValidPortCounts || problems.length > 0) return null;
  if (!checkOperandKinds(builder, index, operation, operands)) return null;

  const hasButton = builder.experiment.views.some((view) =>
    view.elements.some(
      ({ type, bindings }) =>
        type === 'button' && bindings.some((id) => definition.outputs.includes(id)),
    ),
  );
  const plan = operation.plan({ params, operands, operandIds: definition.inputs, hasButton });
  if (plan.mode === 'error') {
    builder.addIssue(['steps', index], `${subject}: ${plan.message}`);
    return null;
  }

  const clockOperandIndex =
    (plan.mode === 'event' ? plan.clockOperandIndex : undefined) ??
    operands.findIndex((operand) => isTimedKind(operand.kind));
  const plannedStep = { definition, plan, clockOperandIndex };
  definition.outputs.forEach((bufferId, outputIndex) => {
    if (!bufferId) return;
    const info = describeOutput(plannedStep, operands, outputIndex);
    builder.addWriter(bufferId, info, ['steps', index, 'outputs', outputIndex], subject);
  });
  return plannedStep;
}

function resolveOperands(builder: PlanBuilder, index: number): BufferInfo[] | null {
  const subject = `Step ${index + 1}`;
  const { op, inputs } = builder.experiment.steps[index];
  const operands = inputs.map((operand, operandIndex) => {
    const path = ['steps', index, 'inputs', operandIndex];
    if (!builder.hasBuffer(operand) && parseConstant(operand) !== null) {
      return { ...PARAMETER_INFO, maxLength: 0 };
    }
    if (operand === '') {
      const portName = findOperation(op)?.inputs[operandIndex]?.name ?? `Input ${operandIndex + 1}`;
      builder.addIssue(path, `${subject} has nothing chosen for "${portName}".`);
      return undefined;
    }
    if (!builder.checkReference(operand, path, subject)) return undefined;
    const info = builder.buffers.get(operand);
    if (!info && !builder.failedBufferIds.has(operand)) {
      const name = builder.getName(operand);
      builder.addIssue(path, `${subject} uses "${name}" before it has been calculated.`);
    }
    return info;
  });
  return operands.every((operand) => operand !== undefined) ? operands : null;
}

function checkPortCounts(
  builder: PlanBuilder,
  index: number,
  operation: OperationDescriptor,
): boolean {
  const { inputs, outputs } = builder.experiment.steps[index];
  const subject = `Step ${index + 1} (${operation.name})`;
  const issueCount = builder.issues.length;
  const minInputCount = operation.inputs.filter((port) => !port.isOptional).length;
  const maxInputCount = operation.inputs.length;
  if (inputs.length < minInputCount || inputs.length > maxInputCount) {
    const range = minInputCount === maxInputCount ? '' : `${minInputCount} to `;
    const noun = maxInputCount === 1 ? 'input' : 'inputs';
    const message = `${subject} takes ${range}${maxInputCount} ${noun}, but has ${inputs.length}.`;
    builder.addIssue(['steps', index, 'inputs'], message);
  }
  if (!outputs.some(Boolean)) {
    builder.addIssue(['steps', index, 'outputs'], `${subject} has no result.`);
  } else if (outputs.length > operation.outputs.length) {
    const message = `${subject} has ${outputs.length} results, but gives only ${operation.outputs.length}.`;
    builder.addIssue(['steps', index, 'outputs'], message);
  }
  return builder.issues.length === issueCount;
}

function checkOperandKinds(
  builder: PlanBuilder,
  index: number,
  operation: OperationDescriptor,
  operands: BufferInfo[],
): boolean {
  const { inputs } = builder.experiment.steps[index];
  const issueCount = builder.issues.length;
  operands.forEach(({ kind }, operandIndex) => {
    const port = operation.inputs[operandIndex];
    if (port.kinds.includes(kind)) return;
    const name = builder.getName(inputs[operandIndex]);
    const message = `Step ${index + 1} (${operation.name}) can't use "${name}" as its ${port.name.toLowerCase()}.`;
    builder.addIssue(['steps', index, 'inputs', operandIndex], message);
  });
  return builder.issues.length === issueCount;
}

function describeOutput(
  { definition, plan, clockOperandIndex }: PlannedStep,
  operands: BufferInfo[],
  outputIndex: number,
): Omit<BufferInfo, 'maxLength'> {
  const clockOperand: BufferInfo | undefined = operands[clockOperandIndex];
  switch (plan.mode) {
    case 'static': {
      if (plan.outputKinds[outputIndex] === 'parameter') return PARAMETER_INFO;
      const table = operands.find((operand) => operand.kind === 'table');
      return { kind: 'table', clockId: table?.clockId ?? null, rateHz: 0 };
    }
    case 'table':
      return { kind: 'table', clockId: getStepClockId(definition.id, 0), rateHz: 0 };
    case 'sample': {
      const { clockId, rateHz, isSparse } = clockOperand;
      return { kind: 'stream', clockId, rateHz, isSparse };
    }
    case 'event': {
      const { kind, clockGroup = 0 } = plan.outputs[outputIndex];
      const rateHz = plan.rateHz ?? clockOperand?.rateHz ?? 0;
      return { kind, clockId: getStepClockId(definition.id, clockGroup), rateHz };
    }
  }
}
