import type { WidgetContext } from './Widget';

/** Sends a control's values one at a time, and skips those that a newer one has replaced. */
export class RemoteParameter {
  /** While `true`, polled values are out of date and must not move the control. */
  isSending = false;
  private nextValue: number | null = null;

  constructor(private readonly context: WidgetContext) {}

  async setValue(newValue: number): Promise<void> {
    this.nextValue = newValue;
    if (this.isSending) return;
    this.isSending = true;
    const [buffer] = this.context.element.bindings;
    while (this.nextValue !== null) {
      const value = String(this.nextValue);
      this.nextValue = null;
      await this.context.sendCommand({ cmd: 'set', buffer, value });
    }
    this.isSending = false;
  }
}
