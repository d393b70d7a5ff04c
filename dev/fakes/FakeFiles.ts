import type { FileService, ReadableFile, TemporaryFile } from '@/services/files';

export interface FakeFile {
  name: string;
  bytes: Uint8Array;
}

/** Files in memory. */
export class FakeFiles implements FileService {
  /** Every file that reached the share sheet. */
  readonly sharedFiles: (FakeFile & { mimeType: string })[] = [];
  /** Temporary files that are neither shared nor discarded yet. */
  openFileCount = 0;
  /** What the picker returns next; `null` cancels it. */
  pickedUri: string | null = null;
  /** Makes each write fail while it is set. */
  writeError: Error | null = null;
  /** Each write waits for this promise, as on slow storage. */
  writeGate: Promise<void> = Promise.resolve();
  private readonly readableFiles = new Map<string, FakeFile>();

  /** Makes a file readable, as if another app held it. Returns its URI. */
  addFile(file: FakeFile): string {
    const uri = `content://files/${this.readableFiles.size + 1}`;
    this.readableFiles.set(uri, file);
    return uri;
  }

  async createTemporaryFile(name: string): Promise<TemporaryFile> {
    const chunks: Uint8Array[] = [];
    this.openFileCount += 1;
    return {
      write: async (bytes) => {
        await this.writeGate;
        if (this.writeError) throw this.writeError;
        chunks.push(bytes.slice());
      },
      share: async (mimeType) => {
        this.openFileCount -= 1;
        this.shareFile({ name, bytes: concatenateBytes(chunks) }, mimeType);
      },
      discard: async () => {
        this.openFileCount -= 1;
      },
    };
  }

  async pickFile(): Promise<string | null> {
    return this.pickedUri;
  }

  async openFile(uri: string): Promise<ReadableFile> {
    const file = this.readableFiles.get(uri);
    if (!file) throw new Error(`uri must name an added file, received "${uri}"`);
    return { name: file.name, sizeBytes: file.bytes.length, readBytes: async () => file.bytes };
  }

  protected shareFile(file: FakeFile, mimeType: string): void {
    this.sharedFiles.push({ ...file, mimeType });
  }
}

function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
