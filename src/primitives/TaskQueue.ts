/** Runs asynchronous tasks one at a time, in the order they were enqueued. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    // The caller receives the rejection through `result`; the next task still runs.
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
