import type { Axis } from '../display/graph/axis';
import type { Range } from '../display/graph/decimateTrace';
import type { Viewport } from '../display/graph/GraphModel';

export type AxisName = 'x' | 'y';

export interface ViewportState extends Viewport {
  /** Whether the x domain keeps its width and ends at the newest sample. */
  isFollowing: boolean;
}

/** `shown` is the axis on screen, from which an automatic domain becomes a fixed one. */
export type ViewportAction =
  /** A `factor` above 1 zooms in. `focus` stays fixed: 0 is the domain's start, 1 its end. */
  | { type: 'zoom'; axis: AxisName; shown: Axis; factor: number; focus: number }
  /** Moves the domain by `fraction` of its width. */
  | { type: 'pan'; axis: AxisName; shown: Axis; fraction: number }
  | { type: 'setLog'; axis: AxisName; isLog: boolean }
  | { type: 'setFollowing'; shown: Axis; isFollowing: boolean }
  | { type: 'reset' };

export const INITIAL_VIEWPORT: ViewportState = { xDomain: null, yDomain: null, isFollowing: false };

/** Beyond these limits, doubles can no longer tell the ticks apart, or overflow. */
const MIN_RELATIVE_SPAN = 1e-9;
const MIN_SPAN = 1e-12;
const MAX_MAGNITUDE = 1e18;

export function reduceViewport(state: ViewportState, action: ViewportAction): ViewportState {
  switch (action.type) {
    case 'zoom': {
      const { factor, focus } = action;
      const start = focus - focus / factor;
      return changeDomain(state, action, [start, start + 1 / factor]);
    }
    case 'pan': {
      const panned = changeDomain(state, action, [action.fraction, 1 + action.fraction]);
      return { ...panned, isFollowing: state.isFollowing && action.axis === 'y' };
    }
    case 'setLog':
      return action.axis === 'x'
        ? { ...state, isLogX: action.isLog, xDomain: null, isFollowing: false }
        : { ...state, isLogY: action.isLog, yDomain: null };
    case 'setFollowing':
      return { ...state, isFollowing: action.isFollowing, xDomain: action.shown.domain };
    case 'reset':
      return { ...state, ...INITIAL_VIEWPORT };
  }
}

/** Returns the viewport to draw, given the x value of the newest sample. */
export function resolveViewport(state: ViewportState, newestX: number): Viewport {
  if (!state.isFollowing || !state.xDomain || !Number.isFinite(newestX)) return state;
  return { ...state, xDomain: [newestX - (state.xDomain[1] - state.xDomain[0]), newestX] };
}

/** `fractions` are the ends of the new domain within the current one. */
function changeDomain(
  state: ViewportState,
  { axis, shown }: { axis: AxisName; shown: Axis },
  fractions: Range,
): ViewportState {
  const key = axis === 'x' ? 'xDomain' : 'yDomain';
  // Several gesture events may arrive between two renders, so the state's own domain comes first.
  const isShownCurrent = axis === 'x' && state.isFollowing;
  const [start, end] = (isShownCurrent ? null : state[key]) ?? shown.domain;
  const [min, max] = fractions.map((fraction) =>
    shown.isLog ? start * (end / start) ** fraction : start + (end - start) * fraction,
  );
  const magnitude = Math.max(Math.abs(min), Math.abs(max));
  const isUsable =
    magnitude < MAX_MAGNITUDE &&
    max - min > Math.max(MIN_SPAN, magnitude * MIN_RELATIVE_SPAN) &&
    (!shown.isLog || min > MIN_SPAN);
  return isUsable ? { ...state, [key]: [min, max] } : state;
}
