import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouterQuery } from '@/connection/use-router-query';
import type { Change } from '@/hotspot/setup/change';
import { readSharing } from '@/hotspot/setup/sharing';
import { Toggle } from '@/ui/forms/toggle';
import { ChangeSheet } from './change-sheet';
import { SETUP_KEY } from './use-findings';

export function SharingSwitch(): ReactNode {
  const { t } = useTranslation('setup');
  const { data } = useRouterQuery({ key: [...SETUP_KEY, 'sharing'], read: readSharing });
  const [change, setChange] = useState<Change>();
  const { label, hint } = t('sharing', { returnObjects: true });
  return (
    <>
      {data && (
        <Toggle label={label} hint={hint} value={data.isBlocked} onChange={() => setChange(data.flip)} />
      )}
      {change && (
        <ChangeSheet change={change} title={label} text={hint} onClose={() => setChange(undefined)} />
      )}
    </>
  );
}
