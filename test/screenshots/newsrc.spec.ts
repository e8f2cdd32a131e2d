import { pickFile } from '../e2e/support/pickFile';
import { test } from './support/fixtures';

test('importing a .newsrc', async ({ app, captureState }) => {
  function pickNewsrc(lines: string[]) {
    const buffer = Buffer.from(lines.join('\n'));
    return pickFile(app, 'Choose file', { name: '.newsrc', mimeType: 'text/plain', buffer });
  }

  await app.launchApp();
  await app.tapButtons(/^Example News/, 'Server options', 'Import .newsrc');
  await app.getButton('Choose file').waitFor();
  await captureState('newsrc-prompt');

  await pickNewsrc(['comp.lang.c: 1-4', 'alt.test 1-9']);
  await app.getText('Cannot read line 2').waitFor();
  await captureState('newsrc-invalid');

  await pickNewsrc([
    'sci.astro.amateur: 1-3',
    'comp.os.vms: 1-18233,18240',
    'de.comm.software.newsreader:',
  ]);
  await app.getButton('Import').waitFor();
  await captureState('newsrc-preview');
});
