import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { formatDuration } from '@/core/display/formatNumber';
import type { RunSummary } from '@/storage/runs/runSummary';
import { getExperimentIcon } from '@/ui/experimentIcons';
import { IconButton } from '@/ui/IconButton';
import { ListRow, type RowPosition } from '@/ui/ListRow';
import { MenuSheet } from '@/ui/MenuSheet';
import { usePalette } from '@/ui/theme';
import { getCategoryColor } from '../home/ExperimentRow';
import { formatRunDate } from './formatRunDate';
import { DeleteRunSheet, RenameRunSheet } from './runSheets';

export function SavedRunRow({
  summary,
  ...position
}: RowPosition & { summary: RunSummary }): ReactElement {
  const palette = usePalette();
  // A sheet keeps its own summary, because the list may recycle this row for another run.
  const [sheet, setSheet] = useState<{
    type: 'menu' | 'rename' | 'delete';
    summary: RunSummary;
  } | null>(null);
  const closeSheet = (): void => setSheet(null);
  return (
    <>
      <ListRow
        icon={getExperimentIcon(summary.icon)}
        color={getCategoryColor(palette, summary.category)}
        title={summary.name}
        subtitle={`${formatRunDate(summary.startedAt)} · ${formatDuration(summary.durationSeconds)}`}
        badge={summary.headline}
        onPress={() => router.navigate(`/run/${summary.id}`)}
        accessory={
          <IconButton
            label={`Options for ${summary.name}`}
            icon={Ellipsis}
            variant="quiet"
            onPress={() => setSheet({ type: 'menu', summary })}
          />
        }
        {...position}
      />
      {sheet?.type === 'menu' && (
        <MenuSheet
          title={sheet.summary.name}
          items={[
            {
              label: 'Rename',
              icon: Pencil,
              onPress: () => setSheet({ ...sheet, type: 'rename' }),
            },
            {
              label: 'Delete',
              icon: Trash,
              isDestructive: true,
              onPress: () => setSheet({ ...sheet, type: 'delete' }),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'rename' && <RenameRunSheet summary={sheet.summary} onClose={closeSheet} />}
      {sheet?.type === 'delete' && <DeleteRunSheet summary={sheet.summary} onClose={closeSheet} />}
    </>
  );
}
