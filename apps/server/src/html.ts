const ENTITY_BY_CHARACTER: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that `html` interpolates without escaping it again. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

/** A template tag that escapes each value for an element or a quoted attribute. `false` and nullish values are omitted. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(strings.map((text, index) => text + renderValue(values[index])).join(''));
}

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITY_BY_CHARACTER[character] ?? character);
}
