import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createScale } from '@/core/display/graph/axis';
import { Text } from '@/ui/Text';
import { FONTS, SPACING, usePalette } from '@/ui/theme';
import { getXTicksWithUnit, LABEL_HEIGHT, type PlotLayout } from './plotLayout';

const X_LABEL_WIDTH = 96;
/** A label this close to the right edge ends there instead of being centered on its tick. */
const EDGE_DISTANCE = 24;

/** Horizontal grid lines and tick labels, positioned absolutely within the figure. */
export function PlotAxes({ layout }: { layout: PlotLayout }): ReactElement {
  const palette = usePalette();
  const { left, top, width, height, yTicks } = layout;
  const toX = createScale(layout.xAxis, [left, left + width]);
  const toY = createScale(layout.yAxis, [top + height, top]);
  return (
    <View aria-hidden style={styles.axes}>
      {yTicks.map(({ value, label }, index) => (
        <View key={index} style={[styles.gridRow, { top: toY(value) - LABEL_HEIGHT }]}>
          <Text
            variant="tiny"
            tone="secondaryText"
            isNumeric
            style={[styles.yLabel, { width: left + SPACING.sm }]}
          >
            {label}
          </Text>
          <View style={{ width, height: 1, backgroundColor: palette.line }} />
        </View>
      ))}
      {getXTicksWithUnit(layout).map(({ value, label }, index) => {
        const isAtEdge = toX(value) > left + width - EDGE_DISTANCE;
        const labelLeft = isAtEdge
          ? Math.min(left + width + SPACING.sm, toX(value) + EDGE_DISTANCE) - X_LABEL_WIDTH
          : toX(value) - X_LABEL_WIDTH / 2;
        return (
          <Text
            key={index}
            variant="tiny"
            tone="secondaryText"
            isNumeric
            numberOfLines={1}
            style={[
              styles.xLabel,
              { top: top + height + SPACING.sm, left: labelLeft },
              isAtEdge && styles.edgeLabel,
            ]}
          >
            {label}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  axes: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  gridRow: {
    position: 'absolute',
    left: -SPACING.sm,
    height: 2 * LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  yLabel: { paddingRight: SPACING.sm, textAlign: 'right', fontFamily: FONTS.regular },
  xLabel: {
    position: 'absolute',
    width: X_LABEL_WIDTH,
    textAlign: 'center',
    fontFamily: FONTS.regular,
  },
  edgeLabel: { textAlign: 'right' },
});
