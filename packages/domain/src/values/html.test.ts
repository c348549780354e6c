import { expect, it } from 'vitest';
import { html } from './html';

it('escapes interpolated text', () => {
  expect(String(html`<b>${'<script>"&'}</b>`)).toBe('<b>&lt;script&gt;&quot;&amp;</b>');
});

it('does not escape a nested template twice', () => {
  expect(String(html`<b>${[html`<i>${'&'}</i>`]}</b>`)).toBe('<b><i>&amp;</i></b>');
});
