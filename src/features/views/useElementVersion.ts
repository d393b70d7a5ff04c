import { useSyncExternalStore } from 'react';
import { getElementVersion } from '@/core/display/getElementVersion';
import type { ElementProps } from './ElementProps';

/** Re-renders the caller when a buffer of `element` changes. Returns a key for memoisation. */
export function useElementVersion({ element, source }: ElementProps): number {
  return useSyncExternalStore(source.subscribe, () => getElementVersion(element, source.run));
}
