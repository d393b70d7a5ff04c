import type { RunData } from '@/core/buffers/RunData';
import { Emitter } from '@/core/common/Emitter';
import { truncateText } from '@/core/common/text';
import type { Database, SqlRow, SqlValue } from '@/services/storage';
import { readRun, type StoredRun } from './readRun';
import {
  MAX_RUN_NAME_LENGTH,
  parseRunSummary,
  type RunLabels,
  type RunSummary,
  SUMMARY_COLUMNS,
} from './runSummary';
import { RunWriter } from './RunWriter';
import type { TaskOptions } from './TaskOptions';

/** The JS thread is free between two pages. */
const RUNS_PER_PAGE = 500;
/** Leaves room for a space and four digits. */
const MAX_NAME_PREFIX_LENGTH = MAX_RUN_NAME_LENGTH - 5;

/** `recovered`: a draft whose run is no longer open. */
export type RunKind = 'saved' | 'recovered';

/** The saved runs and the drafts of interrupted runs. */
export class RunStore {
  /** Emits when `listRuns` may have a different result. */
  readonly changes = new Emitter();
  /** Emits the id of each run that `deleteRun` has deleted. */
  readonly deletions = new Emitter<number>();
  /** The writers of the runs that are open on a screen. */
  readonly activeWriters = new Set<RunWriter>();

  constructor(readonly database: Database) {}

  /** Lists the newest run first, without the drafts of `activeWriters`. Loads no samples. */
  listRuns(kind: RunKind): Promise<RunSummary[]> {
    const condition = kind === 'saved' ? 'NOT is_draft' : 'is_draft';
    return this.database.runTransaction(async (transaction) => {
      const summaries: RunSummary[] = [];
      let rows: SqlRow[];
      do {
        const idLimit = summaries[summaries.length - 1]?.id ?? Number.MAX_SAFE_INTEGER;
        rows = await transaction.execute(
          `SELECT ${SUMMARY_COLUMNS} FROM runs WHERE ${condition} AND id < ?
           ORDER BY id DESC LIMIT ?`,
          [idLimit, RUNS_PER_PAGE],
        );
        summaries.push(...rows.map(parseRunSummary));
      } while (rows.length === RUNS_PER_PAGE);
      const activeIds = [...this.activeWriters].map((writer) => writer.runId);
      return summaries.filter(({ id }) => !activeIds.includes(id));
    });
  }

  /** Stores `run`, as it is at the call, as a new saved run. Resolves to its id. */
  async saveRun(
    run: RunData,
    details: RunLabels & { startedAt: Date },
    options?: TaskOptions,
  ): Promise<number> {
    const writer = new RunWriter(this.database, run);
    const runId = await writer.write({ ...details, isDraft: false }, options);
    this.changes.emit();
    return runId;
  }

  /** Resolves to `null` for an unknown id. Rejects if the run is damaged beyond single chunks. */
  openRun(runId: number, options: TaskOptions = {}): Promise<StoredRun | null> {
    return this.database.runTransaction((transaction) => readRun(transaction, runId, options));
  }

  /** Also turns a recovered draft into a saved run. */
  labelRun(runId: number, { name, note }: RunLabels): Promise<void> {
    const sql = 'UPDATE runs SET is_draft = 0, name = ?, note = ? WHERE id = ?';
    return this.executeChange(sql, [name, note, runId]);
  }

  async deleteRun(runId: number): Promise<void> {
    await this.executeChange('DELETE FROM runs WHERE id = ?', [runId]);
    this.deletions.emit(runId);
  }

  async countExperimentRuns(experimentId: string): Promise<number> {
    const [{ count }] = await this.database.execute(
      'SELECT count(*) AS count FROM runs WHERE experiment_id = ? AND NOT is_draft',
      [experimentId],
    );
    return Number(count);
  }

  deleteExperimentRuns(experimentId: string): Promise<void> {
    const sql = 'DELETE FROM runs WHERE experiment_id = ? AND NOT is_draft';
    return this.executeChange(sql, [experimentId]);
  }

  /** Returns the title with a number that no saved run's name has yet, such as "Pendulum 3". */
  async suggestRunName(experimentTitle: string): Promise<string> {
    const rows = await this.database.execute(
      'SELECT name FROM runs WHERE experiment_title = ? AND NOT is_draft',
      [experimentTitle],
    );
    const usedNames = new Set(rows.map((row) => row.name));
    const prefix = truncateText(experimentTitle, MAX_NAME_PREFIX_LENGTH);
    let runNumber = rows.length + 1;
    while (usedNames.has(`${prefix} ${runNumber}`)) runNumber += 1;
    return `${prefix} ${runNumber}`;
  }

  private async executeChange(sql: string, parameters: readonly SqlValue[]): Promise<void> {
    await this.database.execute(sql, parameters);
    this.changes.emit();
  }
}
