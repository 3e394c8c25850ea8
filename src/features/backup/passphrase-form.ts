import { arktypeResolver } from '@hookform/resolvers/arktype';
import { type } from 'arktype';
import { t } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Invalid, textRule } from '@/ui/forms/rules';

/** The key is kept quick enough for a cheap phone, so the passphrase has to do much of the work. */
export const SHORTEST_PASSPHRASE = 12;

const fields = type({
  passphrase: textRule((text) =>
    text.trim().length >= SHORTEST_PASSPHRASE
      ? text.trim()
      : new Invalid(t('backup:make.tooShort', { least: SHORTEST_PASSPHRASE })),
  ),
  again: 'string.trim',
});

type Fields = Record<'passphrase' | 'again', string>;

export function usePassphraseForm(): UseFormReturn<Fields> {
  return useForm<Fields>({ defaultValues: { passphrase: '', again: '' }, resolver: arktypeResolver(fields) });
}
