/** Runs asynchronous tasks one at a time, in the order they were enqueued. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();
  private pendingTaskCount = 0;

  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    this.pendingTaskCount++;
    const result = this.lastTask.then(task).finally(() => this.pendingTaskCount--);
    // The caller receives the rejection through `result`; the next task still runs.
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  isIdle(): boolean {
    return this.pendingTaskCount === 0;
  }
}
