/** Folds case and compatibility forms. SQLite's own `lower()` folds only ASCII. */
export function normalizeSearchText(text: string): string {
  // toLowerCase maps a final Σ to ς, which would make a match depend on the next character.
  return text.normalize('NFKC').toLowerCase().replaceAll('ς', 'σ');
}
