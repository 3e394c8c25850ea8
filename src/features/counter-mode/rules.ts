import { t } from 'i18next';
import { PIN_LENGTH } from '@/hotspot/counter/counter-mode';
import { plainText } from '@/hotspot/input/typed-text';
import { Invalid, requiredText, textRule } from '@/ui/forms/rules';

export const personText = requiredText(40);

/** The digits are the same on any keyboard. */
export const readPin = (typed: string): string => plainText(typed);

export const pinText = textRule((typed) => {
  const pin = readPin(typed);
  const fits = /^\d+$/.test(pin) && pin.length >= PIN_LENGTH.least && pin.length <= PIN_LENGTH.most;
  return fits ? pin : new Invalid(t('counter:pin.invalid', PIN_LENGTH));
});

/** Keeps a browser from offering the router's password, or saving the PIN for the cashier. */
export const SECRET_FIELD = { secureTextEntry: true, autoComplete: 'one-time-code' } as const;
