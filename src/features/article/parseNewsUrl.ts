import { parseHostInput, type HostInput } from '../serverForm/parseHostInput';
import { decodePercentEncoding } from './decodePercentEncoding';

type NewsTarget =
  | { kind: 'article'; messageId: string }
  | { kind: 'group'; groupName: string; articleNumber?: number }
  | { kind: 'groupList' };

export interface NewsUrl {
  /** Null when the URL leaves the choice of server to the reader. */
  authority: HostInput | null;
  target: NewsTarget;
}

const NEWS_URL = /^(news|snews|nntp):(?:\/\/([^/?#]*)\/?)?([^#]*)/i;
// Printable ASCII other than the angle brackets (RFC 5536, section 3.1.3).
const MESSAGE_ID_CORE = /^<?([!-;=?-~]{3,248})>?$/;
const GROUP_PATH = /^([^\0- \x7f/,]{1,400})(?:\/(\d{1,15})?)?$/;

function parseTarget(path: string): NewsTarget | null {
  if (path.includes('@')) {
    const core = MESSAGE_ID_CORE.exec(path)?.[1];
    return core ? { kind: 'article', messageId: `<${core}>` } : null;
  }
  if (path === '' || /[*?]/.test(path)) return { kind: 'groupList' };
  const [, groupName, numberText] = GROUP_PATH.exec(path) ?? [];
  if (!groupName) return null;
  return { kind: 'group', groupName, articleNumber: numberText ? Number(numberText) : undefined };
}

/** Parses a news:, snews: or nntp: URL (RFC 5538). Returns null for anything else. */
export function parseNewsUrl(url: string): NewsUrl | null {
  const [, scheme, authorityText, encodedPath = ''] = NEWS_URL.exec(url) ?? [];
  if (!scheme) return null;
  const target = parseTarget(decodePercentEncoding(encodedPath));
  if (!target) return null;
  if (!authorityText) return { authority: null, target };
  const authority = parseHostInput(`${scheme}://${authorityText}`);
  return authority && { authority, target };
}
