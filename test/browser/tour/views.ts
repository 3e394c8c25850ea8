const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const PHONE = {
  width: 360,
  height: 740,
  scheme: 'light',
  textSize: 16,
  language: 'en-US',
  insets: NO_INSETS,
};
const LAPTOP = { ...PHONE, width: 1280, height: 800 };

export const VIEWS = {
  phone: PHONE,
  'phone-dark': { ...PHONE, scheme: 'dark' },
  /** Tall enough to show what a phone has to scroll to. */
  'phone-long': { ...PHONE, height: 1500 },
  /** A status bar above and a home bar below. */
  notch: { ...PHONE, insets: { ...NO_INSETS, top: 47, bottom: 34 } },
  /** On its side, with a bar on every edge. */
  tablet: { ...PHONE, width: 1024, height: 700, insets: { top: 24, right: 48, bottom: 21, left: 48 } },
  laptop: LAPTOP,
  'laptop-dark': { ...LAPTOP, scheme: 'dark' },
  'large-text': { ...PHONE, width: 320, textSize: 32 },
  /** The language with the longest words, on the narrowest phone. */
  french: { ...PHONE, width: 320, language: 'fr' },
  arabic: { ...PHONE, language: 'ar' },
};

const shown = new WeakMap();

async function setLanguage(page, language) {
  await page.evaluate((tag) => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    dispatchEvent(new Event('languagechange'));
  }, language);
  await page.locator(`html[lang^="${language.slice(0, 2)}"]`).waitFor({ state: 'attached' });
}

const nextFrames = (page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
  });

async function setInsets(page, browser, insets) {
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await nextFrames(page);
  // The safe-area library learns of them when a transition ends.
  await page.waitForFunction(() => !document.getAnimations().some((each) => each instanceof CSSTransition));
}

/** Changes the window and the browser's settings under the open screen, which keeps its state. */
export async function show(page, name) {
  const view = VIEWS[name];
  const { before = PHONE, browser = await page.context().newCDPSession(page) } = shown.get(page) ?? {};
  shown.set(page, { before: view, browser });
  if (view.textSize !== before.textSize)
    await browser.send('Page.setFontSizes', { fontSizes: { standard: view.textSize } });
  if (view.scheme !== before.scheme) await page.emulateMedia({ colorScheme: view.scheme });
  if (view.language !== before.language) await setLanguage(page, view.language);
  await page.setViewportSize({ width: view.width, height: view.height });
  if (view.insets !== before.insets) await setInsets(page, browser, view.insets);
  await nextFrames(page);
}
