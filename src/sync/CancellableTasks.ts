/** Tasks that outlive the screen which started them, and that any screen can cancel by key. */
export class CancellableTasks {
  private readonly controllers = new Map<string, AbortController>();

  /** Does nothing while a task with the same `key` is running. */
  async runTask(key: string, task: (signal: AbortSignal) => Promise<void>): Promise<void> {
    if (this.controllers.has(key)) return;
    const controller = new AbortController();
    this.controllers.set(key, controller);
    try {
      await task(controller.signal);
    } finally {
      this.controllers.delete(key);
    }
  }

  cancelTask(key: string): void {
    this.controllers.get(key)?.abort();
  }
}
