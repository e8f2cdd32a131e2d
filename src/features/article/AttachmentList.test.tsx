import { fireEvent, screen } from '@testing-library/react-native';
import {
  createFilePart,
  createMultipart,
  createTextPart,
  type MimePart,
} from '../../../dev/demo/formats/mimeParts';
import { renderPng } from '../../../dev/demo/formats/renderPng';
import { pressButton, renderMessage } from '../../../test/support/renderApp';
import { createGroupContext } from '../../../test/support/testContext';

function createImagePart(name: string): MimePart {
  return createFilePart(
    name,
    'image/png',
    renderPng(3, 2, () => 0),
  );
}

async function renderAttachments(parts: MimePart[]) {
  const content = createMultipart('mixed', [createTextPart('Text'), ...parts]);
  const context = await createGroupContext([{ id: 'a', ...content }]);
  await renderMessage(context, 'a');
  return context.adapters;
}

test('a file chip shares its file', async () => {
  const { sharing } = await renderAttachments([
    createFilePart('a.pdf', 'application/pdf', Buffer.from('%PDF')),
  ]);

  await pressButton('Share a.pdf');

  expect(sharing.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/\.pdf$/),
    'application/pdf',
  );
});

test('an SVG document that is labelled image/png is a file chip', async () => {
  await renderAttachments([createFilePart('a.png', 'image/png', Buffer.from('<svg/>'))]);

  expect(screen.getByRole('button', { name: 'Share a.png' })).toBeOnTheScreen();
});

test('an image that fails to decode becomes a file chip', async () => {
  await renderAttachments([createImagePart('a.png')]);

  fireEvent(screen.getByTestId('inline-image'), 'error', {
    nativeEvent: { error: 'Invalid data' },
  });

  expect(screen.getByRole('button', { name: 'Share a.png' })).toHaveTextContent(/Damaged/);
});

test('a long list of attachments is shown a page at a time', async () => {
  await renderAttachments(
    Array.from({ length: 14 }, (_, index) => createImagePart(`${index}.png`)),
  );

  await pressButton('Show 2 more files');

  expect(screen.getAllByTestId('inline-image')).toHaveLength(14);
});

describe('the image viewer', () => {
  async function openSecondImage() {
    const adapters = await renderAttachments(['a.png', 'b.png'].map(createImagePart));
    await pressButton('Open picture b.png');
    return adapters;
  }

  test('opens at the pressed image', async () => {
    await openSecondImage();

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  test('shares the image that it shows', async () => {
    const { sharing } = await openSecondImage();

    await pressButton('Previous picture');
    await pressButton('Share');

    expect(sharing.shareFile).toHaveBeenCalledWith(expect.stringMatching(/-1\.png$/), 'image/png');
  });

  test('shows a failed share inside its modal', async () => {
    const { sharing } = await openSecondImage();
    jest.mocked(sharing.shareFile).mockRejectedValueOnce(new Error('No activity found'));

    await pressButton('Share');

    expect(screen.getByLabelText('Picture')).toHaveTextContent(/Cannot share this picture/);
  });

  test('removes the alert when a second share succeeds', async () => {
    const { sharing } = await openSecondImage();
    jest.mocked(sharing.shareFile).mockRejectedValueOnce(new Error('No activity found'));
    await pressButton('Share');

    await pressButton('Try again');

    expect(screen.queryByText('Cannot share this picture')).not.toBeOnTheScreen();
  });
});
