import { execFile } from 'node:child_process';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');

/** Runs an installed package's command without network access, and returns its standard output. */
export async function runCommand(
  name: string,
  commandArguments: string[],
  workingDirectory = PROJECT_DIRECTORY,
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    join(PROJECT_DIRECTORY, 'node_modules/.bin', name),
    commandArguments,
    {
      cwd: workingDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      maxBuffer: Infinity,
    },
  );
  return stdout;
}
