import { Emitter } from '@/core/common/Emitter';
import type { AppStateService } from '@/core/session/ports';

export class FakeAppState implements AppStateService {
  readonly changes = new Emitter<boolean>();
  readonly subscribe = this.changes.subscribe;
  private isBackgrounded = false;

  isInBackground(): boolean {
    return this.isBackgrounded;
  }

  setInBackground(isInBackground: boolean): void {
    this.isBackgrounded = isInBackground;
    this.changes.emit(isInBackground);
  }
}
