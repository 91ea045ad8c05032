import { lightTheme } from '../../theme';

/** Markup that is safe to insert as it is. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value but nested `html` templates. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(strings.map((text, index) => text + renderValue(values[index])).join(''));
}

const { colors } = lightTheme;

const BASE_STYLES = `
  body { margin: 0; color: ${colors.text}; font: 11pt/1.45 -apple-system, Roboto, 'Noto Sans', sans-serif; overflow-wrap: anywhere; }
  header { margin-bottom: 14pt; padding-bottom: 10pt; border-bottom: 2pt solid ${colors.primary}; }
  h1 { margin: 2pt 0; font-size: 20pt; line-height: 1.2; }
  h2 { margin: 16pt 0 4pt; color: ${colors.primary}; font-size: 13pt; break-after: avoid; }
  p { margin: 2pt 0; }
  ul { margin: 4pt 0; padding-left: 16pt; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 6pt 8pt 6pt 0; border-bottom: 0.5pt solid ${colors.border}; text-align: left; vertical-align: top; }
  tr, li { break-inside: avoid; }
  th, .overline { color: ${colors.textSecondary}; font-size: 8.5pt; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; }
  .secondary { color: ${colors.textSecondary}; }
  .multiline { white-space: pre-wrap; }
`;

interface DocumentParts {
  organizationName: string;
  title: string;
  subtitle: string;
  body: Html;
  /** CSS added after the base styles. Never user text. */
  styles?: string;
}

/** Returns a self-contained page for the printing service, which adds the margins. */
export function renderDocument({
  organizationName,
  title,
  subtitle,
  body,
  styles = '',
}: DocumentParts): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${new Html(`<style>${BASE_STYLES}${styles}</style>`)}
      </head>
      <body>
        <header>
          <p class="overline">${organizationName}</p>
          <h1>${title}</h1>
          <p class="secondary">${subtitle}</p>
        </header>
        ${body}
      </body>
    </html>`.markup;
}
