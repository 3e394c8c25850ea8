import { createServer } from 'node:http';
import { startBrowserApp } from '@test/support/browser';
import { listen, smallWebRoot } from '@test/support/loopback-servers';

let app;
beforeAll(async () => {
  app = await startBrowserApp(smallWebRoot());
});
afterAll(() => app.close());

async function startOtherSite() {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request.url);
    response.writeHead(200, { 'Access-Control-Allow-Origin': '*', 'Content-Type': 'text/html' });
    response.end('<link rel="icon" href="data:,">');
  });
  return { url: `http://127.0.0.1:${await listen(server)}/`, requests };
}

test('the page can contact no other server, by any kind of request', async () => {
  const other = await startOtherSite();
  const { page } = await app.open();
  await page.evaluate((url) => {
    window.blocked = [];
    document.addEventListener('securitypolicyviolation', (event) =>
      window.blocked.push(event.effectiveDirective),
    );
    const add = (tag, properties) =>
      document.body.appendChild(Object.assign(document.createElement(tag), properties));
    fetch(url).catch(() => {});
    navigator.sendBeacon(`${url}beacon`);
    new WebSocket(url.replace('http', 'ws'));
    new FontFace('other', `url(${url})`).load().catch(() => {});
    add('img', { src: url });
    add('script', { src: url });
    add('link', { rel: 'stylesheet', href: url });
    add('iframe', { src: url });
    add('form', { action: url }).submit();
  }, other.url);

  await page.waitForFunction(() => window.blocked.length >= 9);
  expect(new Set(await page.evaluate(() => window.blocked))).toEqual(
    new Set([
      'connect-src',
      'font-src',
      'img-src',
      'script-src-elem',
      'style-src-elem',
      'frame-src',
      'form-action',
    ]),
  );
  expect(other.requests).toEqual([]);
});

test.each(['srcdoc', 'blob'])('a %s preview shows its own pictures and none from elsewhere', async (kind) => {
  const other = await startOtherSite();
  const { page } = await app.open();
  const widths = await page.evaluate(
    async ([kind, url]) => {
      const own = `data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' width='7' height='7'/>`;
      const html = `<img src="${own}"><img src="${url}">`;
      const frame = document.createElement('iframe');
      if (kind === 'srcdoc') frame.srcdoc = html;
      else frame.src = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
      await new Promise((resolve) => (document.body.appendChild(frame).onload = resolve));
      return [...frame.contentDocument.images].map((image) => image.naturalWidth);
    },
    [kind, other.url],
  );
  expect(widths).toEqual([7, 0]);
  expect(other.requests).toEqual([]);
});

test('another site can neither read the page nor use the relay, even with the token', async () => {
  const other = await startOtherSite();
  const { page } = await app.open();
  const token = await page.locator('meta[name="relay-token"]').getAttribute('content');
  await page.goto(other.url);
  const outcomes = await page.evaluate(
    async ([url, token]) => [
      await fetch(url).then(
        () => 'read',
        () => 'refused',
      ),
      await new Promise((resolve) => {
        const link = new WebSocket(`${url.replace('http', 'ws')}relay`, token);
        link.onopen = () => resolve('open');
        link.onclose = () => resolve('refused');
      }),
    ],
    [app.url, token],
  );
  expect(outcomes).toEqual(['refused', 'refused']);
  expect(other.requests).toEqual(['/']);
});
