import type { ByteString } from '../primitives/byteString';
import { parseParameters } from './parseParameters';
import { readLine } from './readLine';

/** An article, or one part of a multipart body (RFC 2045, section 2.4). */
export interface Entity {
  /** Returns the unfolded value of the first field with this lower-case name, or ''. */
  getHeader: (name: string) => ByteString;
  body: ByteString;
  /** In lower case, as is `transferEncoding`. */
  mimeType: string;
  transferEncoding: string;
  /** The parameters of Content-Type. */
  parameters: Map<string, string>;
  declaredCharset?: string;
}

const FIELD_START = /^([!-9;-~]+)[ \t]*:[ \t]*/;
const MIME_TYPE = /^[ \t"]*([\w.+-]+)[ \t]*\/[ \t]*([\w.+-]+)/;
const COMMENT = /\([^()]*\)/g;

function splitFields(bytes: ByteString) {
  const linesByName = new Map<string, ByteString[]>();
  let fieldLines: ByteString[] = [];
  let fieldEndOffset = 0;
  for (let offset = 0; offset < bytes.length;) {
    const { line, nextOffset } = readLine(bytes, offset);
    if (line === '') return { linesByName, body: bytes.slice(nextOffset) };
    const [prefix = '', name] = FIELD_START.exec(line) ?? [];
    if (name !== undefined) {
      fieldLines = [line.slice(prefix.length)];
      if (!linesByName.has(name.toLowerCase())) linesByName.set(name.toLowerCase(), fieldLines);
      fieldEndOffset = nextOffset;
    } else if (/^[ \t]/.test(line) || fieldLines.at(-1)?.endsWith(';')) {
      // Some senders fold a parameter list without the leading white space.
      fieldLines.push(line);
      fieldEndOffset = nextOffset;
    }
    offset = nextOffset;
  }
  // The empty line is missing, so the body is whatever follows the last field.
  return { linesByName, body: bytes.slice(fieldEndOffset) };
}

function findFirstToken(value: string): string | undefined {
  return /\w[\w.:+-]*/.exec(value.replace(COMMENT, ' '))?.[0];
}

/** An absent or invalid Content-Type means `defaultMimeType` (RFC 2045, section 5.2). */
export function parseEntity(bytes: ByteString, defaultMimeType = 'text/plain'): Entity {
  const { linesByName, body } = splitFields(bytes);
  const getHeader = (name: string) => linesByName.get(name)?.join('') ?? '';
  const contentType = getHeader('content-type');
  const [, type, subtype] = MIME_TYPE.exec(contentType.replace(COMMENT, ' ')) ?? [];
  const parameters = parseParameters(contentType);
  return {
    getHeader,
    body,
    mimeType: type ? `${type}/${subtype}`.toLowerCase() : defaultMimeType,
    transferEncoding: findFirstToken(getHeader('content-transfer-encoding'))?.toLowerCase() ?? '',
    parameters,
    // Spaces are accepted for labels such as "ISO 8859-2".
    declaredCharset: /\w[\w.:+ -]*/.exec(parameters.get('charset') ?? '')?.[0].trimEnd(),
  };
}
