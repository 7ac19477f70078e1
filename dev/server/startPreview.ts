import { spawn, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { serve } from '@hono/node-server';
import getPort from 'get-port';

import { launchChromium } from './chromium';
import { ChromiumPrinter } from './ChromiumPrinter';
import { createServerApp } from './createServerApp';

const LOOPBACK_ADDRESS = '127.0.0.1';
const PREVIEW_DIRECTORY = join(__dirname, '../preview');
const POLL_INTERVAL_MS = 250;

export interface Preview {
  url: string;
  stop: () => Promise<void>;
}

interface PreviewOptions {
  /** A free port is used when this one is busy. */
  preferredPort?: number;
  /** A production bundle renders faster, and has no fast refresh or React warnings. */
  mode: 'development' | 'production';
}

/** Requests the page's bundle, so that the first visit does not wait for Metro. */
async function waitUntilBundled(url: string, metro: ChildProcess): Promise<void> {
  while (metro.exitCode === null) {
    const page = await fetch(url).catch(() => null);
    const bundlePath = /<script src="([^"]+)"/.exec((await page?.text()) ?? '')?.[1];
    if (bundlePath) {
      await (await fetch(url + bundlePath)).arrayBuffer();
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Metro exited with code ${metro.exitCode} before serving url ${url}`);
}

/** Starts Metro and the preview's server on loopback. */
export async function startPreview({ preferredPort, mode }: PreviewOptions): Promise<Preview> {
  const browser = await launchChromium();
  const metroPort = await getPort({ port: preferredPort });
  const serverPort = await getPort({ port: metroPort + 1 });
  const url = `http://localhost:${metroPort}`;
  const app = createServerApp(new ChromiumPrinter(browser), [
    url,
    `http://${LOOPBACK_ADDRESS}:${metroPort}`,
  ]);
  const server = serve({
    fetch: app.fetch,
    hostname: LOOPBACK_ADDRESS,
    port: serverPort,
    // The browser tests share this process, and their mock server needs Node's own Response.
    overrideGlobalObjects: false,
  });

  const expoArguments = ['start', PREVIEW_DIRECTORY, '--localhost', '--port', String(metroPort)];
  if (mode === 'production') expoArguments.push('--no-dev');
  const metro = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_PREVIEW_SERVER_URL: `http://${LOOPBACK_ADDRESS}:${serverPort}`,
    },
  });
  process.once('exit', () => metro.kill());
  await waitUntilBundled(url, metro);

  return {
    url,
    async stop() {
      metro.kill();
      server.close();
      await browser.close();
    },
  };
}
