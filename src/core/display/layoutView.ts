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

/** Figures take the second column on a wide screen. */
export function isFigureBlock(block: ViewBlock): boolean {
  return block.type === 'element' && FIGURE_TYPES.includes(block.element.type);
}
