import type { Attachment } from '../article/attachments';
import { buildHtmlBody, MAX_EMBEDDED_LENGTH } from './buildHtmlBody';

const DATA_URL = 'data:image/png;base64,AAAA';
const IMAGE: Attachment = {
  name: 'a.png',
  mimeType: 'image/png',
  size: 3,
  path: 'attachment-1.png',
  uri: 'file:///attachment-1.png',
  isDamaged: false,
  contentId: 'a@example.org',
  dimensions: { width: 1, height: 1 },
};

function buildWithImage(html: string, image = IMAGE, dataUrl = DATA_URL) {
  return buildHtmlBody(html, [image], new Map([[image.path, dataUrl]])).markup;
}

test.each([
  ['a script', '<script>alert(1)</script>Text', 'Text'],
  ['a style sheet', '<style>p { color: red }</style>Text', 'Text'],
  ['the title', '<head><title>Title</title></head>Text', 'Text'],
  ['event and style attributes', '<p onclick="f()" style="color: red">Text</p>', '<p>Text</p>'],
  ["the app's own class names", '<p class="notice">Text</p>', '<p>Text</p>'],
  ['a data: image', '<img src="data:image/svg+xml,x" alt="Logo">Text', '<small>[Logo]</small>Text'],
])('removes %s', (_description, html, expectedMarkup) => {
  expect(buildHtmlBody(html, [], new Map()).markup).toBe(
    `<main dir="auto">${expectedMarkup}</main>`,
  );
});

test('replaces the URL of a link with an opaque one', () => {
  const { markup, linkTargets } = buildHtmlBody(
    '<a href="https://example.org/?a&amp;b">Text</a>',
    [],
    new Map(),
  );

  expect(markup).toContain('<a href="bobbin-link:0">Text</a>');
  expect(linkTargets.get('bobbin-link:0')).toEqual({
    kind: 'url',
    url: 'https://example.org/?a&b',
  });
});

test('explains a blocked remote image', () => {
  const { markup } = buildHtmlBody('<img src="https://example.org/a.png">', [], new Map());

  expect(markup).toContain('Pictures from the web are not loaded');
  expect(markup).not.toContain('example.org');
});

test('embeds the part that a percent-encoded cid: URL names, once', () => {
  const markup = buildWithImage('<img src="cid:a%40example.org">');

  expect(markup).toContain(`<main dir="auto"><img src="${DATA_URL}"`);
  expect(markup.split(DATA_URL)).toHaveLength(2);
});

test('appends an image that the HTML does not refer to', () => {
  expect(buildWithImage('Text').split('</main>')[1]).toContain(DATA_URL);
});

test("escapes an attachment's name", () => {
  expect(buildWithImage('Text', { ...IMAGE, name: '<iframe>' })).not.toContain('<iframe');
});

test('bounds the size of an image that is embedded repeatedly', () => {
  const html = '<img src="cid:a@example.org">'.repeat(100);

  const markup = buildWithImage(html, IMAGE, DATA_URL.padEnd(MAX_EMBEDDED_LENGTH / 2, 'A'));

  expect(markup.match(/<img/g)).toHaveLength(2);
});
