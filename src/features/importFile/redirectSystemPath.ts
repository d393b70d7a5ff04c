const FILE_URI_PATTERN = /^(file|content):/i;

export function getImportRoute(uri: string): string {
  return `/import?uri=${encodeURIComponent(uri)}`;
}

/**
 * Routes a file that another app hands over, at launch or later, to the import screen. That screen
 * opens on top of the current one, so a run in progress keeps its data.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  try {
    return FILE_URI_PATTERN.test(path) ? getImportRoute(path) : path;
  } catch {
    // encodeURIComponent throws for a lone surrogate, and an error here would end the app.
    return '/import';
  }
}
