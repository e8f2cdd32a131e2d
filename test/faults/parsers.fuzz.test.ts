import fc from 'fast-check';
import { listGroupInfos } from '../../src/database/groupInfos';
import { formatNewsrc } from '../../src/features/newsrc/formatNewsrc';
import { NewsrcSyntaxError, parseNewsrc } from '../../src/features/newsrc/parseNewsrc';
import { splitSegment } from '../../src/nntp/response';
import { ResponseParser } from '../../src/nntp/ResponseParser';
import { convertToFailure } from '../../src/primitives/AppError';
import { convertToByteString, type ByteString } from '../../src/primitives/byteString';
import { fetchGroupList } from '../../src/sync/fetchGroupList';
import { unsubscribeGroup } from '../../src/sync/unsubscribeGroup';
import { formatBlock } from '../fakes/FakeNntpSession';
import { DEFAULT_GROUP } from '../fakes/formatArticle';
import { createServerContext } from '../support/testContext';

const PROPERTY_OPTIONS = { seed: 3977, numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 100) };

/** Generates text that mixes `fragments` with arbitrary bytes. */
function createTexts(...fragments: ByteString[]): fc.Arbitrary<ByteString> {
  const pieces = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...fragments) },
    { weight: 1, arbitrary: fc.uint8Array().map(convertToByteString) },
  );
  return fc.array(pieces).map((values) => values.join(''));
}

function removeLineFeeds(text: ByteString): ByteString {
  return text.replaceAll('\n', '');
}

describe('framing', () => {
  const chunkSizeLists = fc.array(fc.nat(12), { maxLength: 50, size: 'max' });
  const streams = createTexts('220 ok\r\n', '430 no\n', '\r\n.\r\n', '.', '..', '\r', '\n', '\0');

  /** Returns the lines of each response, followed by the error code if the parser threw. */
  function parseStream(stream: ByteString, chunkSizes: number[]) {
    const results: (ByteString[] | string)[] = [];
    const parser = new ResponseParser(({ segments }) =>
      results.push(segments.flatMap(splitSegment)),
    );
    let offset = 0;
    try {
      for (const chunkSize of [...chunkSizes, stream.length]) {
        parser.parseChunk(stream.slice(offset, offset + chunkSize));
        offset += chunkSize;
      }
    } catch (error) {
      results.push(convertToFailure(error).code);
    }
    return results;
  }

  test('any blocks arrive unchanged in any chunks', () => {
    const blockLists = fc.array(fc.array(streams.map(removeLineFeeds)));
    fc.assert(
      fc.property(blockLists, chunkSizeLists, (blocks, chunkSizes) => {
        const stream = blocks.map((lines) => `${formatBlock('220 Follows', lines)}\r\n`).join('');

        expect(parseStream(stream, chunkSizes)).toEqual(blocks);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the result for arbitrary bytes does not depend on the chunks', () => {
    fc.assert(
      fc.property(streams, chunkSizeLists, (stream, chunkSizes) => {
        expect(parseStream(stream, chunkSizes)).toEqual(parseStream(stream, []));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('arbitrary overview lines do not keep a valid one from being stored', async () => {
  const { services, fakeServer, subscribeGroup, refreshServer, getHeader } =
    await createServerContext();
  const messageIds = ['<a@b>', '<b@b>', '<"\\\'>', '<<>>'];
  const fields = createTexts(
    ...messageIds,
    ...' |\t|\0|Re: |=?big5?B?|?=|(|"|-1|1e999|1 Jan 99999 0:0'.split('|'),
  );
  const overviewLines = fc
    .tuple(
      fc.nat(8),
      fields,
      fields,
      fields,
      fc.constantFrom(...messageIds),
      fields,
      fields,
      fields,
    )
    .map((values) => removeLineFeeds(values.join('\t')));
  const validLine = '9\tValid\tAna\t\t<valid@example.org>\t<a@b>\t1\t1';
  fakeServer.setResponse('GROUP', `211 9 1 9 ${DEFAULT_GROUP}`);

  await fc.assert(
    fc.asyncProperty(fc.array(overviewLines), async (lines) => {
      const subscriptionId = await subscribeGroup(DEFAULT_GROUP);
      fakeServer.setResponse('OVER', formatBlock('224 Follows', [...lines, validLine]));

      await refreshServer();

      expect(await getHeader('valid')).toMatchObject({ subject: 'Valid', isRead: false });
      await unsubscribeGroup(services, subscriptionId);
    }),
    PROPERTY_OPTIONS,
  );
});

test('arbitrary LIST lines do not keep a valid one from being stored', async () => {
  const { services, database, server, fakeServer } = await createServerContext();
  const listLines = createTexts('a.b', ' 2 1 y', ' ', '\t', '\0', '\xa0', '9'.repeat(30), '.', "'");

  await fc.assert(
    fc.asyncProperty(fc.array(listLines.map(removeLineFeeds)), fc.nat(), async (lines, high) => {
      fakeServer.setResponse(
        'LIST',
        formatBlock('215 Follows', [...lines, `valid.group ${high} 1 y`]),
      );

      await fetchGroupList(services, server.id);

      const filter = { serverId: server.id, filterText: 'valid.group' };
      expect(await listGroupInfos(database, filter)).toMatchObject([{ high }]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an arbitrary .newsrc has a syntax error or survives export and import', () => {
  const rangeTexts = createTexts('1', '5-9', ',', ',', '-', ' ', '0', '9'.repeat(16), '\r');
  const prefixes = fc.constantFrom('a.b:', 'a.b!', 'caf\xe9: ', '\xa0a:', 'options ', '#', ' ', '');
  const files = fc
    .array(fc.tuple(prefixes, rangeTexts), { maxLength: 3 })
    .map((lines) => lines.map((parts) => parts.join('')).join('\n'));

  fc.assert(
    fc.property(files, (text) => {
      let entries;
      try {
        entries = parseNewsrc(text);
      } catch (error) {
        return expect(error).toBeInstanceOf(NewsrcSyntaxError);
      }
      expect(parseNewsrc(formatNewsrc(entries))).toEqual(entries);
    }),
    PROPERTY_OPTIONS,
  );
});
