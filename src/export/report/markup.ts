import { escape } from 'es-toolkit/string';

/** HTML that is safe to embed. Only `renderHtml` creates it. */
export interface Markup {
  readonly html: string;
}

type MarkupValue =
  Markup | string | number | false | null | readonly MarkupValue[];

function renderValue(value: MarkupValue | undefined): string {
  if (typeof value === 'string' || typeof value === 'number') {
    return escape(String(value));
  }
  if (!value) {
    return '';
  }
  return 'html' in value ? value.html : value.map(renderValue).join('');
}

/** A template tag that escapes every interpolated string. */
export function renderHtml(
  literals: TemplateStringsArray,
  ...values: MarkupValue[]
): Markup {
  return {
    html: literals
      .map((literal, index) => literal + renderValue(values[index]))
      .join(''),
  };
}
