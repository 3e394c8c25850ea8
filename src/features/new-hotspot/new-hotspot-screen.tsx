import { arktypeResolver } from '@hookform/resolvers/arktype';
import { useLocales } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { QueryView } from '@/connection/query-view';
import { RouterScreen } from '@/connection/router-screen';
import { useRouterQuery } from '@/connection/use-router-query';
import { useRouterTarget } from '@/connection/use-router-target';
import { useSite } from '@/connection/use-site';
import { readReadiness, type Readiness } from '@/hotspot/new-hotspot/readiness';
import { planSetUp } from '@/hotspot/new-hotspot/set-up';
import { likelyPort } from '@/hotspot/new-hotspot/survey';
import { Button } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { EmptyState } from '@/ui/feedback/states';
import { useLeaveGuard } from '@/ui/forms/use-leave-guard';
import { useAction } from '@/ui/hooks/use-action';
import { FindingNotice } from '../setup/finding-notice';
import { PassedChecks } from '../setup/passed-checks';
import { SETUP_KEY } from '../setup/use-findings';
import { useRights } from '../setup/use-rights';
import { NetworkFields, PriceFields, ShopFields } from './answer-fields';
import { answerRules, type Filled, type FormValues } from './answers';
import { likelyCountry } from './countries';
import { SetUpSheet, type Preview } from './set-up-sheet';

const RIGHTS = ['write', 'sensitive', 'ftp'];

export function NewHotspotScreen(): ReactNode {
  const { t } = useTranslation(['newHotspot', 'setup', 'more']);
  const go = useGo();
  const target = useRouterTarget();
  const [preview, setPreview] = useState<Preview>();
  const query = useRouterQuery({
    key: [...SETUP_KEY, 'readiness'],
    read: (run) => readReadiness({ ...target, run }),
    enabled: !preview,
  });
  if (query.data)
    return (
      <Questions readiness={query.data} preview={preview} onPreview={setPreview} onRefresh={query.refetch} />
    );
  const toChecks = {
    kind: 'primary',
    label: t('more:setup.title'),
    onPress: () => go.replace('setup'),
  } as const;
  return (
    <RouterScreen title={t('setup:jobs.hotspot')}>
      <QueryView query={query}>
        {() => (
          <EmptyState icon="wifi-check" {...t('hasOne', { returnObjects: true })} actions={[toChecks]} />
        )}
      </QueryView>
    </RouterScreen>
  );
}

interface Props {
  readiness: Readiness;
  preview: Preview | undefined;
  onPreview: (preview: Preview | undefined) => void;
  onRefresh: () => Promise<unknown>;
}

function useDefaults({ survey }: Readiness): FormValues {
  const { hotspotName, wifiName = '', currency } = useSite();
  const country = likelyCountry(
    useLocales()[0]?.languageTag ?? '',
    new Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
  return {
    ...{ shopName: hotspotName, wifiName, country: country?.code ?? '' },
    ...{
      currency: currency || (country?.currency ?? ''),
      hours: '',
      day: '',
      week: '',
      month: '',
      megabits: '5',
    },
    ...{ port: likelyPort(survey), password: '', blocksSharing: false },
  };
}

function Questions({ readiness, preview, onPreview, onRefresh }: Props): ReactNode {
  const { t } = useTranslation(['newHotspot', 'setup']);
  const go = useGo();
  const { runWith, sheet } = useRights();
  const form = useForm<FormValues, unknown, Filled>({
    resolver: (values, ...rest) => arktypeResolver(answerRules(readiness, values.currency))(values, ...rest),
    defaultValues: useDefaults(readiness),
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const { findings, blockers } = readiness;

  const review = useAction(async (answers: Filled) => {
    const run = await runWith(RIGHTS);
    if (run) onPreview({ run, answers, plan: await planSetUp(run, answers) });
  });
  const submit = (): void =>
    void (blockers.length === 0 && form.handleSubmit((answers) => review.start(answers))());
  const fields = { form, readiness, onSubmit: submit };
  const shown = [...blockers, ...findings.filter(({ trouble }) => trouble === 'no-internet')];

  return (
    <RouterScreen
      neverStale
      title={t('setup:jobs.hotspot')}
      onRefresh={onRefresh}
      banner={review.error ? <ErrorNotice error={review.error} /> : undefined}
      footer={
        <Button
          grow
          kind="primary"
          label={t('continue')}
          disabled={blockers.length > 0}
          busy={review.busy}
          onPress={submit}
        />
      }
    >
      {shown.map((finding) => (
        <FindingNotice key={finding.trouble} inSetUp finding={finding} />
      ))}
      {blockers.length === 0 && (
        <>
          <ShopFields {...fields} />
          <PriceFields {...fields} />
          <NetworkFields {...fields} />
        </>
      )}
      <PassedChecks findings={findings} />
      {sheet}
      {preview && (
        <SetUpSheet
          preview={preview}
          onClose={() => onPreview(undefined)}
          onDone={() => leave(() => go.replace('sell'))}
        />
      )}
    </RouterScreen>
  );
}
