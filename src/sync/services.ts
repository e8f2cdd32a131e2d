import type { Adapters } from '../adapters/types';
import type { Database } from '../database/Database';
import { openDatabase } from '../database/openDatabase';
import { CancellableTasks } from './CancellableTasks';
import { ConnectionPool } from './ConnectionPool';

/** The long-lived objects that every operation receives. */
export interface Services {
  adapters: Adapters;
  database: Database;
  connections: ConnectionPool;
  tasks: CancellableTasks;
}

export async function createServices(adapters: Adapters): Promise<Services> {
  const database = await openDatabase(await adapters.openDatabase());
  return {
    adapters,
    database,
    connections: new ConnectionPool(adapters, database),
    tasks: new CancellableTasks(),
  };
}
