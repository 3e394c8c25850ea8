import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readChoices, type Choice } from '@/routeros/menus/choices';
import { SelectField } from '@/ui/forms/fields';
import { useRouterQuery } from './use-router-query';

/** Every hotspot has one server and one pool, which leaves nothing to choose. */
const FEWEST: Record<Choice, number> = { server: 2, addressPool: 2, parentQueue: 1 };

interface Props<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: Choice & FieldPath<Values>;
}

/** Picks one of the router's servers, pools or queues. It shows only where there is a choice. */
export function RouterChoiceField<Values extends FieldValues, Parsed>(
  props: Props<Values, Parsed>,
): ReactNode {
  const { t } = useTranslation('connection');
  const choice: Choice = props.name;
  const { data: names = [] } = useRouterQuery({
    key: ['choices', choice],
    read: (run) => readChoices(run, choice),
    freshSeconds: 60,
  });
  // What the row has on the router can always be seen and cleared.
  const saved: string = useFormState({ control: props.control }).defaultValues?.[choice] ?? '';
  if (names.length < FEWEST[choice] && !saved) return null;
  const values = [...new Set(['', ...names, saved])];
  return (
    <SelectField
      control={props.control}
      name={props.name}
      label={t(`choices.${choice}.label`)}
      options={values.map((value) => ({ value, label: value || t(`choices.${choice}.none`) }))}
    />
  );
}
