import type { FakeNntpServer } from '../../fakes/FakeNntpServer';
import { formatArticle, type ArticleFields } from '../../fakes/formatArticle';

export const LONG_GROUP_NAME = 'alt.comp.hardware.homebuilt.motherboards.overclocking.discussion';

const ARTICLES: ArticleFields[] = [
  {
    id: 'long',
    subject:
      'A subject that goes on for far longer than any screen is wide, because its author put the whole question, the background and an apology into it',
    from: 'Maximiliana Featherstonehaugh-Cholmondeley the Younger <max@example.org>',
  },
  { id: 'long.1', references: ['long'], subject: 'תשובה קצרה', from: 'נועה לוי <noa@example.org>' },
  {
    id: 'arabic',
    subject: 'ما هو أفضل مبرد للمعالج في فصل الصيف الحار؟ تجربتي بعد سنة',
    from: 'ليلى حداد <layla@example.org>',
  },
  {
    id: 'japanese',
    subject: '自作パソコンの電源が入らないときに最初に確認することを教えてください',
    from: '山田太郎 <yamada@example.org>',
  },
  { id: 'unbroken', subject: 'W'.repeat(120), from: 'nobody@example.org' },
];

/** Adds LONG_GROUP_NAME, whose headers have long, CJK and right-to-left text. */
export function addExtremeTextGroup({ spool }: FakeNntpServer): void {
  spool.addGroup(LONG_GROUP_NAME, {
    status: 'm',
    description: 'Voltages, timings, cooling and everything else that voids a warranty, at length',
  });
  for (const [index, article] of ARTICLES.entries()) {
    const date = Date.now() - (index + 1) * 3_600_000;
    spool.addArticle(formatArticle({ ...article, group: LONG_GROUP_NAME, date }));
  }
}
