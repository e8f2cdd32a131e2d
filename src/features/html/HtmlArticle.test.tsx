import { act, screen } from '@testing-library/react-native';
import { flushUpdates, renderMessage } from '../../../test/support/renderApp';
import { createGroupContext } from '../../../test/support/testContext';
import type { HtmlViewProps } from '../../adapters/types';
import { SETTINGS_STORAGE_KEY, type Settings } from '../../store/settingsSlice';
import { colorSchemes } from '../../ui/tokens';
import { MAX_ELEMENT_DEPTH } from './exceedsHtmlLimits';

async function renderHtml(body: string, settings: Partial<Settings> = {}) {
  const context = await createGroupContext([
    { id: 'a', headers: { 'Content-Type': 'text/html' }, body },
  ]);
  const { HtmlView, settingsStorage, sharing } = context.adapters;
  await settingsStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
  await renderMessage(context, 'a');
  const viewProps: HtmlViewProps | undefined = HtmlView.mock.lastCall?.[0];
  async function pressFirstLink() {
    await act(async () => viewProps?.onLinkPress('bobbin-link:0'));
    await flushUpdates();
  }
  return { html: viewProps?.html, sharing, pressFirstLink };
}

test('the document forbids every remote load', async () => {
  const { html } = await renderHtml('<p>Text</p>');

  expect(html).toContain(`content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"`);
});

test("the document has the app's appearance", async () => {
  const { html } = await renderHtml('<p>Text</p>', { appearance: 'dark' });

  expect(html).toContain(`background: ${colorSchemes.dark.background}`);
});

test('a pressed link opens its original URL', async () => {
  const { sharing, pressFirstLink } = await renderHtml('<a href="https://example.org">Link</a>');

  await pressFirstLink();

  expect(sharing.openUrl).toHaveBeenCalledWith('https://example.org');
});

test.each(['javascript:alert(1)', 'file:///a', 'intent://a', 'tel:123', 'bobbin://compose'])(
  'a link to %s is refused',
  async (url) => {
    const { sharing, pressFirstLink } = await renderHtml(`<a href="${url}">Link</a>`);

    await pressFirstLink();

    expect(screen.getByText('Cannot open this link')).toBeOnTheScreen();
    expect(sharing.openUrl).not.toHaveBeenCalled();
  },
);

test('HTML over a limit is shown as plain text', async () => {
  const { html } = await renderHtml(`${'<b>'.repeat(20 * MAX_ELEMENT_DEPTH)}Innermost`);

  expect(html).toBeUndefined();
  expect(screen.getByText('Innermost')).toBeOnTheScreen();
});
