import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/connection/query-view';
import { useRouterClock } from '@/connection/router-data';
import { RouterScreen } from '@/connection/router-screen';
import type { LoginDetail } from '@/hotspot/members/logins/login-kind';
import type { Member } from '@/hotspot/members/member';
import { MemberForm } from './member-form';
import { useMember, useMemberPlace, type MemberPlace } from './use-member';
import { useOffer } from './use-members';

export function MemberFormScreen(): ReactNode {
  const place = useMemberPlace();
  return place.id ? <EditMember {...place} /> : <WithOffer />;
}

function EditMember(place: MemberPlace): ReactNode {
  const { t } = useTranslation('members');
  const { query, member } = useMember(place, useId());
  if (member) return <WithOffer member={member} />;
  return (
    <RouterScreen title={t('form.edit')}>
      <QueryView query={query} />
    </RouterScreen>
  );
}

function WithOffer({ member }: { member?: Member<LoginDetail> }): ReactNode {
  const { t } = useTranslation('members');
  const [offer, clock] = [useOffer(), useRouterClock()];
  const title = t(member ? 'form.edit' : 'form.new');
  if (offer.data && clock.data) return <MemberForm title={title} member={member} offer={offer.data} />;
  return (
    <RouterScreen title={title}>
      <QueryView<unknown> query={offer.data ? clock : offer} />
    </RouterScreen>
  );
}
