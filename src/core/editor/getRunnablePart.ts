import type { Experiment } from '../experiment/schema';
import { checkExperiment } from '../experiment/validateExperiment';
import { findPart } from './checkDraft';
import type { Draft } from './draft';
import { mapElements } from './viewEdits';

/**
 * Returns the draft without the steps and elements that have an error or depend on one, or `null`
 * if an error remains that no such removal fixes.
 */
export function getRunnablePart(draft: Draft): Experiment | null {
  const { issues } = checkExperiment(draft);
  if (issues.length === 0) return draft;
  const faultyParts = issues.map(({ path }) => findPart(draft, path));
  const isFaulty = (type: string, id: string): boolean =>
    faultyParts.some((part) => part?.type === type && part.id === id);
  if (!faultyParts.some((part) => part?.type === 'step' || part?.type === 'element')) return null;

  // The readers of a removed buffer get a dangling reference, so the next pass removes them.
  const faultySteps = draft.steps.filter(({ id }) => isFaulty('step', id));
  const lostBufferIds = faultySteps.flatMap((step) => step.outputs);
  return getRunnablePart({
    ...mapElements(draft, (elements) => elements.filter(({ id }) => !isFaulty('element', id))),
    steps: draft.steps.filter((step) => !faultySteps.includes(step)),
    buffers: draft.buffers.filter(({ id }) => !lostBufferIds.includes(id)),
  });
}
