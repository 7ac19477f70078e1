import { startPreview } from '../../dev/server/startPreview';

let preview;

/** Starts one preview for all test files, unless PREVIEW_URL names one that is running. */
export async function globalSetup() {
  if (process.env.PREVIEW_URL) return;
  preview = await startPreview();
  process.env.PREVIEW_URL = preview.url;
}

export async function globalTeardown() {
  await preview?.stop();
}
