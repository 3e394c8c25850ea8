import { arktypeResolver } from '@hookform/resolvers/arktype';
import { type } from 'arktype';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRouterTarget } from '@/connection/use-router-target';
import { putOnDuty } from '@/hotspot/counter/counter-mode';
import { TextField } from '@/ui/forms/fields';
import { useAction } from '@/ui/hooks/use-action';
import { WorkSheet } from '@/ui/overlays/work-sheet';
import { personText } from './rules';

const rules = type({ person: personText });

export function DutySheet({ person, onClose }: { person: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['counter', 'common']);
  const target = useRouterTarget();
  const { control, handleSubmit } = useForm({ resolver: arktypeResolver(rules), defaultValues: { person } });
  const save = useAction(() => handleSubmit((values) => putOnDuty(target, values.person).then(onClose))());
  return (
    <WorkSheet
      title={t('duty.change')}
      work={save}
      button={{ kind: 'primary', label: t('common:save') }}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="person"
        label={t('duty.label')}
        hint={t('duty.hint')}
        autoCapitalize="words"
        onSubmitEditing={() => save.start()}
      />
    </WorkSheet>
  );
}
