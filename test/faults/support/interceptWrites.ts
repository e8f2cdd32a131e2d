import type { createTestAdapters } from '../../support/createTestAdapters';

type TestAdapters = ReturnType<typeof createTestAdapters>;

const WRITE_STATEMENT = /\b(INSERT|UPDATE|DELETE|COMMIT)\b/;

/** Awaits `onWrite` before each statement that writes. Returns the function that ends this. */
export async function interceptWrites(
  adapters: TestAdapters,
  onWrite: (writeIndex: number) => unknown,
): Promise<() => void> {
  const connection = await adapters.openDatabase();
  const { queryRows } = connection;
  let writeCount = 0;
  const spy = jest
    .spyOn(connection, 'queryRows')
    .mockImplementation(async (statement, parameters) => {
      if (WRITE_STATEMENT.test(statement)) await onWrite(writeCount++);
      return queryRows(statement, parameters);
    });
  return () => spy.mockRestore();
}

/** Fails every write from `firstWriteIndex` on with SQLITE_FULL, until the result is called. */
export function fillDisk(adapters: TestAdapters, firstWriteIndex = 0): Promise<() => void> {
  return interceptWrites(adapters, (writeIndex) => {
    if (writeIndex >= firstWriteIndex) throw new Error('database or disk is full');
  });
}
