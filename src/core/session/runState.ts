import type { InputKind, PermissionKind } from '../experiment/inputKinds';
import type { InputFailure } from './ports';

export type RunStatus = 'idle' | 'countdown' | 'running' | 'paused' | 'finished';

/** Why a run did not start, or stopped without the user asking. */
export type RunProblem =
  | { type: 'permissionDenied'; permission: PermissionKind }
  | { type: 'unavailable' | 'silent' | InputFailure; source: InputKind | 'speaker' }
  | { type: 'background' }
  | { type: 'bufferFull' };

export interface RunState {
  status: RunStatus;
  problem: RunProblem | null;
}

export type RunEvent =
  | { type: 'start'; hasDelay: boolean }
  | { type: 'countdownEnd' }
  | { type: 'pause'; problem: RunProblem | null }
  | { type: 'finish'; problem: RunProblem | null }
  | { type: 'dismissProblem' }
  | { type: 'clear' };

export const INITIAL_RUN_STATE: RunState = { status: 'idle', problem: null };

export function isActive(status: RunStatus): boolean {
  return status === 'countdown' || status === 'running';
}

export function reduceRunState(state: RunState, event: RunEvent): RunState {
  const { status } = state;
  switch (event.type) {
    case 'start':
      if (status === 'idle' && event.hasDelay) return { status: 'countdown', problem: null };
      return status === 'idle' || status === 'paused'
        ? { status: 'running', problem: null }
        : state;
    case 'countdownEnd':
      return status === 'countdown' ? { status: 'running', problem: null } : state;
    case 'pause':
      if (status === 'finished') return state;
      return {
        status: status === 'running' || status === 'paused' ? 'paused' : 'idle',
        problem: event.problem,
      };
    case 'finish':
      return status === 'running' ? { status: 'finished', problem: event.problem } : state;
    case 'dismissProblem':
      return { status, problem: null };
    case 'clear':
      return INITIAL_RUN_STATE;
  }
}
