import type { BufferKind } from '../buffers/DataBuffer';
import { ANY_KIND } from '../operations/types';
import { type ElementType, getBoundBufferIds, isControlType, isElementType } from './elementSchema';
import type { PlanBuilder } from './PlanBuilder';

export interface BindingRule {
  minCount: number;
  maxCount: number;
  kinds: readonly BufferKind[];
}

const CONTROL_RULE: BindingRule = { minCount: 1, maxCount: 1, kinds: ['parameter'] };

export const BINDING_RULES: Record<ElementType, BindingRule> = {
  graph: { minCount: 1, maxCount: 9, kinds: ANY_KIND },
  value: { minCount: 1, maxCount: 2, kinds: ANY_KIND },
  slider: CONTROL_RULE,
  dropdown: CONTROL_RULE,
  toggle: CONTROL_RULE,
  button: { minCount: 0, maxCount: 12, kinds: ['parameter', 'table'] },
  info: { minCount: 0, maxCount: 4, kinds: ANY_KIND },
  spectrogram: { minCount: 1, maxCount: 1, kinds: ['array'] },
  vector: { minCount: 3, maxCount: 3, kinds: ['stream', 'parameter'] },
  dial: { minCount: 1, maxCount: 2, kinds: ['stream', 'parameter'] },
  table: { minCount: 1, maxCount: 12, kinds: ['stream', 'array', 'table'] },
  camera: { minCount: 0, maxCount: 0, kinds: [] },
};

export function checkViews(builder: PlanBuilder, writtenBufferIds: Set<string>): void {
  const { views } = builder.experiment;
  if (views.length === 0) builder.addIssue(['views'], 'The experiment needs at least one view.');
  views.forEach((view, viewIndex) => {
    view.elements.forEach((_, index) => checkElement(builder, viewIndex, index, writtenBufferIds));
  });
}

function checkElement(
  builder: PlanBuilder,
  viewIndex: number,
  index: number,
  writtenBufferIds: Set<string>,
): void {
  const element = builder.experiment.views[viewIndex].elements[index];
  const path = ['views', viewIndex, 'elements', index];
  const bindingsPath = [...path, 'bindings'];
  const subject = `Item ${index + 1} of view ${viewIndex + 1}`;
  for (const bufferId of getBoundBufferIds(element)) {
    builder.checkReference(bufferId, bindingsPath, subject);
  }
  if (!isElementType(element.type)) {
    const message = `${subject} has a type this app doesn't know: "${element.type}".`;
    builder.addIssue([...path, 'type'], message);
    return;
  }

  const { minCount, maxCount, kinds } = BINDING_RULES[element.type];
  if (element.bindings.length < minCount) {
    builder.addIssue(bindingsPath, `${subject} needs ${minCount > 1 ? 'more ' : ''}data to show.`);
  } else if (element.bindings.length > maxCount) {
    const message = `${subject} is linked to ${element.bindings.length} sets of data, but takes at most ${maxCount}.`;
    builder.addIssue(bindingsPath, message);
  }
  for (const bufferId of element.bindings) {
    const kind = builder.buffers.get(bufferId)?.kind;
    const name = builder.getName(bufferId);
    if (isControlType(element.type) && writtenBufferIds.has(bufferId)) {
      const message = `${subject} can't set "${name}", because it is measured or calculated.`;
      builder.addIssue(bindingsPath, message);
    } else if (kind && !kinds.includes(kind)) {
      builder.addIssue(bindingsPath, `${subject} is a ${element.type} and can't use "${name}".`);
    }
  }
  if (element.type === 'slider' && element.min >= element.max) {
    builder.addIssue([...path, 'max'], `${subject} needs a maximum above its minimum.`);
  }
  if (element.type === 'slider' && element.logScale && element.min <= 0) {
    builder.addIssue([...path, 'min'], `${subject} is logarithmic and needs a minimum above 0.`);
  }
  if (element.type === 'dropdown' && element.options.length === 0) {
    builder.addIssue([...path, 'options'], `${subject} needs at least one choice.`);
  }
}
