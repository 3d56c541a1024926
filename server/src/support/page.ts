import {
  darkPalette,
  escapeHtml,
  lightPalette,
  type Language,
  type Palette,
} from '@sunday-school/core';
import { speaker } from './words';

/** Markup that is safe to send. Anything else that is put into `html` is escaped. */
export class Markup {
  constructor(readonly text: string) {}
}

type Part = Markup | Markup[] | string | false | undefined;

function escape(part: Part): string {
  if (Array.isArray(part)) return part.map(escape).join('');
  return part instanceof Markup ? part.text : escapeHtml(part || '');
}

export function html(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(String.raw({ raw: strings }, ...parts.map(escape)));
}

const variables = (palette: Palette): string =>
  Object.entries(palette)
    .map(([name, colour]) => `--${name}:${colour}`)
    .join(';');

const STYLE = new Markup(`
@font-face { font-family: Fredoka; src: url(/fredoka.ttf); font-display: swap }
:root { color-scheme: light dark; ${variables(lightPalette)} }
@media (prefers-color-scheme: dark) { :root { ${variables(darkPalette)} } }
* { box-sizing: border-box }
body { margin: 0; background: var(--background); color: var(--text);
  font: 1rem/1.4 -apple-system, "Segoe UI", Roboto, sans-serif }
main { max-width: 26rem; margin: 0 auto; padding: 2.5rem 1.5rem; overflow-wrap: anywhere }
main:has(ul) { max-width: 45rem }
h1 { font: 2rem Fredoka, ui-rounded, system-ui; color: var(--primary); text-align: center }
h2 { margin: 0; font-size: 1.5rem }
h3 { margin: 1.5rem 0 .5rem; font-size: 1.125rem }
header { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between }
ul { margin: 0; padding-left: 1.25rem }
li + li { margin-top: .5rem }
a { display: inline-grid; align-items: center; min-height: 44px; color: var(--primary) }
footer { margin-top: .5rem; text-align: center; font-size: .875rem }
nav { display: flex; gap: .5rem; margin: 1.5rem 0 }
nav a { flex: 1; display: grid; place-items: center; border-radius: 16px;
  border: 1.5px solid transparent; background: var(--surface); color: var(--quiet);
  text-decoration: none; font-weight: 600 }
nav a[aria-current] { border: 1.5px dashed var(--primary); background: var(--primaryTint);
  color: var(--primary) }
label { display: block; margin: 1rem 0 .375rem; font-size: .875rem; font-weight: 600 }
input { width: 100%; min-height: 50px; padding: 0 1rem; border: 1px solid var(--border);
  border-radius: 12px; background: var(--surface); color: inherit; font: inherit }
input[aria-invalid=true] { border-color: var(--error) }
button { position: relative; width: 100%; min-height: 52px; margin-top: 1.5rem; padding: 6px 14px;
  border: 0; border-radius: 12px; background: var(--primary); color: var(--surface); font: inherit;
  font-weight: 600; cursor: pointer }
button::after { content: ""; position: absolute; inset: 3px; border: 1.5px dashed;
  border-radius: 9px; opacity: .6 }
button:focus-visible { outline-offset: 2px }
button:active { opacity: .6 }
.error { margin: .5rem 0 0; padding: .5rem .75rem; border-radius: 8px;
  background: var(--errorTint); color: var(--error); font-size: .875rem }
.hint { margin: .375rem 0 0; color: var(--quiet); font-size: .875rem }
form + .hint { margin-top: 1.5rem; text-align: center }
`);

export function page(language: Language, title: string, content: Markup): string {
  const appName = speaker(language)('term.appName');
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} – ${appName}</title>
        <style>
          ${STYLE}
        </style>
      </head>
      <body>
        <main>
          <h1>${appName}</h1>
          ${content}
        </main>
      </body>
    </html>`.text;
}

export function errorBox(message: string | undefined): Part {
  return message && html`<p class="error" role="alert">${message}</p>`;
}

export function hidden(name: string, value: string): Markup {
  return html`<input type="hidden" name="${name}" value="${value}" />`;
}

interface Field {
  name: string;
  label: string;
  type: 'text' | 'email' | 'password';
  autocomplete: string;
  value?: string;
  hint?: string;
  error?: string;
}

export function field({ name, label, type, autocomplete, value, hint, error }: Field): Markup {
  return html`<label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      type="${type}"
      autocomplete="${autocomplete}"
      value="${value}"
      aria-invalid="${String(!!error)}"
      aria-describedby="${name}-note"
      required
    />
    <div id="${name}-note">${errorBox(error) || (hint && html`<p class="hint">${hint}</p>`)}</div>`;
}
