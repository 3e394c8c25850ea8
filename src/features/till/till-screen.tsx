import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCounterMode } from '@/connection/counter-mode';
import { QueryView } from '@/connection/query-view';
import { RouterScreen } from '@/connection/router-screen';
import { UnsentNotice } from '@/connection/unsent-entries';
import { useAccess } from '@/connection/use-access';
import { useRouterTarget } from '@/connection/use-router-target';
import { useSalesCopy, useSalesSync } from '@/connection/use-sales';
import { useMoney } from '@/connection/use-site';
import type { Books } from '@/hotspot/books/books';
import type { Entry } from '@/hotspot/books/entry';
import { tillReport, type TillReport } from '@/hotspot/counter/till-report';
import { desks } from '@/storage/tables/books';
import { Button } from '@/ui/controls/button';
import { useFormat } from '@/ui/format/use-format';
import { useRecord } from '@/ui/hooks/stored';
import { Facts } from '@/ui/layout/facts';
import { Tile } from '@/ui/layout/tile';
import { ListRow } from '@/ui/lists/list-row';
import { Text } from '@/ui/text';
import { FittedText } from '@/ui/text/fitted-text';
import { usePrint } from '../printing/use-print';
import { CountSheet } from './count-sheet';
import { useTillWords } from './use-till-words';

const MOST_CLOSINGS = 30;

/** Of a device that has made no entry yet. */
const NO_TILL = { device: 'none', shift: 0 };

export function TillScreen(): ReactNode {
  const { t } = useTranslation('till');
  const { canWrite } = useAccess();
  const copy = useSalesCopy();
  useSalesSync('report', {});
  const till = useRecord(desks, { routerId: useRouterTarget().routerId }) ?? NO_TILL;
  const ledger = copy.data?.ledger;
  const report = useMemo(() => ledger && tillReport(ledger.books, till), [ledger, till]);
  const [counting, setCounting] = useState(false);
  const print = usePrint();
  const words = useTillWords();
  const printSlip = (books: Books, closing: Entry<'till'>): void =>
    print({ slip: words.slip(closing, tillReport(books, closing)) });
  return (
    <RouterScreen
      neverStale
      title={t('title')}
      footer={
        <Button
          grow
          kind="primary"
          label={t('close')}
          disabled={!report || !canWrite}
          onPress={() => setCounting(true)}
        />
      }
    >
      <UnsentNotice />
      <QueryView query={copy}>
        {({ ledger: { books } }) =>
          report && (
            <>
              <OpenTill report={report} />
              <Closings books={books} device={till.device} onOpen={(closing) => printSlip(books, closing)} />
              {counting && (
                <CountSheet
                  expected={report.expected}
                  onClose={() => setCounting(false)}
                  onClosed={(closing) => printSlip(books, closing)}
                />
              )}
            </>
          )
        }
      </QueryView>
    </RouterScreen>
  );
}

function OpenTill({ report }: { report: TillReport }): ReactNode {
  const { t } = useTranslation('till');
  const money = useMoney();
  const words = useTillWords();
  const other = words.other(report);
  return (
    <>
      <Tile title={t('expected')} style={{ flexGrow: 0 }}>
        <FittedText kind="hero">{money(report.expected)}</FittedText>
        <Facts facts={words.cash(report)} />
        <Text kind="note" color="muted">
          {t('about')}
        </Text>
      </Tile>
      {other.some(([, value]) => value) && (
        <Tile title={t('notCash')} style={{ flexGrow: 0 }}>
          <Facts facts={other} />
        </Tile>
      )}
    </>
  );
}

interface ClosingsProps {
  books: Books;
  device: string;
  onOpen: (closing: Entry<'till'>) => void;
}

/** The owner sees those of every device. */
function Closings({ books, device, onOpen }: ClosingsProps): ReactNode {
  const { t } = useTranslation('till');
  const format = useFormat();
  const money = useMoney();
  const { difference } = useTillWords();
  const atCounter = useCounterMode() !== undefined;
  const closings = books.all('till').filter((closing) => !atCounter || closing.device === device);
  if (closings.length === 0) return null;
  return (
    <Tile flush title={t('earlier')} style={{ flexGrow: 0 }}>
      {closings
        .slice(-MOST_CLOSINGS)
        .reverse()
        .map((closing) => (
          <ListRow
            key={closing.id}
            icon="receipt-text-outline"
            explained
            title={`${money(closing.counted)} · ${difference(closing.counted - closing.expected)}`}
            subtitle={[format.wallTime(closing.at), closing.by].filter(Boolean).join(' · ')}
            onPress={() => onOpen(closing)}
          />
        ))}
    </Tile>
  );
}
