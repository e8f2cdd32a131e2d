import type { FakeNntpServer } from '../fakes/FakeNntpServer';
import { formatArticle, type ArticleFields } from '../fakes/formatArticle';

const MINUTE_MS = 60_000;

const LONG_SUBJECT =
  'Unexpectedly long observing report from the high moor, with notes on dew, seeing and collimation (was: Which eyepiece next?)';

const POSTS: Omit<ArticleFields, 'id'>[] = [
  {
    subject: LONG_SUBJECT,
    from: 'Ana <ana@example.org>',
    body: 'Who else was out on Thursday?',
  },
  {
    subject: `Re: ${LONG_SUBJECT}`,
    from: 'Bartholomew Featherstonehaugh-Cholmondeley <bartholomew@observatory.example.org>',
    headers: { Newsgroups: 'sci.astro.amateur,sci.astro.research', 'Followup-To': 'alt.test' },
    body: `My notes are at https://example.org/${'observations/'.repeat(6)}index.html`,
  },
  {
    subject: '星期四晚上在西貢觀測木星和它的四顆衛星的紀錄',
    from: '陳美玲 <mei@example.org>',
    body: '> 星期四還有誰去觀星？\n\n我在西貢看了三個小時。大氣非常穩定，連木星的大紅斑也看得很清楚。',
  },
  {
    subject: 'ראיתי את צדק ביום חמישי, דרך הטלסקופ החדש שלי!',
    from: 'נועה כהן <noa@example.org>',
    body: '> מי עוד יצא ביום חמישי?\n\nהשמיים היו צלולים, וראיתי את כל ארבעת הירחים בטלסקופ של 130 מ״מ.\n\nمرحبا بالجميع! رأيت المشتري من عمان أيضا.',
  },
];

/** Adds the user's post to sci.astro.amateur, with a long, a CJK and a right-to-left reply. */
export function addStressThread(fakeServer: FakeNntpServer): void {
  POSTS.forEach((post, index) => {
    fakeServer.spool.addArticle(
      formatArticle({
        id: `stress${index}`,
        references: index === 0 ? [] : ['stress0'],
        group: 'sci.astro.amateur',
        date: Date.now() - (POSTS.length - index) * MINUTE_MS,
        ...post,
      }),
    );
  });
}
