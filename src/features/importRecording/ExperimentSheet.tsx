import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MappedRecording } from '@/core/recordings/extractSeries';
import {
  type ExperimentFit,
  listFittingExperiments,
} from '@/core/recordings/listFittingExperiments';
import { getExperimentIcon } from '@/ui/experimentIcons';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { SPACING, usePalette } from '@/ui/theme';
import { getCategoryColor } from '../home/ExperimentRow';
import { AnalysisSheet } from './AnalysisSheet';
import type { OpenedRecording } from './useOpenedRecording';

interface ExperimentSheetProps {
  opened: OpenedRecording;
  mapped: MappedRecording;
  onClose(): void;
}

/** Lists the experiments that the recording can feed. */
export function ExperimentSheet({ opened, mapped, onClose }: ExperimentSheetProps): ReactElement {
  const palette = usePalette();
  const [chosenFit, setChosenFit] = useState<ExperimentFit | null>(null);
  if (chosenFit) {
    return (
      <AnalysisSheet
        fit={chosenFit}
        fileName={opened.fileName}
        recording={opened.recording}
        pauseTimes={mapped.pauseTimes}
        onClose={() => setChosenFit(null)}
      />
    );
  }

  const fits = listFittingExperiments(
    opened.experiments,
    mapped,
    opened.detection.sourceExperiment,
  );
  return (
    <Sheet title="Choose experiment" onClose={onClose}>
      {fits.length === 0 && (
        <Text tone="secondaryText">
          No experiment uses these columns. Check what they are read as, or build one with New
          experiment.
        </Text>
      )}
      <View style={styles.list}>
        {fits.map((fit, index) => (
          <ListRow
            key={fit.experiment.id}
            icon={getExperimentIcon(fit.experiment.icon)}
            color={getCategoryColor(palette, fit.experiment.category)}
            title={fit.experiment.title}
            subtitle={fit.experiment.description}
            badge={fit.limitations.length > 0 ? 'Partly fits' : undefined}
            isFirst={index === 0}
            isLast={index === fits.length - 1}
            onPress={() => setChosenFit(fit)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -SPACING.md } });
