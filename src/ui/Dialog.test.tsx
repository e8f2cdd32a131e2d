import { act, renderHook } from '@testing-library/react-native';
import { DialogProvider, useShowDialog } from './Dialog';

test('a dialog that another one replaces resolves as cancelled', async () => {
  const showDialog = renderHook(useShowDialog, { wrapper: DialogProvider }).result.current;
  const onResolve = jest.fn();
  await act(
    async () => void showDialog({ title: 'First', message: '', choices: [] }).then(onResolve),
  );

  await act(async () => void showDialog({ title: 'Second', message: '', choices: [] }));

  expect(onResolve).toHaveBeenCalledWith(null);
});
