import { arktypeResolver } from '@hookform/resolvers/arktype';
import { type } from 'arktype';
import i18next from 'i18next';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dayOf, isoDay, type DayRange } from '@/hotspot/days';
import { readTypedDate } from '@/hotspot/sales/typed-date';
import type { WallTime } from '@/routeros/values/wall-time';
import { Button } from '@/ui/controls/button';
import { Calendar } from '@/ui/forms/calendar';
import { TextField } from '@/ui/forms/fields';
import { Invalid, textRule } from '@/ui/forms/rules';
import { Column, Grid } from '@/ui/layout';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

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
  now: WallTime;
  onChoose: (range: DayRange) => void;
  onClose: () => void;
}

export function RangeSheet({ range, now, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation('sales');
  const { control, handleSubmit, reset } = useForm({
    resolver,
    defaultValues: { first: isoDay(range.first), last: isoDay(range.last) },
  });
  const months = monthNames();
  const [first, last] = useWatch({ control, name: ['first', 'last'] }).map((text) =>
    readTypedDate(text, months),
  );
  const marked = typeof first === 'number' && typeof last === 'number' ? { first, last } : undefined;
  // One tap chooses a day, and a second one the other end.
  const [anchor, setAnchor] = useState<WallTime>();
  const pick = (day: WallTime): void => {
    const other = anchor === first && anchor === last ? (anchor ?? day) : day;
    reset({ first: isoDay(Math.min(day, other)), last: isoDay(Math.max(day, other)) });
    setAnchor(day === other ? day : undefined);
  };
  const submit = (): void =>
    void handleSubmit((chosen) => {
      onChoose(chosen);
      onClose();
    })();
  return (
    <Sheet
      flush
      title={t('dates.title')}
      onClose={onClose}
      footer={<Button grow kind="primary" label={t('dates.show')} onPress={submit} />}
    >
      <Column gap="xs" style={{ paddingHorizontal: space.lg }}>
        <Grid cellWidth={130}>
          <TextField control={control} name="first" label={t('dates.first')} onSubmitEditing={submit} />
          <TextField control={control} name="last" label={t('dates.last')} onSubmitEditing={submit} />
        </Grid>
        <Text kind="note" color="muted">
          {t('dates.hint')}
        </Text>
      </Column>
      <Calendar opensAt={Math.min(range.last, dayOf(now))} today={dayOf(now)} marked={marked} onPick={pick} />
    </Sheet>
  );
}
