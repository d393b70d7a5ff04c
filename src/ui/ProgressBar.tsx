import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { RADIUS, SPACING, usePalette } from './theme';

interface ProgressBarProps {
  label: string;
  /** 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={styles.labels}>
        <Text variant="label">{label}</Text>
        <Text variant="label" tone="secondaryText" isNumeric>
          {percent} %
        </Text>
      </View>
      <View style={[styles.track, { backgroundColor: palette.fill }]}>
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: palette.accent }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACING.sm },
  track: { height: 6, borderRadius: RADIUS.full },
});
