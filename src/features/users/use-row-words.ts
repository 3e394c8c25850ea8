import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { readMemberComment } from '@/hotspot/comment/member';
import { splitComment } from '@/hotspot/comment/stamp';
import { isDeletedProfile, type ListedUser } from '@/hotspot/users/user-list';
import { ownTimeLimit } from '@/hotspot/voucher/ending';
import { remembered } from '@/lib/remembered';
import { useFormat } from '@/ui/format/use-format';

export type RowWords = Record<'profile' | 'used' | 'limit' | 'usage' | 'comment' | 'binLabel', string>;

/** What a user's row says. One hook serves the list, so that its rows need none of their own. */
export function useRowWords(): (entry: ListedUser) => RowWords {
  const { t } = useTranslation('users');
  const format = useFormat();
  return useMemo(() => {
    // Most vouchers agree in these figures.
    const usageWords = remembered(
      ([timeUsed = 0, timeLimit, dataLimit, downloadLimit, uploadLimit]: (number | undefined)[]) => {
        const used = format.duration(timeUsed);
        const limit = [
          timeLimit && format.duration(timeLimit),
          dataLimit && format.bytes(dataLimit),
          downloadLimit && t('downloadLimit', { amount: format.bytes(downloadLimit) }),
          uploadLimit && t('uploadLimit', { amount: format.bytes(uploadLimit) }),
        ]
          .filter(Boolean)
          .join(', ');
        return { used, limit, usage: t(limit ? 'usedOfLimit' : 'used', { used, limit }) };
      },
    );
    return ({ user, status }) => {
      const member = readMemberComment(user.comment);
      const time = member
        ? format.wallTime(member.period.due, 'date')
        : status?.expiresAt && format.wallTime(status.expiresAt);
      const until = time && t('until', { time });
      const note = until && (member?.name ?? splitComment(user.comment).note);
      return {
        ...usageWords([
          status?.timeUsed ?? user.uptime,
          ownTimeLimit(user),
          user.dataLimit,
          user.downloadLimit,
          user.uploadLimit,
        ]),
        profile: isDeletedProfile(user.profile) ? t('deletedProfile') : user.profile,
        comment: until ? [until, note].filter(Boolean).join(' · ') : user.comment,
        binLabel: t('deleteOne', { name: user.name }),
      };
    };
  }, [t, format]);
}
