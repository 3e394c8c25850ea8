import { arktypeResolver } from '@hookform/resolvers/arktype';
import { type } from 'arktype';
import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { bind, readBindingTarget } from '@/hotspot/devices/bindings';
import { openInGarden, readDestination } from '@/hotspot/devices/garden';
import { ChipsField, TextField } from '@/ui/forms/fields';
import { Invalid, textRule } from '@/ui/forms/rules';
import { RuleSheet } from './rule-sheet';

const bindingFields = type({
  target: textRule((text) => readBindingTarget(text) ?? new Invalid(translate('devices:binding.invalid'))),
  type: "'bypassed' | 'blocked'",
  comment: 'string.trim',
});

const gardenFields = type({
  destination: textRule((text) => readDestination(text) ?? new Invalid(translate('devices:garden.invalid'))),
  traffic: "'web' | 'all'",
  comment: 'string.trim',
});

export function BindingForm({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('devices');
  const { run } = useConnection();
  const { control, handleSubmit, formState, watch } = useForm({
    resolver: arktypeResolver(bindingFields),
    defaultValues: { target: '', type: 'bypassed', comment: '' } as typeof bindingFields.inferIn,
  });
  return (
    <RuleSheet
      title={t('binding.title')}
      dirty={formState.isDirty}
      submit={(saved) =>
        handleSubmit((rule) => bind(run, rule.target, rule.type, rule.comment).then(saved))()
      }
      onClose={onClose}
    >
      {(save) => (
        <>
          <TextField
            control={control}
            name="target"
            label={t('binding.target')}
            hint={t('binding.hint')}
            onSubmitEditing={save}
          />
          <ChipsField
            control={control}
            name="type"
            label={t('binding.type')}
            hint={t(`binding.${watch('type')}`)}
            options={(['bypassed', 'blocked'] as const).map((value) => ({
              value,
              label: t(`jobs.${value}.action`),
            }))}
          />
          <TextField control={control} name="comment" label={t('comment')} onSubmitEditing={save} />
        </>
      )}
    </RuleSheet>
  );
}

export function GardenForm({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('devices');
  const { run } = useConnection();
  const { control, handleSubmit, formState, watch } = useForm({
    resolver: arktypeResolver(gardenFields),
    defaultValues: { destination: '', traffic: 'web', comment: '' } as typeof gardenFields.inferIn,
  });
  const kind = readDestination(watch('destination'))?.kind ?? 'name';
  return (
    <RuleSheet
      title={t('garden.title')}
      dirty={formState.isDirty}
      submit={(saved) =>
        handleSubmit((rule) => openInGarden(run, rule.destination, rule.traffic, rule.comment).then(saved))()
      }
      onClose={onClose}
    >
      {(save) => (
        <>
          <TextField
            control={control}
            name="destination"
            inputMode="url"
            label={t('garden.destination')}
            hint={t(`garden.hints.${kind}`)}
            onSubmitEditing={save}
          />
          {kind === 'name' && (
            <ChipsField
              control={control}
              name="traffic"
              label={t('garden.traffic')}
              options={(['web', 'all'] as const).map((value) => ({ value, label: t(`traffic.${value}`) }))}
            />
          )}
          <TextField control={control} name="comment" label={t('comment')} onSubmitEditing={save} />
        </>
      )}
    </RuleSheet>
  );
}
