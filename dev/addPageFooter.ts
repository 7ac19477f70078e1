import type { PageFooter } from '../src/platform/output';

/** A margin box does not clip its text. */
const MAX_NAME_LENGTH = 40;

/** Escapes every character, so that no text can end the string or its style element. */
function formatCssString(text: string): string {
  return `"${Array.from(text, (character) => `\\${character.codePointAt(0)?.toString(16)} `).join('')}"`;
}

/** Stands in for the `pdf-footer` module with page margin boxes, which Chromium has and iOS lacks. */
export function addPageFooter(html: string, footer?: PageFooter): string {
  if (!footer) return html;
  const boxCss = 'padding-top: 4pt; vertical-align: top; white-space: nowrap';
  const css = `
    @page {
      font: 8.5pt Helvetica, Arial, sans-serif;
      @bottom-left {
        content: ${formatCssString(footer.personName.slice(0, MAX_NAME_LENGTH))};
        ${boxCss}; font-weight: bold;
      }
      @bottom-right {
        content: ${formatCssString(footer.details)} " · Page " counter(page) " of " counter(pages);
        ${boxCss};
      }
    }
    @page :first { @bottom-left { content: none; } @bottom-right { content: none; } }`;
  return html.replace('</head>', `<style>${css}</style></head>`);
}
