import type { ElementType, ViewElement } from '../experiment/elementSchema';
import { isCoordinateElement, isStatusElement } from './readouts';

export type ViewBlock =
  /** A prominent value, with the status that directly follows it. */
  | { type: 'result'; element: ViewElement; status: ViewElement | null }
  /** Consecutive small values, side by side. */
  | { type: 'tiles'; elements: ViewElement[] }
  | { type: 'element'; element: ViewElement };

const FIGURE_TYPES: readonly ElementType[] = [
  'graph',
  'spectrogram',
  'vector',
  'dial',
  'table',
  'camera',
];
const MIN_STACKED_GRAPH_HEIGHT = 200;

/** Groups a view's elements into the blocks that the app and the remote page draw. */
export function layoutView(elements: readonly ViewElement[]): ViewBlock[] {
  const blocks: ViewBlock[] = [];
  for (const element of elements) {
    const previous: ViewBlock | undefined = blocks[blocks.length - 1];
    if (element.type === 'value' && (element.prominent || isCoordinateElement(element))) {
      blocks.push({ type: 'result', element, status: null });
    } else if (element.type === 'value') {
      if (previous?.type === 'tiles') previous.elements.push(element);
      else blocks.push({ type: 'tiles', elements: [element] });
    } else if (isStatusElement(element) && previous?.type === 'result' && !previous.status) {
      previous.status = element;
    } else {
      blocks.push({ type: 'element', element });
    }
  }
  return blocks;
}

export type WideLayout =
  | { type: 'column' }
  /** Figures on the right. A left column that holds only tiles is narrow. */
  | { type: 'split'; left: ViewBlock[]; right: ViewBlock[]; isLeftNarrow: boolean }
  /** Two blocks per row. */
  | { type: 'grid'; rows: ViewBlock[][] };

/** Arranges blocks for a wide screen. Graphs stay in one column if all fit `height`, in points. */
export function getWideLayout(blocks: readonly ViewBlock[], height: number): WideLayout {
  const right = blocks.filter(isFigureBlock);
  const left = blocks.filter((block) => !isFigureBlock(block));
  if (left.length > 0 && right.length > 0) {
    return { type: 'split', left, right, isLeftNarrow: left.every(({ type }) => type === 'tiles') };
  }
  const hasOnlyGraphs = blocks.every(
    (block) => block.type === 'element' && block.element.type === 'graph',
  );
  if (right.length < 2 || (hasOnlyGraphs && blocks.length * MIN_STACKED_GRAPH_HEIGHT <= height)) {
    return { type: 'column' };
  }
  const rowCount = Math.ceil(blocks.length / 2);
  return {
    type: 'grid',
    rows: Array.from({ length: rowCount }, (_, i) => blocks.slice(2 * i, 2 * i + 2)),
  };
}

/** Figures take the second column on a wide screen. */
export function isFigureBlock(block: ViewBlock): boolean {
  return block.type === 'element' && FIGURE_TYPES.includes(block.element.type);
}
