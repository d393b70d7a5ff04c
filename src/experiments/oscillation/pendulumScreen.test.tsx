import { fireEvent, screen } from '@testing-library/react-native';
import { simulatePendulum } from '@dev/simulation/scenes/oscillation/simulatePendulum';
import { enterText, press, renderApp } from '@test/renderApp';

function readResult(label) {
  const readout = screen.getByLabelText(new RegExp(`^${label}: `));
  return Number(/: ([\d.]+)/.exec(readout.props['aria-label'])?.[1]);
}

const readGravity = () => readResult('Gravitational acceleration g');

async function enterLength({ advance }, text) {
  await enterText('Length L in m', text);
  await advance(0.5);
}

async function recordSwing({ simulator, advance }, lengthMeters) {
  const signals = simulatePendulum({ lengthMeters, amplitudeDegrees: 15, catchSeconds: 11 });
  simulator.chooseScene = () => ({ signals });
  await press('Play');
  await advance(13);
  await press('Pause');
}

it('acceptance check 12, slider control: shows g within 9.81 ± 0.5 m/s² for L = 0.5 m', async () => {
  const phone = await renderApp('/experiment/pendulum');
  await enterLength(phone, '1.2');
  // The slider's travel from 0.1 to 5 m is logarithmic.
  const position = Math.log(0.5 / 0.1) / Math.log(5 / 0.1);
  await fireEvent(screen.getByLabelText('Length L'), 'slidingComplete', position);

  await recordSwing(phone, 0.5);

  expect(readGravity()).toBeCloseTo(9.81, 1);
});

it('corrects g when L is typed after the swing', async () => {
  const phone = await renderApp('/experiment/pendulum');
  await recordSwing(phone, 0.8);
  expect(screen.getByText('Check L')).toBeOnTheScreen();

  await enterLength(phone, '0,8');

  expect(readGravity()).toBeCloseTo(9.81, 1);
});

it('fits g to the points that were kept', async () => {
  const phone = await renderApp('/experiment/pendulum');
  for (const lengthMeters of [0.4, 0.9]) {
    await enterLength(phone, String(lengthMeters));
    await recordSwing(phone, lengthMeters);
    await press('Keep this point');
  }

  await press('Trials', 'tab');

  expect(readResult('g from all trials')).toBeCloseTo(9.81, 1);
});
