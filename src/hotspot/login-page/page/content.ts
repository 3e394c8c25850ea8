import type { Colour } from '../../colours';
import type { Logo } from '../../printing/logo';

export type PageError = 'wrong' | 'time' | 'data' | 'inUse' | 'otherDevice' | 'noAnswer' | 'other';

type Word =
  | 'ask'
  | 'code'
  | 'password'
  | 'hasPassword'
  | 'connect'
  | 'trial'
  | 'prices'
  | 'whereToBuy'
  | 'online'
  | 'timeLeft'
  | 'dataLeft'
  | 'timeUsed'
  | 'dataUsed'
  | 'alsoEnds'
  | 'logOut'
  | 'loggedOut'
  | 'logIn';

export interface PriceLine {
  name: string;
  terms: string;
  price: string;
  colour: Colour | undefined;
}

/** All that the pages say, in the shop's language. The preview is drawn from it too. */
export interface PageContent {
  language: string;
  rightToLeft: boolean;
  title: string;
  colour: Colour;
  logo: Logo | undefined;
  prices: readonly PriceLine[];
  whereToBuy: string;
  /** The shop's codes have no password, so that is tried first. */
  noPassword: boolean;
  words: Record<Word, string>;
  errors: Record<PageError, string>;
  /** Of days, hours and minutes, with `#` for the number. */
  units: [string, string, string];
}
