import { jupiterPng } from './images';
import { createFilePart, createMultipart, createTextPart, type MimePart } from './mimeParts';

/** `text` is the article's complete text, including any quotation and signature. */
export function attachJupiterImage(text: string): MimePart {
  return createMultipart('mixed', [
    createTextPart(text),
    createFilePart('jupiter.png', 'image/png', jupiterPng),
  ]);
}
