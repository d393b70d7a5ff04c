import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InputStatistics } from '@/core/buffers/RunData';
import { formatCount, formatNumber } from '@/core/display/formatNumber';
import { INPUT_KIND_DESCRIPTORS } from '@/core/experiment/inputKinds';
import type { RunSource } from '@/core/session/RunSource';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

export function SensorRates({ source }: { source: RunSource }): ReactElement {
  const { run } = source;
  useSyncExternalStore(source.subscribe, () => run.durationSeconds);
  const rows = run.experiment.inputs.map(({ id, kind }) => ({
    name: INPUT_KIND_DESCRIPTORS[kind].sensorName,
    rateText: describeRate(run.inputStatistics.get(id)),
  }));
  // Several measures of the camera are inputs of their own, at the same rate.
  const distinctRows = [...new Map(rows.map((row) => [row.name + row.rateText, row])).values()];
  return (
    <>
      {distinctRows.map(({ name, rateText }, index) => (
        <View key={index} style={styles.row}>
          <Text>{name}</Text>
          <Text tone="secondaryText" isNumeric>
            {rateText}
          </Text>
        </View>
      ))}
    </>
  );
}

function describeRate(statistics: InputStatistics | undefined): string {
  if (!statistics || !Number.isFinite(statistics.deliveredRateHz)) return 'Not measured yet';
  const { deliveredRateHz, droppedCount } = statistics;
  const rate = `${formatNumber(deliveredRateHz, deliveredRateHz < 1000 ? 1 : 0)} Hz`;
  return droppedCount > 0 ? `${rate}, ${formatCount(droppedCount)} out of order` : rate;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
