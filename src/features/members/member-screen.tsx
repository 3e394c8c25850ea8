import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCounterMode } from '@/connection/counter-mode';
import { QueryView } from '@/connection/query-view';
import { RouterScreen } from '@/connection/router-screen';
import { UnsentNotice } from '@/connection/unsent-entries';
import { ReadOnlyNotice, useAccess } from '@/connection/use-access';
import { useSalesSync } from '@/connection/use-sales';
import { nameOf } from '@/hotspot/members/member';
import { priceOf } from '@/hotspot/members/roster';
import { Button } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { Column, Grid } from '@/ui/layout';
import { ActionMenu } from '@/ui/overlays/action-menu';
import { ClockNotice } from '../expiry/clock-notice';
import { ConnectionTile } from './connection-tile';
import { useCatchUp } from './finish-payments';
import { MemberSign } from './member-sign';
import { PaymentsTile } from './payments-tile';
import { useMember, useMemberPlace } from './use-member';
import { useMemberActions } from './use-member-actions';
import { useOffer, useRefreshMembers } from './use-members';
import { usePaying } from './use-paying';

/** A longer first reading of the books would keep a customer waiting. The list does that. */
const WHOLE_READ_LIMIT = 2000;

export function MemberScreen(): ReactNode {
  const { t } = useTranslation(['members', 'common']);
  const { canWrite } = useAccess();
  const atCounter = useCounterMode() !== undefined;
  const { query, member } = useMember(useMemberPlace());
  const offer = useOffer().data;
  const price = member && offer && priceOf(member, offer);
  const { menu, remind, error } = useMemberActions(member, price);
  const paying = usePaying(member, price);
  useSalesSync('tile', { wholeReadLimit: WHOLE_READ_LIMIT });
  useCatchUp(query.data && [query.data], member && [member]);

  return (
    <RouterScreen
      wide
      title={member ? nameOf(member) : t('title')}
      onRefresh={useRefreshMembers()}
      actions={member && !atCounter && <ActionMenu onSign label={t('common:moreActions')} actions={menu} />}
      banner={error ? <ErrorNotice error={error} /> : undefined}
      footer={
        member && (
          <>
            <Button grow icon="message-text-outline" label={t('remind')} disabled={!offer} onPress={remind} />
            <Button
              grow
              kind="primary"
              icon="cash-check"
              label={t('paid')}
              disabled={!canWrite || !paying.start}
              onPress={() => paying.start?.()}
            />
          </>
        )
      }
    >
      <QueryView query={{ ...query, data: member }}>
        {(shown) => (
          <Grid cellWidth={440}>
            <Column>
              <ReadOnlyNotice />
              <ClockNotice />
              <UnsentNotice />
              <MemberSign member={shown} offer={offer} />
            </Column>
            <Column>
              <ConnectionTile member={shown} />
              <PaymentsTile member={shown} onOpen={paying.show} />
            </Column>
          </Grid>
        )}
      </QueryView>
      {paying.sheet}
    </RouterScreen>
  );
}
