import { INPUT_KIND_DESCRIPTORS, type InputKind } from '../experiment/inputKinds';
import type { Experiment } from '../experiment/schema';
import type { InputSources, SessionServices } from './ports';
import type { RunProblem } from './runState';

export function getInputKinds(experiment: Pick<Experiment, 'inputs'>): InputKind[] {
  return [...new Set(experiment.inputs.map((input) => input.kind))];
}

/** A check that throws counts as missing hardware. */
export async function isInputAvailable(inputs: InputSources, kind: InputKind): Promise<boolean> {
  return (await inputs[kind]?.isAvailable().catch(() => false)) ?? false;
}

/** Checks the hardware, then asks for the permissions. Resolves to the first problem, if any. */
export async function checkRequirements(
  experiment: Experiment,
  { inputs, permissions }: SessionServices,
): Promise<RunProblem | null> {
  const kinds = getInputKinds(experiment);
  for (const kind of kinds) {
    if (!(await isInputAvailable(inputs, kind))) return { type: 'unavailable', source: kind };
  }
  for (const kind of kinds) {
    const { permission } = INPUT_KIND_DESCRIPTORS[kind];
    const service = permission && permissions[permission];
    if (service && !(await service.request().catch(() => false))) {
      return { type: 'permissionDenied', permission };
    }
  }
  return null;
}
