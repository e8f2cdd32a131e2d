import { formatNewsrc } from '../../src/features/newsrc/formatNewsrc';
import { parseNewsrc } from '../../src/features/newsrc/parseNewsrc';
import {
  importNewsrcEntries,
  listNewsrcEntries,
  planNewsrcImport,
} from '../../src/sync/newsrcEntries';
import type { ServerContext } from './testContext';

export async function importNewsrcText({ services, server }: ServerContext, text: string) {
  const entries = await planNewsrcImport(services, server.id, parseNewsrc(text));
  await importNewsrcEntries(services, server.id, entries);
}

export async function exportNewsrcText({ services, server }: ServerContext): Promise<string> {
  return formatNewsrc(await listNewsrcEntries(services, server.id));
}
