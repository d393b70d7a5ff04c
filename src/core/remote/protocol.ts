import type { Readout, Status } from '../display/readouts';
import type { ViewDefinition } from '../experiment/schema';
import type { Drawing } from '../motion/drawing';
import type { ProblemText } from '../session/describeProblem';
import type { RunStatus } from '../session/runState';
import type { PackedGraph, PackedSpectrogram } from './packFigures';

export const CODE_LENGTH = 6;
/** A random id that a page sends with each request, so that the phone can count browsers. */
export const CLIENT_ID_HEADER = 'x-client-id';

export type Role = 'control' | 'watch';

export type CommandResult = { result: true } | { result: false; error: string };

/** The reply to `GET /view`. */
export interface ViewReply {
  /** Left out if the request's `session` parameter names the current session. */
  definition?: RemoteDefinition;
  status: RemoteStatus;
  /** One entry for each element of the requested view. */
  elements: ElementData[];
}

export interface RemoteDefinition {
  /** Changes each time the server starts. */
  session: string;
  title: string;
  role: Role;
  watchCode: string;
  viewTitles: string[];
  /** The requested view, with the label and unit of each element filled in. */
  view: ViewDefinition;
}

export interface RemoteStatus {
  state: RunStatus;
  durationSeconds: number;
  countdownSeconds: number;
  /** Increases with each Clear. */
  generation: number;
  problem: ProblemText | null;
}

/** JSON has no NaN: `null` stands for it in every list of numbers. */
export type ElementData =
  | { type: 'none' }
  | { type: 'values'; values: (number | null)[] }
  | { type: 'readout'; readout: Readout }
  | { type: 'status'; status: Status }
  | { type: 'graph'; graph: PackedGraph }
  | { type: 'spectrogram'; spectrogram: PackedSpectrogram }
  | { type: 'drawing'; drawing: Drawing }
  | { type: 'table'; table: TableRows };

export interface TableRows {
  columns: { name: string; unit: string }[];
  /** The latest rows, newest first. */
  rows: string[][];
  /** The number of the newest row, counted from 1. */
  endIndex: number;
}

/** `host` is `<address>:<port>`. */
export function formatRemoteUrl(host: string, code: string): string {
  return code ? `http://${host}/${code}` : `http://${host}`;
}
