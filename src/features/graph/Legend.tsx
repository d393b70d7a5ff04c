import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';
import type { GraphSeries } from '@/core/display/graph/GraphModel';
import { getSeriesColor } from '@/ui/palette';
import { Text } from '@/ui/Text';
import { SPACING, usePalette } from '@/ui/theme';
import { getDashPattern } from './seriesStyles';

interface LegendProps {
  series: readonly GraphSeries[];
  /** Left out of the names that start with it: "Acceleration x" under "Acceleration" is "x". */
  title: string;
}

export function Legend({ series, title }: LegendProps): ReactElement | null {
  const palette = usePalette();
  if (series.length < 2) return null;
  return (
    <View style={styles.legend}>
      {series.map(({ name, colorIndex }, index) => (
        <View key={index} style={styles.entry}>
          <Svg width={22} height={4}>
            <Line
              x1={1}
              x2={21}
              y1={2}
              y2={2}
              stroke={getSeriesColor(palette, colorIndex)}
              strokeWidth={2}
              strokeLinecap="round"
              strokeDasharray={getDashPattern(index) ?? undefined}
            />
          </Svg>
          <Text variant="tiny" tone="secondaryText">
            {name.startsWith(`${title} `) ? name.slice(title.length + 1) : name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
