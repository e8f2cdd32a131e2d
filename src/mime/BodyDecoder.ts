import { AppError } from '../primitives/AppError';
import { MAX_MIME_DEPTH } from '../primitives/limits';
import {
  convertToAttachment,
  decodeAttachment,
  getFileName,
  parseContentId,
  type DecodedAttachment,
} from './attachments';
import { decodeHeaderText } from './decodeHeaderText';
import { decodeTextEntity } from './decodeTextEntity';
import { parseEntity, type Entity } from './parseEntity';
import { PartCounter } from './PartCounter';
import { selectBodyCharset, selectHeaderCharset, type DecodeOptions } from './selectCharset';
import { splitMultipart } from './splitMultipart';
import { joinSections, mergeAlternatives, type TextSection } from './textSections';
import { decodeTransferEncoding } from './transferEncoding';

const ENCLOSED_MESSAGE_TYPE = /^message\/(?:rfc822|news|global)$/;
const ENCLOSED_HEADER_NAMES = ['From', 'Date', 'Newsgroups', 'Subject'];
// Delivery reports, control messages and clear-signed PGP are readable text too.
const TEXT_TYPE = /^(?:text\/|message\/|application\/(?:news-|pgp$))/;
const BINARY_TYPE = /^(?:application|audio|font|image|model|video)\//;
const EMPTY_SECTION: TextSection = { textPart: '' };

/** Only the first fragment of a message/partial starts with header fields. */
function isEnclosedMessage({ mimeType, parameters }: Entity): boolean {
  if (mimeType === 'message/partial') return Number(parameters.get('number')) === 1;
  return ENCLOSED_MESSAGE_TYPE.test(mimeType);
}

/** An invented or misspelt type, such as "plain/text", counts as text unless it is in base64. */
function isText({ mimeType, transferEncoding }: Entity): boolean {
  return TEXT_TYPE.test(mimeType) || (!BINARY_TYPE.test(mimeType) && transferEncoding !== 'base64');
}

/** Traverses the MIME tree of one article, returning its text and collecting its attachments. */
export class BodyDecoder {
  readonly attachments: DecodedAttachment[] = [];
  private readonly partCounter = new PartCounter();
  private firstTextEntity?: Entity;

  constructor(private readonly options: DecodeOptions) {}

  /** `depth` counts the enclosing entities. MAX_MIME_DEPTH bounds the recursion. */
  decodeEntity(entity: Entity, depth = 0): TextSection {
    if (depth > MAX_MIME_DEPTH) {
      throw new AppError('limitExceeded', `MIME nesting depth exceeds ${MAX_MIME_DEPTH}`);
    }
    if (entity.mimeType.startsWith('multipart/')) return this.decodeMultipart(entity, depth);
    if (isEnclosedMessage(entity)) return this.decodeEnclosedMessage(entity, depth);
    return this.isInlineText(entity) ? this.decodeInlineText(entity) : this.addAttachment(entity);
  }

  private decodeMultipart(entity: Entity, depth: number): TextSection {
    const parts = splitMultipart(entity, this.partCounter);
    if (parts.length === 0) return this.decodeInlineText(entity);
    if (entity.mimeType === 'multipart/related') return this.decodeRelated(entity, parts, depth);
    const sections = parts.map((part) => this.decodeEntity(part, depth + 1));
    return entity.mimeType === 'multipart/alternative'
      ? mergeAlternatives(sections)
      : joinSections(sections);
  }

  /** A part that the root can refer to, such as a style sheet, is not text (RFC 2387). */
  private decodeRelated(entity: Entity, parts: Entity[], depth: number): TextSection {
    const getContentId = (part: Entity) => parseContentId(part.getHeader('content-id'));
    const rootId = parseContentId(entity.parameters.get('start') ?? '');
    const root = parts.find((part) => rootId && getContentId(part) === rootId) ?? parts[0];
    const sections = parts.map((part) => {
      const isResource =
        part !== root && (getContentId(part) || part.getHeader('content-location'));
      return isResource ? this.addAttachment(part) : this.decodeEntity(part, depth + 1);
    });
    return joinSections(sections);
  }

  /** Displays a forwarded message or a digest entry below its main header fields. */
  private decodeEnclosedMessage(entity: Entity, depth: number): TextSection {
    const message = parseEntity(decodeTransferEncoding(entity.body, entity.transferEncoding).bytes);
    const section = this.decodeEntity(message, depth + 1);
    const charset = selectHeaderCharset(this.options, section.declaredCharset);
    const headerLines = ENCLOSED_HEADER_NAMES.flatMap((name) => {
      const value = decodeHeaderText(message.getHeader(name.toLowerCase()), charset);
      return value === '' ? [] : `${name}: ${value}`;
    });
    return joinSections([{ textPart: headerLines.join('\n') }, section]);
  }

  private isInlineText(entity: Entity): boolean {
    if (!isText(entity)) return false;
    if (/^[ \t]*attachment/i.test(entity.getHeader('content-disposition'))) return false;
    // Some senders give the main text a file name.
    return !this.firstTextEntity || getFileName(entity, this.getFileNameCharset()) === '';
  }

  private decodeInlineText(entity: Entity): TextSection {
    this.firstTextEntity ??= entity;
    const charset = selectBodyCharset(this.options, entity.declaredCharset);
    const { section, files } = decodeTextEntity(entity, charset, this.partCounter);
    for (const file of files) this.attachments.push(convertToAttachment(file, charset));
    return section;
  }

  private addAttachment(entity: Entity): TextSection {
    this.attachments.push(decodeAttachment(entity, this.getFileNameCharset(), this.partCounter));
    return EMPTY_SECTION;
  }

  private getFileNameCharset(): string {
    return selectHeaderCharset(this.options, this.firstTextEntity?.declaredCharset);
  }
}
