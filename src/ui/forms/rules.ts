import { type, type Out, type Type } from 'arktype';
import i18next, { t } from 'i18next';
import { isMonthOrMinute, readTypedDuration } from '@/hotspot/input/typed-duration';
import { readTypedMoney } from '@/hotspot/input/typed-money';
import { readTypedSize } from '@/hotspot/input/typed-size';
import { readTypedInteger, type InputProblem } from '@/hotspot/input/typed-text';
import { readTypedSpeed } from '@/hotspot/profiles/speed';

/** An arktype step from typed text to a value. */
export type TextRule<Value> = Type<(text: string) => Out<Value>>;

/** What a rule returns in place of a value: the message beside the field. */
export class Invalid {
  constructor(readonly message: string) {}
}

export function textRule<Value>(read: (text: string) => Value | Invalid): TextRule<Value> {
  return type('string').pipe((text, context) => {
    const value = read(text);
    return value instanceof Invalid ? context.error({ message: value.message }) : value;
  }) as TextRule<Value>;
}

export function requiredText(longest: number): TextRule<string> {
  return textRule((typed) => {
    const text = typed.trim();
    if (text === '') return new Invalid(t('invalid.required'));
    return text.length > longest ? new Invalid(t('invalid.tooLong', { longest })) : text;
  });
}

/** Tells an empty field from one that says 0. */
export function optionalText(rule: TextRule<number>): TextRule<number | undefined> {
  return textRule((text) => {
    const value = text.trim() === '' ? undefined : rule(text);
    return value instanceof type.errors ? new Invalid(value.summary) : value;
  });
}

export function wholeNumber(least: number, most: number): TextRule<number> {
  return textRule((text) => {
    const value = readTypedInteger(text) ?? NaN;
    return value >= least && value <= most ? value : new Invalid(t('invalid.range', { least, most }));
  });
}

function amountRule(
  kind: 'duration' | 'size' | 'money',
  read: (text: string) => number | InputProblem,
): TextRule<number> {
  return textRule((text) => {
    const value = read(text);
    if (typeof value === 'number') return value;
    if (kind === 'duration' && isMonthOrMinute(text)) return new Invalid(t('invalid.monthOrMinute'));
    return new Invalid(`${t(`invalid.${value}`)} ${t(`invalid.example.${kind}`)}`);
  });
}

export function readDurationText(text: string): number | InputProblem {
  return readTypedDuration(text, t('unitWords', { returnObjects: true }));
}

/** Each of these reads an empty field as 0. A duration's field is a `DurationField`. */
export const durationText = amountRule('duration', readDurationText);
export const sizeText = amountRule('size', readTypedSize);

export function moneyText(currencyDecimals: number): TextRule<number> {
  return amountRule('money', (text) => readTypedMoney(text, currencyDecimals));
}

export const speedText = textRule((text) => {
  const bits = readTypedSpeed(text);
  return typeof bits === 'number'
    ? bits
    : new Invalid(`${t(`invalid.${bits}`)} ${t('profiles:invalid.speed')}`);
});

/** In the app's language, for reading a typed date. */
export function monthNames(): string[] {
  const names = new Intl.DateTimeFormat(i18next.language, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, month) => names.format(Date.UTC(2000, month)));
}
