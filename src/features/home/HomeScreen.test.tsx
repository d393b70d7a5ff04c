import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BUILT_IN_EXPERIMENTS } from '@/experiments';
import { press, renderApp } from '@test/renderApp';

const search = async (text) =>
  fireEvent.changeText(await screen.findByLabelText('Search experiments and runs'), text);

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
  await search(' GYRO string ');

  expect(screen.getByText('Pendulum')).toBeOnTheScreen();
  expect(screen.queryByText('Sonar')).toBeNull();
});

it('says when nothing matches', async () => {
  await renderApp();
  await search('dinosaur');

  expect(await screen.findByText('Nothing matches “dinosaur”')).toBeOnTheScreen();
});

it('leaves no listener, timer or sensor behind after 200 experiments were opened and closed', async () => {
  const { clock, simulator, services, advance } = await renderApp();
  await search('nothing to list');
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
