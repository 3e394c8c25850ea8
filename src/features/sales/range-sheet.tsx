import { arktypeResolver } from '@hookform/resolvers/arktype';
import { type } from 'arktype';
import i18next from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isoDay, type DayRange } from '@/hotspot/days';
import { readTypedDate } from '@/hotspot/sales/typed-date';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/forms/fields';
import { Invalid, textRule } from '@/ui/forms/rules';
import { Sheet } from '@/ui/overlays/sheet';

function monthNames(): string[] {
  const names = new Intl.DateTimeFormat(i18next.language, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, month) => names.format(Date.UTC(2000, month)));
}

const dateText = textRule((text) => {
  const day = readTypedDate(text, monthNames());
  return typeof day === 'number' ? day : new Invalid(i18next.t(`sales:dates.${day}`));
});

const resolver = arktypeResolver(
  type({ first: dateText, last: dateText }).pipe((range, context) =>
    range.first <= range.last
      ? range
      : context.error({ message: i18next.t('sales:dates.backwards'), relativePath: ['last'] }),
  ),
);

interface Props {
  range: DayRange;
  onChoose: (range: DayRange) => void;
  onClose: () => void;
}

export function RangeSheet({ range, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation('sales');
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { first: isoDay(range.first), last: isoDay(range.last) },
  });
  const submit = (): void =>
    void handleSubmit((chosen) => {
      onChoose(chosen);
      onClose();
    })();
  return (
    <Sheet
      title={t('dates.title')}
      onClose={onClose}
      footer={<Button grow kind="primary" label={t('dates.show')} onPress={submit} />}
    >
      <TextField control={control} name="first" label={t('dates.first')} onSubmitEditing={submit} />
      <TextField
        control={control}
        name="last"
        label={t('dates.last')}
        hint={t('dates.hint')}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
