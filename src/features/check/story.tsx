import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { logLinesOf } from '@/hotspot/check/log-lines';
import { batchComment, renewalTag } from '@/hotspot/comment/origin';
import type { Sale } from '@/hotspot/sales/sale';
import type { IssuedCode } from '@/hotspot/voucher/issued';
import { batchMadeIn } from '@/hotspot/voucher/membership';
import type { WallTime } from '@/routeros/values/wall-time';
import { useFormat } from '@/ui/format/use-format';
import { Column } from '@/ui/layout';
import { Facts, type Fact } from '@/ui/layout/facts';
import { Tile } from '@/ui/layout/tile';
import { Text } from '@/ui/text';
import { useBatchWords } from '../batch-runs/use-batch-words';
import { useLogEntries } from './use-records';

const MOST_LOG_LINES = 12;

interface Props {
  comment: string;
  card: IssuedCode | undefined;
  sales: readonly Sale[];
  firstLogin: { at: WallTime; estimated?: boolean } | undefined;
  /** For a code that the router still has. */
  present?: readonly Fact[];
}

export function History({ comment, card, sales, firstLogin, present }: Props): ReactNode {
  const { t } = useTranslation('check');
  const format = useFormat();
  const origin = batchMadeIn(comment, sales);
  const batchWords = useBatchWords();
  const key = card ? batchComment(card.batch.id) : (origin?.key ?? '');
  const phoneTime = (at: number | undefined): string | undefined => (at ? format.phoneTime(at) : undefined);
  const loggedIn = firstLogin && format.wallTime(firstLogin.at);
  const facts: Fact[] = [
    ...(present ?? [[t('story.plan'), sales.at(-1)?.profile ?? card?.batch.profile]]),
    [t('story.batch'), card?.batch.id ?? (origin?.maker === 'app' ? origin.batchId : origin?.key)],
    [t('story.seller'), batchWords.seller(key)],
    [t('story.made'), batchWords.made(key) ?? phoneTime(card?.batch.createdAt)],
    [t('story.voided'), phoneTime(card?.code.voidedAt)],
    [t('story.renewed'), renewalTag(comment) && t(firstLogin ? 'story.yes' : 'story.awaitsLogin')],
    [t('story.firstLogin'), firstLogin?.estimated ? t('story.about', { time: loggedIn }) : loggedIn],
    [t('story.sales'), sales.length > 0 ? format.number(sales.length) : undefined],
  ];
  if (!facts.some(([, value]) => value)) return null;
  return (
    <Tile title={t('story.title')} style={{ flexGrow: 0 }}>
      <Facts facts={facts} />
    </Tile>
  );
}

export function LogLines({ name }: { name: string }): ReactNode {
  const { t } = useTranslation('check');
  const entries = useLogEntries();
  const lines = useMemo(() => logLinesOf(name, entries ?? []).slice(0, MOST_LOG_LINES), [name, entries]);
  if (!entries) return null;
  return (
    <Tile title={t('log.title')} style={{ flexGrow: 0 }}>
      {lines.length === 0 && <Text color="muted">{t('log.none')}</Text>}
      {lines.map(({ id, time, message }) => (
        <Column key={id} accessible style={{ gap: 0 }}>
          <Text kind="tiny" color="muted">
            {time}
          </Text>
          <Text kind="note" selectable style={{ direction: 'ltr' }}>
            {message}
          </Text>
        </Column>
      ))}
    </Tile>
  );
}
