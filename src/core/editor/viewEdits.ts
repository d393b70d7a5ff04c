import {
  elementSchema,
  type ElementType,
  isControlType,
  type ViewElement,
} from '../experiment/elementSchema';
import type { ExperimentPlan } from '../experiment/plan';
import { planExperiment } from '../experiment/planExperiment';
import type { ViewDefinition } from '../experiment/schema';
import { listElements } from '../experiment/views';
import {
  filterByKind,
  getTimeBufferIds,
  listBindableIds,
  listBufferIds,
  listTableColumnIds,
} from './bufferChoices';
import { addBuffer } from './bufferEdits';
import { createId, type Draft, moveItem, updateItem } from './draft';

export const ELEMENT_TYPE_NAMES: Record<ElementType, string> = {
  graph: 'Graph',
  value: 'Value',
  slider: 'Slider',
  dropdown: 'Dropdown',
  toggle: 'Switch',
  button: 'Button',
  info: 'Text',
  spectrogram: 'Spectrogram',
  vector: '3D arrow',
  dial: 'Dial',
  table: 'Table',
  camera: 'Camera picture',
};

const ELEMENT_DEFAULTS: Partial<Record<ElementType, Partial<ViewElement>>> = {
  slider: { min: 0, max: 10, step: 0.1 },
  dropdown: { options: ['First choice', 'Second choice'] },
  dial: { min: 0, max: 100 },
};

export function addView(draft: Draft): Draft {
  const view = { id: createId('view', draft.views), title: '', elements: [] };
  return { ...draft, views: [...draft.views, view] };
}

export function updateView(draft: Draft, id: string, changes: Partial<ViewDefinition>): Draft {
  return { ...draft, views: updateItem(draft.views, id, changes) };
}

/** Appends an element that is bound to the most likely buffers. A control gets a new parameter. */
export function addElement(
  draft: Draft,
  viewId: string,
  type: ElementType,
): [Draft, elementId: string] {
  const [bound, binding] = bindNewElement(draft, type);
  return appendElement(bound, viewId, { type, ...ELEMENT_DEFAULTS[type], ...binding });
}

/** Appends a slider for a new parameter to the first view. Without limits, it spans twice the value. */
export function addSlider(
  draft: Draft,
  slider: { name: string; initialValue: number; unit?: string; min?: number; max?: number },
): [Draft, bufferId: string] {
  const { name, initialValue, unit = '' } = slider;
  const extent = 2 * Math.abs(initialValue) || 1;
  const { min = initialValue < 0 ? -extent : 0, max = extent } = slider;
  const [withBuffer, bufferId] = addBuffer(draft, { name, unit, initialValue });
  const element: Partial<ViewElement> = {
    type: 'slider',
    bindings: [bufferId],
    min,
    max,
    decimals: max - min >= 50 ? 0 : 2,
    logScale: min > 0 && max / min >= 100,
  };
  return [appendElement(withBuffer, draft.views[0].id, element)[0], bufferId];
}

function appendElement(
  draft: Draft,
  viewId: string,
  fields: Partial<ViewElement>,
): [Draft, elementId: string] {
  const id = createId('element', listElements(draft));
  const element = elementSchema.parse({ ...fields, id });
  const appendTo = (elements: ViewElement[], view: ViewDefinition): ViewElement[] =>
    view.id === viewId ? [...elements, element] : elements;
  return [mapElements(draft, appendTo), id];
}

export function updateElement(draft: Draft, id: string, changes: Partial<ViewElement>): Draft {
  return mapElements(draft, (elements) => updateItem(elements, id, changes));
}

export function moveElement(draft: Draft, id: string, offset: -1 | 1): Draft {
  return mapElements(draft, (elements) => moveItem(elements, id, offset));
}

export function mapElements(
  draft: Draft,
  changeElements: (elements: ViewElement[], view: ViewDefinition) => ViewElement[],
): Draft {
  const views = draft.views.map((view) => ({
    ...view,
    elements: changeElements(view.elements, view),
  }));
  return { ...draft, views };
}

