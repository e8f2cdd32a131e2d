import { fireEvent, render, screen } from '@testing-library/react-native';
import { colorSchemes } from '../../ui/tokens';
import { BodyBlockView } from './BodyBlockView';
import { layoutBody } from './layoutBody';

function renderBody(text: string, onLinkPress = jest.fn()) {
  render(
    <>
      {layoutBody(text).map((block) => (
        <BodyBlockView
          key={block.key}
          block={block}
          onToggleQuote={jest.fn()}
          onLinkPress={onLinkPress}
        />
      ))}
    </>,
  );
}

test.each([
  [1, 'blue'],
  [2, 'green'],
  [3, 'amber'],
  [4, 'violet'],
  [5, 'violet'],
] as const)('a quote of depth %i is %s', (quoteDepth, color) => {
  renderBody(`${'>'.repeat(quoteDepth)} Quoted`);

  expect(screen.getByText('Quoted')).toHaveStyle({ color: colorSchemes.dark[color] });
});

test('pressing a link reports its URL', () => {
  const onLinkPress = jest.fn();
  renderBody('See news:sci.astro.amateur', onLinkPress);

  fireEvent.press(screen.getByRole('link'));

  expect(onLinkPress).toHaveBeenCalledWith('news:sci.astro.amateur');
});

test('a paragraph whose first letter is Hebrew is aligned right', () => {
  renderBody('1. שלום Ana');

  expect(screen.getByText(/Ana/)).toHaveStyle({ textAlign: 'right', writingDirection: 'rtl' });
});
