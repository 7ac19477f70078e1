import { appendFileSync, existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { Hono } from 'hono';

import { systemClock } from '../../src/platform/clock';
import type { CloudRequest } from '../../test/fakes/cloud/FakeCloudServer';
import type { CloudResponse } from './HttpCloudTransport';
import { JournaledCloud, type JournalEntry } from './JournaledCloud';

/** A cloud ID becomes a file name, so its alphabet is restricted. */
const CLOUD_PATH = '/:cloudId{[\\w-]{1,64}}';

function openCloud(journalPath: string): JournaledCloud {
  const lines = existsSync(journalPath) ? readFileSync(journalPath, 'utf8').split('\n') : [];
  const entries = lines.filter(Boolean).map((line) => JSON.parse(line) as JournalEntry);
  return new JournaledCloud(systemClock, entries, (entry) =>
    appendFileSync(journalPath, `${JSON.stringify(entry)}\n`),
  );
}

/** Serves one fake cloud for each cloud ID, with its journal in `journalDirectory`. */
export function createCloudRoutes(journalDirectory: string): Hono {
  const clouds = new Map<string, JournaledCloud>();
  const getJournalPath = (cloudId: string) => join(journalDirectory, `${cloudId}.jsonl`);
  mkdirSync(journalDirectory, { recursive: true });

  return new Hono()
    .post(CLOUD_PATH, async ({ req }) => {
      const cloudId = req.param('cloudId');
      const request = await req.json<CloudRequest>();
      const cloud = clouds.get(cloudId) ?? openCloud(getJournalPath(cloudId));
      clouds.set(cloudId, cloud);

      const pushedAccountNames: string[] = [];
      const unsubscribe = cloud.onPush((accountName) => pushedAccountNames.push(accountName));
      const resultPromise = cloud.sendRequest(request);
      unsubscribe();
      return Response.json({
        result: await resultPromise,
        pushedAccountNames,
      } satisfies CloudResponse);
    })
    .delete(CLOUD_PATH, (context) => {
      const cloudId = context.req.param('cloudId');
      clouds.delete(cloudId);
      rmSync(getJournalPath(cloudId), { force: true });
      return context.body(null, 204);
    });
}
