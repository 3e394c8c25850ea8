import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EXPIRED_MARK } from '@/hotspot/voucher/ending';
import { limitsOf } from '@/hotspot/voucher/limits';
import { Badge } from '@/ui/controls/badge';
import { errorReason } from '@/ui/feedback/error-text';
import { useFormat } from '@/ui/format/use-format';
import { ListRow } from '@/ui/lists/list-row';
import { Text } from '@/ui/text';
import type { ShownRow } from './row-groups';

export function ImportRow({ row }: { row: ShownRow }): ReactNode {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const line = <Badge label={t('line', { line: row.line })} />;

  if ('cause' in row) {
    const column = 'column' in row && row.column ? t(`columns.${row.column}`) : '';
    return (
      <ListRow title={row.name || '–'} trailing={line}>
        <Text kind="small" color={row.cause === 'exists' ? 'muted' : 'danger'}>
          {t(`causes.${row.cause}`, { replace: { ...row, column } })}
        </Text>
      </ListRow>
    );
  }

  const { user, warning, outcome } = row;
  const { timeLimit, dataLimit, uploadLimit, downloadLimit } = limitsOf(user);
  const details = [
    user.profile,
    timeLimit === EXPIRED_MARK ? t('expired') : timeLimit > 0 && format.duration(timeLimit),
    dataLimit > 0 && format.bytes(dataLimit),
    uploadLimit > 0 && `${t('columns.uploadLimit')} ${format.bytes(uploadLimit)}`,
    downloadLimit > 0 && `${t('columns.downloadLimit')} ${format.bytes(downloadLimit)}`,
    user.disabled && t('columns.disabled'),
    user.comment,
  ];
  let note = warning && t(`warnings.${warning}`);
  if (outcome?.state === 'failed') note = errorReason(outcome.error);
  else if (outcome?.state === 'exists') note = t('causes.exists');
  else if (outcome && outcome.state !== 'added') note = t(`outcomes.${outcome.state}`);
  return (
    <ListRow title={user.name} subtitle={details.filter(Boolean).join(' · ')} trailing={line}>
      {note ? (
        <Text kind="small" color={outcome?.state === 'failed' ? 'danger' : 'warning'}>
          {note}
        </Text>
      ) : null}
    </ListRow>
  );
}
