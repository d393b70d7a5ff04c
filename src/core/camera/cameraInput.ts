import { clamp } from '../common/numbers';
import type { SampleBatch } from '../engine/SampleBatch';
import type { InputDefinition } from '../experiment/schema';
import type { AreaMeasures, MeasuredArea } from './measureFrame';

export const MIN_REGION_PERCENT = 10;
export const MAX_REGION_PERCENT = 100;
export const DEFAULT_REGION_PERCENT = 50;

/** Without a `cameraRegion`, a row spans the whole frame and a region has the default size. */
export function getMeasuredArea(
  { cameraMeasure, cameraRegion }: InputDefinition,
  getOperandValue: (operand: string) => number,
): MeasuredArea {
  const isRow = cameraMeasure === 'rowLuminance';
  const percent = cameraRegion === null ? NaN : getOperandValue(cameraRegion);
  if (Number.isNaN(percent)) {
    return { isRow, sizePercent: isRow ? MAX_REGION_PERCENT : DEFAULT_REGION_PERCENT };
  }
  const sizePercent = clamp(percent, MIN_REGION_PERCENT, MAX_REGION_PERCENT);
  return { isRow, sizePercent };
}

/** Equal areas have equal keys. */
export function getAreaKey({ isRow, sizePercent }: MeasuredArea): string {
  return `${isRow ? 'row' : 'region'}:${sizePercent}`;
}

/** Selects the input's measure from each frame's measures. */
export function createCameraBatch(
  { cameraMeasure }: InputDefinition,
  times: readonly number[],
  measuresByFrame: readonly AreaMeasures[],
): SampleBatch {
  const clipping = measuresByFrame.map((measures) => measures.clipping);
  if (cameraMeasure === 'rowLuminance') {
    const frames = measuresByFrame.flatMap((m) => ('rowLuminance' in m ? [m.rowLuminance] : []));
    return { times, channels: { clipping }, frames };
  }
  const value = measuresByFrame.map((m) => ('luma' in m && cameraMeasure ? m[cameraMeasure] : NaN));
  return { times, channels: { value, clipping } };
}
