import { act, screen, waitFor } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { read, utils } from 'xlsx';
import { createTestPhone, press, renderApp } from '@test/renderApp';

const THREE_HEADERS = ['Time (s)', 'Acceleration x (m/s²)', 'Acceleration y (m/s²)'];

/** Records for 2 s, pauses, and opens the sheet with three buffers selected. */
async function openSheetWithThreeBuffers(existingPhone) {
  const phone = await renderApp('/experiment/acceleration', existingPhone);
  await press('Play');
  await phone.advance(2.17);
  await press('Pause');
  await press('Export');
  await press('Acceleration z (m/s²)', 'checkbox');
  await press('Magnitude (m/s²)', 'checkbox');
  return phone.services.files;
}

async function exportFile(files) {
  await press(/^Export \d+ rows$/);
  await waitFor(() => expect(files.sharedFiles).toHaveLength(1));
  return files.sharedFiles[0];
}

const getBufferLength = () => parseInt(screen.getAllByText(/^\d{3} values$/)[0].props.children);
const getLines = ({ bytes }) => strFromU8(bytes).trim().split('\r\n');

/** Makes each write wait until the returned function is called. */
function blockWrites(files) {
  let unblock;
  files.writeGate = new Promise((resolve) => (unblock = resolve));
  return () => act(async () => unblock());
}

it('acceptance check 3, CSV export: shares 3 columns with one row per sample', async () => {
  const files = await openSheetWithThreeBuffers();
  const bufferLength = getBufferLength();

  const file = await exportFile(files);

  const [header, ...rows] = getLines(file);
  expect(file).toMatchObject({ name: expect.stringMatching(/\.csv$/), mimeType: 'text/csv' });
  expect(header.split(',')).toEqual(THREE_HEADERS);
  expect(rows).toHaveLength(bufferLength);
});

it("names an unsaved run's file after the experiment and the time", async () => {
  const file = await exportFile(await openSheetWithThreeBuffers());
  expect(file.name).toMatch(/^Acceleration \(raw\) \d{4}-\d\d-\d\d \d\d-\d\d-\d\d\.csv$/);
});

it('acceptance check 4, spreadsheet export: shares one sheet per view', async () => {
  const files = await openSheetWithThreeBuffers();
  const bufferLength = getBufferLength();
  await press('Excel (XLSX)', 'radio');

  const workbook = read((await exportFile(files)).bytes);

  const [header, ...rows] = utils.sheet_to_json(workbook.Sheets.Graph, { header: 1 });
  expect(workbook.SheetNames).toEqual(['Graph', 'Separate', 'Table']);
  expect(header).toEqual(THREE_HEADERS);
  expect(rows).toHaveLength(bufferLength);
});

it("defaults to the decimal separator of the phone's region", async () => {
  const phone = await createTestPhone();
  phone.services.system.decimalSeparator = ',';

  const file = await exportFile(await openSheetWithThreeBuffers(phone));

  expect(getLines(file)[1]).toMatch(/^0,\d+;-?\d,\d+;-?\d,\d+$/);
});

it('stays open for another export after sharing', async () => {
  await exportFile(await openSheetWithThreeBuffers());

  await waitFor(() =>
    expect(screen.getByRole('button', { name: /^Export \d+ rows$/ })).toBeEnabled(),
  );
});

it('shows the empty state before the first sample', async () => {
  await renderApp('/experiment/acceleration');

  await press('Export');

  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
});

it('disables the button when no column is selected', async () => {
  await openSheetWithThreeBuffers();

  await press('Select all');
  await press('Select none');

  expect(screen.getByRole('button', { name: 'Select a column' })).toBeDisabled();
});

it.each(['Cancel', 'Close'])('discards the file when %s is pressed while writing', async (name) => {
  const files = await openSheetWithThreeBuffers();
  const unblockWrites = blockWrites(files);
  await press(/^Export \d+ rows$/);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  await press(name);
  await unblockWrites();

  await waitFor(() => expect(files.openFileCount).toBe(0));
  expect(files.sharedFiles).toEqual([]);
});

it('reports a failed write and discards the file', async () => {
  const files = await openSheetWithThreeBuffers();
  files.writeError = new Error('ENOSPC');

  await press(/^Export \d+ rows$/);

  expect(await screen.findByText(/^The file couldn’t be written/)).toBeOnTheScreen();
  expect(files.openFileCount).toBe(0);
});
