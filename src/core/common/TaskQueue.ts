/** Runs asynchronous tasks one at a time, in the order of the calls. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** A task that rejects does not affect later tasks. */
  enqueue<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const task = this.lastTask.then(runTask);
    this.lastTask = task.catch(() => {});
    return task;
  }
}
