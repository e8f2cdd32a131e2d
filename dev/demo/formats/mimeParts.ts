import { encodeBase64Lines } from './encodeFiles';

/** A part of a multipart body. Spread into a DemoPost, it is that article's content. */
export interface MimePart {
  headers: Record<string, string>;
  body: string;
}

export function createTextPart(body: string, subtype = 'plain'): MimePart {
  const headers = {
    'Content-Type': `text/${subtype}; charset=utf-8`,
    'Content-Transfer-Encoding': '8bit',
  };
  return { headers, body };
}

/** HTML refers to the part as `cid:<name>@example.org`. */
export function createFilePart(name: string, mimeType: string, bytes: Buffer): MimePart {
  const headers = {
    'Content-Type': mimeType,
    'Content-Disposition': `attachment; filename="${name}"`,
    'Content-Transfer-Encoding': 'base64',
    'Content-ID': `<${name}@example.org>`,
  };
  return { headers, body: encodeBase64Lines(bytes) };
}

function formatPart({ headers, body }: MimePart): string {
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
  return [...headerLines, '', body].join('\n');
}

/** A multipart inside one of the same `subtype` needs its own `boundary`. */
export function createMultipart(
  subtype: string,
  parts: MimePart[],
  boundary = `=_${subtype}`,
): MimePart {
  const headers = {
    'MIME-Version': '1.0',
    'Content-Type': `multipart/${subtype}; boundary="${boundary}"`,
  };
  const delimitedParts = parts.map((part) => `--${boundary}\n${formatPart(part)}\n`);
  return { headers, body: `${delimitedParts.join('')}--${boundary}--` };
}
