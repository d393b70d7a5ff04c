import type { BufferKind } from '../buffers/DataBuffer';
import { elementSchema, type ElementType, isControlType } from '../experiment/elementSchema';
import { BINDING_RULES } from '../experiment/checkViews';
import { TIME_CHANNEL } from '../experiment/inputKinds';
import type { ExperimentPlan } from '../experiment/plan';
import { planExperiment } from '../experiment/planExperiment';
import { getParameterBuffers } from './bufferEdits';
import type { Draft } from './draft';

/**
 * Lists the buffers that a step at `stepIndex` can read, most likely choice first: the results of
 * the latest steps, then measurements, parameters and times. Without `stepIndex`, lists all.
 */
export function listBufferIds(draft: Draft, stepIndex = draft.steps.length): string[] {
  const resultIds = draft.steps
    .slice(0, stepIndex)
    .reverse()
    .flatMap((step) => step.outputs);
  const measuredIds = draft.inputs.flatMap(({ outputs }) =>
    Object.keys(outputs).map((key) => (key === TIME_CHANNEL ? null : outputs[key])),
  );
  return [
    ...resultIds,
    ...measuredIds,
    draft.audioOutput?.bufferId,
    ...getParameterBuffers(draft).map(({ id }) => id),
    ...getTimeBufferIds(draft),
  ].filter((id): id is string => Boolean(id));
}

export function getTimeBufferIds(draft: Draft): string[] {
  return draft.inputs.flatMap(({ outputs }) => outputs[TIME_CHANNEL] ?? []);
}

/** Keeps the buffers of one of `kinds`, and those whose kind is unknown because of an error. */
export function filterByKind(
  bufferIds: readonly string[],
  plan: ExperimentPlan,
  kinds: readonly BufferKind[],
): string[] {
  return bufferIds.filter((id) => {
    const kind = plan.buffers.get(id)?.kind;
    return kind === undefined || kinds.includes(kind);
  });
}

/** Lists the buffers that an element of `type` can bind, most likely choice first. */
export function listBindableIds(draft: Draft, plan: ExperimentPlan, type: ElementType): string[] {
  const parameterIds = getParameterBuffers(draft).map(({ id }) => id);
  if (type === 'button') return [...listTableColumnIds(draft), ...parameterIds];
  if (isControlType(type)) return parameterIds;
  return filterByKind(listBufferIds(draft), plan, BINDING_RULES[type].kinds);
}

/** Lists the outputs that are the columns of a table, or would be with a button bound to them. */
export function listTableColumnIds(draft: Draft): string[] {
  const button = {
    ...elementSchema.parse({ id: 'button', type: 'button' }),
    bindings: draft.steps.flatMap((step) => step.outputs),
  };
  const { plan } = planExperiment({
    ...draft,
    views: [{ id: 'view', title: '', elements: [button] }],
  });
  return plan.steps
    .filter((step) => step.plan.mode === 'table')
    .reverse()
    .flatMap((step) => step.definition.outputs.filter(Boolean));
}
