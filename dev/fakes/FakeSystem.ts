import type { DecimalSeparator } from '@/core/common/text';
import type { SystemService } from '@/services/Services';

export class FakeSystem implements SystemService {
  hapticCount = 0;
  keepAwakeCount = 0;
  openSettingsCount = 0;
  decimalSeparator: DecimalSeparator = '.';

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

  readonly getDecimalSeparator = (): DecimalSeparator => this.decimalSeparator;
}
