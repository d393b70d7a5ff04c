import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { runInSlices } from '@/core/common/slices';
import { summarizeRun } from '@/core/display/graph/plottedSeries';
import { useServices } from '@/services/ServicesContext';
import type { StoredRun } from '@/storage/runs/readRun';
import { EmptyState } from '@/ui/EmptyState';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { SPACING } from '@/ui/theme';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { SavedRunView } from './SavedRunView';
import { useRunStore } from './useRunStore';

type LoadState =
  | { status: 'loading'; fraction: number }
  | { status: 'loaded'; storedRun: StoredRun }
  | { status: 'missing' | 'failed' };

export function SavedRunScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SavedRunLoader key={id} runId={Number(id)} />;
}

function SavedRunLoader({ runId }: { runId: number }): ReactElement {
  const store = useRunStore();
  const { clock } = useServices();
  const [state, setState] = useState<LoadState>({ status: 'loading', fraction: 0 });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number): void => setState({ status: 'loading', fraction });
    async function loadRun(): Promise<void> {
      const storedRun = await store.openRun(runId, { signal, onProgress });
      if (storedRun) await runInSlices(summarizeRun(storedRun.run), clock, signal);
      setState(storedRun ? { status: 'loaded', storedRun } : { status: 'missing' });
    }
    loadRun().catch(() => signal.aborted || setState({ status: 'failed' }));
    return () => controller.abort();
  }, [store, clock, runId]);

  if (state.status === 'loaded') return <SavedRunView storedRun={state.storedRun} />;
  if (state.status === 'missing') return <NotFoundScreen />;
  return (
    <Screen>
      <ScreenHeader title="Saved run" />
      <View style={styles.body}>
        {state.status === 'loading' ? (
          // A short run loads in one step, and shows no bar.
          state.fraction > 0 && <ProgressBar label="Opening" fraction={state.fraction} />
        ) : (
          <EmptyState
            icon={FileX}
            title="Can’t open this run"
            message="Its data seems to be damaged. Your other runs are not affected. You can delete it in the list of saved runs."
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, justifyContent: 'center', padding: SPACING.xxl },
});
