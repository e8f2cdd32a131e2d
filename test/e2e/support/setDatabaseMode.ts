import type { Page } from '@playwright/test';

type DatabaseMode = 'normal' | 'stalled' | 'failing';

/** Runs in the page. expo-sqlite posts `{ id, … }` to its worker and accepts `{ id, error }`. */
function interceptWorkerRequests(mode: DatabaseMode) {
  const changeEvent = new Event('databasemodechange');
  const stalledRequests: (() => void)[] = [];
  dispatchEvent(changeEvent);
  if (mode === 'normal') return;

  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (request: { id: number }) {
    const data = { id: request.id, error: 'disk I/O error' };
    if (mode === 'failing') this.dispatchEvent(new MessageEvent('message', { data }));
    else stalledRequests.push(() => this.postMessage(request));
  };
  const restoreWorker = () => {
    Worker.prototype.postMessage = postMessage;
    for (const repeatRequest of stalledRequests) queueMicrotask(repeatRequest);
  };
  addEventListener(changeEvent.type, restoreWorker, { once: true });
}

/** Makes the preview's queries wait or fail. Stalled queries continue in the next mode. */
export function setDatabaseMode(page: Page, mode: DatabaseMode): Promise<void> {
  return page.evaluate(interceptWorkerRequests, mode);
}
