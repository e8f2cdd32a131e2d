import fc from 'fast-check';
import { getHeaderValue } from '../../test/fakes/ArticleSpool';
import { convertToByteString } from '../primitives/byteString';
import { decodeArticle } from './decodeArticle';
import { encodeArticle, type OutgoingArticle } from './encodeArticle';
import { wrapBody } from './wrapText';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const CJK_SUBJECT = '木星の縞😀'.repeat(50);
const ARTICLE: OutgoingArticle = {
  posterName: 'Ana',
  posterEmail: 'ana@example.org',
  groups: ['example.test'],
  subject: 'Hello',
  body: 'Grüße',
  references: [],
  messageId: '<1@bobbin.invalid>',
  date: Date.UTC(2027, 0, 9, 8, 14),
};

function encodeText(fields: Partial<OutgoingArticle>): string {
  return convertToByteString(encodeArticle({ ...ARTICLE, ...fields }));
}

test('encodes a plain article as quoted-printable UTF-8, dated in UTC', () => {
  expect(encodeText({}).split('\r\n')).toEqual([
    'From: Ana <ana@example.org>',
    'Newsgroups: example.test',
    'Subject: Hello',
    'Date: Sat, 09 Jan 2027 08:14:00 +0000',
    'Message-ID: <1@bobbin.invalid>',
    'User-Agent: Bobbin',
    'MIME-Version: 1.0',
    'Content-Type: text/plain; charset=UTF-8',
    'Content-Transfer-Encoding: quoted-printable',
    '',
    'Gr=C3=BC=C3=9Fe',
    '',
  ]);
});

test('splits a 250-character subject into encoded-words that each decode alone', () => {
  const words = getHeaderValue(encodeText({ subject: CJK_SUBJECT }), 'Subject').split(' ');

  const texts = words.map((word) =>
    Buffer.from(word.slice('=?UTF-8?B?'.length, -2), 'base64').toString(),
  );

  expect(texts.join('')).toBe(CJK_SUBJECT);
});

test('leaves "Re: " outside the encoded-words', () => {
  expect(encodeText({ subject: 'Re: Grüße' })).toContain('\r\nSubject: Re: =?UTF-8?B?');
});

test('replaces a line break in the subject with a space', () => {
  const text = encodeText({ subject: 'Hi\r\nApproved: yes' });

  expect(getHeaderValue(text, 'Subject')).toBe('Hi Approved: yes');
});

test.each<Partial<OutgoingArticle>>([
  { groups: ['a.b\r\nApproved: yes'] },
  { followupTo: ['a.b\nApproved: yes'] },
  { posterEmail: 'a@example.org\rApproved: yes' },
  { replyTo: 'a@example.org\r\n' },
])('refuses the line break in %j', (fields) => {
  expect(() => encodeText(fields)).toThrow('contains NUL, CR or LF');
});

test('quotes a poster name that contains special characters', () => {
  const text = encodeText({ posterName: 'Lee, A. "Ana"' });

  expect(getHeaderValue(text, 'From')).toBe('"Lee, A. \\"Ana\\"" <ana@example.org>');
});

test('names a group by the bytes that the server uses', () => {
  const text = encodeText({
    groups: ['no.blåbær'],
    rawGroupNames: new Map([['no.blåbær', 'no.bl\xe5b\xe6r']]),
  });

  expect(getHeaderValue(text, 'Newsgroups')).toBe('no.bl\xe5b\xe6r');
});

const textUnit = fc.oneof(
  fc.string({ unit: 'grapheme-ascii', maxLength: 12 }),
  fc.constantFrom(' ', 'é', '漢', 'ש', '😀', '=?UTF-8?Q?a?=', '=20', '.', '"', '\\'),
);
const headerText = fc
  .string({ unit: textUnit, maxLength: 40, size: 'max' })
  .map((text) => text.trim());
const bodyUnit = fc.oneof(
  textUnit,
  fc.constantFrom('\n', '\t', '\n-- \n', '\n> ', '\n--=_part--\n'),
);
const articles = fc.record({
  posterName: fc.constantFrom('Ana', 'Lee, A. "Ana"', 'Zoë (work)', '山田 太郎'.repeat(9)),
  subject: headerText,
  body: fc.string({ unit: bodyUnit, maxLength: 200, size: 'max' }),
  references: fc.uniqueArray(
    fc.uuid().map((id) => `<${id}@a.b>`),
    { maxLength: 20 },
  ),
  image: fc.option(
    fc
      .uint8Array({ minLength: 1, maxLength: 300, size: 'max' })
      .map((bytes) => ({ name: 'picture.jpg', mimeType: 'image/jpeg', bytes })),
    { nil: undefined, freq: 2 },
  ),
});

test('decodeArticle returns what encodeArticle was given, with the body wrapped', () => {
  const property = fc.property(articles, (fields) => {
    const decoded = decodeArticle(encodeArticle({ ...ARTICLE, ...fields }), {
      defaultCharset: 'big5',
    });

    expect({ ...decoded, textPart: decoded.textPart.trimEnd() }).toMatchObject({
      fromName: fields.posterName,
      fromAddress: ARTICLE.posterEmail,
      subject: fields.subject,
      references: fields.references,
      messageId: ARTICLE.messageId,
      date: ARTICLE.date,
      textPart: wrapBody(fields.body).join('\n').trimEnd(),
      attachments: fields.image ? [fields.image] : [],
    });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('every line is at most 76 ASCII characters and ends in no white space', () => {
  const property = fc.property(articles, (fields) => {
    const lines = encodeText(fields).split('\r\n');

    expect(lines.filter((line) => !/^(?:[\t -~]{0,75}[!-~])?$/.test(line))).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
