import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { formatSignificant } from '@/core/display/formatNumber';
import type { GraphData } from '@/core/display/graph/GraphModel';
import type { ViewElement } from '@/core/experiment/elementSchema';
import type { Sample } from '@/core/inspector/cursors';
import type { RangeFit } from '@/core/inspector/fitRange';
import type { ViewportAction } from '@/core/inspector/viewport';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { SPACING, usePalette } from '@/ui/theme';
import { describeGraph } from '../graph/describeGraph';
import { Legend } from '../graph/Legend';
import { Plot } from '../graph/Plot';
import { layoutPlot } from '../graph/plotLayout';
import { useFigureSize } from '../graph/useFigureSize';
import { CursorOverlay, FitOverlay, getFitColor } from './PlotOverlays';
import { usePlotGestures } from './usePlotGestures';

interface InspectorPlotProps {
  title: string;
  element: ViewElement;
  data: GraphData;
  isYFixed: boolean;
  cursors: readonly Sample[];
  fit: RangeFit | null;
  onMoveCursor(cursorIndex: number, x: number): void;
  dispatch(action: ViewportAction): void;
}

/** The inspector's graph, which fills its parent and takes the gestures. */
export function InspectorPlot({
  title,
  element,
  data,
  fit,
  ...props
}: InspectorPlotProps): ReactElement {
  const palette = usePalette();
  const [size, onLayout] = useFigureSize();
  const layout = layoutPlot(data, size, element.equalAxes);
  const gesture = usePlotGestures({ layout, ...props });
  const rangeText = props.cursors
    .map(({ x }) => x)
    .sort((a, b) => a - b)
    .map((x) => `${formatSignificant(x, 3)} ${data.xUnit}`.trim())
    .join(' to ');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="caption" tone="secondaryText">
          {data.yUnit}
        </Text>
        <Legend series={data.series} title={title} />
        <Text variant="caption" tone="secondaryText" isNumeric style={styles.range}>
          {rangeText}
        </Text>
      </View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={describeGraph(title, data)}
          collapsable={false}
          onLayout={onLayout}
          style={styles.figure}
        >
          {size.width > 0 && (
            <Plot data={data} layout={layout} graphStyle={element.graphStyle}>
              {fit && (
                <FitOverlay fit={fit} frame={layout} color={getFitColor(data.series, palette)} />
              )}
              <CursorOverlay cursors={props.cursors} frame={layout} palette={palette} />
            </Plot>
          )}
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  range: { flexGrow: 1, textAlign: 'right' },
  figure: { flex: 1 },
});
