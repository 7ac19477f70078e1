import type { Page } from 'playwright-core';

const MAX_SCREENSHOT_HEIGHT = 6000;

/** Runs in the page. The largest vertical overflow of a visible scroll view, in pixels. */
function measureOverflowHeight(): number {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (view) =>
      view.scrollHeight > view.clientHeight &&
      getComputedStyle(view).overflowY === 'auto' &&
      !view.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
}

function waitForFrames(page: Page): Promise<unknown> {
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

export async function captureViewport(page: Page, path: string): Promise<void> {
  await waitForFrames(page);
  await page.screenshot({ path, animations: 'disabled' });
}

/** Runs `capture` in a viewport that is tall enough to show all content without scrolling. */
export async function runAtFullHeight(page: Page, capture: () => Promise<void>): Promise<void> {
  const viewport = page.viewportSize();
  if (!viewport) throw new Error('page must have a fixed viewport');
  let { height } = viewport;
  // A virtualized list renders more rows as it grows, so its height is measured again.
  while (height < MAX_SCREENSHOT_HEIGHT) {
    await waitForFrames(page);
    const overflowHeight = await page.evaluate(measureOverflowHeight);
    if (overflowHeight <= 1) break;
    height = Math.min(MAX_SCREENSHOT_HEIGHT, height + overflowHeight);
    await page.setViewportSize({ ...viewport, height });
  }
  await capture();
  await page.setViewportSize(viewport);
}
