import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { READ_ONLY_CREDENTIALS, TEST_CREDENTIALS } from '../testCredentials';

export const INN_BIN_DIRECTORY = '/usr/lib/news/bin';

const STATE_DIRECTORIES = ['etc', 'db', 'log', 'run', 'tmp', 'spool', 'filter'];
const SPOOL_DIRECTORIES = ['articles', 'overview', 'incoming', 'outgoing'];

/** Parameters of inn.conf. */
export type InnSettings = Record<string, string | number>;

function formatServerSettings(
  directory: string,
  feedPort: number,
  extraSettings: InnSettings,
): string {
  const settings = {
    domain: 'bobbin.invalid',
    pathhost: 'inn.bobbin.invalid',
    // Accepts and discards the mail for a moderator.
    mta: '"/bin/sh -c cat>/dev/null %s"',
    bindaddress: '127.0.0.1',
    port: feedPort,
    hismethod: 'hisv6',
    ovmethod: 'tradindexed',
    artcutoff: 0,
    docancels: 'require-auth',
    nnrpdloadlimit: 0,
    htmlstatus: false,
    tlscapath: `${directory}/etc`,
    tlscertfile: `${directory}/etc/certificate.pem`,
    tlskeyfile: `${directory}/etc/key.pem`,
    pathnews: directory,
    pathbin: INN_BIN_DIRECTORY,
    ...Object.fromEntries(STATE_DIRECTORIES.map((name) => [`path${name}`, `${directory}/${name}`])),
    ...extraSettings,
  };
  return Object.entries(settings)
    .map(([name, value]) => `${name}: ${value}`)
    .join('\n');
}

function formatAccessRule(username: string, rights: 'R' | 'RP'): string {
  return `access ${username} {\n users: ${username}\n newsgroups: *\n access: ${rights}\n}\n`;
}

function getFileContents(
  directory: string,
  feedPort: number,
  extraSettings: InnSettings,
): Record<string, string> {
  const anonymousAuth = 'auth all {\n hosts: 127.0.0.1\n default: anonymous\n}\n';
  const hashPassword = (password: string) => execFileSync('openssl', ['passwd', '-6', password]);
  return {
    'etc/inn.conf': formatServerSettings(directory, feedPort, extraSettings),
    'etc/newsfeeds': 'ME:!*::',
    'etc/incoming.conf': 'peer ME {\n hostname: 127.0.0.1\n}',
    'etc/storage.conf': 'method tradspool {\n newsgroups: *\n class: 0\n}',
    'etc/moderators': '*:%s@bobbin.invalid',
    'etc/distrib.pats': '',
    'etc/passwords': [TEST_CREDENTIALS, READ_ONLY_CREDENTIALS]
      .map(({ username, password }) => `${username}:${hashPassword(password)}`)
      .join(''),
    'etc/open.conf': anonymousAuth + formatAccessRule('anonymous', 'RP'),
    'etc/read-only.conf': anonymousAuth + formatAccessRule('anonymous', 'R'),
    'etc/login.conf':
      `auth all {\n hosts: 127.0.0.1\n require_encryption: true\n` +
      ` auth: "ckpasswd -f ${directory}/etc/passwords"\n}\n` +
      formatAccessRule(TEST_CREDENTIALS.username, 'RP') +
      formatAccessRule(READ_ONLY_CREDENTIALS.username, 'R'),
    'db/active': ['control', 'control.cancel', 'junk']
      .map((name) => formatActiveLine(name, 'n'))
      .join('\n'),
    'db/newsgroups': 'junk\tRejected articles',
    'db/active.times': '',
    'db/history': '',
  };
}

/** Returns the line of an empty group in INN's active file. */
export function formatActiveLine(groupName: string, status: string): string {
  return `${groupName} 0000000000 0000000001 ${status}`;
}

/** Fills `directory` with an empty server's files and a self-signed certificate for localhost. */
export function writeInnConfiguration(
  directory: string,
  feedPort: number,
  extraSettings: InnSettings,
): void {
  for (const name of [...STATE_DIRECTORIES, ...SPOOL_DIRECTORIES.map((name) => `spool/${name}`)]) {
    mkdirSync(path.join(directory, name));
  }
  for (const [name, content] of Object.entries(
    getFileContents(directory, feedPort, extraSettings),
  )) {
    writeFileSync(path.join(directory, name), content && `${content}\n`);
  }
  const certificateRequest =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -addext subjectAltName=DNS:localhost ' +
    '-keyout etc/key.pem -out etc/certificate.pem';
  execFileSync('openssl', certificateRequest.split(' '), { cwd: directory, stdio: 'pipe' });
  execFileSync('chown', ['-R', 'news:news', directory]);
}
