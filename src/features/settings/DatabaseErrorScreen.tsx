import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { FallbackRoot } from '@/features/shell/FallbackRoot';
import { StorageFullError } from '@/services/storage';
import { NewerDatabaseError } from '@/storage/migrations';
import { MessageScreen } from '@/ui/MessageScreen';
import { TextButton } from '@/ui/TextButton';

interface DatabaseErrorScreenProps {
  error: unknown;
  onRetry(): void;
}

/** Shown instead of the app when the database cannot be opened or migrated. */
export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactElement {
  return (
    <FallbackRoot>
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
    </FallbackRoot>
  );
}
