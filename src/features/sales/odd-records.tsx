import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { rowName } from '@/hotspot/books/entry-row';
import type { Takings } from '@/hotspot/figures/takings';
import type { WallTime } from '@/routeros/values/wall-time';
import { Notice } from '@/ui/feedback/notice';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { useShowMore } from './breakdown-tile';

function RecordsNotice({
  kind,
  records,
}: {
  kind: 'unreadable' | 'misdated' | 'damaged' | 'newer';
  records: readonly string[];
}): ReactNode {
  const { t } = useTranslation('sales');
  const [open, setOpen] = useState(false);
  const [shown, more] = useShowMore(records.length);
  if (records.length === 0) return null;
  const title = t(`${kind}.title`, { count: records.length });
  return (
    <>
      <Notice
        tone="warning"
        title={title}
        text={t(`${kind}.text`)}
        actions={[{ label: t(`${kind}.show`), onPress: () => setOpen(true) }]}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {records.slice(0, shown).map((record, index) => (
            <Text key={index} kind="small" selectable style={{ writingDirection: 'ltr' }}>
              {record}
            </Text>
          ))}
          {more}
        </Sheet>
      )}
    </>
  );
}

/** Records that the usual reports leave out, so that none goes missing in silence. */
export function OddRecords({ takings, now }: { takings: Takings; now: WallTime }): ReactNode {
  const { sales, books } = takings.ledger;
  const misdated = takings.misdated(now).map(({ sale, entry }) => (entry ? rowName(entry.id) : sale.record));
  return (
    <>
      <RecordsNotice kind="unreadable" records={sales.unreadable} />
      <RecordsNotice kind="misdated" records={misdated} />
      {(['damaged', 'newer'] as const).map((kind) => (
        <RecordsNotice
          key={kind}
          kind={kind}
          records={books.unreadable.filter(({ problem }) => problem === kind).map(({ name }) => name)}
        />
      ))}
    </>
  );
}
