const LETTER = /[A-Za-z\u00c0-\u1fff\u3040-\ud7a3\ufb1d-\ufdff\ufe70-\ufefc]/;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** A paragraph takes the direction of its first letter (Unicode Standard Annex 9, rule P2). */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(LETTER.exec(text)?.[0] ?? '');
}
