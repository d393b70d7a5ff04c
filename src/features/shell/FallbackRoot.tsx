import { SplashScreen } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/ui/palette';
import { PaletteContext } from '@/ui/theme';

/** Replaces the root layout when that cannot render: sets a palette and hides the splash screen. */
export function FallbackRoot({ children }: { children: ReactNode }): ReactElement {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  useEffect(() => SplashScreen.hide(), []);
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}
