import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createEmptyContext } from '../../test/support/testContext';
import { baseApi, createDatabaseQuery } from './baseApi';
import { createStore } from './createStore';
import { createResultHook } from './resultHooks';

const readCounts = jest.fn<Promise<{ unreadCount: number }>, []>();

const { useGetCountsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getCounts: build.query<{ unreadCount: number }, void>({
      queryFn: createDatabaseQuery(readCounts),
    }),
  }),
});

jest.useFakeTimers();

async function renderCounts() {
  readCounts.mockImplementation(async () => ({ unreadCount: 1 }));
  const store = await createStore((await createEmptyContext()).services);
  const useCounts = jest.fn(createResultHook(useGetCountsQuery));
  const { result } = renderHook(() => useCounts(), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await act(jest.runAllTimersAsync);
  useCounts.mockClear();
  const refetchCounts = () => act(() => result.current.refetch().then(jest.runAllTimersAsync));
  return { result, useCounts, refetchCounts };
}

test('does not render after a refetch that returns equal data', async () => {
  const { useCounts, refetchCounts } = await renderCounts();

  await refetchCounts();

  expect(useCounts).not.toHaveBeenCalled();
});

test('renders the changed data of a refetch', async () => {
  const { result, refetchCounts } = await renderCounts();
  readCounts.mockResolvedValue({ unreadCount: 2 });

  await refetchCounts();

  expect(result.current.data).toEqual({ unreadCount: 2 });
});
