import { screen } from '@testing-library/react-native';
import { pressButton, renderMessage } from '../../../test/support/renderApp';
import { createGroupContext } from '../../../test/support/testContext';

async function renderArticle(body = 'Hello') {
  const context = await createGroupContext([{ id: 'a', body }]);
  await renderMessage(context, 'a');
  return context;
}

async function chooseMenuItem(label: string) {
  await pressButton('Message options');
  await pressButton(label);
}

test('Mark unread reverts the read state', async () => {
  const { getHeader } = await renderArticle();

  await chooseMenuItem('Mark unread');

  expect(await getHeader('a')).toMatchObject({ isRead: false });
});

test('Mute sender filters the article, which stays on screen', async () => {
  const { getHeader } = await renderArticle();

  await chooseMenuItem('Mute sender');

  expect(await getHeader('a')).toMatchObject({ isFiltered: true });
  expect(screen.getByText('Hello')).toBeOnTheScreen();
});

test('Original layout shows the quote marks as sent', async () => {
  await renderArticle('> Question\nAnswer');

  await chooseMenuItem('Original layout');

  expect(screen.getByText('> Question\nAnswer')).toBeOnTheScreen();
});

test('View source shows the header fields', async () => {
  await renderArticle();

  await chooseMenuItem('View source');

  expect(screen.getByText(/Message-ID: <a@example\.org>/)).toBeOnTheScreen();
});

test('ROT13 rotates only ASCII letters', async () => {
  await renderArticle('Gur pnsé bcraf ng 9.');

  await chooseMenuItem('ROT13');

  expect(screen.getByText('The café opens at 9.')).toBeOnTheScreen();
});

test('the chip of an active option turns it off', async () => {
  await renderArticle();
  await chooseMenuItem('ROT13');

  await pressButton('Turn off ROT13');

  expect(screen.getByText('Hello')).toBeOnTheScreen();
});

test('Copy takes the text as it is shown', async () => {
  const { adapters } = await renderArticle();
  await chooseMenuItem('ROT13');

  await chooseMenuItem('Copy');

  expect(adapters.sharing.copyText).toHaveBeenCalledWith('Uryyb');
});

test('Share adds the subject, the sender and a news URL', async () => {
  const { adapters } = await renderArticle();

  await chooseMenuItem('Share');

  expect(adapters.sharing.shareText).toHaveBeenCalledWith(
    'Subject a\nAna in example.test\nnews:a@example.org\n\nHello',
  );
});
