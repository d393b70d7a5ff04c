import { Circle, Group, Rect, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { clamp } from '@/core/common/numbers';
import { createScale } from '@/core/display/graph/axis';
import { createTracePaths, type PlotFrame } from '@/core/display/graph/tracePath';
import type { Sample } from '@/core/inspector/cursors';
import { type RangeFit, sampleFittedCurve } from '@/core/inspector/fitRange';
import { getTint, type Palette } from '@/ui/palette';
import { StrokedPath } from '../graph/PlotTraces';

const HANDLE_WIDTH = 12;
const HANDLE_HEIGHT = 32;

interface OverlayProps {
  frame: PlotFrame;
  palette: Palette;
}

export function CursorOverlay({
  cursors,
  frame,
  palette,
}: OverlayProps & { cursors: readonly Sample[] }): ReactElement {
  const { width, height } = frame;
  const toX = createScale(frame.xAxis, [0, width]);
  const toY = createScale(frame.yAxis, [height, 0]);
  const positions = cursors
    .map(({ x, y }) => ({ x: toX(x), y: toY(y) }))
    .filter(({ x }) => Number.isFinite(x));
  const edges = positions.map(({ x }) => clamp(x, 0, width));
  return (
    <Group color={palette.accent}>
      {edges.length === 2 && (
        <Rect
          x={Math.min(...edges)}
          y={0}
          width={Math.abs(edges[1] - edges[0])}
          height={height}
          color={getTint(palette.accent)}
        />
      )}
      {positions.map(({ x, y }, index) => (
        <Group key={index}>
          <Rect x={x - 0.75} y={0} width={1.5} height={height} />
          <RoundedRect
            x={clamp(x - HANDLE_WIDTH / 2, -4, width + 4 - HANDLE_WIDTH)}
            y={height - HANDLE_HEIGHT - 4}
            width={HANDLE_WIDTH}
            height={HANDLE_HEIGHT}
            r={HANDLE_WIDTH / 2}
          />
          {Number.isFinite(y) && <Circle cx={x} cy={y} r={4.5} color={palette.text} />}
        </Group>
      ))}
    </Group>
  );
}

export function FitOverlay({
  fit,
  frame,
  color,
}: {
  fit: RangeFit;
  frame: PlotFrame;
  color: string;
}): ReactElement {
  const { line } = createTracePaths(sampleFittedCurve(fit, frame.xAxis.domain), 'line', frame);
  return (
    <Group color={color}>
      <StrokedPath path={line} width={2} dashIntervals={[5, 5]} />
    </Group>
  );
}

/** Returns a color that none of the series has, where possible the second series color. */
export function getFitColor(series: readonly { colorIndex: number }[], palette: Palette): string {
  return series.some(({ colorIndex }) => colorIndex === 1) ? palette.text : palette.series[1];
}
