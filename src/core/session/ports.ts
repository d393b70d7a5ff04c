import type { Clock } from '../common/Clock';
import type { Unsubscribe } from '../common/Emitter';
import type { SampleBatch } from '../engine/SampleBatch';
import type { InputKind, PermissionKind } from '../experiment/inputKinds';
import type { InputDefinition } from '../experiment/schema';
import type { AudioOutputService } from './audioOutput';

/** `servicesOff`: location services are off. `interrupted`: a call or another app took over. */
export type InputFailure = 'failed' | 'interrupted' | 'servicesOff';

export interface InputContext {
  /** `batch.times` are in seconds of `Clock.getSeconds`. The batch is copied before this returns. */
  deliver(batch: SampleBatch): void;
  /** Stops the run and tells the user why. */
  fail(failure: InputFailure): void;
  /** Returns the current value of a parameter id or a constant. */
  getOperandValue(operand: string): number;
}

/** Releases the hardware. */
export type StopInput = () => void;

export interface InputSource {
  isAvailable(): Promise<boolean>;
  /** May be called for several inputs of one kind at a time. A rejection counts as `failed`. */
  start(input: InputDefinition, context: InputContext): Promise<StopInput>;
}

/** A kind without a source counts as missing hardware. */
export type InputSources = Partial<Record<InputKind, InputSource>>;

export interface PermissionService {
  /** Never prompts. */
  isGranted(): Promise<boolean>;
  /** Prompts if the system still allows it. Resolves to whether access is granted. */
  request(): Promise<boolean>;
}

/** A kind without a service needs no permission on this platform. */
export type PermissionServices = Partial<Record<PermissionKind, PermissionService>>;

export interface AppStateService {
  isInBackground(): boolean;
  subscribe(listener: (isInBackground: boolean) => void): Unsubscribe;
}

/** The part of `Services` that a run needs. */
export interface SessionServices {
  clock: Clock;
  appState: AppStateService;
  inputs: InputSources;
  permissions: PermissionServices;
  audioOutput: AudioOutputService;
}
