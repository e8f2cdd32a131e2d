import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';
import { createGroupContext } from '../../../test/support/testContext';
import { saveKillFileRule } from '../../database/killFileRules';
import { createTextCriteria } from './ruleCriteria';

const ARTICLES = [{ id: 'a' }, { id: 'b', from: 'Bo <bo@example.org>' }];

async function renderNewRuleForm() {
  await renderApp(await createGroupContext(ARTICLES), '/mute-rules');
  await pressButton('Add rule');
}

async function renderSenderRule() {
  const context = await createGroupContext(ARTICLES);
  await saveKillFileRule(context.database, createTextCriteria('sender', 'Bo', null));
  await renderApp(context, '/mute-rules');
  return context;
}

test('without rules it shows "Nothing is muted"', async () => {
  await renderApp(await createGroupContext(), '/mute-rules');

  expect(screen.getByText('Nothing is muted')).toBeOnTheScreen();
});

test.each([
  ['SUBJECT', 'Hides 2 messages on this phone'],
  ['zebra', 'Hides no messages on this phone'],
])('typing the subject %s previews "%s"', async (text, expectedText) => {
  await renderNewRuleForm();
  await pressControl('tab', 'Subject');

  await fillField('Subject contains', text);
  await advanceTime(200);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a saved rule is listed with its group', async () => {
  await renderNewRuleForm();
  await fillField('Name or address', 'Bo');
  await pressButton(/^Applies to/);
  await pressControl('radio', 'example.test');

  await pressButton('Save');

  expect(screen.getByText('Sender · example.test')).toBeOnTheScreen();
});

test.each([
  ['Sender', 'Name or address', '  ', 'Enter a name, an address or an @domain.'],
  ['Crossposts', 'Number of groups', '1', 'Enter a number from 2 to 99.'],
])('a %s rule that would match everything is refused', async (kind, label, text, expectedError) => {
  await renderNewRuleForm();
  await pressControl('tab', kind);
  await fillField(label, text);

  await pressButton('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('editing a rule replaces what it filters', async () => {
  const { listHeaders } = await renderSenderRule();
  await pressButton(/^Bo/);

  await fillField('Name or address', 'Ana');
  await pressButton('Save');

  expect(await listHeaders()).toMatchObject([{ isFiltered: true }, { isFiltered: false }]);
});

test('deleting a rule restores its headers as unread', async () => {
  const { getHeader } = await renderSenderRule();

  await pressButton('Delete rule Bo');

  expect(await getHeader('b')).toMatchObject({ isFiltered: false, isRead: false });
});

test('Undo restores a deleted rule', async () => {
  const { getHeader } = await renderSenderRule();
  await pressButton('Delete rule Bo');

  await pressButton('Undo');

  expect(await getHeader('b')).toMatchObject({ isFiltered: true });
});
