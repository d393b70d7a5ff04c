import { scaleLinear, scaleLog } from 'd3-scale';
import type { ViewElement } from '../experiment/elementSchema';

export interface SliderScale {
  /** Maps a value to a thumb position from 0 to 1. */
  toPosition(value: number): number;
  /** Maps a thumb position to a value on the slider's steps. */
  toValue(position: number): number;
  /** Enough decimals to tell two steps apart. */
  decimals: number;
}

export function createSliderScale(element: ViewElement): SliderScale {
  const { min, max, logScale } = element;
  const step = element.step || 10 ** -element.decimals;
  const scale = (logScale ? scaleLog() : scaleLinear()).domain([min, max]).clamp(true);
  return {
    toPosition: (value) => scale(value) || 0,
    toValue(position) {
      const value = min + Math.round((scale.invert(position) - min) / step) * step;
      return Math.min(max, Number(value.toPrecision(12)));
    },
    decimals: Math.min(12, Math.max(element.decimals, -Math.floor(Math.log10(step)))),
  };
}
