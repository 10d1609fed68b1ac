import { expect, test } from 'vitest';
import { html } from '../src/html';

test('escapes interpolated text', () => {
  expect(html`<p>${`<b title="x">Tom & 't Haar`}</p>`.markup).toBe(
    '<p>&lt;b title=&quot;x&quot;&gt;Tom &amp; &#39;t Haar</p>',
  );
});

test('escapes the text of nested templates once', () => {
  const items = ['A & B', 'C'].map((name) => html`<b>${name}</b>`);

  expect(html`<p>${items}</p>`.markup).toBe('<p><b>A &amp; B</b><b>C</b></p>');
});

test('omits false and nullish values, but not 0', () => {
  expect(html`<p>${false}${null}${undefined}${0}</p>`.markup).toBe('<p>0</p>');
});
