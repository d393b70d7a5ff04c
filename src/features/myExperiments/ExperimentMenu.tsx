import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import type { Experiment } from '@/core/experiment/schema';
import { IconButton } from '@/ui/IconButton';
import { type MenuItem, MenuSheet } from '@/ui/MenuSheet';
import { DeleteExperimentSheet } from './DeleteExperimentSheet';
import { getDuplicateRoute, getEditRoute } from './editorRoutes';
import { useShareExperiment } from './useFileTask';

interface ExperimentMenuProps {
  experiment: Experiment;
  onDeleted(): void;
}

/** The actions at the end of the row of one of the user's experiments. */
export function ExperimentMenu({ experiment, onDeleted }: ExperimentMenuProps): ReactElement {
  const { id, title } = experiment;
  const [sheet, setSheet] = useState<'menu' | 'delete' | null>(null);
  const sharing = useShareExperiment(experiment);

  function shareExperiment(): void {
    // The menu stays open: iOS presents the share sheet from it, and can still be showing the share
    // sheet when the task resolves.
    setSheet('menu');
    void sharing.start();
  }

  const items: MenuItem[] = [
    { label: 'Edit', icon: Pencil, onPress: () => router.navigate(getEditRoute(id)) },
    { label: 'Duplicate', icon: Copy, onPress: () => router.navigate(getDuplicateRoute(id)) },
    {
      label: 'Share',
      caption: sharing.error ?? undefined,
      icon: Share,
      onPress: shareExperiment,
    },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setSheet('delete') },
  ];
  return (
    <>
      <IconButton
        label={`Options for ${title}`}
        icon={Ellipsis}
        variant="quiet"
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && <MenuSheet title={title} items={items} onClose={() => setSheet(null)} />}
      {sheet === 'delete' && (
        <DeleteExperimentSheet
          experiment={experiment}
          onDeleted={onDeleted}
          onCancel={() => setSheet(null)}
        />
      )}
    </>
  );
}
