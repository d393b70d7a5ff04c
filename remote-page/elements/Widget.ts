import { type DataOrigin, getEmptyHint } from '@/core/display/getEmptyHint';
import type { Range } from '@/core/display/graph/decimateTrace';
import type { ViewElement } from '@/core/experiment/elementSchema';
import type { ElementData, RemoteStatus } from '@/core/remote/protocol';
import type { Command } from '../PhoneClient';

export interface ViewActions {
  canControl: boolean;
  /** Resolves when the phone has answered. The screen shows a refusal. */
  sendCommand(command: Command): Promise<void>;
  getZoom(elementIndex: number): Range | null;
  setZoom(elementIndex: number, range: Range | null): void;
}

export interface WidgetContext extends ViewActions {
  element: ViewElement;
  /** Of `element` within its view. */
  index: number;
}

/** The page's rendering of one view element. */
export interface Widget {
  readonly node: HTMLElement;
  update?(data: ElementData, status: RemoteStatus): void;
  dispose?(): void;
}

export function getValues(data: ElementData): number[] {
  return data.type === 'values' ? data.values.map((value) => value ?? NaN) : [];
}

export function getPlotHint(origin: DataOrigin, status: RemoteStatus, canControl: boolean): string {
  const hasStarted = status.durationSeconds > 0;
  if (canControl) return getEmptyHint(origin, hasStarted);
  return hasStarted ? 'No values yet' : 'Waiting for the measurement to start';
}
