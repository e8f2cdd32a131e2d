import type { BodyLine } from './bodyLine';

const MAX_LINE_COUNT = 3;
const MAX_LENGTH = 240;
/** Without an address or a date, an attribution is only a name and a verb. */
const MAX_BARE_WORD_COUNT = 4;

const VERB =
  /\b(?:wrote|writes|said|says|schrieb|schreef|skrev|scritto|escreveu|kirjoitti|pisze)\b|écrit|escribió|napisał|пишет|писал|写道|寫道|提到|銘言/;
const ADDRESS_OR_DATE = /\S@\S|\d:\d\d|\d{4}|\d\/\d/;
const ENDING = /(?:[:：>]|\.\.\.|wrote|writes)$/;

/** True when the paragraph, which precedes a quote, only names the quote's author. */
export function isAttribution(lines: BodyLine[]): boolean {
  if (lines.length > MAX_LINE_COUNT || lines.some((line) => line.text === '')) return false;
  const text = lines.map((line) => line.text).join(' ');
  if (text.length > MAX_LENGTH || !VERB.test(text) || !ENDING.test(text)) return false;
  return (
    ADDRESS_OR_DATE.test(lines[0]?.text ?? '') ||
    (lines.length === 1 && text.split(' ').length <= MAX_BARE_WORD_COUNT)
  );
}
