import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmedCodes, openCodes, vouchersText } from '@/hotspot/batches/batch';
import { MOST_CODES } from '@/hotspot/batches/create-batches';
import { groupBy } from '@/lib/group-by';
import type { BatchCode } from '@/storage/tables/batches';
import { Button } from '@/ui/controls/button';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { FittedText } from '@/ui/text/fitted-text';
import { outlined, space, themedStyles } from '@/ui/theme';
import { useFontScale } from '@/ui/theme/text-size';
import { useBatches, type BatchRunner } from './use-batch-run';
import { useMadeCards } from './use-made-cards';

interface Props {
  batchIds: string[];
  runner: BatchRunner;
  /** Some of its cards may have been used since they were made. */
  resumed?: boolean;
}

/** What a run made, as it is stored. A code appears only once the router has confirmed it. */
export function BatchSummary({ batchIds, runner, resumed }: Props): ReactNode {
  const { t } = useTranslation('vouchers');
  const styles = useStyles();
  const codeWidth = 92 * useFontScale();
  const made = useBatches(batchIds);
  const confirmed = made.flatMap(confirmedCodes).length;
  const vouchers = useMadeCards(made, resumed).cards.map(({ code, password }) => ({ name: code, password }));
  const open = groupBy(made.flatMap(openCodes), ({ state, taken, error }) => `${state} ${taken} ${error}`);
  const reason = ({ state, taken, error }: BatchCode): string | undefined => {
    if (state === 'unknown') return t('summary.unknownText');
    return state === 'failed' ? (error ?? t(taken ? 'summary.taken' : 'summary.lost')) : undefined;
  };
  return (
    <Column>
      <Column gap="xs" aria-live="polite">
        <FittedText kind="hero" color={open.size === 0 ? 'good' : 'ink'}>
          {t('summary.ok', { amount: confirmed })}
        </FittedText>
        <Text color="muted">
          {[...new Set(made.flatMap(({ profile, seller }) => (seller ? [profile, seller] : [profile])))].join(
            ' · ',
          )}
        </Text>
      </Column>
      <ErrorNotice error={runner.error} />
      {[...open].map(([key, [code, ...others]]) =>
        code && code.state !== 'confirmed' ? (
          <Notice
            key={key}
            tone={code.state === 'failed' ? 'danger' : 'warning'}
            title={t(`summary.${code.state}`, { amount: others.length + 1 })}
            text={reason(code)}
          />
        ) : null,
      )}
      {open.size > 0 && (
        <Button icon="reload" label={t('summary.retry')} onPress={() => runner.resume(batchIds)} />
      )}
      {vouchers.length < confirmed && (
        <Notice tone="warning" title={t('summary.leftOut', { amount: confirmed - vouchers.length })} />
      )}
      {vouchers.length > 0 && (
        <Row wrap style={styles.codes}>
          {vouchers.slice(0, MOST_CODES).map((voucher) => (
            <Text key={voucher.name} kind="strong" selectable style={[styles.code, { minWidth: codeWidth }]}>
              {vouchersText([voucher])}
            </Text>
          ))}
        </Row>
      )}
      {vouchers.length > MOST_CODES && (
        <Text color="muted">{t('summary.more', { amount: vouchers.length - MOST_CODES })}</Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  codes: { ...outlined(colors), padding: space.md, backgroundColor: colors.surface },
  code: { flexShrink: 1, writingDirection: 'ltr' },
}));
