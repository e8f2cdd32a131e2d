import { buildThreads } from './buildThreads';
import type { ThreadableHeader } from './createThreadTrees';

/** Dates follow the order of `headers`. */
function buildOutline(headers: (Partial<ThreadableHeader> & { messageId: string })[]): string[] {
  const completeHeaders = headers.map((header, date) => ({
    subject: header.messageId,
    references: [],
    date,
    ...header,
  }));
  return buildThreads(completeHeaders).map(({ messageId, depth }) => `${depth}:${messageId}`);
}

test('takes the last reference that exists as the parent', () => {
  const outline = buildOutline([
    { messageId: 'a' },
    { messageId: 'b', references: ['a'] },
    { messageId: 'c', references: ['a', 'b', 'expired'] },
  ]);

  expect(outline).toEqual(['0:a', '1:b', '2:c']);
});

test('orders threads by their latest article', () => {
  const outline = buildOutline([
    { messageId: 'a' },
    { messageId: 'b' },
    { messageId: 'c', references: ['a'] },
  ]);

  expect(outline).toEqual(['0:a', '1:c', '0:b']);
});

test('orders siblings by date', () => {
  const outline = buildOutline([
    { messageId: 'a' },
    { messageId: 'b', references: ['a'], date: 9 },
    { messageId: 'c', references: ['a'], date: 5 },
  ]);

  expect(outline).toEqual(['0:a', '1:c', '1:b']);
});

test.each(['Re:', 'RE:', 'Re[2]:', 'Re: Re:', 'AW:', 'SV:'])(
  'joins "%s" without references to the root with that subject',
  (prefix) => {
    const outline = buildOutline([
      { messageId: 'a', subject: 'Rye  Bread' },
      { messageId: 'b', subject: `${prefix} rye bread` },
    ]);

    expect(outline).toEqual(['0:a', '1:b']);
  },
);

test('keeps two new topics with one subject apart', () => {
  expect(
    buildOutline([
      { messageId: 'a', subject: 'Help' },
      { messageId: 'b', subject: 'Help' },
    ]),
  ).toEqual(['0:b', '0:a']);
});

test('ignores a self-reference', () => {
  expect(buildOutline([{ messageId: 'a', references: ['a'] }])).toEqual(['0:a']);
});

test('breaks a cycle at its earliest article', () => {
  expect(
    buildOutline([
      { messageId: 'a', references: ['b'] },
      { messageId: 'b', references: ['a'] },
    ]),
  ).toEqual(['0:a', '1:b']);
});

test('lists a repeated Message-ID once', () => {
  expect(buildOutline([{ messageId: 'a' }, { messageId: 'a' }])).toEqual(['0:a']);
});

test('threads a chain that is 50,000 deep', () => {
  const headers = Array.from({ length: 50_000 }, (_, index) => ({
    messageId: `m${index}`,
    references: [`m${index - 1}`],
  }));

  expect(buildOutline(headers).at(-1)).toBe('49999:m49999');
});
