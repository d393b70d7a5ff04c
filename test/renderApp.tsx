import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { ServicesContext } from '@/services/ServicesContext';
import { FakeFiles } from '@dev/fakes/FakeFiles';
import { FakeSystem } from '@dev/fakes/FakeSystem';
import { getSimulatedServices } from '@dev/fakes/getSimulatedServices';
import { ManualClock } from '@dev/fakes/ManualClock';
import { FakeNetwork } from '@dev/fakes/network';
import { createFakeStorageServices } from '@dev/fakes/storage';
import { findSceneForExperiment } from '@dev/simulation/scenes';
import { Simulator } from '@dev/simulation/Simulator';

/** Creates a freshly installed, simulated phone. Render it twice to restart the app. */
export async function createTestPhone() {
  const clock = new ManualClock();
  const simulator = new Simulator(clock);
  const services = {
    ...getSimulatedServices(simulator),
    network: new FakeNetwork(),
    ...(await createFakeStorageServices()),
    files: new FakeFiles(),
    system: new FakeSystem(),
  };
  const advance = (seconds: number) => act(() => clock.advance(seconds));
  return { clock, simulator, services, advance };
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/** Renders the real routes. `/experiment/<id>` also selects that built-in's scene. */
export async function renderApp(initialUrl = '/', existingPhone?: TestPhone) {
  const phone = existingPhone ?? (await createTestPhone());
  const scene = findSceneForExperiment(initialUrl.split('/').pop()!);
  if (scene && !phone.simulator.chooseScene()) phone.simulator.chooseScene = () => scene;

  const app = await renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={phone.services}>{children}</ServicesContext>,
  });
  await phone.advance(0);
  return { ...phone, app };
}

/** Presses the control with this role and accessible name, once it has appeared. */
export async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

/** Replaces the text of the field with this label, once it has appeared. */
export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function searchHome(query: string) {
  return enterText('Search experiments and runs', query);
}

/** Returns the accessible names of the x, y and z readouts, which include their values. */
export function getAxisReadoutLabels() {
  return screen.getAllByLabelText(/^[xyz]: /).map((readout) => readout.props['aria-label']);
}

/** Counts saved runs and drafts. */
export async function countRuns({ services }: TestPhone) {
  return (await services.database.execute('SELECT id FROM runs')).length;
}
