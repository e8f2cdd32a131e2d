import { execFileSync, spawn } from 'node:child_process';
import { appendFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Endpoint } from '../../src/adapters/types';
import type { ByteString } from '../../src/primitives/byteString';
import { feedArticles } from './feedArticles';
import {
  formatActiveLine,
  INN_BIN_DIRECTORY,
  writeInnConfiguration,
  type InnSettings,
} from './innConfiguration';
import { findFreePort, waitForPort } from './loopbackPorts';

export interface InnGroup {
  name: string;
  description?: string;
  status?: string;
}

/** Starts a private INN on loopback in a temporary directory. Needs Debian's inn2 and root. */
export async function startInn(extraSettings: InnSettings = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'bobbin-inn-'));
  const feedPort = await findFreePort();
  writeInnConfiguration(directory, feedPort, extraSettings);

  // Debian's innd runs only under the news account.
  const processOptions = {
    uid: Number(execFileSync('id', ['-u', 'news'])),
    gid: Number(execFileSync('id', ['-g', 'news'])),
    env: { ...process.env, INNCONF: `${directory}/etc/inn.conf` },
    cwd: directory,
  };
  const processGroupIds: number[] = [];

  function runProgram(name: string, ...programArguments: string[]) {
    execFileSync(`${INN_BIN_DIRECTORY}/${name}`, programArguments, processOptions);
  }

  async function startDaemon(name: string, programArguments: string[], port: number) {
    // Its own process group lets stopServer end the children that nnrpd forks per connection.
    const daemon = spawn(`${INN_BIN_DIRECTORY}/${name}`, programArguments, {
      ...processOptions,
      detached: true,
      stdio: 'ignore',
    });
    if (daemon.pid) processGroupIds.push(daemon.pid);
    await waitForPort(port);
  }

  async function startReader(configurationName: string, useTls: boolean): Promise<Endpoint> {
    const port = await findFreePort();
    const options = `-D -f -n -4 127.0.0.1 -p ${port} -c ${configurationName}${useTls ? ' -S' : ''}`;
    await startDaemon('nnrpd', options.split(' '), port);
    return { host: 'localhost', port, useTls };
  }

  runProgram('makedbz', '-i', '-o', '-s', '300000');
  await startDaemon('innd', ['-f', '-N'], feedPort);
  return {
    endpoints: {
      anonymous: await startReader('open.conf', false),
      readOnly: await startReader('read-only.conf', false),
      tlsLogin: await startReader('login.conf', true),
      /** Answers 483 to a login, because it requires TLS. */
      plainLogin: await startReader('login.conf', false),
    },
    certificate: readFileSync(`${directory}/etc/certificate.pem`, 'ascii'),

    addGroups(groups: InnGroup[]) {
      const activeLines = groups.map(
        ({ name, status = 'y' }) => `${formatActiveLine(name, status)}\n`,
      );
      const descriptionLines = groups.map(
        ({ name, description = '' }) => `${name}\t${description}\n`,
      );
      runProgram('ctlinnd', '-s', 'pause', 'addGroups');
      appendFileSync(`${directory}/db/active`, activeLines.join(''));
      appendFileSync(`${directory}/db/newsgroups`, descriptionLines.join(''));
      runProgram('ctlinnd', '-s', 'reload', 'active', 'addGroups');
      runProgram('ctlinnd', '-s', 'go', 'addGroups');
    },

    /** Feeds articles as a peer would. Their groups must exist. */
    addArticles: (rawArticles: ByteString[]) => feedArticles(feedPort, rawArticles),

    stopServer() {
      for (const processGroupId of processGroupIds) process.kill(-processGroupId, 'SIGKILL');
      rmSync(directory, { recursive: true, maxRetries: 3 });
    },
  };
}

export type Inn = Awaited<ReturnType<typeof startInn>>;
