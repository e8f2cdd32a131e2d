import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFilePart, createMultipart, createTextPart } from '../../dev/demo/formats/mimeParts';
import { renderPng } from '../../dev/demo/formats/renderPng';
import { pressButton, renderMessage } from '../support/renderApp';
import { createGroupContext } from '../support/testContext';

test('back closes the image viewer and leaves Message open', async () => {
  const png = renderPng(3, 2, () => 0);
  const parts = [createTextPart('Look'), createFilePart('a.png', 'image/png', png)];
  const context = await createGroupContext([{ id: 'a', ...createMultipart('mixed', parts) }]);
  await renderMessage(context, 'a');
  await pressButton('Open picture a.png');

  // Android sends back to an open Modal as this event, and not to BackHandler.
  await act(async () => fireEvent(screen.getByTestId('image-viewer'), 'requestClose'));

  expect(screen.queryByTestId('image-viewer')).not.toBeOnTheScreen();
  expect(screen.getByText('Look')).toBeOnTheScreen();
});
