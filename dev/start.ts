import { spawn } from 'node:child_process';
import { listenOnTcp } from '../test/fakes/listenOnTcp';
import { createDemoServer } from './demo/createDemoServer';
import { DEMO_SERVER_PORT, PREVIEW_PORT } from './ports';
import { startBridge } from './startBridge';

function startExpo(commandArguments: string[], { isInteractive }: { isInteractive: boolean }) {
  const child = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', ...commandArguments],
    {
      stdio: [isInteractive ? 'inherit' : 'ignore', 'inherit', 'inherit'],
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Headless mode skips the terminal interface and the download of the debugger's shell.
        ...(isInteractive ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
        ...process.env,
      },
    },
  );
  child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  process.on('exit', () => child.kill());
}

async function startDevelopmentServers() {
  const demoHost = process.env.DEMO_SERVER_HOST ?? '127.0.0.1';
  await listenOnTcp(createDemoServer(), DEMO_SERVER_PORT, demoHost);
  await startBridge(PREVIEW_PORT);
  startExpo(['dev', '--localhost', '--port', String(PREVIEW_PORT)], { isInteractive: false });
  startExpo(['--dev-client'], { isInteractive: process.stdin.isTTY });
  console.log(`Preview:     http://localhost:${PREVIEW_PORT}`);
  console.log(`Demo server: ${demoHost}:${DEMO_SERVER_PORT} (TLS off, no login)`);
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
void startDevelopmentServers();
