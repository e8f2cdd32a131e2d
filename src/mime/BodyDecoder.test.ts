import { createFilePart, createMultipart, createTextPart } from '../../dev/demo/formats/mimeParts';
import { decodeTestArticle } from '../../test/support/decodeTestArticle';

const plainPart = createTextPart('Plain');
const htmlPart = createTextPart('<p>Rich</p>', 'html');
const imagePart = createFilePart('a.gif', 'image/gif', Buffer.from('GIF89a'));

test('keeps both forms of multipart/alternative and the images of its HTML', () => {
  const relatedPart = createMultipart('related', [htmlPart, imagePart]);

  expect(decodeTestArticle(createMultipart('alternative', [plainPart, relatedPart]))).toMatchObject(
    {
      textPart: 'Plain',
      htmlPart: '<p>Rich</p>',
      attachments: [{ contentId: 'a.gif@example.org' }],
    },
  );
});

test('treats an article with a blank plain alternative as HTML only', () => {
  const content = createMultipart('alternative', [createTextPart(' \n'), htmlPart]);

  expect(decodeTestArticle(content)).toMatchObject({ textPart: '', htmlPart: '<p>Rich</p>' });
});

test('takes the root of multipart/related from the start parameter', () => {
  const content = createMultipart('related', [
    { headers: { 'Content-Type': 'text/css', 'Content-ID': '<style>' }, body: 'p {}' },
    { headers: { 'Content-Type': 'text/html', 'Content-ID': '<root>' }, body: 'Root' },
  ]);
  content.headers['Content-Type'] += '; start="<root>"';

  expect(decodeTestArticle(content)).toMatchObject({ textPart: '', htmlPart: 'Root' });
});

test('joins the text parts around an image', () => {
  const content = createMultipart('mixed', [plainPart, imagePart, createTextPart('After')]);

  expect(decodeTestArticle(content).textPart).toBe('Plain\n\nAfter');
});

test('does not let a plain footer hide an HTML body', () => {
  const content = createMultipart('mixed', [htmlPart, createTextPart('Footer')]);

  expect(decodeTestArticle(content).textPart).toBe('Rich\n\nFooter');
});

test('keeps the signature of multipart/signed out of the text', () => {
  const signaturePart = { headers: { 'Content-Type': 'application/pgp-signature' }, body: 'iQ' };

  expect(decodeTestArticle(createMultipart('signed', [plainPart, signaturePart]))).toMatchObject({
    textPart: 'Plain',
    attachments: [{ mimeType: 'application/pgp-signature' }],
  });
});

test('displays each message of a digest below its header fields', () => {
  const content = createMultipart('digest', [
    { headers: {}, body: 'From: Bo\nSubject: =?latin1?Q?=E9?=\nPath: a!b\n\nOne' },
    { headers: {}, body: 'From: Ana\n\nTwo' },
  ]);

  expect(decodeTestArticle(content).textPart).toBe(
    'From: Bo\nSubject: é\n\nOne\n\nFrom: Ana\n\nTwo',
  );
});

test('collects the attachments of an enclosed message', () => {
  const article = decodeTestArticle({
    headers: { 'Content-Type': 'message/rfc822' },
    body: 'Content-Type: image/gif; name=a.gif\n\nGIF89a',
  });

  expect(article.attachments).toMatchObject([{ name: 'a.gif' }]);
});

test('decodes the first fragment of a message/partial', () => {
  const article = decodeTestArticle({
    headers: { 'Content-Type': 'message/partial; id=a; number=1' },
    body: 'Content-Transfer-Encoding: quoted-printable\n\n=C3=A9',
  });

  expect(article.textPart).toBe('é');
});

test('displays a body with a misspelt type as text', () => {
  const headers = { 'Content-Type': 'plain/text' };

  expect(decodeTestArticle({ headers, body: 'Text' }).textPart).toBe('Text');
});

test('displays a named text part only when it is the first text', () => {
  const createNamedPart = (name: string) => ({
    headers: { 'Content-Disposition': `inline; filename=${name}` },
    body: name,
  });
  const content = createMultipart('mixed', [createNamedPart('first'), createNamedPart('second')]);

  expect(decodeTestArticle(content)).toMatchObject({
    textPart: 'first',
    attachments: [{ name: 'second' }],
  });
});

test('displays a multipart body without a boundary parameter as text', () => {
  const headers = { 'Content-Type': 'multipart/mixed' };

  expect(decodeTestArticle({ headers, body: 'Text' }).textPart).toBe('Text');
});

test.each([
  ['no delimiter', 'Text', 'Text'],
  ['a preamble and an epilogue', 'Before\n--b\n\nText\n--b--\nAfter', 'Text'],
  ['white space after a delimiter', '--b \t\n\nText\n--b-- ', 'Text'],
  ['a line that only starts with the boundary', '--b\n\n--bc\n--b--', '--bc'],
  ['an empty part', '--b\n--b\n\nText\n--b--', 'Text'],
  ['text directly after a delimiter', '--b\nNote: one\n\ntwo\n--b--', 'Note: one\n\ntwo'],
])('decodes a multipart body with %s', (_description, body, expectedText) => {
  const headers = { 'Content-Type': 'multipart/mixed; boundary=b' };

  expect(decodeTestArticle({ headers, body }).textPart).toBe(expectedText);
});
