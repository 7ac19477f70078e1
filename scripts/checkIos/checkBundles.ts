import assert from 'node:assert/strict';
import { globSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_DIRECTORY, runCommand } from './project';

const MAX_BUNDLE_BYTE_COUNT = 6_000_000;
const DEVELOPMENT_MODULE_PATH = /^\/?(dev|test|scripts)\/|^\/?src\/.*\.test\.tsx?$/;

async function exportBundle(projectDirectory: string, outputDirectory: string, options: string[]) {
  const outputOptions = ['--platform', 'ios', '--source-maps', '--output-dir', outputDirectory];
  await runCommand(
    'expo',
    ['export', ...outputOptions, ...options],
    join(PROJECT_DIRECTORY, projectDirectory),
  );
  const [sourceMapPath] = globSync(`${outputDirectory}/_expo/static/js/ios/*.map`);
  assert.ok(sourceMapPath, `The export of ${projectDirectory} has no source map`);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return { bundlePath: sourceMapPath.replace(/\.map$/, ''), modulePaths: sources };
}

export async function checkProductionBundle(outputDirectory: string): Promise<string> {
  const { bundlePath, modulePaths } = await exportBundle('.', outputDirectory, []);
  assert.match(bundlePath, /\.hbc$/);
  // Confirms the path format that DEVELOPMENT_MODULE_PATH depends on.
  assert.ok(modulePaths.includes('/src/App.tsx'), 'The source map does not list /src/App.tsx');
  const developmentPaths = modulePaths.filter((path) => DEVELOPMENT_MODULE_PATH.test(path));
  assert.deepEqual(developmentPaths, []);
  const byteCount = statSync(bundlePath).size;
  assert.ok(
    byteCount <= MAX_BUNDLE_BYTE_COUNT,
    `The Hermes bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTE_COUNT}`,
  );
  return `The Hermes bundle has ${byteCount} bytes and no development module`;
}

export async function checkDeviceBundle(outputDirectory: string): Promise<string> {
  const { modulePaths } = await exportBundle('dev/device', outputDirectory, ['--no-bytecode']);
  const hasFakePurchases = modulePaths.some((path) => path.endsWith('/FakePurchases.ts'));
  assert.ok(hasFakePurchases, 'The dev/device bundle does not contain FakePurchases.ts');
  return 'The dev/device entry point bundles';
}
