import axe from 'axe-core';

/** Voice control and scripted checks find these by name, so no screen may have two of one. */
const UNIQUE_NAMES =
  /^ *- (button|textbox|switch|tab) "(Add|Name|Host|Port|HTTPS|Username|Password|Test connection|Save|Dashboard|Users|Active|Logs|Batch|Count|Prefix|Code length|Profile|Create|Retry failed|Share|Search|Profiles|Shared users|Trust|Check a code|Code|Watch)"/gm;

export async function axeFindings(page) {
  if (!(await page.evaluate('window.axe !== undefined'))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({
      resultTypes: ['violations'],
      rules: { 'label-content-name-mismatch': { enabled: true } },
    }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [{ html, failureSummary }] }) => `${id}: ${html.slice(0, 120)} ${failureSummary}`);
}

/** Text and controls that run past the sides of the window or of their button, other than in a strip that scrolls sideways. */
export const overflowing = (page) =>
  page.evaluate(() => {
    const inStrip = (element) =>
      element && (getComputedStyle(element).overflowX === 'auto' || inStrip(element.parentElement));
    return [...document.querySelectorAll('[dir=auto], button, input')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const room = element.parentElement.closest('button')?.getBoundingClientRect();
        return (left < (room?.left ?? 0) - 1 || right > (room?.right ?? innerWidth) + 1) && !inStrip(element);
      })
      .map((element) => `overflow: ${element.textContent || element.ariaLabel}`);
  });

/** Words that are split over two lines. Router commands may be, and are set in a fixed-width font. */
export const brokenWords = (page) =>
  page.evaluate(() => {
    const broken = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let text; (text = texts.nextNode());) {
      if (getComputedStyle(text.parentElement).fontFamily.includes('monospace')) continue;
      for (const { 0: word, index } of text.data.matchAll(/\p{L}{4,}/gu)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
          broken.push(`broken: ${word}`);
      }
    }
    return broken;
  });

export async function repeatedNames(page) {
  const sheet = page.getByRole('dialog');
  const tree = await ((await sheet.count()) > 0 ? sheet.last() : page.locator('#root')).ariaSnapshot();
  const names = [...tree.matchAll(UNIQUE_NAMES)].map(([, role, name]) => `${role} ${name}`);
  return names.filter((name, index) => names.indexOf(name) !== index).map((name) => `repeated: ${name}`);
}

/** Controls and words that show where a phone has its notch or its bars. */
export function underInsets(page, insets) {
  return page.evaluate((insets) => {
    const found = new Set();
    const unsafe = (x, y) =>
      y < insets.top || y > innerHeight - insets.bottom || x < insets.left || x > innerWidth - insets.right;
    for (let x = 2; x < innerWidth; x += 8) {
      for (let y = 2; y < innerHeight; y += 8) {
        const hit =
          unsafe(x, y) && document.elementFromPoint(x, y)?.closest('button, input, [role=tab], [dir=auto]');
        if (hit) found.add(`under an inset: ${hit.ariaLabel ?? hit.textContent}`);
      }
    }
    return [...found];
  }, insets);
}
