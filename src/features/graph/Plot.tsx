import { Canvas, Group } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GraphData } from '@/core/display/graph/GraphModel';
import type { ViewElement } from '@/core/experiment/elementSchema';
import { usePalette } from '@/ui/theme';
import { PlotAxes } from './PlotAxes';
import type { PlotLayout } from './plotLayout';
import { PlotTraces } from './PlotTraces';

/** The canvas extends this far beyond the plot area, so that strokes on its edge are whole. */
const BLEED = 4;

interface PlotProps {
  data: GraphData;
  layout: PlotLayout;
  graphStyle: ViewElement['graphStyle'];
  /** Skia elements drawn over the data, in the plot area's coordinates. */
  children?: ReactNode;
}

/** Axes and data, filling the parent for whose size `layout` was computed. */
export function Plot({ data, layout, graphStyle, children }: PlotProps): ReactElement {
  const palette = usePalette();
  const size = { width: layout.width + 2 * BLEED, height: layout.height + 2 * BLEED };
  return (
    <>
      <PlotAxes layout={layout} />
      <View style={[styles.canvas, { left: layout.left - BLEED, top: layout.top - BLEED }]}>
        <Canvas style={size}>
          <Group transform={[{ translateX: BLEED }, { translateY: BLEED }]}>
            <PlotTraces data={data} frame={layout} graphStyle={graphStyle} palette={palette} />
            {children}
          </Group>
        </Canvas>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ canvas: { position: 'absolute', pointerEvents: 'none' } });
