export const PREVIEW_PORT = 8090;
export const DEMO_SERVER_PORT = 1119;

/** The bridge listens one port above the preview that it serves. */
export function getBridgePort(previewPort: number): number {
  return previewPort + 1;
}
