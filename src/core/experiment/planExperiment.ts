import { checkViews } from './checkViews';
import type { ExperimentPlan, ValidationIssue } from './plan';
import { PARAMETER_INFO, PlanBuilder } from './PlanBuilder';
import { checkDeviceSettings, planInputs } from './planInputs';
import { planSteps } from './planSteps';
import type { UncheckedExperiment } from './schema';

export interface PlanResult {
  /** Holds only the error-free buffers and steps if there are issues. */
  plan: ExperimentPlan;
  issues: ValidationIssue[];
}

/** Infers each buffer's kind from its writer, plans the steps and lists every semantic error. */
export function planExperiment(experiment: UncheckedExperiment): PlanResult {
  const builder = new PlanBuilder(experiment);
  checkUniqueIds(builder);

  const writtenBufferIds = getWrittenBufferIds(experiment);
  experiment.buffers.forEach(({ id }, index) => {
    if (writtenBufferIds.has(id) || builder.buffers.has(id)) return;
    builder.addWriter(id, PARAMETER_INFO, ['buffers', index], 'A control');
  });
  planInputs(builder);
  const steps = planSteps(builder);
  checkDeviceSettings(builder);
  checkViews(builder, writtenBufferIds);
  return { plan: { buffers: builder.buffers, steps }, issues: builder.issues };
}

/** Returns the ids of the buffers that an input, a step or the audio output writes. */
export function getWrittenBufferIds(experiment: UncheckedExperiment): Set<string> {
  const bufferIds = [
    ...experiment.inputs.flatMap((input) => Object.values(input.outputs)),
    ...experiment.steps.flatMap((step) => step.outputs),
    experiment.audioOutput?.bufferId,
  ];
  return new Set(bufferIds.filter((id): id is string => Boolean(id)));
}

function checkUniqueIds(builder: PlanBuilder): void {
  const { inputs, buffers, steps, views } = builder.experiment;
  for (const [listName, items] of Object.entries({ inputs, buffers, steps, views })) {
    const ids = items.map((item) => item.id);
    ids.forEach((id, index) => {
      if (ids.indexOf(id) === index) return;
      builder.addIssue([listName, index, 'id'], `Two ${listName} have the same id: "${id}".`);
    });
  }
}
