import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createFileService } from '.';
import { getDisplayName } from '../../../modules/physics-lab-device';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../../modules/physics-lab-device', () => ({
  getDisplayName: jest.fn(async () => null),
}));

beforeEach(() => jest.mocked(shareAsync).mockReset());

async function shareFile(service, fileName, chunks = [[1]]) {
  const temporaryFile = await service.createTemporaryFile(fileName);
  for (const chunk of chunks) await temporaryFile.write(Uint8Array.from(chunk));
  await temporaryFile.share('text/csv');
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

function createFile(directory, name, bytes) {
  const file = new File(directory, name);
  file.create({ intermediates: true, overwrite: true });
  file.writeSync(Uint8Array.from(bytes));
  return file;
}

it('shares the chunks in the order in which they were written', async () => {
  const file = await shareFile(createFileService(), 'run.csv', [[1, 2], [3]]);

  expect([...(await file.bytes())]).toEqual([1, 2, 3]);
});

it('shares a file in the cache under its name and MIME type', async () => {
  const file = await shareFile(createFileService(), '温度 1.csv');

  expect(file.name).toBe('温度 1.csv');
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringContaining(Paths.cache.uri),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

it('keeps only the file that was shared last', async () => {
  const service = createFileService();

  const files = [await shareFile(service, 'run.csv'), await shareFile(service, 'run.csv')];

  expect(files.map((file) => file.exists)).toEqual([false, true]);
});

it('deletes the files of the previous launch', async () => {
  const file = await shareFile(createFileService(), 'run.csv');

  createFileService();

  expect(file.exists).toBe(false);
});

it('deletes a discarded file', async () => {
  const temporaryFile = await createFileService().createTemporaryFile('run.csv');

  await temporaryFile.discard();

  expect(new Directory(Paths.cache, 'outgoing').list()).toEqual([]);
});

it('rejects when the share sheet fails to open', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('no activity'));

  await expect(shareFile(createFileService(), 'run.csv')).rejects.toThrow('no activity');
});

it('returns the URI of the picked file', async () => {
  const result = new File('content://provider/document/7');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result, canceled: false });

  expect(await createFileService().pickFile()).toBe('content://provider/document/7');
});

it('returns null when the picker is cancelled', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });

  expect(await createFileService().pickFile()).toBeNull();
});

it('reports the name, size and bytes of an opened file', async () => {
  const { uri } = createFile(Paths.cache, 'lab 1.zip', [4, 5, 6]);

  const actual = await createFileService().openFile(uri);

  expect(actual).toMatchObject({ name: 'lab 1.zip', sizeBytes: 3 });
  expect([...(await actual.readBytes())]).toEqual([4, 5, 6]);
});

it('names an Android document by its display name, not by the id in its URI', async () => {
  jest.mocked(getDisplayName).mockResolvedValueOnce('Gyroscope.csv');

  const actual = await createFileService().openFile('content://downloads/document/msf%3A12');

  expect(actual.name).toBe('Gyroscope.csv');
});

it('deletes earlier copies from the iOS inbox when a file is opened', async () => {
  const inbox = new Directory(Paths.document, 'Inbox');
  const files = ['old.zip', 'new.zip'].map((name) => createFile(inbox, name, [1]));

  await createFileService().openFile(files[1].uri);

  expect(files.map((file) => file.exists)).toEqual([false, true]);
});
