import type { FileService } from '@/services/files';

export function createFileService(): FileService {
  throw new Error('not implemented');
}
