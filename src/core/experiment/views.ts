import type { ViewElement } from './elementSchema';
import type { Experiment, ViewDefinition } from './schema';

type Views = Pick<Experiment, 'views'>;

export function listElements({ views }: Views): ViewElement[] {
  return views.flatMap((view) => view.elements);
}

export function getViewName({ views }: Views, view: ViewDefinition): string {
  return view.title || `View ${views.indexOf(view) + 1}`;
}

/** Returns the binding that gives the element its default label and unit. */
export function getMainBinding({ type, bindings }: ViewElement): string | undefined {
  return bindings[type === 'graph' ? bindings.length - 1 : 0];
}
