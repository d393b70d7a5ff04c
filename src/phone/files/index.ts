import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService, ReadableFile, TemporaryFile } from '@/services/files';
import { getDisplayName } from '../../../modules/physics-lab-device';

const OUTPUT_DIRECTORY_NAME = 'outgoing';
/** iOS copies each file that another app hands over into this subdirectory of Documents. */
const INBOX_DIRECTORY_NAME = 'Inbox';

/**
 * On Android the receiving app may read a file after `shareAsync` has resolved. So a shared file
 * is deleted only after the next one has been shared, or at the next launch.
 */
export function createFileService(): FileService {
  const outputDirectory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
  let fileCount = 0;
  let lastSharedDirectory: Directory | null = null;
  deleteQuietly(outputDirectory);

  async function createTemporaryFile(fileName: string): Promise<TemporaryFile> {
    // A directory per file lets two files have the same name.
    const directory = new Directory(outputDirectory, String(fileCount++));
    const file = new File(directory, fileName);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: (bytes) => handle.writeBytes(bytes),
      async share(mimeType) {
        handle.close();
        try {
          await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
        } finally {
          if (lastSharedDirectory) deleteQuietly(lastSharedDirectory);
          lastSharedDirectory = directory;
        }
      },
      async discard() {
        handle.close();
        deleteQuietly(directory);
      },
    };
  }

  return { createTemporaryFile, pickFile, openFile };
}

async function pickFile(): Promise<string | null> {
  // No MIME filter: providers label zip, JSON and CSV files inconsistently.
  const { result } = await File.pickFileAsync();
  return result?.uri ?? null;
}

async function openFile(uri: string): Promise<ReadableFile> {
  const file = new File(uri);
  deleteOtherInboxFiles(file.name);
  const name = (await getDisplayName(uri)) ?? file.name;
  return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
}

function deleteOtherInboxFiles(keptFileName: string): void {
  const inbox = new Directory(Paths.document, INBOX_DIRECTORY_NAME);
  if (!inbox.exists) return;
  for (const entry of inbox.list()) {
    if (entry.name !== keptFileName) deleteQuietly(entry);
  }
}

function deleteQuietly(entry: Directory | File): void {
  try {
    entry.delete();
  } catch {
    // `delete` throws if the entry does not exist. Any other leftover is retried at the next clean-up.
  }
}
