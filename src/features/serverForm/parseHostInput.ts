export const TLS_PORT = 563;
export const PLAIN_PORT = 119;

export interface HostInput {
  host: string;
  /** Present when the text names a port. */
  port?: number;
  /** True when the text has the scheme nntps or snews. */
  hasTlsScheme: boolean;
}

const HOST_NAME = /^[a-z0-9_-]+(?:\.[a-z0-9_-]+)*$/;
const IPV6_ADDRESS = /^[0-9a-f]*:[0-9a-f]*:[0-9a-f:.]+$/;
const SERVER_URL = /^(?:(nntps|snews|nntp|news):\/\/)?(?:\[([^\]]+)\]|([^:/]+))(?::(\d{1,5}))?\/?$/;

export function isValidPort(port: number): boolean {
  return Number.isInteger(port) && port >= 1 && port <= 65_535;
}

/** Accepts "host", "host:port" and a server URL. Returns null for anything else. */
export function parseHostInput(input: string): HostInput | null {
  const text = input.normalize('NFKC').trim().toLowerCase();
  if (IPV6_ADDRESS.test(text)) return { host: text, hasTlsScheme: false };
  const [, scheme, address = '', name = '', portText] = SERVER_URL.exec(text) ?? [];
  const host = address || name.replace(/\.$/, '');
  const port = portText === undefined ? undefined : Number(portText);
  if (!HOST_NAME.test(host) && !IPV6_ADDRESS.test(host)) return null;
  if (port !== undefined && !isValidPort(port)) return null;
  return { host, port, hasTlsScheme: scheme === 'nntps' || scheme === 'snews' };
}
