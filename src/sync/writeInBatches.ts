interface BatchOptions<Item> {
  maxBatchSize: number;
  writeBatch(items: Item[]): Promise<void>;
  /** Calls `addItems` as items arrive. `addItems` throws once a write has failed. */
  produceItems(
    addItems: (items: Item[]) => void,
    waitForWrites: () => Promise<void>,
  ): Promise<void>;
}

/**
 * Writes items while they are still being produced. Items that arrive during a write form the next
 * batch. What arrived before `produceItems` failed is written before the error is thrown.
 */
export async function writeInBatches<Item>(options: BatchOptions<Item>): Promise<void> {
  const { maxBatchSize, writeBatch, produceItems } = options;
  let openBatch: Item[] | null = null;
  let lastWrite = Promise.resolve();
  let writeError: unknown;

  function scheduleBatch(): Item[] {
    const batch: Item[] = [];
    lastWrite = lastWrite.then(() => {
      if (openBatch === batch) openBatch = null;
      return writeBatch(batch);
    });
    lastWrite.catch((error: unknown) => {
      writeError = error;
    });
    return batch;
  }

  function addItems(items: Item[]): void {
    if (writeError) throw writeError;
    for (const item of items) {
      if (!openBatch || openBatch.length >= maxBatchSize) openBatch = scheduleBatch();
      openBatch.push(item);
    }
  }

  try {
    await produceItems(addItems, () => lastWrite);
  } finally {
    await lastWrite;
  }
}
