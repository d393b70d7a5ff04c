import { type ErrorBoundaryProps, SplashScreen } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { MessageScreen } from '@/ui/MessageScreen';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/ui/palette';
import { TextButton } from '@/ui/TextButton';
import { PaletteContext } from '@/ui/theme';

/** Replaces the root layout after an unexpected error, so it cannot use the layout's providers. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  useEffect(() => SplashScreen.hide(), []);
  return (
    <PaletteContext value={palette}>
      <MessageScreen
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your saved runs are safe. If you were recording, you will find that run at the top of the experiment list."
      >
        <TextButton label="Restart" onPress={() => void retry()} />
      </MessageScreen>
    </PaletteContext>
  );
}
