import { SpectrogramModel } from '../audio/spectrogram/SpectrogramModel';
import type { RunData } from '../buffers/RunData';
import { getElementVersion } from '../display/getElementVersion';
import type { Range } from '../display/graph/decimateTrace';
import { GraphModel } from '../display/graph/GraphModel';
import {
  describeKeptPoints,
  getBoundValues,
  getReadout,
  getStatus,
  isCoordinateElement,
  isStatusElement,
} from '../display/readouts';
import { getTableData } from '../display/tableData';
import type { ViewElement } from '../experiment/elementSchema';
import type { ViewDefinition } from '../experiment/schema';
import { drawElement } from '../motion/drawElement';
import { packGraph, packSpectrogram } from './packFigures';
import type { ElementData, TableRows } from './protocol';

/** In characters, nearly all of them ASCII. Leaves room for the definition within 50 kB. */
const MAX_JSON_LENGTH = 38_000;
/** Graph columns in one reply, shared by all series. A column yields up to two points. */
const COLUMN_BUDGET = 1600;
const MAX_COLUMN_COUNT = 1000;
const MAX_TABLE_ROW_COUNT = 32;
/** Bounds the retries for a view whose texts alone exceed `MAX_JSON_LENGTH`. */
const MIN_DETAIL = 1 / 16;

interface CachedElement {
  version: number;
  json: string;
}

/** Prepares the display data of one view. An element is prepared again only if its data changed. */
export class ViewModel {
  private readonly graphModels: GraphModel[];
  private readonly spectrogramModels: SpectrogramModel[];
  private readonly seriesCount: number;
  /** By element index. */
  private readonly cache = new Map<number, CachedElement>();
  /** Scales the resolution of all figures. It halves whenever the data exceeds the limit. */
  private detail = 1;

  constructor(
    readonly view: ViewDefinition,
    private readonly run: RunData,
  ) {
    this.graphModels = view.elements.map((element) => new GraphModel(element));
    this.spectrogramModels = view.elements.map((element) => new SpectrogramModel(element));
    this.seriesCount = view.elements
      .filter(({ type }) => type === 'graph')
      .reduce((sum, { bindings }) => sum + Math.max(1, bindings.length - 1), 0);
  }

  /** Returns an `ElementData[]` as JSON. `zoomRanges` holds x ranges by element index. */
  getElementsJson(zoomRanges: ReadonlyMap<number, Range>): string {
    const texts = this.view.elements.map((_, i) => this.getElementJson(i, zoomRanges.get(i)));
    const json = `[${texts.join(',')}]`;
    if (json.length <= MAX_JSON_LENGTH || this.detail <= MIN_DETAIL) return json;
    this.detail /= 2;
    this.cache.clear();
    return this.getElementsJson(zoomRanges);
  }

  private getElementJson(index: number, xDomain: Range | undefined): string {
    const element = this.view.elements[index];
    if (xDomain && element.type === 'graph') {
      // A model of its own, so that one client's zoom does not move the axes of the others.
      return JSON.stringify(this.getGraphData(new GraphModel(element), xDomain));
    }
    const version = getElementVersion(element, this.run);
    const cached = this.cache.get(index);
    if (cached?.version === version) return cached.json;
    const json = JSON.stringify(this.getElementData(element, index));
    this.cache.set(index, { version, json });
    return json;
  }

  private getElementData(element: ViewElement, index: number): ElementData {
    const { run } = this;
    switch (element.type) {
      case 'graph':
        return this.getGraphData(this.graphModels[index]);
      case 'spectrogram': {
        const data = this.spectrogramModels[index].getData(run);
        return { type: 'spectrogram', spectrogram: packSpectrogram(data, 1 / this.detail) };
      }
      case 'table':
        return { type: 'table', table: this.getTableRows(element) };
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
      case 'button':
        return {
          type: 'status',
          status: { text: describeKeptPoints(element, run), detail: '', tone: 'good' },
        };
      case 'camera':
        return { type: 'none' };
    }
  }

  private getTableRows(element: ViewElement): TableRows {
    const { columns, startIndex, endIndex } = getTableData(element, this.run);
    const length = Math.min(endIndex - startIndex, MAX_TABLE_ROW_COUNT * this.detail);
    return {
      columns: columns.map(({ name, unit }) => ({ name, unit })),
      rows: Array.from({ length }, (_, i) => columns.map((c) => c.formatCell(endIndex - 1 - i))),
      endIndex,
    };
  }

  private getGraphData(model: GraphModel, xDomain?: Range): ElementData {
    const columnCount = this.detail * Math.min(MAX_COLUMN_COUNT, COLUMN_BUDGET / this.seriesCount);
    const data = model.getData(this.run, Math.ceil(columnCount), { xDomain });
    return { type: 'graph', graph: packGraph(data) };
  }
}
