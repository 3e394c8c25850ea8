import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCounterMode } from '@/connection/counter-mode';
import { useMoney } from '@/connection/use-site';
import type { LoginDetail } from '@/hotspot/members/logins/login-kind';
import { stateOf, type Member } from '@/hotspot/members/member';
import { planOf, priceOf, type Offer } from '@/hotspot/members/roster';
import { Notice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';
import { Facts } from '@/ui/layout/facts';
import { Tile } from '@/ui/layout/tile';
import { Text } from '@/ui/text';
import { TONES, useColors } from '@/ui/theme';
import { STATE_TONES } from './state-badge';
import { useToday } from './use-members';

/** Where the member stands, and who they are. */
export function MemberSign({
  member,
  offer,
}: {
  member: Member<LoginDetail>;
  offer: Offer | undefined;
}): ReactNode {
  const { t } = useTranslation('members');
  const format = useFormat();
  const money = useMoney();
  const colors = useColors();
  const atCounter = useCounterMode() !== undefined;
  const state = stateOf(member, useToday());
  const { fill, text } = TONES[STATE_TONES[state]];
  const { kind, login, plan, period, phone, note, older, suspendedBy } = member;
  return (
    <>
      <Tile style={{ flexGrow: 0, gap: 0, backgroundColor: colors[fill], borderColor: colors[text] }}>
        <Text kind="label" color={text} aria-live="polite">
          {t(suspendedBy ? `suspendedBy.${suspendedBy}` : `states.${state}`)}
        </Text>
        <Text kind="figure">{t('dueOn', { date: format.wallTime(period.due, 'date') })}</Text>
      </Tile>
      {offer && !planOf(member, offer) && <Notice tone="warning" title={t('planGone')} />}
      <Tile style={{ flexGrow: 0 }}>
        <Facts
          facts={[
            [t('fields.plan'), `${plan} · ${t(`kinds.${kind}`)}`],
            [t('fields.price'), offer && money(priceOf(member, offer))],
            [t('fields.login'), login.name],
            [t('fields.password'), atCounter ? undefined : login.password],
            [t('fields.phone'), phone && `\u2066${phone}\u2069`],
            [t('fields.note'), note],
            [t('fields.older'), older],
          ]}
        />
      </Tile>
    </>
  );
}
