import type { ByteString } from '../../src/primitives/byteString';

export interface SpoolArticle {
  messageId: string;
  /** CRLF line ends, not dot-stuffed. */
  rawText: ByteString;
  /** The overview fields after the article number. */
  overview: ByteString;
}

export interface SpoolGroup {
  name: ByteString;
  description: ByteString;
  status: string;
  nextNumber: number;
  /** Keyed by article number, in ascending order. */
  articles: Map<number, SpoolArticle>;
}

/** Returns the unfolded value of a header, or '' when the article has none. */
export function getHeaderValue(rawText: ByteString, name: string): ByteString {
  const headerBlock = rawText.slice(0, rawText.indexOf('\r\n\r\n')).replace(/\r\n(?=[ \t])/g, '');
  return new RegExp(`^${name}:[ \\t]*(.*)`, 'im').exec(headerBlock)?.[1] ?? '';
}

/** The groups and articles of a fake server. */
export class ArticleSpool {
  readonly groups = new Map<ByteString, SpoolGroup>();
  readonly articles = new Map<string, SpoolArticle>();

  addGroup(name: ByteString, fields: Partial<SpoolGroup> = {}): SpoolGroup {
    const group = {
      name,
      description: '',
      status: 'y',
      nextNumber: 1,
      articles: new Map(),
      ...fields,
    };
    this.groups.set(name, group);
    return group;
  }

  /** Files the article in each group of its Newsgroups header, creating groups as needed. */
  addArticle(rawText: ByteString): void {
    const groups = getHeaderValue(rawText, 'Newsgroups')
      .split(/ *, */)
      .map((name) => this.groups.get(name) ?? this.addGroup(name));
    const overviewFields = [
      ...['Subject', 'From', 'Date', 'Message-ID', 'References'].map((name) =>
        getHeaderValue(rawText, name).replaceAll('\t', ' '),
      ),
      rawText.length,
      rawText.slice(rawText.indexOf('\r\n\r\n') + 4).split('\n').length - 1,
      `Xref: news.example.org ${groups.map((group) => `${group.name}:${group.nextNumber}`).join(' ')}`,
    ];
    const messageId = getHeaderValue(rawText, 'Message-ID');
    const article = { messageId, rawText, overview: overviewFields.join('\t') };
    this.articles.set(messageId, article);
    for (const group of groups) group.articles.set(group.nextNumber++, article);
  }

  removeArticle(messageId: string): void {
    this.articles.delete(messageId);
    for (const { articles } of this.groups.values()) {
      for (const [articleNumber, article] of articles) {
        if (article.messageId === messageId) articles.delete(articleNumber);
      }
    }
  }
}
