import type { HotspotUser, UserFields } from '@/routeros/menus/users';
import { beforeRenewals } from '../comment/origin';
import { splitComment, startsValidity } from '../comment/stamp';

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
    uploadLimit: user.uploadLimit ?? 0,
    downloadLimit: user.downloadLimit ?? 0,
    uptime: 0,
    uploaded: 0,
    downloaded: 0,
    unreadable: false,
  };
}
