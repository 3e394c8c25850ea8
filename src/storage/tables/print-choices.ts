import { type } from 'arktype';
import { defineTable } from '../table';

const medium = type("'a4' | 'letter' | 'roll58' | 'roll80'");

const directPrinter = type({ kind: "'network'", host: 'string', port: 'number' })
  .or({ kind: "'bluetooth'", id: 'string', name: 'string' })
  // `silent`: the operator has seen it print although it answers nothing.
  .and({ 'silent?': 'boolean' });

const choices = type({
  /** A sale often goes on a receipt while a batch goes on sheets, so each is remembered. */
  mediumForOne: medium,
  mediumForMany: medium,
  design: "'small' | 'standard' | 'qr'",
  /** For receipts that are not vouchers. */
  'slipRoll?': "'roll58' | 'roll80'",
  'printer?': directPrinter.or({ kind: "'system'" }),
});

export type PrintChoices = typeof choices.infer;
export type Design = PrintChoices['design'];
/** One that the app talks to itself, and not through the system's print dialog. */
export type DirectPrinter = typeof directPrinter.infer;
export type ReceiptPrinter = NonNullable<PrintChoices['printer']>;

export const DEFAULT_PRINT_CHOICES: PrintChoices = { mediumForOne: 'a4', mediumForMany: 'a4', design: 'qr' };

/** Kept for each router: at another site, the printer's address may be a stranger's. */
export const printChoices = defineTable<PrintChoices>('printChoices', choices);
