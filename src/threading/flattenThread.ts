export interface DatedArticle {
  messageId: string;
  date: number;
}

/** Orders by date, then by Message-ID so that the result is independent of arrival order. */
export function compareByDate(first: DatedArticle, second: DatedArticle): number {
  return first.date - second.date || (first.messageId < second.messageId ? -1 : 1);
}

/** Lists `root` and its descendants depth-first, with siblings in date order. */
export function flattenThread<Article extends DatedArticle>(
  root: Article,
  getChildren: (article: Article) => Article[],
): Article[] {
  const articles: Article[] = [];
  const stack = [root];
  for (let article = stack.pop(); article; article = stack.pop()) {
    articles.push(article);
    for (const child of [...getChildren(article)].sort(compareByDate).reverse()) stack.push(child);
  }
  return articles;
}
