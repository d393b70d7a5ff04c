import { audioOutputSchema, getAudioOutputOperands } from '../experiment/audioOutputSchema';
import { getBoundBufferIds, isControlType, type ViewElement } from '../experiment/elementSchema';
import type { StepDefinition } from '../experiment/schema';
import { listElements } from '../experiment/views';
import { getParameterBuffers, getVisibleNames } from './bufferEdits';
import { describePart } from './describePart';
import type { Draft, DraftPart } from './draft';
import { renameVariables } from './formulaText';
import { mapElements } from './viewEdits';

export interface Removal {
  /** The draft without the removed parts, and without any reference to their buffers. */
  draft: Draft;
  /** Names of the remaining parts that used one of the removed buffers. */
  dependentNames: string[];
}

/** Removes a part together with the buffers that only it writes or controls. */
export function removePart(draft: Draft, { type, id }: DraftPart): Removal {
  const omitPart = <Item extends { id: string }>(items: Item[], itemType: string): Item[] =>
    items.filter((item) => itemType !== type || item.id !== id);
  const remaining = {
    ...draft,
    inputs: omitPart(draft.inputs, 'input'),
    audioOutput: type === 'audioOutput' ? null : draft.audioOutput,
    steps: omitPart(draft.steps, 'step'),
    views: omitPart(draft.views, 'view').map((view) => ({
      ...view,
      elements: omitPart(view.elements, 'element'),
    })),
  };
  const constantIds = getConstantIds(draft);
  const orphanIds = getConstantIds(remaining).filter((orphanId) => !constantIds.includes(orphanId));
  const bufferIds = type === 'parameter' ? [id] : orphanIds;
  return {
    draft: removeBuffers(remaining, bufferIds).draft,
    // The names use the numbers that the steps have before the removal.
    dependentNames: findDependents(remaining, bufferIds).map((part) => describePart(draft, part)),
  };
}

export function removeBuffers(draft: Draft, bufferIds: readonly string[]): Removal {
  const isRemoved = (id: string | null): boolean => id !== null && bufferIds.includes(id);
  const omitRemoved = <Value>(fields: Record<string, Value>): Record<string, Value> =>
    Object.fromEntries(Object.entries(fields).filter(([, value]) => !isRemoved(String(value))));
  const removedNames = new Map([...getVisibleNames(draft)].filter(([id]) => isRemoved(id)));
  const { audioOutput } = draft;

  const unlinked: Draft = {
    ...draft,
    buffers: draft.buffers.filter(({ id }) => !isRemoved(id)),
    inputs: draft.inputs.map((input) => ({
      ...input,
      outputs: omitRemoved(input.outputs),
      cameraRegion: isRemoved(input.cameraRegion) ? null : input.cameraRegion,
    })),
    audioOutput:
      audioOutput &&
      audioOutputSchema.parse({ ...omitRemoved(audioOutput), kind: audioOutput.kind }),
    steps: draft.steps.map((step) => unlinkStep(step, removedNames)),
  };
  return {
    draft: mapElements(unlinked, (elements) =>
      elements.map((element) => unlinkElement(element, isRemoved)),
    ),
    dependentNames: findDependents(draft, bufferIds).map((part) => describePart(draft, part)),
  };
}

/** Returns the buffers that nothing writes and no control sets. */
export function getConstantIds(draft: Draft): string[] {
  const controlledIds = listElements(draft)
    .filter(({ type }) => isControlType(type) || type === 'button')
    .flatMap(({ bindings }) => bindings);
  return getParameterBuffers(draft)
    .map(({ id }) => id)
    .filter((id) => !controlledIds.includes(id));
}

function findDependents(draft: Draft, bufferIds: readonly string[]): DraftPart[] {
  const audioOperands = draft.audioOutput ? getAudioOutputOperands(draft.audioOutput) : [];
  const references: [DraftPart, (string | null)[]][] = [[{ type: 'audioOutput' }, audioOperands]];
  for (const { id, cameraRegion } of draft.inputs) {
    references.push([{ type: 'input', id }, [cameraRegion]]);
  }
  for (const { id, inputs } of draft.steps) references.push([{ type: 'step', id }, inputs]);
  for (const element of listElements(draft)) {
    references.push([{ type: 'element', id: element.id }, getBoundBufferIds(element)]);
  }
  return references
    .filter(([, usedIds]) => bufferIds.some((id) => usedIds.includes(id)))
    .map(([part]) => part);
}

/** A formula keeps the visible name of a removed buffer, which then shows as unknown. */
function unlinkStep(step: StepDefinition, removedNames: Map<string, string>): StepDefinition {
  const clearRemoved = (ids: string[]): string[] =>
    ids.map((id) => (removedNames.has(id) ? '' : id));
  const outputs = clearRemoved(step.outputs);
  if (step.op !== 'formula') return { ...step, outputs, inputs: clearRemoved(step.inputs) };
  if (!step.inputs.some((id) => removedNames.has(id))) return { ...step, outputs };
  const expression = renameVariables(String(step.params.expression), removedNames);
  const inputs = step.inputs.filter((id) => !removedNames.has(id));
  return { ...step, outputs, inputs, params: { expression } };
}

function unlinkElement(
  element: ViewElement,
  isRemoved: (id: string | null) => boolean,
): ViewElement {
  // A position has a meaning, such as x or the uncertainty, so later ids must not move up into it.
  const truncateAtRemoved = (ids: string[]): string[] =>
    ids.some(isRemoved) ? ids.slice(0, ids.findIndex(isRemoved)) : ids;
  const { type, bindings } = element;
  const keptIds = bindings.filter((id) => !isRemoved(id));
  let newBindings = type === 'table' || type === 'button' ? keptIds : truncateAtRemoved(bindings);
  if (type === 'graph' && bindings.length > 1) {
    newBindings = isRemoved(bindings[0]) || keptIds.length === 1 ? [] : keptIds;
  }
  return {
    ...element,
    bindings: newBindings,
    levelBindings: truncateAtRemoved(element.levelBindings),
    lineBindings: truncateAtRemoved(element.lineBindings),
    xMaxBinding: isRemoved(element.xMaxBinding) ? null : element.xMaxBinding,
    logXBinding: isRemoved(element.logXBinding) ? null : element.logXBinding,
  };
}
