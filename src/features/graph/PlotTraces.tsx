import { DashPathEffect, Group, Line, Path, Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { createScale } from '@/core/display/graph/axis';
import type { GraphData } from '@/core/display/graph/GraphModel';
import {
  createTracePaths,
  PATH_UNITS_PER_POINT,
  type PlotFrame,
} from '@/core/display/graph/tracePath';
import type { ViewElement } from '@/core/experiment/elementSchema';
import { getSeriesColor, getTint, type Palette } from '@/ui/palette';
import { createMarkerPath, getMarkerFractions } from './seriesMarkers';
import {
  FADED_DOT_OPACITY,
  GUIDE_DASH_PATTERN,
  LARGE_DOT_DIAMETER,
  MAX_LARGE_DOT_COUNT,
  SMALL_DOT_DIAMETER,
} from './traceStyle';

const LINE_WIDTH = 1.6;

interface PlotTracesProps {
  data: GraphData;
  frame: PlotFrame;
  graphStyle: ViewElement['graphStyle'];
  /** A prop, because React contexts do not reach into a Skia canvas. */
  palette: Palette;
}

/** The Skia drawing of a graph's data, with the origin at the plot area's top left corner. */
export function PlotTraces({ data, frame, graphStyle, palette }: PlotTracesProps): ReactElement {
  // The fitted line goes behind a few large dots, and in front of many small ones.
  const isSparsePlot = data.series.every(({ x }) => x.length <= MAX_LARGE_DOT_COUNT);
  const fittedLine = data.line && (
    <FittedLine line={data.line} frame={frame} color={palette.series[1]} />
  );
  return (
    <>
      <Levels levels={data.levels} frame={frame} color={palette.warning} />
      {isSparsePlot && fittedLine}
      {data.series.map((series, index) => {
        const markerFractions = data.series.length > 1 ? getMarkerFractions(index) : [];
        const { line, dots, markers } = createTracePaths(
          series,
          graphStyle,
          frame,
          markerFractions,
        );
        const isSparse = series.x.length <= MAX_LARGE_DOT_COUNT;
        const dotDiameter = isSparse ? LARGE_DOT_DIAMETER : SMALL_DOT_DIAMETER;
        return (
          <Group key={index} color={getSeriesColor(palette, series.colorIndex)}>
            <StrokedPath path={line} width={LINE_WIDTH} />
            <Group opacity={data.line && !isSparse ? FADED_DOT_OPACITY : 1}>
              <StrokedPath path={dots} width={dotDiameter} />
            </Group>
            {markers.length > 0 && (
              <Path path={markers.map(([x, y]) => createMarkerPath(index, x, y)).join('')} />
            )}
          </Group>
        );
      })}
      {!isSparsePlot && fittedLine}
    </>
  );
}

interface StrokedPathProps {
  /** From `createTracePaths`. */
  path: string;
  /** In points. */
  width: number;
  /** In points. */
  dashIntervals?: readonly number[];
}

export function StrokedPath({ path, width, dashIntervals }: StrokedPathProps): ReactElement | null {
  if (path === '') return null;
  return (
    <Path
      path={path}
      transform={[{ scale: 1 / PATH_UNITS_PER_POINT }]}
      style="stroke"
      strokeCap="round"
      strokeJoin="round"
      strokeWidth={width * PATH_UNITS_PER_POINT}
    >
      {dashIntervals && (
        <DashPathEffect intervals={dashIntervals.map((length) => length * PATH_UNITS_PER_POINT)} />
      )}
    </Path>
  );
}

interface GuideProps {
  frame: PlotFrame;
  color: string;
}

function Levels({ levels, frame, color }: GuideProps & { levels: number[] }): ReactElement {
  const { width, height } = frame;
  const positions = levels.map(createScale(frame.yAxis, [height, 0])).filter(Number.isFinite);
  const [lowerY, upperY] = positions;
  // A band whose first level is above its second wraps around the axis, like a range of hues.
  const wrappedBands = [
    [0, lowerY],
    [upperY, height],
  ];
  const bands = lowerY < upperY ? wrappedBands : [[upperY, lowerY]];
  return (
    <>
      {positions.length === 2 &&
        bands.map(([top, bottom], index) => (
          <Rect
            key={index}
            x={0}
            y={top}
            width={width}
            height={bottom - top}
            color={getTint(color)}
          />
        ))}
      {positions.map((y, index) => (
        <Line key={index} p1={{ x: 0, y }} p2={{ x: width, y }} color={color} strokeWidth={1.2}>
          <DashPathEffect intervals={GUIDE_DASH_PATTERN} />
        </Line>
      ))}
    </>
  );
}

function FittedLine({ line, frame, color }: GuideProps & { line: number[] }): ReactElement | null {
  if (frame.xAxis.isLog || frame.yAxis.isLog) return null;
  const [slope, intercept] = line;
  const toY = createScale(frame.yAxis, [frame.height, 0]);
  const [startY, endY] = frame.xAxis.domain.map((x) => toY(slope * x + intercept));
  return (
    <Line p1={{ x: 0, y: startY }} p2={{ x: frame.width, y: endY }} color={color} strokeWidth={2} />
  );
}
