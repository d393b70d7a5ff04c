import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestPhone, enterText, press, renderApp } from '@test/renderApp';

it('acceptance check 10 for the microphone, permission denied: offers "Open settings"', async () => {
  const phone = await createTestPhone();
  const openSettings = jest.spyOn(phone.services.system, 'openSettings');
  phone.simulator.deniedPermissions.add('microphone');
  await renderApp('/experiment/sonar', phone);

  await press('Play');
  await phone.advance(0.5);
  await press('Open settings');

  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(phone.simulator.activeInputs.size).toBe(0);
  expect(phone.simulator.audioOutput.playedPeriod).toBeNull();
});

it('pauses the sonar for a call, releases microphone and speaker, and keeps the result', async () => {
  const { simulator, advance } = await renderApp('/experiment/sonar');
  await press('Play');
  await advance(0.8);

  await act(() => simulator.failActiveInputs('interrupted'));

  expect(screen.getByText('Paused by a call or another app')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Distance: (1\.99|2\.00) m/)).toBeOnTheScreen();
  expect(simulator.activeInputs.size).toBe(0);
  expect(simulator.audioOutput.playedPeriod).toBeNull();
});

it('draws the spectrogram while the audio spectrum runs', async () => {
  const { advance } = await renderApp('/experiment/audio-spectrum');
  await fireEvent(screen.getByLabelText('History spectrogram, no values'), 'layout', {
    nativeEvent: { layout: { width: 326, height: 190 } },
  });

  await press('Play');
  await advance(0.6);

  expect(screen.getByLabelText('History spectrogram, from 0 to 3000 Hz')).toBeOnTheScreen();
});

it('changes the tone while it plays', async () => {
  const { simulator, advance } = await renderApp('/experiment/tone-generator');
  await press('Play');
  await advance(0.3);

  await enterText('Frequency in Hz', '1000');

  const { x } = simulator.audioOutput.playedPeriod;
  expect(x[1] * x.length).toBeCloseTo(0.001, 9);
});

it('corrects the speed of sound of a saved sonar run whose raw samples were dropped', async () => {
  const { advance } = await renderApp('/experiment/sonar');
  await press('Play');
  await advance(2.5);
  await press('Save');
  await screen.findByDisplayValue('Sonar 1');
  await press('Save run');
  await press(/^Sonar 1,/);
  await press('Analyse');

  await enterText('Speed of sound in m/s', '326');
  await advance(0.5);

  // The wall is at 2 m, and 2 m · 326 / 343 = 1.90 m.
  expect(screen.getByLabelText(/^Distance: 1\.90\d* (± [\d.]+ )?m/)).toBeOnTheScreen();
});
