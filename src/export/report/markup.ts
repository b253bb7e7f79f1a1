import { escape } from 'es-toolkit/string/escape';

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

/** A self-contained document. Its policy blocks scripts and every request. */
export function renderDocument(
  title: string,
  styles: Markup,
  body: Markup,
): string {
  return renderHtml`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <title>${title}</title>
        ${styles}
      </head>
      <body>${body}</body>
    </html>`.html;
}
