import { execFileSync } from 'node:child_process';
import type { HeapScenario } from './support/runHeapScenarios';

let results: Record<HeapScenario, unknown>;

beforeAll(() => {
  const scriptPath = require.resolve('./support/runHeapScenarios');
  const nodeArguments = ['--max-old-space-size=256', '--import=tsx', scriptPath];
  results = JSON.parse(
    execFileSync(process.execPath, nodeArguments, { encoding: 'utf8', stdio: 'pipe' }),
  );
});

test.each<[HeapScenario, unknown]>([
  ['endlessStatusLine', 'unexpectedResponse'],
  ['endlessArticleLine', ['limitExceeded']],
  ['endlessEmptyLines', ['limitExceeded']],
  ['endlessOverview', 'limitExceeded'],
  ['endlessGroupList', 'limitExceeded'],
  ['endlessGroupListOfLongLines', 'limitExceeded'],
  ['articleOfOneByteLines', [16_500_000]],
  ['pipelineOfLargeArticles', Array(20).fill(15_000_000)],
  ['layoutOfOneByteLines', 5_500_000],
  ['flowedOneByteLines', 10_999_999],
  ['quotedPrintableEscapes', 2_750_000],
  ['largestNewsrc', 2_700_000],
  ['newsrcOfMostGroupsAndRanges', 500_000],
  ['newsrcOfShortGroupLines', 'limitExceeded'],
  ['newsrcOfShortRanges', 'limitExceeded'],
  ['newsrcOfRepeatedLines', 'limitExceeded'],
])('%s ends within a 256 MB heap', (scenario, expectedResult) => {
  expect(results[scenario]).toEqual(expectedResult);
});