/** A graph's bindings are `[x, y1, y2, …]`, or one buffer against its own time or axis. */
export function getGraphAxes(bindings: string[]): { xId: string | null; yIds: string[] } {
  return bindings.length > 1
    ? { xId: bindings[0], yIds: bindings.slice(1) }
    : { xId: null, yIds: bindings };
}

/** The x axis follows the series, unless the user has chosen another one. */
export function setGraphSeries(draft: Draft, element: ViewElement, yIds: string[]): Draft {
  const { plan } = planExperiment(draft);
  const { xId, yIds: oldYIds } = getGraphAxes(element.bindings);
  const hasOwnAxis = xId !== null && xId !== getDefaultGraphBindings(draft, plan, oldYIds)[0];
  const bindings =
    hasOwnAxis && yIds.length > 0 ? [xId, ...yIds] : getDefaultGraphBindings(draft, plan, yIds);
  return updateElement(draft, element.id, { bindings });
}

function getDefaultGraphBindings(draft: Draft, plan: ExperimentPlan, yIds: string[]): string[] {
  const axisId = findAxisId(draft, plan, yIds[0]);
  if (axisId) return [axisId, ...yIds];
  return yIds.length > 1 ? [getTimeBufferIds(draft)[0] ?? yIds[0], ...yIds] : yIds;
}

function bindNewElement(draft: Draft, type: ElementType): [Draft, Partial<ViewElement>] {
  if (type === 'button') {
    const [columnId] = listTableColumnIds(draft);
    if (columnId) return [draft, { label: 'Keep this point', bindings: [columnId] }];
  }
  if (isControlType(type) || type === 'button') {
    // Without an initial value, a dropdown starts at its first choice and the others at 0.
    const initialValue = type === 'slider' ? 1 : null;
    const [withBuffer, id] = addBuffer(draft, { name: ELEMENT_TYPE_NAMES[type], initialValue });
    return [withBuffer, { bindings: [id] }];
  }
  const { plan } = planExperiment(draft);
  const bindings = suggestBindings(draft, plan, type);
  const isTable = plan.buffers.get(bindings[0])?.kind === 'table';
  return [draft, { bindings, ...(type === 'graph' && isTable && { graphStyle: 'points' }) }];
}

function suggestBindings(draft: Draft, plan: ExperimentPlan, type: ElementType): string[] {
  const bindableIds = listBindableIds(draft, plan, type);
  const axisIds = draft.inputs
    .map(({ outputs }) => [outputs.x, outputs.y, outputs.z].filter((id) => typeof id === 'string'))
    .find((ids) => ids.length === 3);
  const getSiblingIds = (bufferId: string): string[] =>
    bindableIds.filter(
      (id) => plan.buffers.get(id)?.clockId === plan.buffers.get(bufferId)?.clockId,
    );

  switch (type) {
    case 'graph': {
      const [yId] = filterByKind(bindableIds, plan, ['stream', 'array', 'table']);
      if (!yId) return [];
      if (axisIds?.includes(yId)) return getDefaultGraphBindings(draft, plan, axisIds);
      if (plan.buffers.get(yId)?.kind === 'table') return getSiblingIds(yId).slice(0, 2);
      return getDefaultGraphBindings(draft, plan, [yId]);
    }
    case 'value':
      return filterByKind(listBufferIds(draft), plan, ['stream', 'parameter']).slice(0, 1);
    case 'vector':
      return axisIds ?? [];
    case 'table':
      return bindableIds.length > 0 ? getSiblingIds(bindableIds[0]).slice(0, 4) : [];
    case 'spectrogram':
    case 'dial':
      return bindableIds.slice(0, 1);
    default:
      return [];
  }
}

/** An operation that yields an array yields its axis, such as the frequencies, as the next output. */
function findAxisId(draft: Draft, plan: ExperimentPlan, bufferId: string): string | null {
  const outputs = draft.steps.find((step) => step.outputs.includes(bufferId))?.outputs ?? [];
  const axisId = outputs[outputs.indexOf(bufferId) + 1];
  return [bufferId, axisId].every((id) => plan.buffers.get(id)?.kind === 'array') ? axisId : null;
}
