import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { splitComment } from '@/hotspot/stamp';
import { isDeletedProfile, type ListedUser } from '@/hotspot/users/user-list';
import { EXPIRED_MARK } from '@/hotspot/voucher-status';
import { useFormat } from '@/ui/format/use-format';

export type RowWords = Record<'profile' | 'used' | 'limit' | 'usage' | 'comment' | 'remove', string>;

/** What a user's row says. One hook serves the list, so that its rows need none of their own. */
export function useRowWords(): (entry: ListedUser) => RowWords {
  const { t } = useTranslation('users');
  const format = useFormat();
  return useCallback(
    ({ user, status }) => {
      const until = status?.expiresAt && t('until', { time: format.wallTime(status.expiresAt) });
      const used = format.duration(status?.timeUsed ?? user.uptime);
      const limit = [
        user.timeLimit > EXPIRED_MARK && format.duration(user.timeLimit),
        user.dataLimit > 0 && format.bytes(user.dataLimit),
      ]
        .filter(Boolean)
        .join(', ');
      return {
        profile: isDeletedProfile(user.profile) ? t('deletedProfile') : user.profile,
        used,
        limit,
        usage: t(limit ? 'usedOfLimit' : 'used', { used, limit }),
        comment: until ? [until, splitComment(user.comment).note].filter(Boolean).join(' · ') : user.comment,
        remove: t('deleteOne', { name: user.name }),
      };
    },
    [t, format],
  );
}
