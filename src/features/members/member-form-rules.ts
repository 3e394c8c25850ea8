import { type, type Out, type Type } from 'arktype';
import { t } from 'i18next';
import { readDueDate } from '@/hotspot/members/joining/due-date';
import { LONGEST } from '@/hotspot/members/joining/sizes';
import type { KindName } from '@/hotspot/members/logins/login-kind';
import type { Money } from '@/hotspot/money';
import type { WallTime } from '@/routeros/values/wall-time';
import { Invalid, moneyText, monthNames, requiredText, textRule, type TextRule } from '@/ui/forms/rules';

const dueText = textRule((text) => {
  const day = readDueDate(text, { monthNames: monthNames() });
  return typeof day === 'number' ? day : new Invalid(t(`sales:dates.${day}`));
});

const shortText = (longest: number): TextRule<string> =>
  textRule((text) =>
    text.trim().length > longest ? new Invalid(t('invalid.tooLong', { longest })) : text.trim(),
  );

type Texts = Record<'name' | 'phone' | 'login' | 'password' | 'plan' | 'note', string> & { kind: KindName };
export type MemberValues = Texts & Record<'price' | 'due', string>;
export type ParsedMember = Texts & { price: Money; due: WallTime };

/** An existing member may have no name, and a password that this account cannot read. */
export function memberRules(
  isNew: boolean,
  currencyDecimals: number,
): Type<(values: MemberValues) => Out<ParsedMember>> {
  const needed = isNew ? requiredText : shortText;
  return type({
    kind: "'hotspot' | 'pppoe'",
    name: needed(LONGEST.name),
    phone: shortText(LONGEST.phone),
    login: isNew ? requiredText(LONGEST.login) : textRule((text) => text),
    password: needed(LONGEST.password),
    plan: textRule((plan) => plan || new Invalid(t('invalid.required'))),
    price: moneyText(currencyDecimals),
    due: dueText,
    note: shortText(LONGEST.note),
  }).pipe((values) => values);
}
