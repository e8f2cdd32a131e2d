interface BatchOptions<Item> {
  /** Without it, a batch takes everything that arrives during the previous write. */
  isBatchFull?(items: Item[]): boolean;
  writeBatch(items: Item[]): Promise<void>;
  /**
   * Calls `addItem` as items arrive. It throws once a write has failed. For a full batch it returns
   * a promise to await, which bounds the memory when the network is faster than the database.
   */
  produceItems(addItem: (item: Item) => Promise<void> | void): Promise<void>;
}

/**
 * Writes items while they are still being produced. Items that arrive during a write form the next
 * batch. What arrived before `produceItems` failed is written before the error is thrown.
 */
export async function writeInBatches<Item>(options: BatchOptions<Item>): Promise<void> {
  const { isBatchFull, writeBatch, produceItems } = options;
  const unwrittenItems: Item[] = [];
  let runningWrite = Promise.resolve();
  let lastWrite = runningWrite;
  let writeError: unknown;

  function scheduleWrite(): void {
    runningWrite = lastWrite;
    lastWrite = runningWrite.then(() => writeBatch(unwrittenItems.splice(0)));
    lastWrite.catch((error: unknown) => {
      writeError = error;
    });
  }

  function addItem(item: Item): Promise<void> | void {
    if (writeError) throw writeError;
    if (unwrittenItems.length === 0) scheduleWrite();
    unwrittenItems.push(item);
    if (isBatchFull?.(unwrittenItems)) return runningWrite;
  }

  try {
    await produceItems(addItem);
  } finally {
    await lastWrite;
  }
}
