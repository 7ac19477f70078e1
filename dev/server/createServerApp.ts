import { dirname, join } from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import type { PageLayout } from '../../src/platform/output';
import { createCloudRoutes } from '../cloud/cloudRoutes';
import type { ChromiumPrinter } from './ChromiumPrinter';
import { countPdfPages, inspectPdf, rasterizePdf, type RasterizeOptions } from './pdf';

const SQL_JS_DIRECTORY = dirname(require.resolve('sql.js'));
const SAMPLE_DIRECTORY = join(__dirname, '../sample/documents');
const CLOUD_JOURNAL_DIRECTORY = join(__dirname, '../../.cache/cloud');

function serveDirectory(root: string) {
  return serveStatic({ root, rewriteRequestPath: (path) => path.replace(/^\/\w+/, '') });
}

/** What the browser preview cannot do by itself. Only pages at `allowedOrigins` may call it. */
export function createServerApp(printer: ChromiumPrinter, allowedOrigins: string[]): Hono {
  return new Hono()
    .use(cors({ origin: allowedOrigins, exposeHeaders: ['Page-Count'] }))
    .use(async (context, next) =>
      allowedOrigins.includes(context.req.header('Origin') ?? '')
        ? next()
        : context.body(null, 403),
    )
    .route('/cloud', createCloudRoutes(CLOUD_JOURNAL_DIRECTORY))
    .get('/sql/*', serveDirectory(SQL_JS_DIRECTORY))
    .get('/sample/*', serveDirectory(SAMPLE_DIRECTORY))
    .post('/pdf/render', async ({ req }) => {
      const { html, layout } = await req.json<{ html: string; layout: PageLayout }>();
      const bytes = await printer.renderPdf(html, layout);
      return new Response(bytes as BodyInit, {
        headers: { 'Page-Count': String(await countPdfPages(bytes)) },
      });
    })
    .post('/pdf/inspect', async ({ req }) =>
      Response.json(await inspectPdf(new Uint8Array(await req.arrayBuffer()))),
    )
    .post('/pdf/rasterize', async ({ req }) => {
      const options = JSON.parse(req.query('options') ?? '') as RasterizeOptions;
      const pages = await rasterizePdf(new Uint8Array(await req.arrayBuffer()), options);
      return Response.json(pages.map((page) => page.toString('base64')));
    });
}
