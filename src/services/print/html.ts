import escapeHtml from 'escape-html';

/** Markup that is already escaped. Create one directly only from a constant. */
export interface SafeHtml {
  readonly markup: string;
}

type HtmlValue = SafeHtml | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (typeof value !== 'object') return escapeHtml(String(value));
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** Template tag that escapes every interpolated value except nested `html` results. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return { markup: String.raw({ raw: strings }, ...values.map(renderValue)) };
}
