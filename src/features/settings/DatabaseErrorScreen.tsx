import { SplashScreen } from 'expo-router';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { StorageFullError } from '@/services/storage';
import { NewerDatabaseError } from '@/storage/migrations';
import { MessageScreen } from '@/ui/MessageScreen';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/ui/palette';
import { TextButton } from '@/ui/TextButton';
import { PaletteContext } from '@/ui/theme';

interface DatabaseErrorScreenProps {
  error: unknown;
  onRetry(): void;
}

/** Shown before the settings have loaded, so it hides the splash screen and sets the palette. */
export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactElement {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  useEffect(() => SplashScreen.hide(), []);
  return (
    <PaletteContext value={palette}>
      {error instanceof NewerDatabaseError ? (
        <MessageScreen
          icon={CircleArrowUp}
          title="Update the app"
          message="Your runs and experiments were saved by a newer version of Physics Lab. They are untouched, and will open again after the update."
        />
      ) : (
        <MessageScreen
          icon={HardDrive}
          title={error instanceof StorageFullError ? 'Storage is full' : 'Can’t open your data'}
          message="Nothing has been deleted. Make sure your phone has some free space, then try again."
        >
          <TextButton label="Try again" onPress={onRetry} />
        </MessageScreen>
      )}
    </PaletteContext>
  );
}
