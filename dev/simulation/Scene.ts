import type { SampleBatch } from '@/core/engine/SampleBatch';
import type { InputKind } from '@/core/experiment/inputKinds';
import type { InputDefinition } from '@/core/experiment/schema';
import type { FakeSpeaker } from '../fakes/FakeSpeaker';
import type { Random } from './Random';

export interface SignalContext {
  input: InputDefinition;
  random: Random;
  getOperandValue(operand: string): number;
  speaker: FakeSpeaker;
}

/** Returns the samples since the previous call, up to `endSeconds` of scene time. */
export type SignalGenerator = (endSeconds: number) => SampleBatch;

export type SignalFactory = (context: SignalContext) => SignalGenerator;

/** A physical situation. Its time starts at 0 with each Play. */
export interface Scene {
  id: string;
  title: string;
  /** The built-ins for which the preview picks this scene. */
  experimentIds: readonly string[];
  /** A default scene supplies the inputs that the chosen scene lacks. */
  isDefault?: boolean;
  signals: Partial<Record<InputKind, SignalFactory>>;
}
