import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCounterMode } from '@/connection/counter-mode';
import { QueryView } from '@/connection/query-view';
import { PROFILES_KEY, useProfiles } from '@/connection/router-data';
import { RouterScreen } from '@/connection/router-screen';
import { LONGEST_TYPED, readTypedCode } from '@/hotspot/check/typed-code';
import { IconButton } from '@/ui/controls/button';
import { EmptyState } from '@/ui/feedback/states';
import { FieldFrame, Input } from '@/ui/forms/input';
import { GoneCode } from './gone-code';
import type { Choice } from './match-list';
import { PickedUser } from './picked-user';
import { Search } from './search';
import { CHECK_KEY, useLookup } from './use-lookup';
import { useSettled } from './use-settled';

const TYPING_PAUSE_MS = 150;
/** A read of every user holds up the exact look-up, so it waits until the typing seems to be over. */
const LONG_PAUSE_MS = 1200;

export function CheckScreen(): ReactNode {
  const { t } = useTranslation(['check', 'common']);
  const { fix, ...params } = useLocalSearchParams<{ userId?: string; fix?: string }>();
  // Ids run in order, so by them a cashier could page through unsold codes.
  const userId = useCounterMode() ? undefined : params.userId;
  const queries = useQueryClient();
  const allProfiles = useProfiles();
  const [text, setText] = useState('');
  const [entered, setEntered] = useState(false);
  const [choice, setChoice] = useState<Choice | { id: string; fix?: string } | undefined>(
    userId ? { id: userId, fix } : undefined,
  );
  const typed = useMemo(() => readTypedCode(text), [text]);
  const paused = useSettled(text, TYPING_PAUSE_MS) || entered;
  const finished = useSettled(text, LONG_PAUSE_MS) || entered;
  const lookup = useLookup(typed.code && paused && !choice ? typed : undefined);

  function type(next: string): void {
    setText(next);
    setEntered(false);
    setChoice(undefined);
  }
  const refresh = (): Promise<unknown> =>
    Promise.all(
      [PROFILES_KEY, CHECK_KEY].map((queryKey) =>
        queries.invalidateQueries({ queryKey }, { cancelRefetch: false }),
      ),
    );
  function submit(): void {
    setEntered(true);
    if (typed.code) setChoice(undefined);
    void refresh();
  }

  function results(): ReactNode {
    if (choice)
      return 'id' in choice ? <PickedUser key={choice.id} user={choice} /> : <GoneCode name={choice.name} />;
    if (!typed.code)
      return <EmptyState icon="ticket-confirmation-outline" {...t('start', { returnObjects: true })} />;
    return <Search typed={typed} lookup={lookup} finished={finished} onChoose={setChoice} onCode={type} />;
  }

  return (
    <RouterScreen wide title={t('title')} onRefresh={refresh}>
      <FieldFrame label={t('code')}>
        <Input
          label={t('code')}
          icon="magnify"
          placeholder={t('placeholder')}
          autoFocus={!userId}
          enterKeyHint="search"
          maxLength={LONGEST_TYPED}
          value={text}
          onChangeText={type}
          onSubmitEditing={submit}
          accessory={
            text !== '' && <IconButton icon="close" label={t('common:clear')} onPress={() => type('')} />
          }
        />
      </FieldFrame>
      {typed.code || choice ? <QueryView query={allProfiles}>{results}</QueryView> : results()}
    </RouterScreen>
  );
}
