import { useTranslation } from 'react-i18next';
import { useConnection, useGo } from '@/connection/connection';
import { useAccess } from '@/connection/use-access';
import { useRouterTarget } from '@/connection/use-router-target';
import { useSite } from '@/connection/use-site';
import { deleteMember, releaseMember, resumeMember, suspendMember } from '@/hotspot/members/change-member';
import { KINDS } from '@/hotspot/members/logins';
import { nameOf, type Member } from '@/hotspot/members/member';
import type { Money } from '@/hotspot/money';
import { sharing } from '@/platform/share';
import type { Action } from '@/ui/controls/button';
import { showToast } from '@/ui/feedback/toast';
import { useAction } from '@/ui/hooks/use-action';
import { useConfirm } from '@/ui/overlays/confirm';
import { goBack } from '@/ui/screen';
import { reminderText } from './customer-words';
import { useShowChange, useToday } from './use-members';

interface MemberActions {
  menu: Action[];
  remind: () => void;
  error: unknown;
}

export function useMemberActions(member: Member | undefined, price: Money = 0): MemberActions {
  const { t } = useTranslation(['members', 'common', 'active']);
  const target = useRouterTarget();
  const { router } = useConnection();
  const { canWrite } = useAccess();
  const go = useGo();
  const site = useSite();
  const today = useToday();
  const confirm = useConfirm();
  const showChange = useShowChange();
  const { start, error, busy } = useAction((work: () => Promise<unknown>) => work());
  if (!member) return { menu: [], remind: () => undefined, error };

  const { run } = target;
  const { kind, login } = member;
  const agrees = (about: 'suspend' | 'release' | 'delete'): Promise<boolean> =>
    confirm({
      title: t(`${about}.title`, { name: nameOf(member) }),
      text: t(`${about}.text`, { router: router.name }),
      confirm: t(about === 'delete' ? 'common:delete' : `${about}.action`),
      danger: true,
    });
  const leaves = (about: 'release' | 'delete', how: typeof deleteMember) => async (): Promise<void> => {
    if (!(await agrees(about))) return;
    await how(run, member);
    showChange(member, undefined);
    goBack();
  };
  const suspend = async (): Promise<void> => {
    if (await agrees('suspend')) showChange(member, await suspendMember(target, member));
  };
  const resume = async (): Promise<void> => showChange(member, await resumeMember(target, member));
  const disconnect = async (): Promise<void> => {
    await KINDS[kind].disconnect(run, login.name);
    showChange(member, member);
    showToast(t('active:disconnect.done'));
  };

  const menu: Action[] = [
    {
      label: t('common:edit'),
      icon: 'pencil-outline',
      onPress: () => go.push('member-form', { kind, id: login.id }),
    },
    member.suspendedBy === 'operator'
      ? { label: t('resume'), icon: 'play-circle-outline', onPress: () => start(resume) }
      : { label: t('suspend.action'), icon: 'pause-circle-outline', onPress: () => start(suspend) },
    { label: t('active:disconnect.action'), icon: 'lan-disconnect', onPress: () => start(disconnect) },
    {
      label: t('release.action'),
      icon: 'account-arrow-right-outline',
      onPress: () => start(leaves('release', releaseMember)),
    },
    {
      label: t('common:delete'),
      icon: 'trash-can-outline',
      kind: 'danger',
      onPress: () => start(leaves('delete', deleteMember)),
    },
  ];
  return {
    menu: menu.map((action) => ({ ...action, disabled: !canWrite || busy })),
    remind: () =>
      start(async () => sharing.text(await reminderText(site, member, price, today), 'reminder.txt')),
    error,
  };
}
