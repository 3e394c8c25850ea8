import { COLOURS } from '../../colours';
import { html, type Html } from '../../documents/html';
import type { PageContent } from './content';

// `$(name)` is filled in by the router. Whatever a visitor can influence is asked for in its encoded form.
// The shop's own text is never in a page: it comes in scripts, where its `$` is escaped.

// prettier-ignore
export function header({ title, logo }: PageContent): Html {
  return html`<header>${logo && html`<img alt="" src="${logo.url}">`}<h1 dir="auto">${title}</h1></header>`;
}

// prettier-ignore
export function offer({ prices, whereToBuy, words }: PageContent): Html {
  const lines = prices.map(({ name, terms, price, colour }) =>
    html`<li><i${colour && html` style="background:${COLOURS[colour].bright}"`}></i><p><b><bdi>${name}</bdi></b><small><bdi>${terms}</bdi></small></p><strong><bdi>${price}</bdi></strong></li>`);
  return html`${lines.length > 0 && html`<section><h2>${words.prices}</h2><ul>${lines}</ul></section>`}${
    whereToBuy !== '' && html`<section><h2>${words.whereToBuy}</h2><p><bdi>${whereToBuy}</bdi></p></section>`}`;
}

/** By file name. `scripts` are the files that bring the shop's look, and `logIn` the one that sends the form. */
// prettier-ignore
export function pages(content: PageContent, scripts: readonly string[], logIn: string): Record<string, Html> {
  const { language, rightToLeft, noPassword } = content;
  const word = (key: keyof PageContent['words']): string => content.words[key];
  const page = (facts: Html, main: Html, ...ownScripts: string[]): Html =>
    html`<!doctype html><html lang="${language}" dir="${rightToLeft ? 'rtl' : 'ltr'}"><head><meta charset="utf-8">
      <meta name="viewport" content="width=device-width,initial-scale=1"><meta http-equiv="pragma" content="no-cache">
      <link rel="icon" href="data:,"><title>Wi-Fi</title></head><body ${facts}><main>${main}</main>
      ${[...scripts, ...ownScripts].map((file) => html`<script src="${file}"></script>`)}</body></html>`;
  const backToLogin = html`<a class="go" href="$(link-login-only)">${word('logIn')}</a></div><div id="offer"></div>`;

  return {
    'login.html': page(
      html`data-error="$(error-esc)" data-id="$(chap-id)" data-challenge="$(chap-challenge)" data-empty="${noPassword && 'yes'}"`,
      html`<form class="card" method="post" action="$(link-login-only)">
        <label>${word('ask')}<input name="username" dir="ltr" placeholder="${word('code')}" autocapitalize="none" autocorrect="off" autocomplete="off" spellcheck="false"></label>
        <label>${word('password')}<input name="password" type="password" dir="ltr"></label>
        <p id="error" role="alert"></p><button name="connect">${word('connect')}</button>
        <button name="member" type="button" class="aside" hidden>${word('hasPassword')}</button>
        $(if trial == yes)<a class="aside" href="$(link-login-only)?username=T-$(mac-esc)">${word('trial')}</a>$(endif)
        </form><div id="offer"></div>`,
      logIn,
    ),
    'status.html': page(
      html`data-left="$(session-time-left-secs)" data-uptime="$(uptime-secs)" data-total="$(remain-bytes-total)" data-download="$(remain-bytes-out)" data-in="$(bytes-in)" data-out="$(bytes-out)"`,
      html`<div class="card said"><h2 class="tick">${word('online')}</h2><div id="figures"></div><small>${word('alsoEnds')}</small>
        <a class="aside" href="$(link-logout)?erase-cookie=on">${word('logOut')}</a></div><div id="offer"></div>`,
    ),
    'logout.html': page(html``, html`<div class="card said"><h2>${word('loggedOut')}</h2>${backToLogin}`),
    'error.html': page(html`data-error="$(error-esc)"`, html`<div class="card"><p id="error" role="alert"></p>${backToLogin}`),
    // Only the status page is told how much data is left.
    'alogin.html': html`<!doctype html><html><head><meta http-equiv="refresh" content="0;url=$(link-status)"><title>Wi-Fi</title></head><body></body></html>`,
    'redirect.html': html`$(if http-status == 302)Hotspot redirect$(endif)$(if http-header == "Location")$(link-redirect)$(endif)<a href="$(link-login-only)">${word('logIn')}</a>`,
  };
}
