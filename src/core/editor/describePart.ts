import { truncateText } from '../common/text';
import type { ViewElement } from '../experiment/elementSchema';
import { INPUT_KIND_DESCRIPTORS } from '../experiment/inputKinds';
import { getMainBinding, getViewName, listElements } from '../experiment/views';
import { findOperation } from '../operations/registry';
import { getVisibleNames } from './bufferEdits';
import type { Draft, DraftPart } from './draft';
import { ELEMENT_TYPE_NAMES } from './viewEdits';

const MAX_LABEL_LENGTH = 40;

/** Names a part of the draft in the user's words, such as "Step 2: Maximum". */
export function describePart(draft: Draft, { type, id }: DraftPart): string {
  switch (type) {
    case 'input': {
      const input = draft.inputs.find((candidate) => candidate.id === id);
      return input ? INPUT_KIND_DESCRIPTORS[input.kind].sensorName : 'Input';
    }
    case 'step': {
      const index = draft.steps.findIndex((step) => step.id === id);
      return `Step ${index + 1}: ${findOperation(draft.steps[index]?.op)?.name ?? 'unknown'}`;
    }
    case 'view': {
      const view = draft.views.find((candidate) => candidate.id === id);
      return view ? getViewName(draft, view) : 'View';
    }
    case 'element': {
      const element = listElements(draft).find((candidate) => candidate.id === id);
      return element ? describeElement(draft, element) : 'Item';
    }
    case 'parameter':
      return getVisibleNames(draft).get(id) ?? id;
    case 'audioOutput':
      return 'Sound output';
    case 'meta':
      return 'Title';
  }
}

function describeElement(draft: Draft, element: ViewElement): string {
  const name = element.label || getVisibleNames(draft).get(getMainBinding(element) ?? '');
  const typeName = ELEMENT_TYPE_NAMES[element.type];
  if (!name || name === typeName) return typeName;
  const shortName =
    name.length > MAX_LABEL_LENGTH ? `${truncateText(name, MAX_LABEL_LENGTH)}…` : name;
  return `${typeName} “${shortName}”`;
}
