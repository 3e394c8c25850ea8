import { useEffect, useMemo, useState } from 'react';
import { useSite } from '@/connection/use-site';
import { savedLogo } from '@/hotspot/printing/logo';
import { inBlackAndWhite, type Picture } from '@/hotspot/printing/picture';
import type { Receipts } from './receipts';

/** In dots: 32 by 12 mm, which fits both rolls and takes about three seconds over Bluetooth. */
const LOGO_BOX = { width: 256, height: 96 };

async function drawLogo(saved: string): Promise<Picture | undefined> {
  const logo = savedLogo(saved);
  if (!logo) return undefined;
  const { readPixels } = await import('@/platform/picture');
  const { width, height, rgba } = await readPixels(logo.url, LOGO_BOX);
  return inBlackAndWhite(width, height, rgba);
}

/** Puts the shop's logo above each receipt. One that cannot be read is left off, so that receipts still print. */
export function useWithLogo(plain: Receipts): { receipts: Receipts; pending: boolean } {
  const url = useSite().logo;
  const [drawn, setDrawn] = useState<{ url: string; picture?: Picture }>();
  useEffect(() => {
    if (!url) return;
    drawLogo(url).then(
      (picture) => setDrawn({ url, picture }),
      () => setDrawn({ url }),
    );
  }, [url]);
  const picture = drawn?.url === url ? drawn?.picture : undefined;
  const receipts = useMemo(
    (): Receipts =>
      picture
        ? { ...plain, linesOf: (index) => [{ kind: 'picture', picture }, ...plain.linesOf(index)] }
        : plain,
    [plain, picture],
  );
  return { receipts, pending: Boolean(url) && drawn?.url !== url };
}
