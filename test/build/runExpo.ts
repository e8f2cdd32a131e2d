import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Runs a command of the expo package offline and returns its standard output. */
export function runExpo(
  executableName: 'cli' | 'autolinking',
  commandArguments: string[],
  workingDirectory = PROJECT_DIRECTORY,
): string {
  const executablePath = require.resolve(`expo/bin/${executableName}`);
  return execFileSync(process.execPath, [executablePath, ...commandArguments], {
    cwd: workingDirectory,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
