import { hotspot } from './hotspot';
import type { KindName, LoginKind } from './login-kind';
import { pppoe } from './pppoe';

export const KINDS: Record<KindName, LoginKind> = { hotspot, pppoe };
