import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Chips, type Option } from '../controls/chips';
import { FieldFrame, Input, type InputProps } from './input';
import { Select } from './select';
import { Toggle } from './toggle';

/** Each field here binds one control to a react-hook-form form. */
interface Binding<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface Captioned {
  /** Shown in place of the label, with which it starts. The label stays the field's accessible name. */
  caption?: string;
}

export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  hint,
  caption,
  ...input
}: Binding<Values, Parsed> & InputProps & Captioned): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={caption ?? input.label} hint={hint} error={fieldState.error?.message}>
      <Input
        {...input}
        ref={field.ref}
        value={field.value}
        invalid={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
    </FieldFrame>
  );
}

export function ToggleField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...words
}: Binding<Values, Parsed>): ReactNode {
  const { field } = useController({ control, name });
  return <Toggle {...words} value={field.value} onChange={field.onChange} />;
}

type ChoiceBinding<Values extends FieldValues, Parsed> = Binding<Values, Parsed> & {
  options: readonly Option<string>[];
};

export function SelectField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...select
}: ChoiceBinding<Values, Parsed>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select<string>
      {...select}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

/** For a handful of options, all in view. */
export function ChipsField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceBinding<Values, Parsed>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Chips<string> label={label} options={options} selected={[field.value]} onPress={field.onChange} />
    </FieldFrame>
  );
}
