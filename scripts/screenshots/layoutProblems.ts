import type { Page } from 'playwright-core';

import { MIN_TARGET_SIZE } from '../../src/ui/tokens';
import { CONTROL_SELECTOR } from './steps';

// The two functions below run in the page, so they can reference nothing outside themselves.

function listSmallTargets({
  selector,
  minimumSize,
}: {
  selector: string;
  minimumSize: number;
}): string[] {
  return [...document.querySelectorAll(selector)].flatMap((control) => {
    if (!control.checkVisibility() || control.closest('[aria-hidden=true]')) return [];
    const { width, height } = control.getBoundingClientRect();
    const size = `${Math.round(width)} × ${Math.round(height)}`;
    const isSmall = Math.round(Math.min(width, height)) < minimumSize;
    return isSmall ? [`Target "${control.ariaLabel}" measures ${size} pt`] : [];
  });
}

function listTextProblems(): string[] {
  const tolerance = 1.5;
  // Covers a time, a strength, a phone number and a name as long as "Acetaminophen".
  const maxUnbrokenLength = 14;
  const problems: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const { parentElement, textContent } = walker.currentNode;
    const text = parentElement?.closest('div[dir=auto], h1[dir=auto]');
    if (!text?.checkVisibility() || text.closest('[aria-hidden=true], [role=dialog]')) continue;
    // Text that ends in an ellipsis is shortened by design.
    if (getComputedStyle(text).textOverflow === 'ellipsis') continue;

    // Words are measured one by one, because a space at the end of a line may overhang.
    let [left, right] = [Infinity, -Infinity];
    for (const { 0: word, index } of (textContent ?? '').matchAll(/[^ \n\-–/]+/g)) {
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      const lines = [...range.getClientRects()];
      left = Math.min(left, ...lines.map((line) => line.left));
      right = Math.max(right, ...lines.map((line) => line.right));
      const isBroken = new Set(lines.map((line) => line.top)).size > 1;
      if (isBroken && word.length <= maxUnbrokenLength)
        problems.push(`Word "${word}" breaks across lines`);
    }

    const { top, bottom } = text.getBoundingClientRect();
    let isInScrollView = false;
    for (let view = text.parentElement; view; view = view.parentElement) {
      const { backgroundColor, display, overflowX, overflowY } = getComputedStyle(view);
      if (overflowX === 'auto') break;
      if (display === 'contents') continue;
      isInScrollView ||= overflowY === 'auto';
      const hasVisibleEdge = backgroundColor !== 'rgba(0, 0, 0, 0)' || overflowY === 'hidden';
      const bounds = view.getBoundingClientRect();
      const excess = Math.max(
        bounds.left - left,
        right - bounds.right,
        ...(hasVisibleEdge && !isInScrollView ? [bounds.top - top, bottom - bounds.bottom] : []),
      );
      if (excess <= tolerance) continue;
      problems.push(`Text "${textContent}" overflows its container by ${Math.round(excess)} pt`);
      break;
    }
  }
  return problems;
}

/** Describes each small target, and each text that overflows, is clipped or breaks inside a word. */
export async function listLayoutProblems(page: Page): Promise<string[]> {
  const problems = await Promise.all([
    page.evaluate(listSmallTargets, {
      selector: `${CONTROL_SELECTOR}, input, textarea`,
      minimumSize: MIN_TARGET_SIZE,
    }),
    page.evaluate(listTextProblems),
  ]);
  return [...new Set(problems.flat())];
}
