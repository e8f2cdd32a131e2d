import { decodeText } from './charset';
import { decodeHexByte } from './transferEncoding';

/** One piece of an RFC 2231 value: `name*=`, `name*0=` or `name*0*=`. */
interface Section {
  index: number;
  isEncoded: boolean;
  value: string;
}

const SECTION_NAME = /^([^*]+)\*(\d*)\*?$/;
const CHARSET_AND_LANGUAGE = /^([^']*)'[^']*'/;
const TRAILING_COMMENT = /[ \t]\([^()]*\)$/;

function readQuotedValue(header: string, offset: number) {
  const escapeOrQuote = /\\["\\]|"/g;
  escapeOrQuote.lastIndex = offset;
  let match = escapeOrQuote.exec(header);
  while (match && match[0] !== '"') match = escapeOrQuote.exec(header);
  const endOffset = match?.index ?? header.length;
  // Other backslashes stay, because senders do not escape Windows paths.
  return { value: header.slice(offset, endOffset).replace(/\\(["\\])/g, '$1'), endOffset };
}

// Senders leave spaces in unquoted file names, and omit the semicolon between parameters.
function readUnquotedValue(header: string, offset: number) {
  const valueEnd = /;|[ \t][\w*-]+=/g;
  valueEnd.lastIndex = offset;
  const endOffset = valueEnd.exec(header)?.index ?? header.length;
  const value = header.slice(offset, endOffset).trim().replace(TRAILING_COMMENT, '').trim();
  return { value, endOffset };
}

function readRawParameters(header: string): Map<string, string> {
  const parameters = new Map<string, string>();
  const parameterStart = /[; \t]([\w*-]+)[ \t]*=[ \t]*("?)/g;
  for (let match = parameterStart.exec(header); match; match = parameterStart.exec(header)) {
    const [, name = '', openingQuote] = match;
    const readValue = openingQuote ? readQuotedValue : readUnquotedValue;
    const { value, endOffset } = readValue(header, parameterStart.lastIndex);
    if (!parameters.has(name.toLowerCase())) parameters.set(name.toLowerCase(), value);
    parameterStart.lastIndex = endOffset;
  }
  return parameters;
}

function decodePercentEscapes(value: string): string {
  return value.replace(/%([0-9a-f]{2})/gi, (_match, hexDigits: string) => decodeHexByte(hexDigits));
}

function decodeExtendedValue(sections: Section[]): string {
  sections.sort((first, second) => first.index - second.index);
  const joinedValue = sections
    .map(({ value, isEncoded }) => (isEncoded ? decodePercentEscapes(value) : value))
    .join('');
  const match = sections[0]?.isEncoded ? CHARSET_AND_LANGUAGE.exec(sections[0].value) : null;
  const [prefix = '', charset] = match ?? [];
  const content = joinedValue.slice(prefix.length);
  // Characters outside ASCII were sent unescaped, and the caller has decoded them.
  const isAlreadyDecoded = sections.some(({ value }) => /[^\0-~]/.test(value));
  return isAlreadyDecoded ? content : decodeText(content, charset || 'utf-8');
}

/**
 * Parses the parameters of a Content-Type or Content-Disposition value, by lower-case name.
 * An RFC 2231 value replaces a plain value of the same name.
 */
export function parseParameters(header: string): Map<string, string> {
  const parameters = new Map<string, string>();
  const sectionsByName = new Map<string, Section[]>();
  for (const [rawName, value] of readRawParameters(header)) {
    const [, name, indexDigits] = SECTION_NAME.exec(rawName) ?? [];
    if (name === undefined) {
      parameters.set(rawName, value);
      continue;
    }
    const sections = sectionsByName.get(name) ?? [];
    sections.push({ index: Number(indexDigits), isEncoded: rawName.endsWith('*'), value });
    sectionsByName.set(name, sections);
  }
  for (const [name, sections] of sectionsByName) {
    parameters.set(name, decodeExtendedValue(sections));
  }
  return parameters;
}
