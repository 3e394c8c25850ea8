import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/connection/query-view';
import { Notice } from '@/ui/feedback/notice';
import { GoneCode } from './gone-code';
import { useLookup } from './use-lookup';
import { VoucherView } from './voucher-view';

type Picked = { id: string; name?: string; device?: string; fix?: string };

/** A user that a list named. The list may be old, so the user is read again. */
export function PickedUser({ user }: { user: Picked }): ReactNode {
  const { t } = useTranslation();
  const { id, name, device, fix } = user;
  return (
    <QueryView query={useLookup({ id, name })}>
      {({ readings: [reading] }) => {
        if (reading) return <VoucherView reading={reading} device={device} fix={fix} />;
        if (name !== undefined) return <GoneCode name={name} wasListed />;
        return <Notice tone="warning" {...t('errors.not-found', { returnObjects: true })} />;
      }}
    </QueryView>
  );
}
