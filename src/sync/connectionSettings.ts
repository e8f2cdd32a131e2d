import type { ServerSettings } from '../database/servers';
import { encodeUtf8 } from '../mime/charset';
import type { ConnectionSettings } from '../nntp/NntpClient';
import { AppError } from '../primitives/AppError';

export type ConnectionFields = Pick<
  ServerSettings,
  'host' | 'port' | 'useTls' | 'requiresLogin' | 'username'
>;

/** `password` is null when the secure store has no value for the server. */
export function createConnectionSettings(
  { host, port, useTls, requiresLogin, username }: ConnectionFields,
  password: string | null,
): ConnectionSettings {
  const endpoint = { host, port, useTls };
  if (!requiresLogin) return { endpoint, credentials: null };
  if (password === null) {
    throw new AppError('passwordMissing', `Secure store has no password for host ${host}`);
  }
  return {
    endpoint,
    credentials: { username: encodeUtf8(username), password: encodeUtf8(password) },
  };
}
