import { test as baseTest } from '@playwright/test';
import { createDemoServer } from '../../../dev/demo/createDemoServer';
import { DEMO_SERVER_PORT } from '../../../dev/ports';
import type { FakeNntpServer } from '../../fakes/FakeNntpServer';
import { listenOnTcp } from '../../fakes/listenOnTcp';
import { PreviewApp } from './PreviewApp';

interface Fixtures {
  /** This test's own demo server, which it may script. */
  fakeServer: FakeNntpServer;
  listener: Awaited<ReturnType<typeof listenOnTcp>>;
  app: PreviewApp;
}

/** Runs in the page: bridge connections to `fromPort` go to `toPort`. */
function redirectBridgePort({ fromPort, toPort }: { fromPort: number; toPort: number }) {
  window.WebSocket = new Proxy(WebSocket, {
    construct: (NativeWebSocket, [url]) =>
      new NativeWebSocket(String(url).replace(`&port=${fromPort}&`, `&port=${toPort}&`)),
  });
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  fakeServer: ({}, provideFixture) => provideFixture(createDemoServer()),

  async listener({ fakeServer }, provideFixture) {
    const listener = await listenOnTcp(fakeServer);
    await provideFixture(listener);
    listener.close();
  },

  async app({ page, listener }, provideFixture) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // Without Metro's sockets, saving a file does not reload the page during a test.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    await page.addInitScript(redirectBridgePort, {
      fromPort: DEMO_SERVER_PORT,
      toPort: listener.port,
    });
    await provideFixture(new PreviewApp(page, await page.context().newCDPSession(page)));
    baseTest.expect(pageErrors).toEqual([]);
  },
});

export { expect } from '@playwright/test';
