import type { SystemService } from '@/services/Services';

export class FakeSystem implements SystemService {
  hapticCount = 0;
  keepAwakeCount = 0;
  openSettingsCount = 0;
  decimalSeparator: '.' | ',' = '.';

  readonly playHaptic = (): void => {
    this.hapticCount += 1;
  };

  readonly keepAwake = (): (() => void) => {
    this.keepAwakeCount += 1;
    return () => {
      this.keepAwakeCount -= 1;
    };
  };

  readonly openSettings = (): void => {
    this.openSettingsCount += 1;
  };

  readonly getDecimalSeparator = (): '.' | ',' => this.decimalSeparator;
}
