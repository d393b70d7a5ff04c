import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { MessageScreen } from '@/ui/MessageScreen';
import { TextButton } from '@/ui/TextButton';
import { FallbackRoot } from './FallbackRoot';

/** Replaces the root layout after an unexpected error, so it cannot use the layout's providers. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <FallbackRoot>
      <MessageScreen
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your saved runs are safe. If you were recording, you will find that run at the top of the experiment list."
      >
        <TextButton label="Restart" onPress={() => void retry()} />
      </MessageScreen>
    </FallbackRoot>
  );
}
