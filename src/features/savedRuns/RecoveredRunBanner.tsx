import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '@/core/display/formatNumber';
import { describeWriteError } from '@/storage/describeWriteError';
import type { RunSummary } from '@/storage/runs/runSummary';
import { Banner } from '@/ui/Banner';
import { ErrorText } from '@/ui/ErrorText';
import { TextButton } from '@/ui/TextButton';
import { SPACING } from '@/ui/theme';
import { formatRunDate } from './formatRunDate';
import { DeleteRunSheet } from './runSheets';
import { useRunStore } from './useRunStore';

/** Offers the draft of a run that the app could not finish. */
export function RecoveredRunBanner({ summary }: { summary: RunSummary }): ReactElement {
  const store = useRunStore();
  const [isDeleting, setIsDeleting] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [writeError, setWriteError] = useState<string | null>(null);
  const { id, experimentTitle, startedAt, durationSeconds } = summary;

  async function saveAndOpenRun(): Promise<void> {
    setIsSaving(true);
    try {
      await store.labelRun(id, { name: await store.suggestRunName(experimentTitle), note: '' });
    } catch (error) {
      // The draft opens all the same, so that it can be exported from a full phone.
      setWriteError(describeWriteError(error));
      setIsSaving(false);
    }
    router.navigate(`/run/${id}`);
  }

  return (
    <View style={styles.container}>
      <Banner
        icon={LifeBuoy}
        tone="accent"
        title="Recovered run"
        message={`The app closed before you saved this run.\n${experimentTitle} · ${formatDuration(durationSeconds)}\n${formatRunDate(startedAt)}`}
      >
        {writeError && <ErrorText>{writeError}</ErrorText>}
        <View style={styles.actions}>
          <TextButton
            label="Save and open"
            disabled={isSaving}
            onPress={() => void saveAndOpenRun()}
            style={styles.action}
          />
          <TextButton
            label="Discard"
            variant="plain"
            onPress={() => setIsDeleting(true)}
            style={styles.action}
          />
        </View>
      </Banner>
      {isDeleting && <DeleteRunSheet summary={summary} onClose={() => setIsDeleting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  action: { flexGrow: 1 },
});
