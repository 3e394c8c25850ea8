import type { HotspotUser, UserFields } from '@/routeros/menus/users';
import { noteOf, readStamp, startsValidity } from '../stamp';

export type NewUser = UserFields & { name: string };

/** Whether a user of the same name is the one that we asked for, even after a login has stamped it. */
export function isOwnUser({ comment = '', profile }: NewUser, found: HotspotUser): boolean {
  const sameProfile = !profile || found.profile === profile;
  const note = noteOf(found.comment).replace(/^[XN]( |$)/, '');
  // Mikhmon's stamp replaces the whole comment.
  const stampOnly = note === '' && typeof readStamp(found.comment) === 'object' && startsValidity(comment);
  const sameComment = found.comment === comment || note === comment;
  return sameComment && comment !== '' ? true : (sameComment || stampOnly) && sameProfile;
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
