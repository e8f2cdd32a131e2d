import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/renderApp';
import { createGroupContext } from '../support/testContext';

// A function declaration, because it must exist before the imports above are evaluated.
function mockRejectLoading(name: string): never {
  throw new Error(`${name} was loaded before its first use`);
}

jest.mock('iconv-lite/encodings', () => mockRejectLoading('iconv-lite/encodings'));
jest.mock('encoding-japanese', () => mockRejectLoading('encoding-japanese'));
jest.mock('sanitize-html', () => mockRejectLoading('sanitize-html'));
jest.mock('html-to-text', () => mockRejectLoading('html-to-text'));

test('launches and shows an ASCII article without the charset tables or HTML libraries', async () => {
  const context = await createGroupContext([{ id: 'a' }]);
  await renderApp(context, `/group/${context.subscriptionId}`);

  await pressButton(/Subject a/);

  expect(screen.getByText('Body of a')).toBeOnTheScreen();
});
