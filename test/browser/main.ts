import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startPreview } from '../../dev/server/startPreview';

/** Runs every browser test against one preview. PREVIEW_URL names one that is already running. */
async function runBrowserTests() {
  const preview = process.env.PREVIEW_URL ? null : await startPreview({ mode: 'production' });
  const testRunner = spawn(
    process.execPath,
    ['--import', 'tsx', '--test', '--test-concurrency=1', `${__dirname}/*.test.ts`],
    {
      stdio: 'inherit',
      env: { ...process.env, PREVIEW_URL: preview?.url ?? process.env.PREVIEW_URL },
    },
  );
  const [exitCode] = await once(testRunner, 'exit');
  await preview?.stop();
  process.exitCode = exitCode ?? 1;
}

void runBrowserTests();
