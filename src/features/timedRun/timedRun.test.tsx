import { screen } from '@testing-library/react-native';
import { enterText, press, renderApp } from '@test/renderApp';

async function enterTimedRun(delayText, durationText) {
  const phone = await renderApp('/experiment/acceleration');
  await press('Timer');
  await enterText('Start delay (s)', delayText);
  await enterText('Duration (s)', durationText);
  return phone;
}

it('acceptance check 11, timed run: counts down from 3 and finishes after 10 s', async () => {
  const { advance } = await enterTimedRun('3', '10');
  await press('Set timer');

  await press('Play');
  for (const secondsLeft of [3, 2, 1]) {
    expect(await screen.findByLabelText(`Starts in ${secondsLeft}`)).toBeOnTheScreen();
    await advance(1);
  }
  await advance(9.9);
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  await advance(0.3);

  expect(screen.getByRole('button', { name: 'Finished' })).toHaveTextContent('0:10.0');
});

it('records nothing after the countdown is cancelled', async () => {
  const { advance, simulator } = await enterTimedRun('5', '10');
  await press('Start timed run');
  await advance(1);

  await press('Cancel');
  await advance(10);

  expect(screen.getByLabelText('x: no value')).toBeOnTheScreen();
  expect(simulator.audioOutput.beepTimes).toEqual([]);
});

it('shows an error at each invalid field and does not start', async () => {
  await enterTimedRun('61', '0.5');

  expect(screen.getByText('Enter 0 to 60 seconds.')).toBeOnTheScreen();
  expect(screen.getByText('Enter 1 to 3600 seconds, or 0 for no limit.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start timed run' })).toBeDisabled();
});

it('starts at once after the timer is turned off', async () => {
  const { advance } = await enterTimedRun('5', '10');
  await press('Set timer');
  await press('Timer');
  await press('Turn off');

  await press('Play');
  await advance(1.2);

  expect(screen.getByRole('button', { name: 'Pause' })).toHaveTextContent(/0:01/);
});
