import type { ServerSettings } from '../../src/database/servers';

export const TEST_SERVER_SETTINGS: ServerSettings = {
  name: 'Example News',
  host: 'news.example.org',
  port: 563,
  useTls: true,
  requiresLogin: false,
  username: '',
  defaultCharset: 'utf-8',
  posterName: 'Reader',
  posterEmail: 'reader@example.org',
  signature: '',
  maxFetch: 500,
};
