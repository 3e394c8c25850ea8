import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouterQuery } from '@/connection/use-router-query';
import type { Edition } from '@/hotspot/login-page/edition';
import { outdated, refusesLinks, servesOurPage, type Hotspot } from '@/hotspot/login-page/hotspots';
import { isDamaged } from '@/hotspot/login-page/publish';
import type { Action } from '@/ui/controls/button';
import { Notice } from '@/ui/feedback/notice';
import type { Tone } from '@/ui/theme';
import { PAGES_KEY } from './use-hotspots';

interface Props {
  hotspots: readonly Hotspot[];
  edition: Edition;
  restore: Action;
}

const TONES = {
  old: 'info',
  current: 'good',
  details: 'warning',
  prices: 'warning',
  damaged: 'danger',
} satisfies Record<string, Tone>;

/** Which page customers get now, and what Publish would change. */
export function PageState({ hotspots, edition, restore }: Props): ReactNode {
  const { t } = useTranslation('loginPage');
  const damage = useRouterQuery({
    key: [...PAGES_KEY, 'damage', hotspots.map(({ folder }) => folder)],
    read: (run) => isDamaged(run, hotspots),
  });
  if (hotspots.length === 0) return <Notice tone="warning" title={t('outcome.no-hotspot')} />;
  const state = damage.data
    ? 'damaged'
    : !hotspots.every(servesOurPage)
      ? 'old'
      : (outdated(hotspots, edition) ?? 'current');
  const changes = [state === 'old' && t('changes.page'), hotspots.some(refusesLinks) && t('changes.pap')];
  return (
    <Notice
      tone={TONES[state]}
      title={t(`state.${state}`)}
      text={changes.filter(Boolean).join(' ')}
      actions={hotspots.some(servesOurPage) ? [restore] : []}
    />
  );
}
