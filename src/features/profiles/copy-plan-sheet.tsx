import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { useSite } from '@/connection/use-site';
import type { Agreed } from '@/hotspot/profiles/copy-plan';
import type { Profile } from '@/routeros/menus/profiles';
import { routers, type SavedRouter } from '@/storage/tables/routers';
import { Badge } from '@/ui/controls/badge';
import { Button, IconButton, type Action } from '@/ui/controls/button';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { useRecords } from '@/ui/hooks/stored';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { TARGET } from '@/ui/theme';
import { PlanConsentDialog } from '../expiry/plan-consent-dialog';
import { useCopyPlan, type CopyState } from './use-copy-plan';

interface RowProps {
  router: SavedRouter;
  state: CopyState | undefined;
  disabled: boolean;
  onCopy: (agreed: Agreed) => void;
}

function Obstacle({ state, disabled, onCopy }: RowProps): ReactNode {
  const { t } = useTranslation(['profiles', 'expiry', 'common']);
  const here = useSite().currency.toUpperCase();
  const goOn = (label: string, more: Agreed = {}): Action[] => [
    { label, disabled, onPress: () => onCopy({ ...state?.agreed, ...more }) },
  ];
  switch (state?.kind) {
    case 'name-taken':
      return (
        <Notice
          tone="warning"
          title={t('copy.nameTaken')}
          text={t('copy.nameTakenText')}
          actions={goOn(t('copy.replace'), { replacing: true })}
        />
      );
    case 'other-currency':
      return (
        <Notice
          tone="warning"
          title={t('copy.otherCurrency', { there: state.currency, here })}
          text={t('copy.otherCurrencyText')}
          actions={goOn(t('copy.anyway'), { currency: true })}
        />
      );
    case 'no-password':
      return <Notice icon="key-outline" title={t('copy.noPassword')} text={t('copy.noPasswordText')} />;
    case 'cannot-enforce':
      return (
        <Notice tone="danger" title={t('save.notSaved')} text={t(`expiry:cannotEnforce.${state.reason}`)} />
      );
    case 'failed':
      return <ErrorNotice error={state.error} actions={goOn(t('common:retry'))} />;
    default:
      return null;
  }
}

function RouterRow(props: RowProps): ReactNode {
  const { t } = useTranslation('profiles');
  const { router, state, disabled, onCopy } = props;
  return (
    <Column gap="xs" role="group" aria-label={router.name}>
      <Row wrap style={{ minHeight: TARGET, justifyContent: 'space-between' }}>
        <Text kind="strong" style={{ flexShrink: 1 }}>
          {router.name}
        </Text>
        {(!state || state.kind === 'working') && (
          <Button
            label={t('copy.action')}
            busy={state !== undefined}
            disabled={disabled}
            onPress={() => onCopy({})}
          />
        )}
        {(state?.kind === 'saved' || state?.kind === 'already-there') && (
          <Badge tone="good" icon="check-circle" label={t(`copy.${state.kind}`)} />
        )}
      </Row>
      <Obstacle {...props} />
    </Column>
  );
}

/** Shown only where there is another router to copy to. */
export function CopyPlan({ profile, disabled }: { profile: Profile; disabled: boolean }): ReactNode {
  const { t } = useTranslation('profiles');
  const { id } = useConnection().router;
  const others = useRecords(routers)
    .filter((router) => router.id !== id)
    .sort((a, b) => a.name.localeCompare(b.name, undefined, { numeric: true }));
  const [open, setOpen] = useState(false);
  if (others.length === 0) return null;
  return (
    <>
      <IconButton
        onSign
        icon="content-copy"
        label={t('copy.title')}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {open && <CopyPlanSheet profile={profile} others={others} onClose={() => setOpen(false)} />}
    </>
  );
}

interface SheetProps {
  profile: Profile;
  others: readonly SavedRouter[];
  onClose: () => void;
}

function CopyPlanSheet({ profile, others, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation('profiles');
  const { states, busy, start, forget } = useCopyPlan(profile);
  for (const router of others) {
    const state = states.get(router.id);
    if (state?.kind === 'needs-consent')
      return (
        <PlanConsentDialog
          request={state}
          routerName={router.name}
          onConfirm={() => start(router, { ...state.agreed, consent: state })}
          onDismiss={() => forget(router)}
        />
      );
  }
  return (
    <Sheet title={t('copy.title')} onClose={busy ? undefined : onClose}>
      <Text color="muted">{t('copy.text', { name: profile.name })}</Text>
      {others.map((router) => (
        <RouterRow
          key={router.id}
          router={router}
          state={states.get(router.id)}
          disabled={busy}
          onCopy={(agreed) => start(router, agreed)}
        />
      ))}
    </Sheet>
  );
}
