import { arktypeResolver } from '@hookform/resolvers/arktype';
import { type } from 'arktype';
import { t } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { MOST_BATCHES, MOST_CODES, type BatchOrder } from '@/hotspot/batches/create-batches';
import { LONGEST_SELLER_NAME } from '@/hotspot/sellers/account-drafts';
import { limitsOf } from '@/hotspot/voucher/limits';
import { Invalid, requiredText, textRule, wholeNumber, type TextRule } from '@/ui/forms/rules';
import { limitRules } from '../voucher-terms/limits-text';

export const CODE_LENGTH = { least: 4, most: 12 };
const LONGEST_TEXT = 255;

function optionalText(longest: number): TextRule<string> {
  return textRule((text) =>
    text.length > longest ? new Invalid(t('invalid.tooLong', { longest })) : text.trim(),
  );
}

const shared = limitRules.merge({
  profile: requiredText(LONGEST_TEXT),
  server: 'string',
  // A space at either end cannot be seen on a card.
  password: optionalText(LONGEST_TEXT),
});

const single = shared.merge({
  mode: "'single'",
  name: requiredText(LONGEST_TEXT),
  note: optionalText(4096),
});

const batch = shared.merge({
  mode: "'batch'",
  count: wholeNumber(1, MOST_CODES),
  batchCount: wholeNumber(1, MOST_BATCHES),
  // A customer has to type it on any keyboard.
  prefix: textRule((text) => {
    if (/^0\d*$/.test(text.trim())) return new Invalid(t('vouchers:batch.zeroPrefix'));
    return /^[\w.@-]{0,12}$/.test(text.trim()) ? text.trim() : new Invalid(t('vouchers:batch.badPrefix'));
  }),
  length: wholeNumber(CODE_LENGTH.least, CODE_LENGTH.most),
  characters: "'digits' | 'letters' | 'mixed'",
  separatePassword: 'boolean',
  noPassword: 'boolean',
  seller: optionalText(LONGEST_SELLER_NAME),
});

export type SingleValues = typeof single.infer;
type BatchValues = typeof batch.infer;

/** One set of typed text serves both modes, so that switching loses nothing. */
export type FormText = Omit<typeof single.inferIn, 'mode'> &
  Omit<typeof batch.inferIn, 'mode'> & { mode: 'single' | 'batch' };
export type UserForm = UseFormReturn<FormText, unknown, SingleValues | BatchValues>;
const resolver = arktypeResolver(
  type('object')
    .as<FormText>()
    .pipe((text) => (text.mode === 'batch' ? batch(text) : single(text))),
);

const EMPTY: FormText = {
  mode: 'single',
  name: '',
  password: '',
  profile: '',
  timeLimit: '',
  dataLimit: '',
  downloadLimit: '',
  uploadLimit: '',
  server: '',
  note: '',
  count: '10',
  batchCount: '1',
  prefix: '',
  length: '6',
  characters: 'mixed',
  separatePassword: false,
  noPassword: false,
  seller: '',
};

export function useUserForm(initial: Partial<FormText>): UserForm {
  return useForm({ resolver, defaultValues: { ...EMPTY, ...initial } });
}

export function orderOf(values: BatchValues): BatchOrder {
  const { profile, seller, count, batchCount, prefix, length, characters } = values;
  const separate = values.password === '' ? 'random' : { forAll: values.password };
  const plain = values.noPassword ? 'none' : 'code';
  const password = values.separatePassword ? separate : plain;
  return {
    profile,
    ...limitsOf(values),
    ...(values.server && { server: values.server }),
    seller,
    count,
    batchCount,
    password,
    shape: { prefix, length, characters },
  };
}
