import type { Adapters } from '../../adapters/types';
import { failInterruptedDrafts } from '../../database/drafts';
import { createStore, type AppStore } from '../../store/createStore';
import { createServices, type Services } from '../../sync/services';

export interface RunningApp {
  services: Services;
  store: AppStore;
}

/** Does everything that must precede the first screen. */
export async function startApp(adapters: Adapters): Promise<RunningApp> {
  const services = await createServices(adapters);
  await failInterruptedDrafts(services.database);
  return { services, store: await createStore(services) };
}
