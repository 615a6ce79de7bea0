import type { Language } from '@facility/domain/locale';
import escapeHtml from 'escape-html';

export const HTML = 'text/html; charset=utf-8';

/** A page in the app's look that needs no account and no script. `body` is HTML. */
export const plainPage = (title: string, body: string, language: Language = 'en'): string => `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Facility Booking</title>
<style>
  :root { color-scheme: light dark; --page: #F6F5FA; --card: #FFFFFF; --text: #1D1928; --edge: #E0DCEA; --accent: #6528D0 }
  @media (prefers-color-scheme: dark) {
    :root { --page: #111018; --card: #1A1724; --text: #F6F4FC; --edge: #332D42; --accent: #B9A0FF }
  }
  body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif }
  main { max-width: 42rem; margin: auto; padding: 1rem 1rem 3rem; overflow-wrap: anywhere; word-break: keep-all }
  h1 { line-height: 1.2 }
  h2 { margin: 2rem 0 0.5rem; font-size: 1.1rem; color: var(--accent) }
  ul { margin: 0; padding: 0 1rem; list-style: none; background: var(--card); border: 1px solid var(--edge); border-radius: 1rem }
  li { padding: 0.75rem 0 }
  li + li { border-top: 1px solid var(--edge) }
  button { min-height: 3rem; padding: 0 1.5rem; border: 0; border-radius: 1rem; background: var(--accent); color: var(--page); font: inherit; font-weight: 600; cursor: pointer }
  button:active { opacity: 0.8 }
</style>
<main><h1>${escapeHtml(title)}</h1>${body}</main>
</html>`;
