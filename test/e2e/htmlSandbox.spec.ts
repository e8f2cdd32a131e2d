import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { FakeNntpServer } from '../fakes/FakeNntpServer';
import { formatArticle } from '../fakes/formatArticle';
import { expect, test as appTest } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';

// No event reports that a request was not made, so the test waits for a late one.
const LATE_REQUEST_TIMEOUT_MS = 2000;

interface HttpServer {
  origin: string;
  requestedPaths: string[];
  connectionCount: number;
}

const test = appTest.extend<{ httpServer: HttpServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  async httpServer({}, provideFixture) {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    const httpServer: HttpServer = { origin, requestedPaths: [], connectionCount: 0 };
    server.on('connection', () => httpServer.connectionCount++);
    server.on('request', ({ url = '' }, response) => {
      httpServer.requestedPaths.push(url);
      response.end();
    });
    await provideFixture(httpServer);
    server.closeAllConnections();
    server.close();
  },
});

function formatResourceLoadingHtml(origin: string): string {
  return `<html manifest="${origin}/manifest"><head>
<base href="${origin}/base/">
<meta http-equiv="refresh" content="1; url=${origin}/refresh">
${['stylesheet', 'icon', 'prefetch', 'prerender', 'preconnect', 'modulepreload', 'manifest']
  .map((relation) => `<link rel="${relation}" href="${origin}/${relation}">`)
  .join('\n')}
<link rel="preload" as="image" href="${origin}/preload" imagesrcset="${origin}/imagesrcset">
<style>
  @import url(${origin}/import);
  @font-face { font-family: remote; src: url(${origin}/font) }
  p { font-family: remote; background: url(${origin}/css); cursor: url(${origin}/cursor), auto }
  p::after { content: url(${origin}/content) }
</style>
<script src="${origin}/script"></script>
<script>fetch('${origin}/fetch'); navigator.sendBeacon('${origin}/beacon')</script>
<script type="speculationrules">{"prefetch": [{"urls": ["${origin}/speculation"]}]}</script>
</head><body background="${origin}/body" onload="fetch('${origin}/onload')">
<p>The visible text</p>
<a href="${origin}/link" ping="${origin}/ping">The link</a>
<img src="${origin}/img"><img src="relative"><img src="${origin.replace('http:', '')}/schemeless">
<img srcset="${origin}/srcset 1x"><image src="${origin}/image">
<img src="cid:missing" onerror="fetch('${origin}/onerror')">
<img src="data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg'><image href='${origin}/data'/></svg>">
<picture><source srcset="${origin}/picture"><img></picture>
<div style="background: url(${origin}/style); mask: url(${origin}/mask)">Styled</div>
<ul style="list-style-image: url(${origin}/list)"><li>Item</li></ul>
<table background="${origin}/table"><tr><td background="${origin}/cell">Cell</td></tr></table>
<video poster="${origin}/poster" src="${origin}/video"><track default src="${origin}/track"></video>
<audio autoplay><source src="${origin}/audio"></audio><bgsound src="${origin}/bgsound">
<iframe src="${origin}/iframe"></iframe><iframe srcdoc="<img src='${origin}/srcdoc'>"></iframe>
<object data="${origin}/object"></object><embed src="${origin}/embed">
<form action="${origin}/form"><input type="image" src="${origin}/input"></form>
<svg><image href="${origin}/svg-image"/><use href="${origin}/svg-use#a"/>
<filter><feImage href="${origin}/svg-filter"/></filter></svg>
<noscript><p title="</noscript><img src='${origin}/noscript'>"></noscript>
<math><mtext><table><mglyph><style><img src="${origin}/mutation"></style></table></math>
<div><template shadowrootmode="open"><img src="${origin}/template"></template></div>
</body></html>`;
}

async function openHtmlArticle(app: PreviewApp, fakeServer: FakeNntpServer, body: string) {
  const headers = { 'Content-Type': 'text/html; charset=utf-8' };
  const fields = { id: 'html', group: 'sci.astro.amateur', date: Date.now(), headers, body };
  fakeServer.spool.addArticle(formatArticle(fields));
  await app.launchApp();
  await app.tapButtons(/^Example News/, /^sci\.astro\.amateur/, /^Subject html/);
  const frame = app.page.getByTitle('Message').contentFrame();
  await expect(frame.getByText('The visible text')).toBeVisible();
  return frame;
}

test('outside the sandbox, the test document does load resources', async ({ page, httpServer }) => {
  await page.goto(httpServer.origin);

  await page.setContent(formatResourceLoadingHtml(httpServer.origin), { waitUntil: 'commit' });

  await expect
    .poll(() => httpServer.requestedPaths)
    .toEqual(expect.arrayContaining(['/img', '/import', '/script', '/iframe', '/poster']));
});

test('an HTML article opens no connection', async ({ app, fakeServer, httpServer, page }) => {
  await openHtmlArticle(app, fakeServer, formatResourceLoadingHtml(httpServer.origin));

  await page.waitForTimeout(LATE_REQUEST_TIMEOUT_MS);

  expect(httpServer).toMatchObject({ requestedPaths: [], connectionCount: 0 });
});

test('a tapped link opens outside the sandbox', async ({ app, fakeServer, httpServer }) => {
  const frame = await openHtmlArticle(
    app,
    fakeServer,
    formatResourceLoadingHtml(httpServer.origin),
  );

  await frame.getByRole('link', { name: 'The link' }).tap();

  await expect.poll(() => httpServer.requestedPaths).toContain('/link');
  expect(httpServer.requestedPaths).not.toContain('/ping');
  await expect(frame.getByText('The visible text')).toBeVisible();
});
