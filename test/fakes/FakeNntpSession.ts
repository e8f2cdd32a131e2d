import { createHash } from 'node:crypto';
import type { Credentials } from '../../src/nntp/NntpSession';
import type { ByteString } from '../../src/primitives/byteString';
import { getHeaderValue, type ArticleSpool, type SpoolGroup } from './ArticleSpool';

/** The server state that a session reads and changes. */
export interface FakeServerState {
  readonly spool: ArticleSpool;
  /** When set, every reader command gets 480 until the client has logged in. */
  credentials: Credentials | null;
  isPostingAllowed: boolean;
  readonly postedArticles: ByteString[];
}

export function formatBlock(statusLine: string, lines: ByteString[]): ByteString {
  return [statusLine, ...lines.map((line) => line.replace(/^\./, '..')), '.'].join('\r\n');
}

function getWaterMarks({ articles, nextNumber }: SpoolGroup) {
  const articleNumbers = [...articles.keys()];
  return { low: articleNumbers[0] ?? nextNumber, high: articleNumbers.at(-1) ?? nextNumber - 1 };
}

/** Computes a working server's responses for one connection, without the final CRLF. */
export class FakeNntpSession {
  private username = '';
  private isAuthenticated = false;
  private selectedGroup: SpoolGroup | undefined;

  constructor(private readonly server: FakeServerState) {}

  getGreeting(): ByteString {
    return this.server.isPostingAllowed ? '200 Ready, posting allowed' : '201 Ready, no posting';
  }

  executeCommand(line: ByteString): ByteString {
    const [keyword = '', argument = '', ...otherArguments] = line.split(' ');
    if (keyword === 'MODE') return this.getGreeting();
    if (keyword === 'AUTHINFO') return this.authenticateClient(argument, otherArguments.join(' '));
    if (this.server.credentials && !this.isAuthenticated) return '480 Authentication required';
    switch (keyword) {
      case 'LIST':
        return this.listGroups(argument);
      case 'GROUP':
        return this.selectGroup(argument);
      case 'OVER':
      case 'XOVER':
        return this.listOverviews(argument);
      case 'ARTICLE':
        return this.getArticle(argument);
      case 'STAT':
        return this.server.spool.articles.has(argument)
          ? `223 0 ${argument}`
          : '430 No such article';
      case 'POST':
        return this.server.isPostingAllowed ? '340 Send the article' : '440 Posting not permitted';
      default:
        return '500 Unknown command';
    }
  }

  receiveArticle(rawText: ByteString): ByteString {
    const { spool, postedArticles } = this.server;
    if (spool.articles.has(getHeaderValue(rawText, 'Message-ID'))) return '441 435 Duplicate';
    postedArticles.push(rawText);
    const cancelledId = /^cancel (\S+)/.exec(getHeaderValue(rawText, 'Control'))?.[1];
    if (cancelledId) this.cancelArticle(cancelledId, getHeaderValue(rawText, 'Cancel-Key'));
    else spool.addArticle(rawText);
    return '240 Article received';
  }

  /** Like INN, silently ignores a cancel whose key does not match the article's Cancel-Lock. */
  private cancelArticle(messageId: string, cancelKey: string): void {
    const { spool } = this.server;
    const lock = getHeaderValue(spool.articles.get(messageId)?.rawText ?? '', 'Cancel-Lock');
    const keyHash = createHash('sha256').update(cancelKey.replace('sha256:', '')).digest('base64');
    if (lock === `sha256:${keyHash}`) spool.removeArticle(messageId);
  }

  private authenticateClient(subcommand: string, value: ByteString): ByteString {
    if (this.isAuthenticated) return '502 Already authenticated';
    if (subcommand === 'USER') {
      this.username = value;
      return '381 Enter password';
    }
    const { credentials } = this.server;
    this.isAuthenticated =
      this.username === credentials?.username && value === credentials.password;
    return this.isAuthenticated ? '281 Authentication accepted' : '481 Authentication failed';
  }

  private listGroups(variant: string): ByteString {
    const lines = [...this.server.spool.groups.values()].map((group) => {
      if (variant === 'NEWSGROUPS') return `${group.name}\t${group.description}`;
      const { low, high } = getWaterMarks(group);
      return `${group.name} ${high} ${low} ${group.status}`;
    });
    return formatBlock('215 List follows', lines);
  }

  private selectGroup(name: ByteString): ByteString {
    const group = this.server.spool.groups.get(name);
    if (!group) return '411 No such group';
    this.selectedGroup = group;
    const { low, high } = getWaterMarks(group);
    return `211 ${group.articles.size} ${low} ${high} ${name}`;
  }

  private listOverviews(range: string): ByteString {
    if (!this.selectedGroup) return '412 No group selected';
    const [low = 0, high = low] = range.split('-').map(Number);
    const lines = [...this.selectedGroup.articles]
      .filter(([articleNumber]) => articleNumber >= low && articleNumber <= high)
      .map(([articleNumber, { overview }]) => `${articleNumber}\t${overview}`);
    return lines.length > 0
      ? formatBlock('224 Overview follows', lines)
      : '423 No articles in range';
  }

  private getArticle(messageId: string): ByteString {
    const article = this.server.spool.articles.get(messageId);
    if (!article) return '430 No such article';
    return formatBlock(`220 0 ${messageId}`, article.rawText.replace(/\r\n$/, '').split('\r\n'));
  }
}
