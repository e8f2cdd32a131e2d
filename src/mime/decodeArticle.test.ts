import { createMultipart, createTextPart } from '../../dev/demo/formats/mimeParts';
import { decodeTestArticle } from '../../test/support/decodeTestArticle';
import { convertToBytes } from '../primitives/byteString';
import { MAX_ARTICLE_BYTES, MAX_MIME_DEPTH, MAX_MIME_PART_COUNT } from '../primitives/limits';
import { decodeArticle } from './decodeArticle';

const OPTIONS = { defaultCharset: 'utf-8' };

function declareCharset(label: string) {
  return { 'Content-Type': `text/plain; charset=${label}` };
}

test.each([
  ['LF line ends', 'Subject: a\n b\n\nText\n', 'Text'],
  ['no body', 'Subject: a b\r\n', ''],
  ['no empty line before the body', 'Subject: a b\r\nSome text', 'Some text'],
  ['a repeated field', 'Subject: a b\r\nSubject: c\r\n d\r\n\r\nText', 'Text'],
  ['a malformed header line', 'not a field\r\nSubject: a b\r\n\r\nText', 'Text'],
])('decodes an article with %s', (_description, bytes, textPart) => {
  expect(decodeArticle(convertToBytes(bytes), OPTIONS)).toMatchObject({ subject: 'a b', textPart });
});

test('parses the fields that address a reply', () => {
  const headers = { 'Followup-To': 'poster', 'Reply-To': 'Bo <bo@example.org>' };

  expect(decodeTestArticle({ group: 'a.b, c.d', headers })).toMatchObject({
    newsgroups: ['a.b', 'c.d'],
    followupTo: ['poster'],
    replyTo: { fromName: 'Bo', fromAddress: 'bo@example.org' },
  });
});

describe('charsets', () => {
  test('reads a raw subject in the charset of the text part', () => {
    const content = createMultipart('mixed', [{ headers: declareCharset('koi8-r'), body: 'a' }]);

    expect(decodeTestArticle({ subject: '\xc4\xc1', ...content }).subject).toBe('да');
  });

  test.each(['us-ascii', 'utf-16'])('ignores the label %s for a raw subject', (label) => {
    const article = decodeTestArticle({ subject: '\xc3\xa9', headers: declareCharset(label) });

    expect(article.subject).toBe('é');
  });

  test('reports the fallback for an unknown label', () => {
    expect(decodeTestArticle({ headers: declareCharset('hex'), body: '\xe9' })).toMatchObject({
      textPart: 'é',
      charset: 'iso-8859-1',
      unknownCharset: 'hex',
    });
  });

  test('reports no fallback when forcedCharset replaces an unknown label', () => {
    const article = decodeTestArticle(
      { headers: declareCharset('hex') },
      { forcedCharset: 'big5' },
    );

    expect(article).toMatchObject({
      charset: 'big5',
      declaredCharset: 'hex',
      unknownCharset: undefined,
    });
  });

  test('decodes each text part in its own charset', () => {
    const content = createMultipart('mixed', [
      { headers: declareCharset('koi8-r'), body: '\xc4' },
      { headers: declareCharset('iso-8859-1'), body: '\xc4' },
    ]);

    expect(decodeTestArticle(content).textPart).toBe('д\n\nÄ');
  });
});

describe('limits', () => {
  const LIMIT_ERROR = expect.objectContaining({ code: 'limitExceeded' });

  function decodeNestedParts(depth: number) {
    let part = createTextPart('Text');
    for (let level = 0; level < depth; level++) {
      part = createMultipart('mixed', [part], `b${level}`);
    }
    return decodeTestArticle(part);
  }

  function decodeSiblingParts(partCount: number) {
    return decodeTestArticle(createMultipart('mixed', Array(partCount).fill(createTextPart('a'))));
  }

  test('accepts the maximum nesting depth', () => {
    expect(decodeNestedParts(MAX_MIME_DEPTH).textPart).toBe('Text');
  });

  test('rejects deeper nesting', () => {
    expect(() => decodeNestedParts(MAX_MIME_DEPTH + 1)).toThrow(LIMIT_ERROR);
  });

  test('accepts the maximum part count', () => {
    const { textPart } = decodeSiblingParts(MAX_MIME_PART_COUNT);

    expect(textPart.split('\n\n')).toHaveLength(MAX_MIME_PART_COUNT);
  });

  test('rejects more parts', () => {
    expect(() => decodeSiblingParts(MAX_MIME_PART_COUNT + 1)).toThrow(LIMIT_ERROR);
  });

  test('counts embedded files as parts', () => {
    const body = 'begin 644 a\n#86)C\n`\nend\n'.repeat(MAX_MIME_PART_COUNT + 1);

    expect(() => decodeTestArticle({ body })).toThrow(LIMIT_ERROR);
  });

  test('rejects an oversized article', () => {
    expect(() => decodeArticle(new Uint8Array(MAX_ARTICLE_BYTES + 1), OPTIONS)).toThrow(
      LIMIT_ERROR,
    );
  });
});
