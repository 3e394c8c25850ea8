import { useLocalSearchParams } from 'expo-router';
import { useRef, type ComponentRef, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import type { Endpoint } from '@/routeros/endpoint';
import { routers, type SavedRouter } from '@/storage/tables/routers';
import { Button } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { EmptyState } from '@/ui/feedback/states';
import { TextField } from '@/ui/forms/fields';
import { useRecord } from '@/ui/hooks/stored';
import { useNoScreenshots } from '@/ui/hooks/use-no-screenshots';
import { Screen } from '@/ui/screen';
import { space } from '@/ui/theme';
import { CertificateSheet } from '../connection-test/certificate-sheet';
import { ConnectionTest, type Tester } from '../connection-test/connection-test';
import { HostField } from './host-field';
import { LoginFields } from './login-fields';
import { draftEndpoint } from './router-draft';
import { serviceFields } from './router-fields';
import { ServiceFields } from './service-fields';
import { useRouterDraft } from './use-router-draft';
import { useSaveRouter } from './use-save-router';
import { useServiceChoice } from './use-service-choice';
import { useSettleService } from './use-settle-service';

export function NewRouterScreen(): ReactNode {
  return <RouterForm saved={undefined} />;
}

export function EditRouterScreen(): ReactNode {
  const { t } = useTranslation(['routers', 'connection']);
  const { routerId } = useLocalSearchParams<{ routerId: string }>();
  const saved = useRecord(routers, { routerId });
  if (saved) return <RouterForm key={saved.id} saved={saved} />;
  return (
    <Screen title={t('form.editTitle')}>
      <EmptyState icon="router-wireless-off" title={t('connection:missing.title')} />
    </Screen>
  );
}

function RouterForm({ saved }: { saved: SavedRouter | undefined }): ReactNode {
  const { t } = useTranslation(['routers', 'common']);
  useNoScreenshots();
  const draft = useRouterDraft(saved);
  const { form, endpoint, login, hostChanged } = draft;
  const tester = useRef<Tester>(null);
  const choice = useServiceChoice(form);
  const settler = useSettleService(draft);
  const save = useSaveRouter(draft, saved, settler, tester);
  const [scrollRef, revealVerdict] = useRevealOnGrowth();

  const askForPassword = (): void => {
    const message = t(hostChanged ? 'form.hostChanged' : 'form.passwordNeeded');
    form.setError('password', { message }, { shouldFocus: true });
  };
  const settle = async (): Promise<Endpoint | undefined> => {
    const settled = draft.fields && (await settler.find(draft.fields));
    return settled && draftEndpoint(settled.fields, settled.approval);
  };
  const switchTo = (other: Endpoint): void =>
    form.setValues({ ...serviceFields(other), search: 'nowhere' }, { shouldDirty: true });
  const trust = (pinnedKey: string): void => {
    if (endpoint) draft.approve({ ...endpoint, pinnedKey });
    form.setValue('allowSelfSigned', true, { shouldDirty: true });
  };

  return (
    <Screen
      title={t(saved ? 'form.editTitle' : 'form.newTitle')}
      scrollRef={scrollRef}
      banner={save.error ? <ErrorNotice error={save.error} /> : undefined}
      footer={<Button grow kind="primary" label={t('common:save')} busy={save.busy} onPress={save.start} />}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.optional')}
        autoCapitalize="sentences"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('host')}
      />
      <HostField form={form} onType={choice.readAddress} />
      <LoginFields form={form} hostChanged={hostChanged} onSubmit={() => tester.current?.test()} />
      <ServiceFields form={form} choice={choice} offersAway={saved !== undefined} />
      <View onLayout={revealVerdict}>
        <ConnectionTest
          ref={tester}
          endpoint={endpoint}
          login={login}
          acceptSelfSigned={form.getValues('allowSelfSigned')}
          settle={settle}
          onIncomplete={() => void form.handleSubmit(askForPassword)()}
          onSwitch={switchTo}
          onTrust={trust}
        />
      </View>
      {settler.review && <CertificateSheet {...settler.review} changed={false} />}
    </Screen>
  );
}

type Scroller = RefObject<ComponentRef<typeof ScrollView> | null>;

/** The test's verdict appears below the fold, so it is scrolled into view. */
function useRevealOnGrowth(): [Scroller, (event: LayoutChangeEvent) => void] {
  const scroller: Scroller = useRef(null);
  const lastHeight = useRef(Infinity);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.height > lastHeight.current)
      scroller.current?.scrollTo({ y: layout.y - space.md, animated: false });
    lastHeight.current = layout.height;
  };
  return [scroller, onLayout];
}
