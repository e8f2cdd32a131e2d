import type { ByteString } from '../primitives/byteString';
import type { EmbeddedFile } from './embeddedFile';
import type { PartCounter } from './PartCounter';
import { readUuencodedFile } from './readUuencodedFile';
import { readYencFile } from './readYencFile';

/** Separates the uuencoded and yEnc files in `body` from the text around them. */
export function extractEmbeddedFiles(body: ByteString, partCounter: PartCounter) {
  const files: EmbeddedFile[] = [];
  const textPieces: ByteString[] = [];
  let textOffset = 0;
  const fileStart = /^(?:begin|=ybegin) /gm;
  for (let match = fileStart.exec(body); match; match = fileStart.exec(body)) {
    // "^" also matches after a lone CR, which does not end a line.
    if (body[match.index - 1] === '\r') continue;
    const readFile = match[0] === 'begin ' ? readUuencodedFile : readYencFile;
    const file = readFile(body, match.index);
    if (!file) continue;
    partCounter.countPart();
    files.push(file);
    textPieces.push(body.slice(textOffset, match.index));
    textOffset = file.endOffset;
    fileStart.lastIndex = file.endOffset;
  }
  textPieces.push(body.slice(textOffset));
  return { textBytes: textPieces.join(''), files };
}
