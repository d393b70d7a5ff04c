import type { Range } from '@/core/display/graph/decimateTrace';
import type { Trace } from '@/core/display/graph/traces';
import type { Sample } from '@/core/inspector/cursors';

/** The cursors on the inspected series. */
export interface Selection {
  trace: Trace;
  /** One or two. */
  cursors: Sample[];
  /** The x range between the cursors. */
  range: Range;
  /** Changes when the samples within `range` may have changed. */
  key: string;
  stepCursor(cursorIndex: number, direction: -1 | 1): void;
}
