import { getOptionValues } from '../display/readouts';
import type { ViewElement } from '../experiment/elementSchema';
import type { ExperimentPlan, ValidationIssue } from '../experiment/plan';
import { checkExperiment } from '../experiment/validateExperiment';
import { listElements } from '../experiment/views';
import { listBufferIds } from './bufferChoices';
import { findBuffer, getVisibleNames } from './bufferEdits';
import type { Draft, DraftPart } from './draft';
import { findSimilarName } from './formulaText';
import { listUnknownVariables } from './stepEdits';

export interface DraftIssue {
  /** `null` if the issue concerns the experiment as a whole. */
  part: DraftPart | null;
  /** In the user's words, for display next to the part. */
  message: string;
}

export interface DraftCheck {
  plan: ExperimentPlan;
  issues: DraftIssue[];
}

/** Plans the draft and lists everything that keeps it from being saved, in the order of the tabs. */
export function checkDraft(draft: Draft): DraftCheck {
  const { plan, issues: validationIssues } = checkExperiment(draft);
  const issues = validationIssues.map((issue) => ({
    part: findPart(draft, issue.path),
    message: rewordIssue(draft, issue),
  }));
  for (const element of listElements(draft)) {
    const message = findElementError(draft, element);
    if (message) issues.push({ part: { type: 'element', id: element.id }, message });
  }
  if (listElements(draft).length === 0) {
    const message = 'Add something to show, such as a graph or a value.';
    issues.push({ part: { type: 'view', id: draft.views[0].id }, message });
  }
  if (draft.title.trim() === '') {
    issues.push({ part: { type: 'meta' }, message: 'Give the experiment a title.' });
  }
  return { plan, issues };
}

export function getPartMessages(issues: readonly DraftIssue[], { type, id }: DraftPart): string[] {
  const partIssues = issues.filter(({ part }) => part?.type === type && part.id === id);
  return [...new Set(partIssues.map(({ message }) => message))];
}

export function findPart(draft: Draft, path: ValidationIssue['path']): DraftPart | null {
  const [listName, index, , elementIndex] = path;
  if (listName === 'audioOutput') return { type: 'audioOutput' };
  if (typeof index !== 'number') return null;
  if (listName === 'inputs') return { type: 'input', id: draft.inputs[index].id };
  if (listName === 'steps') return { type: 'step', id: draft.steps[index].id };
  if (listName !== 'views' || typeof elementIndex !== 'number') return null;
  return { type: 'element', id: draft.views[index].elements[elementIndex].id };
}

/** Finds settings that are valid in a file, but are input errors in the editor. */
function findElementError(draft: Draft, element: ViewElement): string | null {
  const { type, label, options, min, max, bindings } = element;
  if (type === 'info' && label.trim() === '' && options.length === 0) {
    return 'Write the text to show.';
  }
  const startValue = findBuffer(draft, bindings[0])?.initialValue ?? null;
  if (startValue === null) return null;
  if (type === 'slider' && min < max && (startValue < min || startValue > max)) {
    return `"Starts at" must be from ${min} to ${max}.`;
  }
  if (type === 'dropdown' && !getOptionValues(element).includes(startValue)) {
    return '"Starts at" must be the number of one of the choices.';
  }
  return null;
}

/** The message is shown on the part itself, so it does not need the part's number. */
function rewordIssue(draft: Draft, { path: [listName, index], message }: ValidationIssue): string {
  const localMessage = message
    .replace(/^Step \d+: /, '')
    .replace(/^(Step|Input|Item) \d+( of view \d+| \(.*?\)+)?/, (_, noun: string) => {
      return `This ${noun.toLowerCase()}`;
    });
  if (listName !== 'steps' || typeof index !== 'number') return localMessage;

  const [unknownName] = listUnknownVariables(draft.steps[index]);
  if (!localMessage.includes(`"${unknownName}"`)) return localMessage;
  const names = getVisibleNames(draft);
  const candidates = listBufferIds(draft, index).map((id) => names.get(id) ?? id);
  const similarName = findSimilarName(unknownName, candidates);
  return similarName ? `${localMessage} Did you mean "${similarName}"?` : localMessage;
}
