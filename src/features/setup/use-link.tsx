import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import type { Link } from '@/hotspot/setup/guarded-change';
import { TIMER_MINUTES } from '@/hotspot/setup/undo-timer';
import { sleep } from '@/lib/sleep';
import { resource } from '@/routeros/menus/resource';
import { Notice } from '@/ui/feedback/notice';

/** For a change that could lock the phone out. Show `notice` while it runs. */
export function useLink(): { link: Link; notice: ReactNode } {
  const { t } = useTranslation('setup');
  const { run, reconnect } = useConnection();
  const [isLost, onLost] = useState(false);
  const link: Link = {
    logInAfresh: () => reconnect().then(() => resource.only(run)),
    pause: (seconds) => sleep(seconds * 1000),
    onLost,
  };
  const notice = isLost && (
    <Notice
      tone="warning"
      icon="wifi-off"
      title={t('lost.title')}
      text={t('lost.text', { minutes: TIMER_MINUTES })}
    />
  );
  return { link, notice };
}
