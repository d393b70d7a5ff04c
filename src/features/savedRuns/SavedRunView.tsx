import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '@/core/display/formatNumber';
import { createReadOnlySource } from '@/core/session/RunSource';
import type { StoredRun } from '@/storage/runs/readRun';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { Screen } from '@/ui/Screen';
import { goBack } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';
import { RADIUS, SPACING, usePalette } from '@/ui/theme';
import { ToolbarButton } from '@/ui/ToolbarButton';
import { ExportAction } from '../export/ExportAction';
import { InfoButton } from '../guide/InfoButton';
import { RangeAnalysisContext } from '../reanalysis/RangeAnalysisContext';
import { ReanalysisPanel } from '../reanalysis/ReanalysisPanel';
import { ReanalyzeAction } from '../reanalysis/ReanalyzeAction';
import { useReanalysis } from '../reanalysis/useReanalysis';
import { Toolbar } from '../run/Toolbar';
import { ViewTabs } from '../views/ViewTabs';
import { addTableView } from './addTableView';
import { formatRunDate } from './formatRunDate';
import { DeleteRunSheet, RenameRunSheet } from './runSheets';

/** The read-only counterpart of the experiment screen. */
export function SavedRunView({ storedRun }: { storedRun: StoredRun }): ReactElement {
  const { run, hasGaps } = storedRun;
  const [summary, setSummary] = useState(storedRun.summary);
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const savedSource = useMemo(() => createReadOnlySource(run), [run]);
  const sourceWithTables = useMemo(() => createReadOnlySource(addTableView(run)), [run]);
  const reanalysis = useReanalysis(savedSource);
  const { source, outcome } = reanalysis;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen>
      <Toolbar title={summary.name} trailing={<InfoButton source={source} />}>
        <DurationPill seconds={source.run.durationSeconds} />
        <ReanalyzeAction reanalysis={reanalysis} />
        <ToolbarButton label="Rename" icon={Pencil} onPress={() => setOpenSheet('rename')} />
        <ToolbarButton label="Delete" icon={Trash} onPress={() => setOpenSheet('delete')} />
        <ExportAction source={source} runName={summary.name} />
      </Toolbar>
      <RangeAnalysisContext value={reanalysis.analyzeRange}>
        <ViewTabs key={outcome?.range.join()} source={outcome ? source : sourceWithTables}>
          <ReanalysisPanel reanalysis={reanalysis} summary={summary} />
          {hasGaps && (
            <Banner
              icon={TriangleAlert}
              title="Some values are damaged"
              message="They could not be read and are left empty. All the others are as you saved them."
            />
          )}
          <Card style={styles.details}>
            <Text variant="caption" tone="secondaryText">
              {run.experiment.title} · {formatRunDate(summary.startedAt)}
            </Text>
            {summary.note !== '' && <Text selectable>{summary.note}</Text>}
          </Card>
        </ViewTabs>
      </RangeAnalysisContext>
      {openSheet === 'rename' && (
        <RenameRunSheet summary={summary} onRenamed={setSummary} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <DeleteRunSheet summary={summary} onDeleted={goBack} onClose={closeSheet} />
      )}
    </Screen>
  );
}

/** Takes the place of the Play button. */
function DurationPill({ seconds }: { seconds: number }): ReactElement {
  const palette = usePalette();
  const text = formatDuration(seconds);
  return (
    <View
      accessible
      role="img"
      aria-label={`Duration ${text}`}
      style={[styles.pill, { backgroundColor: palette.fill }]}
    >
      <BookmarkCheck size={18} color={palette.text} />
      <Text variant="row" isNumeric numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.xs, paddingVertical: SPACING.md },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    width: 112,
    minHeight: 46,
    marginRight: 'auto',
    borderRadius: RADIUS.full,
  },
});
