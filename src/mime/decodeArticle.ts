import { convertToByteString, type ByteString } from '../primitives/byteString';
import { decodeText } from './charset';
import { decodeHeaderText } from './decodeHeaderText';
import { parseDate } from './parseDate';
import { parseFrom, type Sender } from './parseFrom';
import { parseReferences } from './parseReferences';
import { decodeBase64, decodeQuotedPrintable } from './transferEncoding';

export interface DecodeOptions {
  defaultCharset: string;
  /** Replaces `defaultCharset` for text that declares no charset. */
  charsetOverride?: string | null;
  /** Replaces the declared charset too. */
  forcedCharset?: string | null;
}

export interface DecodedAttachment {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
  isDamaged: boolean;
  /** The Content-ID without angle brackets, which a `cid:` URL refers to. */
  contentId?: string;
}

export interface DecodedArticle extends Sender {
  subject: string;
  messageId: string;
  references: string[];
  date: number | null;
  newsgroups: string[];
  /** Group names, or the single keyword "poster". Empty when the header is absent. */
  followupTo: string[];
  replyTo: Sender | null;
  /** The charset that decoded the text. */
  charset: string;
  /** The charset label of the text part, when it has one. */
  declaredCharset?: string;
  /** The label that was replaced by ISO-8859-1 because no decoder knows it. */
  unknownCharset?: string;
  contentType: 'plain' | 'html' | 'multipart';
  /** LF line ends. Empty for an article that has only HTML. */
  textPart: string;
  htmlPart?: string;
  attachments: DecodedAttachment[];
}

function parseEntity(entity: ByteString) {
  const separator = /\r?\n\r?\n/.exec(entity);
  const headerBlock = entity.slice(0, separator?.index).replace(/\r?\n(?=[ \t])/g, '');
  const headers = new Map<string, ByteString>();
  for (const [, name = '', value = ''] of headerBlock.matchAll(/^([!-9;-~]+):[ \t]*(.*)/gm)) {
    headers.set(name.toLowerCase(), value);
  }
  return { headers, body: separator ? entity.slice(separator.index + separator[0].length) : '' };
}

function decodeBody(body: ByteString, transferEncoding: string): ByteString {
  if (/base64/i.test(transferEncoding)) return decodeBase64(body);
  return /quoted-printable/i.test(transferEncoding) ? decodeQuotedPrintable(body) : body;
}

export function decodeArticle(rawBytes: Uint8Array, options: DecodeOptions): DecodedArticle {
  const { headers, body } = parseEntity(convertToByteString(rawBytes));
  const getHeader = (name: string) => headers.get(name) ?? '';
  const declaredCharset = /charset="?([^\s";]+)/i.exec(getHeader('content-type'))?.[1];
  const charset =
    options.forcedCharset ?? declaredCharset ?? options.charsetOverride ?? options.defaultCharset;
  const getGroupNames = (name: string) =>
    decodeHeaderText(getHeader(name), charset).match(/[^\s,]+/g) ?? [];
  const text = decodeText(decodeBody(body, getHeader('content-transfer-encoding')), charset);
  return {
    ...parseFrom(getHeader('from'), charset),
    subject: decodeHeaderText(getHeader('subject'), charset),
    messageId: getHeader('message-id').trim(),
    references: parseReferences(getHeader('references')),
    date: parseDate(getHeader('date')),
    newsgroups: getGroupNames('newsgroups'),
    followupTo: getGroupNames('followup-to'),
    replyTo: headers.has('reply-to') ? parseFrom(getHeader('reply-to'), charset) : null,
    charset,
    declaredCharset,
    contentType: 'plain',
    textPart: text.replaceAll('\r\n', '\n').trimEnd(),
    attachments: [],
  };
}
