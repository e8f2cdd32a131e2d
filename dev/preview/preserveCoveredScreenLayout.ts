// How the browser's stack navigator marks a screen below the top one.
const COVERED_SCREEN = '[aria-hidden="true"][style*="display: none"]';

/**
 * Keeps covered screens laid out, as a phone does. Under `display: none` FlashList measures every
 * row as 0 high, so it mounts them all and loses its scroll position.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `
    ${COVERED_SCREEN} { display: flex !important; }
    ${COVERED_SCREEN}, ${COVERED_SCREEN} * { visibility: hidden !important; }
  `;
  document.head.append(style);
}
