import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { page } from '@/platform/page';

/** In a browser, the screen in view names the tab, and takes the keyboard's focus back on a return to it. */
export function usePage(inView: boolean, title: string, subtitle: string | undefined): void {
  const name = [title, subtitle, useTranslation().t('appName')].filter(Boolean).join(' · ');
  useEffect(() => void (inView && page.setTitle(name)), [inView, name]);

  const returnFocus = useRef<() => void>(undefined);
  useEffect(() => {
    if (inView) returnFocus.current?.();
    else returnFocus.current = page.markFocus();
  }, [inView]);
}
