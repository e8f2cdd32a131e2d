import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { writeInBatches } from './writeInBatches';

function createSlowWriter() {
  const batches: number[][] = [];
  async function writeBatch(items: number[]) {
    await waitForNextTask();
    batches.push(items);
  }
  return { batches, writeBatch };
}

async function produceFiveItems(addItem: (item: number) => Promise<void> | void) {
  for (const item of [1, 2, 3, 4, 5]) await addItem(item);
}

test('writes the items that arrive during a write as one batch', async () => {
  const { batches, writeBatch } = createSlowWriter();

  await writeInBatches({ produceItems: produceFiveItems, writeBatch });

  expect(batches).toEqual([[1], [2, 3, 4, 5]]);
});

test('suspends the producer while the next batch is full', async () => {
  const { batches, writeBatch } = createSlowWriter();
  const isBatchFull = (items: number[]) => items.length === 2;

  await writeInBatches({ produceItems: produceFiveItems, writeBatch, isBatchFull });

  expect(batches).toEqual([[1], [2, 3], [4, 5]]);
});

test('writes what arrived before the producer failed', async () => {
  const { batches, writeBatch } = createSlowWriter();

  const result = writeInBatches({
    writeBatch,
    async produceItems(addItem) {
      await produceFiveItems(addItem);
      throw new Error('Connection closed');
    },
  });

  await expect(result).rejects.toThrow('Connection closed');
  expect(batches.flat()).toHaveLength(5);
});

test('writes nothing after a failed write', async () => {
  const writeBatch = jest.fn().mockRejectedValue(new Error('Disk full'));

  const result = writeInBatches({ produceItems: produceFiveItems, writeBatch });

  await expect(result).rejects.toThrow('Disk full');
  expect(writeBatch).toHaveBeenCalledTimes(1);
});
