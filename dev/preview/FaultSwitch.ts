/** A checkbox of the simulator panel. */
export interface FaultSwitch {
  label: string;
  setEnabled(isEnabled: boolean): void;
}
