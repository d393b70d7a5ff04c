import { createScale } from '@/core/display/graph/axis';
import type { GraphData } from '@/core/display/graph/GraphModel';
import {
  createTracePaths,
  PATH_UNITS_PER_POINT,
  type PlotFrame,
} from '@/core/display/graph/tracePath';
import type { ViewElement } from '@/core/experiment/elementSchema';
import { createMarkerPath, getMarkerFractions } from '@/features/graph/seriesMarkers';
import {
  FADED_DOT_OPACITY,
  GUIDE_DASH_PATTERN,
  LARGE_DOT_DIAMETER,
  MAX_LARGE_DOT_COUNT,
  SMALL_DOT_DIAMETER,
} from '@/features/graph/traceStyle';
import { getSeriesColor, getTint } from '@/ui/palette';
import { getPalette } from '../theme';

const LINE_WIDTH = 1.7;

export function paintGraph(
  context: CanvasRenderingContext2D,
  frame: PlotFrame,
  data: GraphData,
  graphStyle: ViewElement['graphStyle'],
): void {
  paintLevels(context, frame, data.levels);
  context.lineCap = context.lineJoin = 'round';
  data.series.forEach((series, index) => {
    const markerFractions = data.series.length > 1 ? getMarkerFractions(index) : [];
    const { line, dots, markers } = createTracePaths(series, graphStyle, frame, markerFractions);
    const isSparse = series.x.length <= MAX_LARGE_DOT_COUNT;
    context.strokeStyle = context.fillStyle = getSeriesColor(getPalette(), series.colorIndex);
    strokeTracePath(context, line, LINE_WIDTH);
    context.globalAlpha = data.line && !isSparse ? FADED_DOT_OPACITY : 1;
    strokeTracePath(context, dots, isSparse ? LARGE_DOT_DIAMETER : SMALL_DOT_DIAMETER);
    context.globalAlpha = 1;
    for (const [x, y] of markers) context.fill(new Path2D(createMarkerPath(index, x, y)));
  });
  if (data.line && !frame.xAxis.isLog && !frame.yAxis.isLog) {
    const [slope, intercept] = data.line;
    const toY = createScale(frame.yAxis, [frame.height, 0]);
    const [startY, endY] = frame.xAxis.domain.map((x) => toY(slope * x + intercept));
    strokeGuide(context, `M0 ${startY}L${frame.width} ${endY}`, getPalette().series[1]);
  }
}

function paintLevels(context: CanvasRenderingContext2D, frame: PlotFrame, levels: number[]): void {
  const { width, height } = frame;
  const { warning } = getPalette();
  const positions = levels.map(createScale(frame.yAxis, [height, 0])).filter(Number.isFinite);
  if (positions.length === 2) {
    const [lowerY, upperY] = positions;
    const band = new Path2D(`M0 ${lowerY}H${width}V${upperY}H0Z`);
    // A band whose first level is above its second wraps around the axis, like a range of hues.
    if (lowerY < upperY) band.rect(0, 0, width, height);
    context.fillStyle = getTint(warning);
    context.fill(band, 'evenodd');
  }
  for (const y of positions) strokeGuide(context, `M0 ${y}H${width}`, warning);
}

function strokeTracePath(context: CanvasRenderingContext2D, path: string, width: number): void {
  context.save();
  context.scale(1 / PATH_UNITS_PER_POINT, 1 / PATH_UNITS_PER_POINT);
  context.lineWidth = width * PATH_UNITS_PER_POINT;
  // A canvas, unlike SVG, drops a stroke of length 0 instead of drawing its round caps.
  context.stroke(new Path2D(path.replaceAll('h0', 'h0.1')));
  context.restore();
}

function strokeGuide(context: CanvasRenderingContext2D, path: string, color: string): void {
  context.save();
  context.strokeStyle = color;
  context.lineWidth = LINE_WIDTH;
  context.setLineDash(GUIDE_DASH_PATTERN);
  context.stroke(new Path2D(path));
  context.restore();
}
