import type { Adapters } from '../adapters/types';
import type { Database } from '../database/Database';
import { getServer, setAuthFailed, setPostingAllowed } from '../database/servers';
import { NntpClient } from '../nntp/NntpClient';
import { createConnectionSettings } from './connectionSettings';
import { findSecret } from './findSecret';

/** `interactive` carries what the user is waiting on, so that it never queues behind `bulk`. */
export type ConnectionRole = 'interactive' | 'bulk';

/** Holds at most two clients per server. */
export class ConnectionPool {
  private readonly clientsByServerId = new Map<string, Record<ConnectionRole, NntpClient>>();

  constructor(
    private readonly adapters: Adapters,
    private readonly database: Database,
  ) {}

  getClient(serverId: string, role: ConnectionRole): NntpClient {
    const clients = this.clientsByServerId.get(serverId) ?? {
      interactive: this.createClient(serverId),
      bulk: this.createClient(serverId),
    };
    this.clientsByServerId.set(serverId, clients);
    return clients[role];
  }

  /**
   * Cancels the server's operations, waits for them to end and runs `task`. An operation that starts
   * during `task` is cancelled too. Later ones connect with the settings stored by then.
   */
  async runWhileDisconnected<Result>(serverId: string, task: () => Promise<Result>) {
    await Promise.all([
      this.getClient(serverId, 'interactive').dispose(),
      this.getClient(serverId, 'bulk').dispose(),
    ]);
    try {
      return await task();
    } finally {
      this.disconnectServer(serverId);
    }
  }

  disconnectAllServers(): void {
    for (const serverId of this.clientsByServerId.keys()) this.disconnectServer(serverId);
  }

  /** Closes each connection as soon as its queued operations have ended. */
  closeIdleConnections(): void {
    for (const { interactive, bulk } of this.clientsByServerId.values()) {
      void interactive.closeWhenIdle();
      void bulk.closeWhenIdle();
    }
  }

  private disconnectServer(serverId: string): void {
    const clients = this.clientsByServerId.get(serverId);
    void clients?.interactive.dispose();
    void clients?.bulk.dispose();
    this.clientsByServerId.delete(serverId);
  }

  private createClient(serverId: string): NntpClient {
    const { adapters, database } = this;
    return new NntpClient({
      openSocket: adapters.openSocket,
      isOffline: () => adapters.network.getState().isOffline,
      async getSettings() {
        const server = await getServer(database, serverId);
        const password = server.requiresLogin
          ? await findSecret(adapters, server.passwordRef)
          : null;
        return createConnectionSettings(server, password);
      },
      async onSessionOpen(session) {
        await setPostingAllowed(database, serverId, session.isPostingAllowed);
        await setAuthFailed(database, serverId, false);
      },
      onAuthFailure: () => setAuthFailed(database, serverId, true),
    });
  }
}
