import { type ReactElement, useContext, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { type DataOrigin, getEmptyHint } from '@/core/display/getEmptyHint';
import type { RunSource } from '@/core/session/RunSource';
import { Text } from '@/ui/Text';
import { SPACING, usePalette } from '@/ui/theme';
import { StartLabelContext } from './StartLabelContext';

interface EmptyPlotHintProps {
  source: RunSource;
  origin: DataOrigin;
}

/** One line of guidance, centered over a figure that has nothing to draw. */
export function EmptyPlotHint({ source, origin }: EmptyPlotHintProps): ReactElement {
  const palette = usePalette();
  const startLabel = useContext(StartLabelContext);
  const hasStarted = useSyncExternalStore(source.subscribe, () => source.run.durationSeconds > 0);
  return (
    <View style={styles.container}>
      <Text
        variant="caption"
        tone="secondaryText"
        style={[styles.hint, { backgroundColor: palette.card }]}
      >
        {source.controls ? getEmptyHint(origin, hasStarted, startLabel) : 'No values'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    left: SPACING.xxl,
    bottom: 14,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  hint: { paddingHorizontal: SPACING.sm, textAlign: 'center' },
});
