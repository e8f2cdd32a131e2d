import { SIGNATURE_SEPARATOR } from '../../mime/conventions';

/** Returns the text before the last signature separator. */
export function removeSignature(text: string): string {
  const lines = text.split('\n');
  const separatorIndex = lines.lastIndexOf(SIGNATURE_SEPARATOR);
  return separatorIndex === -1 ? text : lines.slice(0, separatorIndex).join('\n');
}

/** A separator that the user typed into `signature` is not repeated. */
export function appendSignature(text: string, signature: string): string {
  if (signature === '') return text;
  return `${text}\n\n${SIGNATURE_SEPARATOR}\n${signature.replace(/^-- ?\n/, '')}`;
}
