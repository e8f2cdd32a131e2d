import fc from 'fast-check';
import { layoutBody } from './layoutBody';
import { MAX_CHUNK_LENGTH, MAX_CHUNK_LINE_COUNT } from './splitIntoChunks';

const PROSE_LINES = [
  'The mirror needs about forty minutes outside before the air in the tube',
  'settles, and until then every planet looks as if it were under water.',
  'A small fan halves the wait.',
];

function layoutLines(lines: string[]) {
  return layoutBody(lines.join('\n'));
}

function listTexts(lines: string[]): string[] {
  return layoutLines(lines).map(({ text }) => text);
}

describe('quotes', () => {
  test.each([
    ['> x', 1],
    ['>> x', 2],
    ['> > x', 2],
    ['>>> > >x', 5],
  ])('"%s" has depth %i', (line, quoteDepth) => {
    expect(layoutBody(line)).toMatchObject([{ text: 'x', quoteDepth }]);
  });

  test.each(['> ', '|> ', '| ', ': '])('prose quoted with "%s" is reflowed', (prefix) => {
    expect(layoutLines(PROSE_LINES.map((line) => prefix + line))).toMatchObject([
      { text: PROSE_LINES.join(' '), quoteDepth: 1 },
    ]);
  });

  test('Forth definitions are not a quote', () => {
    const lines = [': cube dup dup mul mul exit ;', ': show cube dup dot space cr ;'];

    expect(layoutLines(lines)).toMatchObject([{ text: lines.join('\n'), quoteDepth: 0 }]);
  });

  test('only the bars that two blocks share cross the gap between them', () => {
    const blocks = layoutLines(['>>> a', '>> b', 'c']);

    expect(blocks.map(({ gapDepth }) => gapDepth)).toEqual([null, 2, 0]);
  });

  test.each([
    'Ana wrote:',
    'Am 05.01.2026 um 08:14 schrieb Ana:',
    'In article <1@example.org>,\nAna <ana@example.org> wrote:',
  ])('%j before a quote is an attribution', (text) => {
    expect(layoutLines([text, '> x'])[0]?.kind).toBe('attribution');
  });

  test('a sentence that introduces a quote is not an attribution', () => {
    expect(layoutLines(['I cannot agree with what you wrote:', '> x'])[0]?.kind).toBe('text');
  });
});

describe('reflow', () => {
  test('joins hard-wrapped prose', () => {
    expect(listTexts(PROSE_LINES)).toEqual([PROSE_LINES.join(' ')]);
  });

  test('keeps every break when it is disabled', () => {
    const text = PROSE_LINES.join('\n');

    expect(layoutBody(text, { isReflowEnabled: false })).toMatchObject([{ text }]);
  });

  test('joins prose that was wrapped twice', () => {
    const lines = [
      'The mirror needs about forty minutes outside before the air in the',
      'tube',
      'settles, and until then every planet looks as if it were under',
      'water.',
    ];

    expect(listTexts(lines)).toEqual([lines.join(' ')]);
  });

  test('joins Chinese without a space', () => {
    const lines = ['天文台話今晚天晴'.repeat(4), '月亮凌晨先出。'];

    expect(listTexts(lines)).toEqual([lines.join('')]);
  });

  test('joins Korean with a space', () => {
    const lines = [
      '오늘 밤에는 하늘이 맑아서 목성의 줄무늬와 네 개의 위성을 모두',
      '볼 수 있습니다.',
    ];

    expect(listTexts(lines)).toEqual([lines.join(' ')]);
  });

  test('joins the lines of a list item but not the items', () => {
    const lines = [
      '1. Leave the telescope outside for forty minutes, with the cap off and',
      '   the tube pointing upwards so that the warm air can escape from it',
      '2. Wait for dusk',
    ];

    expect(listTexts(lines)).toEqual([`${lines[0]} ${lines[1]?.trim()}\n${lines[2]}`]);
  });

  test('joins a sentence whose last line resembles code', () => {
    const lines = [
      'The buffer is never released on that path, because nobody ever calls',
      'free(buffer)',
    ];

    expect(listTexts(lines)).toEqual([lines.join(' ')]);
  });

  test.each(
    Object.entries({
      'short verse': ['the frost is on the dewcap;', 'the moon has left the lane'],
      'long verse': [
        'I carried out the telescope beneath a sky of winter glass and stone,',
        'And waited while the mirror cooled, and found I did not wait alone,',
        'For on the fence a fox sat still and watched the moons go by.',
      ],
      'a sign-off': ['Clear skies,', 'Ana'],
      'a URL on its own line': [
        'The whole procedure is described, with many pictures, on the page at',
        'https://example.org/collimation',
      ],
      'joined format=flowed paragraphs': [PROSE_LINES.join(' '), 'and another thing'],
    }),
  )('keeps the lines of %s', (_name, lines) => {
    expect(layoutLines(lines)).toMatchObject([{ text: lines.join('\n'), isFixedWidth: false }]);
  });
});

