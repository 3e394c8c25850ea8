// Safeguards of the shop's money, which the runs with two copies of the app must miss.

const inBooks = (name, file, from, to) => ({ name, file: `src/hotspot/${file}.ts`, from, to, books: true });

export const OF_THE_BOOKS = [
  inBooks(
    'count the login of a code that was paid for',
    'figures/takings',
    '!prepaidId(sale.comment) &&',
    '',
  ),
  inBooks(
    "keep a cut-off sale's first tender",
    'counter/sell',
    '({ ...counterSale, tender })',
    'counterSale',
  ),
  inBooks('undo a sale whose code was not stopped', 'counter/undo', 'if (stoppedBy) throw stoppedBy;', ''),
  inBooks(
    'forget a renewal that arrived unheard',
    'check/open-renewals',
    'open.id, arrived)',
    'open.id, false)',
  ),
  inBooks('book a renewal that never arrived', 'check/open-renewals', 'open.id, arrived)', 'open.id, true)'),
  inBooks(
    'drop an entry before it is sent',
    'sales/send',
    'if (!arrived) await addOnce(',
    'await storage.save([drop(outbox, { routerId, id: row.name })]); if (!arrived) await addOnce(',
  ),
  inBooks(
    "keep a device's own entry when the router has another",
    'sales/send',
    'const theirs = { name: row.name, source };',
    'const theirs = row;',
  ),
  inBooks(
    "give each device its own id for a member's payment",
    'members/payments',
    'const id = paymentId(read, period);',
    'const id = paymentId(read, period) + amount;',
  ),
  inBooks(
    "leave a member's date behind the books",
    'members/change-member',
    'return wanted === member ? member :',
    'return true ? member :',
  ),
  inBooks(
    "undo another device's payment for the same month",
    'members/payments',
    'books.get(payment.id)?.device === payment.device',
    'true',
  ),
  inBooks(
    'let a late entry replace one that was cleared',
    'books/books',
    'if (inSummary !== this.summarised.has(held.id)) return inSummary;',
    '',
  ),
  inBooks(
    'clear rows with no summary',
    'sales/summarise',
    'const row = own ? await storeSummary(run, salesCopy, own, remove !== undefined) : there;',
    'const row = own ?? there;',
  ),
  inBooks('trust an entry that a power cut took', 'sales/sync', '&& !lost)', ')'),
  inBooks(
    'charge a counted card again at its login',
    'figures/seller-account',
    'sold = Math.max(used,',
    'sold = used + Math.max(0,',
  ),
  inBooks('charge for cards that were taken back', 'sellers/settle', 'given - returned - voided;', 'given;'),
  inBooks(
    'charge for cards that are being taken back',
    'sellers/settle',
    '!batchesBeingDeleted(books).has(key)',
    'true',
  ),
  inBooks(
    'look only for the last entry that was sent',
    'sales/send',
    'MOST_WATCHED = 200',
    'MOST_WATCHED = 1',
  ),
  inBooks(
    'charge the old price for a repriced card',
    'books/repricing',
    'if (!later) return',
    'if (true) return',
  ),
  inBooks('pay nothing back from the next till', 'books/drafts', 'books.get(closingId(entry)) ?', 'false ?'),
];
