import { Fill, Group, Path, Rect, type SkFont, Text } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { getSum } from '@/core/common/numbers';
import { createScale } from '@/core/display/graph/axis';
import type { GraphData } from '@/core/display/graph/GraphModel';
import type { ViewElement } from '@/core/experiment/elementSchema';
import type { RangeFit } from '@/core/inspector/fitRange';
import { getSeriesColor, LIGHT_PALETTE } from '@/ui/palette';
import { layoutPlot } from '../graph/plotLayout';
import { PlotTraces } from '../graph/PlotTraces';
import { createMarkerPath } from '../graph/seriesMarkers';
import { describeEquation, describeParameters } from './describeFit';
import { FitOverlay, getFitColor } from './PlotOverlays';

/** Sizes are in points; the image has `PIXELS_PER_POINT` pixels for each. */
const PIXELS_PER_POINT = 2.5;
const WIDTH = 720;
const MARGIN = 28;
const HEADER_HEIGHT = 68;
const FIGURE_HEIGHT = 340;
const LINE_HEIGHT = 19;
const palette = LIGHT_PALETTE;

export interface GraphImageContent {
  title: string;
  element: ViewElement;
  data: GraphData;
  fit: RangeFit | null;
}

export interface GraphImageFonts {
  title: SkFont;
  label: SkFont;
}

export function getGraphImageSize(content: GraphImageContent): { width: number; height: number } {
  const height =
    HEADER_HEIGHT + FIGURE_HEIGHT + (getFitLines(content).length + 1) * LINE_HEIGHT + MARGIN;
  return { width: WIDTH * PIXELS_PER_POINT, height: Math.round(height * PIXELS_PER_POINT) };
}

/** A graph for a lab report, drawn entirely by Skia: white, with title, axes, legend and fit. */
export function GraphImage({
  fonts,
  ...content
}: GraphImageContent & { fonts: GraphImageFonts }): ReactElement {
  const { title, element, data, fit } = content;
  const layout = layoutPlot(
    data,
    { width: WIDTH - 2 * MARGIN, height: FIGURE_HEIGHT, fontScale: 1.1 },
    element.equalAxes,
  );
  const { width, height } = layout;
  const toX = createScale(layout.xAxis, [0, width]);
  const toY = createScale(layout.yAxis, [height, 0]);
  const measureLabel = (text: string): number =>
    getSum(fonts.label.getGlyphWidths(fonts.label.getGlyphIDs(text)));
  /** `anchor` is the fraction of the text's width that lies left of `x`. */
  const renderLabel = (text: string, x: number, y: number, anchor = 0): ReactElement => (
    <Text
      key={`${x},${y}`}
      text={text}
      font={fonts.label}
      x={x - anchor * measureLabel(text)}
      y={y}
    />
  );
  const legend = data.series.length > 1 ? data.series : [];
  const getLegendX = (index: number): number =>
    legend.slice(index).reduce((x, { name }) => x - measureLabel(name) - 28, width + 16);

  return (
    <Group transform={[{ scale: PIXELS_PER_POINT }]} color={palette.text}>
      <Fill color={palette.card} />
      <Text text={title} font={fonts.title} x={MARGIN} y={36} />
      <Group
        transform={[
          { translateX: MARGIN + layout.left },
          { translateY: HEADER_HEIGHT + layout.top },
        ]}
      >
        {renderLabel(formatAxisName(title, data.yUnit), -layout.left, -16)}
        {legend.map(({ name, colorIndex }, index) => (
          <Group key={index}>
            <Path
              path={createMarkerPath(index, getLegendX(index), -20)}
              color={getSeriesColor(palette, colorIndex)}
            />
            {renderLabel(name, getLegendX(index) + 10, -16)}
          </Group>
        ))}
        {layout.yTicks.map(({ value, label }) => (
          <Group key={value}>
            <Rect x={0} y={toY(value) - 0.5} width={width} height={1} color={palette.line} />
            {renderLabel(label, -8, toY(value) + 4, 1)}
          </Group>
        ))}
        <Rect x={0} y={height} width={width} height={1} color={palette.secondaryText} />
        {layout.xTicks.map(({ value, label }) => (
          <Group key={value}>
            <Rect
              x={toX(value) - 0.5}
              y={height}
              width={1}
              height={5}
              color={palette.secondaryText}
            />
            {renderLabel(label, toX(value), height + 19, 0.5)}
          </Group>
        ))}
        {renderLabel(
          formatAxisName(data.xName || (data.xUnit === 's' ? 'Time' : ''), layout.xTickUnit),
          width / 2,
          height + 40,
          0.5,
        )}
        <Group clip={{ x: 0, y: -4, width, height: height + 8 }}>
          <PlotTraces
            data={data}
            frame={layout}
            graphStyle={element.graphStyle}
            palette={palette}
          />
          {fit && <FitOverlay fit={fit} frame={layout} color={getFitColor(data.series, palette)} />}
        </Group>
        {getFitLines(content).map((line, index) =>
          renderLabel(line, 0, height + 66 + index * LINE_HEIGHT),
        )}
      </Group>
    </Group>
  );
}

function formatAxisName(name: string, unit: string): string {
  return name && unit ? `${name} (${unit})` : name || unit;
}

function getFitLines({ fit, data }: GraphImageContent): string[] {
  if (!fit) return [];
  return [
    `Fit (dashed): ${describeEquation(fit, data)}`,
    ...describeParameters(fit, data).map(([label, text]) => `${label} = ${text}`),
  ];
}
