import { Canvas, Image } from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SpectrogramImage } from '@/core/audio/spectrogram/SpectrogramImage';
import { type SpectrogramData, SpectrogramModel } from '@/core/audio/spectrogram/SpectrogramModel';
import { createScale } from '@/core/display/graph/axis';
import { getElementLabel } from '@/core/display/readouts';
import { useWidth } from '@/ui/useWidth';
import { EmptyPlotHint } from '../graph/EmptyPlotHint';
import { PlotAxes } from '../graph/PlotAxes';
import { layoutPlot, type PlotLayout } from '../graph/plotLayout';
import type { ElementProps } from '../views/ElementProps';
import { FigureCard } from '../views/FigureCard';
import { useElementVersion } from '../views/useElementVersion';
import { useSkiaImage } from '../views/useSkiaImage';
import { ColorScale } from './ColorScale';

const MIN_HEIGHT = 190;
const MAX_HEIGHT = 320;

/** A spectrum's history as an image: time runs to the right and frequency upwards. */
export function SpectrogramElement(props: ElementProps): ReactElement {
  const { element, source } = props;
  useElementVersion(props);
  const { fontScale } = useWindowDimensions();
  const [width, onLayout] = useWidth();
  const model = useMemo(() => new SpectrogramModel(element), [element]);

  const data = model.getData(source.run);
  const isEmpty = data.columns.length === 0;
  const title = getElementLabel(element, source.run);
  const height = Math.round(Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, width * 0.55)));
  const layout = layoutPlot(data, { width, height, fontScale });
  return (
    <FigureCard title={title} unit={data.yUnit} caption={element.caption}>
      <View
        accessible
        role="img"
        aria-label={describeSpectrogram(title, data)}
        onLayout={onLayout}
        style={{ height }}
      >
        {width > 0 && <PlotAxes layout={layout} xUnit="s" />}
        {width > 0 && !isEmpty && <SpectrogramCanvas data={data} layout={layout} />}
        {isEmpty && <EmptyPlotHint source={source} />}
      </View>
      <ColorScale range={data.valueRange} unit={data.valueUnit} />
    </FigureCard>
  );
}

interface SpectrogramCanvasProps {
  data: SpectrogramData;
  layout: PlotLayout;
}

function SpectrogramCanvas({ data, layout }: SpectrogramCanvasProps): ReactElement {
  const { left, top, width } = layout;
  // The extra point covers the lowest grid line.
  const height = layout.height + 1;
  const { columns, imageWidth } = data;
  const painter = useMemo(() => new SpectrogramImage(imageWidth), [imageWidth]);
  const pixels = useMemo(() => {
    const bytes = painter.paint(columns);
    return { bytes, byteOrder: 'rgba' as const, width: painter.width, height: painter.height };
  }, [painter, columns]);
  const image = useSkiaImage(pixels);
  const [startX, endX] = data.imageTimeRange.map(createScale(data.xAxis, [0, width]));
  return (
    <View style={[styles.canvas, { left, top }]}>
      <Canvas style={{ width, height }}>
        <Image image={image} fit="fill" x={startX} y={0} width={endX - startX} height={height} />
      </Canvas>
    </View>
  );
}

function describeSpectrogram(title: string, { columns, yAxis, yUnit }: SpectrogramData): string {
  if (columns.length === 0) return `${title} spectrogram, no values`;
  const [min, max] = yAxis.domain.map(Math.round);
  return `${title} spectrogram, from ${min} to ${max} ${yUnit}`;
}

const styles = StyleSheet.create({ canvas: { position: 'absolute', pointerEvents: 'none' } });
