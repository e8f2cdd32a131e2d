import { AppError } from '../primitives/AppError';
import { convertToByteString } from '../primitives/byteString';
import { MAX_ARTICLE_BYTES } from '../primitives/limits';
import type { DecodedAttachment } from './attachments';
import { BodyDecoder } from './BodyDecoder';
import { findCodec } from './charsetLabels';
import { decodeHeaderText } from './decodeHeaderText';
import { parseDate } from './parseDate';
import { parseEntity } from './parseEntity';
import { parseFrom, type Sender } from './parseFrom';
import { parseReferences } from './parseReferences';
import { selectBodyCharset, selectHeaderCharset, type DecodeOptions } from './selectCharset';

export type { DecodedAttachment, DecodeOptions };

export interface DecodedArticle extends Sender {
  subject: string;
  messageId: string;
  references: string[];
  date: number | null;
  newsgroups: string[];
  /** Group names, or the single keyword "poster". Empty when the header is absent. */
  followupTo: string[];
  replyTo: Sender | null;
  /** The label of the charset that decoded the text, in lower case. */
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

function classifyMimeType(mimeType: string): DecodedArticle['contentType'] {
  if (mimeType.startsWith('multipart/')) return 'multipart';
  return mimeType === 'text/html' ? 'html' : 'plain';
}

/** Decodes any bytes. The only error is AppError `limitExceeded`. */
export function decodeArticle(rawBytes: Uint8Array, options: DecodeOptions): DecodedArticle {
  if (rawBytes.length > MAX_ARTICLE_BYTES) {
    throw new AppError(
      'limitExceeded',
      `Article size ${rawBytes.length} exceeds ${MAX_ARTICLE_BYTES} bytes`,
    );
  }
  const entity = parseEntity(convertToByteString(rawBytes));
  const bodyDecoder = new BodyDecoder(options);
  const text = bodyDecoder.decodeEntity(entity);
  const bodyCharset = selectBodyCharset(options, text.declaredCharset);

  const { getHeader } = entity;
  const headerCharset = selectHeaderCharset(options, text.declaredCharset);
  const getHeaderText = (name: string) => decodeHeaderText(getHeader(name), headerCharset);
  const getGroupNames = (name: string) => getHeaderText(name).match(/[^\s,]+/g) ?? [];
  const replyTo = parseFrom(getHeader('reply-to'), headerCharset);
  return {
    ...parseFrom(getHeader('from'), headerCharset),
    subject: getHeaderText('subject'),
    messageId: parseReferences(getHeader('message-id'))[0] ?? getHeaderText('message-id'),
    references: parseReferences(getHeader('references')),
    date: parseDate(getHeader('date')),
    newsgroups: getGroupNames('newsgroups'),
    followupTo: getGroupNames('followup-to'),
    replyTo: replyTo.fromAddress === '' ? null : replyTo,
    ...text,
    charset: findCodec(bodyCharset) ? bodyCharset.toLowerCase() : 'iso-8859-1',
    contentType: classifyMimeType(entity.mimeType),
    attachments: bodyDecoder.attachments,
  };
}
