import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import type { GraphSeries } from '@/core/display/graph/GraphModel';
import { shortenSeriesName } from '@/core/display/readouts';
import { getSeriesColor } from '@/ui/palette';
import { Text } from '@/ui/Text';
import { SPACING, usePalette } from '@/ui/theme';
import { createMarkerPath } from './seriesMarkers';

interface LegendProps {
  series: readonly GraphSeries[];
  title: string;
}

export function Legend({ series, title }: LegendProps): ReactElement | null {
  const palette = usePalette();
  if (series.length < 2) return null;
  return (
    <View style={styles.legend}>
      {series.map(({ name, colorIndex }, index) => (
        <View key={index} style={styles.entry}>
          <Svg width={16} height={10} color={getSeriesColor(palette, colorIndex)}>
            <Path d="M1 5H15" stroke="currentColor" strokeWidth={1.6} strokeLinecap="round" />
            <Path d={createMarkerPath(index, 8, 5)} fill="currentColor" />
          </Svg>
          <Text variant="tiny" tone="secondaryText">
            {shortenSeriesName(name, title)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: 10,
    rowGap: SPACING.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
