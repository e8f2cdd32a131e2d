/** Returns malformed `text` unchanged: senders often leave the "%" of an identifier unencoded. */
export function decodePercentEncoding(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}
