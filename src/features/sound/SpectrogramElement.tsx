import { Canvas, Image } from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpectrogramImage } from '@/core/audio/spectrogram/SpectrogramImage';
import { type SpectrogramData, SpectrogramModel } from '@/core/audio/spectrogram/SpectrogramModel';
import { applyUnitPrefix, createScale } from '@/core/display/graph/axis';
import { getElementLabel } from '@/core/display/readouts';
import { EmptyPlotHint } from '../graph/EmptyPlotHint';
import { PlotAxes } from '../graph/PlotAxes';
import { layoutPlot, type PlotLayout } from '../graph/plotLayout';
import { useFigureSize } from '../graph/useFigureSize';
import type { ElementProps } from '../views/ElementProps';
import { FigureCard } from '../views/FigureCard';
import { useElementVersion } from '../views/useElementVersion';
import { useSkiaImage } from '../views/useSkiaImage';
import { ColorScale } from './ColorScale';

const MIN_HEIGHT = 180;

/** A spectrum's history as an image: time runs to the right and frequency upwards. */
export function SpectrogramElement(props: ElementProps): ReactElement {
  const { element, source } = props;
  useElementVersion(props);
  const [size, onLayout] = useFigureSize();
  const model = useMemo(() => new SpectrogramModel(element), [element]);

  const data = model.getData(source.run);
  const isEmpty = data.columns.length === 0;
  const title = getElementLabel(element, source.run);
  const layout = layoutPlot({ ...data, xUnit: 's' }, size);
  const { ticks: yTicks, unit } = applyUnitPrefix(layout.yAxis, layout.yTicks, data.yUnit);
  return (
    <FigureCard
      title={title}
      unit={unit}
      caption={element.caption}
      legend={<ColorScale range={data.valueRange} unit={data.valueUnit} />}
      growWeight={1}
    >
      <View
        accessible
        role="img"
        aria-label={describeSpectrogram(title, data)}
        onLayout={onLayout}
        style={styles.figure}
      >
        {size.width > 0 && <PlotAxes layout={{ ...layout, yTicks }} />}
        {size.width > 0 && !isEmpty && <SpectrogramCanvas data={data} layout={layout} />}
        {isEmpty && <EmptyPlotHint source={source} origin="sensor" />}
      </View>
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

const styles = StyleSheet.create({
  figure: { height: MIN_HEIGHT, flexGrow: 1 },
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
