import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { AdaptersContext } from '../../src/adapters/AdaptersContext';
import type { Adapters } from '../../src/adapters/types';
import type { ServerContext } from './testContext';

// renderRouter switches to fake timers, whose clearTimeout cannot cancel an earlier real timer.
jest.useFakeTimers();

// Each round lets one render start its queries and receive their results.
const FLUSH_ROUND_COUNT = 8;
const FRAME_MS = 20;

/** Runs the pending queries, network exchanges and renders. Timers are fake in screen tests. */
export async function flushUpdates(): Promise<void> {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  }
}

export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await flushUpdates();
}

/** Launches the app through its real routes. Call `screen.unmount()` first to restart it. */
export async function renderApp({ adapters }: { adapters: Adapters }, initialUrl = '/') {
  const result = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
  });
  await flushUpdates();
  return result;
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function swipeElement(gestureTestId: string, direction: 'left' | 'right') {
  const translationX = direction === 'left' ? -100 : 100;
  await act(async () =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: translationX / 5 },
      { translationX },
      { state: State.END, translationX },
    ]),
  );
  await advanceTime(300);
}

export function renderThreadList(context: { adapters: Adapters; subscriptionId: number }) {
  return renderApp(context, `/group/${context.subscriptionId}`);
}

export async function renderMessage(context: ServerContext, articleId: string) {
  return renderApp(context, `/message/${(await context.getHeader(articleId)).id}`);
}

export async function pullToRefresh(listTestId: string): Promise<void> {
  await act(async () => screen.getByTestId(listTestId).props.refreshControl.props.onRefresh());
  await flushUpdates();
}

/** Calls each listener that the app has added to the preset's mock of AppState and not removed. */
export async function changeAppState(appState: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index]?.value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(appState)));
  await flushUpdates();
}
