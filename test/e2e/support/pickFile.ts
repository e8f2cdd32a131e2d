import type { PreviewApp } from './PreviewApp';

/** Taps the button `buttonName` and answers the file chooser that it opens. */
export async function pickFile(
  app: PreviewApp,
  buttonName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tapButtons(buttonName);
  await (await fileChooser).setFiles(file);
}
