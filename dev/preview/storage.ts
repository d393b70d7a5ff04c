import type { StorageServices } from '@/services/storage';
import type { FaultSwitch } from './FaultSwitch';

export const STORAGE_FAULT_SWITCHES: FaultSwitch[] = [];

export async function createPreviewStorageServices(): Promise<StorageServices> {
  return {};
}
