/** sanitize-html is large, so it is loaded with the first HTML article and not at launch. */
export function loadSanitizer(): typeof import('sanitize-html') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loaded on first use.
  return require('sanitize-html');
}
