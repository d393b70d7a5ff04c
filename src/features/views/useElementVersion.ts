import { useSyncExternalStore } from 'react';
import { getCombinedVersion } from '@/core/buffers/RunData';
import { getBoundBufferIds } from '@/core/experiment/elementSchema';
import type { ElementProps } from './ElementProps';

/** Re-renders the caller when a buffer of `element` changes. Returns a key for memoisation. */
export function useElementVersion({ element, source }: ElementProps): number {
  return useSyncExternalStore(source.subscribe, () =>
    getCombinedVersion(source.run, getBoundBufferIds(element)),
  );
}
