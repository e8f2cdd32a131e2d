import { createGroupContext } from '../../test/support/testContext';
import { deriveCancelLock } from './cancelLock';
import { getCancelSecretKey } from './secureStoreKeys';

test('derives the key and the lock of the example in RFC 8315', async () => {
  const { adapters, server } = await createGroupContext();
  await adapters.secureStore.setItem(getCancelSecretKey(server.id), 'ExampleSecret');

  expect(
    await deriveCancelLock(adapters, { serverId: server.id, messageId: '<12345@mid.example>' }),
  ).toEqual({
    cancelKey: 'sha256:qv1VXHYiCGjkX/N1nhfYKcAeUn8bCVhrWhoKuBSnpMA=',
    cancelLock: 'sha256:s/pmK/3grrz++29ce2/mQydzJuc7iqHn1nqcJiQTPMc=',
  });
});
