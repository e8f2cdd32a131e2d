import type { ArticleFields } from '../../test/fakes/formatArticle';

/** One article of the demo content, with the replies to it. */
export interface DemoPost extends Partial<
  Pick<ArticleFields, 'id' | 'subject' | 'group' | 'headers' | 'encoding'>
> {
  /** A first name, which gets an example.org address, or a complete From value. */
  from: string;
  minutesAgo: number;
  body: string;
  /** How many of the parent's last lines the reply quotes, under an attribution. Default: 0. */
  quotedLineCount?: number;
  signature?: string;
  /** Wraps the complete text in a MIME structure. Replies still quote the plain text. */
  wrapText?(text: string): Pick<ArticleFields, 'headers' | 'body'>;
  replies?: DemoPost[];
}

export interface DemoGroup {
  name: string;
  description: string;
  status?: string;
  threads: DemoPost[];
}

export type DemoArticle = ArticleFields & { date: number };

interface Parent {
  article: DemoArticle;
  senderName: string;
  /** The body without its signature. */
  text: string;
}

/** Returns a `replies` value in which each of `posts` answers the one before it. */
export function chainReplies(posts: DemoPost[]): DemoPost[] {
  return posts.reduceRight<DemoPost[]>((replies, post) => [{ ...post, replies }], []);
}

function formatQuotation({ senderName, text }: Parent, lineCount: number): string {
  const lines = text.split('\n').slice(-lineCount);
  const quotedLines = lines.map((line) =>
    line === '' || line.startsWith('>') ? `>${line}` : `> ${line}`,
  );
  return `${senderName} wrote:\n${quotedLines.join('\n')}\n\n`;
}

/** Converts `post` and its replies to articles. */
export function createDemoArticles(
  post: DemoPost,
  groupName: string,
  defaultId: string,
  parent?: Parent,
): DemoArticle[] {
  const text =
    (parent && post.quotedLineCount ? formatQuotation(parent, post.quotedLineCount) : '') +
    post.body;
  const signedText = post.signature ? `${text}\n\n-- \n${post.signature}` : text;
  const article: DemoArticle = {
    id: post.id ?? defaultId,
    references: parent ? [...(parent.article.references ?? []), parent.article.id] : [],
    group: post.group ?? groupName,
    subject: post.subject ?? `Re: ${parent?.article.subject?.replace(/^Re: /, '')}`,
    from: post.from.includes('@')
      ? post.from
      : `${post.from} <${post.from.toLowerCase()}@example.org>`,
    date: Date.now() - post.minutesAgo * 60_000,
    headers: post.headers,
    encoding: post.encoding,
    body: signedText,
    ...post.wrapText?.(signedText),
  };
  const replyParent = { article, senderName: post.from.replace(/ <.*/, ''), text };
  const replies = (post.replies ?? []).flatMap((reply, index) =>
    createDemoArticles(reply, groupName, `${article.id}.${index + 1}`, replyParent),
  );
  return [article, ...replies];
}
