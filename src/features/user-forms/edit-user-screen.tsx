import { useLocalSearchParams } from 'expo-router';
import { useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { QueryView } from '@/connection/query-view';
import { useProfiles } from '@/connection/router-data';
import { RouterScreen } from '@/connection/router-screen';
import { useAccess } from '@/connection/use-access';
import { useRouterQuery } from '@/connection/use-router-query';
import { useSite } from '@/connection/use-site';
import { isMember } from '@/hotspot/comment/member';
import { splitComment } from '@/hotspot/comment/stamp';
import { editUser, type UserEdits } from '@/hotspot/users/save-user';
import { RouterError } from '@/routeros/failure';
import type { Profile } from '@/routeros/menus/profiles';
import { userDetails, type UserDetail } from '@/routeros/menus/users';
import { IconButton } from '@/ui/controls/button';
import { useLeaveGuard } from '@/ui/forms/use-leave-guard';
import { useAction } from '@/ui/hooks/use-action';
import { Grid } from '@/ui/layout';
import { ToMember } from '../members/member-links';
import { BulkSheets } from '../users/bulk-sheets';
import { useBulkActions } from '../users/use-bulk-actions';
import { useConfirmDelete } from '../users/use-confirm-delete';
import { typedLimits } from '../voucher-terms/limits-text';
import { SingleFields } from './single-fields';
import { UsageTile } from './usage-tile';
import { useSaveUser } from './use-save-user';
import { useUserForm } from './user-form';
import { UserFormScreen } from './user-form-screen';

export function EditUserScreen(): ReactNode {
  const { t } = useTranslation('vouchers');
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = useRouterQuery({
    // A key for each visit, so that the form never starts from an earlier reading.
    key: ['user', userId, useId()],
    async read(run) {
      const user = await userDetails.get(run, userId);
      if (user) return user;
      throw new RouterError({ kind: 'not-found' });
    },
  });
  const profiles = useProfiles();
  if (query.data && isMember(query.data)) return <ToMember id={userId} />;
  if (query.data && profiles.data) return <EditUserForm user={query.data} allProfiles={profiles.data} />;
  return (
    <RouterScreen wide title={t('form.editTitle')}>
      <QueryView<unknown> query={query.data ? profiles : query} />
    </RouterScreen>
  );
}

const EDITABLE = [
  'name',
  'password',
  'profile',
  'timeLimit',
  'dataLimit',
  'downloadLimit',
  'uploadLimit',
  'server',
  'note',
] as const;

function EditUserForm({
  user,
  allProfiles,
}: {
  user: UserDetail;
  allProfiles: readonly Profile[];
}): ReactNode {
  const { t } = useTranslation(['vouchers', 'common']);
  const { run } = useConnection();
  const { canWrite } = useAccess();
  const { noPassword } = useSite();
  const [opened] = useState(user);
  const { stamp, note } = splitComment(opened.comment);
  const { name, profile, server, password = '' } = opened;
  const form = useUserForm({
    name,
    password,
    profile,
    server,
    note,
    ...typedLimits(opened),
  });
  const { isDirty, dirtyFields } = form.formState;
  const leave = useLeaveGuard(isDirty);
  const saveUser = useSaveUser(form);
  const bulk = useBulkActions(leave);
  const confirmDelete = useConfirmDelete();

  const save = useAction(
    form.handleSubmit(async (values) => {
      if (values.mode !== 'single') return;
      const edits: UserEdits = Object.fromEntries(
        EDITABLE.filter((field) => dirtyFields[field]).map((field) => [field, values[field]]),
      );
      // As in New user. With no password the name alone logs in, which only some sites want.
      if (edits.password === '' && !noPassword) edits.password = values.name;
      if (!isDirty || (await saveUser(stamp ? undefined : edits.note, () => editUser(run, opened, edits))))
        leave();
    }),
  );
  const remove = (): void =>
    void confirmDelete([opened]).then((agreed) => agreed && bulk.start({ kind: 'delete' }, [opened]));

  return (
    <UserFormScreen
      title={t('form.editTitle')}
      actions={
        <IconButton
          onSign
          icon="trash-can-outline"
          label={t('common:delete')}
          disabled={!canWrite}
          onPress={remove}
        />
      }
      submit={save}
      submitLabel={t('common:save')}
      error={save.error ?? bulk.error}
    >
      <Grid cellWidth={440}>
        <UsageTile user={user} />
        <SingleFields form={form} allProfiles={allProfiles} opened={opened} onSubmit={save.start} />
      </Grid>
      <BulkSheets bulk={bulk} />
    </UserFormScreen>
  );
}
