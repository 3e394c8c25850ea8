import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reading } from '@/hotspot/diagnosis/lookup';
import type { VoucherStatus } from '@/hotspot/voucher-status';
import { Facts, Figure } from '@/ui/facts';
import { useFormat } from '@/ui/format/use-format';
import { Grid } from '@/ui/layout';
import { Tile } from '@/ui/tile';

/** What is left, the running sessions included. */
export function Allowance({
  reading: { now },
  status,
}: {
  reading: Reading;
  status: VoucherStatus;
}): ReactNode {
  const { t } = useTranslation(['check', 'common']);
  const format = useFormat();
  const { timeLeft, timeUsed, dataLeft, dataUsed, expiresAt } = status;
  const untilExpiry = expiresAt === undefined || now === undefined ? Infinity : Math.max(0, expiresAt - now);
  const time = Math.min(timeLeft ?? Infinity, untilExpiry);
  return (
    <Tile style={{ flexGrow: 0 }}>
      <Grid cellWidth={120}>
        <Figure
          label={t('story.timeLeft')}
          value={time === Infinity ? t('common:noLimit') : format.duration(time)}
          note={t('story.used', { amount: format.duration(timeUsed) })}
        />
        <Figure
          label={t('story.dataLeft')}
          value={dataLeft === undefined ? t('common:noLimit') : format.bytes(dataLeft)}
          note={t('story.used', { amount: format.bytes(dataUsed) })}
        />
      </Grid>
      {expiresAt !== undefined && <Facts facts={[[t('story.expiry'), format.wallTime(expiresAt)]]} />}
    </Tile>
  );
}
