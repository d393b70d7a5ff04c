import { planExperiment } from '../experiment/planExperiment';
import type { StepDefinition } from '../experiment/schema';
import { findOperation } from '../operations/registry';
import type { OperationDescriptor, OutputPort } from '../operations/types';
import { filterByKind, listBufferIds } from './bufferChoices';
import { addBuffer, findBuffer, getVisibleNames, updateBuffer } from './bufferEdits';
import { createId, type Draft, updateItem } from './draft';
import { convertToStoredFormula, convertToVisibleFormula, listVariables } from './formulaText';
import { AUDIO_BUFFER_LENGTH } from './inputEdits';

/** Above this rate, an unlimited buffer would end a run within about a quarter of an hour. */
const MAX_UNLIMITED_RATE_HZ = 1000;
/** Further outputs are for special cases, and the user switches them on. */
const DEFAULT_OUTPUT_COUNT = 3;
const UNIT_PLACEHOLDER_PATTERN = /\{(\d+)\}/g;

/** Appends a step that reads the most likely buffer, and creates buffers for its results. */
export function addStep(draft: Draft, operation: OperationDescriptor): Draft {
  const { plan } = planExperiment(draft);
  const inputs = operation.inputs
    .filter((port) => !port.isOptional)
    .map(({ kinds }, index) => {
      const [likelyId = ''] = filterByKind(listBufferIds(draft), plan, kinds);
      return index === 0 ? likelyId : '';
    });
  const id = createId('step', draft.steps);
  const step = { id, op: operation.id, inputs, outputs: [], params: {} };
  const ports = getOutputPorts(step).slice(0, DEFAULT_OUTPUT_COUNT);
  return ports.reduce((current, _, index) => addOutput(current, id, index), {
    ...draft,
    steps: [...draft.steps, step],
  });
}

/** Returns the step's output ports, up to the first one that belongs to an absent operand. */
export function getOutputPorts(step: StepDefinition): OutputPort[] {
  const ports = findOperation(step.op)?.outputs ?? [];
  const endIndex = ports.findIndex(
    ({ unit = '' }, index) =>
      index > 0 && !step.outputs[index] && unit === `{${index}}` && index >= step.inputs.length,
  );
  return ports.slice(0, endIndex < 0 ? undefined : endIndex);
}

export function addOutput(draft: Draft, stepId: string, outputIndex: number): Draft {
  const step = getStep(draft, stepId);
  const port = getOutputPorts(step)[outputIndex];
  const [withBuffer, bufferId] = addBuffer(draft, { name: port.name });
  const length = Math.max(step.outputs.length, outputIndex + 1);
  const outputs = Array.from({ length }, (_, index) =>
    index === outputIndex ? bufferId : (step.outputs[index] ?? ''),
  );
  const changed = { ...withBuffer, steps: updateItem(draft.steps, stepId, { outputs }) };
  return updateBuffer(changed, bufferId, suggestOutputSettings(changed, stepId)[outputIndex]);
}

/** The results' units and retention follow the change, unless the user has set their own. */
export function updateStep(draft: Draft, stepId: string, changes: Partial<StepDefinition>): Draft {
  let changed = { ...draft, steps: updateItem(draft.steps, stepId, changes) };
  const step = getStep(changed, stepId);
  const oldSuggestions = suggestOutputSettings(draft, stepId);
  suggestOutputSettings(changed, stepId).forEach(({ unit, maxLength }, index) => {
    const buffer = findBuffer(draft, step.outputs[index]);
    if (!buffer) return;
    changed = updateBuffer(changed, buffer.id, {
      ...(buffer.unit === oldSuggestions[index].unit && { unit }),
      ...(buffer.maxLength === oldSuggestions[index].maxLength && { maxLength }),
    });
  });
  const oldPortCount = getOutputPorts(getStep(draft, stepId)).length;
  for (let index = oldPortCount; index < getOutputPorts(step).length; index++) {
    changed = addOutput(changed, stepId, index);
  }
  return changed;
}

export function setStepParameter(draft: Draft, stepId: string, key: string, value: unknown): Draft {
  return updateStep(draft, stepId, { params: { ...getStep(draft, stepId).params, [key]: value } });
}

/** Returns the formula of a `formula` step with the buffers' visible names. */
export function getFormulaText(draft: Draft, step: StepDefinition): string {
  return convertToVisibleFormula(String(step.params.expression ?? ''), getVisibleNames(draft));
}

/** Stores a typed formula with buffer ids, and makes the buffers in it the step's inputs. */
export function setFormulaText(draft: Draft, stepId: string, text: string): Draft {
  const expression = convertToStoredFormula(text, getVisibleNames(draft));
  const inputs = listVariables(expression).filter((id) => findBuffer(draft, id));
  return updateStep(draft, stepId, { inputs, params: { expression } });
}

/** Lists the variables of a `formula` step that are none of its inputs. */
export function listUnknownVariables({ op, params, inputs }: StepDefinition): string[] {
  const variables = op === 'formula' ? listVariables(String(params.expression ?? '')) : [];
  return variables.filter((name) => !inputs.includes(name));
}

/** Links the names that a formula used before a buffer had that name. */
export function linkUnknownVariables(draft: Draft): Draft {
  return draft.steps
    .filter((step) => listUnknownVariables(step).length > 0)
    .reduce(
      (current, step) => setFormulaText(current, step.id, getFormulaText(draft, step)),
      draft,
    );
}

function getStep(draft: Draft, stepId: string): StepDefinition {
  const step = draft.steps.find(({ id }) => id === stepId);
  if (!step) throw new Error(`stepId must name a step of the draft, received "${stepId}"`);
  return step;
}

function suggestOutputSettings(
  draft: Draft,
  stepId: string,
): { unit: string; maxLength: number }[] {
  const step = getStep(draft, stepId);
  const { plan } = planExperiment(draft);
  const operandUnits = step.inputs.map((id) => findBuffer(draft, id)?.unit ?? '');
  return (findOperation(step.op)?.outputs ?? []).map(({ unit = '' }, index) => {
    const info = plan.buffers.get(step.outputs[index]);
    const isFast = info?.kind === 'stream' && info.rateHz > MAX_UNLIMITED_RATE_HZ;
    return { unit: fillUnit(unit, operandUnits), maxLength: isFast ? AUDIO_BUFFER_LENGTH : 0 };
  });
}

/** Returns no unit if the template refers to an operand that has none. */
function fillUnit(template: string, operandUnits: readonly string[]): string {
  const indices = [...template.matchAll(UNIT_PLACEHOLDER_PATTERN)].map(([, i]) => Number(i));
  if (indices.some((index) => !operandUnits[index])) return '';
  return template.replace(UNIT_PLACEHOLDER_PATTERN, (_, index) => operandUnits[Number(index)]);
}
