import { attachJupiterImage } from '../../dev/demo/formats/attachJupiterImage';
import { formatUuencodedFile } from '../../dev/demo/formats/encodeFiles';
import { saturnPng } from '../../dev/demo/formats/images';
import { formatArticle } from '../fakes/formatArticle';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';

const LARGE_BODY_KILOBYTES = 100;
const GROUP_NAME = 'example.commute';
const ARTICLES = [
  { id: 'text', subject: 'Planets from the platform', body: 'Which ones are up this week?' },
  { id: 'mime', references: ['text'], ...attachJupiterImage('Jupiter is, after eight.') },
  {
    id: 'uuencoded',
    references: ['text', 'mime'],
    body: `Saturn too, low in the west.\n\n${formatUuencodedFile('saturn.png', saturnPng)}`,
  },
];

async function expectDecodedImage({ page }: PreviewApp, name: string, expectedWidth: number) {
  await expect(page.getByAltText(name)).toHaveJSProperty('naturalWidth', expectedWidth);
}

async function getUsedKilobytes(app: PreviewApp): Promise<number> {
  return parseInt(
    await app
      .getText(/^\d+ KB$/)
      .first()
      .innerText(),
    10,
  );
}

test('a downloaded group is readable after the server stops and the app restarts', async ({
  app,
  fakeServer,
  listener,
}) => {
  for (const article of ARTICLES) {
    fakeServer.spool.addArticle(formatArticle({ ...article, group: GROUP_NAME }));
  }
  await app.launchApp();
  await app.tapButtons(/^Example News/, 'Browse');
  await app.getField('Filter groups').fill(GROUP_NAME);
  await app.getControl('switch', GROUP_NAME).tap();
  await app.tapButtons('Back');
  await app.getButton(`${GROUP_NAME} · 3 unread`).waitFor();
  await app.tapButtons(`Options for ${GROUP_NAME}`, 'Download for offline');
  await expect(app.getText('Ready to read offline')).toBeVisible();

  listener.close();
  await app.launchApp();

  await app.tapButtons(/^Example News/, `${GROUP_NAME} · 3 unread`, /^Planets from the platform/);
  await expect(app.getText('Which ones are up this week?')).toBeVisible();
  await app.tapButtons('Next message');
  await expect(app.getText('Jupiter is, after eight.')).toBeVisible();
  await expectDecodedImage(app, 'jupiter.png', 980);
  await app.tapButtons('Next message');
  await expect(app.getText('Saturn too, low in the west.')).toBeVisible();
  await expectDecodedImage(app, 'saturn.png', 720);
});

test('removing old read messages gives their space back', async ({ app, fakeServer }) => {
  const body = `${'x'.repeat(1023)}\n`.repeat(LARGE_BODY_KILOBYTES);
  fakeServer.spool.addArticle(
    formatArticle({
      id: 'large',
      from: 'Bo <bo@example.org>',
      group: 'comp.risks',
      date: Date.UTC(2020, 0, 1),
      body,
    }),
  );
  await app.launchApp();
  await app.tapButtons(/^Example News/, 'Options for comp.risks', 'Download for offline', 'OK');
  await app.tapButtons('Options for comp.risks', 'Mark group read');
  await app.getControl('tab', 'Settings').tap();
  await app.tapButtons(/^Storage/);
  const initialKilobytes = await getUsedKilobytes(app);

  await app.getControl('radio', 'Older than 1 year').tap();
  await app.tapButtons('Remove');

  await expect
    .poll(() => getUsedKilobytes(app))
    .toBeLessThanOrEqual(initialKilobytes - LARGE_BODY_KILOBYTES);
});

test('rows keep their height when the phone goes offline', async ({ app }) => {
  await app.launchApp();
  await app.tapButtons(/^Example News/, /^sci\.astro\.amateur/, 'Expand thread, 5 replies');
  const rows = app.getButton(/Jupiter through/);
  const listHeights = () => rows.evaluateAll((elements) => elements.map((row) => row.clientHeight));
  await expect(rows).toHaveCount(6);
  const expectedHeights = await listHeights();

  await app.setOffline(true);
  await app
    .getButton(/level 1 · Not downloaded$/)
    .first()
    .waitFor();

  expect(await listHeights()).toEqual(expectedHeights);
});
