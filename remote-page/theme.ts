import { Emitter } from '@/core/common/Emitter';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@/ui/palette';

const STORAGE_KEY = 'theme';
const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');
const changes = new Emitter();

/** Canvases redraw on a change; everything else follows the CSS variables. */
export const subscribeToTheme = changes.subscribe;

export function getPalette(): Palette {
  return document.documentElement.dataset.theme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
}

/** Follows the system until the user chooses. */
export function initializeTheme(): void {
  darkSchemeQuery.addEventListener('change', applyTheme);
  applyTheme();
}

export function toggleTheme(): void {
  sessionStorage.setItem(STORAGE_KEY, getPalette().isDark ? 'light' : 'dark');
  applyTheme();
}

function applyTheme(): void {
  const systemTheme = darkSchemeQuery.matches ? 'dark' : 'light';
  document.documentElement.dataset.theme = sessionStorage.getItem(STORAGE_KEY) ?? systemTheme;
  changes.emit();
}
