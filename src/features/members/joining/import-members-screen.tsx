import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { RouterScreen } from '@/connection/router-screen';
import { useSite } from '@/connection/use-site';
import { MOST_FILE_BYTES, MOST_ROWS } from '@/hotspot/import/read-table';
import { readDueDate } from '@/hotspot/members/joining/due-date';
import { matchFile, type MatchedFile } from '@/hotspot/members/joining/match-file';
import {
  readMemberFile,
  type BadMemberRow,
  type MemberFile,
  type MemberFileRefusal,
} from '@/hotspot/members/joining/member-file';
import { readOffer } from '@/hotspot/members/roster';
import type { DateOrder } from '@/hotspot/sales/typed-date';
import { pickFile } from '@/platform/pick-file';
import { Button } from '@/ui/controls/button';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { EmptyState } from '@/ui/feedback/states';
import { currencyDecimals } from '@/ui/format/format';
import { useFormat } from '@/ui/format/use-format';
import { monthNames } from '@/ui/forms/rules';
import { useAction } from '@/ui/hooks/use-action';
import { Text } from '@/ui/text';
import { JoinPreview, type PreviewRow } from './join-preview';
import { OrderQuestion } from './order-question';

type Stage =
  (MemberFileRefusal & { bytes?: Uint8Array }) | (MemberFile & MatchedFile & { refused?: undefined });

export function ImportMembersScreen(): ReactNode {
  const { t } = useTranslation(['members', 'transfer']);
  const format = useFormat();
  const { run } = useConnection();
  const { currency } = useSite();
  const [stage, setStage] = useState<Stage>();
  const { start, busy, error } = useAction((step: () => Promise<void>) => step());

  async function read(bytes: Uint8Array, order?: DateOrder): Promise<void> {
    const file = await readMemberFile(bytes, {
      order,
      monthNames: monthNames(),
      currencyDecimals: currencyDecimals(currency),
    });
    setStage(
      'refused' in file
        ? { ...file, bytes }
        : { ...file, ...(await matchFile(run, file, await readOffer(run))) },
    );
  }
  async function pick(): Promise<void> {
    const picked = await pickFile({ maxBytes: MOST_FILE_BYTES });
    if (picked.kind === 'cancelled') return;
    setStage(picked.kind === 'too-large' ? { refused: 'too-large' } : undefined);
    if (picked.kind === 'picked') await read(picked.bytes);
  }
  const rowOf = ({ line, login, cause, column = '', value }: BadMemberRow): PreviewRow => ({
    title: login || '–',
    subtitle: t('transfer:line', { line }),
    problem: t(`causes.${cause}`, { column, value }),
  });

  if (stage && !stage.refused) {
    const { newcomers, bad, ignoredColumns, guessedWord } = stage;
    return (
      <JoinPreview
        title={t('import.title')}
        newcomers={newcomers}
        leftOut={bad.map(rowOf)}
        back={{ label: t('transfer:chooseAnother'), onPress: () => start(pick) }}
      >
        {guessedWord && (
          <Notice
            tone="warning"
            title={t('transfer:guessed.title', { word: guessedWord })}
            text={t('transfer:guessed.text')}
          />
        )}
        {bad.length > 0 && <Notice tone="warning" title={t('import.leftOut', { total: bad.length })} />}
        {ignoredColumns.length > 0 && (
          <Text color="muted">{t('transfer:ignored', { columns: ignoredColumns.join(', ') })}</Text>
        )}
      </JoinPreview>
    );
  }

  const limits = { size: format.bytes(MOST_FILE_BYTES), rows: MOST_ROWS };
  return (
    <RouterScreen
      neverStale
      title={t('import.title')}
      footer={
        <Button
          grow
          kind="primary"
          icon="file-import-outline"
          label={t('transfer:choose')}
          busy={busy}
          onPress={() => start(pick)}
        />
      }
    >
      <ErrorNotice error={error} />
      {stage?.refused === 'date-order' ? (
        <OrderQuestion
          example={stage.example}
          read={(order) => readDueDate(stage.example, { order })}
          onAnswer={(order) => start(async () => stage.bytes && read(stage.bytes, order))}
        />
      ) : (
        <>
          {stage?.refused === 'no-header' && <Notice tone="danger" title={t('import.noHeader')} />}
          {stage && stage.refused !== 'no-header' && (
            <Notice
              tone="danger"
              title={t(`transfer:refused.${stage.refused}.title`)}
              text={t(`transfer:refused.${stage.refused}.text`, limits)}
            />
          )}
          <EmptyState icon="file-delimited-outline" title={t('import.start')} text={t('import.text')} />
        </>
      )}
    </RouterScreen>
  );
}
