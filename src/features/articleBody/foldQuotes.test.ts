import { foldQuotes } from './foldQuotes';
import { layoutBody } from './layoutBody';

function layoutReply(quotedLineCount: number) {
  const quotedLines = Array.from({ length: quotedLineCount }, (_, index) => `> Line ${index + 1}`);
  return layoutBody(['Ana wrote:', ...quotedLines, 'Reply'].join('\n'));
}

test('a short quote is not folded', () => {
  expect(foldQuotes(layoutReply(8), 'long', new Set())).toEqual(layoutReply(8));
});

test('a long quote is folded to its last lines', () => {
  expect(foldQuotes(layoutReply(20), 'long', new Set())).toMatchObject([
    { kind: 'attribution' },
    { kind: 'quoteToggle', state: 'partlyFolded', lineCount: 17 },
    { text: 'Line 18\nLine 19\nLine 20' },
    { text: 'Reply' },
  ]);
});

test('the tail of a long paragraph starts at a word', () => {
  const blocks = foldQuotes(layoutBody(`> ${'mirror '.repeat(200)}`), 'long', new Set());

  expect(blocks[1]).toMatchObject({ text: expect.stringMatching(/^…mirror /) });
});

test('an expanded quote shows every line after its toggle', () => {
  const layout = layoutReply(20);
  const keys = foldQuotes(layout, 'long', new Set()).map(({ key }) => key);

  expect(foldQuotes(layout, 'long', new Set(keys)).slice(1, 3)).toMatchObject([
    { state: 'expanded' },
    { lineCount: 20 },
  ]);
});

test('the scope "all" folds a one-line quote together with its attribution', () => {
  expect(foldQuotes(layoutReply(1), 'all', new Set())).toMatchObject([
    { kind: 'quoteToggle', state: 'folded', lineCount: 1 },
    { text: 'Reply' },
  ]);
});
