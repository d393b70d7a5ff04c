import { createRoot } from 'react-dom/client';
import { createSystemClock } from '@/core/common/Clock';
import { registerApp } from '@/registerApp';
import { FakeSystem } from '../fakes/FakeSystem';
import { getSimulatedServices } from '../fakes/getSimulatedServices';
import { Simulator } from '../simulation/Simulator';
import { BrowserFiles } from './BrowserFiles';
import { createPreviewNetworkServices } from './network';
import { chooseSceneForPage, SimulatorPanel } from './SimulatorPanel';
import { createPreviewStorageServices } from './storage';

declare global {
  /** Lets browser tests and the console switch faults on. */
  var simulator: Simulator;
}

export async function mountPreview(): Promise<void> {
  const simulator = new Simulator(createSystemClock());
  simulator.chooseScene = chooseSceneForPage;
  globalThis.simulator = simulator;

  const panelContainer = document.createElement('aside');
  document.body.prepend(panelContainer);
  Object.assign(document.body.style, { display: 'flex', flexDirection: 'column' });
  document.getElementById('root')?.style.setProperty('min-height', '0');
  createRoot(panelContainer).render(<SimulatorPanel simulator={simulator} />);

  registerApp({
    ...getSimulatedServices(simulator),
    ...createPreviewNetworkServices(),
    ...(await createPreviewStorageServices()),
    files: new BrowserFiles(),
    system: new FakeSystem(),
  });
}
