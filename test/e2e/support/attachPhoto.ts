import { pickFile } from './pickFile';
import type { PreviewApp } from './PreviewApp';

export const PHOTO_METADATA = 'Exif\0\0GPS 51.4769 N';

const APP1_MARKER = [0xff, 0xe1];

/** Runs in the page: returns a 4000 × 3000 JPEG of a disc, in base64. */
function drawPhoto(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('Canvas has no 2d context');
  context.fillStyle = '#dcc39a';
  context.arc(2000, 1500, 900, 0, 2 * Math.PI);
  context.fill();
  return canvas.toDataURL('image/jpeg').replace(/^.*,/, '');
}

/** Taps Add picture in Compose and picks a photo whose APP1 segment holds PHOTO_METADATA. */
export async function attachPhoto(app: PreviewApp): Promise<void> {
  const jpeg = Buffer.from(await app.page.evaluate(drawPhoto), 'base64');
  const segment = Buffer.from([
    ...APP1_MARKER,
    0,
    PHOTO_METADATA.length + 2,
    ...Buffer.from(PHOTO_METADATA),
  ]);
  const buffer = Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
  await pickFile(app, 'Add picture', { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer });
}