describe('fixed-width text', () => {
  test.each(
    Object.entries({
      C: ['#include <stdio.h>', '', 'int main(void)', '{', '    return 0;', '}'],
      Python: ['def area(radius):', '    return pi * radius ** 2'],
      'a shell session': ['$ make check', 'ok'],
      'a diff': ['@@ -1,2 +1,2 @@', `-${PROSE_LINES[0]}`, '', `+${PROSE_LINES[1]}`],
      'a table': ['Moon       Period', 'Io         1.77', 'Ganymede   7.15'],
      'a table with borders': ['| Moon   | Period |', '|--------|--------|', '| Europa | 3.55   |'],
      'a drawing': ['   /\\', '  /  \\   o', ' /____\\ /|\\', '========/=\\=='],
    }),
  )('%s is one block with its lines intact', (_name, lines) => {
    expect(layoutLines(lines)).toMatchObject([{ text: lines.join('\n'), isFixedWidth: true }]);
  });

  test('prose directly above code is still reflowed', () => {
    expect(listTexts([...PROSE_LINES, '    wait(40);'])).toEqual([
      PROSE_LINES.join(' '),
      'wait(40);',
    ]);
  });

  test('tabs advance to multiples of eight columns', () => {
    expect(listTexts(['a\tbc\td'])).toEqual(['a       bc      d']);
  });

  test('the original layout is the text as sent', () => {
    const text = ['> > quoted', ...PROSE_LINES, '', '-- ', 'Ana'].join('\n');

    expect(layoutBody(text, { isOriginal: true })).toMatchObject([{ text, isFixedWidth: true }]);
  });
});

describe('signature', () => {
  test('starts after "-- "', () => {
    expect(layoutLines(['Text', '-- ', 'Ana'])[1]).toMatchObject({
      kind: 'signature',
      text: 'Ana',
      hasRule: true,
    });
  });

  test('does not start after a quoted separator', () => {
    expect(layoutLines(['> -- ', '> Ana', 'Text']).map(({ kind }) => kind)).toEqual([
      'text',
      'text',
    ]);
  });

  test('keeps a leading ">" of a drawing', () => {
    expect(listTexts(['-- ', '><> Ana'])).toEqual(['><> Ana']);
  });

  test('ends where a trailing quote starts', () => {
    const blocks = layoutLines(['Text', '-- ', 'Ana', '> a', '> b', '> c']);

    expect(blocks.at(-1)).toMatchObject({ kind: 'text', quoteDepth: 1 });
  });
});

describe('large bodies', () => {
  test.each([
    ['prose', `${PROSE_LINES[0]}\n`.repeat(10_000)],
    ['code', 'count += 1;\n'.repeat(10_000)],
    ['one word', 'x'.repeat(1_000_000)],
  ])('no block of %s exceeds the limits', (_name, bodyText) => {
    const oversizedBlocks = layoutBody(bodyText).filter(
      ({ text }) =>
        text.length > MAX_CHUNK_LENGTH || text.split('\n').length > MAX_CHUNK_LINE_COUNT,
    );

    expect(oversizedBlocks).toEqual([]);
  });

  test('a long line is not split inside a surrogate pair', () => {
    expect(layoutBody(`a${'🔭'.repeat(MAX_CHUNK_LENGTH)}`)[1]?.text).toMatch(/^🔭/);
  });
});

describe('properties', () => {
  const lineArbitrary = fc.record({
    prefix: fc.constantFrom('', '', '', '> ', '> > ', '>>', '  ', '\t'),
    words: fc.array(
      fc.constantFrom(
        'a',
        'the',
        'mirror',
        'telescope',
        'Jupiter',
        'cools.',
        'wrote:',
        '1.',
        '*',
        'f(x);',
        '{',
        '=====',
        'שלום',
        '\tcell',
        'https://example.org/',
      ),
      { maxLength: 16, size: 'max' },
    ),
  });
  const linesArbitrary = fc.array(lineArbitrary, { maxLength: 80, size: 'max' });

  test('no word is dropped or reordered', () => {
    fc.assert(
      fc.property(linesArbitrary, (lines) => {
        const texts = listTexts(lines.map(({ prefix, words }) => prefix + words.join(' ')));

        const expectedWords = lines.flatMap(({ words }) => words.map((word) => word.trim()));
        expect(texts.join(' ').match(/\S+/g) ?? []).toEqual(expectedWords);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  test('no letter or digit of arbitrary text is dropped or reordered', () => {
    const listLetters = (text: string) => text.match(/[\p{L}\p{N}]/gu);
    const textArbitrary = fc.oneof(
      fc.string({ maxLength: 90, size: 'max' }),
      fc.string({ unit: 'grapheme', maxLength: 40, size: 'max' }),
      fc.constant('-- '),
    );
    fc.assert(
      fc.property(fc.array(textArbitrary), (lines) => {
        expect(listLetters(listTexts(lines).join(''))).toEqual(listLetters(lines.join('')));
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
