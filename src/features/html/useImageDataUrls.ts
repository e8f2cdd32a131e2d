import { useEffect, useState } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext';
import type { FileStore } from '../../adapters/types';
import { convertToByteString } from '../../primitives/byteString';
import { isInlineImage, type Attachment } from '../article/attachments';

/** An image whose file cannot be read is left out, so the document shows it as a file. */
async function readDataUrls(files: FileStore, attachments: Attachment[]) {
  const dataUrls = new Map<string, string>();
  for (const { path, mimeType } of attachments.filter(isInlineImage)) {
    const bytes = await files.readFile(path).catch(() => null);
    if (bytes) dataUrls.set(path, `data:${mimeType};base64,${btoa(convertToByteString(bytes))}`);
  }
  return dataUrls;
}

/** Returns a data: URL for each raster image, by path, or null while the files are being read. */
export function useImageDataUrls(attachments: Attachment[]) {
  const { cacheFiles } = useAdapters();
  // Component state, because the store holds no bytes.
  const [dataUrls, setDataUrls] = useState<Map<string, string> | null>(null);
  useEffect(() => {
    let isCurrent = true;
    void readDataUrls(cacheFiles, attachments).then((result) => {
      if (isCurrent) setDataUrls(result);
    });
    return () => {
      isCurrent = false;
    };
  }, [cacheFiles, attachments]);
  return dataUrls;
}
