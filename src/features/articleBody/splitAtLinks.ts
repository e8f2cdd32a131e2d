import { LinkifyIt } from 'linkify-it';

export interface TextSpan {
  text: string;
  url?: string;
}

/** What follows the scheme (RFC 5538): a server and path, a Message-ID, or a dotted group name. */
const NEWS_TARGET =
  /^(?:\/\/[\w[][^\s<>"]*[\w/]|<[^\s<>@]+@[^\s<>]+>|[^\s<>@]+@[\w.-]*\w|[a-z][\w+-]*(?:\.[\w+-]+)+)/i;
const MAX_NEWS_TARGET_LENGTH = 500;

const newsSchema = {
  validate: (text: string, index: number) =>
    NEWS_TARGET.exec(text.slice(index, index + MAX_NEWS_TARGET_LENGTH))?.[0].length ?? 0,
};

// Fuzzy matching would link Message-IDs and file names such as main.cc, and "//" would link comments.
const linkify = new LinkifyIt({ fuzzyEmail: false, fuzzyLink: false })
  .add('//', null)
  // useOpenLink refuses this scheme.
  .add('ftp:', null)
  .add('news:', newsSchema)
  .add('snews:', newsSchema)
  .add('nntp:', newsSchema)
  .add('www.', {
    validate: (text, index, self) =>
      Math.max(0, self.testSchemaAt(`//${text.slice(index)}`, 'http:', 0) - '//'.length),
    normalize(match) {
      match.url = `https://${match.raw}`;
    },
  });

/** Splits `text` into spans that concatenate to it. The spans that are links have a `url`. */
export function splitAtLinks(text: string): TextSpan[] {
  const spans: TextSpan[] = [];
  let start = 0;
  for (const { index, lastIndex, raw, url } of linkify.match(text) ?? []) {
    if (index > start) spans.push({ text: text.slice(start, index) });
    spans.push({ text: raw, url });
    start = lastIndex;
  }
  if (start < text.length) spans.push({ text: text.slice(start) });
  return spans;
}
