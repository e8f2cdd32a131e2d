import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { pressButton } from '../../../test/support/renderApp';
import { composeMessage } from '../../../test/support/renderCompose';
import { createGroupContext } from '../../../test/support/testContext';

test('a send failure shows only its title while the keyboard is visible', async () => {
  jest.mocked(useKeyboardState).mockReturnValue(true);
  const context = await createGroupContext();
  context.fakeServer.setResponse('TRANSFER', '441 Too long');
  await composeMessage(context);

  await pressButton('Send');

  expect(screen.getByText('Server refused the message')).toBeOnTheScreen();
  expect(screen.queryByText(/Too long/)).not.toBeOnTheScreen();
});
