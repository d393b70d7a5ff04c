import { z } from 'zod';
import { MAX_BUFFER_LENGTH } from '@/core/experiment/schema';

/** Numbers per chunk row. Chunk n holds the absolute indices from n × CHUNK_LENGTH on. */
export const CHUNK_LENGTH = 1024;
/** Limits what a damaged manifest can allocate. Derived buffers may overrun MAX_BUFFER_LENGTH. */
const MAX_SERIES_LENGTH = 4 * MAX_BUFFER_LENGTH;

/** `times` belongs to a clock, the others to a buffer. `x` and `y` hold one frame per chunk. */
type SeriesType = 'times' | 'values' | 'x' | 'y';

export function getSeriesKey(type: SeriesType, id: string): string {
  return `${type}:${id}`;
}

export function isFrameSeries(seriesKey: string): boolean {
  return seriesKey.startsWith('x:') || seriesKey.startsWith('y:');
}

const seriesRangeSchema = z
  .object({ key: z.string(), startIndex: z.int().min(0), endIndex: z.int() })
  .refine(
    ({ startIndex, endIndex }) =>
      endIndex >= startIndex && endIndex - startIndex <= MAX_SERIES_LENGTH,
  );

/** `runs.manifest_json`: what changes while a run is recorded, apart from the chunks. */
export const manifestSchema = z.object({
  ranges: z.array(seriesRangeSchema),
  pauseTimes: z.array(z.number()),
  inputStatistics: z.array(
    z.object({
      inputId: z.string(),
      sampleCount: z.int(),
      droppedCount: z.int(),
      // JSON has no NaN; `JSON.stringify` writes null.
      deliveredRateHz: z.number().catch(NaN),
    }),
  ),
});

const bufferLayoutSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('stream'), clockId: z.string(), isTimeChannel: z.boolean() }),
  z.object({ kind: z.literal('array'), clockId: z.string(), historyLength: z.int().min(1) }),
  z.object({ kind: z.enum(['parameter', 'table']), clockId: z.string().nullable() }),
]);

/**
 * `run_definitions.layout_json`: one entry per buffer of the definition. With it, opening a run
 * needs neither the planner nor the operations, which may differ in a later version of the app.
 */
export const layoutSchema = z.array(bufferLayoutSchema);

export type SeriesRange = z.output<typeof seriesRangeSchema>;
export type Manifest = z.output<typeof manifestSchema>;
export type BufferLayout = z.output<typeof bufferLayoutSchema>;
