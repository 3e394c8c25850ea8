import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HotspotUser } from '@/routeros/menus/users';
import { Notice } from '@/ui/feedback/notice';
import { UserNames } from './user-names';

export function CutOffNotice({ users }: { users: readonly HotspotUser[] }): ReactNode {
  const { t } = useTranslation('expiry');
  if (users.length === 0) return <Notice tone="good" title={t('cutOff.nobody')} />;
  return (
    <Notice
      tone="warning"
      icon="account-cancel-outline"
      title={t('cutOff.title', { count: users.length })}
      text={t('cutOff.text')}
    >
      <UserNames users={users} />
    </Notice>
  );
}
