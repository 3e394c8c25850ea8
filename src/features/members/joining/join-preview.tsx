import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { RouterScreen } from '@/connection/router-screen';
import { ReadOnlyNotice, useAccess } from '@/connection/use-access';
import { enrol, type Enrolled, type Newcomer } from '@/hotspot/members/joining/enrol';
import { isPastGrace } from '@/hotspot/members/member';
import type { BulkResult } from '@/hotspot/users/outcome';
import { Badge } from '@/ui/controls/badge';
import { Button, type Action } from '@/ui/controls/button';
import { errorReason } from '@/ui/feedback/error-text';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';
import { useAction } from '@/ui/hooks/use-action';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/lists/list-row';
import { LongList } from '@/ui/lists/long-list';
import { ProgressSheet, useTrackedWork } from '@/ui/overlays/progress-sheet';
import { goBack } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useOutlook, useRefreshMembers } from '../use-members';

export interface PreviewRow {
  title: string;
  subtitle: string;
  /** Why it is left out, or was not added. */
  problem?: string;
  done?: boolean;
}

interface Props {
  title: string;
  /** Empty while a question above the list is open. */
  newcomers: readonly Newcomer[];
  leftOut?: readonly PreviewRow[];
  back: Action;
  /** Above the list, until the work begins. */
  children?: ReactNode;
}

/** Who would become a member, with which date. Nothing is written before its button is pressed. */
export function JoinPreview({ title, newcomers, leftOut = [], back, children }: Props): ReactNode {
  const { t } = useTranslation(['members', 'common', 'transfer']);
  const format = useFormat();
  const { run } = useConnection();
  const { canWrite } = useAccess();
  const outlook = useOutlook();
  const refresh = useRefreshMembers();
  const [work, track] = useTrackedWork();
  const [result, setResult] = useState<BulkResult<Enrolled>>();
  const join = useAction(async () => {
    setResult(await track(title, newcomers.length, (options) => enrol(run, newcomers, options)));
    void refresh();
  });

  function rowOf({ kind, login, name, due, ...source }: Newcomer, index: number): PreviewRow {
    const outcome = result?.outcomes[index];
    const plan = source.existing ? source.existing.profile : source.plan;
    const failure = outcome?.state === 'failed' ? errorReason(outcome.error) : undefined;
    return {
      title: name ? `${name} · ${login}` : login,
      subtitle: `${t('dueOn', { date: format.wallTime(due.due, 'date') })}\n${plan} · ${t(`kinds.${kind}`)}`,
      problem: outcome?.state === 'taken' ? t('causes.taken') : failure,
      done: outcome?.state === 'done',
    };
  }
  const added = result?.outcomes.filter(({ state }) => state === 'done').length;
  const settled = result?.outcomes.every(({ state }) => state === 'done' || state === 'taken');
  const cutOff = outlook ? newcomers.filter(({ due }) => isPastGrace(due.due, outlook)).length : 0;
  const before = (
    <>
      {children}
      {cutOff > 0 && <Notice tone="warning" title={t('cutOff', { total: cutOff })} />}
      {newcomers.some(({ existing }) => existing) && <Text color="muted">{t('join.kept')}</Text>}
    </>
  );
  return (
    <RouterScreen
      list
      neverStale
      title={title}
      footer={
        settled ? (
          <Button grow kind="primary" label={t('common:done')} onPress={goBack} />
        ) : (
          <>
            {!result && <Button grow {...back} />}
            <Button
              grow
              kind="primary"
              label={result ? t('transfer:retry') : t('join.confirm', { total: newcomers.length })}
              disabled={!canWrite || !outlook || newcomers.length === 0}
              busy={join.busy}
              onPress={join.start}
            />
          </>
        )
      }
    >
      <LongList<PreviewRow | number>
        tabIndex={0}
        data={[...leftOut, ...newcomers.keys()]}
        extraData={result}
        renderItem={({ item }) => {
          const newcomer = typeof item === 'number' ? newcomers[item] : undefined;
          return <Line {...(typeof item === 'object' ? item : newcomer && rowOf(newcomer, item))} />;
        }}
        ListHeaderComponent={
          <Column style={{ padding: space.md }}>
            <ReadOnlyNotice />
            {added === undefined ? (
              before
            ) : (
              <Notice
                tone={added === newcomers.length ? 'good' : 'warning'}
                title={t('join.done', { added, total: newcomers.length })}
              />
            )}
            <ErrorNotice error={join.error ?? result?.stoppedBy} />
          </Column>
        }
        keyboardShouldPersistTaps="handled"
      />
      {work && <ProgressSheet {...work} />}
    </RouterScreen>
  );
}

function Line({ title = '', subtitle, problem, done }: Partial<PreviewRow>): ReactNode {
  const { t } = useTranslation('members');
  return (
    <ListRow title={title} subtitle={subtitle} trailing={done && <Badge tone="good" label={t('member')} />}>
      {problem ? (
        <Text kind="small" color="danger">
          {problem}
        </Text>
      ) : null}
    </ListRow>
  );
}
