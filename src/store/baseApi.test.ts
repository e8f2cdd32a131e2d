import { setTimeout as sleep } from 'node:timers/promises';
import { createEmptyContext } from '../../test/support/testContext';
import { baseApi, createScanQuery } from './baseApi';
import { createStore } from './createStore';

test('drops a waiting scan whose result is no longer needed', async () => {
  const scannedTexts: string[] = [];
  let finishScans = () => {};
  const scanEnd = new Promise<null>((resolve) => (finishScans = () => resolve(null)));
  const { scanTable } = baseApi.injectEndpoints({
    endpoints: (build) => ({
      scanTable: build.query<null, string>({
        queryFn: createScanQuery((_database, text) => {
          scannedTexts.push(text);
          return scanEnd;
        }),
      }),
    }),
  }).endpoints;
  const store = await createStore((await createEmptyContext()).services);

  for (const text of ['a', 'ab', 'abc']) {
    const query = store.dispatch(scanTable.initiate(text));
    await sleep();
    query.unsubscribe();
    // RTK Query removes an unused entry in a timer.
    await sleep();
  }
  const lastQuery = store.dispatch(scanTable.initiate('abcd'));
  finishScans();
  await lastQuery;

  expect(scannedTexts).toEqual(['a', 'abcd']);
});
