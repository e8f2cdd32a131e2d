import { attachPhoto } from '../e2e/support/attachPhoto';
import { pickFile } from '../e2e/support/pickFile';
import { addStressThread } from './stressThread';
import { test } from './support/fixtures';

test('a new message', async ({ app, page, captureState }) => {
  await app.launchApp();
  await app.tapButtons(/^Example News/, /^sci\.astro\.amateur/, 'Compose');
  await app.getField('Message').waitFor();
  await captureState('compose-new');

  await app.tapButtons('More', 'Send');
  await captureState('compose-field-errors');

  await app.getField('Subject').fill('Rings at last');
  await app.getField('Message').fill('They are opening again.');
  await app.tapButtons('Less');
  await app.getField('Groups').fill('astro');
  await app.getButton(/^sci\.astro\.research/).waitFor();
  await captureState('compose-group-suggestions');

  await app.tapButtons(/^sci\.astro\.research/);
  await pickFile(app, 'Add picture', {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not a JPEG'),
  });
  await app.getText('Cannot read this picture').waitFor();
  await captureState('compose-picture-refused');

  await page.evaluate(() => sessionStorage.setItem('photoAccess', 'denied'));
  await app.tapButtons('Add picture');
  await app.getButton('Open settings').waitFor();
  await captureState('compose-photo-access-denied');

  await app.tapButtons('Back');
  await captureState('compose-discard-or-keep');
});

test('a reply', async ({ app, page, fakeServer, captureState }) => {
  await app.launchApp();
  await app.tapButtons(/^Example News/, /^sci\.astro\.amateur/, /^Jupiter through/, 'Reply');
  await app.getField('Message').waitFor();
  await page.keyboard.insertText('That did it. Two belts and a shadow');
  await captureState('compose-reply');

  await attachPhoto(app);
  await app.getText('picture.jpg').waitFor();
  await captureState('compose-picture');

  // A browser shows no keyboard. The app gets the height that one would leave.
  const shortViewportStyle = await page.addStyleTag({ content: '#root { height: 60% }' });
  await captureState('compose-keyboard-as-shortened-viewport');
  await shortViewportStyle.evaluate((element: Element) => element.remove());

  const releaseResponse = fakeServer.delayResponse('POST');
  fakeServer.setResponse('TRANSFER', '441 Article is bigger than local limit');
  await app.tapButtons('Send');
  await app.getText('Sending…').waitFor();
  await captureState('compose-sending');

  releaseResponse();
  await app.getText('Server refused').waitFor();
  await captureState('compose-failed');

  await app.setOffline(true);
  await app.tapButtons('Send');
  await app.getText('back online').waitFor();
  await captureState('compose-offline');
});

test('long, CJK and right-to-left text', async ({ app, page, fakeServer, captureState }) => {
  addStressThread(fakeServer);
  await app.launchApp();
  await app.tapButtons(
    /^Example News/,
    /^sci\.astro\.amateur/,
    /^Unexpectedly long/,
    'Next message',
  );
  await app.getText('My notes are at').waitFor();
  await app.tapButtons('Reply');
  await app.getField('Message').waitFor();
  await page.keyboard.insertText('多謝分享，下星期再去。\n\nתודה רבה, נתראה בשבוע הבא!');
  await captureState('compose-mixed-text');
});
