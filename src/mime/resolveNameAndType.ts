const GENERIC_MIME_TYPE = 'application/octet-stream';
const DEFAULT_BASE_NAME = 'attachment';

// The first extension of a type names the attachments that have no name.
const FILE_TYPES = [
  { mimeType: 'image/jpeg', extensions: ['jpg', 'jpeg', 'jpe', 'jfif'] },
  { mimeType: 'image/png', extensions: ['png'] },
  { mimeType: 'image/gif', extensions: ['gif'] },
  { mimeType: 'image/webp', extensions: ['webp'] },
  { mimeType: 'image/bmp', extensions: ['bmp'] },
  { mimeType: 'image/avif', extensions: ['avif'] },
  { mimeType: 'image/heic', extensions: ['heic'] },
  { mimeType: 'text/plain', extensions: ['txt'] },
  { mimeType: 'text/html', extensions: ['html', 'htm'] },
  { mimeType: 'application/pdf', extensions: ['pdf'] },
  { mimeType: 'application/zip', extensions: ['zip'] },
  { mimeType: 'application/pgp-signature', extensions: ['sig'] },
];

const MIME_TYPE_ALIASES = new Map([
  ['image/jpg', 'image/jpeg'],
  ['image/pjpeg', 'image/jpeg'],
  ['image/x-png', 'image/png'],
  ['image/x-ms-bmp', 'image/bmp'],
  ['application/binary', GENERIC_MIME_TYPE],
  ['application/unknown', GENERIC_MIME_TYPE],
]);

/** Derives a generic MIME type from the name, and a missing name from the MIME type. */
export function resolveNameAndType(name: string, declaredMimeType = GENERIC_MIME_TYPE) {
  const mimeType = MIME_TYPE_ALIASES.get(declaredMimeType) ?? declaredMimeType;
  if (name === '') {
    const extension = FILE_TYPES.find((type) => type.mimeType === mimeType)?.extensions[0];
    return { name: extension ? `${DEFAULT_BASE_NAME}.${extension}` : DEFAULT_BASE_NAME, mimeType };
  }
  if (mimeType !== GENERIC_MIME_TYPE) return { name, mimeType };
  const extension = /\.(\w+)$/.exec(name)?.[1]?.toLowerCase() ?? '';
  const fileType = FILE_TYPES.find(({ extensions }) => extensions.includes(extension));
  return { name, mimeType: fileType?.mimeType ?? mimeType };
}
