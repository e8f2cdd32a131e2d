// Prints the result of each scenario as JSON. heap.test.ts runs it in a process with a limited heap.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { layoutBody } from '../../../src/features/articleBody/layoutBody';
import { parseNewsrc } from '../../../src/features/newsrc/parseNewsrc';
import { decodeArticle } from '../../../src/mime/decodeArticle';
import { fetchArticles } from '../../../src/nntp/fetchArticles';
import { fetchOverviews } from '../../../src/nntp/fetchOverviews';
import { listActiveGroups } from '../../../src/nntp/listGroups';
import { NntpClient } from '../../../src/nntp/NntpClient';
import { convertToFailure } from '../../../src/primitives/AppError';
import { MAX_GROUP_COUNT, MAX_NEWSRC_BYTES } from '../../../src/primitives/limits';
import { FakeNetwork } from '../../fakes/FakeNetwork';
import { FakeNntpServer } from '../../fakes/FakeNntpServer';
import { DEFAULT_GROUP, formatMessageId } from '../../fakes/formatArticle';
import { TEST_SERVER_SETTINGS } from '../../support/testServerSettings';

const CHUNK_BYTES = 60_000;
const LARGE_BODY_BYTES = 16_500_000;

const server = new FakeNntpServer();
const network = new FakeNetwork();
server.spool.addGroup(DEFAULT_GROUP);
network.serversByHost.set(TEST_SERVER_SETTINGS.host, server);
const client = new NntpClient({
  openSocket: network.openSocket,
  isOffline: () => false,
  getSettings: async () => ({ endpoint: TEST_SERVER_SETTINGS, credentials: null }),
});

/** Answers `command` with `prefix`, `byteCount` bytes of repeated `text` and the terminator. */
function setRepeatedResponse(command: string, prefix: string, text: string, byteCount = Infinity) {
  server.setOverride(command, {
    *generateChunks() {
      yield prefix;
      for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
        yield text.repeat(CHUNK_BYTES / text.length);
      }
      yield '.\r\n';
    },
  });
}

/** Returns each article's size or error code. The handler is slower than the fake network. */
async function fetchArticleSizes(articleCount: number) {
  const messageIds = Array.from({ length: articleCount }, (_, index) =>
    formatMessageId(`${index}`),
  );
  const results: (number | string)[] = [];
  await fetchArticles(client, messageIds, async (result) => {
    results.push(result.isFetched ? result.rawBytes.length : result.error.code);
    await yieldToEventLoop();
  });
  return results;
}

async function countOverviews(): Promise<number> {
  let overviewCount = 0;
  await fetchOverviews(client, [
    {
      groupName: DEFAULT_GROUP,
      range: { low: 1, high: 250 },
      onOverviews: async (overviews) => void (overviewCount = overviews.length),
      onError: (error) => Promise.reject(error),
    },
  ]);
  return overviewCount;
}

function decodeRepeatedText(header: string, text: string): string {
  const rawBytes = Buffer.concat([
    Buffer.from(`${header}\r\n\r\n`),
    Buffer.alloc(LARGE_BODY_BYTES, text),
  ]);
  return decodeArticle(rawBytes, { defaultCharset: 'utf-8' }).textPart;
}

/** Writes into a Buffer, because millions of temporary strings would themselves fill the heap. */
function formatGroupLines(groupCount: number, rangeList: string): string {
  const bytes = Buffer.alloc(MAX_NEWSRC_BYTES);
  let offset = 0;
  for (let index = 0; index < groupCount; index++) {
    offset += bytes.write(`${index.toString(36)}:${rangeList}\n`, offset);
  }
  return bytes.toString('latin1', 0, offset).trimEnd();
}

const SCENARIOS = {
  endlessStatusLine() {
    setRepeatedResponse('GREETING', '200 ', 'x');
    return fetchArticleSizes(1);
  },
  endlessArticleLine() {
    setRepeatedResponse('ARTICLE', '220 Follows\r\n', 'x');
    return fetchArticleSizes(1);
  },
  endlessEmptyLines() {
    setRepeatedResponse('ARTICLE', '220 Follows\r\n', '\n');
    return fetchArticleSizes(1);
  },
  endlessOverview() {
    setRepeatedResponse('OVER', '224 Follows\r\n', '1\t\t\t\t<a@b>\r\n');
    return countOverviews();
  },
  endlessGroupList() {
    setRepeatedResponse('LIST', '215 Follows\r\n', 'a.b 1 1 y\r\n');
    return listActiveGroups(client, { onEntries() {} });
  },
  endlessGroupListOfLongLines() {
    setRepeatedResponse('LIST', '215 Follows\r\n', `${'x'.repeat(CHUNK_BYTES - 2)}\r\n`);
    return listActiveGroups(client, { onEntries() {} });
  },
  articleOfOneByteLines() {
    setRepeatedResponse('ARTICLE', '220 Follows\r\n', 'x\r\n', LARGE_BODY_BYTES);
    return fetchArticleSizes(1);
  },
  pipelineOfLargeArticles() {
    setRepeatedResponse('ARTICLE', '220 Follows\r\n', `${'x'.repeat(998)}\r\n`, 15_000_000);
    return fetchArticleSizes(20);
  },
  async layoutOfOneByteLines() {
    const blocks = layoutBody(decodeRepeatedText('Subject: Lines', 'x\r\n'));
    return blocks.reduce((total, { lineCount }) => total + lineCount, 0);
  },
  async flowedOneByteLines() {
    return decodeRepeatedText('Content-Type: text/plain; format=flowed', 'x\r\n').length;
  },
  async quotedPrintableEscapes() {
    return decodeRepeatedText('Content-Transfer-Encoding: quoted-printable', '=41=\r\n').length;
  },
  async largestNewsrc() {
    const oddNumbers = new Uint32Array(2_700_000).map((_, index) => 2 * index + 1);
    return parseNewsrc(`a.b: ${oddNumbers.join()}`)[0]?.readRanges.length;
  },
  async newsrcOfMostGroupsAndRanges() {
    return parseNewsrc(formatGroupLines(MAX_GROUP_COUNT, '1,3,5')).length;
  },
  async newsrcOfShortGroupLines() {
    return parseNewsrc(formatGroupLines(3_000_000, '')).length;
  },
  async newsrcOfShortRanges() {
    return parseNewsrc(formatGroupLines(MAX_GROUP_COUNT, '1,3,5,7,9,11,13,15,17,19,21,23,25'))
      .length;
  },
  async newsrcOfRepeatedLines() {
    return parseNewsrc('a:1\n'.repeat(5_000_000)).length;
  },
};

export type HeapScenario = keyof typeof SCENARIOS;

async function runScenarios(): Promise<void> {
  const results: Record<string, unknown> = {};
  for (const [name, runScenario] of Object.entries(SCENARIOS)) {
    // Names the scenario in the report of an out-of-memory crash.
    process.stderr.write(`${name}\n`);
    server.clearOverrides();
    results[name] = await runScenario().catch((error: unknown) => convertToFailure(error).code);
  }
  await client.dispose();
  process.stdout.write(JSON.stringify(results));
}

void runScenarios();
