export const NEW_EXPERIMENT_ROUTE = '/editor';

/** `id` names one of the user's experiments, or a draft. */
export function getEditRoute(id: string): string {
  return `/editor?edit=${encodeURIComponent(id)}`;
}

export function getDuplicateRoute(id: string): string {
  return `/editor?duplicate=${encodeURIComponent(id)}`;
}
