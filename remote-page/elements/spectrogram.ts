import { COLOR_STOPS, SpectrogramImage } from '@/core/audio/spectrogram/SpectrogramImage';
import type { SpectrogramData } from '@/core/audio/spectrogram/SpectrogramModel';
import { formatSignificant } from '@/core/display/formatNumber';
import { createScale } from '@/core/display/graph/axis';
import { unpackSpectrogram } from '@/core/remote/packFigures';
import { createElement, setText } from '../dom';
import { Plot } from '../graph/Plot';
import { createExpandableCard } from './card';
import { getPlotHint, type Widget, type WidgetContext } from './Widget';

export function createSpectrogram({ element, canControl }: WidgetContext): Widget {
  const plot = new Plot();
  const canvas = createElement('canvas');
  const hint = createElement('p', { class: 'plot-hint' });
  const [minText, maxText] = [createElement('span'), createElement('span')];
  const gradient = createElement('span', { class: 'color-scale' });
  const colors = COLOR_STOPS.map((channels) => `rgb(${channels.join(' ')})`);
  gradient.style.background = `linear-gradient(to right, ${colors.join(',')})`;
  const legend = createElement('div', { class: 'legend' }, minText, gradient, maxText);
  const attributes = { class: 'stage', role: 'img', 'aria-label': `${element.label} spectrogram` };
  const stage = createElement('div', attributes, plot.node, hint);
  const unit = element.xUnit || 'Hz';

  return {
    node: createExpandableCard(element, { className: 'figure', unit, tools: [legend] }, stage),
    update(elementData, status) {
      if (elementData.type !== 'spectrogram') return;
      const data = unpackSpectrogram(elementData.spectrogram);
      const [min, max] = data.valueRange.map((value) => formatSignificant(value, 2));
      setText(minText, min);
      setText(maxText, `${max} ${data.valueUnit}`);
      setText(hint, data.columns.length > 0 ? '' : getPlotHint('sensor', status, canControl));
      paintColumns(canvas, data);
      plot.show({
        ...data,
        xUnit: 's',
        paint(context, { xAxis, width, height }) {
          const [startX, endX] = data.imageTimeRange.map(createScale(xAxis, [0, width]));
          context.drawImage(canvas, startX, 0, endX - startX, height);
        },
      });
    },
    dispose: () => plot.dispose(),
  };
}

function paintColumns(canvas: HTMLCanvasElement, { columns, imageWidth }: SpectrogramData): void {
  const image = new SpectrogramImage(imageWidth);
  canvas.width = image.width;
  canvas.height = image.height;
  const pixels = new ImageData(Uint8ClampedArray.from(image.paint(columns)), image.width);
  canvas.getContext('2d')?.putImageData(pixels, 0, 0);
}
