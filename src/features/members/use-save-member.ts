import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRouterTarget } from '@/connection/use-router-target';
import { editMember, type MemberEdits } from '@/hotspot/members/change-member';
import { enrol } from '@/hotspot/members/joining/enrol';
import type { Member } from '@/hotspot/members/member';
import { dueOn } from '@/hotspot/members/period';
import { useLeaveGuard } from '@/ui/forms/use-leave-guard';
import { useAction, type ActionState } from '@/ui/hooks/use-action';
import type { MemberValues, ParsedMember } from './member-form-rules';
import { useOpenMember, useRefreshMembers, useShowChange } from './use-members';

const EDITABLE = ['name', 'phone', 'password', 'plan', 'price', 'due', 'note'] as const;

export function useSaveMember(
  form: UseFormReturn<MemberValues, unknown, ParsedMember>,
  member: Member | undefined,
): ActionState<[]> {
  const { t } = useTranslation(['members', 'common']);
  const target = useRouterTarget();
  const open = useOpenMember('replace');
  const refresh = useRefreshMembers();
  const showChange = useShowChange();
  const { isDirty, dirtyFields } = form.formState;
  const leave = useLeaveGuard(isDirty);

  async function save(values: ParsedMember): Promise<void> {
    const fields = { ...values, price: values.price || undefined, due: dueOn(values.due) };
    if (member) {
      // With no password at all, the name alone would log in.
      if (dirtyFields.password && fields.password === '')
        return form.setError('password', { message: t('common:invalid.required') });
      const edits: MemberEdits = Object.fromEntries(
        EDITABLE.filter((name) => dirtyFields[name]).map((name) => [name, fields[name]]),
      );
      if (isDirty) showChange(member, await editMember(target, member, edits));
      return leave();
    }
    const {
      outcomes: [outcome],
      stoppedBy,
    } = await enrol(target.run, [fields]);
    if (outcome?.state === 'taken')
      return form.setError('login', { message: t('causes.taken') }, { shouldFocus: true });
    if (outcome?.state !== 'done') throw outcome?.state === 'failed' ? outcome.error : stoppedBy;
    void refresh();
    leave(() => open(fields.kind, outcome.id));
  }
  return useAction(form.handleSubmit(save));
}
