import { mockPickedImage } from '../../test/support/draftFixtures';
import { createServerContext } from '../../test/support/testContext';
import { pickDraftImage } from './draftImage';

const DRAFT_KEY = { id: 'draft', serverId: 'server' };
const TWO_MEGABYTES = 2 * 1024 * 1024;

async function createAdapters(encodedByteCount: number) {
  const context = await createServerContext();
  mockPickedImage(context, new Uint8Array(encodedByteCount));
  return context.adapters;
}

test('re-encodes even a small image, at 1600 px', async () => {
  const adapters = await createAdapters(100);

  await pickDraftImage(adapters, DRAFT_KEY);

  expect(adapters.imageLibrary.encodeJpeg.mock.calls).toMatchObject([[{}, { maxDimension: 1600 }]]);
});

test('lowers the quality only until the image is within 700 KB', async () => {
  const adapters = await createAdapters(100);
  adapters.imageLibrary.encodeJpeg.mockImplementation(async (_image, { quality }) => ({
    bytes: new Uint8Array(Math.round(quality * 1_200_000)),
  }));

  expect(await pickDraftImage(adapters, DRAFT_KEY)).toMatchObject({
    image: { byteCount: 660_000 },
  });
});

test('accepts an image that compresses to 2 MB', async () => {
  const adapters = await createAdapters(TWO_MEGABYTES);

  expect(await pickDraftImage(adapters, DRAFT_KEY)).toMatchObject({ status: 'stored' });
});

test('refuses an image that stays above 2 MB and stores nothing', async () => {
  const adapters = await createAdapters(TWO_MEGABYTES + 1);

  expect(await pickDraftImage(adapters, DRAFT_KEY)).toEqual({ status: 'tooLarge' });
  expect(adapters.documentFiles.files.size).toBe(0);
});

test('reports an image that cannot be decoded', async () => {
  const adapters = await createAdapters(100);
  adapters.imageLibrary.encodeJpeg.mockRejectedValue(new Error('Could not load the image'));

  expect(await pickDraftImage(adapters, DRAFT_KEY)).toEqual({ status: 'unreadable' });
});
