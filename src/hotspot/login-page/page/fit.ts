import type { PageContent } from './content';
import { MOST_PAGE_BYTES, pageFiles, sizeOf } from './page-files';

/** What the logo's tag, and the further files that carry it, take beside the picture. */
const AROUND_LOGO = 900;

const roomBeside = (content: PageContent): number => MOST_PAGE_BYTES - sizeOf(pageFiles(content, 'edition'));

/** The content as it is published. The dearest plans give way if the list is too long, and the logo shrinks to what is left. */
export async function fitted(content: PageContent): Promise<PageContent> {
  const plain = { ...content, logo: undefined, prices: [...content.prices] };
  while (plain.prices.length > 0 && roomBeside(plain) < 0) plain.prices.pop();
  if (!content.logo) return plain;
  const { smallLogo } = await import('./small-logo');
  // A picture that cannot be read is left off, as on receipts.
  return {
    ...plain,
    logo: await smallLogo(content.logo, roomBeside(plain) - AROUND_LOGO).catch(() => undefined),
  };
}
