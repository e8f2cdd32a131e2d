import type { ByteString } from '../../src/primitives/byteString';

export const DEFAULT_GROUP = 'example.test';

export interface ArticleFields {
  /** The part of the Message-ID before "@example.org". */
  id: string;
  /** The ids of the ancestors, oldest first. */
  references?: string[];
  group?: string;
  subject?: string;
  from?: string;
  /** Epoch milliseconds, or the literal value of the header. */
  date?: number | string;
  headers?: Record<string, string>;
  body?: string;
  /** With `latin1`, each character of every field is one byte. */
  encoding?: 'utf8' | 'latin1';
}

export function formatMessageId(id: string): string {
  return `<${id}@example.org>`;
}

export function formatArticle(fields: ArticleFields): ByteString {
  const { id, references = [], date = Date.UTC(2026, 0, 5), body = `Body of ${id}` } = fields;
  const headers = {
    From: fields.from ?? 'Ana <ana@example.org>',
    Newsgroups: fields.group ?? DEFAULT_GROUP,
    Subject: fields.subject ?? (references[0] ? `Re: Subject ${references[0]}` : `Subject ${id}`),
    Date: typeof date === 'string' ? date : new Date(date).toUTCString(),
    'Message-ID': formatMessageId(id),
    References: references.map(formatMessageId).join('\n '),
    ...fields.headers,
  };
  const headerLines = Object.entries(headers)
    .filter(([, value]) => value !== '')
    .map(([name, value]) => `${name}: ${value}`);
  const text = [...headerLines, '', body, ''].join('\n').replace(/\r?\n/g, '\r\n');
  return Buffer.from(text, fields.encoding ?? 'utf8').toString('latin1');
}
