import { Canvas, Group } from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { GraphModel } from '@/core/display/graph/GraphModel';
import { elementSchema } from '@/core/experiment/elementSchema';
import type { RunSource } from '@/core/session/RunSource';
import { usePalette } from '@/ui/theme';
import { useWidth } from '@/ui/useWidth';
import { PlotTraces } from '../../graph/PlotTraces';

const HEIGHT = 52;
const MARGIN = 2;
const WINDOW_SECONDS = 5;

interface SparklineProps {
  source: RunSource;
  bufferId: string;
  colorIndex: number;
}

/** A graph without axes. The parent re-renders it when the buffer changes. */
export function Sparkline({ source, bufferId, colorIndex }: SparklineProps): ReactElement {
  const palette = usePalette();
  const [width, onLayout] = useWidth();
  const isRolling = Boolean(source.run.buffers.get(bufferId)?.definition.maxLength);
  const model = useMemo(() => {
    const windowSeconds = isRolling ? 0 : WINDOW_SECONDS;
    const element = {
      id: bufferId,
      type: 'graph',
      bindings: [bufferId],
      colorIndex,
      windowSeconds,
    };
    return new GraphModel(elementSchema.parse(element));
  }, [bufferId, colorIndex, isRolling]);

  const data = model.getData(source.run, Math.max(width, 1));
  const frame = { xAxis: data.xAxis, yAxis: data.yAxis, width, height: HEIGHT - 2 * MARGIN };
  return (
    <View aria-hidden onLayout={onLayout} style={{ height: HEIGHT }}>
      {width > 0 && (
        <Canvas style={{ width, height: HEIGHT }}>
          <Group transform={[{ translateY: MARGIN }]}>
            <PlotTraces data={data} frame={frame} graphStyle="line" palette={palette} />
          </Group>
        </Canvas>
      )}
    </View>
  );
}
