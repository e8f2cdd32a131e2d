import type { FakeNntpServer } from '../fakes/FakeNntpServer';
import { formatArticle } from '../fakes/formatArticle';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';

const ARTICLE_COUNT = 5;

/** Each article is taller than the screen, so that only one at a time is seen. */
function addThread(fakeServer: FakeNntpServer): void {
  for (let articleNumber = 1; articleNumber <= ARTICLE_COUNT; articleNumber++) {
    fakeServer.spool.addArticle(
      formatArticle({
        id: `log${articleNumber}`,
        references: articleNumber === 1 ? [] : ['log1'],
        group: 'sci.astro.amateur',
        subject: 'Observing log',
        date: Date.now() - (ARTICLE_COUNT - articleNumber) * 1000,
        body: `Night ${articleNumber}.\n\n${'Cloud\n'.repeat(30)}`,
      }),
    );
  }
}

async function openConversation(app: PreviewApp): Promise<void> {
  await app.longPressElement(app.getButton(/^Observing log/));
  await app.tapButtons('Read as conversation');
}

function waitForReadCount(app: PreviewApp, readCount: number): Promise<void> {
  return expect(app.getText(`messages · ${ARTICLE_COUNT - readCount} unread`)).toBeVisible();
}

test.describe('read state', () => {
  test.beforeEach(async ({ app, fakeServer }) => {
    addThread(fakeServer);
    await app.launchApp();
    await app.tapButtons(/^Example News/, /^sci\.astro\.amateur/);
    await openConversation(app);
    await waitForReadCount(app, 1);
  });

  test('Next unread scrolls to the next article, which becomes read', async ({ app }) => {
    await app.tapButtons('Next unread');

    await waitForReadCount(app, 2);
    await expect(app.getText('Night 2.')).toBeInViewport();
  });

  test('a conversation reopens at its first unread article', async ({ app }) => {
    await app.tapButtons('Back');

    await openConversation(app);

    await waitForReadCount(app, 2);
    await expect(app.getText('Night 2.')).toBeInViewport();
  });
});

/** Runs in the page: returns the largest overlap of two articles in any frame while they load. */
async function measureMaxOverlap(): Promise<number> {
  let maxOverlap = 0;
  while (document.querySelector('[aria-label="Loading message"]')) {
    await new Promise(requestAnimationFrame);
    const boxes = Array.from(document.querySelectorAll('[data-testid=post]'), (article) =>
      article.getBoundingClientRect(),
    ).sort((first, second) => first.top - second.top);
    boxes.forEach(({ top }, index) => {
      maxOverlap = Math.max(maxOverlap, (boxes[index - 1]?.bottom ?? top) - top);
    });
  }
  return maxOverlap;
}

test('articles do not overlap while their bodies arrive', async ({ app, page, fakeServer }) => {
  await app.launchApp();
  await app.tapButtons(/^Example News/, /^sci\.astro\.amateur/);
  const releaseResponses = fakeServer.delayResponse('ARTICLE');
  await app.longPressElement(app.getButton(/^Jupiter through/));
  await app.tapButtons('Read as conversation');
  await page.getByTestId('article').nth(1).getByLabel('Loading message').waitFor();

  const maxOverlap = page.evaluate(measureMaxOverlap);
  releaseResponses();

  expect(await maxOverlap).toBeLessThanOrEqual(1);
});
