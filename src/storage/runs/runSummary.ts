import { z } from 'zod';
import type { RunData } from '@/core/buffers/RunData';
import { getBoundValues, getReadout } from '@/core/display/readouts';
import { listElements } from '@/core/experiment/views';
import type { SqlRow } from '@/services/storage';

export const MAX_RUN_NAME_LENGTH = 80;
export const MAX_RUN_NOTE_LENGTH = 2000;

/** What the user types about a run. */
export interface RunLabels {
  name: string;
  note: string;
}

export const SUMMARY_COLUMNS = `id, name, note,
  experiment_title AS experimentTitle, category, icon, started_at AS startedAt,
  duration_seconds AS durationSeconds, headline`;

const textSchema = z.string().catch('');

/** A damaged column gets a default, so that the run can still be opened, exported and deleted. */
const summarySchema = z.object({
  id: z.int(),
  name: z.string().min(1).catch('Unnamed run'),
  note: textSchema,
  experimentTitle: textSchema,
  category: textSchema,
  icon: textSchema,
  /** `null` if unknown. */
  startedAt: z.string().pipe(z.coerce.date()).nullable().catch(null),
  durationSeconds: z.number().min(0).catch(0),
  /** The main result with its uncertainty and unit, or an empty string. */
  headline: textSchema,
});

/** What a list shows about a run. */
export type RunSummary = z.output<typeof summarySchema>;

/** `row` has the `SUMMARY_COLUMNS`. */
export function parseRunSummary(row: SqlRow): RunSummary {
  return summarySchema.parse(row);
}

/** Returns the text of the first prominent readout that has a value, or an empty string. */
export function getHeadline(run: RunData): string {
  const element = listElements(run.experiment).find(
    ({ type, prominent, bindings }) =>
      type === 'value' && prominent && Number.isFinite(getBoundValues(bindings, run)[0]),
  );
  if (!element) return '';
  const { value, suffix } = getReadout(element, run);
  return `${value} ${suffix}`.trim();
}
