import type { ComponentProps, ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isMonthOrMinute } from '@/hotspot/input/typed-duration';
import { durationParts } from '@/routeros/values/duration';
import { TextField } from './fields';
import { readDurationText } from './rules';

/** A field for `durationText`. It spells out what it has understood, since `1m` is easily meant as a month. */
export function DurationField<Values extends FieldValues, Parsed>({
  hint,
  ...field
}: ComponentProps<typeof TextField<Values, Parsed>>): ReactNode {
  const { t } = useTranslation();
  const text: string = useWatch({ control: field.control, name: field.name });
  const seconds = readDurationText(text);
  const parts = typeof seconds === 'number' ? durationParts(seconds) : [];
  const meaning = parts.map(([count, unit]) => t(`spelled.${unit}`, { count })).join(' ');
  const lines = [meaning && `= ${meaning}`, isMonthOrMinute(text) ? t('invalid.monthOrMinute') : hint];
  return <TextField {...field} hint={lines.filter(Boolean).join('\n')} />;
}
