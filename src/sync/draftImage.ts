import type { Adapters, EncodedImage, ImageLibrary, PickedImage } from '../adapters/types';
import type { DraftContent, DraftImage } from '../database/drafts';
import { MEGABYTE } from '../primitives/limits';
import { createRandomId } from './createRandomId';
import { getServerDirectory } from './filePaths';

/** The original file name can reveal the camera and the date. */
export const IMAGE_NAME = 'picture.jpg';

const MAX_IMAGE_DIMENSION = 1600;
const MAX_IMAGE_BYTES = 2 * MEGABYTE;
// In base64 this leaves room for the text within INN's default limit of 1,000,000 bytes.
const TARGET_IMAGE_BYTES = 700_000;
const BEST_QUALITY = 0.85;
const LOWER_QUALITIES = [0.7, 0.55, 0.4];

export type DraftKey = Pick<DraftContent, 'id' | 'serverId'>;

export type PickDraftImageResult =
  | { status: 'stored'; image: DraftImage }
  | { status: 'cancelled' | 'denied' | 'tooLarge' | 'unreadable' };

function getDraftDirectory({ id, serverId }: DraftKey): string {
  return `${getServerDirectory(serverId)}/drafts/${id}`;
}

/** Always re-encodes, because that drops the source's metadata, including its GPS position. */
async function compressImage(library: ImageLibrary, image: PickedImage): Promise<EncodedImage> {
  const encodeJpeg = (quality: number) =>
    library.encodeJpeg(image, { maxDimension: MAX_IMAGE_DIMENSION, quality });
  let jpeg = await encodeJpeg(BEST_QUALITY);
  for (const quality of LOWER_QUALITIES) {
    if (jpeg.bytes.length > TARGET_IMAGE_BYTES) jpeg = await encodeJpeg(quality);
  }
  return jpeg;
}

/** Opens the picker and writes the compressed image to the draft's directory. */
export async function pickDraftImage(
  adapters: Adapters,
  draft: DraftKey,
): Promise<PickDraftImageResult> {
  const pickResult = await adapters.imageLibrary.pickImage();
  if (pickResult.status !== 'picked') return pickResult;
  const jpeg = await compressImage(adapters.imageLibrary, pickResult.image).catch(() => null);
  if (!jpeg) return { status: 'unreadable' };
  const { bytes, width, height } = jpeg;
  if (bytes.length > MAX_IMAGE_BYTES) return { status: 'tooLarge' };

  const path = `${getDraftDirectory(draft)}/${createRandomId(adapters)}.jpg`;
  await adapters.documentFiles.writeFile(path, bytes);
  return { status: 'stored', image: { path, width, height, byteCount: bytes.length } };
}

export function deleteDraftImage(adapters: Adapters, draft: DraftKey): Promise<void> {
  return adapters.documentFiles.deleteDirectory(getDraftDirectory(draft));
}
