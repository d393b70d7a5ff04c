import type { StorageServices } from '@/services/storage';

export async function createFakeStorageServices(): Promise<StorageServices> {
  return {};
}
