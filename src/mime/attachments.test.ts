import { formatUuencodedFile } from '../../dev/demo/formats/encodeFiles';
import { createFilePart, createMultipart, createTextPart } from '../../dev/demo/formats/mimeParts';
import { decodeTestArticle } from '../../test/support/decodeTestArticle';

test.each([
  ['application/octet-stream; name=A.JPG', 'A.JPG', 'image/jpeg'],
  ['application/octet-stream; name=a.bin', 'a.bin', 'application/octet-stream'],
  ['application/pdf; name=a.png', 'a.png', 'application/pdf'],
  ['image/pjpeg', 'attachment.jpg', 'image/jpeg'],
  ['image/gif; name="=?utf-8?Q?=C3=A9.gif?="', 'é.gif', 'image/gif'],
  ['image/gif; name="\xb3\x5c"', '許', 'image/gif'],
  ['image/gif;\nname="a.gif"', 'a.gif', 'image/gif'],
])('derives the name and type from %j', (contentType, name, mimeType) => {
  const headers = { 'Content-Type': contentType };

  const { attachments } = decodeTestArticle({ headers }, { defaultCharset: 'big5' });

  expect(attachments).toMatchObject([{ name, mimeType }]);
});

test('decodes the x-uuencode transfer encoding', () => {
  const { attachments } = decodeTestArticle({
    headers: { 'Content-Type': 'image/gif', 'Content-Transfer-Encoding': 'x-uuencode' },
    body: formatUuencodedFile('a.gif', Buffer.of(1, 2)),
  });

  expect(attachments).toMatchObject([
    { name: 'a.gif', bytes: Uint8Array.of(1, 2), isDamaged: false },
  ]);
});

test.each([
  ['invalid base64', '!!! ??? ***'],
  ['no data', ''],
  ['a truncated PNG', btoa('\x89PNG\r\n\x1a\n\0\0\0\rIHDR')],
  ['a truncated JPEG', btoa('\xff\xd8\xff\xe0\0\x10JFIF\xff\xda\0')],
])('keeps the text beside an image with %s', (_description, body) => {
  const imagePart = { ...createFilePart('a', 'image/png', Buffer.of()), body };
  const content = createMultipart('mixed', [imagePart, createTextPart('Text')]);

  expect(decodeTestArticle(content)).toMatchObject({
    textPart: 'Text',
    attachments: [{ isDamaged: true }],
  });
});
