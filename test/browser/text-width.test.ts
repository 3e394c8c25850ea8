import { startBrowserApp } from '@test/support/browser';
import { heavyWidth } from '@/ui/text/heavy-width';

test('no letter of a code or an amount is wider than the room that is made for it', async () => {
  const app = await startBrowserApp();
  try {
    const { page } = await app.open();
    await page.getByText('No routers yet').waitFor();
    const letters = [..."abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789.,:'-_@%$€£"];
    const widths = await page.evaluate((all) => {
      const sample = document.body.appendChild(document.createElement('span'));
      sample.style = 'position: absolute; font: 100px Rubik-ExtraBold; font-variant: tabular-nums';
      return all.map((letter) => {
        sample.textContent = letter;
        return sample.getBoundingClientRect().width / 100;
      });
    }, letters);
    expect(letters.filter((letter, index) => widths[index] > heavyWidth(letter))).toEqual([]);
    expect(Math.min(...widths)).toBeGreaterThan(0.2);
  } finally {
    await app.close();
  }
});
