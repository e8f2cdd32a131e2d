import fc from 'fast-check';
import { formatUuencodedFile, formatYencFile } from '../../dev/demo/formats/encodeFiles';
import { createFilePart, createMultipart, createTextPart } from '../../dev/demo/formats/mimeParts';
import { formatArticle } from '../../test/fakes/formatArticle';
import { decodeTestArticle } from '../../test/support/decodeTestArticle';
import { hasErrorCode } from '../primitives/AppError';
import { convertToBytes, convertToByteString, type ByteString } from '../primitives/byteString';
import { decodeArticle } from './decodeArticle';

const PROPERTY_OPTIONS = { seed: 2045, numRuns: 200 };

const charsets = fc.constantFrom(
  ...'utf-8 utf-7 utf-16 utf-32 big5 gb18030 iso-2022-jp euc-jp hex __proto__'.split(' '),
);
const subtypes = fc.constantFrom('mixed', 'alternative', 'related', 'signed', 'digest');
const fileContents = fc.uint8Array({ minLength: 1, maxLength: 400, size: 'max' });
const syntaxFragments = fc.oneof(
  fc.constantFrom(
    ...['\n', '\r\n\r\n', '\n--b0\n', '\n--b1--\n', '=?utf-7?B?', '?=', "; name*0*=utf-16''%"],
    ...['\nbegin 644 a\n', '\nend\n', '\n=ybegin size=1 name=a\n', '\n=ypart begin=9\n', '\n=yend'],
    ...['\nContent-Type: message/rfc822\n', '\nContent-Type: text/html\n', '\x1b$B', '=', '"'],
    '\nContent-Transfer-Encoding: base64\n',
    '\nContent-Transfer-Encoding: quoted-printable\n',
  ),
  charsets.map((charset) => `\nContent-Type: text/plain; format=flowed; charset=${charset}\n`),
  fc.uint8Array().map(convertToByteString),
);
const mutationLists = fc.array(
  fc.record({ position: fc.nat(), deleteCount: fc.nat(40), insertion: syntaxFragments }),
);

type Mutation = { position: number; deleteCount: number; insertion: ByteString };

function applyMutation(bytes: ByteString, { position, deleteCount, insertion }: Mutation) {
  const offset = position % (bytes.length + 1);
  return bytes.slice(0, offset) + insertion + bytes.slice(offset + deleteCount);
}

function createNestedContent(enclosingSubtypes: string[], bytes: Uint8Array) {
  const filePart = createFilePart('a.bin', 'application/octet-stream', Buffer.from(bytes));
  return enclosingSubtypes.reduce(
    (part, subtype, level) => createMultipart(subtype, [part], `b${level}`),
    createMultipart('mixed', [createTextPart('Text'), filePart]),
  );
}

function expectResultOrLimitError(rawBytes: Uint8Array, defaultCharset: string): void {
  try {
    const { subject, fromName, textPart } = decodeArticle(rawBytes, { defaultCharset });
    expect(subject + fromName).not.toMatch(/[\r\n]/);
    expect(textPart).not.toContain('\r');
  } catch (error) {
    if (!hasErrorCode(error, 'limitExceeded')) throw error;
  }
}

test('ends with a result or a limit error on any bytes', () => {
  fc.assert(fc.property(fileContents, charsets, expectResultOrLimitError), PROPERTY_OPTIONS);
});

test('ends with a result or a limit error on any sequence of MIME syntax', () => {
  const articles = fc
    .string({ unit: syntaxFragments })
    .map((text) => convertToBytes(`From: ${text}`));

  fc.assert(fc.property(articles, charsets, expectResultOrLimitError), PROPERTY_OPTIONS);
});

test('ends with a result or a limit error on a mutated multipart article', () => {
  const articles = fc
    .tuple(fc.array(subtypes), fileContents, mutationLists)
    .map(([enclosingSubtypes, bytes, mutations]) => {
      const article = formatArticle({ id: 'a', ...createNestedContent(enclosingSubtypes, bytes) });
      return convertToBytes(mutations.reduce(applyMutation, article));
    });

  fc.assert(fc.property(articles, charsets, expectResultOrLimitError), PROPERTY_OPTIONS);
});

test('finds the text and the file inside any nesting of multiparts', () => {
  fc.assert(
    fc.property(fc.array(subtypes), fileContents, (enclosingSubtypes, bytes) => {
      expect(decodeTestArticle(createNestedContent(enclosingSubtypes, bytes))).toMatchObject({
        textPart: 'Text',
        attachments: [{ bytes }],
      });
    }),
    PROPERTY_OPTIONS,
  );
});

describe.each([
  ['uuencode', formatUuencodedFile],
  ['yEnc', formatYencFile],
])('%s', (_format, formatFile) => {
  test('recovers any file', () => {
    fc.assert(
      fc.property(fileContents, (bytes) => {
        const { attachments } = decodeTestArticle({ body: formatFile('a', Buffer.from(bytes)) });

        expect(attachments).toMatchObject([{ bytes, isDamaged: false }]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps the text around a mutated file', () => {
    fc.assert(
      fc.property(fileContents, mutationLists, (bytes, mutations) => {
        const file = mutations.reduce(applyMutation, formatFile('a', Buffer.from(bytes)));

        const { textPart } = decodeTestArticle({ body: `Before.\n${file}\nAfter.` });

        expect(textPart).toMatch(/^Before\.\n[^]*After\.$/);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
