const SEPARATOR = /[ ,]+/;

/** Returns the distinct names in `text`, which separates them by commas or spaces. */
export function parseGroupList(text: string): string[] {
  return [...new Set(text.split(SEPARATOR))].filter((name) => name !== '');
}

/** A separator follows every name, which marks it as complete. */
export function formatGroupList(names: string[]): string {
  return names.map((name) => `${name} `).join('');
}

/** Separates the complete names from the one that is still being typed. */
export function splitGroupList(text: string) {
  const partialName = text.split(SEPARATOR).at(-1) ?? '';
  return { names: parseGroupList(text.slice(0, text.length - partialName.length)), partialName };
}
