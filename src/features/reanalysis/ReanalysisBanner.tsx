import History from 'lucide-react-native/icons/history';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '@/core/display/formatNumber';
import type { Range } from '@/core/display/graph/decimateTrace';
import { Banner } from '@/ui/Banner';
import { ProgressBar } from '@/ui/ProgressBar';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { SPACING } from '@/ui/theme';
import type { Reanalysis } from './useReanalysis';

interface ReanalysisBannerProps {
  reanalysis: Reanalysis;
  onSave(): void;
}

/** Shows the progress, the refusal or the outcome of a re-analysis. */
export function ReanalysisBanner({
  reanalysis,
  onSave,
}: ReanalysisBannerProps): ReactElement | null {
  const { outcome, progress, retainedRange, cancel } = reanalysis;
  if (progress !== null) {
    return (
      <Sheet
        title="Analysing again"
        onClose={cancel}
        footer={<TextButton label="Cancel" variant="secondary" onPress={cancel} />}
      >
        <ProgressBar label="Recalculating" fraction={progress} />
      </Sheet>
    );
  }
  if (retainedRange) {
    const analyzeButton = retainedRange[1] > retainedRange[0] && (
      <TextButton
        label="Analyse what was kept"
        onPress={() => reanalysis.analyzeRange?.(retainedRange)}
      />
    );
    return (
      <Sheet title="Earlier samples weren't kept" onClose={cancel} footer={analyzeButton}>
        <Text tone="secondaryText">
          To save memory, this experiment keeps only its latest raw samples. This run still holds
          them from {formatTimeRange(retainedRange)}.
        </Text>
      </Sheet>
    );
  }
  if (!outcome) return null;
  return (
    <Banner
      icon={Sigma}
      tone="accent"
      title={`Analysed again: ${formatTimeRange(outcome.range)}`}
      message="You can correct the settings below. The saved run stays as it is."
    >
      <View style={styles.actions}>
        <TextButton label="Save as new run" onPress={onSave} style={styles.action} />
        <TextButton
          label="Original"
          icon={History}
          variant="plain"
          onPress={reanalysis.showOriginal}
          style={styles.action}
        />
      </View>
    </Banner>
  );
}

function formatTimeRange([start, end]: Range): string {
  const decimals = end - start < 1 ? 2 : 1;
  // Truncated like the run's duration, so that the two agree.
  const formatTime = (seconds: number): string =>
    formatNumber(Math.floor(seconds * 10 ** decimals + 1e-6) / 10 ** decimals, decimals);
  return `${formatTime(start)} s to ${formatTime(end)} s`;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
