import type { Simulator } from '../simulation/Simulator';
import { NETWORK_FAULT_SWITCHES } from './network';
import { STORAGE_FAULT_SWITCHES } from './storage';
import type { FaultSwitch } from './FaultSwitch';

export function createFaultSwitches(simulator: Simulator): FaultSwitch[] {
  return [
    {
      label: 'App in the background',
      setEnabled: (isEnabled) => simulator.appState.setInBackground(isEnabled),
    },
    {
      label: 'Phone call',
      setEnabled(isEnabled) {
        if (isEnabled) simulator.failActiveInputs('interrupted');
      },
    },
    {
      label: 'Location services off',
      setEnabled(isEnabled) {
        simulator.isLocationServiceOff = isEnabled;
      },
    },
    ...NETWORK_FAULT_SWITCHES,
    ...STORAGE_FAULT_SWITCHES,
  ];
}
