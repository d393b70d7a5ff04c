import { getCombinedVersion, type RunData } from '../buffers/RunData';
import type { Range } from '../display/graph/decimateTrace';
import { GraphModel } from '../display/graph/GraphModel';
import {
  getBoundValues,
  getReadout,
  getStatus,
  isCoordinateElement,
  isStatusElement,
} from '../display/readouts';
import { getTableData } from '../display/tableData';
import { getBoundBufferIds, type ViewElement } from '../experiment/elementSchema';
import type { ViewDefinition } from '../experiment/schema';
import { drawElement } from '../motion/drawElement';
import { packValues } from './packValues';
import type { ElementData, PackedGraph, TableRows } from './protocol';

/** In characters, nearly all of them ASCII. Leaves room for the HTTP head within 50 kB. */
const MAX_REPLY_LENGTH = 46_000;
/** Graph columns in one reply, shared by all series. A column yields up to two points. */
const COLUMN_BUDGET = 1600;
const MAX_COLUMN_COUNT = 1000;
const MAX_TABLE_ROW_COUNT = 32;
/** Bounds the retries for a view whose texts alone exceed `MAX_REPLY_LENGTH`. */
const MIN_DETAIL = 1 / 16;

interface CachedElement {
  version: number;
  json: string;
}

/** Prepares the display data of one view. An element is prepared again only if its data changed. */
export class ViewModel {
  private readonly graphModels: GraphModel[];
  private readonly seriesCount: number;
  /** By element index and detail. */
  private readonly cache = new Map<string, CachedElement>();

  constructor(
    readonly view: ViewDefinition,
    private readonly run: RunData,
  ) {
    this.graphModels = view.elements.map((element) => new GraphModel(element));
    this.seriesCount = view.elements
      .filter(({ type }) => type === 'graph')
      .reduce((sum, { bindings }) => sum + Math.max(1, bindings.length - 1), 0);
  }

  /** Returns an `ElementData[]` as JSON, in as much detail as fits beside `reservedLength`. */
  getElementsJson(zoomRanges: ReadonlyMap<number, Range>, reservedLength: number): string {
    for (let detail = 1; ; detail /= 2) {
      const texts = this.view.elements.map((_, index) =>
        this.getElementJson(index, detail, zoomRanges.get(index)),
      );
      const json = `[${texts.join(',')}]`;
      if (json.length + reservedLength <= MAX_REPLY_LENGTH || detail <= MIN_DETAIL) return json;
    }
  }

  private getElementJson(index: number, detail: number, xDomain: Range | undefined): string {
    const element = this.view.elements[index];
    if (xDomain && element.type === 'graph') {
      // A model of its own, so that one client's zoom does not move the axes of the others.
      const graph = this.packGraph(new GraphModel(element), detail, xDomain);
      return JSON.stringify({ type: 'graph', graph } satisfies ElementData);
    }
    const key = `${index} ${detail}`;
    const version = getCombinedVersion(this.run, getBoundBufferIds(element));
    const cached = this.cache.get(key);
    if (cached?.version === version) return cached.json;
    const json = JSON.stringify(this.getElementData(element, index, detail));
    this.cache.set(key, { version, json });
    return json;
  }

  private getElementData(element: ViewElement, index: number, detail: number): ElementData {
    const { run } = this;
    switch (element.type) {
      case 'graph':
        return { type: 'graph', graph: this.packGraph(this.graphModels[index], detail) };
      case 'table':
        return { type: 'table', table: this.getTableRows(element, detail) };
      case 'value':
        // The page formats coordinates itself, because each browser can switch their format.
        return isCoordinateElement(element)
          ? { type: 'values', values: getBoundValues(element.bindings, run) }
          : { type: 'readout', readout: getReadout(element, run) };
      case 'info':
        return isStatusElement(element)
          ? { type: 'status', status: getStatus(element, run) }
          : { type: 'none' };
      case 'slider':
      case 'dropdown':
      case 'toggle':
        return { type: 'values', values: getBoundValues(element.bindings, run) };
      case 'vector':
      case 'dial':
        return { type: 'drawing', drawing: drawElement(element, run) };
      case 'spectrogram':
      case 'button':
      case 'camera':
        return { type: 'none' };
    }
  }

  private getTableRows(element: ViewElement, detail: number): TableRows {
    const { columns, startIndex, endIndex } = getTableData(element, this.run);
    const length = Math.min(endIndex - startIndex, MAX_TABLE_ROW_COUNT * detail);
    return {
      columns: columns.map(({ name, unit }) => ({ name, unit })),
      rows: Array.from({ length }, (_, i) => columns.map((c) => c.formatCell(endIndex - 1 - i))),
      endIndex,
    };
  }

  private packGraph(model: GraphModel, detail: number, xDomain?: Range): PackedGraph {
    const columnCount = detail * Math.min(MAX_COLUMN_COUNT, COLUMN_BUDGET / this.seriesCount);
    const data = model.getData(this.run, Math.ceil(columnCount), { xDomain });
    const series = data.series.map(({ x, y, ...style }) => ({
      ...style,
      x: packValues(x, data.xAxis),
      y: packValues(y, data.yAxis),
    }));
    return { ...data, series };
  }
}
