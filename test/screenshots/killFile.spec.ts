import { addStressThread } from './stressThread';
import { test } from './support/fixtures';

test('mute rules', async ({ app, fakeServer, captureState }) => {
  addStressThread(fakeServer);
  await app.launchApp();
  await app.getControl('tab', 'Settings').tap();
  await app.tapButtons(/^Mute rules/);
  await app.getText('Nothing is muted').waitFor();
  await captureState('mute-rules-empty');

  await app.tapButtons('Add rule', 'Save');
  await captureState('mute-rule-field-error');

  await app.getControl('tab', 'Subject').tap();
  await app.getField('Subject contains').fill('西貢');
  await app.getText(/^Hides \d/).waitFor();
  await captureState('mute-rule-preview');

  await app.tapButtons(/^Applies to/);
  await captureState('mute-rule-scope');

  await app.getControl('radio', 'hk.rec.hiking').tap();
  await app.tapButtons('Save', 'Add rule');
  await app.getField('Name or address').fill('Bartholomew Featherstonehaugh-Cholmondeley');
  await app.tapButtons('Save', 'Add rule');
  await app.getField('Name or address').fill('נועה כהן');
  await app.tapButtons('Save');
  await app.getText('3 rules').waitFor();
  await captureState('mute-rules');
});
