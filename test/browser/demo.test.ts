import { startBrowserApp } from '@test/support/browser';
import { openTab, press } from '@test/support/journeys';

test('the demo is loaded only when asked for, and shows a busy site without a socket', async () => {
  const app = await startBrowserApp();
  try {
    const { page, errors } = await app.open();
    await page.getByText('No routers yet').waitFor();
    const late = [];
    page.on('request', (request) => request.resourceType() === 'script' && late.push('script'));
    page.on('websocket', () => late.push('socket'));

    await press(page, 'Try the demo router');
    await page.getByText(/This router is a demo/).waitFor();
    await openTab(page, 'Active');
    await page.getByText(/^\d\d online$/).waitFor();

    expect(new Set(late)).toEqual(new Set(['script']));
    expect(errors).toEqual([]);
  } finally {
    await app.close();
  }
});
