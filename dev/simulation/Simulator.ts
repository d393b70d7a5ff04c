import type { Clock } from '@/core/common/Clock';
import { INPUT_KINDS, type InputKind, type PermissionKind } from '@/core/experiment/inputKinds';
import type { InputDefinition } from '@/core/experiment/schema';
import { HAPTIC_SETTLE_SECONDS } from '@/core/session/RunSession';
import type {
  InputContext,
  InputFailure,
  InputSource,
  SessionServices,
  StopInput,
} from '@/core/session/ports';
import { FakeAppState } from '../fakes/FakeAppState';
import { FakeSpeaker } from '../fakes/FakeSpeaker';
import { Random } from './Random';
import type { Scene } from './Scene';
import { SCENES } from './scenes';

export const PERMISSION_KINDS: readonly PermissionKind[] = [
  'microphone',
  'camera',
  'location',
  'motion',
];
const DELIVERY_INTERVAL_SECONDS = 0.05;

/** A simulated phone: its sensors play a scene, and its faults can be switched on. */
export class Simulator implements SessionServices {
  /** Called at each Play. Inputs that the scene lacks come from the default scenes. */
  chooseScene: () => Scene | undefined = () => undefined;
  seed = 1;
  readonly missingKinds = new Set<InputKind>();
  readonly deniedPermissions = new Set<PermissionKind>();
  /** These inputs start, but deliver nothing. */
  readonly silentKinds = new Set<InputKind>();
  isLocationServiceOff = false;
  readonly activeInputs = new Map<InputContext, InputDefinition>();

  readonly appState = new FakeAppState();
  readonly audioOutput: FakeSpeaker;
  readonly inputs = Object.fromEntries(INPUT_KINDS.map((kind) => [kind, this.createSource(kind)]));
  readonly permissions = Object.fromEntries(
    PERMISSION_KINDS.map((permission) => {
      const isGranted = async (): Promise<boolean> => !this.deniedPermissions.has(permission);
      return [permission, { isGranted, request: isGranted }];
    }),
  );

  constructor(readonly clock: Clock) {
    this.audioOutput = new FakeSpeaker(clock);
  }

  failActiveInputs(failure: InputFailure): void {
    for (const context of [...this.activeInputs.keys()]) context.fail(failure);
  }

  private createSource(kind: InputKind): InputSource {
    return {
      isAvailable: async () => !this.missingKinds.has(kind),
      start: async (input, context) => this.startInput(input, context),
    };
  }

  private startInput(input: InputDefinition, context: InputContext): StopInput {
    const { kind } = input;
    if (kind === 'location' && this.isLocationServiceOff) context.fail('servicesOff');
    const defaultScene = SCENES.find((scene) => scene.isDefault && scene.signals[kind]);
    const createSignal = this.chooseScene()?.signals[kind] ?? defaultScene?.signals[kind];
    if (!createSignal) throw new Error(`a scene must simulate the input kind "${kind}"`);

    const generateSamples = createSignal({
      input,
      random: new Random(this.seed * INPUT_KINDS.length + INPUT_KINDS.indexOf(kind)),
      getOperandValue: context.getOperandValue,
      speaker: this.audioOutput,
    });
    // Scene time equals run time in the first segment of a run without a countdown.
    const originSeconds = this.clock.getSeconds() + HAPTIC_SETTLE_SECONDS;
    const cancelTimer = this.clock.setInterval(() => {
      const batch = generateSamples(Math.max(0, this.clock.getSeconds() - originSeconds));
      if (this.silentKinds.has(kind)) return;
      const times = Float64Array.from(batch.times).map((time) => time + originSeconds);
      context.deliver({ ...batch, times });
    }, DELIVERY_INTERVAL_SECONDS);

    this.activeInputs.set(context, input);
    return () => {
      cancelTimer();
      this.activeInputs.delete(context);
    };
  }
}
