import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SESSIONS_KEY } from '@/connection/router-data';
import { useRouterTarget } from '@/connection/use-router-target';
import { cardPicker, type Picked } from '@/hotspot/stock/pick-cards';
import type { BatchStock } from '@/hotspot/stock/stock';
import { voidCards } from '@/hotspot/stock/unused';
import type { ChangeOutcome } from '@/hotspot/users/change-users';
import type { BulkResult } from '@/hotspot/users/outcome';
import { groupBy } from '@/lib/group-by';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/feedback/notice';
import { FieldFrame, Input } from '@/ui/forms/input';
import { useAction } from '@/ui/hooks/use-action';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/overlays/sheet';
import { WorkSheet } from '@/ui/overlays/work-sheet';
import { Text } from '@/ui/text';
import { VoidResult } from './batch-facts';
import { LOW_STOCK_KEY } from './use-low-stock';

const PROBLEMS = ['unknown', 'unclear', 'spent'] as const;
const MOST_SHOWN = 30;

const listed = (items: readonly string[]): string =>
  items.slice(0, MOST_SHOWN).join('  ') + (items.length > MOST_SHOWN ? ' …' : '');

interface Props {
  title: string;
  batches: readonly BatchStock[];
  why: 'voided' | 'returned';
  onClose: () => void;
}

/** Voids only the cards that the operator names, and shows their codes first. */
export function VoidCardsSheet({ title, batches, why, onClose }: Props): ReactNode {
  const { t } = useTranslation(['batches', 'common']);
  const target = useRouterTarget();
  const queries = useQueryClient();
  const [text, setText] = useState('');
  const [sent, setSent] = useState<Picked>();
  const [result, setResult] = useState<BulkResult<ChangeOutcome>>();
  const pick = useMemo(() => cardPicker(batches), [batches]);
  const picked = useMemo(() => pick(text), [pick, text]);
  const work = useAction(async () => {
    setSent(picked);
    setResult(await voidCards(target, picked.cards, why));
    for (const queryKey of [SESSIONS_KEY, LOW_STOCK_KEY]) void queries.invalidateQueries({ queryKey });
  });
  if (result) {
    return (
      <Sheet
        title={title}
        onClose={onClose}
        footer={<Button grow label={t('common:done')} onPress={onClose} />}
      >
        <VoidResult {...result} />
      </Sheet>
    );
  }
  // The cards leave the list one by one while they are voided.
  const { cards, leftOut, overCount } = (work.busy && sent) || picked;
  const disabled = cards.length === 0 || overCount.length > 0;
  return (
    <WorkSheet {...{ title, work, onClose }} button={{ kind: 'danger', label: t('void.confirm'), disabled }}>
      <FieldFrame label={t('pick.label')} hint={t('pick.hint')}>
        <Input multiline label={t('pick.label')} value={text} editable={!work.busy} onChangeText={setText} />
      </FieldFrame>
      {overCount.map(({ key, plan, left }) => (
        <Notice key={key} tone="danger" title={t('pick.overCount', { plan, amount: left })} />
      ))}
      {PROBLEMS.filter((problem) => leftOut[problem].length > 0).map((problem) => (
        <Notice key={problem} tone="warning" title={t(`pick.${problem}`)} text={listed(leftOut[problem])} />
      ))}
      {[...groupBy(cards, ({ batch }) => batch.plan)].map(([plan, ofPlan]) => (
        <Column key={plan} gap="xs">
          <Text kind="strong">{t('row.title', { plan, count: ofPlan.length })}</Text>
          <Text color="muted" style={{ writingDirection: 'ltr' }}>
            {listed(ofPlan.map(({ name }) => name))}
          </Text>
        </Column>
      ))}
      {cards.length > 0 && <Text kind="note">{t('pick.compare')}</Text>}
    </WorkSheet>
  );
}
