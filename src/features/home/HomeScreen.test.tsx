import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BUILT_IN_EXPERIMENTS } from '@/experiments';
import { press, renderApp, searchHome } from '@test/renderApp';

it('lists the categories and the empty personal sections', async () => {
  await renderApp();
  await screen.findByText('No custom experiments yet');

  // FlashList positions its cells absolutely, so their order in the tree means nothing.
  const actual = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(new Set(actual)).toEqual(
    new Set([
      'Experiments',
      'Raw sensors',
      'Mechanics',
      'Acoustics',
      'Light',
      'Location',
      'My experiments',
      'Saved runs',
    ]),
  );
});

it('finds an experiment by its sensor, in any letter case', async () => {
  await renderApp();
  await searchHome(' GYRO string ');

  expect(screen.getByText('Pendulum')).toBeOnTheScreen();
  expect(screen.queryByText('Sonar')).toBeNull();
});

it('says when nothing matches', async () => {
  await renderApp();
  await searchHome('dinosaur');

  expect(await screen.findByText('Nothing matches “dinosaur”')).toBeOnTheScreen();
});

it('leaves no listener, timer or sensor behind after 200 experiments were opened and closed', async () => {
  const { clock, simulator, services, advance } = await renderApp();
  await searchHome('nothing to list');
  const countResources = () => ({
    listenerCount: simulator.appState.changes.listenerCount,
    timerCount: clock.timerCount,
    inputCount: simulator.activeInputs.size,
    keepAwakeCount: services.system.keepAwakeCount,
  });
  const expected = countResources();

  for (let index = 0; index < 200; index++) {
    const { id } = BUILT_IN_EXPERIMENTS[index % BUILT_IN_EXPERIMENTS.length];
    await act(async () => router.push(`/experiment/${id}`));
    await press('Play');
    await advance(0.05);
    await act(async () => router.back());
  }
  await advance(1);

  expect(countResources()).toEqual(expected);
});

it('leaves no socket behind after experiments were closed with remote access on', async () => {
  const { services, advance } = await renderApp();
  await searchHome('nothing to list');
  const clients = [];

  for (const { id } of BUILT_IN_EXPERIMENTS.slice(0, 5)) {
    await act(async () => router.push(`/experiment/${id}`));
    await press('Remote');
    await press('Control from a browser', 'switch');
    await advance(0);
    clients.push(services.network.connect());
    await act(async () => router.back());
    await advance(0);
  }

  expect(services.network.listeners.size).toBe(0);
  expect(clients.map(({ isClosed }) => isClosed)).toEqual([true, true, true, true, true]);
});

it('leaves no Skia image behind after a spectrogram was opened and closed', async () => {
  const { advance } = await renderApp();
  await searchHome('nothing to list');
  const makeImage = jest.spyOn(Skia.Image, 'MakeImage');

  await act(async () => router.push('/experiment/audio-spectrum'));
  await fireEvent(screen.getByLabelText('History spectrogram, no values'), 'layout', {
    nativeEvent: { layout: { width: 326, height: 190 } },
  });
  await press('Play');
  for (let tick = 0; tick < 6; tick++) await advance(0.1);
  await act(async () => router.back());
  await press(/^Discard/);

  const images = makeImage.mock.results.map(({ value }) => value);
  expect(images.length).toBeGreaterThan(2);
  const getDisposalFlags = () => images.map(({ ref }) => ref.isDeleted());
  await waitFor(() => expect(getDisposalFlags()).toEqual(images.map(() => true)));
});

it('lies beneath the route that launched the app', async () => {
  await renderApp('/settings');

  await act(async () => router.back());

  expect(await screen.findByRole('heading', { name: 'Experiments' })).toBeOnTheScreen();
});
