import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkAutolinking } from './checkAutolinking';
import { checkDeviceBundle, checkProductionBundle } from './checkBundles';
import { checkPrebuild } from './checkPrebuild';
import { checkSwift } from './checkSwift';

/** Each check receives an empty directory, and returns a summary or throws. */
const CHECKS: ((outputDirectory: string) => Promise<string>)[] = [
  checkSwift,
  checkPrebuild,
  checkAutolinking,
  checkProductionBundle,
  checkDeviceBundle,
];

async function runChecks(): Promise<void> {
  for (const check of CHECKS) {
    const outputDirectory = mkdtempSync(join(tmpdir(), 'check-ios-'));
    try {
      console.log(`PASS ${await check(outputDirectory)}`);
    } catch (error) {
      console.error(`FAIL ${check.name}\n${String(error)}`);
      process.exitCode = 1;
    } finally {
      rmSync(outputDirectory, { recursive: true });
    }
  }
}

void runChecks();
