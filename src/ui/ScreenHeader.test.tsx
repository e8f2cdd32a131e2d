import { render, screen } from '@testing-library/react-native';
import { ScreenHeader } from './ScreenHeader';

const GROUP_NAME = 'alt.comp.hardware.homebuilt.motherboards.overclocking.discussion';

test('a long group name keeps its end', () => {
  render(<ScreenHeader title={GROUP_NAME} />);

  expect(screen.getByRole('heading')).toHaveTextContent(/^…motherboards.*discussion$/);
});

test('screen readers get the whole group name', () => {
  render(<ScreenHeader title={GROUP_NAME} />);

  expect(screen.getByRole('heading')).toHaveAccessibleName(GROUP_NAME);
});
