import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates } from './renderApp';

/** Runs one of the actions that a screen reader offers on the button `buttonName`. */
export async function runAccessibilityAction(
  buttonName: RegExp,
  actionName: string,
): Promise<void> {
  fireEvent(screen.getByRole('button', { name: buttonName }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await flushUpdates();
}
