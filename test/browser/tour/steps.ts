import { fill, openTab, press } from '@test/support/journeys';

export const BUSY_SITE = { site: 'demo', tls: true };

/** Presses the first button whose name fits. */
export const pressFirst = (page, name) => page.getByRole('button', { name }).first().click();

export async function openFromMore(page, title) {
  await openTab(page, 'More');
  await press(page, title);
}

export async function chooseCurrency(page) {
  await openFromMore(page, 'Shop details');
  await fill(page, { 'Hotspot name': 'Harbour Café' });
  await press(page, 'Currency');
  await pressFirst(page, /IDR/);
  await press(page, 'Save');
}

export async function chooseFile(page, buttonName, name, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, buttonName)]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Keeps the reply to a request waiting, until the result is called. */
export function holdReply(faults, which) {
  let release;
  faults.add({ kind: 'late-reply', until: new Promise((resolve) => (release = resolve)), ...which });
  return release;
}
