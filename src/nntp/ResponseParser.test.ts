import { MAX_ARTICLE_BYTES, MAX_LINE_BYTES } from '../primitives/limits';
import { splitSegment, type Response } from './response';
import { ResponseParser } from './ResponseParser';

function parseChunks(chunks: string[]) {
  const responses: Response[] = [];
  const parser = new ResponseParser((response) => responses.push(response));
  for (const chunk of chunks) parser.parseChunk(chunk);
  return responses.map((response) => ({
    ...response,
    lines: response.segments.flatMap(splitSegment),
  }));
}

test('gives the same responses wherever the stream is split', () => {
  const stream = '220 0 <a@b>\r\n\xe4\xb8\xad\r\n\r\n..\r\n.\r\n430 No such article\r\n';

  for (let index = 0; index <= stream.length; index++) {
    expect(parseChunks([stream.slice(0, index), stream.slice(index)])).toMatchObject([
      { code: 220, lines: ['\xe4\xb8\xad', '', '.'] },
      { code: 430, text: 'No such article' },
    ]);
  }
});

test('accepts lines that end in LF alone', () => {
  expect(parseChunks(['220 ok\nfirst\n.\n'])).toMatchObject([{ lines: ['first'] }]);
});

test('keeps a line of 6 KB whole', () => {
  const line = 'x'.repeat(6144);

  expect(parseChunks([...`220 ok\r\n${line}\r\n.\r\n`])).toMatchObject([{ lines: [line] }]);
});

test('removes exactly one leading dot', () => {
  expect(parseChunks(['220 ok\r\n....and\r\n.\r\n'])).toMatchObject([{ lines: ['...and'] }]);
});

test('truncates a line over the limit and flags the response', () => {
  const responses = parseChunks([
    '224 ok\r\n',
    'x'.repeat(MAX_LINE_BYTES + 1),
    '\r\nnext\r\n.\r\n',
  ]);

  expect(responses).toMatchObject([{ lines: ['x'.repeat(20), 'next'], hasOversizedLine: true }]);
});

test('refuses a block over the limit before it ends', () => {
  expect(() => parseChunks(['220 ok\r\n', 'x'.repeat(MAX_ARTICLE_BYTES + 1)])).toThrow(
    /larger than/,
  );
});

test('refuses another protocol', () => {
  expect(() => parseChunks(['HTTP/1.1 400 Bad Request\r\n'])).toThrow(/response code/);
});
