import Bookmark from 'lucide-react-native/icons/bookmark';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { TextButton } from '@/ui/TextButton';
import type { RunList } from './useRunStore';

/** Takes the place of the rows while `list` has no runs. */
export function EmptyRunList({ list }: { list: RunList }): ReactElement {
  if (list.status === 'loading') return <></>;
  return (
    <Card>
      {list.status === 'failed' ? (
        <EmptyState
          icon={HardDrive}
          title="Can’t read your saved runs"
          message="Nothing has been deleted."
        >
          <TextButton label="Try again" variant="secondary" onPress={list.reload} />
        </EmptyState>
      ) : (
        <EmptyState
          icon={Bookmark}
          title="No saved runs yet"
          message="Measure something, then press Save to keep it here."
        />
      )}
    </Card>
  );
}
