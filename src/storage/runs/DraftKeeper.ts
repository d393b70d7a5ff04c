import { getCombinedVersion } from '@/core/buffers/RunData';
import type { CancelTimer } from '@/core/common/Clock';
import { Emitter } from '@/core/common/Emitter';
import { TaskQueue } from '@/core/common/TaskQueue';
import type { SessionServices } from '@/core/session/ports';
import type { RunSession } from '@/core/session/RunSession';
import { EMPTY_REVISION, getRunRevision, hasNewContent } from './runRevision';
import type { RunStore } from './RunStore';
import type { RunLabels } from './runSummary';
import { RunWriter } from './RunWriter';
import type { TaskOptions } from './TaskOptions';

const DRAFT_INTERVAL_SECONDS = 1;
/** Longer, because each retry has the whole backlog to write. */
const RETRY_INTERVAL_SECONDS = 5;

/** Keeps a draft of a live run in the database for as long as the run has unsaved content. */
export class DraftKeeper {
  /** Why the draft is out of date; `null` again after the next successful write. */
  failure: { error: unknown } | null = null;
  private readonly changes = new Emitter();
  private readonly queue = new TaskQueue();
  private readonly writer: RunWriter;
  private savedRevision = EMPTY_REVISION;
  private lastSave: { runId: number; generation: number } | null = null;
  /** The `getRunVersion` of the last flush that succeeded. */
  private flushedVersion: string;
  private isFlushQueued = false;
  private cancelTimer: CancelTimer | null = null;

  /** Calls `listener` when `failure` or `contentState` may have changed. */
  readonly subscribe = this.changes.subscribe;

  constructor(
    private readonly session: RunSession,
    private readonly store: RunStore,
    private readonly services: Pick<SessionServices, 'clock' | 'appState'>,
  ) {
    this.writer = new RunWriter(store.database, session.run);
    this.flushedVersion = this.getRunVersion();
  }

  get contentState(): 'empty' | 'unsaved' | 'saved' {
    const revision = getRunRevision(this.session);
    if (!hasNewContent(revision, EMPTY_REVISION)) return 'empty';
    return hasNewContent(revision, this.savedRevision) ? 'unsaved' : 'saved';
  }

  /** Whether a saved run holds an earlier state of the current recording. */
  get hasSavedCopy(): boolean {
    return this.lastSave?.generation === this.session.generation;
  }

  /** Follows the session. The returned function flushes, and then offers the draft for recovery. */
  start(): () => void {
    const { session, store, writer } = this;
    let previousStatus = session.state.status;
    void this.queue.enqueue(async () => store.activeWriters.add(writer));

    const unsubscribeSession = session.subscribe(() => {
      const { status } = session.state;
      if (status !== previousStatus && status !== 'running') void this.flush();
      else if (this.getRunVersion() !== this.flushedVersion) this.scheduleFlush();
      previousStatus = status;
      this.changes.emit();
    });
    // Timers stop in the background, where the system may end the app.
    const unsubscribeAppState = this.services.appState.subscribe((isInBackground) => {
      if (isInBackground) void this.flush();
    });
    const unsubscribeDeletions = store.deletions.subscribe((runId) => {
      if (runId !== this.lastSave?.runId) return;
      this.lastSave = null;
      this.savedRevision = EMPTY_REVISION;
      void this.flush();
    });

    return () => {
      unsubscribeDeletions();
      unsubscribeSession();
      unsubscribeAppState();
      void this.flush();
      void this.queue.enqueue(async () => {
        store.activeWriters.delete(writer);
        store.changes.emit();
      });
    };
  }

  /** Brings the draft up to date. Never rejects: an error becomes `failure`. */
  async flush(): Promise<void> {
    this.cancelTimer?.();
    this.cancelTimer = null;
    if (this.isFlushQueued) return;
    this.isFlushQueued = true;
    await this.queue.enqueue(async () => {
      this.isFlushQueued = false;
      try {
        await this.updateDraft();
        this.failure = null;
      } catch (error) {
        this.failure = { error };
      }
      this.changes.emit();
    });
  }

  /** Completes the draft and turns it into a saved run, so that a long run needs no second copy. */
  save(labels: RunLabels, options?: TaskOptions): Promise<number> {
    return this.queue.enqueue(async () => {
      await this.session.waitForAnalysis();
      const revision = getRunRevision(this.session);
      const details = { ...labels, startedAt: this.getStartDate(), isDraft: false };
      const runId = await this.writer.write(details, options);
      this.writer.detach();
      this.savedRevision = revision;
      this.lastSave = { runId, generation: this.session.generation };
      this.failure = null;
      this.changes.emit();
      this.store.changes.emit();
      return runId;
    });
  }

  /** Pauses the run, gives up its unsaved content and deletes the draft. */
  discard(): void {
    this.session.pause();
    this.savedRevision = getRunRevision(this.session);
    this.changes.emit();
    void this.flush();
  }

  private scheduleFlush(): void {
    const delaySeconds = this.failure ? RETRY_INTERVAL_SECONDS : DRAFT_INTERVAL_SECONDS;
    this.cancelTimer ??= this.services.clock.setTimeout(() => {
      void this.flush();
      // The session does not notify while its analysis lags, but samples keep arriving.
      if (this.session.state.status === 'running') this.scheduleFlush();
    }, delaySeconds);
  }

  private async updateDraft(): Promise<void> {
    const { session, writer } = this;
    const version = this.getRunVersion();
    if (this.contentState !== 'unsaved') {
      if (writer.runId !== null) await this.store.deleteRun(writer.runId);
      writer.detach();
    } else if (version !== this.flushedVersion || writer.runId === null) {
      const name = session.run.experiment.title;
      await writer.write({ name, note: '', startedAt: this.getStartDate(), isDraft: true });
    }
    this.flushedVersion = version;
  }

  /** Changes with everything that a draft stores, derived values included. */
  private getRunVersion(): string {
    const { run } = this.session;
    const bufferVersion = getCombinedVersion(run, [...run.buffers.keys()]);
    return `${bufferVersion}:${run.durationSeconds}:${run.pauseTimes.length}`;
  }

  /** After Clear, a run may hold only table rows and have no start. */
  private getStartDate(): Date {
    return this.session.startedAt ?? this.services.clock.getDate();
  }
}
