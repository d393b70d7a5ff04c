import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RunSource } from '@/core/session/RunSource';
import { Text } from '@/ui/Text';
import { SPACING, usePalette } from '@/ui/theme';

/** One line of guidance, centered over a figure that has nothing to draw. */
export function EmptyPlotHint({ source }: { source: RunSource }): ReactElement {
  const palette = usePalette();
  const hasStarted = useSyncExternalStore(source.subscribe, () => source.run.durationSeconds > 0);
  const liveHint = hasStarted ? 'No values yet' : 'Press Play to measure';
  return (
    <View style={styles.container}>
      <Text
        variant="caption"
        tone="secondaryText"
        style={[styles.hint, { backgroundColor: palette.card }]}
      >
        {source.controls ? liveHint : 'No values'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    bottom: SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  hint: { paddingHorizontal: SPACING.sm },
});
