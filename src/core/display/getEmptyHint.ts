/** What makes a figure's values appear. */
export type DataOrigin = 'sensor' | 'speaker' | 'keptPoints';

/** Returns the guidance for a figure without values, for a user who can control the run. */
export function getEmptyHint(origin: DataOrigin, hasStarted: boolean, startLabel = 'Play'): string {
  if (origin === 'keptPoints') return 'Keep a point to see it here';
  if (hasStarted) return 'No values yet';
  return `Press ${startLabel} to ${origin === 'speaker' ? 'hear it' : 'measure'}`;
}
