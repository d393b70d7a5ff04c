import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useServices } from '@/services/ServicesContext';
import { HapticsContext } from '@/ui/haptics';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/ui/palette';
import { PaletteContext } from '@/ui/theme';
import { SettingsProvider, useSettings } from '../settings/SettingsProvider';

const FONT_SOURCES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SettingsProvider>
        <ThemedStack />
      </SettingsProvider>
    </GestureHandlerRootView>
  );
}

function ThemedStack(): ReactElement {
  const { system } = useServices();
  const { theme, haptics } = useSettings();
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  // The native stack paints this background behind its screens, where transitions reveal it.
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.isDark,
      colors: { ...DefaultTheme.colors, background: palette.background },
    }),
    [palette],
  );

  useEffect(() => SplashScreen.hide(), []);

  return (
    <PaletteContext value={palette}>
      <HapticsContext value={haptics ? system.playHaptic : null}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <ThemeProvider value={navigationTheme}>
          <Stack
            screenOptions={{
              headerShown: false,
              // A swipe from anywhere would take over the drags of sliders and graphs on iOS.
              fullScreenGestureEnabled: false,
            }}
          />
        </ThemeProvider>
      </HapticsContext>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
