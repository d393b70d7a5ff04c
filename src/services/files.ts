/** A file in the app's cache, written front to back. */
export interface TemporaryFile {
  write(bytes: Uint8Array): Promise<void>;
  /** Closes the file and opens the system share sheet. The service deletes the file later. */
  share(mimeType: string): Promise<void>;
  /** Closes and deletes a file that will not be shared. */
  discard(): Promise<void>;
}

export interface ReadableFile {
  /** May lack an extension. */
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileService {
  /** `fileName` must be a safe file name. */
  createTemporaryFile(fileName: string): Promise<TemporaryFile>;
  /** Opens the system file picker. Resolves to the URI of the file, or `null` if cancelled. */
  pickFile(): Promise<string | null>;
  /** Opens a picked file, or one that another app has handed over. */
  openFile(uri: string): Promise<ReadableFile>;
}
