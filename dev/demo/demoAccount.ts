import type { ServerSettings } from '../../src/database/servers';
import { DEMO_SERVER_PORT } from '../ports';

export const DEMO_SERVER_SETTINGS: ServerSettings = {
  name: 'Example News',
  host: 'localhost',
  port: DEMO_SERVER_PORT,
  useTls: false,
  requiresLogin: false,
  username: '',
  defaultCharset: 'utf-8',
  posterName: 'Ana',
  posterEmail: 'ana@example.org',
  signature: '',
  maxFetch: 500,
};

export const SUBSCRIBED_DEMO_GROUPS = [
  { name: 'alt.folklore.computers' },
  { name: 'comp.lang.c' },
  { name: 'comp.risks' },
  { name: 'hk.rec.hiking', charsetOverride: 'big5' },
  { name: 'news.software.readers' },
  { name: 'rec.food.sourdough' },
  { name: 'rec.woodworking' },
  { name: 'sci.astro.amateur' },
];
