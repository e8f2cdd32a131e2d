import { createNodeSocketOpener } from '../../../dev/createNodeSocketOpener';
import { startInn, type Inn } from '../../../dev/inn/startInn';
import { createServerContext } from '../../support/testContext';

/** The private INN of the test file that imports this module. It is set before the first test. */
export let inn: Inn;

beforeAll(async () => {
  inn = await startInn();
});

afterAll(() => inn.stopServer());

/** Like createServerContext, with real sockets. The default endpoint is the anonymous one. */
export async function createInnContext(options: Parameters<typeof createServerContext>[0] = {}) {
  const context = await createServerContext({ ...inn.endpoints.anonymous, ...options });
  context.adapters.openSocket = createNodeSocketOpener(inn.certificate);
  return context;
}
