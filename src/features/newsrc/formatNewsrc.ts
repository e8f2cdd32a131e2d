import type { ByteString } from '../../primitives/byteString';
import type { NumberRange } from '../../primitives/numberRange';
import type { NewsrcEntry } from '../../sync/newsrcEntries';

function formatRange({ low, high }: NumberRange): string {
  return low === high ? String(low) : `${low}-${high}`;
}

function formatLine({ name, isSubscribed, readRanges }: NewsrcEntry): ByteString {
  const line = `${name}${isSubscribed ? ':' : '!'} ${readRanges.map(formatRange).join(',')}`;
  return `${line.trimEnd()}\n`;
}

export function formatNewsrc(entries: NewsrcEntry[]): ByteString {
  return entries.map(formatLine).join('');
}
