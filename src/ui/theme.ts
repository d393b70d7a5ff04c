import { createContext, useContext } from 'react';
import { LIGHT_PALETTE, type Palette } from './palette';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 16, sheet: 24, full: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
/** From this window width on, screens use two columns. */
export const WIDE_LAYOUT_WIDTH = 700;
/** The style that centers a list or a form on a large screen. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;
/** From this system text size factor on, content that sits side by side is stacked. */
export const LARGE_FONT_SCALE = 1.4;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
