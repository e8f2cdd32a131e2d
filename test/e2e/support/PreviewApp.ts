import type { CDPSession, Locator, Page } from '@playwright/test';

const LAUNCH_TIMEOUT_MS = 45_000;
const SWIPE_STEP_COUNT = 10;
const LONG_PRESS_MS = 900;

/** Operates the preview as a finger would. */
export class PreviewApp {
  constructor(
    readonly page: Page,
    /** Shared, because on navigation a second session resets the emulated safe area. */
    readonly session: CDPSession,
  ) {}

  /** Starts with the demo server added, or as a fresh install. */
  async launchApp(profile: 'demo' | 'empty' = 'demo'): Promise<void> {
    await this.page.goto(profile === 'empty' ? '/?empty' : '/');
    await this.getHeading('Servers').waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  getControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.getControl('button', name);
  }

  getHeading(name: string | RegExp): Locator {
    return this.getControl('heading', name);
  }

  getField(label: string): Locator {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'));
  }

  /** Ignores the screens below the top one, which stay in the document. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  async tapButtons(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.getButton(name).tap();
  }

  async swipeElement(element: Locator, deltaX: number, deltaY = 0): Promise<void> {
    const touch = await this.startTouch(element);
    for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
      await touch.moveBy((deltaX * step) / SWIPE_STEP_COUNT, (deltaY * step) / SWIPE_STEP_COUNT);
    }
    await touch.endTouch();
  }

  async longPressElement(element: Locator): Promise<void> {
    const touch = await this.startTouch(element);
    await this.page.waitForTimeout(LONG_PRESS_MS);
    await touch.endTouch();
  }

  /** Changes what the app believes. The preview's own files stay reachable. */
  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.evaluate(
      (name) => dispatchEvent(new Event(name)),
      isOffline ? 'offline' : 'online',
    );
  }

  private async startTouch(element: Locator) {
    await element.scrollIntoViewIfNeeded();
    const box = await element.boundingBox();
    if (!box) throw new Error(`Element ${element} has no bounding box`);
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    const { session } = this;
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
    return {
      moveBy: (offsetX: number, offsetY: number) =>
        session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [{ x: x + offsetX, y: y + offsetY }],
        }),
      endTouch: () =>
        session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
    };
  }
}
