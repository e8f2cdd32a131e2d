import type { Adapters } from '../adapters/types';
import { NntpClient } from '../nntp/NntpClient';
import { createResponseError, ResponseCode } from '../nntp/response';
import { createConnectionSettings, type ConnectionFields } from './connectionSettings';

export interface ConnectionReport {
  isEncrypted: boolean;
  isAuthenticated: boolean;
  isPostingAllowed: boolean;
}

/** Connects and logs in with settings that need not be saved. Throws the reason on failure. */
export async function testConnection(
  adapters: Adapters,
  fields: ConnectionFields,
  password: string | null,
): Promise<ConnectionReport> {
  const client = new NntpClient({
    openSocket: adapters.openSocket,
    isOffline: () => adapters.network.getState().isOffline,
    getSettings: async () => createConnectionSettings(fields, password),
  });
  try {
    return await client.runOperation(async (session) => {
      const { isAuthenticated, isPostingAllowed } = session;
      if (!isAuthenticated) {
        // A server greets anonymous clients even when reading needs a login or TLS. Any reader
        // command reveals that; 430 for this Message-ID is a success.
        const response = await session.sendCommand('STAT <connection-test@bobbin.invalid>');
        if (response.code === ResponseCode.encryptionRequired) throw createResponseError(response);
      }
      return { isEncrypted: fields.useTls, isAuthenticated, isPostingAllowed };
    });
  } finally {
    await client.dispose();
  }
}
