import type { RunData } from '../buffers/RunData';
import { getBoundValues, getElementUnit } from '../display/readouts';
import type { ViewElement } from '../experiment/elementSchema';
import { drawCompass } from './drawCompass';
import { drawGauge } from './drawGauge';
import type { Drawing } from './drawing';
import { drawLevel } from './drawLevel';
import { drawVector } from './drawVector';

/** Draws a `vector` or `dial` element with the latest values of its bindings. */
export function drawElement(element: ViewElement, run: Pick<RunData, 'buffers'>): Drawing {
  const [first, second = 0, third = 0] = getBoundValues(element.bindings, run);
  const { min, max, decimals } = element;
  const unit = getElementUnit(element, run);
  if (element.type === 'vector') return drawVector([first, second, third], { max, unit, decimals });
  switch (element.dialStyle) {
    case 'gauge':
      return drawGauge(first, { min, max, unit, decimals });
    case 'compass':
      return drawCompass(first);
    case 'level':
      return drawLevel(first, second, max);
  }
}
