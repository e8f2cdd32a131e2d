import { upsertDraft, type DraftContent } from '../../src/database/drafts';
import { requireFirstRow } from '../../src/database/statements';
import { decodeArticle } from '../../src/mime/decodeArticle';
import { convertToBytes } from '../../src/primitives/byteString';
import type { FakeNntpServer } from '../fakes/FakeNntpServer';
import { DEFAULT_GROUP } from '../fakes/formatArticle';
import type { ServerContext } from './testContext';

export const DRAFT_ID = 'draft';
export const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0x00, 0x0d, 0x0a, 0x2e, 0xff, 0xd9);

/** Stores a draft that is ready to send. A second call edits it. */
export async function storeDraft(
  { database, server }: ServerContext,
  fields: Partial<DraftContent> = {},
) {
  await upsertDraft(database, {
    id: DRAFT_ID,
    serverId: server.id,
    groups: [DEFAULT_GROUP],
    followupTo: [],
    references: [],
    replyTo: '',
    subject: 'Draft subject',
    body: 'Draft body',
    image: null,
    ...fields,
  });
}

/** Makes the picker return a photo that encodes to `bytes`. */
export function mockPickedImage({ adapters }: ServerContext, bytes: Uint8Array = JPEG_BYTES): void {
  const image = { uri: 'file:///photo.heic', width: 4000, height: 3000 };
  adapters.imageLibrary.pickImage.mockResolvedValue({ status: 'picked', image });
  adapters.imageLibrary.encodeJpeg.mockResolvedValue({ bytes, width: 1600, height: 1200 });
}

/** Decodes the first article that was posted to `fakeServer`. */
export function decodePostedArticle(fakeServer: FakeNntpServer) {
  const rawText = requireFirstRow(fakeServer.postedArticles, 'Posted article');
  return decodeArticle(convertToBytes(rawText), { defaultCharset: 'us-ascii' });
}
