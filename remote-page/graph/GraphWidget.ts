import { clamp } from '@/core/common/numbers';
import { createScale } from '@/core/display/graph/axis';
import type { GraphData, GraphSeries } from '@/core/display/graph/GraphModel';
import { formatTitleUnit, shortenSeriesName } from '@/core/display/readouts';
import { unpackGraph } from '@/core/remote/packFigures';
import type { ElementData, RemoteStatus } from '@/core/remote/protocol';
import { createMarkerPath } from '@/features/graph/seriesMarkers';
import { createElement, createSvgElement, setText } from '../dom';
import { createExpandableCard } from '../elements/card';
import { getPlotHint, type Widget, type WidgetContext } from '../elements/Widget';
import { createIconButton } from '../icons';
import { describeCursor } from './describeCursor';
import { paintGraph } from './paintGraph';
import { Plot } from './Plot';

/** Fraction of the plot's width that an arrow key moves the cursor. */
const CURSOR_STEP = 0.01;
/** Below this ratio of span to magnitude, an axis runs out of digits. */
const MIN_RELATIVE_SPAN = 1e-9;
const KEYBOARD_HELP = 'Arrow keys move the cursor, plus zooms in, minus shows everything.';

/** A graph with a cursor. Dragging zooms, and the phone then decimates only that range. */
export class GraphWidget implements Widget {
  readonly node: HTMLElement;
  private readonly legend = createElement('div', { class: 'legend' });
  private readonly hint = createElement('p', { class: 'plot-hint' });
  private readonly tooltip = createElement('div', { class: 'tooltip', role: 'status' });
  private readonly xName = createElement('p', { class: 'axis-name' });
  private readonly zoomInButton = createIconButton('Zoom in', 'zoomIn', () => this.zoomIn());
  private readonly resetButton = createIconButton('Show everything', 'zoomOut', () =>
    this.resetZoom(),
  );
  private readonly plot = new Plot({
    onCursorMove: (position) => this.showCursor(position),
    onSelect: (range) => this.context.setZoom(this.context.index, range),
  });
  private data: GraphData | null = null;
  private cursor: [x: number, y: number] | null = null;

  constructor(private readonly context: WidgetContext) {
    const { element } = context;
    const stage = createElement(
      'div',
      {
        class: 'stage',
        tabindex: 0,
        role: 'group',
        'aria-label': `${element.label} graph. ${KEYBOARD_HELP}`,
      },
      this.plot.node,
      this.hint,
      this.tooltip,
    );
    stage.addEventListener('keydown', (event) => this.handleKeyDown(event));
    stage.addEventListener('dblclick', () => this.resetZoom());
    stage.addEventListener('blur', () => this.plot.moveCursor(-10));
    this.node = createExpandableCard(
      element,
      {
        className: 'figure',
        unit: formatTitleUnit(element.unit),
        tools: [this.legend, this.resetButton, this.zoomInButton],
      },
      stage,
      this.xName,
    );
  }

  update(elementData: ElementData, status: RemoteStatus): void {
    if (elementData.type !== 'graph') return;
    const { element, index, canControl, getZoom } = this.context;
    const data = unpackGraph(elementData.graph);
    if (!this.data && data.series.length > 1) {
      this.legend.append(...data.series.map((series, i) => this.createLegendEntry(series, i)));
    }
    this.data = data;
    this.resetButton.hidden = getZoom(index) === null;
    this.zoomInButton.disabled = data.yExtent === null;
    setText(this.hint, data.yExtent ? '' : getPlotHint(data.origin, status, canControl));
    setText(this.xName, data.xName);
    this.plot.show({
      ...data,
      hasEqualAxes: element.equalAxes,
      paint: (context, layout) => paintGraph(context, layout, data, element.graphStyle),
    });
    this.showCursor(this.cursor);
  }

  dispose(): void {
    this.plot.dispose();
  }

  private showCursor(position: [x: number, y: number] | null): void {
    const { data } = this;
    const { layout } = this.plot;
    this.cursor = position;
    const text = position && data && layout && describeCursor(data, layout, position);
    if (!text) return this.tooltip.replaceChildren();
    const rows = data.series.map((series, index) =>
      createElement('div', {}, this.createLegendEntry(series, index), ' ', text.values[index]),
    );
    this.tooltip.classList.toggle('is-left', position[0] > layout.width / 2);
    this.tooltip.replaceChildren(createElement('strong', {}, text.x), ...rows);
  }

  private createLegendEntry({ name, colorIndex }: GraphSeries, index: number): HTMLElement {
    const marker = createSvgElement(
      'svg',
      { viewBox: '0 0 10 10', 'aria-hidden': 'true' },
      createSvgElement('path', {
        d: createMarkerPath(index, 5, 5),
        fill: `var(--series${colorIndex % 4})`,
      }),
    );
    const shortName = shortenSeriesName(name, this.context.element.label);
    return createElement('span', { class: 'legend-entry' }, marker, shortName);
  }

  private handleKeyDown(event: KeyboardEvent): void {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    if (event.key === 'ArrowLeft') this.stepCursor(-CURSOR_STEP);
    else if (event.key === 'ArrowRight') this.stepCursor(CURSOR_STEP);
    else if (event.key === '+' || event.key === '=') this.zoomIn();
    else if (event.key === '-') this.resetZoom();
    else return;
    event.preventDefault();
  }

  private stepCursor(fraction: number): void {
    const width = this.plot.layout?.width ?? 0;
    const x = (this.cursor?.[0] ?? width / 2) + fraction * width;
    this.plot.moveCursor(clamp(x, 0, width));
  }

  /** Halves the x range around the cursor, or else around the middle. */
  private zoomIn(): void {
    const { layout } = this.plot;
    if (!layout) return;
    const { invert } = createScale(layout.xAxis, [0, layout.width]);
    const anchorX = this.cursor?.[0] ?? layout.width / 2;
    const [min, max] = [invert(anchorX / 2), invert((anchorX + layout.width) / 2)];
    if (max - min > MIN_RELATIVE_SPAN * Math.abs(max)) {
      this.context.setZoom(this.context.index, [min, max]);
    }
  }

  private resetZoom(): void {
    this.context.setZoom(this.context.index, null);
  }
}
