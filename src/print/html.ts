/** Markup that is safe to embed. Construct it directly only from constant text. */
export class Html {
  constructor(readonly markup: string) {}
}

export type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function escapeText(text: string): string {
  return text
    .replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
    .replace(/\r\n?|\n/g, '<br>');
}

function convertToMarkup(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (value === false || value === null || value === undefined) return '';
  return typeof value === 'object'
    ? value.map(convertToMarkup).join('')
    : escapeText(String(value));
}

/** A template tag that escapes every interpolated value except `Html`, and keeps line breaks. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(
    literals.map((literal, index) => literal + convertToMarkup(values[index])).join(''),
  );
}
