import type { ByteString } from '../primitives/byteString';
import { parseEntity, type Entity } from './parseEntity';
import type { PartCounter } from './PartCounter';
import { readLine } from './readLine';

// Any other suffix means that the boundary is only a prefix of this line.
const DELIMITER_SUFFIX = /^(--)?[ \t\r]*$/;

/** Finds the next delimiter line. The line end before it belongs to it (RFC 2046, section 5.1.1). */
function findDelimiter(body: ByteString, boundary: ByteString, fromOffset: number) {
  const prefix = `\n--${boundary}`;
  let offset = body.indexOf(prefix, fromOffset);
  while (offset !== -1) {
    const { line: suffix, nextOffset } = readLine(body, offset + prefix.length);
    if (DELIMITER_SUFFIX.test(suffix)) {
      const startOffset = body[offset - 1] === '\r' ? offset - 1 : offset;
      return { startOffset, nextOffset, isClosing: suffix.startsWith('--') };
    }
    offset = body.indexOf(prefix, offset + prefix.length);
  }
  return null;
}

function parsePart(bytes: ByteString, defaultMimeType: string): Entity {
  const part = parseEntity(bytes, defaultMimeType);
  const headerBlock = bytes.slice(0, bytes.length - part.body.length);
  const hasHeaderBlock = /^\r?\n|(?:^|\n)(?:content|mime|x)-/i.test(headerBlock);
  // Text that directly follows the delimiter must not be discarded as header fields.
  return hasHeaderBlock ? part : { ...part, body: bytes };
}

/**
 * Returns the parts of a multipart entity, or none when its boundary is undeclared or unused.
 * Without a closing delimiter, the last part extends to the end of the body.
 */
export function splitMultipart(entity: Entity, partCounter: PartCounter): Entity[] {
  const boundary = entity.parameters.get('boundary');
  if (!boundary) return [];
  const defaultMimeType = entity.mimeType === 'multipart/digest' ? 'message/rfc822' : 'text/plain';
  const body = `\n${entity.body}`;
  const parts: Entity[] = [];
  let delimiter = findDelimiter(body, boundary, 0);
  while (delimiter && !delimiter.isClosing) {
    partCounter.countPart();
    const partOffset = delimiter.nextOffset;
    // Around an empty part, two delimiters share one line end.
    delimiter = findDelimiter(body, boundary, partOffset - 1);
    parts.push(parsePart(body.slice(partOffset, delimiter?.startOffset), defaultMimeType));
  }
  return parts;
}
