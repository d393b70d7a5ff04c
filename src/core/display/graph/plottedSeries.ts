import { getBuffer, type RunData } from '../../buffers/RunData';
import type { Series } from '../../buffers/Series';
import type { SlicedTask } from '../../common/slices';
import { listElements } from '../../experiment/views';
import { getExtremaSummary } from './ExtremaSummary';

/** A few milliseconds of work on a phone. */
const SLICE_LENGTH = 32_768;

/** Returns the series whose `ExtremaSummary` a graph of the run may need. */
export function listPlottedSeries(run: Pick<RunData, 'experiment' | 'buffers'>): Series[] {
  const bufferIds = listElements(run.experiment).flatMap(({ type, bindings }) =>
    type === 'graph' ? bindings : [],
  );
  return [...new Set(bufferIds)]
    .map((bufferId) => getBuffer(run, bufferId))
    .flatMap((buffer) => (buffer.kind === 'stream' && !buffer.isTimeChannel ? buffer.values : []));
}

/** Builds the summaries of a loaded run in slices, which its first draw would build in one task. */
export function* summarizeRun(run: RunData): SlicedTask<void> {
  for (const series of listPlottedSeries(run)) {
    for (let index = series.startIndex; index < series.endIndex; index += SLICE_LENGTH) {
      getExtremaSummary(series, Math.min(series.endIndex, index + SLICE_LENGTH));
      yield;
    }
  }
}
