import type { SeriesSnapshot, SeriesVersion } from './captureSeries';

export interface ChunkChanges {
  /** Rows with a lower chunk index are obsolete. 0 if there are none. */
  obsoleteChunkLimit: number;
  /** The chunks to insert or replace. */
  chunkIndices: number[];
}

/**
 * Returns the changes that turn the rows of `stored` into those of `current`. While a series only
 * grows or rolls, these are its first chunk and the chunks with new values, whatever its length.
 */
export function planChunkChanges(current: SeriesSnapshot, stored?: SeriesVersion): ChunkChanges {
  const { startIndex, endIndex, chunkLength } = current;
  const getChunkIndex = (index: number): number => Math.floor(index / chunkLength);
  const listChunksFrom = (index: number): number[] => {
    const count = index < endIndex ? getChunkIndex(endIndex - 1) - getChunkIndex(index) + 1 : 0;
    return Array.from({ length: count }, (_, offset) => getChunkIndex(index) + offset);
  };

  if (!stored) return { obsoleteChunkLimit: 0, chunkIndices: listChunksFrom(startIndex) };
  if (!isContinuation(current, stored)) {
    const obsoleteChunkLimit = Math.ceil(stored.endIndex / chunkLength);
    return { obsoleteChunkLimit, chunkIndices: listChunksFrom(startIndex) };
  }
  const newChunkIndices = listChunksFrom(stored.endIndex);
  if (startIndex === stored.startIndex) {
    return { obsoleteChunkLimit: 0, chunkIndices: newChunkIndices };
  }
  const firstChunkIndex = getChunkIndex(startIndex);
  return {
    obsoleteChunkLimit: firstChunkIndex,
    chunkIndices: [...new Set([firstChunkIndex, ...newChunkIndices])],
  };
}

/** Whether `current` only dropped old values and added new ones, and kept at least one. */
function isContinuation(current: SeriesVersion, stored: SeriesVersion): boolean {
  return (
    current.generation === stored.generation &&
    current.startIndex >= stored.startIndex &&
    current.startIndex < stored.endIndex &&
    current.endIndex >= stored.endIndex
  );
}
