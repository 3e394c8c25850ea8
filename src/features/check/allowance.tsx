import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reading } from '@/hotspot/check/lookup';
import { startsValidity } from '@/hotspot/comment/stamp';
import { validityOf } from '@/hotspot/scripts/script-owner';
import type { VoucherStatus } from '@/hotspot/voucher/status';
import { usableData } from '@/hotspot/voucher/usage';
import type { Profile } from '@/routeros/menus/profiles';
import { useFormat } from '@/ui/format/use-format';
import { Grid } from '@/ui/layout';
import { Facts, Figure } from '@/ui/layout/facts';
import { Tile } from '@/ui/layout/tile';

interface Props {
  reading: Reading;
  status: VoucherStatus;
  plan: Profile | undefined;
}

/** What is left, the running sessions included. */
export function Allowance({ reading: { user, now }, status, plan }: Props): ReactNode {
  const { t } = useTranslation(['check', 'common']);
  const format = useFormat();
  const { timeLeft, timeUsed, dataUsed, downloadLeft, uploadLeft, expiresAt } = status;
  const dataLeft = usableData(status);
  const untilExpiry = expiresAt === undefined || now === undefined ? Infinity : Math.max(0, expiresAt - now);
  const validityToCome = plan && startsValidity(user.comment) ? validityOf(plan) : 0;
  const time = Math.min(timeLeft ?? Infinity, untilExpiry, validityToCome || Infinity);
  const timeText = time === Infinity ? t('common:noLimit') : format.duration(time);
  const bytes = (left: number | undefined): string =>
    left === undefined ? t('common:noLimit') : format.bytes(left);
  const dataText = bytes(dataLeft);
  return (
    <Tile style={{ flexGrow: 0 }}>
      <Grid cellWidth={120}>
        <Figure
          label={t('story.timeLeft')}
          value={timeText}
          twin={dataText}
          note={t('story.used', { amount: format.duration(timeUsed) })}
        />
        <Figure
          label={t('story.dataLeft')}
          value={dataText}
          twin={timeText}
          note={t('story.used', { amount: format.bytes(dataUsed) })}
        />
      </Grid>
      {(downloadLeft ?? uploadLeft) !== undefined && (
        <Facts
          facts={[
            [t('story.downloadLeft'), bytes(downloadLeft)],
            [t('story.uploadLeft'), bytes(uploadLeft)],
          ]}
        />
      )}
      {expiresAt !== undefined && <Facts facts={[[t('story.expiry'), format.wallTime(expiresAt)]]} />}
      {validityToCome > 0 && (
        <Facts
          facts={[[t('story.expiry'), t('story.afterLogin', { time: format.duration(validityToCome) })]]}
        />
      )}
    </Tile>
  );
}
