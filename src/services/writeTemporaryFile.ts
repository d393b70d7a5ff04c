import type { FileService, TemporaryFile } from './files';

/** Resolves to a file that is ready to be shared. Deletes the file if `writeContent` rejects. */
export async function writeTemporaryFile(
  files: FileService,
  fileName: string,
  writeContent: (file: Pick<TemporaryFile, 'write'>) => Promise<void>,
): Promise<TemporaryFile> {
  const file = await files.createTemporaryFile(fileName);
  try {
    await writeContent(file);
  } catch (error) {
    await file.discard();
    throw error;
  }
  return file;
}
