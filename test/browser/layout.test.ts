import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { SEQUENCES } from '../../scripts/screenshots/catalog';
import { listLayoutProblems } from '../../scripts/screenshots/layoutProblems';
import { LARGEST_TEXT_DISPLAY, runSequence } from '../../scripts/screenshots/sequence';
import { browser, previewUrl } from './environment';

const SETTLE_ATTEMPT_COUNT = 10;
const SETTLE_INTERVAL_MS = 300;
/** Tall enough for a virtualized list to render several rows. */
const DISPLAY = { ...LARGEST_TEXT_DISPLAY, viewport: { width: 375, height: 1600 } };

/** A list positions its rows after their first frame, so only a lasting problem counts. */
async function listLastingProblems(page) {
  let problems = await listLayoutProblems(page);
  for (let attempt = 1; attempt < SETTLE_ATTEMPT_COUNT && problems.length > 0; attempt += 1) {
    await sleep(SETTLE_INTERVAL_MS);
    problems = await listLayoutProblems(page);
  }
  return problems;
}

describe('at the largest text size on a 375 pt screen', { concurrency: 3 }, () => {
  for (const sequence of SEQUENCES) {
    test(`the ${sequence.name} sequence has no small target and no overflowing text`, async () => {
      const problems = [];

      await runSequence(sequence, {
        browser,
        previewUrl,
        display: DISPLAY,
        async visitState(page, stateName) {
          for (const problem of await listLastingProblems(page))
            problems.push(`${stateName}: ${problem}`);
        },
      });

      assert.deepEqual(problems, []);
    });
  }
});

describe('the layout check', () => {
  const cases = {
    'a small target': [
      '<div role="button" aria-label="Add" style="height:30px"></div>',
      /Target "Add"/,
    ],
    'text wider than its container': [
      '<div style="width:40px"><div dir="auto">Medications</div></div>',
      /overflows/,
    ],
    'text clipped by a fixed height': [
      '<div style="height:8px;overflow:hidden"><div dir="auto">Today</div></div>',
      /overflows/,
    ],
    'a broken word': [
      '<div dir="auto" style="width:40px;overflow-wrap:anywhere">Medications</div>',
      /breaks across lines/,
    ],
  };
  for (const [subject, [html, expected]] of Object.entries(cases)) {
    test(`reports ${subject}`, async () => {
      const page = await browser.newPage();
      await page.setContent(html);

      assert.match((await listLayoutProblems(page)).join('\n'), expected);
    });
  }
});
