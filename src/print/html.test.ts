import { html } from './html';

test('escapes markup in text', () => {
  expect(html`${`<a href="x">&'`}`.markup).toBe('&#60;a href=&#34;x&#34;&#62;&#38;&#39;');
});

test('embeds nested templates without escaping them again', () => {
  expect(html`${[html`<b>${'<'}</b>`, ['>']]}`.markup).toBe('<b>&#60;</b>&#62;');
});

test('keeps the line breaks of text', () => {
  expect(html`${'one\r\ntwo\nthree'}`.markup).toBe('one<br>two<br>three');
});

test('omits absent values but not zero', () => {
  expect(html`${[null, undefined, false, 0]}`.markup).toBe('0');
});
