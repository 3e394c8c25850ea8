import { type } from 'arktype';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSite } from '@/connection/use-site';
import type { Tender } from '@/hotspot/books/entry';
import type { Money } from '@/hotspot/money';
import { Chips } from '@/ui/controls/chips';
import { currencyDecimals } from '@/ui/format/format';
import { FieldFrame, Input } from '@/ui/forms/input';
import { moneyText, wholeNumber, type TextRule } from '@/ui/forms/rules';

// These sheets show their sums as they are typed in, so each field is read at every key.

interface Reading {
  value?: number;
  error?: string;
}

function read(rule: TextRule<number>, text: string): Reading {
  const result = rule(text);
  return result instanceof type.errors ? { error: result.summary } : { value: result };
}

/** An empty field has neither a value nor an error. */
export function readCount(text: string | undefined, most: number): Reading {
  return text?.trim() ? read(wholeNumber(0, most), text) : {};
}

interface FieldProps {
  label: string;
  hint?: string;
  error: string | undefined;
  text: string | undefined;
  decimal?: boolean;
  onChange: (text: string) => void;
}

export function NumberField({ text = '', decimal, onChange, ...frame }: FieldProps): ReactNode {
  return (
    <FieldFrame {...frame}>
      <Input
        label={frame.label}
        inputMode={decimal ? 'decimal' : 'numeric'}
        value={text}
        invalid={frame.error !== undefined}
        onChangeText={onChange}
      />
    </FieldFrame>
  );
}

/** The amount is 0 while the field is empty, and undefined while it cannot be read. */
export function useAmount(label: string, hint?: string): { amount: Money | undefined; field: ReactNode } {
  const [text, onChange] = useState('');
  const { value, error } = read(moneyText(currencyDecimals(useSite().currency)), text);
  return { amount: value, field: <NumberField decimal {...{ label, hint, error, text, onChange }} /> };
}

const TENDERS = ['cash', 'transfer'] as const;

export function usePayment(): { amount: Money | undefined; tender: Tender; fields: ReactNode } {
  const { t } = useTranslation(['sellers', 'sales']);
  const { amount, field } = useAmount(t('payment.amount'));
  const [tender, setTender] = useState<Tender>('cash');
  const options = TENDERS.map((value) => ({ value, label: t(`sales:tender.${value}`) }));
  const fields = (
    <>
      {field}
      <Chips<Tender> label={t('payment.title')} options={options} selected={[tender]} onPress={setTender} />
    </>
  );
  return { amount, tender, fields };
}
