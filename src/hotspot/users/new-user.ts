import type { HotspotUser, UserFields } from '@/routeros/menus/users';
import { splitComment, startsValidity } from '../stamp';
import { beforeRenewals } from '../voucher-origin';

export type NewUser = UserFields & { name: string };

/** Whether a user of the same name is the one that we asked for, even after a login has stamped it, or a renewal. */
export function isOwnUser({ comment = '', profile }: NewUser, found: HotspotUser): boolean {
  const { stamp, note } = splitComment(found.comment);
  const sameComment = found.comment === comment || note === comment || beforeRenewals(note) === comment;
  if (sameComment && comment !== '') return true;
  // Mikhmon's stamp replaces the whole comment.
  const stampOnly = stamp !== '' && note === '' && startsValidity(comment);
  return (sameComment || stampOnly) && (!profile || found.profile === profile);
}

/** The row that the router holds once it has accepted the user. */
export function asAdded(id: string, user: NewUser): HotspotUser {
  const { name, profile = 'default', comment = '', disabled = false, timeLimit = 0, dataLimit = 0 } = user;
  return {
    id,
    name,
    profile,
    comment,
    disabled,
    timeLimit,
    dataLimit,
    uptime: 0,
    bytes: 0,
    unreadable: false,
  };
}
