import assert from 'node:assert/strict';
import { globSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_DIRECTORY, runCommand } from './project';

const MAX_BUNDLE_BYTE_COUNT = 6_000_000;
const DEVELOPMENT_MODULE_PATH = /^\/(dev|test|scripts)\/|^\/src\/.*\.test\.tsx?$/;

/** Returns the path of the exported bundle. */
async function exportBundle(
  entryDirectory: string,
  outputDirectory: string,
  option: string,
): Promise<string> {
  const exportArguments = ['export', '--platform', 'ios', '--output-dir', outputDirectory, option];
  await runCommand('expo', exportArguments, entryDirectory);
  const [bundlePath] = globSync(`${outputDirectory}/_expo/static/js/ios/*.{hbc,js}`);
  assert.ok(bundlePath, `The export of ${entryDirectory} has no bundle`);
  return bundlePath;
}

export async function checkProductionBundle(outputDirectory: string): Promise<string> {
  const bundlePath = await exportBundle(PROJECT_DIRECTORY, outputDirectory, '--source-maps');
  assert.match(bundlePath, /\.hbc$/);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  // Confirms the path format that DEVELOPMENT_MODULE_PATH depends on.
  assert.ok(sources.includes('/src/App.tsx'), 'The source map does not list /src/App.tsx');
  const developmentPaths = sources.filter((path) => DEVELOPMENT_MODULE_PATH.test(path));
  assert.deepEqual(developmentPaths, []);
  const byteCount = statSync(bundlePath).size;
  assert.ok(
    byteCount <= MAX_BUNDLE_BYTE_COUNT,
    `The Hermes bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTE_COUNT}`,
  );
  return `The Hermes bundle has ${byteCount} bytes and no development module`;
}

export async function checkDeviceBundle(outputDirectory: string): Promise<string> {
  const entryDirectory = join(PROJECT_DIRECTORY, 'dev/device');
  const bundlePath = await exportBundle(entryDirectory, outputDirectory, '--no-bytecode');
  const hasFakePurchases = readFileSync(bundlePath, 'utf8').includes('FakePurchases');
  assert.ok(hasFakePurchases, 'The dev/device bundle does not contain FakePurchases');
  return 'The dev/device entry point bundles';
}
