import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { createSwingCsv } from '@test/recordingHelpers';
import { countRuns, createTestPhone, press, renderApp } from '@test/renderApp';

/** The period of a 0.5 m pendulum for g = 9.81 m/s². */
const PERIOD_SECONDS = 2 * Math.PI * Math.sqrt(0.5 / 9.81);
const SWING = createSwingCsv('Time (s),Gyroscope x (rad/s),y (rad/s),z (rad/s)', PERIOD_SECONDS);

async function openFile(text) {
  const phone = await createTestPhone();
  const uri = phone.services.files.addFile({ name: 'Swing.csv', bytes: strToU8(text) });
  return renderApp(`/import?uri=${encodeURIComponent(uri)}`, phone);
}

async function chooseExperiment(title) {
  await press('Choose experiment');
  await press(new RegExp(`^${title},`));
}

it('turns an opened recording into a saved run with its result', async () => {
  const { app } = await openFile(SWING);
  await chooseExperiment('Pendulum');
  await press('Import');

  expect(await screen.findByText('Imported from Swing.csv')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/run/1');
  expect(screen.getAllByText(/^1\.41[89]/).length).toBeGreaterThan(0);
});

it('takes the length from an export that holds it', async () => {
  await openFile('Time (s);Rotation rate x (rad/s);Length L (m)\n0;0,5;1,125\n0,01;0,6;');
  await chooseExperiment('Pendulum');
  expect(screen.getByLabelText('Length L in m')).toHaveDisplayValue('1.125');
});

it('shows the skipped rows and why', async () => {
  await openFile('time,wx\n0,1\n0,2\n0.1,3');
  expect(await screen.findByText('Row 2: the next row has the same time.')).toBeOnTheScreen();
});

it('offers no experiment until an unclear unit is answered', async () => {
  await openFile('time,accX,accY,accZ\n0,0,0,1\n0.1,0,0,1');
  expect(await screen.findByRole('button', { name: 'Choose experiment' })).toBeDisabled();

  await press('Answer');
  await press('Unit: Choose');
  await press('g', 'radio');
  await press('Done');

  expect(screen.getByRole('button', { name: 'accZ: Acceleration z in g' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose experiment' })).toBeEnabled();
});

it('lists only the experiments that the recording can feed', async () => {
  await openFile(SWING);
  await press('Choose experiment');
  expect(screen.getByRole('button', { name: /^Rotation rate,/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Pressure,/ })).toBeNull();
});

it('names the cause of a refusal', async () => {
  await openFile('Time (s),Pressure (hPa)\n');
  expect(await screen.findByText(/no rows of numbers/)).toBeOnTheScreen();
});

it('stores nothing when the analysis is cancelled', async () => {
  const phone = await openFile(SWING);
  await chooseExperiment('Rotation rate');
  // The first slice now exceeds its budget, and the second one waits for `resume`.
  let resume;
  const { clock } = phone;
  jest.spyOn(clock, 'getSeconds').mockReturnValueOnce(0).mockReturnValueOnce(1);
  jest.spyOn(clock, 'setTimeout').mockImplementationOnce((callback) => (resume = callback));
  await press('Import');
  expect(screen.getByRole('progressbar', { name: 'Analysing' })).toBeOnTheScreen();

  await press('Cancel');
  resume();
  await phone.advance(1);
  expect(await countRuns(phone)).toBe(0);
  expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
});

it("labels the column of a control in an experiment's own export as a setting", async () => {
  await openFile('Time (s),Rotation rate x (rad/s),Length L (m)\n0,0.1,0.8\n0.1,0.2,\n');

  expect(await screen.findByLabelText('Length L (m): Saved setting')).toBeOnTheScreen();
});
