import { screen } from '@testing-library/react-native';
import iconv from 'iconv-lite';
import { pressButton, pressControl, renderMessage } from '../support/renderApp';
import { createGroupContext } from '../support/testContext';

const TEXT = '你好，世界';

test("10. an unlabelled body follows the server's charset, and an override re-decodes it", async () => {
  const big5Bytes = iconv.encode(TEXT, 'big5');
  const context = await createGroupContext(
    [{ id: 'a', body: big5Bytes.toString('latin1'), encoding: 'latin1' }],
    { defaultCharset: 'big5' },
  );
  await renderMessage(context, 'a');
  expect(screen.getByText(TEXT)).toBeOnTheScreen();

  await pressButton('Character set');
  await pressControl('radio', 'Unicode (UTF-8)');

  expect(screen.queryByText(TEXT)).not.toBeOnTheScreen();
  expect(screen.getByText(big5Bytes.toString('utf8'))).toBeOnTheScreen();
  expect(context.fakeServer.countCommands('ARTICLE')).toBe(1);
});
