const ALPHABET = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ROTATED_ALPHABET = 'nopqrstuvwxyzabcdefghijklmNOPQRSTUVWXYZABCDEFGHIJKLM';

/** Usenet's convention for hiding spoilers. Applying it twice restores the text. */
export function applyRot13(text: string): string {
  return text.replace(/[a-zA-Z]/g, (letter) => ROTATED_ALPHABET.charAt(ALPHABET.indexOf(letter)));
}
