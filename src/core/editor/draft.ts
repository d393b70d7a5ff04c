import { z } from 'zod';
import { truncateText } from '../common/text';
import { type Experiment, experimentSchema, MAX_TITLE_LENGTH } from '../experiment/schema';
import { listElements } from '../experiment/views';

/** An experiment that is being edited: well-formed, but possibly untitled and with errors. */
export type Draft = Experiment;

export const draftSchema = experimentSchema.extend({ title: z.string().max(MAX_TITLE_LENGTH) });

/** A part of a draft that has a form of its own. */
export type DraftPart =
  | { type: 'input' | 'step' | 'view' | 'element' | 'parameter'; id: string }
  | { type: 'audioOutput' | 'meta'; id?: undefined };

export function createDraft(id: string): Draft {
  return draftSchema.parse({
    id,
    title: '',
    buffers: [],
    views: [{ id: 'view1', elements: [] }],
  });
}

export function duplicateExperiment(experiment: Experiment, id: string): Draft {
  const suffix = ' (copy)';
  const title = truncateText(experiment.title, MAX_TITLE_LENGTH - suffix.length) + suffix;
  return { ...experiment, id, title, builtIn: false, createdAt: '', updatedAt: '' };
}

/** Gives a new id to each element that shares one. A file needs them unique only within a view. */
export function makeElementIdsUnique(draft: Draft): Draft {
  const seenItems: { id: string }[] = [];
  const allElements = listElements(draft);
  const views = draft.views.map((view) => ({
    ...view,
    elements: view.elements.map((element) => {
      const isTaken = seenItems.some(({ id }) => id === element.id);
      const id = isTaken ? createId('element', [...allElements, ...seenItems]) : element.id;
      seenItems.push({ id });
      return { ...element, id };
    }),
  }));
  return { ...draft, views };
}

/** Returns `prefix` followed by the first number that makes an unused id. */
export function createId(prefix: string, items: readonly { id: string }[]): string {
  let number = 1;
  while (items.some(({ id }) => id === `${prefix}${number}`)) number += 1;
  return `${prefix}${number}`;
}

export function updateItem<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
  changes: Partial<NoInfer<Item>>,
): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}

/** Swaps the item with its neighbour. An item at the end of the list stays. */
export function moveItem<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
  offset: -1 | 1,
): Item[] {
  const index = items.findIndex((item) => item.id === id);
  const moved = [...items];
  if (index >= 0 && items[index + offset]) {
    [moved[index], moved[index + offset]] = [items[index + offset], items[index]];
  }
  return moved;
}
