import { convertToBytes, type ByteString } from '../primitives/byteString';
import { encodeUtf8 } from './charset';
import { encodeBase64Lines, encodeQuotedPrintableLine } from './encodeBody';
import { encodeMailbox, encodeSubject, foldHeader } from './encodeHeader';
import { trimReferences } from './trimReferences';
import { wrapBody } from './wrapText';

// "=_" occurs in neither quoted-printable nor base64, so no part can contain this boundary.
const BOUNDARY = '=_part';

interface OutgoingImage {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface OutgoingArticle {
  posterName: string;
  posterEmail: string;
  groups: string[];
  subject: string;
  body: string;
  references: string[];
  messageId: string;
  date: number;
  image?: OutgoingImage;
  /** Group names, or the single keyword "poster". */
  followupTo?: string[];
  replyTo?: string;
  /** The server's bytes for a group name. A name without an entry is sent as UTF-8. */
  rawGroupNames?: Map<string, ByteString>;
  extraHeaders?: Record<string, ByteString>;
}

export function encodeGroupName(name: string, { rawGroupNames }: OutgoingArticle): ByteString {
  return rawGroupNames?.get(name) ?? encodeUtf8(name);
}

/** Headers with an empty value are left out. */
function formatHeaders(headers: Record<string, ByteString>): ByteString[] {
  return Object.entries(headers).flatMap(([name, value]) => (value ? foldHeader(name, value) : []));
}

function formatTextPart(body: string): ByteString[] {
  const headerLines = formatHeaders({
    'Content-Type': 'text/plain; charset=UTF-8',
    'Content-Transfer-Encoding': 'quoted-printable',
  });
  return [...headerLines, '', ...wrapBody(body).map(encodeUtf8).flatMap(encodeQuotedPrintableLine)];
}

function formatImagePart({ name, mimeType, bytes }: OutgoingImage): ByteString[] {
  const fileName = name.replace(/[^ -~]|["\\]/g, '_');
  const headerLines = formatHeaders({
    'Content-Type': `${mimeType}; name="${fileName}"`,
    'Content-Transfer-Encoding': 'base64',
    'Content-Disposition': `inline; filename="${fileName}"`,
  });
  return [...headerLines, '', ...encodeBase64Lines(bytes)];
}

/** Returns the content headers, the empty line and the body. */
function formatContent({ body, image }: OutgoingArticle): ByteString[] {
  if (!image) return formatTextPart(body);
  return [
    `Content-Type: multipart/mixed; boundary="${BOUNDARY}"`,
    '',
    `--${BOUNDARY}`,
    ...formatTextPart(body),
    `--${BOUNDARY}`,
    ...formatImagePart(image),
    `--${BOUNDARY}--`,
  ];
}

/** Returns the article with CRLF line ends, not dot-stuffed. */
export function encodeArticle(article: OutgoingArticle): Uint8Array {
  const joinGroupNames = (names: string[] = []) =>
    names.map((name) => encodeGroupName(name, article)).join(',');
  const headerLines = formatHeaders({
    From: encodeUtf8(encodeMailbox(article.posterName, article.posterEmail)),
    Newsgroups: joinGroupNames(article.groups),
    Subject: encodeSubject(article.subject),
    // UTC does not reveal the device's time zone.
    Date: new Date(article.date).toUTCString().replace('GMT', '+0000'),
    'Message-ID': encodeUtf8(article.messageId),
    References: trimReferences(article.references).join(' '),
    'Followup-To': joinGroupNames(article.followupTo),
    'Reply-To': encodeUtf8(article.replyTo ?? ''),
    ...article.extraHeaders,
    'User-Agent': 'Bobbin',
    'MIME-Version': '1.0',
  });
  return convertToBytes([...headerLines, ...formatContent(article), ''].join('\r\n'));
}
