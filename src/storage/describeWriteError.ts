import { StorageFullError } from '@/services/storage';

/** Returns the cause of a failed write and its remedy, in the user's words. */
export function describeWriteError(error: unknown): string {
  return error instanceof StorageFullError
    ? 'Your phone’s storage is full. Free some space, then try again.'
    : 'Your phone could not write to its storage. Try again.';
}
