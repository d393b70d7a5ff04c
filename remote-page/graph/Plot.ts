import UPlot from 'uplot';
import { type Axis, createScale, type Tick } from '@/core/display/graph/axis';
import type { Range } from '@/core/display/graph/decimateTrace';
import { getXTicksWithUnit, layoutPlot, type PlotLayout } from '@/features/graph/plotLayout';
import { createElement } from '../dom';
import { getPalette, subscribeToTheme } from '../theme';

/** `layoutPlot` reserves space for labels of this size, in points. */
const LABEL_FONT_SIZE = 11;
const LABEL_GAP = 7;
/** Room for half of the last x label, which can be centered on the plot's right edge. */
const RIGHT_MARGIN = 20;
const MIN_DRAG_PIXELS = 8;

export interface PlotContent {
  xAxis: Axis;
  yAxis: Axis;
  xUnit: string;
  hasEqualAxes?: boolean;
  /** Paints in points, with the origin at the top left of the plot area. */
  paint(context: CanvasRenderingContext2D, layout: PlotLayout): void;
}

export interface PlotEvents {
  /** The position is in points within the plot area; `null` when the pointer has left it. */
  onCursorMove(position: [x: number, y: number] | null): void;
  onSelect(xRange: Range): void;
}

/**
 * A uPlot that fills its node: axes, grid, cursor and drag selection. Layout and painting are the
 * app's own, in points, which grow with the node's font size so that a projector shows them large.
 */
export class Plot {
  readonly node = createElement('div', { class: 'plot' });
  layout: PlotLayout | null = null;
  private plot: UPlot | null = null;
  private content: PlotContent | null = null;
  /** The options that uPlot cannot change after its construction. */
  private fixedOptionsKey = '';
  private pixelsPerPoint = 1;
  private readonly resizeObserver = new ResizeObserver(() => this.redraw());
  private readonly unsubscribeTheme = subscribeToTheme(() => this.redraw());

  constructor(private readonly events: PlotEvents | null = null) {
    this.resizeObserver.observe(this.node);
  }

  show(content: PlotContent): void {
    this.content = content;
    this.redraw();
  }

  /** `x` is in points. A negative value hides the cursor. */
  moveCursor(x: number): void {
    this.plot?.setCursor({ left: x * this.pixelsPerPoint, top: x < 0 ? x : 1 });
  }

  dispose(): void {
    this.resizeObserver.disconnect();
    this.unsubscribeTheme();
    this.plot?.destroy();
  }

  private redraw(): void {
    const { clientWidth: width, clientHeight: height } = this.node;
    if (!this.content || width === 0 || height === 0) return;
    const scale = parseFloat(getComputedStyle(this.node).fontSize) / LABEL_FONT_SIZE;
    const size = { width: width / scale - RIGHT_MARGIN, height: height / scale, fontScale: 1 };
    const layout = layoutPlot(this.content, size, this.content.hasEqualAxes);
    this.layout = layout;
    this.pixelsPerPoint = scale;

    const { left, xAxis, yAxis } = layout;
    const key = [width, height, scale, left, xAxis.isLog, yAxis.isLog].join();
    // uPlot needs a series to lay out its x axis. The content paints the real ones.
    const data: UPlot.AlignedData = [xAxis.domain, [null, null]];
    if (this.plot && key === this.fixedOptionsKey) {
      this.plot.setData(data);
      return this.plot.redraw(false, true);
    }
    this.fixedOptionsKey = key;
    this.plot?.destroy();
    this.plot = new UPlot(this.createOptions(layout, width, height), data, this.node);
  }

  private createOptions(initialLayout: PlotLayout, width: number, height: number): UPlot.Options {
    const scale = this.pixelsPerPoint;
    const getLayout = (): PlotLayout => this.layout ?? initialLayout;
    const createScaleOptions = (name: 'xAxis' | 'yAxis'): UPlot.Scale => ({
      time: false,
      distr: initialLayout[name].isLog ? 3 : 1,
      range: () => getLayout()[name].domain,
    });
    const { left, top } = initialLayout;
    const xAxis = this.createAxis(() => getXTicksWithUnit(getLayout()));
    const yAxis = this.createAxis(() => getLayout().yTicks);
    return {
      width,
      height,
      padding: [top * scale, width - (left + initialLayout.width) * scale, 0, 0],
      legend: { show: false },
      series: [{}, { points: { show: false } }],
      scales: { x: createScaleOptions('xAxis'), y: createScaleOptions('yAxis') },
      axes: [
        { ...xAxis, size: height - (top + initialLayout.height) * scale, grid: { show: false } },
        { ...yAxis, size: left * scale, grid: { stroke: () => getPalette().line, width: 1 } },
      ],
      cursor: {
        show: this.events !== null,
        y: false,
        points: { show: false },
        drag: { x: true, setScale: false, dist: MIN_DRAG_PIXELS },
      },
      hooks: {
        draw: [(plot) => this.paintContent(plot, getLayout())],
        setCursor: [(plot) => this.reportCursor(plot)],
        setSelect: [(plot) => this.reportSelection(plot, getLayout())],
      },
    };
  }

  private createAxis(getTicks: () => Tick[]): UPlot.Axis {
    const { fontSize, fontFamily } = getComputedStyle(this.node);
    return {
      font: `${Math.round(parseFloat(fontSize))}px ${fontFamily}`,
      stroke: () => getPalette().secondaryText,
      gap: LABEL_GAP * this.pixelsPerPoint,
      ticks: { show: false },
      // The ticks are already spaced; uPlot must not drop the axis for lack of room.
      space: 1,
      splits: () => getTicks().map(({ value }) => value),
      filter: (_, splits) => splits,
      values: () => getTicks().map(({ label }) => label),
    };
  }

  private paintContent({ ctx: context, bbox }: UPlot, layout: PlotLayout): void {
    context.save();
    context.translate(bbox.left, bbox.top);
    context.scale(bbox.width / layout.width, bbox.height / layout.height);
    context.beginPath();
    context.rect(0, -1, layout.width, layout.height + 2);
    context.clip();
    this.content?.paint(context, layout);
    context.restore();
  }

  private reportCursor({ cursor: { left = -1, top = -1 } }: UPlot): void {
    const scale = this.pixelsPerPoint;
    this.events?.onCursorMove(left < 0 ? null : [left / scale, top / scale]);
  }

  private reportSelection(plot: UPlot, layout: PlotLayout): void {
    const { left, width } = plot.select;
    plot.setSelect({ left: 0, top: 0, width: 0, height: 0 }, false);
    if (width < MIN_DRAG_PIXELS) return;
    const { invert } = createScale(layout.xAxis, [0, layout.width * this.pixelsPerPoint]);
    this.events?.onSelect([invert(left), invert(left + width)]);
  }
}
