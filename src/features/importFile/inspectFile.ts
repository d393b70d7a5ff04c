import { isRecordingFile } from '@/core/recordings/isRecordingFile';
import { MAX_RECORDING_BYTES } from '@/core/recordings/refusals';
import { type ExperimentFileResult, readExperimentFile } from '@/core/sharing/readExperimentFile';
import { REFUSALS } from '@/core/sharing/refusals';
import type { FileService } from '@/services/files';

export type FileContents = ExperimentFileResult | { status: 'recording' };

/** Reads an opened file and tells an experiment from a recording. Never rejects. */
export async function inspectFile(files: FileService, uri: string): Promise<FileContents> {
  try {
    const file = await files.openFile(uri);
    if (file.sizeBytes > MAX_RECORDING_BYTES) {
      const limitMegabytes = Math.floor(MAX_RECORDING_BYTES / 1e6);
      const message = `This file is too large. The limit is 5 MB for an experiment and ${limitMegabytes} MB for a recording.`;
      return { status: 'refused', messages: [message] };
    }
    const bytes = await file.readBytes();
    return isRecordingFile(bytes) ? { status: 'recording' } : readExperimentFile(bytes);
  } catch {
    return { status: 'refused', messages: [REFUSALS.unreadable] };
  }
}
